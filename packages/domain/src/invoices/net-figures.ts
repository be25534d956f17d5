// An invoice's figures without VAT, as the e-invoice states them however its prices were quoted.
import {
  exact,
  roundedPrice,
  sumOf,
  toAmount,
  withoutVat,
  type Decimal,
} from '../core';
import type {Invoice, InvoiceLine} from './invoice';

type Quoted = Pick<Invoice, 'pricesIncludeVat' | 'lines'>;

/** Enough that quantity times price still gives the line's amount. */
const NET_PRICE_PLACES = 8;

export function netPriceOf(
  {pricesIncludeVat}: Quoted,
  line: InvoiceLine,
): Decimal {
  return pricesIncludeVat
    ? roundedPrice(withoutVat(line.unitPrice, line.vatRate), NET_PRICE_PLACES)
    : line.unitPrice;
}

/** The line's net before its own discount and its share of the order's. */
export function amountBeforeDiscount(
  invoice: Quoted,
  line: InvoiceLine,
): Decimal {
  const isDiscounted =
    line.discountPct > 0 || exact(line.discountShare ?? 0).gt(0);
  const full = exact(line.qty).times(netPriceOf(invoice, line));
  return isDiscounted && full.gt(line.lineNet) ? toAmount(full) : line.lineNet;
}

export function totalBeforeDiscount(invoice: Quoted): Decimal {
  return toAmount(
    sumOf(invoice.lines.map(line => amountBeforeDiscount(invoice, line))),
  );
}
