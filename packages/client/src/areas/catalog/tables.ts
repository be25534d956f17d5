import {
  availableQty,
  isLowOnStock,
  PLACES,
  salePriceOf,
  sortKey,
  toScaled,
  type Change,
  type Product,
  type RecordReader,
} from '@erp/domain';
import {uniq} from 'es-toolkit';
import {searchText} from '../../database/search';
import {forIds} from '../../database/statements';
import type {Statement} from '../../platform';
import {changesOf, mirror, type Area} from '../area';

// Prices are in ten-thousandths and quantities in thousandths.
declare module '../../database/tables' {
  interface DeviceTables {
    product_list: {
      key: number;
      id: string;
      archived: number;
      sort_key: string;
      search: string;
      /** The rest sums up its live variants. */
      variant_count: number;
      lowest_price: number;
      highest_price: number;
      available_milli: number;
      is_low: number;
    };
    variant_list: {
      key: number;
      id: string;
      product_id: string;
      archived: number;
      position: number;
      search: string;
      /** Null until its product has arrived. */
      price: number | null;
      is_low: number;
      available_milli: number;
    };
  }
}

function summarize(changes: Change[]): Statement[] {
  const ids = uniq([
    ...changesOf('products', changes).map(change => change.id),
    ...changesOf('variants', changes).flatMap(
      ({record, before}) => (record ?? before)?.productId ?? [],
    ),
  ]);
  return forIds(
    ids,
    list => `update product_list
      set (variant_count, lowest_price, highest_price, available_milli, is_low) = (
        select count(*),
          coalesce(min(v.price), 0), coalesce(max(v.price), 0),
          coalesce(sum(v.available_milli), 0), coalesce(max(v.is_low), 0)
        from variant_list v where v.product_id = product_list.id and v.archived = 0)
      where id in ${list}`,
  );
}

/** A variant's figures depend on its product too, so a changed product's variants come as if new. */
async function variantsToFigure(
  changes: Change[],
  stored: RecordReader,
): Promise<Change[]> {
  const productIds = new Set(changesOf('products', changes).map(({id}) => id));
  const siblings = await stored.find('variants', 'productId', [...productIds]);
  const latest = new Map(
    [
      ...siblings.map(record => ({id: record.id, record, before: null})),
      ...changesOf('variants', changes),
    ].map(each => [each.id, each]),
  );
  return [...latest.values()].map(({id, record, before}) => ({
    collection: 'variants',
    id,
    record,
    before: productIds.has(record?.productId ?? '') ? null : before,
  }));
}

async function productsOf(
  changes: Change[],
  stored: RecordReader,
): Promise<Map<string, Product | null>> {
  const products = new Map(
    changesOf('products', changes).map(({id, record}) => [id, record]),
  );
  const others = changesOf('variants', changes)
    .flatMap(({record}) => record?.productId ?? [])
    .filter(id => !products.has(id));
  for (const product of await stored.get('products', uniq(others))) {
    products.set(product.id, product);
  }
  return products;
}

export const catalogArea: Area = {
  tables: ['product_list', 'variant_list'],
  async follow(changes, stored) {
    const [variants, products] = await Promise.all([
      variantsToFigure(changes, stored),
      productsOf(changes, stored),
    ]);
    return [
      ...mirror('product_list', 'products', changes, product => ({
        archived: Number(product.archived),
        sort_key: sortKey(product.name),
        search: searchText(
          product.name,
          product.sku,
          product.category,
          product.brand,
        ),
      })),
      ...mirror('variant_list', 'variants', variants, variant => {
        const product = products.get(variant.productId);
        const item = product && {product, variant};
        return {
          product_id: variant.productId,
          archived: Number(variant.archived),
          position: variant.position,
          search: searchText(
            variant.sku,
            variant.barcode,
            ...Object.values(variant.options),
          ),
          price: item ? toScaled(salePriceOf(item), PLACES.price) : null,
          is_low: item ? Number(isLowOnStock(item)) : 0,
          available_milli: toScaled(availableQty(variant), PLACES.quantity),
        };
      }),
      ...summarize(changes),
    ];
  },
};
