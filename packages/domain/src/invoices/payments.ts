import type {InferType} from 'yup';
import {KEEP_ON_ACCOUNT, recordAccountPayment} from '../balances';
import {
  actionFields,
  defineCommand,
  exact,
  field,
  formatMoney,
  idTaken,
  load,
  notFound,
  Refusal,
  refuseUnlikelyDate,
  todayOf,
  wrongState,
  type RuleContext,
  type Wording,
} from '../core';
import {
  ACCOUNT_PAYMENT_METHODS,
  openAmountOf,
  type Invoice,
  type Payment,
} from './invoice';
import {INVOICE_PERMISSIONS, openInvoice} from './invoice-states';
import {
  ALREADY_VOIDED,
  refusePartOfPayout,
  voidingTrace,
  withPayments,
} from './paid-amount';

/** Why the amount cannot be paid on the invoice; null if it can. */
function overpayment(invoice: Invoice, amount: string): Wording | null {
  const open = openAmountOf(invoice);
  return exact(amount).gt(open)
    ? {
        en: `Only ${formatMoney(open, invoice.currency, 'en')} is still open`,
        tr: `Kalan tutar yalnızca ${formatMoney(open, invoice.currency, 'tr')}`,
      }
    : null;
}

const paymentSchema = field.shape({
  ...actionFields,
  paymentId: field.id(),
  amount: field.amount().required(),
  method: field.choice(ACCOUNT_PAYMENT_METHODS).required(),
  date: field.date(),
  dueDate: field.date().nullable(),
  /** Books it on the contact's account, so that what the invoice cannot take is credit. */
  onAccount: field.flag(),
});

async function payOnAccount(
  context: RuleContext,
  {
    id,
    paymentId,
    amount,
    method,
    date,
    dueDate,
  }: InferType<typeof paymentSchema>,
): Promise<Invoice> {
  const {contactId, kind} = await load(context.records, 'invoices', id);
  await recordAccountPayment.run(context, {
    id: paymentId,
    contactId,
    kind,
    amount,
    method,
    date,
    dueDate,
    invoiceIds: [id],
  });
  return load(context.records, 'invoices', id);
}

export const recordPayment = defineCommand({
  summary: 'Record a payment of at most the open amount',
  method: 'POST',
  path: '/invoices/:id/payments',
  collection: 'invoices',
  permissions: INVOICE_PERMISSIONS,
  schema: paymentSchema,
  async run(context, input): Promise<Invoice> {
    if (input.onAccount) {
      return payOnAccount(context, input);
    }
    const invoice = await openInvoice(context, input, 'pay');
    if (invoice.payments.some(payment => payment.id === input.paymentId)) {
      throw idTaken('paymentId');
    }
    refuseUnlikelyDate(input.date, 'happened', todayOf(context));
    const fault = overpayment(invoice, input.amount);
    if (fault) {
      const facts = {openAmount: openAmountOf(invoice)};
      throw new Refusal('OVERPAYMENT', fault, facts, {amount: fault});
    }
    // Only the account keeps a due date, and lists cheques by it.
    if (input.method === 'cheque' || input.dueDate) {
      return payOnAccount(context, input);
    }
    const payment: Payment = {
      id: input.paymentId ?? context.newId(),
      invoiceId: invoice.id,
      amount: input.amount,
      date: input.date ?? todayOf(context),
      method: input.method,
      recordedBy: context.actor.name,
      voidedAt: null,
      voidedBy: null,
    };
    return withPayments(context, invoice, [...invoice.payments, payment]);
  },
  pin(input, {payments}) {
    const payment = payments[payments.length - 1];
    return input.onAccount
      ? input
      : {
          ...input,
          paymentId: payment?.sourceId ?? payment?.id,
          date: payment?.date,
        };
  },
  queue: {
    title: {en: 'Payment', tr: 'Ödeme'},
    effect: 'addition',
    shows: ['amount'],
    booksMoney: true,
    remedies: ({code}) =>
      code === 'OVERPAYMENT' || code === 'WRONG_STATE'
        ? [{title: KEEP_ON_ACCOUNT, corrections: {onAccount: true}}]
        : [],
  },
});

export const voidPayment = defineCommand({
  summary: 'Void a payment; it stays on the invoice, marked as voided',
  method: 'DELETE',
  path: '/invoices/:id/payments/:paymentId',
  collection: 'invoices',
  permissions: INVOICE_PERMISSIONS,
  schema: field.shape({...actionFields, paymentId: field.id().required()}),
  async run(context, input): Promise<Invoice> {
    const invoice = await openInvoice(context, input, 'voidPayment');
    const payment = invoice.payments.find(each => each.id === input.paymentId);
    if (!payment) {
      throw notFound();
    }
    if (payment.voidedAt) {
      throw wrongState(ALREADY_VOIDED);
    }
    refusePartOfPayout(payment);
    if (payment.sourceId) {
      throw wrongState({
        en: 'This is a share of an account payment, a return or an opening balance. Undo that instead',
        tr: 'Bu tutar bir cari hesap ödemesinin, iadenin veya açılış bakiyesinin parçası. O kaydı iptal edin',
      });
    }
    const trace = voidingTrace(context);
    return withPayments(
      context,
      invoice,
      invoice.payments.map(each =>
        each === payment ? {...each, ...trace} : each,
      ),
    );
  },
  queue: {
    title: {en: 'Voided payment', tr: 'Ödeme iptali'},
    effect: 'addition',
    isDone: ({paymentId}, {payments}: Invoice) =>
      payments.some(({id, voidedAt}) => id === paymentId && voidedAt),
  },
});
