import {
  fromCents,
  type CalendarDate,
  type Decimal,
  type Invoice,
  type InvoiceStatus,
  type OrderKind,
} from '@erp/domain';
import {parseRows, textSum} from '@erp/store';
import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type {LocalQuery, PagedQuery, Reader} from '../../database/query';
import {
  containsTerm,
  everyTerm,
  idsWithTerm,
  rareTerms,
} from '../../database/search';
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

const MANY_INVOICES = 2000;

/** Whether a row of `invoices` has each typed word. Neither form reads the invoice itself. */
async function invoiceMatches(
  db: Reader['db'],
  search: string | undefined,
): Promise<RawBuilder<SqlBool>> {
  const rare = await rareTerms(db, 'invoice_list', search, MANY_INVOICES);
  // The plus keeps SQLite on the list's own index.
  return everyTerm(search, term =>
    rare.has(term)
      ? sql`+id in (${idsWithTerm('invoice_list', term)})`
      : sql`exists (select 1 from invoice_list
          where invoice_list.id = invoices.id and ${containsTerm('invoice_list', term)})`,
  );
}

/** The one filter behind the list and its sums, so that they cannot differ. */
function matching(
  db: Reader['db'],
  {kind, statuses, unpaid, dueBefore, contactId}: InvoiceFilter,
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
  );
}

/** Newest first. */
export const invoiceList: PagedQuery<InvoiceFilter, Invoice> = {
  name: 'invoiceList',
  reads: ['invoices'],
  async run({db}, {limit, offset, ...filter}) {
    const rows = await matching(db, filter)
      .where(await invoiceMatches(db, filter.search))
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
      .where(await invoiceMatches(db, filter.search))
      .select([
        db.fn.countAll<number>().as('count'),
        textSum('open_cents').as('cents'),
      ])
      .executeTakeFirstOrThrow();
    return {count, total: fromCents(cents)};
  },
};
