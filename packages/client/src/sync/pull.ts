import type {AnyRecord, SyncPage} from '@erp/domain';
import type {Reader} from '../database/query';
import type {PendingChange} from '../queue/pending-change';
import {release} from '../queue/queue-edits';
import {oldestIn, readQueue} from '../queue/queue-table';
import {rebase} from '../queue/rebase';
import type {Feed} from './feed';
import type {Round} from './link';
import {tellNumbers} from './tell-numbers';

/** As many as fit in a URL that any proxy takes. */
const MOST_KEYS = 80;
const MOST_GATHERED = 10_000;

export async function readPosition({db}: Reader): Promise<{
  cursor: string | null;
  isReady: boolean;
  isComplete: boolean;
}> {
  const row = await db
    .selectFrom('sync_position')
    .selectAll()
    .executeTakeFirstOrThrow();
  return {
    cursor: row.cursor,
    isReady: row.is_ready === 1,
    isComplete: row.is_complete === 1,
  };
}

/** Changes whose effects the next page may hold. A refused one may have lost an earlier "yes". */
async function keysToAsk(reader: Reader): Promise<string[]> {
  const keys: string[] = [];
  for (const state of ['sending', 'applied', 'refused'] as const) {
    const changes = await oldestIn(reader, state, MOST_KEYS - keys.length);
    keys.push(...changes.map(change => change.id));
  }
  return keys;
}

/**
 * The backup may lack a change that was sent, or what a change was based on.
 * Once the feed has ended without it, it is compared with its record like any unsent one.
 */
function afterRestore(change: PendingChange, hasMore: boolean): PendingChange {
  const wasSent = change.state === 'sending' || change.state === 'applied';
  const resent = hasMore ? 'sending' : 'queued';
  const state = wasSent ? resent : change.state;
  return {...change, state, predatesRestore: hasMore};
}

function withoutCovered(
  queue: PendingChange[],
  {appliedKeys, hasMore, reset}: SyncPage,
): PendingChange[] {
  const covered = new Set(appliedKeys);
  const released = queue
    .filter(({id, state}) => state === 'refused' && covered.has(id))
    .reduce((rest, {id}) => release(rest, id, null), queue);
  return released.flatMap(change => {
    if (covered.has(change.id)) {
      return [];
    }
    if (reset || change.predatesRestore) {
      return afterRestore(change, hasMore);
    }
    if (change.state !== 'applied') {
      return change;
    }
    // It was acknowledged before this pull began, so the feed's end covers it.
    return hasMore ? change : [];
  });
}

/** The changes set aside whose user agreed to a version that a colleague has changed again. */
async function outdatedConsents(
  reader: Reader,
  {changes}: SyncPage,
): Promise<Set<string>> {
  const aside = await readQueue(reader, {states: ['refused', 'waiting']});
  const ids = new Set<string>();
  for (const {id, entity, entityId} of aside.filter(each => each.keepsMine)) {
    const [shown] = await reader.records.get(entity, [entityId]);
    const arrived = changes.findLast(
      each => each.collection === entity && each.id === entityId,
    );
    if (versionOf(arrived?.record) > versionOf(shown)) {
      ids.add(id);
    }
  }
  return ids;
}

function versionOf(record: AnyRecord | null | undefined): number {
  return record && 'version' in record ? record.version : 0;
}

/** Fetches the next changes and rebases on them. */
export async function pull(
  {local, remote, options, exclusively}: Round,
  feed: Feed,
): Promise<SyncPage> {
  const {cursor, isReady, isComplete} = await readPosition(local);
  const keys = (await keysToAsk(local)).join(',') || null;

  let page = await feed.after(cursor, keys);
  // Half of a command's effects under its own overlay would count twice.
  while (
    keys &&
    isReady &&
    !page.isReady &&
    !page.reset &&
    page.changes.length < MOST_GATHERED
  ) {
    const next = await feed.after(page.cursor, keys);
    const earlier = next.reset ? [] : page.changes;
    page = {...next, changes: [...earlier, ...next.changes]};
  }

  if (page.reset && cursor) {
    await tellNumbers({local, remote}, cursor);
  }
  if (page.cursor !== cursor || keys || (!isComplete && !page.hasMore)) {
    const ready = page.isReady || (isReady && !page.reset);
    const complete = !page.hasMore || (isComplete && !page.reset);
    await exclusively(async () => {
      if ((await readPosition(local)).cursor !== cursor) {
        throw new Error('The device could not store the earlier pages.');
      }
      const outdated = await outdatedConsents(local, page);
      await rebase(local, {
        ...options(),
        isCurrent: !page.hasMore,
        arrived: page.changes,
        wipe: page.reset,
        canWait: page.hasMore,
        editQueue: queue =>
          withoutCovered(queue, page).map(each =>
            outdated.has(each.id) ? {...each, keepsMine: false} : each,
          ),
        statements: [
          {
            sql: 'update sync_position set cursor = ?, is_ready = ?, is_complete = ?',
            parameters: [page.cursor, Number(ready), Number(complete)],
          },
        ],
      });
    });
  }
  return page;
}
