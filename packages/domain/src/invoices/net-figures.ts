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

/** The line's net before its own discount and its share of the order's. */
export function amountBeforeDiscount(
  {pricesIncludeVat}: Quoted,
  line: InvoiceLine,
): Decimal {
  const isDiscounted =
    line.discountPct > 0 || exact(line.discountShare ?? 0).gt(0);
  const quoted = exact(line.qty).times(line.unitPrice);
  const full = pricesIncludeVat ? withoutVat(quoted, line.vatRate) : quoted;
  return isDiscounted && full.gt(line.lineNet) ? toAmount(full) : line.lineNet;
}

/** The typed price less VAT, unless the line's share of its rate's net is a cent from what that gives. */
export function netPriceOf(invoice: Quoted, line: InvoiceLine): Decimal {
  if (!invoice.pricesIncludeVat) {
    return line.unitPrice;
  }
  const amount = amountBeforeDiscount(invoice, line);
  const price = roundedPrice(
    withoutVat(line.unitPrice, line.vatRate),
    NET_PRICE_PLACES,
  );
  return toAmount(exact(price).times(line.qty)) === amount
    ? price
    : roundedPrice(exact(amount).div(line.qty), NET_PRICE_PLACES);
}

export function totalBeforeDiscount(invoice: Quoted): Decimal {
  return toAmount(
    sumOf(invoice.lines.map(line => amountBeforeDiscount(invoice, line))),
  );
}
