// Several of an order's steps as one command, so that they happen whole or not at all.
import Big from 'big.js';
import {omit, uniq} from 'es-toolkit';
import {recordAccountPayment, uncoveredByDeposits} from '../balances';
import {
  actionFields,
  defineCommand,
  exact,
  field,
  fieldErrorsOf,
  fieldMessages,
  invalid,
  load,
  toAmount,
  wrongState,
  type Decimal,
  type Wording,
} from '../core';
import {
  ACCOUNT_PAYMENT_METHODS,
  createInvoice,
  INVOICE_PERMISSIONS,
  type Invoice,
} from '../invoices';
import {
  confirmDraft,
  confirmFields,
  hasReached,
  movedSameGoods,
  openOrder,
  overrideRemedy,
  shipOrder,
  stepFields,
  type Order,
} from '../orders';

const WALK_IN_PAYS: Wording = {
  en: 'A walk-in customer pays in full. To sell on account, choose a customer',
  tr: 'Perakende müşteri tutarın tamamını öder. Veresiye için müşteri seçin',
};

const tenderSchema = field.shape({amount: field.amountOrZero()});

/** What to book of the money that is handed over, and what goes back. Nothing typed is just what is due. */
export function readTender(
  typed: string,
  due: Decimal,
  {walkIn}: {walkIn?: boolean},
): Record<'amount' | 'change' | 'rest', Decimal> & {fault?: Wording} {
  const fault = typed
    ? fieldErrorsOf(tenderSchema, {amount: typed}).amount
    : undefined;
  const over = exact((!fault && typed) || due).minus(due);
  return over.lt(0)
    ? {
        amount: toAmount(typed),
        change: '0.00',
        rest: toAmount(over.neg()),
        fault: walkIn ? WALK_IN_PAYS : undefined,
      }
    : {amount: due, change: toAmount(over), rest: '0.00', fault};
}

const BANKNOTES = [10, 50, 100, 200, 500];

/** The round sums above what is due that a customer is likely to hand over. */
export function likelyTenders(due: Decimal): Decimal[] {
  const sums = BANKNOTES.map(note =>
    toAmount(exact(due).div(note).round(0, Big.roundUp).times(note)),
  );
  return uniq(sums)
    .filter(sum => sum !== due)
    .slice(0, 3);
}

export const sellOrder = defineCommand({
  summary: 'Confirm and ship a draft, with the money for it as its deposit',
  method: 'POST',
  path: '/orders/:id/sell',
  collection: 'orders',
  permissions: ['salesInvoices'],
  schema: field.shape({
    ...confirmFields,
    paymentId: field.id(),
    /** Without the change. */
    amount: field.amount(),
    method: field.choice(ACCOUNT_PAYMENT_METHODS),
    date: field.date(),
  }),
  async run(
    context,
    {paymentId, amount, method, date, ...seen},
  ): Promise<Order> {
    const {records} = context;
    const order = await openOrder(context, seen, 'confirm');
    const {id: orderId, kind, contactId} = order;
    if (kind !== 'sales') {
      throw wrongState({
        en: 'This is a purchase order',
        tr: 'Bu bir alış siparişi',
      });
    }
    if (amount) {
      if (!method) {
        throw invalid({method: fieldMessages.required});
      }
      // First, so that what is paid does not count against a credit limit.
      await recordAccountPayment.run(context, {
        id: paymentId,
        kind,
        contactId,
        orderId,
        amount,
        method,
        date,
      });
    }
    const {walkIn} = await load(records, 'contacts', contactId);
    const isPaidFor = exact(await uncoveredByDeposits(records, order)).lte(0);
    if (walkIn && !isPaidFor) {
      throw invalid({amount: WALK_IN_PAYS});
    }
    const step = omit(seen, ['baseVersion']);
    await confirmDraft(context, step, {isPaidFor});
    return shipOrder.run(context, step);
  },
  queue: {
    title: {en: 'Counter sale', tr: 'Hızlı satış'},
    effect: 'step',
    shows: ['amount'],
    booksMoney: true,
    remedies: overrideRemedy,
  },
});

export const billOrder = defineCommand({
  summary:
    'Issue the invoice of a shipped or received order. A device may queue this, and waits for the server',
  method: 'POST',
  path: '/orders/:id/bill',
  collection: 'orders',
  permissions: INVOICE_PERMISSIONS,
  schema: field.shape(actionFields),
  async run(context, {id, baseVersion}): Promise<Order> {
    await openOrder(context, {id, baseVersion}, 'invoice');
    await createInvoice.run(context, {orderId: id, issue: true});
    return load(context.records, 'orders', id);
  },
  queue: {
    title: {en: 'Invoice to issue', tr: 'Kesilecek fatura'},
    effect: 'step',
    foresee: async (context, input) =>
      context.records.put('orders', await openOrder(context, input, 'invoice')),
    isDone: hasReached('invoiced', 'cancelled'),
  },
});

export const shipAndInvoice = defineCommand({
  summary: 'Ship a sales order and invoice it, as a draft or issued at once',
  method: 'POST',
  path: '/orders/:id/ship-and-invoice',
  collection: 'orders',
  permissions: ['salesInvoices'],
  schema: field.shape({
    ...stepFields,
    invoiceId: field.id(),
    issue: field.flag(),
  }),
  needsConnection: input => input.issue === true,
  async run(context, {invoiceId, issue, ...step}): Promise<Invoice> {
    await shipOrder.run(context, step);
    return createInvoice.run(context, {id: invoiceId, orderId: step.id, issue});
  },
  pin: (input, invoice) => ({...input, invoiceId: invoice.id}),
  queue: {
    title: {en: 'Shipment and invoice', tr: 'Sevkiyat ve fatura'},
    effect: 'step',
    isDone: (input, current: Order, seen: Order) =>
      current.status === 'invoiced' && movedSameGoods(input, current, seen),
    remedies: overrideRemedy,
  },
});
