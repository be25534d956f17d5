import {
  loadWhole,
  Refusal,
  versionConflict,
  WorkingSet,
  type Change,
  type Language,
  type RecordReader,
  type Subject,
} from '@erp/domain';
import {isDoneAlready} from './conflict';
import {BlockedChanges, type PendingChange} from './pending-change';
import {refuse, release} from './queue-edits';
import {align, runRule, type ActorInWorkspace} from './rules';
import {withTheirIds} from './their-ids';

export interface ReplayOptions {
  acting: ActorInWorkspace;
  language: Language;
  /** The server's records are all here, so a difference is a real conflict. */
  isCurrent: boolean;
}

/**
 * Applies the queue to the server's records. Gives the overlay to show, and
 * the queue with versions brought up to date, conflicts set aside, and without
 * what a colleague has already done.
 */
export async function replay(
  server: RecordReader,
  original: PendingChange[],
  {acting, language, isCurrent}: ReplayOptions,
): Promise<{overlay: Change[]; queue: PendingChange[]}> {
  const overlay = new WorkingSet(server);
  const skipped = new BlockedChanges();
  let queue = [...original];

  for (let index = 0; index < queue.length; index++) {
    let change = queue[index] as PendingChange;
    if (change.state === 'waiting') {
      continue;
    }
    const isRefused = change.state === 'refused';
    if (!isRefused && skipped.holds(change)) {
      skipped.add(change);
      continue;
    }
    const isUnsent = isRefused || change.state === 'queued';
    const current = (await loadWhole(
      overlay,
      change.entity,
      change.entityId,
    )) as Subject | null;
    if (isUnsent && isCurrent && isDoneAlready(change, current)) {
      const rewritten = current ? withTheirIds(queue, change, current) : queue;
      queue = release(rewritten, change.id, null);
      index--;
      continue;
    }
    if (isRefused) {
      continue;
    }
    if (current && isUnsent) {
      const aligned = align(change, current);
      if (!aligned && isCurrent) {
        const refusal = versionConflict(current).toBody(language, true);
        queue = refuse(queue, change.id, refusal);
        continue;
      }
      change = queue[index] = aligned ?? change;
    }
    try {
      const {command, payload, createdAt} = change;
      const {changes} = await runRule(
        overlay,
        acting,
        command,
        payload,
        createdAt,
      );
      overlay.apply(changes);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      // It leaves the screen but is still sent: only the server refuses.
      skipped.add(change);
    }
  }
  return {overlay: overlay.changes(), queue};
}
