// Edits of an order that is being typed, which add or take away whole lines.
import {groupBy, memoize, partition} from 'es-toolkit';
import type {Shortage} from '../core';
import {cutToAvailable, type Cut} from './cut-and-repeat';
import {
  addPicks,
  quoteEntry,
  sharedDiscount,
  typeInto,
  type EntryLine,
  type ItemPick,
  type OrderEntry,
} from './editor-lines';
import {LEAST_GROUPED} from './editor-rows';
import {discountInProportion} from './order-discount';
import {listPriceOf, type OrderPricing} from './order-lines';
import type {ItemOf} from './order-margin';
import type {Quantities} from './order-stock';
import {isGoods} from './totals';

/** A new line takes the discount that its group shares, and the price if someone has set that. */
function joining(
  group: EntryLine[],
  line: EntryLine,
  isListPrice: (line: EntryLine) => boolean,
): EntryLine {
  const [first] = group;
  if (!first || group.length < LEAST_GROUPED) {
    return line;
  }
  return (['unitPrice', 'discountPct'] as const)
    .filter(name => group.every(each => each[name] === first[name]))
    .filter(name => name === 'discountPct' || !group.every(isListPrice))
    .reduce((next, name) => typeInto(next, name, `${first[name] || ''}`), line);
}

/** The lines with these goods added. Services stay last. */
export function withPicks(
  lines: readonly EntryLine[],
  picks: readonly ItemPick[],
  start: OrderPricing & {discountPct: number; newId: () => string},
  itemOf: ItemOf,
): EntryLine[] {
  const [goods, services] = partition(lines, isGoods);
  const discountPct =
    (goods.length > 1 && sharedDiscount(goods)) || start.discountPct;
  const productOf = (line: EntryLine): string =>
    itemOf(line.variantId ?? '')?.product.id ?? line.id;
  const isListPrice = memoize((line: EntryLine) => {
    const item = itemOf(line.variantId ?? '');
    return !item || listPriceOf(item, start) === line.unitPrice;
  });
  const groups = groupBy(goods, productOf);
  const all = addPicks(goods, picks, {...start, discountPct}).map(
    (line, place) =>
      place < goods.length
        ? line
        : joining(groups[productOf(line)] ?? [], line, isListPrice),
  );
  return [...all, ...services];
}

/** The entry's lines cut to what is available, and its discount in proportion. */
export function cutEntry(
  entry: OrderEntry,
  shortages: readonly Shortage[],
  held: Quantities,
): Pick<OrderEntry, 'lines' | 'discountAmount'> & {cuts: Cut[]} {
  const {lines, cuts} = cutToAvailable(entry.lines, shortages, held);
  return {
    cuts,
    discountAmount: discountInProportion(
      entry.discountAmount,
      entry.lines,
      lines,
    ),
    lines: lines.map(line =>
      line.qty === line.typed.qty ? line : typeInto(line, 'qty', line.qty),
    ),
  };
}

/** Puts back just what was lowered or removed from `before` to `after`, whatever was typed since. */
export function undoShortening(
  before: OrderEntry,
  after: OrderEntry,
  now: OrderEntry,
): Pick<OrderEntry, 'lines' | 'discountAmount'> {
  const untouched = new Set(after.lines);
  const former = quoteEntry(before, now.pricesIncludeVat);
  const lines = [...now.lines];
  former.lines.forEach((line, place) => {
    if (!untouched.has(before.lines[place] as EntryLine)) {
      const at = lines.findIndex(({id}) => id === line.id);
      lines.splice(at < 0 ? place : at, at < 0 ? 0 : 1, line);
    }
  });
  const {discountAmount} =
    before.discountAmount === after.discountAmount ? now : former;
  return {lines, discountAmount};
}
