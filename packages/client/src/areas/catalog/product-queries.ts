import {
  availableQty,
  exact,
  codeKey,
  heldSince,
  holdsOvertaken,
  quantitiesByVariant,
  sumOf,
  toQuantity,
  variantsWithCode,
  variantsWithPast,
  type CalendarDate,
  type Decimal,
  type Order,
  type Quantities,
} from '@erp/domain';
import {groupBy, sortBy} from 'es-toolkit';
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

/** The holds on those variants, the longest held first. */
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
      order by created_at`.execute(db);
    const wanted = new Set(variantIds);
    const orders = sortBy(
      rows.map(({data, name}) => ({order: JSON.parse(data) as Order, name})),
      [({order}) => heldSince(order)],
    );
    return orders.flatMap(({order: {id, number, date, lines}, name}) => {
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

/** The earlier orders' holds that shipping these lines of an order would take goods from. */
export const overtakenHolds: LocalQuery<
  {orderId: string; lines: Quantities},
  StockHold[]
> = {
  name: 'overtakenHolds',
  reads: [...stockHolds.reads, 'variants'],
  async run(reader, {orderId, lines}) {
    const going = quantitiesByVariant(lines);
    const variants = await reader.records.get('variants', [...going.keys()]);
    const oversold = variants.filter(each => exact(availableQty(each)).lt(0));
    if (oversold.length === 0) {
      return [];
    }
    const holds = groupBy(
      await stockHolds.run(
        reader,
        oversold.map(variant => variant.id),
      ),
      hold => hold.variantId,
    );
    return oversold.flatMap(({id, stockQty}) =>
      holdsOvertaken(holds[id] ?? [], orderId, going.get(id) ?? 0, stockQty),
    );
  },
};
