import {
  exact,
  formatIban,
  formatMoney,
  formatNumber,
  formatPercent,
  formatQuantity,
  isCompany,
  toAmount,
  shownAmountOf,
  sumOf,
  type PriceTerms,
  type Decimal,
  type InvoiceLine,
  type Language,
  type Party,
  type Totals,
} from '@erp/domain';
import {compact} from 'es-toolkit';
import type {Address, Fact, Printout} from './printout';
import {TEXTS} from './texts';

/** Leaves out the facts that have no value. */
export function knownFacts(
  facts: Array<[label: string, value: string | null | undefined]>,
): Fact[] {
  return facts.flatMap(([label, value]) => (value ? [{label, value}] : []));
}

export function inOneLine(facts: Fact[]): string {
  return facts.map(({label, value}) => `${label}: ${value}`).join('  ·  ');
}

function addressOf(party: Party, language: Language): Address {
  const t = TEXTS[language];
  return {
    name: party.name,
    lines: compact([
      party.address,
      compact([party.district, party.city]).join(' / '),
      inOneLine(
        knownFacts([
          [t.taxOffice, party.taxOffice],
          [
            isCompany(party) ? t.companyNumber : t.personNumber,
            party.taxNumber,
          ],
        ]),
      ),
      compact([party.phone, party.email]).join('  ·  '),
      party.iban && `IBAN: ${formatIban(party.iban)}`,
    ]),
  };
}

export function quantityOf(
  line: Pick<InvoiceLine, 'qty' | 'unit'>,
  language: Language,
): string {
  return `${formatQuantity(line.qty, language)} ${TEXTS[language].units[line.unit]}`;
}

export function unpricedRows(
  lines: InvoiceLine[],
  language: Language,
): Printout['rows'] {
  return lines.map(line => ({
    description: line.description,
    sku: line.sku,
    figures: [quantityOf(line, language)],
  }));
}

/** What every document has: the parties, and the items with their quantities. */
export function unpricedParts(
  source: {company: Party; party: Party; lines: InvoiceLine[]},
  language: Language,
): Omit<
  Printout,
  'fileName' | 'title' | 'number' | 'stamp' | 'partyHeading' | 'facts'
> {
  const t = TEXTS[language];
  return {
    language,
    company: addressOf(source.company, language),
    party: addressOf(source.party, language),
    eInvoice: null,
    itemHeading: t.item,
    figureHeadings: [t.quantity],
    rows: unpricedRows(source.lines, language),
    toFollow: null,
    vatTable: [],
    totals: [],
    notes: [],
    blanks: null,
    pageWord: t.page,
  };
}

export function totalParts(
  source: Totals & {currency: string},
  language: Language,
): Pick<Printout, 'vatTable' | 'totals'> {
  const t = TEXTS[language];
  const money = (value: Decimal): string =>
    formatMoney(value, source.currency, language);
  return {
    vatTable: [
      [t.vatRate, t.taxable, t.vat],
      ...source.vatByRate.map(({rate, net, vat}) => [
        formatPercent(rate, language),
        money(net),
        money(vat),
      ]),
    ],
    totals: [
      {label: t.net, value: money(source.subtotal)},
      {label: t.vat, value: money(source.vatTotal)},
      {label: t.total, value: money(source.grandTotal), strong: true},
    ],
  };
}

export function pricedParts(
  source: PriceTerms & Totals & {currency: string; lines: InvoiceLine[]},
  language: Language,
): Pick<Printout, 'figureHeadings' | 'rows' | 'vatTable' | 'totals'> {
  const t = TEXTS[language];
  const money = (value: Decimal): string =>
    formatMoney(value, source.currency, language);
  const percent = (value: number): string => formatPercent(value, language);
  const {lines, pricesIncludeVat} = source;
  const asQuoted = (label: string): string =>
    pricesIncludeVat ? `${label} (${t.withVat})` : label;
  const amountOf = (line: InvoiceLine): Decimal => shownAmountOf(source, line);
  const beforeDiscount = sumOf(
    lines.map(line => amountOf({...line, discountPct: 0})),
  );
  const lineDiscounts = toAmount(
    beforeDiscount.minus(sumOf(lines.map(amountOf))),
  );
  const ifAny = (amount: Decimal): string | null =>
    exact(amount).gt(0) ? money(amount) : null;
  const discounts = knownFacts([
    [asQuoted(t.discount), ifAny(lineDiscounts)],
    [asQuoted(t.orderDiscount), ifAny(source.discountAmount)],
  ]);
  const {vatTable, totals} = totalParts(source, language);
  const ifDiscounted = (cell: string): string[] =>
    exact(lineDiscounts).gt(0) ? [cell] : [];
  return {
    figureHeadings: [
      t.quantity,
      asQuoted(t.unitPrice),
      ...ifDiscounted(t.discount),
      t.vat,
      asQuoted(t.amount),
    ],
    rows: lines.map(line => ({
      description: line.description,
      sku: line.sku,
      figures: [
        quantityOf(line, language),
        formatNumber(line.unitPrice, language),
        ...ifDiscounted(line.discountPct ? percent(line.discountPct) : ''),
        percent(line.vatRate),
        formatNumber(amountOf(line), language),
      ],
    })),
    vatTable,
    totals: [
      ...(discounts.length > 0
        ? [
            {
              label: asQuoted(t.beforeDiscount),
              value: money(toAmount(beforeDiscount)),
            },
          ]
        : []),
      ...discounts,
      ...totals,
    ],
  };
}

/** The last lines of the totals, once anything is paid or returned. */
export function paidAndLeft(
  {
    paid,
    returned = '0',
    left,
  }: {paid: Decimal; returned?: Decimal; left: Decimal},
  currency: string,
  language: Language,
): Fact[] {
  const t = TEXTS[language];
  const ifAny = (amount: Decimal): string | null =>
    exact(amount).gt(0) ? formatMoney(amount, currency, language) : null;
  const settled = knownFacts([
    [t.paid, ifAny(paid)],
    [t.returned, ifAny(returned)],
  ]);
  return settled.length > 0
    ? [
        ...settled,
        {label: t.open, value: formatMoney(left, currency, language)},
      ]
    : [];
}
