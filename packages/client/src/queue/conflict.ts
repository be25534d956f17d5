import {
  contentOf,
  differences,
  type Difference,
  type Subject,
} from '@erp/domain';
import {isEdit} from './pending-change';
import type {Based} from './rules';

/** A change of mine, against the record as someone else left it. */
export interface Conflict extends Based {
  base: Subject;
  current: Subject;
  /** For a step such as confirming, "mine" is the record as the user saw it. */
  differences: Difference[];
}

export function conflictOf(
  {command, entity, payload, base}: Based,
  current: Subject | null,
): Conflict | null {
  if (!current) {
    return null;
  }
  // Without the version that it was based on, all that the edit sets counts as mine.
  const seen = base ?? current;
  return {
    command,
    entity,
    payload,
    base: seen,
    current,
    differences: differences(
      contentOf(entity, seen),
      isEdit(command) ? payload : {},
      contentOf(entity, current),
    ),
  };
}
