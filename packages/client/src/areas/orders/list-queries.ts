import {
  ORDER_STATUSES,
  type CalendarDate,
  type Order,
  type OrderKind,
  type OrderStatus,
} from '@erp/domain';
import {minBy} from 'es-toolkit';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {LocalQuery, PagedQuery, Reader} from '../../database/query';
import {everyTerm, searchTerms} from '../../database/search';
import {placesWithTerm, rowHasTerm} from './order-search';

/** A term with fewer matches than this is rare: a search starts from them, and can count them. */
const MANY_MATCHES = 3000;
/** How far back a search of common terms looks row by row before it gathers all their matches. */
const RECENT_ORDERS = 1000;

export interface OrderFilter {
  kind?: OrderKind;
  statuses?: readonly OrderStatus[];
  needsMapping?: boolean;
  contactId?: string;
  /** Both ends are included. */
  from?: CalendarDate;
  to?: CalendarDate;
  /** In the number, the contact or a line's product. */
  search?: string;
}

export interface OrderSummary {
  order: Order;
  contactName: string;
  /** It has changes that the server has not taken yet. */
  pending: boolean;
}

/** The list's filter without its statuses and search. The Dashboard adds up by it too. */
export function orderMatches(filter: OrderFilter): RawBuilder<SqlBool> {
  const {kind, needsMapping, contactId, from, to} = filter;
  const tests = [
    kind ? sql`kind = ${kind}` : sql`kind is not null`,
    needsMapping && sql`needs_mapping = 1`,
    contactId && sql`workspace_id = '' and contact_id = ${contactId}`,
    from && sql`date >= ${from}`,
    to && sql`date <= ${to}`,
  ];
  return sql`${sql.join(tests.filter(Boolean), sql` and `)}`;
}

async function rarestTerm(
  db: Reader['db'],
  search: string | undefined,
): Promise<string | undefined> {
  const counted = await Promise.all(
    searchTerms(search).map(async term => {
      const {rows} = await sql<{count: number}>`select count(*) as count
        from (${placesWithTerm(term)} limit ${MANY_MATCHES})`.execute(db);
      return {term, count: rows[0]?.count ?? 0};
    }),
  );
  const rare = counted.filter(({count}) => count < MANY_MATCHES);
  return minBy(rare, ({count}) => count)?.term;
}

/** The `from` and `where` of a search that starts from the orders with one of its terms. */
function startingFrom(first: string, filter: OrderFilter): RawBuilder<unknown> {
  const {statuses, search} = filter;
  return sql`(select distinct place from (${placesWithTerm(first)})) as found
    cross join orders on orders.rowid = found.place
    where ${orderMatches(filter)}
      and ${statuses ? sql`status in (${sql.join(statuses)})` : sql`1`}
      and ${everyTerm(search, term => (term === first ? sql`1` : rowHasTerm(term)))}`;
}

const PLACE = sql`orders.rowid as place, date, created_at`;
const NEWEST_FIRST = sql`order by date desc, created_at desc, place desc`;

/** Left to itself, SQLite may walk all orders by date and read each for its status. */
function indexFor({
  kind,
  statuses,
  contactId,
  needsMapping,
}: OrderFilter): RawBuilder<unknown> {
  return kind && statuses && !contactId && !needsMapping
    ? sql`indexed by orders_by_status`
    : sql``;
}

/** One arm for each status, which SQLite merges from their indexes instead of sorting them all. */
function inListOrder(
  filter: OrderFilter,
  test: RawBuilder<SqlBool> = sql`1`,
): RawBuilder<unknown> {
  const arms = (filter.statuses ?? [null]).map(
    status => sql`select ${PLACE} from orders ${indexFor(filter)}
      where ${orderMatches(filter)}
        and ${status ? sql`status = ${status}` : sql`1`} and ${test}`,
  );
  return sql`${sql.join(arms, sql` union all `)} ${NEWEST_FIRST}`;
}

/** Newest first. */
export const orderList: PagedQuery<OrderFilter, OrderSummary> = {
  name: 'orderList',
  reads: ['orders', 'contacts', 'queue'],
  async run({db}, {limit, offset, ...filter}) {
    async function pageOf(
      places: RawBuilder<unknown>,
    ): Promise<OrderSummary[]> {
      const {rows} = await sql<{data: string; name: string; pending: number}>`
        select data,
          (select data ->> 'name' from contacts where id = orders.contact_id) as name,
          exists (select 1 from shadows where shadows.id = orders.id) as pending
        from (${places} limit ${limit} offset ${offset}) as page
        cross join orders on orders.rowid = page.place
        order by page.date desc, page.created_at desc, page.place desc`.execute(
        db,
      );
      return rows.map(row => ({
        order: JSON.parse(row.data) as Order,
        contactName: row.name ?? '',
        pending: row.pending === 1,
      }));
    }

    const {search} = filter;
    if (searchTerms(search).length === 0) {
      return pageOf(inListOrder(filter));
    }
    const rare = await rarestTerm(db, search);
    if (rare !== undefined) {
      return pageOf(
        sql`select ${PLACE} from ${startingFrom(rare, filter)} ${NEWEST_FIRST}`,
      );
    }
    const recent = await pageOf(sql`select recent.*
      from (${inListOrder(filter)} limit ${RECENT_ORDERS}) as recent
      cross join orders on orders.rowid = recent.place
      where ${everyTerm(search, rowHasTerm)}`);
    const older = sql`${inListOrder(filter)} limit 1 offset ${RECENT_ORDERS}`;
    if (
      recent.length === limit ||
      (await older.execute(db)).rows.length === 0
    ) {
      return recent;
    }
    // The plus keeps SQLite on the list's own index.
    const gathered = everyTerm(
      search,
      term => sql`+orders.rowid in (${placesWithTerm(term)})`,
    );
    return pageOf(inListOrder(filter, gathered));
  },
};

export interface OrderTally {
  status: OrderStatus;
  needsMapping: boolean;
  count: number;
}

/** How many orders of each status pass the filter. Null for a search too broad to count between two keystrokes. */
export const orderTallies: LocalQuery<
  Pick<OrderFilter, 'from' | 'to' | 'search'> & {kind: OrderKind},
  OrderTally[] | null
> = {
  name: 'orderTallies',
  reads: ['orders', 'contacts'],
  async run({db}, filter) {
    const countIn = (rows: RawBuilder<unknown>): RawBuilder<unknown> =>
      sql`select status, needs_mapping, count(*) as count from ${rows}
        group by +status, +needs_mapping`;
    let query = sql`select * from order_tallies where kind = ${filter.kind}`;
    if (searchTerms(filter.search).length > 0) {
      const rare = await rarestTerm(db, filter.search);
      if (rare === undefined) {
        return null;
      }
      query = countIn(startingFrom(rare, filter));
    } else if (filter.from || filter.to) {
      query = countIn(sql`orders indexed by orders_by_status
        where ${orderMatches(filter)} and status in (${sql.join(ORDER_STATUSES)})`);
    }
    type Row = {status: OrderStatus; needs_mapping: number; count: number};
    const {rows} = await sql<Row>`${query}`.execute(db);
    return rows.map(({status, needs_mapping, count}) => ({
      status,
      needsMapping: needs_mapping === 1,
      count,
    }));
  },
};
