// The order whose goods leave in place of those that came back.
import {groupBy} from 'es-toolkit';
import type {InferType} from 'yup';
import {loadItems} from '../catalog';
import {
  convertPrice,
  exact,
  field,
  roundedPrice,
  spread,
  toQuantity,
  type Decimal,
  type RecordReader,
} from '../core';
import {
  computeTotals,
  MOST_LINES,
  orderLineSchema,
  PLAIN_TERMS,
  type Order,
  type OrderLine,
  type OrderLineInput,
  type PricedLine,
} from '../orders';
import {quotedAmountOf, type CreditedLine} from './return-credit';

export const exchangeSchema = field.shape({
  id: field.id(),
  pricesIncludeVat: field.flag(),
  lines: field.list(orderLineSchema, MOST_LINES).required(),
});
export type Exchange = InferType<typeof exchangeSchema>;

type Price = Pick<PricedLine, 'unitPrice' | 'discountPct' | 'vatRate'>;

/** Returned goods that another variant of their product can replace. */
interface Replaceable {
  variantId: string | null;
  qty: Decimal;
  asSold: Price;
  /** With VAT, after every discount and earlier credit. */
  asCredited: Price;
}

function replaceable(
  sale: Order,
  credited: CreditedLine[],
  credit: Decimal,
): Replaceable[] {
  const sold = new Map(sale.lines.map(line => [line.id, line]));
  const shares = spread(
    credit,
    credited.map(line => quotedAmountOf(line, true)),
  );
  return credited.flatMap(({id, variantId, qty}, index) => {
    const {unitPrice, discountPct, vatRate} = sold.get(id) as OrderLine;
    return exact(qty).eq(0)
      ? []
      : {
          variantId,
          qty,
          asSold: {unitPrice, discountPct, vatRate},
          asCredited: {
            unitPrice: roundedPrice(exact(shares[index] as Decimal).div(qty)),
            discountPct: 0,
            vatRate,
          },
        };
  });
}

/** A line in parts: one for each lot that it replaces, which that uses up, and then any rest. */
function partsOf(
  line: OrderLineInput,
  lots: Replaceable[],
): Array<{line: OrderLineInput; lot?: Replaceable}> {
  if (line.unitPrice || !line.qty) {
    return [{line}];
  }
  let wanted = exact(line.qty);
  const parts: ReturnType<typeof partsOf> = [];
  for (let lot = lots[0]; lot && wanted.gt(0); lot = lots[0]) {
    const qty = wanted.lt(lot.qty) ? toQuantity(wanted) : lot.qty;
    parts.push({line: {variantId: line.variantId, qty}, lot});
    wanted = wanted.minus(qty);
    lot.qty = toQuantity(exact(lot.qty).minus(qty));
    if (lot.qty === '0') {
      lots.shift();
    }
  }
  return wanted.gt(0)
    ? [...parts, {line: {...line, qty: toQuantity(wanted)}}]
    : parts;
}

/**
 * Gives another size or colour the price that was paid, for as many as came back. That is the
 * sale's own price where it gives the credit to the cent, and otherwise the credit itself, with VAT.
 */
export async function atPaidPrices(
  records: RecordReader,
  sale: Order,
  back: {lines: CreditedLine[]; credit: Decimal},
  exchange: Exchange,
): Promise<Exchange> {
  const items = await loadItems(
    records,
    [...back.lines, ...exchange.lines].flatMap(line => line.variantId ?? []),
  );
  const productOf = ({variantId}: {variantId?: string | null}): string =>
    items.get(variantId ?? '')?.product.id ?? '';
  const lots = groupBy(
    replaceable(sale, back.lines, back.credit).filter(productOf),
    productOf,
  );
  const parts = exchange.lines.flatMap(line =>
    partsOf(line, lots[productOf(line)] ?? []),
  );
  const totalAt = (
    price: 'asSold' | 'asCredited',
    pricesIncludeVat: boolean,
  ): Decimal =>
    computeTotals(
      parts.flatMap(({line: {qty}, lot}) =>
        lot && qty ? {type: 'goods' as const, qty, ...lot[price]} : [],
      ),
      {...PLAIN_TERMS, pricesIncludeVat},
    ).grandTotal;
  const fitsAsSold =
    totalAt('asSold', sale.pricesIncludeVat) === totalAt('asCredited', true);
  const keepsKind = fitsAsSold || exchange.lines.some(line => line.unitPrice);
  const {pricesIncludeVat = sale.pricesIncludeVat || !keepsKind} = exchange;
  const from = fitsAsSold ? sale : {pricesIncludeVat: true};
  const lines = parts.map(({line, lot}) => {
    const paid = lot?.[fitsAsSold ? 'asSold' : 'asCredited'];
    return paid
      ? {
          ...line,
          ...paid,
          unitPrice: convertPrice(paid.unitPrice, paid.vatRate, from, {
            pricesIncludeVat,
          }),
        }
      : line;
  });
  return {...exchange, pricesIncludeVat, lines};
}
