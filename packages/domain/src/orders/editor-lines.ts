// An order while it is being typed. Every function returns a new value and keeps
// the identity of the lines that it leaves alone, so a screen redraws only one.
import {omit} from 'es-toolkit';
import type {InferType} from 'yup';
import {fractionFault, type Item, type Unit} from '../catalog';
import {
  exact,
  field,
  fieldErrorsOf,
  percentOf,
  sumOf,
  toAmount,
  toQuantity,
  validate,
  type CalendarDate,
  type Decimal,
  type Wording,
} from '../core';
import {readDiscount} from './chained-discount';
import type {UnpricedLine} from './load-and-save';
import type {Order} from './order';
import {discountFault} from './order-discount';
import {
  listPriceOf,
  orderLineSchema,
  quotedAs,
  toLineInput,
  type OrderLineInput,
  type OrderPricing,
} from './order-lines';
import {isGoods, lineAmountOf, PLAIN_TERMS, type PriceTerms} from './totals';

export const LINE_FIELDS = [
  'qty',
  'unitPrice',
  'discountPct',
  'vatRate',
] as const;
export type LineField = (typeof LINE_FIELDS)[number];

/** Its figures are the last good ones, so totals hold still while a field is half typed. */
export interface EntryLine extends UnpricedLine {
  /** Kept, so that a keystroke prices no other line again. */
  amount: Decimal;
  /** What each field holds, good or not. */
  typed: Record<LineField, string>;
  faults: Partial<Record<LineField, Wording>>;
}

export interface OrderEntry extends PriceTerms {
  contactId: string | null;
  date: CalendarDate;
  note: string;
  lines: EntryLine[];
  /** The percent that the order's discount was typed as. Its amount then follows the goods. */
  discountPct?: Decimal;
}

export interface ItemPick {
  item: Item;
  qty: Decimal;
}

export function toEntryLine(line: UnpricedLine): EntryLine {
  const {qty, unitPrice, discountPct, vatRate} = line;
  return {
    ...line,
    amount: lineAmountOf(line),
    typed: {
      qty,
      unitPrice,
      discountPct: discountPct ? `${discountPct}` : '',
      vatRate: `${vatRate}`,
    },
    faults: {},
  };
}

export function toEntry(order: Order): OrderEntry {
  const {contactId, date, pricesIncludeVat, discountAmount} = order;
  return {
    contactId,
    date,
    note: order.note ?? '',
    pricesIncludeVat,
    discountAmount,
    lines: order.lines.map(toEntryLine),
  };
}

export function goodsInEntry({lines}: Pick<OrderEntry, 'lines'>): Decimal {
  return toAmount(sumOf(lines.filter(isGoods).map(line => line.amount)));
}

/** The entry with these edits, and with the discount that follows from them. */
export function editEntry(
  entry: OrderEntry,
  edits: Partial<OrderEntry>,
): OrderEntry {
  const next = {...entry, ...edits};
  if (next.discountPct) {
    next.discountAmount = toAmount(
      percentOf(goodsInEntry(next), next.discountPct),
    );
  }
  return next;
}

/** A discount that the goods have fallen below counts as none, until either is corrected. */
export function termsInForce(entry: OrderEntry): PriceTerms & {
  fault?: Wording;
} {
  const {pricesIncludeVat, discountAmount} = entry;
  const fault = discountFault(discountAmount, () => goodsInEntry(entry));
  return fault
    ? {...PLAIN_TERMS, pricesIncludeVat, fault}
    : {pricesIncludeVat, discountAmount};
}

export interface EntryInput extends PriceTerms {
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
    pricesIncludeVat: entry.pricesIncludeVat,
    discountAmount: ('id' in entry ? entry : termsInForce(entry))
      .discountAmount,
    lines: entry.lines.map(toLineInput),
  };
}

function readField(
  name: LineField,
  text: string,
): {fault?: Wording; figure?: Decimal | number} {
  if (name === 'discountPct') {
    const read = readDiscount(text);
    return read.fault ? read : {figure: read.percent};
  }
  const input = {[name]: text};
  const fault = fieldErrorsOf(orderLineSchema, input)[name];
  return fault ? {fault} : {figure: validate(orderLineSchema, input)[name]};
}

/** Reads a field's text once, for any number of lines. `faultOf` checks a good figure further. */
export function typing(
  name: LineField,
  text: string,
  faultOf?: (figure: Decimal) => Wording | undefined,
): (line: EntryLine) => EntryLine {
  const {figure, fault = faultOf?.(text)} = readField(name, text);
  return line => {
    const typed = {...line.typed, [name]: text};
    if (fault) {
      return {...line, typed, faults: {...line.faults, [name]: fault}};
    }
    const good = {...line, [name]: figure};
    const faults = omit(line.faults, [name]);
    return {...good, typed, faults, amount: lineAmountOf(good)};
  };
}

export function typeInto(
  line: EntryLine,
  ...typed: Parameters<typeof typing>
): EntryLine {
  return typing(...typed)(line);
}

/** The same entry with or without VAT. A half-typed price stays as it is typed. */
export function quoteEntry(
  entry: OrderEntry,
  pricesIncludeVat: boolean,
): OrderEntry {
  if (entry.pricesIncludeVat === pricesIncludeVat) {
    return entry;
  }
  const {lines, discountAmount} = quotedAs(entry, {pricesIncludeVat});
  return editEntry(entry, {
    pricesIncludeVat,
    discountAmount,
    lines: lines.map(line => ({
      ...line,
      amount: lineAmountOf(line),
      typed: line.faults.unitPrice
        ? line.typed
        : {...line.typed, unitPrice: line.unitPrice},
    })),
  });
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

/** The discount that all goods have, which a new line then gets too. */
export function sharedDiscount(lines: readonly EntryLine[]): number | null {
  const goods = lines.filter(isGoods);
  const discount = goods[0]?.discountPct ?? 0;
  return goods.every(line => line.discountPct === discount) ? discount : null;
}

/** An item that is on the order already adds to its last line. */
export function addPicks(
  lines: readonly EntryLine[],
  picks: readonly ItemPick[],
  start: OrderPricing & {discountPct: number; newId: () => string},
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
        unitPrice: listPriceOf(item, start),
        discountPct: start.discountPct,
        vatRate: item.product.vatRate,
      });
    next[place] = typeInto(target, 'qty', total, figure =>
      fractionFault(item.product.unit, figure, target.qty),
    );
  }
  return next;
}

export const serviceSchema = field.shape({
  description: field.text().required(),
  unitPrice: field.price().required(),
  vatRate: field.percent().required(),
});
export type Service = InferType<typeof serviceSchema>;

/** A new line of the service, or `line` changed to it. */
export function serviceLine(
  service: Service,
  line: Partial<UnpricedLine> & {id: string},
): EntryLine {
  const {id, qty = '1', discountPct = 0} = line;
  return toEntryLine({
    ...service,
    id,
    type: 'service',
    variantId: null,
    qty,
    discountPct,
  });
}
