// The Return button. It decides between taking back and crediting only when it is
// applied, since the invoice may be issued or cancelled while it waits in a queue.
import type Big from 'big.js';
import {omit, pick} from 'es-toolkit';
import type {InferType} from 'yup';
import {
  RECORD_AS_PAID_OUT,
  recordAccountPayment,
  uncoveredByDeposits,
} from '../balances';
import {
  actionFields,
  defineCommand,
  exact,
  expectVersion,
  field,
  fieldMessages,
  invalid,
  load,
  toAmount,
  todayOf,
  wrongState,
  ZERO,
  type CalendarDate,
  type Decimal,
  type RuleContext,
} from '../core';
import {ACCOUNT_PAYMENT_METHODS, documentLines} from '../invoices';
import {
  confirmDraft,
  createOrder,
  creditFields,
  demandOrderRole,
  needsLine,
  overrideRemedy,
  shipOrder,
  toLineInput,
  type Order,
} from '../orders';
import {atPaidPrices, exchangeSchema, type Exchange} from './exchange';
import type {Return} from './return';
import {bookReturn, returnFields} from './return-commands';
import {creditFor, type CreditedLine} from './return-credit';
import {issuedInvoiceOf, takesExchanges} from './returnable';
import {takeBackOrder} from './take-back';

const schema = field.shape({
  ...actionFields,
  ...returnFields,
  returnId: field.id(),
  exchange: exchangeSchema.default(undefined).optional(),
  ...creditFields,
  paymentId: field.id(),
  /** Money that goes back, or else the difference that is paid for an exchange. */
  refundAmount: field.amount(),
  paidAmount: field.amount(),
  method: field.choice(ACCOUNT_PAYMENT_METHODS),
  alreadyPaid: field.flag(),
});
export type ReturnGoodsInput = InferType<typeof schema>;

export interface ReturnOutcome {
  order: Order;
  /** Null where the invoice was not issued, so that the order shrank. */
  return: Return | null;
  exchangeOrder: Order | null;
  date: CalendarDate;
  /** What came back is worth this, with VAT. */
  credit: Decimal;
  /** What had been paid and is left over, before any refund of this call. */
  refundable: Decimal;
  /** By how much the exchange is dearer than the credit. */
  payable: Decimal;
}

interface CameBack extends Pick<ReturnOutcome, 'return' | 'credit'> {
  lines: CreditedLine[];
  /** The money that the sale no longer needs. */
  spare: Big;
}

const atLeastZero = (amount: Big): Decimal =>
  toAmount(amount.gt(0) ? amount : 0);

async function bringBack(
  context: RuleContext,
  order: Order,
  input: ReturnGoodsInput,
): Promise<CameBack> {
  const {records} = context;
  if (input.lines.length === 0) {
    return {return: null, credit: '0.00', lines: [], spare: ZERO};
  }
  const invoice = await issuedInvoiceOf(records, order);
  if (invoice) {
    const record = await bookReturn(
      context,
      {
        ...input,
        id: input.returnId,
        invoiceId: invoice.id,
        baseVersion: undefined,
        // A sale that was made offline may be invoiced a day after its goods came back.
        date: [input.date, invoice.issueDate].sort().pop() ?? undefined,
      },
      input.exchange?.id,
    );
    const {unappliedAmount} = await load(records, 'accountEntries', record.id);
    return {
      return: record,
      credit: record.grandTotal,
      lines: record.lines,
      spare: exact(unappliedAmount),
    };
  }
  const smaller = await takeBackOrder.run(context, input);
  const rest = smaller.status === 'cancelled' ? 0 : smaller.grandTotal;
  const sold = {...order, lines: await documentLines(records, order)};
  return {
    return: null,
    credit: atLeastZero(exact(order.grandTotal).minus(rest)),
    lines: creditFor(
      sold,
      [],
      input.lines.filter(line => line.qty),
    ).lines,
    spare: exact(await uncoveredByDeposits(records, smaller)).neg(),
  };
}

async function handOut(
  context: RuleContext,
  sale: Order,
  back: CameBack,
  exchange: Exchange,
  input: ReturnGoodsInput,
): Promise<Order> {
  const {records} = context;
  if (!takesExchanges(sale)) {
    throw wrongState({
      en: 'Only your own sales can be exchanged',
      tr: 'Yalnızca kendi satışlarınızda değişim yapılabilir',
    });
  }
  const draft = await createOrder.run(context, {
    ...(await atPaidPrices(records, sale, back, exchange)),
    ...pick(sale, ['kind', 'contactId']),
    date: input.date,
  });
  records.put('orders', {...draft, exchangeOf: sale.id});
  if (!back.return) {
    const smaller = await load(records, 'orders', sale.id);
    const {sharesDepositWith = []} = smaller;
    records.put('orders', {
      ...smaller,
      sharesDepositWith: [...sharesDepositWith, draft.id],
    });
  }
  const step = {...omit(input, ['lines', 'baseVersion']), id: draft.id};
  const isPaidFor = exact(back.credit)
    .plus(input.paidAmount ?? 0)
    .gte(draft.grandTotal);
  await confirmDraft(context, step, {isPaidFor});
  return shipOrder.run(context, step);
}

