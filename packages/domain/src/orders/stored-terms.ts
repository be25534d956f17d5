import {PLAIN_TERMS, type PricedLine, type PriceTerms} from './totals';

/** The upgrade of orders and invoices that were stored with only goods, priced without VAT. */
export function withPriceTerms<
  Document extends PriceTerms & {lines: PricedLine[]},
>(stored: Document): Document {
  const lines = stored.lines.map(line => ({
    ...line,
    type: line.type ?? 'goods',
  }));
  return {...PLAIN_TERMS, ...stored, lines};
}
