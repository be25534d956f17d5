// Products as the rows of a price table, a file or a repricing: each product, then its variants.
import type {ProductWithVariants} from '../catalog';
import {convertPrice, type Decimal, type RecordReader} from '../core';
import {listPriceId, priceTargetOf, type Priceable} from './list-prices';
import type {PriceList} from './price-list';

export async function priceRowsOf(
  records: RecordReader,
  products: ProductWithVariants[],
  priceListId?: string,
): Promise<Priceable[]> {
  const rows = products.flatMap(({variants, ...product}): Priceable[] => [
    {product},
    ...variants.flatMap(variant =>
      variant.archived ? [] : {product, variant},
    ),
  ]);
  if (!priceListId) {
    return rows;
  }
  const ids = rows.map(row => listPriceId(priceListId, priceTargetOf(row)));
  const prices = new Map(
    (await records.get('listPrices', ids)).map(each => [each.id, each]),
  );
  return rows.map((row, at) => ({
    ...row,
    listPrice: prices.get(ids[at] ?? ''),
  }));
}

/** What it sells at without a list, with or without VAT as that list is. */
export function standardPriceOf(
  {product, variant}: Priceable,
  list: Pick<PriceList, 'pricesIncludeVat'>,
): Decimal {
  return convertPrice(
    variant?.salePrice ?? product.salePrice,
    product.vatRate,
    product,
    list,
  );
}
