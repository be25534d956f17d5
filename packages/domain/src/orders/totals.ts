import {compact, groupBy, sortBy} from 'es-toolkit';
import {
  exact,
  HUNDRED,
  merged,
  percentOf,
  spread,
  sumOf,
  toAmount,
  type Decimal,
} from '../core';

export interface PricedLine {
  qty: Decimal;
  unitPrice: Decimal;
  discountPct: number;
  vatRate: number;
  /** A marketplace line's amount with VAT; its net is worked out from this. */
  gross?: Decimal | null;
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

/** Rounded once, after the discount. */
export function lineNetOf(line: PricedLine): Decimal {
  const kept = HUNDRED.minus(line.discountPct);
  return toAmount(percentOf(exact(line.qty).times(line.unitPrice), kept));
}

/** Works out one rate's VAT, once, and writes the net of each of its lines. */
function settleRate(rate: number, lines: Array<WithNet<PricedLine>>): VatShare {
  const grosses = compact(lines.map(line => line.gross));
  if (grosses.length < lines.length) {
    lines.forEach(line => {
      line.lineNet = lineNetOf(line);
    });
    const net = sumOf(lines.map(line => line.lineNet));
    return {rate, net: toAmount(net), vat: toAmount(percentOf(net, rate))};
  }
  const gross = sumOf(grosses);
  const net = toAmount(gross.times(100).div(exact(rate).plus(100)));
  const nets = spread(net, grosses);
  lines.forEach((line, index) => {
    line.lineNet = nets[index] as Decimal;
  });
  return {rate, net, vat: toAmount(gross.minus(net))};
}

/** The one calculation behind the editor, the server, PDFs and e-invoices. */
export function computeTotals<Line extends PricedLine>(
  source: readonly Line[],
): Totals & {lines: Array<WithNet<Line>>} {
  const lines = source.map(line => merged(line, {lineNet: ''}));
  const vatByRate = sortBy(
    Object.entries(groupBy(lines, line => line.vatRate)).map(([rate, group]) =>
      settleRate(Number(rate), group),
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
  source: readonly Line[],
  vatByRate: VatShare[],
): Array<Line & {lineVat: Decimal}> {
  const lines = source.map(line => merged(line, {lineVat: ''}));
  const groups = groupBy(lines, line => line.vatRate);
  for (const {rate, vat} of vatByRate) {
    const group = groups[rate] ?? [];
    const parts = spread(
      vat,
      group.map(line => line.lineNet),
    );
    group.forEach((line, index) => {
      line.lineVat = line.gross
        ? toAmount(exact(line.gross).minus(line.lineNet))
        : (parts[index] as Decimal);
    });
  }
  return lines;
}
