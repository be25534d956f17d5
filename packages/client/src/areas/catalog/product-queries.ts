import {
  codeKey,
  sumOf,
  toQuantity,
  variantsWithCode,
  variantsWithPast,
  type CalendarDate,
  type Decimal,
  type Order,
} from '@erp/domain';
import {groupBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {LocalQuery} from '../../database/query';

/** Whether orders or stock history refer to the product, so that it can only be archived. */
export const productHasPast: LocalQuery<string, boolean> = {
  name: 'productHasPast',
  reads: ['variants', 'orders'],
  async run({records}, id) {
    const variants = await records.find('variants', 'productId', [id]);
    return (
      variants.some(variant => variant.hasHistory) ||
      (await variantsWithPast(records, variants)).size > 0
    );
  },
};

export interface CodeOwner {
  productId: string;
  variantId?: string;
}

/** Whose barcode or SKU a code is, archived or not. */
export const codeOwner: LocalQuery<string, CodeOwner | null> = {
  name: 'codeOwner',
  reads: ['products', 'variants'],
  async run({records}, code) {
    const [variant] = await variantsWithCode(records, code);
    if (variant) {
      return {productId: variant.productId, variantId: variant.id};
    }
    const [product] = await records.find('products', 'skuKey', [codeKey(code)]);
    return product ? {productId: product.id} : null;
  },
};

/** What one confirmed sales order has reserved of one variant. */
export interface StockHold {
  orderId: string;
  number: string | null;
  date: CalendarDate;
  contactName: string;
  variantId: string;
  qty: Decimal;
}

/** The holds on those variants, oldest order first. */
export const stockHolds: LocalQuery<string[], StockHold[]> = {
  name: 'stockHolds',
  reads: ['orders', 'contacts'],
  async run({db}, variantIds) {
    // Confirmed orders are few, however many there have been.
    const {rows} = await sql<{data: string; name: string | null}>`
      select data, (select data ->> 'name' from contacts
        where id = orders.contact_id) as name
      from orders
      where kind = 'sales' and status = 'confirmed' and exists (
        select 1 from order_variants
        where workspace_id = '' and order_id = orders.id
          and variant_id in (select value from json_each(${JSON.stringify(variantIds)})))
      order by date, created_at`.execute(db);
    const wanted = new Set(variantIds);
    return rows.flatMap(({data, name}) => {
      const {id, number, date, lines} = JSON.parse(data) as Order;
      return Object.entries(groupBy(lines, line => line.variantId ?? ''))
        .filter(([variantId]) => wanted.has(variantId))
        .map(([variantId, own]) => ({
          orderId: id,
          number,
          date,
          contactName: name ?? '',
          variantId,
          qty: toQuantity(sumOf(own.map(line => line.qty))),
        }));
    });
  },
};
