import {
  hasStandingEDocument,
  integrationOf,
  isImported,
  pendingWriteBacks,
  planWriteBacks,
  setWriteBack,
  WRITE_BACK_OFF,
  writeBacksOf,
  type Change,
  type Marketplace,
} from '@erp/domain';
import {SqlRecords} from '@erp/store';
import {difference} from 'es-toolkit';
import type {CommitHook, JobHandler, Platform} from '../../../platform';
import type {MarketplacePapers} from '../../documents';
import {JOBS, openLink} from './link';
import {OrderErrands, writeOrder, type OrderRef} from './order-errands';

type Payload = OrderRef & {attempt: number};

const LONGEST_WAIT_MS = 15 * 60_000;
/** About a day's worth. */
const MOST_ATTEMPTS = 105;

/** The order of which a change gives the marketplace something to hear. */
function newsIn(
  change: Change,
): {orderId: string; marketplace: Marketplace} | null {
  if (
    change.collection === 'orders' &&
    change.record &&
    isImported(change.record) &&
    change.before
  ) {
    const {record, before} = change;
    const hasShipped =
      before.status === 'confirmed' &&
      ['shipped', 'invoiced'].includes(record.status) &&
      record.marketplace.state === 'open' &&
      !record.marketplace.packed;
    const isAsked =
      difference(pendingWriteBacks(record), pendingWriteBacks(before)).length >
      0;
    return hasShipped || isAsked
      ? {orderId: record.id, marketplace: record.channel}
      : null;
  }
  if (
    change.collection === 'invoices' &&
    change.record &&
    change.record.channel !== 'direct'
  ) {
    const {record, before} = change;
    const hasGoneThrough =
      hasStandingEDocument(record) && !(before && hasStandingEDocument(before));
    return hasGoneThrough
      ? {orderId: record.orderId, marketplace: change.record.channel}
      : null;
  }
  return null;
}

/** Stores the job in the transaction that gives cause for it. */
export const scheduleWriteBacks: CommitHook = async ({
  changes,
  records,
  workspaceId,
  enqueue,
}) => {
  for (const change of changes) {
    const news = newsIn(change);
    if (news && (await integrationOf(records, news.marketplace))?.writeBack) {
      const payload: Payload = {...news, workspaceId, attempt: 0};
      enqueue({
        kind: JOBS.writeBack,
        key: `${workspaceId}:${news.orderId}`,
        service: news.marketplace,
        payload,
      });
    }
  }
};

/** One job for each order. It does what the stored state calls for, so repeating it is harmless. */
export function writeBackJob(
  platform: Platform,
  papers: MarketplacePapers,
): JobHandler<Payload> {
  return {
    // For faults of our own, such as a lost database. The marketplace's are noted on the order.
    retryDelaysMs: Array<number>(10_000).fill(30_000),
    async run({attempt, ...ref}, stopping) {
      const records = new SqlRecords(platform.database.reader, ref.workspaceId);
      const integration = await integrationOf(records, ref.marketplace);
      const link =
        integration?.writeBack &&
        (await openLink(platform, integration, stopping));
      if (!link) {
        await writeOrder(platform, ref, (unit, held) =>
          writeBacksOf(held)
            .filter(({state}) => state === 'pending')
            .reduce(
              (order, {kind, ...task}) =>
                setWriteBack(unit, order, kind, {
                  ...task,
                  state: 'failed',
                  problem: WRITE_BACK_OFF,
                }),
              held,
            ),
        );
        return undefined;
      }
      const errands = new OrderErrands(platform, papers, link, ref, stopping);
      const order = await writeOrder(platform, ref, planWriteBacks);
      for (const kind of pendingWriteBacks(order)) {
        if (!(await errands.run(kind, attempt >= MOST_ATTEMPTS))) {
          return {
            afterMs: Math.min(1000 * 2 ** attempt, LONGEST_WAIT_MS),
            payload: {...ref, attempt: attempt + 1},
          };
        }
      }
      return undefined;
    },
  };
}
