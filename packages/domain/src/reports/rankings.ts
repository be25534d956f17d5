// Best sellers and dead stock: figures of variants, added up by what they have in common.
import type Big from 'big.js';
import {
  groupKey,
  isInGroups,
  itemName,
  salePriceOf,
  unitCostOf,
  type GroupFilter,
  type Item,
} from '../catalog';
import {
  exact,
  field,
  PLACES,
  searchKey,
  sortKey,
  toAmount,
  toQuantity,
  withoutVat,
  ZERO,
  type CalendarDate,
  type Decimal,
} from '../core';
import type {CostBearing} from '../orders';
import {dateRangeSchema} from './ranges';

export const RANKED_BY = [
  'product',
  'size',
  'colour',
  'variant',
  'category',
  'brand',
] as const;
export type RankedBy = (typeof RANKED_BY)[number];

export const BEST_SELLER_SORTS = ['net', 'qty', 'margin'] as const;
export type RankingSort = (typeof BEST_SELLER_SORTS)[number] | 'cost';
export const MOST_RANKED = 1000;

const rankingFields = {
  by: field.choice(RANKED_BY).default('product'),
  category: field.text().nullable(),
  brand: field.text().nullable(),
  productId: field.id().nullable(),
  limit: field.wholeNumber(1, MOST_RANKED).default(50),
};

export const bestSellersSchema = dateRangeSchema.shape({
  ...rankingFields,
  sort: field.choice(BEST_SELLER_SORTS).default('net'),
});

export const deadStockSchema = field.shape({
  ...rankingFields,
  days: field.wholeNumber(1, 3650).default(90),
  /** Also the products that were added within those days. */
  withNew: field.queryFlag(),
});

export interface RankingQuery extends GroupFilter {
  by: RankedBy;
  productId?: string | null;
  sort: RankingSort;
  limit: number;
}

export interface RankedFigures {
  qty: Decimal;
  /** Without VAT. For dead stock, what it would bring at today's prices. */
  net: Decimal;
  cost: Decimal;
  /** Of the goods whose cost is known. */
  margin: Decimal;
  netWithoutCost: Decimal;
}

export interface RankedRow extends RankedFigures {
  /** Null gathers the goods that have no size, colour, category or brand. */
  name: string | null;
  /** These two are set where the row is one product, or one variant. */
  productId?: string;
  variantId?: string;
  /** On such a row of dead stock. Null if it has never sold. */
  lastSoldOn?: CalendarDate | null;
}

export interface Ranking {
  rows: RankedRow[];
  /** Of all rows, those past the limit too. */
  rowCount: number;
  total: RankedFigures;
}

type Sums = Record<Exclude<keyof RankedFigures, 'margin'>, Big>;

const NOTHING: Sums = {qty: ZERO, net: ZERO, cost: ZERO, netWithoutCost: ZERO};

function added(sums: Sums, more: Sums): Sums {
  return {
    qty: sums.qty.plus(more.qty),
    net: sums.net.plus(more.net),
    cost: sums.cost.plus(more.cost),
    netWithoutCost: sums.netWithoutCost.plus(more.netWithoutCost),
  };
}

const marginIn = ({net, netWithoutCost, cost}: Sums): Big =>
  net.minus(netWithoutCost).minus(cost);

function figuresOf(sums: Sums): RankedFigures {
  return {
    qty: toQuantity(sums.qty),
    net: toAmount(sums.net),
    cost: toAmount(sums.cost),
    margin: toAmount(marginIn(sums)),
    netWithoutCost: toAmount(sums.netWithoutCost),
  };
}

type SoldLine = CostBearing & {restock?: boolean};

/** What each variant has sold, less what came back. */
export class VariantSales {
  readonly byVariant = new Map<string, Sums>();

