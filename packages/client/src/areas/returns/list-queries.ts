import {
  fromCents,
  type CalendarDate,
  type Channel,
  type Decimal,
  type OrderKind,
  type Return,
  type ReturnStatus,
} from '@erp/domain';
import {parseRows, textSum} from '@erp/store';
import {compact, keyBy, sortBy} from 'es-toolkit';
import {sql, type RawBuilder} from 'kysely';
import {
  numberFirst,
  readSort,
  sortTerms,
  type Sort,
} from '../../database/list-order';
import type {LocalQuery, PagedQuery, Reader} from '../../database/query';
import {containsTerm, everyTerm} from '../../database/search';
import type {Sums} from '../invoices';

const SORT_COLUMNS = {
  date: ['date', 'created_at'],
  number: ['number'],
  total: ['total_cents'],
};

export interface ReturnFilter {
  kind: OrderKind;
  contactId?: string;
  channel?: Channel;
  /** Both ends are included. */
  from?: CalendarDate;
  to?: CalendarDate;
  /** In its own numbers, its invoice's, or the name that this was made out to. */
  search?: string;
  /** Newest first unless given. */
  sort?: Sort<keyof typeof SORT_COLUMNS>;
}

export interface ReturnSummary {
  record: Return;
  contactName: string;
}

/** The one filter behind the list, its sum and the Dashboard, so that they cannot differ. */
function matches({
  kind,
  contactId,
  channel,
  from,
  to,
  search,
}: ReturnFilter): RawBuilder<unknown> {
  const tests = compact([
    sql`kind = ${kind}`,
    contactId && sql`workspace_id = '' and contact_id = ${contactId}`,
    channel && sql`channel = ${channel}`,
    from && sql`date >= ${from}`,
    to && sql`date <= ${to}`,
    everyTerm(
      search,
      term => sql`instr(numbers, ${term}) > 0 or exists (select 1 from invoice_list
        where invoice_list.id = invoice_id and ${containsTerm('invoice_list', term)})`,
    ),
  ]);
  return sql.join(tests, sql` and `);
}

export const returnList: PagedQuery<ReturnFilter, ReturnSummary> = {
  name: 'returnList',
  reads: ['returns', 'contacts'],
  async run({db, records}, filter) {
    const {sort = '-date'} = filter;
    const found = await numberFirst<Return>(
      filter,
      record => record,
      async ({search, exceptIds = [], limit, offset}) => {
        const {rows} = await sql<{data: string}>`select data from returns
          where ${matches({...filter, search})} and id not in (${sql.join(['', ...exceptIds])})
          order by ${sortTerms(sort, SORT_COLUMNS[readSort(sort).by])}
          limit ${limit} offset ${offset}`.execute(db);
        return parseRows('returns', rows);
      },
    );
    const contacts = keyBy(
      await records.get(
        'contacts',
        found.map(record => record.contactId),
      ),
      contact => contact.id,
    );
    return found.map(record => ({
      record,
      contactName: contacts[record.contactId]?.name ?? '',
    }));
  },
};

export const returnTallies: LocalQuery<
  ReturnFilter,
  Array<Sums & {status: ReturnStatus}>
> = {
  name: 'returnTallies',
  reads: ['returns'],
  async run({db}, filter) {
    const {rows} = await sql<Sums & {status: ReturnStatus}>`
      select status, count(*) as count, ${textSum('total_cents')} as total
      from returns where ${matches(filter)} group by status`.execute(db);
    return rows.map(row => ({...row, total: fromCents(row.total)}));
  },
};

/** What the standing returns add up to, on each day that has any. */
export async function returnedByDay(
  {db}: Reader,
  filter: ReturnFilter,
): Promise<Map<CalendarDate, Decimal>> {
  const {rows} = await sql<{date: CalendarDate; cents: string}>`
    select date, ${textSum('total_cents')} as cents
    from returns where ${matches(filter)} and status = 'issued' group by date`.execute(
    db,
  );
  return new Map(rows.map(row => [row.date, fromCents(row.cents)]));
}

export const returnsOfInvoice: LocalQuery<string, Return[]> = {
  name: 'returnsOfInvoice',
  reads: ['returns'],
  run: async ({records}, id) =>
    sortBy(await records.find('returns', 'invoiceId', [id]), [
      'date',
      'createdAt',
    ]),
};
