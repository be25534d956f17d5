import type {Product, Variant} from '../catalog';
import {
  defineCommand,
  field,
  fieldMessages,
  invalid,
  load,
  mapById,
  NO_SUCH_RECORD,
  type Decimal,
  type RecordReader,
  type WorkingSet,
} from '../core';
import type {PriceList} from './price-list';

/** What a price is for: one variant or, without one, the whole product. */
export interface PriceTarget {
  productId: string;
  variantId?: string | null;
}

/** Each is a record of its own, so that changing one of 50,000 sends one. */
export interface ListPrice {
  id: string;
  version: number;
  priceListId: string;
  productId: string;
  variantId: string | null;
  price: Decimal;
}

/** As many as fit in one request. */
export const MOST_PRICES_AT_ONCE = 30_000;

/** Two devices that price the same thing offline thus make the same record. */
export function listPriceId(
  priceListId: string,
  {productId, variantId}: PriceTarget,
): string {
  return `${priceListId}:${variantId ? `v:${variantId}` : `p:${productId}`}`;
}

/** A target's records, with its price in a list if it has one. */
export interface Priceable {
  product: Product;
  variant?: Variant;
  listPrice?: ListPrice;
}

export function priceTargetOf({product, variant}: Priceable): PriceTarget {
  return {productId: product.id, variantId: variant?.id};
}

/** In the targets' order; undefined for one that does not exist. */
export async function loadPriceables(
  records: RecordReader,
  priceListId: string | undefined,
  targets: readonly PriceTarget[],
): Promise<Array<Priceable | undefined>> {
  const products = mapById(
    await records.get(
      'products',
      targets.map(each => each.productId),
    ),
  );
  const variants = mapById(
    await records.get(
      'variants',
      targets.flatMap(each => each.variantId ?? []),
    ),
  );
  const ids = priceListId
    ? targets.map(each => listPriceId(priceListId, each))
    : [];
  const prices = mapById(await records.get('listPrices', ids));
  return targets.map(({productId, variantId}, at) => {
    const product = products.get(productId);
    const variant = variants.get(variantId ?? '');
    return product && (!variantId || variant?.productId === productId)
      ? {product, variant, listPrice: prices.get(ids[at] ?? '')}
      : undefined;
  });
}

export function refuseRepeatedTargets(
  targets: readonly PriceTarget[],
  listName: string,
): void {
  const seen = new Set<string>();
  targets.forEach((target, at) => {
    if (seen.add(listPriceId('', target)).size === at) {
      const name = target.variantId ? 'variantId' : 'productId';
      throw invalid({[`${listName}[${at}].${name}`]: fieldMessages.repeated});
    }
  });
}

/** Null removes the price. */
export function putListPrice(
  records: WorkingSet,
  priceListId: string,
  priceable: Priceable,
  price: Decimal | null,
): void {
  const {product, variant, listPrice} = priceable;
  if (price === (listPrice?.price ?? null)) {
    return;
  }
  const id = listPriceId(priceListId, priceTargetOf(priceable));
  if (price === null) {
    records.remove('listPrices', id);
  } else {
    records.put('listPrices', {
      id,
      version: (listPrice?.version ?? 0) + 1,
      priceListId,
      productId: product.id,
      variantId: variant?.id ?? null,
      price,
    });
  }
}

export const targetFields = {
  productId: field.id().required(),
  variantId: field.id().nullable(),
};

export const setListPrices = defineCommand({
  summary: 'Set just these prices of a list; a null price removes one',
  method: 'PUT',
  path: '/price-lists/:id/prices',
  collection: 'priceLists',
  permissions: ['editProducts'],
  schema: field.shape({
    id: field.id().required(),
    prices: field
      .list(
        field.shape({
          ...targetFields,
          price: field.price().nullable().defined(),
        }),
        MOST_PRICES_AT_ONCE,
      )
      .required(),
  }),
  async run({records}, {id, prices}): Promise<PriceList> {
    const list = await load(records, 'priceLists', id);
    refuseRepeatedTargets(prices, 'prices');
    const priceables = await loadPriceables(records, id, prices);
    for (const [at, {productId, price}] of prices.entries()) {
      const priceable = priceables[at];
      if (!priceable) {
        await load(records, 'products', productId, `prices[${at}].productId`);
        throw invalid({[`prices[${at}].variantId`]: NO_SUCH_RECORD});
      }
      putListPrice(records, id, priceable, price);
    }
    return list;
  },
  queue: {title: {en: 'List price', tr: 'Liste fiyatı'}, effect: 'addition'},
});
