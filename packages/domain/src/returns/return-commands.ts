import {keyBy} from 'es-toolkit';
import type {InferType} from 'yup';
import {creditReturn, demandSide, undoReturnCredit} from '../balances';
import {
  defineCommand,
  editFields,
  exact,
  expectVersion,
  field,
  firstVersion,
  load,
  refuseUnlikelyDate,
  revise,
  takeNumber,
  toAmount,
  todayOf,
  wrongState,
  type RuleContext,
} from '../core';
import {INVOICE_PERMISSIONS, openInvoice, type Invoice} from '../invoices';
import {
  correctReceivedCost,
  needsLine,
  ORDER_KIND_RULES,
  overrideFields,
  overrideRemedy,
  recordStep,
  stepFields,
  type Order,
  type OrderLine,
} from '../orders';
import {returnPicks} from './picks';
import {isStandingReturn, standingReturns, type Return} from './return';
import {creditFor} from './return-credit';
import {moveReturned, WAY_BACK, type StockOptions} from './return-stock';

const noteFields = {
  reason: field.text(field.NOTE_LENGTH).nullable(),
  documentNumber: field.text().nullable(),
};

export const returnFields = {
  ...overrideFields,
  at: field.instant(),
  lines: returnPicks,
  date: field.date(),
  ...noteFields,
};

const newReturnSchema = field.shape({
  ...returnFields,
  id: field.id(),
  invoiceId: field.id().required(),
  /** The version of the invoice that the user saw. */
  baseVersion: field.version(),
});

/** The order's lines less what was credited on them; none that is all gone. */
function linesLess(order: Order, credited: Return['lines']): OrderLine[] {
  const lines = keyBy(order.lines, line => line.id);
  for (const {id, qty, lineNet} of credited) {
    const line = lines[id] as OrderLine;
    lines[id] = {
      ...line,
      qty: exact(line.qty).minus(qty).toFixed(),
      lineNet: toAmount(exact(line.lineNet).minus(lineNet)),
    };
  }
  return Object.values(lines).filter(line => exact(line.qty).gt(0));
}

/** A supplier's credit without goods corrects the price of those that stay. */
async function followPriceDifference(
  context: RuleContext,
  order: Order,
  record: Return,
  others: Return[],
): Promise<void> {
  const earlier = others.flatMap(each => each.lines);
  const goods = record.lines.filter(line => exact(line.qty).gt(0));
  const dearer = linesLess(order, [...earlier, ...goods]);
  const cheaper = linesLess(order, [...earlier, ...record.lines]);
  const [from, to] = isStandingReturn(record)
    ? [dearer, cheaper]
    : [cheaper, dearer];
  await correctReceivedCost(context, {...order, lines: from}, to);
}

/** Stores a return that was just made or cancelled, with all that follows from that but its money. */
async function storeReturn(
  context: RuleContext,
  record: Return,
  invoice: Invoice,
  options: StockOptions,
): Promise<Return> {
  const {records} = context;
  const {id, number, kind} = record;
  const stands = isStandingReturn(record);
  const order = await load(records, 'orders', record.orderId);
  const others = (await standingReturns(records, invoice.id)).filter(
    each => each.id !== id,
  );
  const goods = record.lines.filter(line => line.restock);
  const lines = linesLess(
    order,
    others.flatMap(each => each.lines),
  );
  const direction = (WAY_BACK[kind] === 'in') === stands ? 'in' : 'out';
  // Under the return's own id and number, which the stock history shows.
  const cause = {...order, id, number, lines};
  const override = await moveReturned(
    context,
    cause,
    goods,
    direction,
    options,
  );
  if (kind === 'purchase') {
    await followPriceDifference(context, order, record, others);
  }
  recordStep(
    context,
    order,
    stands ? 'returned' : 'returnCancelled',
    {},
    override,
  );
  const hasReturns = stands || others.length > 0;
  records.put('invoices', revise(context, invoice, {hasReturns}));
  return records.put('returns', record);
}

