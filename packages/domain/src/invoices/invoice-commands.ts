import {applyCreditTo, unsettleInvoice} from '../balances';
import {
  actionFields,
  addDays,
  always,
  firstVersion,
  defineCommand,
  field,
  load,
  merged,
  refuseUnlikelyDate,
  revise,
  todayOf,
  withResultId,
  type CalendarDate,
  type RuleContext,
} from '../core';
import {openOrder, ORDER_KIND_RULES, recordStep, type Order} from '../orders';
import {currentWording, issueDateOf} from './draft-invoice';
import {
  needsCancellingAtProvider,
  refuseDownloadedXml,
} from './e-document-cancelling';
import type {Invoice} from './invoice';
import {numberInvoice} from './invoice-number';
import {INVOICE_PERMISSIONS, openInvoice} from './invoice-states';
import {statusAfterPaying} from './paid-amount';
import {refuseTakenSupplierNumber} from './supplier-number';

/** A number that its series lacks, in place of the next. */
const earlierNumber = field.text().transform(field.inCase('toUpperCase'));

const issueFields = {
  issueDate: field.date(),
  supplierNumber: field.text().nullable(),
};

export const earlierNumberSchema = field.shape({
  ...actionFields,
  ...issueFields,
  number: earlierNumber.required(),
});

function refuseIssueDate(context: RuleContext, date?: CalendarDate): void {
  refuseUnlikelyDate(date, 'happened', todayOf(context), 'issueDate');
}

async function issued(
  context: RuleContext,
  draft: Invoice,
  asked?: string,
): Promise<Invoice> {
  const {number, issueDate} = await numberInvoice(
    context,
    draft,
    issueDateOf(draft, todayOf(context)),
    asked,
  );
  const contact = await load(context.records, 'contacts', draft.contactId);
  return merged(draft, {
    number,
    issueDate,
    dueDate: addDays(issueDate, contact.paymentTermsDays),
    status: statusAfterPaying(draft.grandTotal, draft.paidAmount),
  });
}

export const createInvoice = defineCommand({
  summary: 'Invoice a shipped or received order, as a draft or issued at once',
  method: 'POST',
  path: '/invoices',
  collection: 'invoices',
  permissions: INVOICE_PERMISSIONS,
  schema: field.shape({
    ...issueFields,
    id: field.id(),
    orderId: field.id().required(),
    /** The version of the order that the user saw. */
    baseVersion: field.version(),
    issue: field.flag(),
  }),
  needsConnection: input => input.issue === true,
  async run(context, input): Promise<Invoice> {
    const target = {id: input.orderId, baseVersion: input.baseVersion};
    const order = await openOrder(context, target, 'invoice', 'orderId');
    refuseIssueDate(context, input.issueDate);
    const first = await firstVersion(context, 'invoices', input.id);
    const wording = await currentWording(
      context.records,
      context.workspace,
      order,
    );
    const draft: Invoice = merged(first, {
      kind: order.kind,
      number: null,
      supplierNumber: input.supplierNumber ?? null,
      orderId: order.id,
      channel: order.channel,
      contactId: order.contactId,
      currency: context.workspace.currency,
      issueDate: input.issueDate ?? null,
      dueDate: null,
      pricesIncludeVat: order.pricesIncludeVat,
      discountAmount: order.discountAmount,
      subtotal: order.subtotal,
      vatTotal: order.vatTotal,
      grandTotal: order.grandTotal,
      vatByRate: order.vatByRate,
      payments: [],
      paidAmount: '0.00',
      status: 'draft' as const,
      eStatus: 'none' as const,
      eUuid: null,
      eDocument: null,
      eProblem: null,
      eMessage: null,
      ...wording,
    });
    const edits = {status: 'invoiced' as const, invoiceId: draft.id};
    recordStep(context, order, 'invoiced', edits);
    const invoice = input.issue ? await issued(context, draft) : draft;
    await refuseTakenSupplierNumber(context.records, invoice);
    context.records.put('invoices', invoice);
    return input.issue ? applyCreditTo(context, invoice) : invoice;
  },
  pin: withResultId,
  queue: {
    title: {en: 'Draft invoice', tr: 'Taslak fatura'},
    effect: 'step',
    about: ({orderId}) => ['orders', orderId],
    isDone: (input, order: Order) =>
      order.status === 'invoiced' && !input.supplierNumber,
  },
});

export const issueInvoice = defineCommand({
  summary: 'Issue a draft invoice: number it and freeze its wording',
  method: 'POST',
  path: '/invoices/:id/issue',
  collection: 'invoices',
  permissions: INVOICE_PERMISSIONS,
  schema: field.shape({...actionFields, ...issueFields, number: earlierNumber}),
  needsConnection: always,
  async run(context, input): Promise<Invoice> {
    const draft = await openInvoice(context, input, 'issue');
    refuseIssueDate(context, input.issueDate);
    const order = await load(context.records, 'orders', draft.orderId);
    const ready = revise(context, draft, {
      ...(await currentWording(context.records, context.workspace, order)),
      issueDate: input.issueDate,
      supplierNumber: input.supplierNumber,
    });
    const invoice = await issued(context, ready, input.number);
    await refuseTakenSupplierNumber(context.records, invoice, draft);
    return applyCreditTo(context, context.records.put('invoices', invoice));
  },
});

/** Cancels an invoice that nothing holds back any more, gives its shares back and reopens its order. */
export async function completeCancellation(
  context: RuleContext,
  invoice: Invoice,
): Promise<Invoice> {
  const order = await load(context.records, 'orders', invoice.orderId);
  recordStep(context, order, 'invoiceCancelled', {
    status: ORDER_KIND_RULES[order.kind].fulfilled,
    invoiceId: null,
  });
  return context.records.put(
    'invoices',
    revise(context, await unsettleInvoice(context, invoice), {
      status: 'cancelled',
    }),
  );
}

export const cancelInvoice = defineCommand({
  summary:
    'Cancel an invoice, which reopens its order. An accepted e-Arşiv invoice stands until the provider has cancelled it',
  method: 'POST',
  path: '/invoices/:id/cancel',
  collection: 'invoices',
  permissions: INVOICE_PERMISSIONS,
  schema: field.shape({...actionFields, cancelledAtProvider: field.flag()}),
  async run(context, input): Promise<Invoice> {
    const invoice = await openInvoice(context, input, 'cancel');
    if (!input.cancelledAtProvider) {
      refuseDownloadedXml(invoice);
    }
    if (invoice.eDocument && needsCancellingAtProvider(invoice)) {
      return context.records.put('invoices', {
        ...invoice,
        eDocument: {...invoice.eDocument, cancellation: 'requested'},
        eProblem: null,
        eMessage: null,
      });
    }
    return completeCancellation(context, invoice);
  },
  queue: {
    title: {en: 'Invoice cancellation', tr: 'Fatura iptali'},
    effect: 'step',
    isDone: (_, invoice: Invoice) => invoice.status === 'cancelled',
    remedies: ({code}) =>
      code === 'XML_DOWNLOADED'
        ? [
            {
              title: {
                en: 'Yes, cancel it here',
                tr: 'Evet, burada da iptal et',
              },
              corrections: {cancelledAtProvider: true},
            },
          ]
        : [],
  },
});
