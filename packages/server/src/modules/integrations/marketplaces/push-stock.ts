import {
  availableQty,
  correctedHolds,
  MARKETPLACES,
  noteProgress,
  sellableQty,
  type Change,
  type Integration,
  type Listing,
  type StockFailure,
  type Variant,
  type Wording,
} from '@erp/domain';
import {SqlRecords} from '@erp/store';
import {chunk, isEqual, pick} from 'es-toolkit';
import {sql} from 'kysely';
import type {
  CommitHook,
  JobHandler,
  Platform,
  WriteUnit,
} from '../../../platform';
import type {PushResult, StockLevel} from './clients';
import {explain, jobFor, JOBS, openLink, type Link, type Target} from './link';
import {heldQty, SELLABLE_QTY} from './listing-page';

interface Level extends StockLevel {
  listingId: string;
}

interface ResultJob extends Target {
  batchId: string;
  levels: Level[];
  reads: number;
}

/** Changes within this time share one batch. */
const GATHER_MS = 2000;
const seconds = (...counts: number[]): number[] =>
  counts.map(count => count * 1000);
/** They outlast Trendyol's 15-minute ban on a repeated body; each pull starts them anew. */
const PUSH_RETRIES_MS = seconds(10, 30, 60, 120, 300, 600);
/** Within the four hours for which Trendyol keeps a result. */
const RESULT_WAITS_MS = seconds(1, 2, 5, 10, 30, 60, 120, 300, 900, 1800, 3600);
const MOST_FAILURES_KEPT = 100;

/** A count that finds no difference still ends a hold. */
function movesSellableStock(change: Change): boolean {
  if (change.collection !== 'variants' || !change.record || !change.before) {
    return change.collection === 'stockHolds';
  }
  return (
    availableQty(change.record) !== availableQty(change.before) ||
    change.record.countedAt !== change.before.countedAt
  );
}

/** The writer remembers that a workspace has no integration, so such a one pays no query. */
export const scheduleStockPush: CommitHook = async commit => {
  const integrations = await commit.records.find(
    'integrations',
    'marketplace',
    MARKETPLACES,
  );
  const enabled = integrations.filter(integration => integration.enabled);
  if (enabled.length > 0 && commit.changes.some(movesSellableStock)) {
    enabled.forEach(integration =>
      commit.enqueue(jobFor('push', integration, GATHER_MS)),
    );
  }
};

/** The listings whose figure on the marketplace is not the one that it should be. */
async function dueLevels(
  {database}: Platform,
  {workspaceId, marketplace}: Integration,
): Promise<Level[]> {
  const rows = await database.reader
    .selectFrom('listings')
    .innerJoin('variants', join =>
      join
        .onRef('variants.workspace_id', '=', 'listings.workspace_id')
        .onRef('variants.id', '=', 'listings.variant_id'),
    )
    .select([
      'listings.data as listing',
      'variants.data as variant',
      heldQty().as('held'),
    ])
    .where('listings.workspace_id', '=', workspaceId)
    .where('listings.marketplace', '=', marketplace)
    .where('listings.waiting_since', 'is', null)
    .where('variants.data', 'is not', null)
    // Only a sieve, which spares reading the many that are plainly unchanged.
    .where(sql<boolean>`(pushed_qty is null or pushed_qty <> ${SELLABLE_QTY})`)
    .orderBy('listings.id')
    .execute();
  return rows.flatMap(row => {
    const listing = JSON.parse(row.listing as string) as Listing;
    const variant = JSON.parse(row.variant as string) as Variant;
    const qty = sellableQty(variant, Number(row.held));
    return qty === listing.pushedQty
      ? []
      : {
          ...pick(listing, ['key', 'sku', 'barcode']),
          listingId: listing.id,
          qty,
        };
  });
}

async function notePushed(
  {records}: WriteUnit,
  ids: string[],
  qtyOf: (id: string) => number | null = () => null,
): Promise<void> {
  for (const listing of await records.get('listings', ids)) {
    const pushedQty = qtyOf(listing.id);
    if (pushedQty !== listing.pushedQty) {
      records.put('listings', {...listing, pushedQty});
    }
  }
}

/** Makes the refused listings due again, for when the owner has fixed them. */
export function retryRefusedStock(
  unit: WriteUnit,
  {stockFailures}: Integration,
): Promise<void> {
  return notePushed(
    unit,
    stockFailures.map(failure => failure.listingId),
  );
}

