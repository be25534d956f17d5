// An order while it is being typed. Every function returns a new value and keeps
// the identity of the lines that it leaves alone, so a screen redraws only one.
import {groupBy, omit} from 'es-toolkit';
import {fractionFault, type Item, type Unit} from '../catalog';
import {
  exact,
  field,
  fieldErrorsOf,
  sumOf,
  toAmount,
  toQuantity,
  validate,
  type CalendarDate,
  type Decimal,
  type Wording,
} from '../core';
import type {Order, OrderKind, OrderLine} from './order';
import {
  listPriceOf,
  orderLineSchema,
  toLineInput,
  type OrderLineInput,
} from './order-lines';
import {computeTotals, lineAmountOf, PLAIN_TERMS, type Totals} from './totals';

export const LINE_FIELDS = [
  'qty',
  'unitPrice',
  'discountPct',
  'vatRate',
] as const;
export type LineField = (typeof LINE_FIELDS)[number];

/** Its figures are the last good ones, so totals hold still while a field is half typed. */
export interface EntryLine extends OrderLine {
  /** What each field holds, good or not. */
  typed: Record<LineField, string>;
  faults: Partial<Record<LineField, Wording>>;
}

export interface OrderEntry {
  contactId: string | null;
  date: CalendarDate;
  note: string;
  lines: EntryLine[];
}

export interface ItemPick {
  item: Item;
  qty: Decimal;
}

export function toEntryLine(line: Omit<OrderLine, 'lineNet'>): EntryLine {
  const {qty, unitPrice, discountPct, vatRate} = line;
  return {
    ...line,
    lineNet: lineAmountOf(line),
    typed: {
      qty,
      unitPrice,
      discountPct: discountPct ? `${discountPct}` : '',
      vatRate: `${vatRate}`,
    },
    faults: {},
  };
}

export function toEntry({contactId, date, note, lines}: Order): OrderEntry {
  return {contactId, date, note: note ?? '', lines: lines.map(toEntryLine)};
}

export interface EntryInput {
  contactId: string | undefined;
  date: CalendarDate;
  note: string | null;
  lines: OrderLineInput[];
}

/** What saving the entry sends. A stored order gives the same if nothing differs. */
export function toEntryInput(entry: OrderEntry | Order): EntryInput {
  return {
    contactId: entry.contactId ?? undefined,
    date: entry.date,
    note: entry.note?.trim() || null,
    lines: entry.lines.map(toLineInput),
  };
}

/** Puts text in one field. An empty discount is no discount. `faultOf` checks a good figure further. */
export function typeInto(
  line: EntryLine,
  name: LineField,
  text: string,
  faultOf?: (figure: Decimal) => Wording | undefined,
): EntryLine {
  const typed = {...line.typed, [name]: text};
  const input = {[name]: name === 'discountPct' ? text || '0' : text};
  const fault = fieldErrorsOf(orderLineSchema, input)[name] ?? faultOf?.(text);
  if (fault) {
    return {...line, typed, faults: {...line.faults, [name]: fault}};
  }
  const good = {...line, ...validate(orderLineSchema, input)};
  const faults = omit(line.faults, [name]);
  return {...good, typed, faults, lineNet: lineAmountOf(good)};
}

const countSchema = field.shape({qty: field.stockLevel()});

/** Reads a count that may be left empty, such as a grid's cell. With a fault it is 0. */
export function readQuantity(
  text: string,
  unit?: Unit,
  stored?: Decimal,
): {qty: Decimal; fault?: Wording} {
  const fault = text
    ? (fieldErrorsOf(countSchema, {qty: text}).qty ??
      fractionFault(unit, text, stored))
    : undefined;
  return {qty: fault || !text ? '0' : toQuantity(text), fault};
}

export function hasFault(line: EntryLine): boolean {
  return LINE_FIELDS.some(name => line.faults[name]);
}

/** The discount that every line has, which a new line then gets too. */
export function sharedDiscount(lines: readonly EntryLine[]): number | null {
  const discount = lines[0]?.discountPct ?? 0;
  return lines.every(line => line.discountPct === discount) ? discount : null;
}

/** An item that is on the order already adds to its last line. */
export function addPicks(
  lines: readonly EntryLine[],
  picks: readonly ItemPick[],
  start: {kind: OrderKind; discountPct: number; newId: () => string},
): EntryLine[] {
  const next = [...lines];
  const places = new Map(next.map((line, place) => [line.variantId, place]));
  for (const {item, qty} of picks) {
    const place = places.get(item.variant.id) ?? next.length;
    const line = next[place];
    places.set(item.variant.id, place);
    const total = toQuantity(exact(line?.qty ?? 0).plus(qty));
    const target =
      line ??
      toEntryLine({
        id: start.newId(),
        type: 'goods',
        variantId: item.variant.id,
        qty: '1',
        unitPrice: listPriceOf(item, {...PLAIN_TERMS, ...start}),
        discountPct: start.discountPct,
        vatRate: item.product.vatRate,
      });
    next[place] = typeInto(target, 'qty', total, figure =>
      fractionFault(item.product.unit, figure, target.qty),
    );
  }
  return next;
}

/** The server's calculation, fed with each rate's net so that no untouched line is priced again. */
export function entryTotals(lines: readonly EntryLine[]): Totals {
  const rates = Object.entries(groupBy(lines, line => line.vatRate));
  const totals = computeTotals(
    rates.map(([rate, group]) => ({
      type: 'goods',
      qty: '1',
      unitPrice: toAmount(sumOf(group.map(line => line.lineNet))),
      discountPct: 0,
      vatRate: Number(rate),
    })),
    PLAIN_TERMS,
  );
  return omit(totals, ['lines']);
}
