// A colleague's change reaches an order while it is being typed.
import {isEqual} from 'es-toolkit';
import {exact, toQuantity} from '../core';
import {
  LINE_FIELDS,
  toEntryLine,
  typeInto,
  type EntryLine,
  type OrderEntry,
} from './editor-lines';
import type {OrderLine} from './order';
import {toLineInput} from './order-lines';

function byId({lines}: OrderEntry): Map<string, EntryLine> {
  return new Map(lines.map(line => [line.id, line]));
}

function followLine(
  was: EntryLine,
  mine: EntryLine,
  theirs: EntryLine,
): EntryLine {
  if (isEqual(toLineInput(was), toLineInput(theirs))) {
    return mine;
  }
  return LINE_FIELDS.filter(
    name => mine.faults[name] || mine[name] !== was[name],
  ).reduce(
    (line, name) =>
      typeInto(line, name, mine.typed[name], () => mine.faults[name]),
    theirs,
  );
}

/** Takes in a colleague's change from `was` to `theirs`. What I typed since `was` stays. */
export function followEntry(
  was: OrderEntry,
  mine: OrderEntry,
  theirs: OrderEntry,
): OrderEntry {
  const [before, own, now] = [byId(was), byId(mine), byId(theirs)];
  const kept = mine.lines.flatMap(line => {
    const [old, other] = [before.get(line.id), now.get(line.id)];
    if (old && other) {
      return followLine(old, line, other);
    }
    return old && isEqual(toLineInput(old), toLineInput(line)) ? [] : line;
  });
  const added = theirs.lines.filter(({id}) => !before.has(id) && !own.has(id));
  const settle = <Key extends keyof OrderEntry>(key: Key): OrderEntry[Key] =>
    mine[key] === was[key] && theirs[key] !== was[key]
      ? theirs[key]
      : mine[key];
  return {
    contactId: settle('contactId'),
    date: settle('date'),
    note: settle('note'),
    lines: [...kept, ...added],
  };
}

/** The quantities that were typed too late, as differences. */
export interface LateChanges {
  /** Added or raised, at the typed prices: a new order can take these. */
  more: OrderLine[];
  /** Removed or lowered. */
  fewer: OrderLine[];
}

/** `followEntry` for an order whose goods have just moved: its items and quantities are theirs. */
export function followShipment(
  was: OrderEntry,
  mine: OrderEntry,
  theirs: OrderEntry,
): {entry: OrderEntry; late: LateChanges | null} {
  const followed = followEntry(was, mine, theirs);
  const [before, own, kept] = [byId(was), byId(mine), byId(followed)];
  const lines = theirs.lines.map(line =>
    typeInto(kept.get(line.id) ?? line, 'qty', line.qty),
  );
  const excessOver = (
    others: Map<string, EntryLine>,
    entry: OrderEntry,
  ): OrderLine[] =>
    entry.lines.flatMap(line => {
      const qty = exact(line.qty).minus(others.get(line.id)?.qty ?? 0);
      return qty.gt(0) ? toEntryLine({...line, qty: toQuantity(qty)}) : [];
    });
  const [more, fewer] = [excessOver(before, mine), excessOver(own, was)];
  return {
    entry: {...followed, lines},
    late: more.length + fewer.length > 0 ? {more, fewer} : null,
  };
}
