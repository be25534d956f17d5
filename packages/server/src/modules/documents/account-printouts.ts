import {
  ENTRY_NAMES,
  entryFacts,
  entryParts,
  exact,
  formatDate,
  formatMoney,
  formatNumber,
  METHOD_NAMES,
  postedSum,
  receiptCode,
  receiptTitle,
  sizeOfAmount,
  type AccountParties,
  type CalendarDate,
  type Decimal,
  type Language,
  type Period,
  type ReceiptSource,
  type Statement,
} from '@erp/domain';
import {compact, partition} from 'es-toolkit';
import type {Printout} from './printout';
import {knownFacts, unpricedParts} from './printout-parts';
import {TEXTS} from './texts';

const en = {
  statement: 'Account statement',
  account: 'Account',
  from: 'First day',
  to: 'Last day',
  printedOn: 'Printed on',
  entry: 'Entry',
  debit: 'Debit',
  credit: 'Credit',
  balance: 'Balance',
  debitMark: 'Dr',
  creditMark: 'Cr',
  broughtForward: 'Brought forward',
  closing: 'Closing balance',
  owes: (debtor: string, creditor: string, amount: string): string =>
    `${debtor} owes ${creditor} ${amount}.`,
  settled: 'Nothing is owed either way.',
  settles: 'For',
  signatures: ['Paid by', 'Received by'],
};

const WORDS: Record<Language, typeof en> = {
  en,
  tr: {
    statement: 'Cari hesap ekstresi',
    account: 'Cari hesap',
    from: 'İlk gün',
    to: 'Son gün',
    printedOn: 'Döküm tarihi',
    entry: 'İşlem',
    debit: 'Borç',
    credit: 'Alacak',
    balance: 'Bakiye',
    debitMark: '(B)',
    creditMark: '(A)',
    broughtForward: 'Devreden',
    closing: 'Son bakiye',
    owes: (debtor, creditor, amount) =>
      `${debtor}, ${creditor} hesabına ${amount} borçludur.`,
    settled: 'Borç ya da alacak yoktur.',
    settles: 'Karşılığı',
    signatures: ['Ödeyen', 'Tahsil eden'],
  },
};

export function statementPrintout(
  parties: AccountParties,
  {opening, closing, entries}: Statement,
  {from, to, today}: Period & {today: CalendarDate},
  language: Language,
): Printout {
  const t = {...TEXTS[language], ...WORDS[language]};
  const day = (date?: CalendarDate | null): string =>
    date ? formatDate(date, language) : '';
  const figure = (amount: Decimal): string =>
    formatNumber(sizeOfAmount(amount), language);
  const money = (amount: Decimal): string =>
    formatMoney(sizeOfAmount(amount), parties.currency, language);
  const sided = (balance: Decimal, write = figure): string =>
    exact(balance).eq(0)
      ? write(balance)
      : `${write(balance)} ${exact(balance).gt(0) ? t.debitMark : t.creditMark}`;
  const [credits, debits] = partition(entries, ({amount}) =>
    exact(amount).lt(0),
  );
  const [us, they] = [parties.company.name, parties.party.name];
  const owing = exact(closing).gt(0)
    ? t.owes(they, us, money(closing))
    : t.owes(us, they, money(closing));
  const carried = {
    lead: day(from),
    description: t.broughtForward,
    sku: null,
    figures: ['', '', '', sided(opening)],
  };
  return {
    ...unpricedParts({...parties, lines: []}, language),
    fileName: `statement-${to ?? today}`,
    title: t.statement,
    number: null,
    stamp: null,
    partyHeading: t.account,
    facts: knownFacts([
      [t.from, day(from)],
      [t.to, day(to)],
      [t.printedOn, day(today)],
    ]),
    leadHeading: t.date,
    itemHeading: t.entry,
    figureHeadings: [t.dueDate, t.debit, t.credit, t.balance],
    rows: [
      ...(from || entries.length === 0 ? [carried] : []),
      ...entries.map(entry => ({
        lead: day(entry.date),
        description: compact([
          ENTRY_NAMES[entry.kind][entry.type][language],
          entry.method && METHOD_NAMES[entry.method][language],
          entry.number,
        ]).join(' · '),
        sku: null,
        figures: [
          day(entry.dueDate),
          ...(exact(entry.amount).lt(0)
            ? ['', figure(entry.amount)]
            : [figure(entry.amount), '']),
          sided(entry.balance),
        ],
      })),
    ],
    totals: [
      ...knownFacts([
        [t.broughtForward, from && sided(opening, money)],
        [t.debit, money(postedSum(debits))],
        [t.credit, money(postedSum(credits))],
      ]),
      {label: t.closing, value: sided(closing, money), strong: true},
    ],
    notes: [{text: exact(closing).eq(0) ? t.settled : owing}],
  };
}

export function receiptPrintout(
  source: ReceiptSource,
  language: Language,
): Printout {
  const t = {...TEXTS[language], ...WORDS[language]};
  const {entry, currency, orderNumber} = source;
  return {
    ...unpricedParts({...source, lines: []}, language),
    fileName: `receipt-${receiptCode(entry)}`,
    title: receiptTitle(entry)[language],
    number: receiptCode(entry),
    stamp: entry.voidedAt && t.cancelled,
    partyHeading: entry.kind === 'sales' ? t.customer : t.supplier,
    facts: entryFacts(entry, language, orderNumber),
    itemHeading: t.settles,
    figureHeadings: [t.amount],
    rows: entryParts(entry, language).map(({label, amount}) => ({
      description: label,
      sku: null,
      figures: [formatNumber(amount, language)],
    })),
    totals: [
      {
        label: t.amount,
        value: formatMoney(entry.amount, currency, language),
        strong: true,
      },
    ],
    blanks: entry.voidedAt ? null : {lead: '', labels: t.signatures},
  };
}
