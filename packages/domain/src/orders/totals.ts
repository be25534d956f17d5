import {groupBy, sortBy} from 'es-toolkit';
import {
  exact,
  HUNDRED,
  merged,
  percentOf,
  spread,
  sumOf,
  toAmount,
  withoutVat,
  ZERO,
  type Decimal,
} from '../core';

/** How to read a document's prices. */
export interface PriceTerms {
  pricesIncludeVat: boolean;
  /** Taken off the goods as a whole. It includes VAT if the prices do. */
  discountAmount: Decimal;
}

export const PLAIN_TERMS: PriceTerms = {
  pricesIncludeVat: false,
  discountAmount: '0.00',
};

export interface PricedLine {
  type: 'goods' | 'service';
  qty: Decimal;
  unitPrice: Decimal;
  discountPct: number;
  vatRate: number;
  /** The amount with VAT that a marketplace states, which a rounded unit price may miss. */
  gross?: Decimal | null;
  /** Its part of the document's discount. */
  discountShare?: Decimal;
}

export interface VatShare {
  rate: number;
  net: Decimal;
  vat: Decimal;
}

export interface Totals {
  subtotal: Decimal;
  vatTotal: Decimal;
  grandTotal: Decimal;
  /** Lowest rate first. */
  vatByRate: VatShare[];
}

export type WithNet<Line> = Line & {lineNet: Decimal};

type LineFigures = Pick<
  PricedLine,
  'qty' | 'unitPrice' | 'discountPct' | 'gross'
>;

/** With VAT if the price is. Rounded once, after the line's own discount. */
export function lineAmountOf(line: LineFigures): Decimal {
  const kept = HUNDRED.minus(line.discountPct);
  return (
    line.gross ??
    toAmount(percentOf(exact(line.qty).times(line.unitPrice), kept))
  );
}

/** The line's amount, less its share of the document's discount. */
export function chargedAmountOf(line: PricedLine): Decimal {
  const amount = lineAmountOf(line);
  return line.discountShare
    ? toAmount(exact(amount).minus(line.discountShare))
    : amount;
}

export function isGoods({type}: Pick<PricedLine, 'type'>): boolean {
  return type === 'goods';
}

/** The most that a document's discount can be. */
export function goodsAmountOf(lines: readonly PricedLine[]): Decimal {
  return toAmount(sumOf(lines.filter(isGoods).map(lineAmountOf)));
}

/** Whether the lines' amounts include VAT. A marketplace's do, even where its prices were stored without. */
export function amountsIncludeVat(
  {pricesIncludeVat}: Pick<PriceTerms, 'pricesIncludeVat'>,
  lines: readonly PricedLine[],
): boolean {
  return pricesIncludeVat || Boolean(lines[0]?.gross);
}

function shareDiscount(discount: Decimal, lines: PricedLine[]): void {
  const goods = lines.filter(isGoods);
  const shares = ZERO.eq(discount)
    ? []
    : spread(discount, goods.map(lineAmountOf));
  goods.forEach((line, index) => {
    if (shares[index]) {
      line.discountShare = shares[index];
    } else if (line.discountShare) {
      delete line.discountShare;
    }
  });
}

/** Works out one rate's VAT, once, and writes the net of each of its lines. */
function settleRate(
  rate: number,
  lines: Array<WithNet<PricedLine>>,
  withVat: boolean,
): VatShare {
  const amounts = lines.map(chargedAmountOf);
  const sum = sumOf(amounts);
  const net = toAmount(withVat ? withoutVat(sum, rate) : sum);
  const nets = withVat ? spread(net, amounts) : amounts;
  lines.forEach((line, index) => {
    line.lineNet = nets[index] as Decimal;
  });
  return {
    rate,
    net,
    vat: toAmount(withVat ? sum.minus(net) : percentOf(sum, rate)),
  };
}

/** The one calculation behind the editor, the server, PDFs and e-invoices. */
export function computeTotals<Line extends PricedLine>(
  source: readonly Line[],
  terms: PriceTerms,
): Totals & {lines: Array<WithNet<Line>>} {
  const lines = source.map(line => merged(line, {lineNet: ''}));
  const withVat = amountsIncludeVat(terms, lines);
  shareDiscount(terms.discountAmount, lines);
  const vatByRate = sortBy(
    Object.entries(groupBy(lines, line => line.vatRate)).map(([rate, group]) =>
      settleRate(Number(rate), group, withVat),
    ),
    ['rate'],
  );
  const subtotal = sumOf(vatByRate.map(share => share.net));
  const vatTotal = sumOf(vatByRate.map(share => share.vat));
  return {
    lines,
    subtotal: toAmount(subtotal),
    vatTotal: toAmount(vatTotal),
    grandTotal: toAmount(subtotal.plus(vatTotal)),
    vatByRate,
  };
}

/** Gives each line its part of its rate's VAT, so that lines always add up. */
export function withLineVat<Line extends WithNet<PricedLine>>(
  document: PriceTerms & Totals & {lines: readonly Line[]},
): Array<Line & {lineVat: Decimal}> {
  const lines = document.lines.map(line => merged(line, {lineVat: ''}));
  const withVat = amountsIncludeVat(document, lines);
  const groups = groupBy(lines, line => line.vatRate);
  for (const {rate, vat} of document.vatByRate) {
    const group = groups[rate] ?? [];
    const parts = spread(
      vat,
      group.map(line => line.lineNet),
    );
    group.forEach((line, index) => {
      line.lineVat = withVat
        ? toAmount(exact(chargedAmountOf(line)).minus(line.lineNet))
        : (parts[index] as Decimal);
    });
  }
  return lines;
}
