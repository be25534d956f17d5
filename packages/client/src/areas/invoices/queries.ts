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
import {
  numberFirst,
  readSort,
  sortTerms,
  type Sort,
} from '../../database/list-order';
import type {LocalQuery, PagedQuery, Reader} from '../../database/query';
import {
  containsTerm,
  everyTerm,
  idsWithTerm,
  rareTerms,
  searchTerms,
} from '../../database/search';
import type {DeviceTables} from '../../database/tables';

const SORT_COLUMNS = {
  age: 'created_at',
  number: 'number',
  date: 'issue_date',
  due: 'due_date',
  total: 'total_cents',
};

export interface InvoiceFilter {
  kind?: OrderKind;
  statuses?: InvoiceStatus[];
  /** Issued or partially paid. */
  unpaid?: boolean;
  dueBefore?: CalendarDate;
  contactId?: string;
  /** In its numbers, or the name that it was made out to. */
  search?: string;
  /** Issue dates. Both ends are included. */
  from?: CalendarDate;
  to?: CalendarDate;
  /** Newest first unless given. */
  sort?: Sort<keyof typeof SORT_COLUMNS>;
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

/** The part of the filter that `invoice_tallies` can answer too. */
function tallied({
  kind,
  statuses,
  from,
  to,
  contactId,
}: InvoiceFilter): RawBuilder<SqlBool> {
  // The plus keeps SQLite on the contact's index.
  const kindColumn = sql.raw(contactId ? '+kind' : 'kind');
  const tests = [
    kind ? sql`${kindColumn} = ${kind}` : sql`+kind is not null`,
    statuses && sql`status in (${sql.join(statuses)})`,
    (from || to) &&
      sql`issue_date between ${from ?? '0'} and ${to ?? '9999-12-31'}`,
  ];
  return sql`${sql.join(tests.filter(Boolean), sql` and `)}`;
}

/** The one filter behind the list and its sums, so that they cannot differ. */
function matching(
  db: Reader['db'],
  filter: InvoiceFilter,
): SelectQueryBuilder<DeviceTables, 'invoices', object> {
  const {unpaid, dueBefore, contactId} = filter;
  // Left to itself, SQLite may read every invoice to see whether it is open.
  const index = contactId ? 'invoices_open_by_contact' : 'invoices_open';
  const source = unpaid
    ? `(select * from invoices indexed by ${index} where open_cents > 0)`
    : 'invoices';
  return db
    .selectFrom(sql.raw<DeviceTables['invoices']>(source).as('invoices'))
    .where(tallied(filter))
    .$if(!!dueBefore, query => query.where('due_date', '<', `${dueBefore}`))
    .$if(!!contactId, query => query.where('contact_id', '=', `${contactId}`));
}

function orderFor({sort, from}: InvoiceFilter): RawBuilder<unknown> {
  const chosen = sort ?? (from ? '-date' : '-age');
  const {by} = readSort(chosen);
  return sortTerms(
    chosen,
    by === 'age' ? ['created_at', 'id'] : [SORT_COLUMNS[by], 'status', 'id'],
  );
}

export const invoiceList: PagedQuery<InvoiceFilter, Invoice> = {
  name: 'invoiceList',
  reads: ['invoices'],
  run: ({db}, filter) =>
    numberFirst<Invoice>(
      filter,
      invoice => invoice,
      async ({search, exceptIds = [], limit, offset}) => {
        const rows = await matching(db, filter)
          .where(await invoiceMatches(db, search))
          .where('id', 'not in', exceptIds)
          .select('data')
          .orderBy(orderFor(filter))
          .limit(limit)
          .offset(offset)
          .execute();
        return parseRows('invoices', rows);
      },
    ),
};

/** How many invoices of each status match, and their total. Null for a search too broad to add up between two keystrokes. */
export const invoiceTallies: LocalQuery<
  InvoiceFilter,
  Array<Sums & {status: InvoiceStatus}> | null
> = {
  name: 'invoiceTallies',
  reads: ['invoices'],
  async run({db}, filter) {
    const {search, contactId, unpaid, dueBefore} = filter;
    const [rare] = await rareTerms(db, 'invoice_list', search, MANY_INVOICES);
    if (!rare && searchTerms(search).length > 0) {
      return null;
    }
    const rows =
      rare || contactId || unpaid || dueBefore
        ? matching(db, filter)
            .where(await invoiceMatches(db, search))
            .select(['status', sql`1`.as('count'), 'total_cents as cents'])
        : sql`(select * from invoice_tallies where ${tallied(filter)})`;
    type Row = {status: InvoiceStatus; count: number; cents: string};
    const sums =
      await sql<Row>`select status, sum(count) as count, ${textSum('cents')} as cents
      from ${rows} group by status`.execute(db);
    return sums.rows.map(({cents, ...row}) => ({
      ...row,
      total: fromCents(cents),
    }));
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
