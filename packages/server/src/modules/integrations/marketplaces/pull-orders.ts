import {
  DAY_MS,
  flagUnknownStatus,
  importOrder,
  inEveryLanguage,
  isImported,
  noteProgress,
  Refusal,
  releaseUnpaid,
  rematchOrders,
  type ImportedOrder,
  type Instant,
  type Integration,
  type ReportedOrder,
  type SyncProgress,
  type Wording,
} from '@erp/domain';
import {SqlRecords} from '@erp/store';
import {sortBy, uniqBy} from 'es-toolkit';
import type {JobHandler, Platform} from '../../../platform';
import {type BadOrder, type Reading} from './clients';
import {explain, jobFor, openLink, type Link, type Target} from './link';
import {pullClaims} from './pull-claims';
import {retryRefusedStock} from './push-stock';

export interface PullJob extends Target {
  /** Set by “Sync now”, which runs even while sync is switched off. */
  requestedAt?: Instant;
}

const EVERY_MS = 15 * 60_000;
const AFTER_FAILURE_MS = 3 * 60_000;
/** With its margins this is one of Trendyol's windows, so one call. */
const LOOK_BACK_MS = 13 * DAY_MS;
/** Once a day a pull goes back this far, for orders that the marketplace listed late. */
const SWEEP_MS = 3 * DAY_MS;
const NAMED_BAD_ORDERS = 3;

/** What a pull could not take, and from when the next one must therefore start. */
interface Leftovers {
  bad: BadOrder[];
  from: Instant[];
  /** The numbers of the orders that it saw awaiting payment, and of those past that. */
  unpaid: string[];
  settled: Set<string>;
}

async function unshippedOrders(
  {database}: Platform,
  {workspaceId, marketplace}: Integration,
): Promise<ImportedOrder[]> {
  const orders = await new SqlRecords(database.reader, workspaceId).find(
    'orders',
    'dispatchStage',
    ['ship'],
  );
  return orders
    .filter(isImported)
    .filter(({channel}) => channel === marketplace);
}

async function reportsIn(
  link: Link,
  page: Reading[],
  left: Leftovers,
): Promise<ReportedOrder[]> {
  const reports: ReportedOrder[] = [];
  for (const reading of page) {
    if ('fault' in reading) {
      const {unknown} = reading;
      const isFlagged =
        unknown &&
        (await link.write((unit, {marketplace}) =>
          flagUnknownStatus(unit, marketplace, unknown),
        ));
      if (!isFlagged) {
        left.bad.push(reading);
      }
    } else {
      reports.push(reading);
      if (reading.state === 'unpaid') {
        left.unpaid.push(reading.orderNumber);
      } else {
        left.settled.add(reading.orderNumber);
      }
    }
  }
  // An unpaid package has no id yet, and may still be listed beside the one that it became.
  return reports.filter(
    ({state, orderNumber}) =>
      state !== 'unpaid' || !left.settled.has(orderNumber),
  );
}

/** Each order is a write of its own, so a refused one leaves no trace on the others. */
async function takePage(
  link: Link,
  page: Reading[],
  left: Leftovers,
): Promise<void> {
  const reports = await reportsIn(link, page, left);
  const take = async (report: ReportedOrder): Promise<void> => {
    try {
      const outcome = await link.write((unit, current) =>
        importOrder(unit, current, report),
      );
      if (outcome === 'postponed') {
        left.from.push(report.changedAt);
      }
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      left.bad.push({label: report.orderNumber, fault: error.wording});
    }
  };
  await Promise.all(sortBy(reports, ['changedAt']).map(take));
}

function describe(bad: BadOrder[]): Wording {
  const orders = uniqBy(bad, order => order.label);
  const more = orders.length - NAMED_BAD_ORDERS;
  return inEveryLanguage(language => {
    const named = orders.slice(0, NAMED_BAD_ORDERS).map(({label, fault}) => {
      const lead = {
        en: `Order ${label} was not imported`,
        tr: `${label} numaralı sipariş alınamadı`,
      };
      return `${lead[language]}: ${fault[language].replace(/\.$/, '')}.`;
    });
    const rest = {
      en: `And ${more} more.`,
      tr: `${more} sipariş daha alınamadı.`,
    };
    return [...named, ...(more > 0 ? [rest[language]] : [])].join('\n');
  });
}

