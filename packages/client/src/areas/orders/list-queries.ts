import type {CalendarDate, Order, OrderKind, OrderStatus} from '@erp/domain';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {LocalQuery, PagedQuery} from '../../database/query';
import {everyTerm, hasTerm, searchTerms} from '../../database/search';
import {contactHasTerm} from '../contacts';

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

function orderHasTerm(term: string): RawBuilder<SqlBool> {
  return sql`${contactHasTerm('orders.contact_id', term)} or id in (
    select id from order_list where ${hasTerm('order_list', term)}
    union all
    select order_id from order_variants
    where workspace_id = (select workspace_id from order_variants limit 1) and variant_id in (
      select id from variant_list where ${hasTerm('variant_list', term)}
      union all
      select id from variant_list where product_id in (
        select id from product_list where ${hasTerm('product_list', term)})))`;
}

/** The list's filter without its statuses. The Dashboard adds up by it too. */
export function orderMatches(filter: OrderFilter): RawBuilder<SqlBool> {
  const {kind, needsMapping, contactId, from, to, search} = filter;
  const tests = [
    kind ? sql`kind = ${kind}` : sql`kind is not null`,
    needsMapping && sql`needs_mapping = 1`,
    contactId && sql`contact_id = ${contactId}`,
    from && sql`date >= ${from}`,
    to && sql`date <= ${to}`,
    everyTerm(search, orderHasTerm),
  ];
  return sql`${sql.join(tests.filter(Boolean), sql` and `)}`;
}

/** Newest first. */
export const orderList: PagedQuery<OrderFilter, OrderSummary> = {
  name: 'orderList',
  reads: ['orders', 'contacts', 'queue'],
  async run({db}, {statuses, limit, offset, ...filter}) {
    // One arm for each status, which SQLite merges from their indexes instead of sorting them all.
    const arms = (statuses ?? [null]).map(
      status => sql`select rowid as place, date, created_at from orders
        where ${orderMatches(filter)} ${status ? sql`and status = ${status}` : sql``}`,
    );
    const {rows} = await sql<{data: string; name: string; pending: number}>`
      select data,
        (select data ->> 'name' from contacts where id = orders.contact_id) as name,
        exists (select 1 from shadows where shadows.id = orders.id) as pending
      from (${sql.join(arms, sql` union all `)}
        order by date desc, created_at desc, place desc limit ${limit} offset ${offset}) as page
      cross join orders on orders.rowid = page.place
      order by page.date desc, page.created_at desc, page.place desc`.execute(
      db,
    );
    return rows.map(row => ({
      order: JSON.parse(row.data) as Order,
      contactName: row.name ?? '',
      pending: row.pending === 1,
    }));
  },
};

export interface OrderTally {
  status: OrderStatus;
  needsMapping: boolean;
  count: number;
}

/** How many orders of each status pass the filter. */
export const orderTallies: LocalQuery<
  Pick<OrderFilter, 'from' | 'to' | 'search'> & {kind: OrderKind},
  OrderTally[]
> = {
  name: 'orderTallies',
  reads: ['orders', 'contacts'],
  async run({db}, filter) {
    const narrowed = filter.from || filter.to || searchTerms(filter.search)[0];
    type Row = {status: OrderStatus; needs_mapping: number; count: number};
    const {rows} = await (
      narrowed
        ? sql<Row>`select status, needs_mapping, count(*) as count from orders
            where ${orderMatches(filter)} group by +status, +needs_mapping`
        : sql<Row>`select * from order_tallies where kind = ${filter.kind}`
    ).execute(db);
    return rows.map(({status, needs_mapping, count}) => ({
      status,
      needsMapping: needs_mapping === 1,
      count,
    }));
  },
};
