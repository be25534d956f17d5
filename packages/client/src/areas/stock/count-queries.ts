import {
  countLineId,
  fromCents,
  fromScaled,
  loadItems,
  PLACES,
  toQuantity,
  withShortBarcodes,
  type CountLine,
  type CountTotals,
  type Item,
  type StockCount,
} from '@erp/domain';
import {parseRows} from '@erp/store';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import type {LocalQuery, PagedQuery, Reader} from '../../database/query';
import {containsTerm, everyTerm} from '../../database/search';
import {productInGroups, productMatches} from '../catalog';

export type CountScope = Pick<StockCount, 'id' | 'category' | 'brand'>;

/** Open counts first, then the latest. */
export const stockCountList: PagedQuery<object, StockCount> = {
  name: 'stockCountList',
  reads: ['stockCounts'],
  async run({db}, {limit, offset}) {
    const {rows} = await sql<{data: string}>`
      select data from stock_counts where data is not null
      order by status = 'open' desc, created_at desc, id
      limit ${limit} offset ${offset}`.execute(db);
    return parseRows('stockCounts', rows);
  },
};

const countedLinesOf = (countId: string): RawBuilder<unknown> =>
  sql`count_lines where workspace_id = '' and count_id = ${countId} and counted_milli is not null`;

export interface CountProgress extends CountTotals {
  /** Lines whose goods moved while they were being counted. */
  movedLines: number;
}

export const countProgress: LocalQuery<string, CountProgress> = {
  name: 'countProgress',
  reads: ['countLines'],
  async run({db}, countId) {
    const {rows} = await sql<Record<keyof CountProgress, number>>`
      select count(*) as countedLines, total(counted_milli) as countedUnits,
        total(difference_milli <> 0) as differingLines,
        total(max(value_cents, 0)) as surplusValue,
        total(max(-value_cents, 0)) as missingValue,
        total(difference_milli <> 0 and value_cents is null) as linesWithoutCost,
        total(moved_meanwhile) as movedLines
      from ${countedLinesOf(countId)}`.execute(db);
    const sums = rows[0] as (typeof rows)[number];
    return {
      ...sums,
      countedUnits: toQuantity(fromScaled(sums.countedUnits, PLACES.quantity)),
      surplusValue: fromCents(sums.surplusValue),
      missingValue: fromCents(sums.missingValue),
    };
  },
};

/** Every variant, with `product_list` outermost so that they come in the order of its index. */
const VARIANTS = sql`product_list cross join variant_list where product_id = product_list.id`;
const BY_NAME = sql`order by product_list.archived, sort_key, product_list.id, position`;
const HAS_STOCK = sql<SqlBool>`(select stock_milli from variants where id = variant_list.id) <> 0`;

/** In the count's category and brand, and not counted. What is archived belongs only while it has stock. */
function isUncounted({id, ...groups}: CountScope): RawBuilder<SqlBool> {
  return sql`${productInGroups('product_list.id', groups)}
    and (product_list.archived + variant_list.archived = 0 or ${HAS_STOCK})
    and not exists (select 1 from count_lines where workspace_id = ''
      and id = ${countLineId(id, '')} || variant_list.id and counted_milli is not null)`;
}

/** The ids of the variants that are not counted, and whose stock is not 0. */
export const uncountedStock: LocalQuery<CountScope, string[]> = {
  name: 'uncountedStock',
  reads: ['countLines', 'products', 'variants'],
  async run({db}, scope) {
    const {rows} = await sql<{id: string}>`
      select variant_list.id from ${VARIANTS} and ${isUncounted(scope)} and ${HAS_STOCK}`.execute(
      db,
    );
    return rows.map(row => row.id);
  },
};

/** `counted` has the latest first, and `differing` what costs most, with whatever needs a recount. */
export type CountView = 'counted' | 'differing' | 'uncounted';

export interface CountFilter {
  scope: CountScope;
  view: CountView;
  /** Finds any variant, whatever the view and scope. */
  search?: string;
}

export interface CountRow {
  variantId: string;
  /** Undefined once the variant is deleted. */
  item: Item | undefined;
  line: CountLine | undefined;
}

async function matching(
  db: Reader['db'],
  search: string,
): Promise<RawBuilder<SqlBool>> {
  const ownTexts = everyTerm(
    withShortBarcodes(search),
    term =>
      sql`${containsTerm('product_list', term)} or ${containsTerm('variant_list', term)}`,
  );
  return sql`${ownTexts} and product_list.key in (
    select key from product_list where ${await productMatches(db, search)})`;
}

async function variantIdsOf(
  db: Reader['db'],
  {scope, view, search = ''}: CountFilter,
): Promise<RawBuilder<unknown>> {
  if (search.trim() || view === 'uncounted') {
    const test = search.trim()
      ? await matching(db, search)
      : isUncounted(scope);
    return sql`select variant_list.id from ${VARIANTS} and ${test} ${BY_NAME}`;
  }
  const counted = sql`select substr(id, ${countLineId(scope.id, '').length + 1}) as id
    from ${countedLinesOf(scope.id)}`;
  return view === 'counted'
    ? sql`${counted} order by at desc`
    : sql`${counted} and (difference_milli <> 0 or moved_meanwhile = 1)
        order by moved_meanwhile desc, abs(value_cents) desc, abs(difference_milli) desc, at`;
}

export const countRows: PagedQuery<CountFilter, CountRow> = {
  name: 'countRows',
  reads: ['countLines', 'products', 'variants'],
  async run({db, records}, {limit, offset, ...filter}) {
    const {rows} = await sql<{id: string}>`
      ${await variantIdsOf(db, filter)} limit ${limit} offset ${offset}`.execute(
      db,
    );
    const ids = rows.map(row => row.id);
    const [items, lines] = await Promise.all([
      loadItems(records, ids),
      records.get(
        'countLines',
        ids.map(id => countLineId(filter.scope.id, id)),
      ),
    ]);
    const counted = lines.filter(line => line.countedQty !== null);
    const lineOf = new Map(counted.map(line => [line.variantId, line]));
    return ids.map(id => ({
      variantId: id,
      item: items.get(id),
      line: lineOf.get(id),
    }));
  },
};
