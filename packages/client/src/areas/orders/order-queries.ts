import {
  loadItems,
  type Contact,
  type Invoice,
  type Item,
  type Order,
} from '@erp/domain';
import type {LocalQuery} from '../../database/query';
import {hasShadow} from '../../queue/shadows';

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
  async run(reader, id) {
    const {records} = reader;
    const [order] = await records.get('orders', [id]);
    if (!order) {
      return null;
    }
    const some = (key: string | null): string[] => (key ? [key] : []);
    const [[contact], items, [invoice], [backorder], [origin], pending] =
      await Promise.all([
        records.get('contacts', [order.contactId]),
        loadItems(
          records,
          order.lines.flatMap(line => some(line.variantId)),
        ),
        records.get('invoices', some(order.invoiceId)),
        records.get('orders', some(order.backorderId)),
        records.get('orders', some(order.backorderOf)),
        hasShadow(reader, id),
      ]);
    const related = {contact, invoice, backorder, origin, pending};
    return {order, items: Object.fromEntries(items), ...related};
  },
};