  /** A shipped order counts with 1, and a return with -1. */
  add({lines}: {lines: SoldLine[]}, sign: 1 | -1): void {
    // A document's cost is rounded once, so each line takes its step of the rounded running sum.
    let running = ZERO;
    for (const {
      variantId,
      qty,
      lineNet,
      unitCost,
      isLost,
      restock = true,
    } of lines) {
      const before = running.round(PLACES.amount);
      if (unitCost && restock) {
        running = running.plus(exact(qty).times(unitCost));
      }
      if (variantId) {
        const net = exact(lineNet).times(sign);
        this.byVariant.set(
          variantId,
          added(this.byVariant.get(variantId) ?? NOTHING, {
            qty: isLost ? ZERO : exact(qty).times(sign),
            net,
            cost: running.round(PLACES.amount).minus(before).times(sign),
            netWithoutCost: unitCost ? ZERO : net,
          }),
        );
      }
    }
  }

  of({variant}: Item): Sums {
    return this.byVariant.get(variant.id) ?? NOTHING;
  }
}

/** What a variant's stock cost, and what it would sell for. */
export function heldSums(item: Item): Sums {
  const {product, variant} = item;
  const qty = exact(variant.stockQty);
  const amount = qty.times(salePriceOf(item));
  const net = exact(
    toAmount(
      product.pricesIncludeVat ? withoutVat(amount, product.vatRate) : amount,
    ),
  );
  const unitCost = unitCostOf(item);
  return {
    qty,
    net,
    cost: qty.times(unitCost ?? 0).round(PLACES.amount),
    netWithoutCost: unitCost ? ZERO : net,
  };
}

const OPTION_NAMES = {
  size: /\b(sizes?|beden\w*|numara\w*|no|boy|boyut\w*|eba[td]\w*|olcu\w*|yas)\b/,
  colour: /\b(colou?rs?|ren[kg]\w*)\b/,
};

function nameIn(by: RankedBy, item: Item): string | null {
  switch (by) {
    case 'product':
      return item.product.name;
    case 'variant':
      return itemName(item);
    case 'size':
    case 'colour':
      return (
        Object.entries(item.variant.options).find(([option]) =>
          OPTION_NAMES[by].test(searchKey(option)),
        )?.[1] ?? null
      );
    default:
      return item.product[by];
  }
}

interface Group extends Pick<RankedRow, 'name' | 'productId' | 'variantId'> {
  sums: Sums;
}

export class RankingTally {
  private readonly groups = new Map<string | null, Group>();

  constructor(private readonly query: RankingQuery) {}

  add(item: Item, sums: Sums): void {
    const {product, variant} = item;
    const {by, productId: wantedId} = this.query;
    if (
      !isInGroups(product, this.query) ||
      (wantedId && wantedId !== product.id)
    ) {
      return;
    }
    const name = nameIn(by, item);
    const variantId = by === 'variant' ? variant.id : undefined;
    const productId = variantId || by === 'product' ? product.id : undefined;
    const key = variantId ?? productId ?? groupKey(name);
    const group = this.groups.get(key) ?? {
      name,
      productId,
      variantId,
      sums: NOTHING,
    };
    group.sums = added(group.sums, sums);
    this.groups.set(key, group);
  }

  /** The highest first; then the larger quantity, and then by name. */
  ranking(): Ranking {
    const {sort, limit} = this.query;
    const groups = [...this.groups.values()];
    const rows = groups
      .map(group => ({
        group,
        figure: sort === 'margin' ? marginIn(group.sums) : group.sums[sort],
        name: sortKey(group.name ?? ''),
      }))
      .sort(
        (one, other) =>
          other.figure.cmp(one.figure) ||
          other.group.sums.qty.cmp(one.group.sums.qty) ||
          (one.name < other.name ? -1 : 1),
      )
      .slice(0, limit)
      .map(({group: {sums, ...row}}) => ({...row, ...figuresOf(sums)}));
    const total = groups.reduce((all, {sums}) => added(all, sums), NOTHING);
    return {rows, rowCount: groups.length, total: figuresOf(total)};
  }
}