/** With `exchangeOrderId`, the credit that its invoice leaves is kept for that order. */
export async function bookReturn(
  context: RuleContext,
  input: InferType<typeof newReturnSchema>,
  exchangeOrderId: string | null = null,
): Promise<Return> {
  const {records} = context;
  const {id} = await load(records, 'invoices', input.invoiceId, 'invoiceId');
  const invoice = await openInvoice(
    context,
    {id, baseVersion: input.baseVersion},
    'return',
  );
  if (input.lines.length === 0) {
    throw needsLine();
  }
  refuseUnlikelyDate(input.date, 'happened', todayOf(context));
  const date = input.date ?? todayOf(context);
  const first = await firstVersion(context, 'returns', input.id);
  const credit = creditFor(
    invoice,
    await standingReturns(records, id),
    input.lines,
  );
  const order = await load(records, 'orders', invoice.orderId);
  const shipped = keyBy(order.lines, line => line.id);
  const record: Return = {
    ...first,
    kind: invoice.kind,
    number: takeNumber(
      context,
      ORDER_KIND_RULES[invoice.kind].returnPrefix,
      date,
    ),
    documentNumber: input.documentNumber ?? null,
    status: 'issued',
    date,
    reason: input.reason ?? null,
    invoiceId: id,
    invoiceNumber: invoice.number,
    orderId: order.id,
    channel: invoice.channel,
    contactId: invoice.contactId,
    currency: invoice.currency,
    ...credit,
    lines: credit.lines.map(line => ({
      ...line,
      unitCost: shipped[line.id]?.unitCost ?? null,
    })),
    exchangeOrderId,
    recordedBy: context.actor.name,
  };
  await storeReturn(context, record, invoice, input);
  await creditReturn(context, record, exchangeOrderId);
  return record;
}

export const createReturn = defineCommand({
  summary:
    'Credit goods that come back, or a price difference, on an issued invoice',
  method: 'POST',
  path: '/returns',
  collection: 'returns',
  permissions: INVOICE_PERMISSIONS,
  schema: newReturnSchema,
  run: (context, input): Promise<Return> => bookReturn(context, input),
  pin: (input, {id, date}) => ({...input, id, date}),
  queue: {
    title: {en: 'Return', tr: 'İade'},
    effect: 'addition',
    about: ({invoiceId}) => ['invoices', invoiceId],
    remedies: overrideRemedy,
  },
});

export const cancelReturn = defineCommand({
  summary:
    'Cancel a return, which undoes its stock and its credit. A refund of it stands',
  method: 'POST',
  path: '/returns/:id/cancel',
  collection: 'returns',
  permissions: INVOICE_PERMISSIONS,
  schema: field.shape(stepFields),
  async run(context, input): Promise<Return> {
    const record = await load(context.records, 'returns', input.id);
    demandSide(context, record);
    expectVersion(record, input.baseVersion);
    if (!isStandingReturn(record)) {
      throw wrongState({
        en: 'This return is already cancelled',
        tr: 'Bu iade zaten iptal edilmiş',
      });
    }
    await undoReturnCredit(context, record.id);
    return storeReturn(
      context,
      revise(context, record, {status: 'cancelled'}),
      await load(context.records, 'invoices', record.invoiceId),
      input,
    );
  },
  queue: {
    title: {en: 'Return cancellation', tr: 'İade iptali'},
    effect: 'addition',
    isDone: (_, record: Return) => !isStandingReturn(record),
    remedies: overrideRemedy,
  },
});

export const updateReturn = defineCommand({
  summary: 'Set a return’s reason, or the number of a document that came later',
  method: 'PATCH',
  path: '/returns/:id',
  collection: 'returns',
  permissions: INVOICE_PERMISSIONS,
  schema: field.shape({...editFields, ...noteFields}),
  async run(context, {id, baseVersion, ...edits}): Promise<Return> {
    const record = await load(context.records, 'returns', id);
    demandSide(context, record);
    expectVersion(record, baseVersion);
    return context.records.put('returns', revise(context, record, edits));
  },
  queue: {title: {en: 'Return edit', tr: 'İade düzenleme'}, effect: 'edit'},
});
