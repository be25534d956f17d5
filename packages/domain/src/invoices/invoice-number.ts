import {demandReviewed} from '../accounts';
import {
  invalid,
  load,
  seriesOf,
  takeNumber,
  wrongState,
  type CalendarDate,
  type RuleContext,
} from '../core';
import {lostNumberFor, orderClaim, reclaimNumber} from '../numbering';
import {ORDER_KIND_RULES} from '../orders';
import type {Invoice} from './invoice';

/**
 * The number and date that a draft is issued under: the next number, or the missing
 * one that is `asked` for. An order whose invoice was lost in a restore gets that
 * invoice back, and is never billed a second time.
 */
export async function numberInvoice(
  context: RuleContext,
  draft: Invoice,
  issueDate: CalendarDate,
  asked?: string | null,
): Promise<{number: string | null; issueDate: CalendarDate}> {
  demandReviewed(context.workspace);
  const {invoicePrefix} = ORDER_KIND_RULES[draft.kind];
  if (asked) {
    const series = seriesOf(invoicePrefix, issueDate);
    if (!asked.startsWith(`${series}-`)) {
      throw invalid({
        number: {
          en: `For this date, it must begin with ${series}`,
          tr: `Bu tarih için ${series} ile başlamalı`,
        },
      });
    }
    return {number: await reclaimNumber(context, asked), issueDate};
  }
  const order = await load(context.records, 'orders', draft.orderId);
  const lost = await lostNumberFor(context, orderClaim(order));
  if (!lost) {
    return {number: takeNumber(context, invoicePrefix, issueDate), issueDate};
  }
  if (lost.total !== draft.grandTotal) {
    throw wrongState({
      en: `Before the restore this order was billed as ${lost.id}, with another total. Correct the order, or issue the invoice under that number`,
      tr: `Bu sipariş geri yüklemeden önce ${lost.id} numarasıyla, başka bir tutarla faturalanmıştı. Siparişi düzeltin ya da faturayı o numarayla kesin`,
    });
  }
  return {
    number: await reclaimNumber(context, lost.id),
    issueDate: lost.date ?? issueDate,
  };
}
