import {
  creditFiguresOf,
  findProduct,
  liveItemsOf,
  loadCustomerTerms,
  paidPriceOf,
  withListPrices,
  type CalendarDate,
  type CreditFigures,
  type CustomerTerms,
  type Decimal,
  type OfferedItem,
  type Order,
  type PriceList,
} from '@erp/domain';
import {parseRows} from '@erp/store';
import {difference} from 'es-toolkit';
import {sql} from 'kysely';
import type {LocalQuery, Reader} from '../../database/query';

/** These bound the search for something that a regular has never bought. */
const ORDERS_SEARCHED = 500;
const VARIANTS_SEARCHED = 100;

export const customerTerms: LocalQuery<string | null, CustomerTerms> = {
  name: 'customerTerms',
  reads: ['contacts', 'priceLists'],
  run: ({records}, contactId) => loadCustomerTerms(records, contactId),
};

export const customerCredit: LocalQuery<string, CreditFigures | null> = {
  name: 'customerCredit',
  reads: ['contacts', 'orders', 'invoices', 'accountEntries'],
  run: ({records}, contactId) => creditFiguresOf(records, contactId),
};

/** A product's live variants, with their prices in a list. */
export const offeredItems: LocalQuery<
  {productId: string; list: PriceList | null},
  OfferedItem[]
> = {
  name: 'offeredItems',
  reads: ['products', 'listPrices'],
  async run({records}, {productId, list}) {
    const product = await findProduct(records, productId);
    return withListPrices(records, list, product ? liveItemsOf(product) : []);
  },
};

export interface LastPaidQuestion {
  contactId: string;
  productId: string;
  /** These are looked for first, and then the product's other variants. */
  variantIds: string[];
  /** The order that is being typed. */
  exceptOrderId: string;
  pricesIncludeVat: boolean;
}

async function latestOrderWith(
  {db}: Reader,
  {contactId, exceptOrderId}: LastPaidQuestion,
  variantIds: string[],
): Promise<Order | undefined> {
  const wanted = JSON.stringify(variantIds.slice(0, VARIANTS_SEARCHED));
  const {rows} = await sql<{data: string}>`
    select data from (
      select rowid as place, date, created_at from orders
      where workspace_id = '' and contact_id = ${contactId}
      order by date desc, created_at desc limit ${ORDERS_SEARCHED}) as recent
    cross join orders on orders.rowid = place
    where kind = 'sales' and status not in ('draft', 'cancelled') and id != ${exceptOrderId}
      and exists (select 1 from order_variants where workspace_id = '' and order_id = orders.id
        and variant_id in (select value from json_each(${wanted})))
    order by recent.date desc, recent.created_at desc limit 1`.execute(db);
  return parseRows('orders', rows)[0];
}

/**
 * What one unit cost this customer, after all discounts, on their latest booked order that had
 * the product. It follows no change, since the draft that asks is saved at every keystroke.
 */
export const lastPaid: LocalQuery<
  LastPaidQuestion,
  {price: Decimal; date: CalendarDate} | null
> = {
  name: 'lastPaid',
  reads: [],
  async run(reader, question) {
    const {contactId, productId, variantIds} = question;
    const [contact] = await reader.records.get('contacts', [contactId]);
    if (contact?.walkIn) {
      return null;
    }
    const variants = await reader.records.find('variants', 'productId', [
      productId,
    ]);
    const others = difference(
      variants.map(({id}) => id),
      variantIds,
    );
    for (const ids of [variantIds, others].filter(each => each.length > 0)) {
      const order = await latestOrderWith(reader, question, ids);
      const line = order?.lines.find(each =>
        ids.includes(each.variantId ?? ''),
      );
      if (order && line) {
        return {price: paidPriceOf(order, line, question), date: order.date};
      }
    }
    return null;
  },
};
