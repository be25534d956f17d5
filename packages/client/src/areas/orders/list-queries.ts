import {
  fromCents,
  ORDER_STATUSES,
  type CalendarDate,
  type Channel,
  type Decimal,
  type Order,
  type OrderKind,
  type OrderStatus,
} from '@erp/domain';
import {textSum} from '@erp/store';
import {minBy} from 'es-toolkit';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {
  numberFirst,
  readSort,
  sortTerms,
  type Sort,
} from '../../database/list-order';
import type {LocalQuery, Page, PagedQuery, Reader} from '../../database/query';
import {everyTerm, searchTerms} from '../../database/search';
import {placesWithTerm, rowHasTerm} from './order-search';

/** A term with fewer matches than this is rare: a search starts from them, and can count them. */
const MANY_MATCHES = 3000;
/** How far back a search of common terms looks row by row before it gathers all their matches. */
const RECENT_ORDERS = 1000;

/** The two columns that each order of the list goes by, and the index that has it for each status. */
const SORTS = {
  date: {keys: 'date as major, created_at as minor', index: 'orders_by_status'},
  number: {keys: 'number as major, date as minor', index: 'orders_by_number'},
  total: {
    keys: 'total_cents as major, date as minor',
    index: 'orders_by_total',
  },
};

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
  channel?: Channel;
  exceptIds?: string[];
  /** Newest first unless given. */
  sort?: Sort<keyof typeof SORTS>;
}

export interface OrderSummary {
  order: Order;
  contactName: string;
  /** It has changes that the server has not taken yet. */
  pending: boolean;
}

/** The list's filter without its statuses and search. The Dashboard adds up by it too. */
export function orderMatches(filter: OrderFilter): RawBuilder<SqlBool> {
  const {kind, needsMapping, contactId, channel, from, to, exceptIds} = filter;
  const tests = [
    kind ? sql`kind = ${kind}` : sql`kind is not null`,
    needsMapping && sql`needs_mapping = 1`,
    contactId && sql`workspace_id = '' and contact_id = ${contactId}`,
    channel && sql`channel = ${channel}`,
    exceptIds?.length &&
      sql`orders.rowid not in (select rowid from orders where id in (${sql.join(exceptIds)}))`,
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

const placeFor = ({sort = '-date'}: OrderFilter): RawBuilder<unknown> =>
  sql.raw(`orders.rowid as place, ${SORTS[readSort(sort).by].keys}`);
const orderFor = ({sort = '-date'}: OrderFilter): RawBuilder<unknown> =>
  sql`order by ${sortTerms(sort, ['major', 'minor', 'place'])}`;

/** One arm for each status, which SQLite merges from their indexes instead of sorting them all. */
function inListOrder(
  filter: OrderFilter,
  test: RawBuilder<SqlBool> = sql`1`,
): RawBuilder<unknown> {
  const {kind, contactId, needsMapping, channel, sort} = filter;
  const statuses = filter.statuses ?? (sort || channel ? ORDER_STATUSES : null);
  // Left to itself, SQLite may walk all orders by date and read each for its status.
  const index = contactId
    ? 'orders_by_contact'
    : kind &&
      statuses &&
      !needsMapping &&
      SORTS[readSort(sort ?? 'date').by].index;
  const arms = (statuses ?? [null]).map(
    status => sql`select ${placeFor(filter)} from orders ${sql.raw(index ? `indexed by ${index}` : '')}
      where ${orderMatches(filter)}
        and ${status ? sql`status = ${status}` : sql`1`} and ${test}`,
  );
  return sql`${sql.join(arms, sql` union all `)} ${orderFor(filter)}`;
}

async function readOrders(
  db: Reader['db'],
  {limit, offset, ...filter}: OrderFilter & Page,
): Promise<OrderSummary[]> {
  async function pageOf(places: RawBuilder<unknown>): Promise<OrderSummary[]> {
    const {rows} = await sql<{data: string; name: string; pending: number}>`
        select data,
          (select data ->> 'name' from contacts where id = orders.contact_id) as name,
          exists (select 1 from shadows where shadows.id = orders.id) as pending
        from (${places} limit ${limit} offset ${offset}) as page
        cross join orders on orders.rowid = page.place
        ${orderFor(filter)}`.execute(db);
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
      sql`select ${placeFor(filter)} from ${startingFrom(rare, filter)} ${orderFor(filter)}`,
    );
  }
  const recent = await pageOf(sql`select recent.*
      from (${inListOrder(filter)} limit ${RECENT_ORDERS}) as recent
      cross join orders on orders.rowid = recent.place
      where ${everyTerm(search, rowHasTerm)}`);
  const older = sql`${inListOrder(filter)} limit 1 offset ${RECENT_ORDERS}`;
  if (recent.length === limit || (await older.execute(db)).rows.length === 0) {
    return recent;
  }
  // The plus keeps SQLite on the list's own index.
  const gathered = everyTerm(
    search,
    term => sql`+orders.rowid in (${placesWithTerm(term)})`,
  );
  return pageOf(inListOrder(filter, gathered));
}

export const orderList: PagedQuery<OrderFilter, OrderSummary> = {
  name: 'orderList',
  reads: ['orders', 'contacts', 'queue'],
  run: ({db}, args) =>
    numberFirst<OrderSummary>(
      args,
      row => row.order,
      page => readOrders(db, {...args, ...page}),
    ),
};

export interface OrderTally {
  status: OrderStatus;
  needsMapping: boolean;
  count: number;
  total: Decimal;
}

/** How many orders of each status pass the filter, and their total. Null for a search too broad to count between two keystrokes. */
export const orderTallies: LocalQuery<
  Pick<OrderFilter, 'from' | 'to' | 'search' | 'channel' | 'contactId'> & {
    kind: OrderKind;
  },
  OrderTally[] | null
> = {
  name: 'orderTallies',
  reads: ['orders', 'contacts'],
  async run({db}, filter) {
    const isSearch = searchTerms(filter.search).length > 0;
    const rare = await rarestTerm(db, filter.search);
    if (isSearch && rare === undefined) {
      return null;
    }
    const few = rare
      ? startingFrom(rare, filter)
      : filter.contactId &&
        sql`orders indexed by orders_by_contact where ${orderMatches(filter)}`;
    const sums = few
      ? sql`count(*) as count, ${textSum('total_cents')} as cents from ${few}`
      : sql`sum(count) as count, ${textSum('cents')} as cents from order_tallies where ${orderMatches(filter)}`;
    type Row = {
      status: OrderStatus;
      needs_mapping: number;
      count: number;
      cents: string;
    };
    const {rows} = await sql<Row>`select status, needs_mapping, ${sums}
      group by status, needs_mapping`.execute(db);
    return rows.map(({status, needs_mapping, count, cents}) => ({
      status,
      needsMapping: needs_mapping === 1,
      count,
      total: fromCents(cents),
    }));
  },
};
