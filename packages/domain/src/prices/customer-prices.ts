import {differingPriceOf, salePriceOf, type Item} from '../catalog';
import {convertPrice, type Decimal, type RecordReader} from '../core';
import {listPriceId} from './list-prices';
import type {PriceList} from './price-list';

/** What a customer buys at. */
export interface CustomerTerms {
  list: PriceList | null;
  discountPct: number;
}

export const NO_TERMS: CustomerTerms = {list: null, discountPct: 0};

export async function loadCustomerTerms(
  records: RecordReader,
  contactId: string | null | undefined,
): Promise<CustomerTerms> {
  const [contact] = await records.get('contacts', contactId ? [contactId] : []);
  const [list] = contact?.priceListId
    ? await records.get('priceLists', [contact.priceListId])
    : [];
  return {
    list: list && !list.archived ? list : null,
    discountPct: contact?.discountPct ?? 0,
  };
}

/** An item as it is offered to one customer. */
export interface OfferedItem extends Item {
  /** Its price in their list, if that has one. */
  listed?: {price: Decimal; pricesIncludeVat: boolean; isOfVariant: boolean};
}

/** Reads two rows for each item, however long the list is. */
export async function withListPrices(
  records: RecordReader,
  list: PriceList | null,
  items: Item[],
): Promise<OfferedItem[]> {
  if (!list) {
    return items;
  }
  const idsOf = ({product, variant}: Item): string[] =>
    [variant.id, null].map(variantId =>
      listPriceId(list.id, {productId: product.id, variantId}),
    );
  const found = await records.get('listPrices', items.flatMap(idsOf));
  const prices = new Map(found.map(({id, price}) => [id, price]));
  const {pricesIncludeVat} = list;
  return items.map(item => {
    const [own, shared] = idsOf(item).map(id => prices.get(id));
    const price = own ?? shared;
    return price
      ? {
          ...item,
          listed: {price, pricesIncludeVat, isOfVariant: price !== shared},
        }
      : item;
  });
}

/** The first of the list's price, the variant's and the product's, as an order of that kind takes it. */
export function offeredPriceOf(
  item: OfferedItem,
  order: {pricesIncludeVat: boolean},
): Decimal {
  const {product, listed} = item;
  return convertPrice(
    listed?.price ?? salePriceOf(item),
    product.vatRate,
    listed ?? product,
    order,
  );
}

/** Whether the variant is offered at another price than its product. */
export function hasOwnPrice(item: OfferedItem): boolean {
  return item.listed?.isOfVariant ?? differingPriceOf(item) !== undefined;
}
