import {
  priceRowsOf,
  pricesToChange,
  sortKey,
  withVariants,
  type ListPrice,
  type Priceable,
  type PriceList,
  type PriceToChange,
  type Product,
  type RepricingBase,
} from '@erp/domain';
import {parseRows} from '@erp/store';
import {chunk, sortBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {LocalQuery, PagedQuery, Reader} from '../../database/query';
import {productList, type ProductFilter} from '../catalog';

const PRODUCTS_PER_READ = 200;
const EVERY_ROW = {limit: -1, offset: 0};

/** By name, the archived ones last. */
export const priceLists: LocalQuery<null, PriceList[]> = {
  name: 'priceLists',
  reads: ['priceLists'],
  async run({db}) {
    const rows = await db.selectFrom('price_lists').select('data').execute();
    return sortBy(parseRows('priceLists', rows), [
      list => Number(list.archived),
      list => sortKey(list.name),
    ]);
  },
};

export interface PriceListSummary {
  list: PriceList;
  prices: number;
  customers: number;
}

async function countWithList(
  {db}: Reader,
  table: 'list_prices' | 'contacts',
  id: string,
): Promise<number> {
  const {rows} = await sql<{count: number}>`
    select count(*) as count from ${sql.table(table)}
    where workspace_id = '' and price_list_id = ${id}`.execute(db);
  return rows[0]?.count ?? 0;
}

export const priceListSummaries: LocalQuery<null, PriceListSummary[]> = {
  name: 'priceListSummaries',
  reads: ['priceLists', 'listPrices', 'contacts'],
  run: async reader =>
    Promise.all(
      (await priceLists.run(reader, null)).map(async list => ({
        list,
        prices: await countWithList(reader, 'list_prices', list.id),
        customers: await countWithList(reader, 'contacts', list.id),
      })),
    ),
};

export interface PricedProduct extends Priceable {
  variantCount: number;
  /** How many of its variants have a price of their own in the list. */
  pricedVariants: number;
}

/** The products of a list's table, each with its price as a whole. */
export const priceTable: PagedQuery<
  ProductFilter & {priceListId: string},
  PricedProduct
> = {
  name: 'priceTable',
  reads: ['products', 'variants', 'listPrices'],
  async run(reader, {priceListId, ...filter}) {
    const page = await productList.run(reader, filter);
    const ids = JSON.stringify(page.map(({product}) => product.id));
    // The plus keeps SQLite from walking the whole list instead.
    const {rows} = await sql<{
      id: string;
      variants: number;
      data: string | null;
    }>`
      select product_id as id, count(data ->> 'variantId') as variants,
        max(iif(data ->> 'variantId' is null, data, null)) as data
      from json_each(${ids}) cross join list_prices
      where workspace_id = '' and product_id = value and +price_list_id = ${priceListId}
      group by product_id`.execute(reader.db);
    const priced = new Map(rows.map(row => [row.id, row]));
    return page.map(({product, variantCount}) => {
      const {variants = 0, data = null} = priced.get(product.id) ?? {};
      const [listPrice] = parseRows('listPrices', [{data}]);
      return {product, variantCount, listPrice, pricedVariants: variants};
    });
  },
};

async function rowsOf(
  {records}: Reader,
  products: Product[],
  priceListId?: string,
): Promise<Priceable[]> {
  return priceRowsOf(
    records,
    await withVariants(records, products),
    priceListId,
  );
}

/** The rows under the table's opened products. */
export const variantPriceRows: LocalQuery<
  {priceListId: string; productIds: string[]},
  Priceable[]
> = {
  name: 'variantPriceRows',
  reads: priceTable.reads,
  async run(reader, {priceListId, productIds}) {
    const products = await reader.records.get('products', productIds);
    return (await rowsOf(reader, products, priceListId)).filter(
      row => row.variant,
    );
  },
};

/** A product's prices in each live list that has any. */
export const listPricesOfProduct: LocalQuery<
  string,
  Array<{list: PriceList; prices: ListPrice[]}>
> = {
  name: 'listPricesOfProduct',
  reads: ['priceLists', 'listPrices'],
  async run(reader, productId) {
    const all = await reader.records.find('listPrices', 'productId', [
      productId,
    ]);
    const lists = all.length > 0 ? await priceLists.run(reader, null) : [];
    return lists
      .map(list => ({
        list,
        prices: all.filter(each => each.priceListId === list.id),
      }))
      .filter(({list, prices}) => !list.archived && prices.length > 0);
  },
};

/** Whose prices to change: some products', or those of all that match the product list's filter. */
export interface RepricingScope {
  productIds?: string[];
  filter?: ProductFilter;
  /** Their prices in this list, instead of their own. */
  priceListId?: string;
}

/** It follows no change, so that a preview holds still and a run is not slowed by reading it again. */
export const pricesInScope: LocalQuery<
  RepricingScope & {base?: RepricingBase},
  PriceToChange[]
> = {
  name: 'pricesInScope',
  reads: [],
  async run(reader, {productIds, filter, priceListId, base}) {
    const {records} = reader;
    const [list] = await records.get(
      'priceLists',
      priceListId ? [priceListId] : [],
    );
    if (priceListId && !list) {
      return [];
    }
    const products = productIds
      ? sortBy(await records.get('products', productIds), [
          each => sortKey(each.name),
        ])
      : (
          await productList.run(reader, {
            ...filter,
            ...(list && base !== 'standard' && {pricedIn: list.id}),
            ...EVERY_ROW,
          })
        ).map(row => row.product);
    const prices: PriceToChange[][] = [];
    for (const some of chunk(products, PRODUCTS_PER_READ)) {
      prices.push(
        pricesToChange(await rowsOf(reader, some, priceListId), list, base),
      );
    }
    return prices.flat();
  },
};
