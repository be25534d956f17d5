// An order's prices beside those that its customer gets.
import {
  convertPrice,
  exact,
  toAmount,
  roundedPrice,
  placesOf,
  PLACES,
  type Decimal,
} from '../core';
import {offeredPriceOf, type CustomerTerms, type OfferedItem} from '../prices';
import {
  editEntry,
  quoteEntry,
  typeInto,
  type EntryLine,
  type OrderEntry,
} from './editor-lines';
import type {Order, OrderLine} from './order';
import {amountsIncludeVat, chargedAmountOf, type PriceTerms} from './totals';

type PriceKind = Pick<PriceTerms, 'pricesIncludeVat'>;

/** `own` is a price that was typed, or that stands from before a change of the others. */
export type PriceOrigin = 'list' | 'standard' | 'own';

export function priceOriginOf(
  unitPrice: Decimal,
  item: OfferedItem,
  order: PriceKind,
): PriceOrigin {
  if (!exact(unitPrice).eq(offeredPriceOf(item, order))) {
    return 'own';
  }
  return item.listed ? 'list' : 'standard';
}

/** What one unit of a line cost after all discounts, with or without VAT as asked. */
export function paidPriceOf(
  order: Order,
  line: OrderLine,
  to: PriceKind,
): Decimal {
  const each = roundedPrice(exact(chargedAmountOf(line)).div(line.qty));
  const from = {pricesIncludeVat: amountsIncludeVat(order, order.lines)};
  const price = convertPrice(each, line.vatRate, from, to);
  return placesOf(exact(line.unitPrice)) > PLACES.amount
    ? price
    : toAmount(price);
}

export interface RepricedEntry {
  entry: OrderEntry;
  /** Both sides are of the new entry's kind. */
  changes: Array<{item: OfferedItem; from: EntryLine; to: EntryLine}>;
}

/** The entry as if its goods had been added for this customer. Services and quantities stay. */
export function repricedFor(
  {list, discountPct}: CustomerTerms,
  current: OrderEntry,
  items: ReadonlyMap<string, OfferedItem>,
): RepricedEntry {
  const entry = quoteEntry(current, (list ?? current).pricesIncludeVat);
  const changes: RepricedEntry['changes'] = [];
  const lines = entry.lines.map(from => {
    const item = items.get(from.variantId ?? '');
    const price = item ? offeredPriceOf(item, entry) : from.unitPrice;
    if (
      !item ||
      (price === from.unitPrice && discountPct === from.discountPct)
    ) {
      return from;
    }
    const to = typeInto(
      typeInto(from, 'unitPrice', price),
      'discountPct',
      discountPct ? `${discountPct}` : '',
    );
    changes.push({item, from, to});
    return to;
  });
  return {entry: editEntry(entry, {lines}), changes};
}
