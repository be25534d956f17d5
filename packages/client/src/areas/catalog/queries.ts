import {
  fromScaled,
  isLive,
  loadItems,
  PLACES,
  toPrice,
  toQuantity,
  variantsWithCode,
  withShortBarcodes,
  type Decimal,
  type GroupFilter,
  type Item,
  type Product,
} from '@erp/domain';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {readSort, sortTerms, type Sort} from '../../database/list-order';
import type {LocalQuery, PagedQuery, Reader} from '../../database/query';
import {
  containsTerm,
  everyTerm,
  hasTerm,
  rareTerms,
} from '../../database/search';
import {productInGroups} from './group-queries';

const SORT_COLUMNS = {
  name: 'sort_key',
  price: 'lowest_price',
  stock: 'available_milli',
};

export interface ProductFilter extends GroupFilter {
  /** By name unless given. */
  sort?: Sort<keyof typeof SORT_COLUMNS>;
  search?: string;
  lowStock?: boolean;
  archived?: boolean;
  /** The id of a price list that prices the product, or one of its variants. */
  pricedIn?: string;
}

export interface ProductSummary {
  product: Product;
  variantCount: number;
  lowestPrice: Decimal;
  highestPrice: Decimal;
  available: Decimal;
  isLow: boolean;
  /** It has changes that the server has not taken yet. */
  pending: boolean;
}

const MANY_VARIANTS = 1000;

/** Whether a row of `product_list` has each typed word in its own texts or in a variant's. */
export async function productMatches(
  db: Reader['db'],
  typed = '',
): Promise<RawBuilder<SqlBool>> {
  const search = withShortBarcodes(typed);
  const rare = await rareTerms(db, 'variant_list', search, MANY_VARIANTS);
  return everyTerm(search, term =>
    rare.has(term)
      ? sql`${hasTerm('product_list', term)} or id in (
          select product_id from variant_list where ${hasTerm('variant_list', term)})`
      : sql`${containsTerm('product_list', term)} or exists (
          select 1 from variant_list where product_id = product_list.id
            and ${containsTerm('variant_list', term)})`,
  );
}

export const productList: PagedQuery<ProductFilter, ProductSummary> = {
  name: 'productList',
  reads: ['products', 'variants', 'queue'],
  async run(
    {db},
    {
      search,
      lowStock = false,
      archived = false,
      sort = 'name',
      pricedIn,
      limit,
      offset,
      ...groups
    },
  ) {
    const rows = await db
      .selectFrom('product_list')
      .selectAll()
      .select(
        sql<string>`(select data from products where id = product_list.id)`.as(
          'data',
        ),
      )
      .select(
        sql<number>`exists (select 1 from shadows where shadows.id = product_list.id)`.as(
          'pending',
        ),
      )
      .where('archived', '=', Number(archived))
      .$if(lowStock, query => query.where('is_low', '=', 1))
      .where(productInGroups('id', groups))
      .$if(!!pricedIn, query =>
        query.where(sql<SqlBool>`exists (select 1 from list_prices
          where workspace_id = '' and product_id = product_list.id and +price_list_id = ${pricedIn})`),
      )
      .where(await productMatches(db, search))
      .orderBy(sortTerms(sort, [SORT_COLUMNS[readSort(sort).by], 'id']))
      .limit(limit)
      .offset(offset)
      .execute();
    return rows.map(row => ({
      product: JSON.parse(row.data) as Product,
      variantCount: row.variant_count,
      lowestPrice: toPrice(fromScaled(row.lowest_price, PLACES.price)),
      highestPrice: toPrice(fromScaled(row.highest_price, PLACES.price)),
      available: toQuantity(fromScaled(row.available_milli, PLACES.quantity)),
      isLow: row.is_low === 1,
      pending: row.pending === 1,
    }));
  },
};

/** How many products the list has, and their live variants. A search is not counted, since it must stay quick. */
export const productCounts: LocalQuery<
  Omit<ProductFilter, 'search'>,
  {count: number; variants: number}
> = {
  name: 'productCounts',
  reads: ['products', 'variants'],
  run: ({db}, {lowStock = false, archived = false, ...groups}) =>
    db
      .selectFrom('product_list')
      .select([
        db.fn.countAll<number>().as('count'),
        sql<number>`total(variant_count)`.as('variants'),
      ])
      .where('archived', '=', Number(archived))
      .$if(lowStock, query => query.where('is_low', '=', 1))
      .where(productInGroups('id', groups))
      .executeTakeFirstOrThrow(),
};

/** The length of the list with `lowStock`. */
export const lowStockCount: LocalQuery<null, number> = {
  name: 'lowStockCount',
  reads: ['products', 'variants'],
  async run({db}) {
    const {count} = await db
      .selectFrom('product_list')
      .select(db.fn.countAll<number>().as('count'))
      .where('is_low', '=', 1)
      .executeTakeFirstOrThrow();
    return count;
  },
};

/** The items of those variant ids that exist, by variant id. */
export const itemsById: LocalQuery<string[], Record<string, Item>> = {
  name: 'itemsById',
  reads: ['products', 'variants'],
  run: async ({records}, ids) =>
    Object.fromEntries(await loadItems(records, ids)),
};

/** The item with this barcode or, failing that, SKU. An archived one comes last. */
export const itemByCode: LocalQuery<string, Item | null> = {
  name: 'itemByCode',
  reads: ['products', 'variants'],
  async run({records}, code) {
    const ids = (await variantsWithCode(records, code)).map(
      variant => variant.id,
    );
    const items = await loadItems(records, ids);
    const found = ids.flatMap(id => items.get(id) ?? []);
    return found.find(isLive) ?? found[0] ?? null;
  },
};
