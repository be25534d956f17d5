// A return takes its share of what is still uncredited, so that any steps add up to the invoice.
import {groupBy, pick, sortBy} from 'es-toolkit';
import {exact, sumOf, toAmount, toQuantity, type Decimal} from '../core';
import type {Invoice} from '../invoices';
import {amountsIncludeVat, lineFinder, type Totals} from '../orders';
import {demandReturnable, type Returnable, type ReturnPick} from './picks';
import type {Return, ReturnLine} from './return';

type Billed = Pick<Invoice, 'pricesIncludeVat' | 'lines'>;
type Money = Pick<ReturnLine, 'lineNet' | 'lineVat'>;
export type CreditedLine = Omit<ReturnLine, 'unitCost'>;
type Earlier = ReadonlyArray<{lines: CreditedLine[]}>;
type Uncredited = Returnable & {vat: Decimal};

/** A line's amount as its document quotes it: with VAT or without. */
export function quotedAmountOf(
  {lineNet, lineVat}: Money,
  withVat: boolean,
): Decimal {
  return withVat ? toAmount(exact(lineNet).plus(lineVat)) : lineNet;
}

function less(
  left: Uncredited,
  line: CreditedLine,
  withVat: boolean,
): Uncredited {
  return {
    qty: toQuantity(exact(left.qty).minus(line.qty)),
    amount: toAmount(exact(left.amount).minus(quotedAmountOf(line, withVat))),
    vat: toAmount(exact(left.vat).minus(line.lineVat)),
  };
}

/** What the standing returns leave of each line, by the line's id. */
export function uncreditedOf(
  invoice: Billed,
  standing: Earlier,
): Map<string, Uncredited> {
  const withVat = amountsIncludeVat(invoice, invoice.lines);
  const credited = groupBy(
    standing.flatMap(each => each.lines),
    line => line.id,
  );
  return new Map(
    invoice.lines.map(line => [
      line.id,
      (credited[line.id] ?? []).reduce(
        (left, each) => less(left, each, withVat),
        {
          qty: line.qty,
          amount: quotedAmountOf(line, withVat),
          vat: line.lineVat,
        },
      ),
    ]),
  );
}

function totalsOf(lines: CreditedLine[]): Totals {
  const sum = (some: Money[], key: keyof Money): Decimal =>
    toAmount(sumOf(some.map(line => line[key])));
  const [subtotal, vatTotal] = [sum(lines, 'lineNet'), sum(lines, 'lineVat')];
  const shares = Object.entries(groupBy(lines, line => line.vatRate)).map(
    ([rate, group]) => ({
      rate: Number(rate),
      net: sum(group, 'lineNet'),
      vat: sum(group, 'lineVat'),
    }),
  );
  return {
    subtotal,
    vatTotal,
    grandTotal: toAmount(exact(subtotal).plus(vatTotal)),
    vatByRate: sortBy(shares, ['rate']),
  };
}

/** What returning the picks would credit. It refuses more than is left. */
export function creditFor(
  invoice: Billed,
  standing: Earlier,
  picks: readonly ReturnPick[],
): Totals & Pick<Return, 'pricesIncludeVat'> & {lines: CreditedLine[]} {
  const withVat = amountsIncludeVat(invoice, invoice.lines);
  const uncredited = uncreditedOf(invoice, standing);
  const lineOf = lineFinder(invoice.lines);
  const lines = picks.map((asked, index): CreditedLine => {
    const billed = lineOf(asked, index);
    const left = uncredited.get(billed.id) as Uncredited;
    demandReturnable(asked, index, left, billed.description);
    const measure = asked.qty ? 'qty' : 'amount';
    const shareOf = (rest: Decimal): Decimal =>
      toAmount(
        exact(rest)
          .times(asked[measure] ?? 0)
          .div(left[measure]),
      );
    const [amount, lineVat] = [shareOf(left.amount), shareOf(left.vat)];
    const line = {
      ...pick(billed, [
        'id',
        'type',
        'variantId',
        'description',
        'sku',
        'unit',
        'vatRate',
      ]),
      qty: asked.qty ?? '0',
      restock:
        Boolean(asked.qty && billed.variantId) && asked.restock !== false,
      lineNet: withVat ? toAmount(exact(amount).minus(lineVat)) : amount,
      lineVat,
    };
    uncredited.set(billed.id, less(left, line, withVat));
    return line;
  });
  return {lines, pricesIncludeVat: withVat, ...totalsOf(lines)};
}
