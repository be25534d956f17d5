import {
  asIssuedNow,
  type CalendarDate,
  type Invoice,
  type IssueNeighbours,
} from '@erp/domain';
import {sql} from 'kysely';
import type {LocalQuery} from '../../database/query';

/** An invoice as its screen shows it: a draft in the words that issuing would freeze. */
export const shownInvoice: LocalQuery<string, Invoice | null> = {
  name: 'shownInvoice',
  reads: ['invoices', 'orders', 'contacts', 'products', 'variants'],
  async run({records}, id) {
    const [invoice] = await records.get('invoices', [id]);
    if (invoice?.status !== 'draft') {
      return invoice ?? null;
    }
    const [workspace] = await records.get('workspaces', [invoice.workspaceId]);
    return workspace ? asIssuedNow(records, workspace, invoice) : invoice;
  },
};

/** What a draft that is issued on that date would come after. */
export const issueNeighbours: LocalQuery<
  Pick<Invoice, 'kind' | 'orderId'> & {issueDate: CalendarDate},
  IssueNeighbours
> = {
  name: 'issueNeighbours',
  reads: ['invoices', 'orders'],
  async run({db, records}, {kind, orderId, issueDate}) {
    const [order] = await records.get('orders', [orderId]);
    const {rows} = await sql<{number: string; date: CalendarDate}>`
      select number, issue_date as date from invoices
      where kind = ${kind} and number is not null
        and issue_date between ${issueDate} and ${`${issueDate.slice(0, 4)}-12-31`}
      order by issue_date desc, number desc limit 1`.execute(db);
    return {order, lastOfSeries: rows[0]};
  },
};
