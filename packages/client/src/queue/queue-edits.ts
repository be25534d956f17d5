// How refusals and the user's decisions rearrange the queue. Pure functions.
import {partition} from 'es-toolkit';
import type {FailureBody} from '../failure';
import {BlockedChanges, queueingOf, type PendingChange} from './pending-change';

/** Sets a change aside, with the later ones that depend on it. */
export function refuse(
  queue: PendingChange[],
  id: string,
  refusal: FailureBody,
): PendingChange[] {
  const blocked = new BlockedChanges();
  return queue.map((change): PendingChange => {
    if (change.id === id) {
      blocked.add(change);
      return {...change, state: 'refused', refusal};
    }
    const unsent = change.state === 'queued' || change.state === 'waiting';
    if (!unsent || !blocked.holds(change)) {
      return change;
    }
    blocked.add(change);
    const waitsFor = [...(change.waitsFor ?? []), id];
    return {...change, state: 'waiting', waitsFor};
  });
}

export function dependentsOf(
  queue: PendingChange[],
  id: string,
): PendingChange[] {
  return queue.filter(change => change.waitsFor?.includes(id));
}

/**
 * Lets a refused change's dependents go on, after its `successor` if it has
 * one. They move to the end, since later changes were made without them.
 */
export function release(
  queue: PendingChange[],
  id: string,
  successor: PendingChange | null,
): PendingChange[] {
  const [dependents, others] = partition(
    queue.filter(change => change.id !== id),
    change => change.waitsFor?.includes(id) ?? false,
  );
  const released = dependents.map((change): PendingChange => {
    const waitsFor = change.waitsFor?.filter(each => each !== id) ?? [];
    const keepsMine =
      change.keepsMine ||
      (successor?.keepsMine && successor.entityId === change.entityId);
    const state = waitsFor.length > 0 ? 'waiting' : 'queued';
    return {...change, state, waitsFor, keepsMine};
  });
  return [...others, ...(successor ? [successor] : []), ...released];
}

/**
 * Queues a refused change again. If the user has altered it, that is their own
 * doing, which their later changes to the record must not trip over.
 */
export function resend(
  queue: PendingChange[],
  change: PendingChange,
  isAltered: boolean,
): PendingChange[] {
  const {id, entityId} = change;
  const informed = queue.map(each =>
    isAltered && each.entityId === entityId && each.waitsFor?.includes(id)
      ? {...each, keepsMine: true}
      : each,
  );
  return release(informed, id, {
    ...change,
    state: 'queued',
    refusal: undefined,
  });
}

/** What discarding a refused change takes with it. Money that has changed hands goes on by itself. */
export function isDiscardedAlong({command}: PendingChange): boolean {
  return !queueingOf(command).booksMoney;
}

/** The money that changed hands in a refused change, as a change of its own. */
export function leftOnDiscard(change: PendingChange): PendingChange | null {
  const payload = queueingOf(change.command).leftOnDiscard?.(change.payload);
  return payload
    ? {...change, payload, state: 'queued', refusal: undefined, revises: []}
    : null;
}

export function discard(queue: PendingChange[], id: string): PendingChange[] {
  const kept = queue.filter(
    change => !(change.waitsFor?.includes(id) && isDiscardedAlong(change)),
  );
  const refused = queue.find(change => change.id === id);
  return release(kept, id, refused ? leftOnDiscard(refused) : null);
}
