import {
  loadSubject,
  Refusal,
  versionConflict,
  WorkingSet,
  type Change,
  type Language,
  type RecordReader,
} from '@erp/domain';
import {BlockedChanges, type PendingChange} from './pending-change';
import {refuse} from './queue-edits';
import {align, runRule, type ActorInWorkspace} from './rules';

export interface ReplayOptions {
  acting: ActorInWorkspace;
  language: Language;
  /** The server's records are all here, so a difference is a real conflict. */
  isCurrent: boolean;
}

/**
 * Applies the queue to the server's records. Gives the overlay to show, and
 * the queue with versions brought up to date and conflicts set aside.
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
    if (change.state === 'refused' || change.state === 'waiting') {
      continue;
    }
    if (skipped.holds(change)) {
      skipped.add(change);
      continue;
    }
    const current =
      change.base &&
      (await loadSubject(overlay, change.entity, change.entityId));
    if (current && change.state === 'queued') {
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
