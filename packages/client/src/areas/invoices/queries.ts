import {
  fromCents,
  type CalendarDate,
  type Decimal,
  type Invoice,
  type InvoiceStatus,
  type OrderKind,
} from '@erp/domain';
import {parseRows, textSum} from '@erp/store';
import {sql, type SelectQueryBuilder} from 'kysely';
import type {LocalQuery, PagedQuery, Reader} from '../../database/query';
import {everyTerm, hasTerm} from '../../database/search';
import type {DeviceTables} from '../../database/tables';

export interface InvoiceFilter {
  kind?: OrderKind;
  statuses?: InvoiceStatus[];
  /** Issued or partially paid. */
  unpaid?: boolean;
  dueBefore?: CalendarDate;
  contactId?: string;
  /** In its numbers, or the name that it was made out to. */
  search?: string;
}

export interface Sums {
  count: number;
  total: Decimal;
}

/** The one filter behind the list and its sums, so that they cannot differ. */
function matching(
  db: Reader['db'],
  {kind, statuses, unpaid, dueBefore, contactId, search}: InvoiceFilter,
): SelectQueryBuilder<DeviceTables, 'invoices', object> {
  return (
    db
      .selectFrom('invoices')
      .$if(!!kind, query => query.where('kind', '=', kind ?? 'sales'))
      .$if(!!statuses, query => query.where('status', 'in', statuses ?? []))
      // A literal, so that SQLite sees that the index of open invoices fits.
      .$if(!!unpaid, query => query.where('open_cents', '>', sql.lit(0)))
      .$if(!!dueBefore, query => query.where('due_date', '<', `${dueBefore}`))
      .$if(!!contactId, query => query.where('contact_id', '=', `${contactId}`))
      .where(
        everyTerm(
          search,
          term =>
            sql`id in (select id from invoice_list where ${hasTerm('invoice_list', term)})`,
        ),
      )
  );
}

/** Newest first. */
export const invoiceList: PagedQuery<InvoiceFilter, Invoice> = {
  name: 'invoiceList',
  reads: ['invoices'],
  async run({db}, {limit, offset, ...filter}) {
    const rows = await matching(db, filter)
      .select('data')
      .orderBy('created_at', 'desc')
      .limit(limit)
      .offset(offset)
      .execute();
    return parseRows('invoices', rows);
  },
};

/** How many unpaid invoices match, and what is open on them. */
export const openInvoiceSums: LocalQuery<InvoiceFilter, Sums> = {
  name: 'openInvoiceSums',
  reads: ['invoices'],
  async run({db}, filter) {
    const {count, cents} = await matching(db, {...filter, unpaid: true})
      .select([
        db.fn.countAll<number>().as('count'),
        textSum('open_cents').as('cents'),
      ])
      .executeTakeFirstOrThrow();
    return {count, total: fromCents(cents)};
  },
};
