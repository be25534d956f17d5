import {PLACES, sortKey, toScaled, type Change} from '@erp/domain';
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
      price: number;
      reorder_milli: number;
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
      /** Null follows the product's. */
      price: number | null;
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
          coalesce(min(coalesce(v.price, product_list.price)), product_list.price),
          coalesce(max(coalesce(v.price, product_list.price)), product_list.price),
          coalesce(sum(v.available_milli), 0),
          coalesce(min(v.available_milli) <= product_list.reorder_milli, 0)
            and not product_list.archived
        from variant_list v where v.product_id = product_list.id and v.archived = 0)
      where id in ${list}`,
  );
}

export const catalogArea: Area = {
  tables: ['product_list', 'variant_list'],
  *follow(changes) {
    yield* mirror('product_list', 'products', changes, product => ({
      archived: Number(product.archived),
      sort_key: sortKey(product.name),
      search: searchText(product.name, product.sku),
      price: toScaled(product.salePrice, PLACES.price),
      reorder_milli: toScaled(product.reorderLevel, PLACES.quantity),
    }));
    yield* mirror('variant_list', 'variants', changes, variant => ({
      product_id: variant.productId,
      archived: Number(variant.archived),
      position: variant.position,
      search: searchText(
        variant.sku,
        variant.barcode,
        ...Object.values(variant.options),
      ),
      price: variant.salePrice && toScaled(variant.salePrice, PLACES.price),
      available_milli:
        toScaled(variant.stockQty, PLACES.quantity) -
        toScaled(variant.reservedQty, PLACES.quantity),
    }));
    yield* summarize(changes);
  },
};