async function noteStockError(
  link: Link,
  stockError: Wording | null,
): Promise<void> {
  await link.write((unit, current) => {
    if (!isEqual(current.stockError, stockError)) {
      noteProgress(unit, current, {stockError});
    }
  });
}

async function pushBatch(
  link: Link,
  target: Target,
  levels: Level[],
): Promise<void> {
  const quantities = new Map(levels.map(level => [level.listingId, level.qty]));
  const ids = [...quantities.keys()];
  // If the answer is lost, the marketplace may hold either figure.
  await link.write(unit => notePushed(unit, ids));
  const batchId = await link.client.pushStock(levels);
  await link.write(async unit => {
    await notePushed(unit, ids, id => quantities.get(id) ?? null);
    const payload: ResultJob = {...target, batchId, levels, reads: 0};
    unit.enqueue({
      kind: JOBS.readResult,
      service: link.integration.marketplace,
      payload,
      delayMs: RESULT_WAITS_MS[0],
    });
  });
}

export function pushStock(platform: Platform): JobHandler<Target> {
  return {
    retryDelaysMs: PUSH_RETRIES_MS,
    async run(target, stopping) {
      const link = await openLink(platform, target, stopping);
      if (!link?.integration.enabled || link.integration.awaitsPull) {
        return;
      }
      const corrected = await correctedHolds(
        new SqlRecords(platform.database.reader, target.workspaceId),
      );
      if (corrected.length > 0) {
        await link.write(async ({records}) => {
          for (const {id} of await records.get(
            'stockHolds',
            corrected.map(hold => hold.id),
          )) {
            records.remove('stockHolds', id);
          }
        });
      }
      try {
        const due = await dueLevels(platform, link.integration);
        for (const levels of chunk(due, link.client.mostPerPush)) {
          await pushBatch(link, target, levels);
        }
      } catch (error) {
        stopping.throwIfAborted();
        const {en, tr} = explain(platform, error);
        await noteStockError(link, {
          en: `Stock could not be sent, and will be tried again. ${en}`,
          tr: `Stok gönderilemedi, yeniden denenecek. ${tr}`,
        });
        throw error;
      }
      if (link.integration.stockError) {
        await noteStockError(link, null);
      }
    },
  };
}

/** Replaces the failures of the batch's listings, unless a newer figure has been sent since. */
async function noteResult(
  unit: WriteUnit,
  integration: Integration,
  levels: Level[],
  result: PushResult,
): Promise<void> {
  const listings = await unit.records.get(
    'listings',
    levels.map(level => level.listingId),
  );
  const pushed = new Map(listings.map(({id, pushedQty}) => [id, pushedQty]));
  const latest = levels.filter(
    ({listingId, qty}) => pushed.get(listingId) === qty,
  );
  const answered = new Set(latest.map(level => level.listingId));
  for (const listing of listings) {
    const {id, key, offer, pushedQty: qty} = listing;
    if (offer && offer.qty !== qty && answered.has(id) && !result.has(key)) {
      unit.records.put('listings', {...listing, offer: {...offer, qty}});
    }
  }
  const refused = latest.flatMap(({listingId, key, sku}): StockFailure[] => {
    const reason = result.get(key);
    return reason ? [{listingId, sku: sku ?? key, reason}] : [];
  });
  const stockFailures = [
    ...refused,
    ...integration.stockFailures.filter(
      ({listingId}) => !answered.has(listingId),
    ),
  ].slice(0, MOST_FAILURES_KEPT);
  if (!isEqual(stockFailures, integration.stockFailures)) {
    noteProgress(unit, integration, {stockFailures});
  }
}

export function readStockResult(platform: Platform): JobHandler<ResultJob> {
  return {
    async run(job, stopping) {
      const {batchId, levels, reads} = job;
      const link = await openLink(platform, job, stopping);
      if (!link) {
        return undefined;
      }
      const result = await link.client
        .readPushResult(batchId, levels)
        .catch(error => {
          stopping.throwIfAborted();
          platform.log.warn(
            {reason: String(error)},
            'A stock result could not be read',
          );
          return null;
        });
      const afterMs = RESULT_WAITS_MS[reads + 1];
      if (!result && afterMs) {
        return {afterMs, payload: {...job, reads: reads + 1}};
      }
      // A batch whose fate stays unknown is sent again after the next pull.
      await link.write((unit, current) =>
        result
          ? noteResult(unit, current, levels, result)
          : notePushed(
              unit,
              levels.map(level => level.listingId),
            ),
      );
      return undefined;
    },
  };
}
