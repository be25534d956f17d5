// A draft follows its contact, its products and the company, until issuing freezes them.
import type {Workspace} from '../accounts';
import {dateFault, load, type CalendarDate, type RecordReader} from '../core';
import type {Order} from '../orders';
import type {Invoice} from './invoice';
import {companyOf, documentLines, partyOf} from './invoice-content';

export async function currentWording(
  records: RecordReader,
  workspace: Workspace,
  order: Order,
): Promise<Pick<Invoice, 'company' | 'party' | 'lines' | 'orderNumber'>> {
  return {
    orderNumber: order.number,
    company: await companyOf(records, workspace),
    party: partyOf(await load(records, 'contacts', order.contactId)),
    lines: await documentLines(records, order),
  };
}

/** A draft in the words that issuing it now would freeze. Any other invoice stays as it is. */
export async function asIssuedNow(
  records: RecordReader,
  workspace: Workspace,
  invoice: Invoice,
): Promise<Invoice> {
  if (invoice.status !== 'draft') {
    return invoice;
  }
  const [order] = await records.get('orders', [invoice.orderId]);
  const [contact] = await records.get('contacts', [invoice.contactId]);
  // During a first sync a device may have the invoice before these.
  return order && contact
    ? {...invoice, ...(await currentWording(records, workspace, order))}
    : invoice;
}

/** The draft's own date if it has a possible one, or else today. */
export function issueDateOf(
  {issueDate}: Pick<Invoice, 'issueDate'>,
  today: CalendarDate,
): CalendarDate {
  return issueDate && !dateFault(issueDate, 'happened', today)
    ? issueDate
    : today;
}

interface DatedDocument {
  number: string | null;
  date: CalendarDate;
}

/** The documents that an invoice is normally not dated before. */
export type IssueNeighbours = Partial<
  Record<'order' | 'lastOfSeries', DatedDocument>
>;

export type Backdating = DatedDocument & {before: keyof IssueNeighbours};

/** What the app asks about before it issues on that date. */
export function backdatingOf(
  issueDate: CalendarDate,
  neighbours: IssueNeighbours,
): Backdating[] {
  return (['order', 'lastOfSeries'] as const).flatMap(before => {
    const {number = null, date = issueDate} = neighbours[before] ?? {};
    return issueDate < date ? {before, number, date} : [];
  });
}
