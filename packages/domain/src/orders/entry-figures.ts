// What follows from an order while it is being typed.
import {clamp, memoize, minBy, range} from 'es-toolkit';
import {
  field,
  fieldErrorsOf,
  formatNumber,
  fromCents,
  toAmount,
  toCents,
  toQuantity,
  type Decimal,
  type Wording,
} from '../core';
import {readDiscount} from './chained-discount';
import {
  editEntry,
  goodsInEntry,
  termsInForce,
  type EntryLine,
  type OrderEntry,
} from './editor-lines';
import type {OrderKind} from './order';
import {
  earningsOf,
  NO_EARNINGS,
  type Earnings,
  type ItemOf,
} from './order-margin';
import {settle, type Totals} from './totals';

export interface EntryFigures extends Earnings {
  totals: Totals;
  /** Why the order's discount is left out of them. */
  discountFault: Wording | undefined;
}

const amountOf = (line: EntryLine): Decimal => line.amount;

export function entryFigures(
  entry: OrderEntry,
  kind: OrderKind,
  itemOf: ItemOf,
): EntryFigures {
  const terms = termsInForce(entry);
  const {totals, settled} = settle(entry.lines, terms, amountOf);
  const nets = settled.map(line => line.net);
  return {
    totals,
    discountFault: terms.fault,
    ...(kind === 'sales' ? earningsOf(entry.lines, nets, itemOf) : NO_EARNINGS),
  };
}

/** Each brings a guess at least twice as near, since no VAT rate is above 100%. */
const MOST_CORRECTIONS = 12;
/** Rates round apart, so the total does not fall with every further cent. */
const CENTS_AROUND = 6;

/** The discount in cents that leaves the agreed total, or the nearest below it that VAT's rounding allows. */
function discountLeaving(
  agreed: number,
  most: number,
  totalAfter: (discount: number) => number,
): number {
  const slope = most / (totalAfter(0) - totalAfter(most) || 1);
  let guess = 0;
  for (let turn = 0; turn < MOST_CORRECTIONS; turn++) {
    const above = totalAfter(guess) - agreed;
    if (above === 0) {
      return guess;
    }
    guess = clamp(Math.round(guess + above * slope), 0, most);
  }
  const near = range(guess - CENTS_AROUND, guess + CENTS_AROUND + 1).filter(
    each => each >= 0 && each <= most && totalAfter(each) <= agreed,
  );
  return minBy(near, each => agreed - totalAfter(each)) ?? guess;
}

type Discounted = {entry: OrderEntry; fault?: Wording};

function withTotal(entry: OrderEntry, total: Decimal): Discounted {
  const less = (cents: number): OrderEntry => ({
    ...entry,
    discountAmount: fromCents(cents),
  });
  const totalAfter = memoize((cents: number) =>
    toCents(settle(entry.lines, less(cents), amountOf).totals.grandTotal),
  );
  const [agreed, most] = [toCents(total), toCents(goodsInEntry(entry))];
  const [least, full] = [totalAfter(most), totalAfter(0)];
  if (agreed >= least && agreed <= full) {
    return {entry: less(discountLeaving(agreed, most, totalAfter))};
  }
  const [from, to] = [fromCents(least), fromCents(full)];
  return {
    entry,
    fault: {
      en: `Must be between ${formatNumber(from, 'en')} and ${formatNumber(to, 'en')}`,
      tr: `${formatNumber(from, 'tr')} ile ${formatNumber(to, 'tr')} arasında olmalı`,
    },
  };
}

export const DISCOUNT_WAYS = ['amount', 'percent', 'total'] as const;
export type DiscountWay = (typeof DISCOUNT_WAYS)[number];

const moneySchema = field.shape({money: field.amountOrZero()});

/** The entry with the order's discount as it was typed. Empty text, or a fault, leaves it without one. */
export function withTypedDiscount(
  entry: OrderEntry,
  way: DiscountWay,
  text: string,
): Discounted {
  const plain = {...entry, discountAmount: '0.00', discountPct: undefined};
  if (!text) {
    return {entry: plain};
  }
  if (way === 'percent') {
    const read = readDiscount(text);
    return read.fault
      ? {entry: plain, fault: read.fault}
      : {entry: editEntry(plain, {discountPct: toQuantity(read.exactly)})};
  }
  const unread = fieldErrorsOf(moneySchema, {money: text}).money;
  if (unread) {
    return {entry: plain, fault: unread};
  }
  if (way === 'total') {
    return withTotal(plain, text);
  }
  const discounted = {...plain, discountAmount: toAmount(text)};
  const {fault} = termsInForce(discounted);
  return {entry: fault ? plain : discounted, fault};
}
