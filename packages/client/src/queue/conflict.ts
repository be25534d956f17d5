import {
  compareVersions,
  contentOf,
  keepMine,
  sameContent,
  withEdit,
  type Difference,
  type Salvage,
  type Subject,
  type Wording,
} from '@erp/domain';
import {
  isEdit,
  queueingOf,
  type Payload,
  type PendingChange,
} from './pending-change';
import {align, editOnto, type Based} from './rules';
import {withTheirIds} from './their-ids';

/** A change of mine and my later ones of its record, against that record as someone else left it. */
export interface Conflict extends Based {
  base: Subject;
  current: Subject;
  later: Based[];
  /** "Mine" is the record as I saw it, with all of those edits on it. */
  differences: Difference[];
  rest: Salvage<Payload>['rest'];
  /** Why the record can no longer take the first change at all. */
  obstacle?: Wording;
}

export function conflictOf(
  refused: Based,
  current: Subject,
  waiting: Based[] = [],
): Conflict {
  const {entity} = refused;
  // Without the version that it was based on, all that the edit sets counts as mine.
  let changes: Based[] = [
    {...refused, base: refused.base ?? current},
    ...waiting,
  ];
  for (const index of changes.keys()) {
    changes = withTheirIds(changes, changes[index] as Based, current);
  }
  const [first, ...later] = changes as [Based & {base: Subject}, ...Based[]];
  const edits = changes.filter(change => isEdit(change.command));
  const [base, theirs] = [
    contentOf(entity, first.base),
    contentOf(entity, current),
  ];
  let [mine, outcome] = [base, theirs];
  for (const edit of edits) {
    const seen = contentOf(entity, edit.base ?? current);
    mine = withEdit(mine, keepMine(seen, edit.payload, mine));
    outcome = withEdit(outcome, editOnto(edit, current, outcome) ?? {});
  }
  const salvage =
    edits[0] &&
    queueingOf(edits[0].command).salvage?.(
      keepMine(base, mine, theirs),
      current,
      first.base,
    );
  return {
    ...first,
    current,
    later,
    differences: compareVersions({base, mine, theirs, outcome}, current),
    rest: salvage?.rest ?? null,
  };
}

/** The input that puts the first change onto their version. */
export function inputKeepingMine(conflict: Conflict): Payload {
  const aligned = align({...conflict, keepsMine: true}, conflict.current);
  return (aligned ?? conflict).payload;
}

/** Whether a colleague has done all that the change would, so that there is nothing to decide. */
export function isDoneAlready(
  change: PendingChange,
  current: Subject | null,
): boolean {
  const {command, entity, payload, base} = change;
  if (!current) {
    return change.op === 'delete';
  }
  if (base && sameContent(entity, base, current)) {
    return false;
  }
  return isEdit(command)
    ? !conflictOf(change, current).differences.some(
        each => each.isMine || each.isTooLate,
      )
    : (queueingOf(command).isDone?.(payload, current, base ?? current) ??
        false);
}
