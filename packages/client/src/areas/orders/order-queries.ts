import {
  loadItems,
  quantitiesByVariant,
  toQuantity,
  type Contact,
  type Decimal,
  type Invoice,
  type Item,
  type Order,
} from '@erp/domain';
import {sql} from 'kysely';
import type {LocalQuery} from '../../database/query';

export interface OrderView {
  order: Order;
  contact: Contact | undefined;
  /** By variant id. */
  items: Record<string, Item>;
  invoice: Invoice | undefined;
  backorder: Order | undefined;
  /** The order that this one is the rest of. */
  origin: Order | undefined;
  /** It has changes that the server has not taken yet. */
  pending: boolean;
}

/** An order with everything that its screens show. */
export const orderView: LocalQuery<string, OrderView | null> = {
  name: 'orderView',
  reads: ['orders', 'contacts', 'invoices', 'products', 'variants', 'queue'],
  async run({db, records}, id) {
    const [order] = await records.get('orders', [id]);
    if (!order) {
      return null;
    }
    const some = (key: string | null): string[] => (key ? [key] : []);
    const [[contact], items, [invoice], [backorder], [origin], shadow] =
      await Promise.all([
        records.get('contacts', [order.contactId]),
        loadItems(
          records,
          order.lines.flatMap(line => some(line.variantId)),
        ),
        records.get('invoices', some(order.invoiceId)),
        records.get('orders', some(order.backorderId)),
        records.get('orders', some(order.backorderOf)),
        db
          .selectFrom('shadows')
          .select('id')
          .where('id', '=', id)
          .executeTakeFirst(),
      ]);
    const related = {contact, invoice, backorder, origin, pending: !!shadow};
    return {order, items: Object.fromEntries(items), ...related};
  },
};

export interface Holder {
  orderId: string;
  number: string | null;
  contactName: string;
  qty: Decimal;
}

export interface ShortageFacts {
  items: Record<string, Item>;
  /** The confirmed sales orders that reserve each variant, oldest first. */
  holders: Record<string, Holder[]>;
}

export const shortageFacts: LocalQuery<string[], ShortageFacts> = {
  name: 'shortageFacts',
  reads: ['orders', 'contacts', 'products', 'variants'],
  async run({db, records, workspaceId}, variantIds) {
    const {rows} = await sql<{data: string; name: string}>`
      select data, (select data ->> 'name' from contacts where id = orders.contact_id) as name
      from orders where kind = 'sales' and status = 'confirmed' and exists (
        select 1 from order_variants where workspace_id = ${workspaceId}
          and variant_id in (${sql.join(variantIds)}) and order_id = orders.id)
      order by date, created_at`.execute(db);
    const holders: ShortageFacts['holders'] = {};
    for (const {data, name: contactName} of rows) {
      const {id: orderId, number, lines} = JSON.parse(data) as Order;
      for (const [variantId, qty] of quantitiesByVariant(lines)) {
        const holder = {orderId, number, contactName, qty: toQuantity(qty)};
        (holders[variantId] ??= []).push(holder);
      }
    }
    const items = Object.fromEntries(await loadItems(records, variantIds));
    return {items, holders};
  },
};