function isOverADayAgo(moment: Instant | undefined, now: Instant): boolean {
  return !moment || Math.abs(Date.parse(now) - Date.parse(moment)) > DAY_MS;
}

async function pull(
  platform: Platform,
  link: Link,
): Promise<Partial<SyncProgress>> {
  const {integration, client} = link;
  const start = platform.clock();
  const until = start.toISOString();
  const lookBack = new Date(start.getTime() - LOOK_BACK_MS).toISOString();
  // A moment ahead of now was noted by a wrong clock, and says nothing.
  const ifPast = (moment: Instant | null): Instant | null =>
    moment && moment <= until ? moment : null;
  const since = ifPast(integration.syncedUntil) ?? lookBack;
  const firstSyncAt = ifPast(integration.firstSyncAt);
  const sweeps = isOverADayAgo(integration.sweptAt, until);
  const sweepFrom = new Date(start.getTime() - SWEEP_MS).toISOString();
  const left: Leftovers = {
    bad: [],
    from: [until],
    unpaid: [],
    settled: new Set(),
  };
  for await (const page of client.pull({
    since: sweeps && sweepFrom < since ? sweepFrom : since,
    until,
    isFirst: firstSyncAt === null,
    unshipped: () => unshippedOrders(platform, integration),
  })) {
    await takePage(link, page, left);
  }
  await link.write(unit =>
    releaseUnpaid(
      unit,
      integration.marketplace,
      client.listsAllUnpaid ? left.unpaid : null,
    ),
  );
  // What was left is asked for again by every pull, until it is too old.
  const from = left.bad.length > 0 ? since : (left.from.sort()[0] as Instant);
  return {
    firstSyncAt: firstSyncAt ?? until,
    lastSyncAt: platform.clock().toISOString(),
    syncedUntil: from < lookBack ? lookBack : from,
    awaitsPull: false,
    ...(sweeps && {sweptAt: until}),
    syncError: left.bad.length > 0 ? describe(left.bad) : null,
  };
}

export function pullOrders(platform: Platform): JobHandler<PullJob> {
  return {
    // Only our own database can make it throw, and it must outlast any outage of that.
    retryDelaysMs: Array<number>(10_000).fill(AFTER_FAILURE_MS),
    async run({requestedAt, ...target}, stopping) {
      const link = await openLink(platform, target, stopping);
      if (!link || !(link.integration.enabled || requestedAt)) {
        return undefined;
      }
      // Two requests at once share one job, which may carry the earlier one's time.
      const startedAt = platform.clock().toISOString();
      const progress = await pull(platform, link).catch(
        (error): Partial<SyncProgress> => {
          stopping.throwIfAborted();
          return {syncError: explain(platform, error)};
        },
      );
      // Claims that cannot be read hold up neither orders nor stock.
      const ofClaims = progress.lastSyncAt
        ? await pullClaims(platform, link).catch(
            (error): Partial<SyncProgress> => {
              stopping.throwIfAborted();
              return {claimsError: explain(platform, error)};
            },
          )
        : {};
      await link.write(async (unit, current) => {
        await rematchOrders(unit);
        if (requestedAt) {
          await retryRefusedStock(unit, current);
        }
        const lastRequestAt =
          requestedAt && requestedAt > startedAt ? requestedAt : startedAt;
        noteProgress(unit, current, {...progress, ...ofClaims, lastRequestAt});
        unit.enqueue(jobFor('push', current));
        const isDue = current.listingsError
          ? progress.sweptAt
          : isOverADayAgo(current.listingsReadAt, unit.now);
        if (current.enabled && isDue && !current.readsListings) {
          unit.enqueue(jobFor('listings', current));
        }
      });
      const afterMs = progress.lastSyncAt ? EVERY_MS : AFTER_FAILURE_MS;
      return {afterMs, payload: target};
    },
  };
}
