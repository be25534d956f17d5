// What a statement and a payment's receipt show.
import {
  ENTRY_NAMES,
  isCredit,
  loadAccountPayment,
  METHOD_NAMES,
  type AccountEntry,
  type Share,
} from '../balances';
import {
  exact,
  FIELDS,
  formatDate,
  load,
  toAmount,
  type Decimal,
  type Language,
  type RecordReader,
  type Wording,
} from '../core';
import {companyOf, partyOf, type Party} from '../invoices';

export interface AccountParties {
  company: Party;
  party: Party;
  currency: string;
}

export async function accountParties(
  records: RecordReader,
  contactId: string,
): Promise<AccountParties> {
  const contact = await load(records, 'contacts', contactId);
  const workspace = await load(records, 'workspaces', contact.workspaceId);
  return {
    company: await companyOf(records, workspace),
    party: partyOf(contact),
    currency: workspace.currency,
  };
}

export interface ReceiptSource extends AccountParties {
  entry: AccountEntry;
  orderNumber: string | null;
}

export async function receiptSource(
  records: RecordReader,
  id: string,
): Promise<ReceiptSource> {
  const entry = await loadAccountPayment(records, id);
  const [order] = await records.get(
    'orders',
    entry.orderId ? [entry.orderId] : [],
  );
  return {
    ...(await accountParties(records, entry.contactId)),
    entry,
    orderNumber: order?.number ?? null,
  };
}

export function receiptTitle({kind, type}: AccountEntry): Wording {
  return (kind === 'sales') === (type === 'payment')
    ? {en: 'Receipt', tr: 'Tahsilat makbuzu'}
    : {en: 'Payment voucher', tr: 'Tediye makbuzu'};
}

/** From the random end of its id, so that a receipt shared offline has the code that it keeps. */
export function receiptCode({id}: AccountEntry): string {
  return id.slice(-8).toUpperCase();
}

export function entryFacts(
  {date, method, reference, dueDate, recordedBy}: AccountEntry,
  language: Language,
  orderNumber?: string | null,
): Array<{label: string; value: string}> {
  const facts: Array<[Wording | undefined, string | null | undefined]> = [
    [FIELDS.date, formatDate(date, language)],
    [FIELDS.method, method && METHOD_NAMES[method][language]],
    [FIELDS.reference, reference],
    [FIELDS.dueDate, dueDate && formatDate(dueDate, language)],
    [FIELDS.orderId, orderNumber],
    [{en: 'Recorded by', tr: 'Kaydeden'}, recordedBy],
  ];
  return facts.flatMap(([label, value]) =>
    label && value ? {label: label[language], value} : [],
  );
}

export interface EntryPart {
  label: string;
  amount: Decimal;
  share?: Share;
}

const RESTS = {
  credit: {en: 'Left as credit', tr: 'Avans olarak kalan'},
  deposit: {en: 'Deposit', tr: 'Kapora'},
  settled: {en: 'Settled', tr: 'Kapatılan'},
  refunded: {en: 'Credit paid back', tr: 'Geri ödenen avans'},
  open: {en: 'Still open', tr: 'Açık kalan'},
};

/** Where a standing entry's amount went. The parts add up to it. */
export function entryParts(
  entry: AccountEntry,
  language: Language,
): EntryPart[] {
  const {kind, type, amount, openAmount, unappliedAmount, orderId} = entry;
  const rests: Array<[Wording, Decimal]> = isCredit(entry)
    ? [[orderId ? RESTS.deposit : RESTS.credit, unappliedAmount]]
    : [
        [
          type === 'refund' ? RESTS.refunded : RESTS.settled,
          toAmount(exact(amount).minus(openAmount)),
        ],
        [RESTS.open, openAmount],
      ];
  const parts = [
    ...entry.shares.map(share => ({
      label:
        (share.type === 'invoice' && share.number) ||
        ENTRY_NAMES[kind][share.type][language],
      amount: share.amount,
      share,
    })),
    ...rests.map(([label, rest]) => ({label: label[language], amount: rest})),
  ];
  return entry.voidedAt ? [] : parts.filter(part => exact(part.amount).gt(0));
}
