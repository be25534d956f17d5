import {groupBy, sortBy} from 'es-toolkit';
import {
  exact,
  fromCents,
  HUNDRED,
  merged,
  percentOf,
  spread,
  spreadCents,
  sumOf,
  sumOfCents,
  toAmount,
  toCents,
  withoutVat,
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

/** The amount to show beside the line's price. A marketplace's includes VAT, even where its price was stored without. */
export function shownAmountOf(
  {pricesIncludeVat}: Pick<PriceTerms, 'pricesIncludeVat'>,
  line: WithNet<LineFigures>,
): Decimal {
  return line.gross && !pricesIncludeVat ? line.lineNet : lineAmountOf(line);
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

/** What a line comes to, in cents. */
export interface SettledLine {
  /** Its part of the document's discount, if it takes one. */
  share: bigint | undefined;
  net: bigint;
}

/** Works out one rate's VAT, once, and takes it out of nets that still include it. */
function settleRate(
  rate: number,
  lines: SettledLine[],
  withVat: boolean,
): VatShare {
  const amounts = lines.map(line => line.net);
  const sum = fromCents(sumOfCents(amounts));
  if (!withVat) {
    return {rate, net: sum, vat: toAmount(percentOf(sum, rate))};
  }
  const net = toAmount(withoutVat(sum, rate));
  spreadCents(BigInt(toCents(net)), amounts).forEach((cents, index) => {
    (lines[index] as SettledLine).net = cents;
  });
  return {rate, net, vat: toAmount(exact(sum).minus(net))};
}

/** The one calculation behind the editor, the server, PDFs and e-invoices. */
export function settle<Line extends Pick<PricedLine, 'type' | 'vatRate'>>(
  lines: readonly Line[],
  {pricesIncludeVat, discountAmount}: PriceTerms,
  amountOf: (line: Line) => Decimal,
): {totals: Totals; settled: SettledLine[]} {
  const settled = lines.map(line => ({
    type: line.type,
    rate: line.vatRate,
    share: undefined as bigint | undefined,
    net: BigInt(toCents(amountOf(line))),
  }));
  const discount = BigInt(toCents(discountAmount));
  const goods = discount > 0n ? settled.filter(isGoods) : [];
  const shares = spreadCents(
    discount,
    goods.map(line => line.net),
  );
  goods.forEach((line, index) => {
    line.share = shares[index] as bigint;
    line.net -= line.share;
  });
  const vatByRate = sortBy(
    Object.entries(groupBy(settled, line => line.rate)).map(([rate, group]) =>
      settleRate(Number(rate), group, pricesIncludeVat),
    ),
    ['rate'],
  );
  const subtotal = sumOf(vatByRate.map(share => share.net));
  const vatTotal = sumOf(vatByRate.map(share => share.vat));
  return {
    settled,
    totals: {
      subtotal: toAmount(subtotal),
      vatTotal: toAmount(vatTotal),
      grandTotal: toAmount(subtotal.plus(vatTotal)),
      vatByRate,
    },
  };
}

/** A document's totals, and its lines with their nets and shares of its discount. */
export function computeTotals<Line extends PricedLine>(
  source: readonly Line[],
  terms: PriceTerms,
): Totals & {lines: Array<WithNet<Line>>} {
  const {totals, settled} = settle(
    source,
    {
      pricesIncludeVat: amountsIncludeVat(terms, source),
      discountAmount: terms.discountAmount,
    },
    lineAmountOf,
  );
  const lines = source.map((each, index) => {
    const {net, share} = settled[index] as SettledLine;
    const line = merged(each, {lineNet: fromCents(net)});
    if (share !== undefined) {
      line.discountShare = fromCents(share);
    } else if (line.discountShare) {
      delete line.discountShare;
    }
    return line;
  });
  return {lines, ...totals};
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
