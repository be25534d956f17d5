import type {Invoice, InvoiceStatus, OrderKind} from '@erp/domain';
import {parseRows} from '@erp/store';
import {sql} from 'kysely';
import type {PagedQuery} from '../../database/query';
import {everyTerm, hasTerm} from '../../database/search';

export interface InvoiceFilter {
  kind?: OrderKind;
  statuses?: InvoiceStatus[];
  contactId?: string;
  search?: string;
}

/** Newest first. */
export const invoiceList: PagedQuery<InvoiceFilter, Invoice> = {
  name: 'invoiceList',
  reads: ['invoices'],
  async run({db}, {kind, statuses, contactId, search, limit, offset}) {
    const rows = await db
      .selectFrom('invoices')
      .select('data')
      .where('kind', 'in', kind ? [kind] : ['sales', 'purchase'])
      .$if(!!statuses, query => query.where('status', 'in', statuses ?? []))
      .$if(!!contactId, query => query.where('contact_id', '=', `${contactId}`))
      .where(
        everyTerm(
          search,
          term =>
            sql`id in (select id from invoice_list where ${hasTerm('invoice_list', term)})`,
        ),
      )
      .orderBy('created_at', 'desc')
      .limit(limit)
      .offset(offset)
      .execute();
    return parseRows('invoices', rows);
  },
};
