// What each choice under Needs attention makes of the queue. Pure functions.
import type {Subject} from '@erp/domain';
import {v7 as newId} from 'uuid';
import type {Conflict} from './conflict';
import {isEdit, type PendingChange} from './pending-change';
import {dependentsOf, release, resend} from './queue-edits';
import {asEdit, recreation} from './remedies';
import {align, editOnto} from './rules';
import {withTheirIds} from './their-ids';

/** The changes of the same record that wait for a refused one, and are decided with it. */
export function laterChangesOf(
  queue: PendingChange[],
  {id, entityId}: PendingChange,
): PendingChange[] {
  return dependentsOf(queue, id).filter(each => each.entityId === entityId);
}

/** Whichever side wins, my orders for a size that both have added go on with theirs. */
function unite(
  queue: PendingChange[],
  refused: PendingChange,
  theirs: Subject,
): PendingChange[] {
  return [refused, ...laterChangesOf(queue, refused)]
    .filter(change => isEdit(change.command))
    .map(change => queue.indexOf(change))
    .reduce(
      (all, at) => withTheirIds(all, all[at] as PendingChange, theirs),
      queue,
    );
}

export function keepingMine(
  queue: PendingChange[],
  refused: PendingChange,
  {current, base, payload, obstacle}: Conflict,
): PendingChange[] {
  const united = unite(queue, refused, current);
  const later = laterChangesOf(united, refused);
  const informed = united.flatMap(each => {
    if (!later.includes(each)) {
      return each;
    }
    const isTooLate = isEdit(each.command) && !editOnto(each, current);
    return isTooLate ? [] : {...each, keepsMine: true};
  });
  const mine = {...asEdit(refused), base, payload, keepsMine: true};
  return obstacle
    ? release(informed, refused.id, null)
    : resend(informed, align(mine, current) ?? mine, false);
}

/** Drops the change and my later edits of its record. Later steps each take their own chance. */
export function takingTheirs(
  queue: PendingChange[],
  refused: PendingChange,
  theirs: Subject,
): PendingChange[] {
  const united = unite(queue, refused, theirs);
  const later = laterChangesOf(united, refused);
  const rest = united.flatMap(each => {
    if (!later.includes(each)) {
      return each;
    }
    return isEdit(each.command) ? [] : {...each, keepsMine: false};
  });
  return release(rest, refused.id, null);
}

/** An edit becomes the record's creation; a step follows that creation. */
export function recreating(
  queue: PendingChange[],
  refused: PendingChange,
): PendingChange[] {
  const creation = recreation(refused);
  if (!creation || isEdit(refused.command)) {
    return resend(queue, creation ?? refused, true);
  }
  const first: PendingChange = {
    ...creation,
    id: newId(),
    state: 'queued',
    refusal: undefined,
  };
  return resend([...queue, first], {...refused, keepsMine: true}, true);
}
