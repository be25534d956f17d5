import type {Subject} from '@erp/domain';
import {zip} from 'es-toolkit';
import {ANY_ID, idsIn, queueingOf} from './pending-change';
import type {Based} from './rules';

/** Rewrites the changes so that what `change` makes, and they have made too, has their id throughout. */
export function withTheirIds<Each extends Based>(
  changes: Each[],
  change: Each,
  current: Subject,
): Each[] {
  const {command, payload: asked, base} = change;
  const payload =
    queueingOf(command).withTheirIds?.(asked, current, base ?? current) ??
    asked;
  const [mine, theirs] = [idsIn(asked), idsIn(payload)];
  // A form's new parts have no ids yet, and so nothing refers to them.
  const pairs = mine.length === theirs.length ? zip(mine, theirs) : [];
  const idOf = new Map(pairs);
  return changes.map(each => {
    const text = JSON.stringify(each === change ? {...each, payload} : each);
    const rewritten = text.replace(ANY_ID, id => idOf.get(id) ?? id);
    return rewritten === text && each !== change
      ? each
      : (JSON.parse(rewritten) as Each);
  });
}
