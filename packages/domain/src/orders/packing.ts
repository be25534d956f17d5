// An order while it is being packed, or its delivery checked in.
import type {Unit} from '../catalog';
import {
  exact,
  formatQuantity,
  inEveryLanguage,
  toQuantity,
  type Decimal,
  type Wording,
} from '../core';
import type {Order, OrderLine} from './order';
import {readQuantity} from './editor-lines';
import {quantitiesByVariant, type Quantities} from './order-stock';

/** How much of each line is packed, by the line's id. */
export type Packed = Readonly<Record<string, Decimal>>;

export type CheckOff<Line> =
  | {outcome: 'packed'; line: Line; qty: Decimal}
  | {outcome: 'notOnOrder' | 'complete'};

/** Counts scanned units on the first line of their variant that still lacks so many. One unit also fills a fraction. */
export function checkOff<
  Line extends Pick<OrderLine, 'id' | 'variantId' | 'qty'>,
>(
  lines: readonly Line[],
  packed: Packed,
  variantId: string,
  units: Decimal = '1',
): CheckOff<Line> {
  const own = lines.filter(line => line.variantId === variantId);
  const line = own.find(({id, qty}) => {
    const lacking = exact(qty).minus(packed[id] ?? 0);
    return units === '1' ? lacking.gt(0) : lacking.gte(units);
  });
  if (!line) {
    return {outcome: own.length > 0 ? 'complete' : 'notOnOrder'};
  }
  const next = exact(packed[line.id] ?? 0).plus(units);
  const qty = next.gt(line.qty) ? line.qty : toQuantity(next);
  return {outcome: 'packed', line, qty};
}

/** Reads what is typed as packed of a line. */
export function readPacked(
  line: OrderLine,
  text: string,
  unit?: Unit,
): {qty: Decimal; isFull: boolean; fault?: Wording} {
  const {qty, fault} = readQuantity(text, unit, line.qty);
  const against = exact(qty).cmp(line.qty);
  const tooMany = (): Wording =>
    inEveryLanguage(language => {
      const ordered = formatQuantity(line.qty, language);
      return {
        en: `The line has only ${ordered}`,
        tr: `Kalemde yalnızca ${ordered} var`,
      }[language];
    });
  return {qty, isFull: against === 0, fault: against > 0 ? tooMany() : fault};
}

export function shipsWhole({channel}: Pick<Order, 'channel'>): boolean {
  return channel !== 'direct';
}

export interface PackingState {
  /** The lines that have something packed. */
  picks: Array<{id: string; qty: Decimal}>;
  fullLines: number;
  canShip: boolean;
}

/** `texts` is what each line's field holds, by the line's id. */
export function packingState(
  order: Pick<Order, 'channel' | 'lines'>,
  texts: Readonly<Record<string, string>>,
  unitOf?: (line: OrderLine) => Unit | undefined,
): PackingState {
  const counts = order.lines.map(line => ({
    id: line.id,
    ...readPacked(line, texts[line.id] ?? '', unitOf?.(line)),
  }));
  const picks = counts.flatMap(({id, qty}) => (qty === '0' ? [] : {id, qty}));
  const fullLines = counts.filter(count => count.isFull).length;
  const hasFault = counts.some(count => count.fault);
  const isEnough = shipsWhole(order)
    ? fullLines === counts.length
    : picks.length > 0;
  return {
    picks,
    fullLines,
    canShip: isEnough && !hasFault,
  };
}

export interface GoodsChange {
  variantId: string;
  from: Decimal;
  to: Decimal;
}

/** How the goods to pack differ from those that the packer began with. */
export function goodsChanges(
  seen: Quantities,
  lines: Quantities,
): GoodsChange[] {
  const [before, after] = [
    quantitiesByVariant(seen),
    quantitiesByVariant(lines),
  ];
  return [...new Set([...before.keys(), ...after.keys()])]
    .map(variantId => ({
      variantId,
      from: toQuantity(before.get(variantId) ?? 0),
      to: toQuantity(after.get(variantId) ?? 0),
    }))
    .filter(({from, to}) => from !== to);
}
