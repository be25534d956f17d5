import {omit, sortBy} from 'es-toolkit';
import {
  exact,
  field,
  formatQuantity,
  inEveryLanguage,
  Refusal,
  sumOf,
  toAmount,
  type CalendarDate,
  type Decimal,
  type Instant,
} from '../core';
import type {Invoice, PaymentMethod} from '../invoices/invoice';
import {ownPaymentsOf} from '../invoices/paid-amount';
import type {OrderKind} from '../orders';
import {lastDayField} from '../reports/ranges';
import {
  balanceEffectOf,
  signedFor,
  type AccountEntry,
  type AccountEntryType,
} from './account-entry';
import {isInvoice, type OpenItem} from './open-items';

export interface StatementEntry {
  /** Of the invoice, payment, return or opening balance. */
  id: string;
  date: CalendarDate;
  type: 'invoice' | AccountEntryType;
  kind: OrderKind;
  /** A document's number, or a payment's reference. */
  number: string | null;
  method: PaymentMethod | null;
  /** Of an invoice or a cheque. */
  dueDate: CalendarDate | null;
  /** Set on an invoice, and on a payment made on the invoice itself. */
  invoiceId: string | null;
  /** Signed like the balance. */
  amount: Decimal;
  balance: Decimal;
}

export interface Statement {
  opening: Decimal;
  closing: Decimal;
  entries: StatementEntry[];
}

/** Both ends are included, and either may be open. */
export interface Period {
  from?: CalendarDate | null;
  to?: CalendarDate | null;
}

export const statementSchema = field.shape({
  id: field.id().required(),
  from: field.date().nullable(),
  to: lastDayField.nullable(),
});

export function refuseLongStatement(entries: number, most: number): void {
  if (entries > most) {
    const {en, tr} = inEveryLanguage(language =>
      formatQuantity(most, language),
    );
    throw new Refusal('INVALID', {
      en: `This period has more than ${en} entries. Choose a shorter one`,
      tr: `Bu dönemdeki hareket sayısı ${tr} sınırını aşıyor. Daha kısa bir dönem seçin`,
    });
  }
}

export type Posting = Omit<StatementEntry, 'balance'> & {createdAt: Instant};

/** The date of an invoice that counts in its contact's balance. */
export function billedOn({status, issueDate}: Invoice): CalendarDate | null {
  return status === 'draft' || status === 'cancelled' ? null : issueDate;
}

function invoicePostings(invoice: Invoice): Posting[] {
  const {id, kind, number, dueDate, createdAt} = invoice;
  const date = billedOn(invoice);
  if (!date) {
    return [];
  }
  const shared = {kind, number, invoiceId: id, createdAt};
  const amount = signedFor(kind, invoice.grandTotal);
  return [
    {id, date, type: 'invoice', ...shared, method: null, dueDate, amount},
    ...ownPaymentsOf(invoice).map((payment): Posting => ({
      id: payment.id,
      date: payment.date,
      type: 'payment',
      ...shared,
      method: payment.method,
      dueDate: null,
      amount: signedFor(kind, exact(payment.amount).neg()),
    })),
  ];
}

function entryPostings(entry: AccountEntry): Posting[] {
  const {id, date, type, kind, reference: number, method, dueDate} = entry;
  const amount = balanceEffectOf(entry);
  // An opening balance comes first on its day.
  const createdAt = type === 'opening' ? '' : entry.createdAt;
  return exact(amount).eq(0)
    ? []
    : [
        {
          id,
          date,
          type,
          kind,
          number,
          invoiceId: null,
          createdAt,
          method,
          dueDate,
          amount,
        },
      ];
}

/** How a record moves the balance. Shares do not: their source has already. */
export function postingsOf(record: OpenItem): Posting[] {
  return isInvoice(record) ? invoicePostings(record) : entryPostings(record);
}

export function postedSum(postings: Array<{amount: Decimal}>): Decimal {
  return toAmount(sumOf(postings.map(posting => posting.amount)));
}

/** `postings` are those of every record that posts within the period, and `carried` is what all others posted before it. */
export function buildStatement(
  postings: Posting[],
  period: Period = {},
  carried: Decimal = '0',
): Statement {
  const [from, to] = [period.from ?? '', period.to];
  const opening = toAmount(
    exact(carried).plus(postedSum(postings.filter(({date}) => date < from))),
  );
  let balance = opening;
  const entries = sortBy(
    postings.filter(({date}) => date >= from && (!to || date <= to)),
    ['date', 'createdAt', ({invoiceId, id}) => invoiceId ?? id],
  ).map(posting => {
    balance = toAmount(exact(balance).plus(posting.amount));
    return {...omit(posting, ['createdAt']), balance};
  });
  return {opening, closing: balance, entries};
}
