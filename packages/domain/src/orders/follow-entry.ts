// A colleague's change reaches an order while it is being typed.
import {isEqual} from 'es-toolkit';
import {mapById} from '../core';
import {
  editEntry,
  LINE_FIELDS,
  quoteEntry,
  toEntry,
  typeInto,
  type EntryLine,
  type OrderEntry,
} from './editor-lines';
import {linesBeyond, splitLateLines} from './late-lines';
import type {UnpricedLine} from './load-and-save';
import type {Order} from './order';
import {toLineInput} from './order-lines';
import {isGoods} from './totals';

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

function followInOneKind(
  was: OrderEntry,
  mine: OrderEntry,
  theirs: OrderEntry,
): OrderEntry {
  const [before, own, now] = [
    mapById(was.lines),
    mapById(mine.lines),
    mapById(theirs.lines),
  ];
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
  const discountAmount = settle('discountAmount');
  return editEntry(mine, {
    discountAmount,
    discountPct:
      discountAmount === mine.discountAmount ? mine.discountPct : undefined,
    contactId: settle('contactId'),
    date: settle('date'),
    note: settle('note'),
    lines: [...kept, ...added],
  });
}

/** Takes in a colleague's change from `was` to `theirs`. What I typed since `was` stays. */
export function followEntry(
  was: OrderEntry,
  mine: OrderEntry,
  theirs: OrderEntry,
): OrderEntry {
  const {pricesIncludeVat} =
    mine.pricesIncludeVat === was.pricesIncludeVat ? theirs : mine;
  return followInOneKind(
    quoteEntry(was, pricesIncludeVat),
    quoteEntry(mine, pricesIncludeVat),
    quoteEntry(theirs, pricesIncludeVat),
  );
}

/** The quantities that were typed too late, as differences. */
export interface LateChanges {
  /** Added or raised, at the typed prices: a new order can take these. */
  more: UnpricedLine[];
  pricesIncludeVat: boolean;
  /** Removed or lowered. */
  fewer: UnpricedLine[];
}

/** `followEntry` for an order whose goods have just moved: its items and quantities are theirs. */
export function followShipment(
  was: OrderEntry,
  mine: OrderEntry,
  order: Order,
): {entry: OrderEntry; late: LateChanges | null} {
  const theirs = toEntry(order);
  const followed = followEntry(was, mine, theirs);
  const {kept, extra} = splitLateLines(order, {
    seen: was.lines,
    edited: followed.lines,
    stored: theirs.lines,
  });
  const [before, own] = [mapById(was.lines), mapById(mine.lines)];
  const more = extra.filter(({id}) => own.get(id)?.qty !== before.get(id)?.qty);
  const fewer = linesBeyond(
    was.lines.filter(isGoods),
    ({id}) => own.get(id)?.qty,
  );
  const {pricesIncludeVat} = followed;
  return {
    entry: editEntry(followed, {
      lines: kept.map(line => typeInto(line, 'qty', line.qty)),
    }),
    late:
      more.length + fewer.length > 0 ? {more, fewer, pricesIncludeVat} : null,
  };
}
