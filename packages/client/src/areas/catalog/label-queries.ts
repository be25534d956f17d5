import {
  labelsFor,
  liveVariants,
  loadItems,
  quantitiesByVariant,
  withVariants,
  type Item,
  type RecordReader,
} from '@erp/domain';
import {keyBy, omit} from 'es-toolkit';
import type {LocalQuery} from '../../database/query';

export type LabelSource = {productIds: string[]} | {orderId: string};

export interface LabelOffer {
  item: Item;
  /** The labels that its units need: those on the order, or else those on hand. */
  units: number;
}

async function ofOrder(
  records: RecordReader,
  id: string,
): Promise<LabelOffer[]> {
  const [order] = await records.get('orders', [id]);
  const quantities = quantitiesByVariant(order?.lines ?? []);
  const items = await loadItems(records, [...quantities.keys()]);
  return [...quantities].flatMap(([variantId, qty]) => {
    const item = items.get(variantId);
    return item ? {item, units: labelsFor(qty, item.product.unit)} : [];
  });
}

async function ofProducts(
  records: RecordReader,
  ids: string[],
): Promise<LabelOffer[]> {
  const byId = keyBy(await records.get('products', ids), ({id}) => id);
  const products = await withVariants(
    records,
    ids.flatMap(id => byId[id] ?? []),
  );
  return products.flatMap(whole => {
    const product = omit(whole, ['variants']);
    return liveVariants(whole).map(variant => ({
      item: {product, variant},
      units: labelsFor(variant.stockQty, product.unit),
    }));
  });
}

export const labelOffers: LocalQuery<LabelSource, LabelOffer[]> = {
  name: 'labelOffers',
  reads: ['products', 'variants', 'orders'],
  run: ({records}, source) =>
    'orderId' in source
      ? ofOrder(records, source.orderId)
      : ofProducts(records, source.productIds),
};
