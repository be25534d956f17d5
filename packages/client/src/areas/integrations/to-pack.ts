import type {ImportedOrder, Invoice, Marketplace} from '@erp/domain';
import {sql} from 'kysely';
import type {LocalQuery, PagedQuery} from '../../database/query';

export interface OrderToPack {
  order: ImportedOrder;
  contactName: string;
  /** Its invoice, if the e-invoice of that did not go through. */
  invoice?: Invoice;
}

export interface ToPackFilter {
  channel?: Marketplace;
  sort?: undefined;
}

/** Through two indexes that hold no other orders or invoices. */
const TO_PACK = sql`(
    select id from orders where workspace_id = '' and dispatch_stage is not null
    union
    select data ->> 'orderId' from invoices where workspace_id = '' and stuck_e_invoice is not null
  ) as waiting cross join orders on orders.id = waiting.id`;
const DEADLINE = sql`orders.data ->> '$.marketplace.shipBy'`;

/** Marketplace orders with a step left in the warehouse, the earliest deadline first. */
export const ordersToPack: PagedQuery<ToPackFilter, OrderToPack> = {
  name: 'ordersToPack',
  reads: ['orders', 'invoices', 'contacts'],
  async run({db}, {channel, limit, offset}) {
    const {rows} = await sql<{
      data: string;
      name: string | null;
      invoice: string | null;
    }>`
      select page.data,
        (select data ->> 'name' from contacts where id = page.contact_id) as name,
        (select data from invoices where id = page.data ->> 'invoiceId' and stuck_e_invoice is not null) as invoice
      from (
        select orders.data, contact_id, number, coalesce(${DEADLINE}, created_at) as due from ${TO_PACK}
        where ${channel ? sql`channel = ${channel}` : sql`1`}
        order by due, number limit ${limit} offset ${offset}
      ) as page
      order by due, number`.execute(db);
    return rows.map(({data, name, invoice}) => ({
      order: JSON.parse(data) as ImportedOrder,
      contactName: name ?? '',
      invoice: invoice ? (JSON.parse(invoice) as Invoice) : undefined,
    }));
  },
};

export interface ToPackTally {
  channel: Marketplace;
  count: number;
  /** The earliest deadline of those that have yet to ship. */
  due: string | null;
}

export const toPackTallies: LocalQuery<null, ToPackTally[]> = {
  name: 'toPackTallies',
  reads: ['orders', 'invoices'],
  run: async ({db}) =>
    (
      await sql<ToPackTally>`
        select channel, count(*) as count, min(case when status = 'confirmed' then ${DEADLINE} end) as due
        from ${TO_PACK} group by channel`.execute(db)
    ).rows,
};
