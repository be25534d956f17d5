import type {Order, OrderKind, OrderStatus} from '@erp/domain';
import {sql} from 'kysely';
import type {PagedQuery} from '../../database/query';
import {everyTerm, hasTerm} from '../../database/search';
import {contactHasTerm} from '../contacts';

export interface OrderFilter {
  kind?: OrderKind;
  statuses?: OrderStatus[];
  contactId?: string;
  /** In the number or the contact. */
  search?: string;
}

export interface OrderSummary {
  order: Order;
  contactName: string;
}

/** Newest first. */
export const orderList: PagedQuery<OrderFilter, OrderSummary> = {
  name: 'orderList',
  reads: ['orders', 'contacts'],
  async run({db}, {kind, statuses, contactId, search, limit, offset}) {
    const rows = await db
      .selectFrom('orders')
      .select([
        sql<string>`data`.as('data'),
        sql<string | null>`(select data ->> 'name' from contacts
          where id = orders.contact_id)`.as('contactName'),
      ])
      .where('kind', 'in', kind ? [kind] : ['sales', 'purchase'])
      .$if(!!statuses, query => query.where('status', 'in', statuses ?? []))
      .$if(!!contactId, query => query.where('contact_id', '=', `${contactId}`))
      .where(
        everyTerm(
          search,
          term => sql`${contactHasTerm('orders.contact_id', term)} or id in (
            select id from order_list where ${hasTerm('order_list', term)})`,
        ),
      )
      .orderBy('date', 'desc')
      .orderBy('created_at', 'desc')
      .limit(limit)
      .offset(offset)
      .execute();
    return rows.map(row => ({
      order: JSON.parse(row.data) as Order,
      contactName: row.contactName ?? '',
    }));
  },
};