async function bookMoney(
  context: RuleContext,
  {order, exchangeOrder, return: record}: ReturnOutcome,
  {refundAmount, paidAmount, method, ...input}: ReturnGoodsInput,
): Promise<void> {
  const amount = refundAmount ?? paidAmount;
  if (!amount) {
    return;
  }
  if (!method) {
    throw invalid({method: fieldMessages.required});
  }
  if (refundAmount && paidAmount) {
    throw invalid({
      paidAmount: {
        en: 'Money is either paid or refunded',
        tr: 'Ya ödeme alınır ya da geri ödenir',
      },
    });
  }
  await recordAccountPayment.run(context, {
    id: input.paymentId,
    ...pick(order, ['kind', 'contactId']),
    ...pick(input, ['date', 'alreadyPaid']),
    amount,
    method,
    orderId: (exchangeOrder ?? order).id,
    ...(refundAmount && {refund: true, sourceId: record?.id}),
  });
}

/** The same call without its return, for what has left the shop all the same. */
function withoutReturn({
  lines,
  exchange,
  refundAmount,
  paidAmount,
}: ReturnGoodsInput): Partial<ReturnGoodsInput> | null {
  return lines.length > 0 && (exchange || refundAmount || paidAmount)
    ? {lines: [], alreadyPaid: true}
    : null;
}

export const returnGoods = defineCommand({
  summary:
    'Take back or credit an order’s goods, whichever its invoice calls for, with any exchange and money in the same step',
  method: 'POST',
  path: '/orders/:id/return',
  collection: 'orders',
  permissions: ['salesOrders', 'purchases'],
  schema,
  async run(context, asked): Promise<ReturnOutcome> {
    const sale = await load(context.records, 'orders', asked.id);
    demandOrderRole(sale, 'takeBack', context.actor.role);
    expectVersion(sale, asked.baseVersion);
    if (!(
      asked.lines[0] ??
      asked.exchange ??
      asked.refundAmount ??
      asked.paidAmount
    )) {
      throw needsLine();
    }
    const exchange = asked.exchange && {
      ...asked.exchange,
      id: asked.exchange.id ?? context.newId(),
    };
    const input = {...asked, exchange, date: asked.date ?? todayOf(context)};
    const back = await bringBack(context, sale, input);
    const exchangeOrder = exchange
      ? await handOut(context, sale, back, exchange, input)
      : null;
    const charge = exact(exchangeOrder?.grandTotal ?? 0);
    const outcome = {
      order: await load(context.records, 'orders', sale.id),
      return: back.return,
      exchangeOrder,
      date: input.date,
      credit: back.credit,
      refundable: atLeastZero(back.spare.minus(charge)),
      payable: atLeastZero(
        charge.minus(back.spare.gt(back.credit) ? back.spare : back.credit),
      ),
    };
    await bookMoney(context, outcome, input);
    return outcome;
  },
  pin: (input, {date, exchangeOrder, return: record}) => ({
    ...input,
    date,
    returnId: record?.id ?? input.returnId,
    ...(exchangeOrder && {
      exchange: {
        ...pick(exchangeOrder, ['id', 'pricesIncludeVat']),
        lines: exchangeOrder.lines.map(toLineInput),
      },
    }),
  }),
  queue: {
    title: {en: 'Return', tr: 'İade'},
    effect: 'addition',
    shows: ['refundAmount', 'paidAmount'],
    booksMoney: true,
    remedies(refusal, input) {
      const alone = withoutReturn(input);
      if (refusal.code === 'OVERPAYMENT') {
        return [{title: RECORD_AS_PAID_OUT, corrections: {alreadyPaid: true}}];
      }
      const overrides = overrideRemedy(refusal);
      const title = input.exchange
        ? {en: 'Record it without the return', tr: 'İadesiz kaydet'}
        : {en: 'Record only the refund', tr: 'Yalnızca geri ödemeyi kaydet'};
      return alone && overrides.length === 0
        ? [{title, corrections: alone}]
        : overrides;
    },
    leftOnDiscard: input =>
      (input.refundAmount ?? input.paidAmount) &&
      (input.lines[0] ?? input.exchange)
        ? {...omit(input, ['exchange']), lines: [], alreadyPaid: true}
        : null,
  },
});
