// The server and the devices work out the same list, each from its own tables.
import {
  addDays,
  BOOKED_ORDER_STATUSES,
  exact,
  isInGroups,
  lastPurchaseOf,
  loadItems,
  reorderLineOf,
  reorderQty,
  SELLING_DAYS,
  sortKey,
  toQuantity,
  USUAL_COVER_DAYS,
  type CalendarDate,
  type GroupFilter,
  type Item,
  type LastPurchase,
  type RecentTrade,
  type ReorderLine,
} from '@erp/domain';
import {chunk, range, sortBy, uniq} from 'es-toolkit';
import {sql, type QueryExecutorProvider} from 'kysely';
import {SqlRecords} from './sql-records';
import {parseRows} from './tables';

const VARIANTS_AT_ONCE = 500;
const ORDERS_AT_ONCE = 100;
const NO_TRADE: RecentTrade = {soldQty: '0', draftQty: '0'};
const IS_BOOKED = sql`status in (${sql.join(BOOKED_ORDER_STATUSES)})`;

export interface ReorderQuestion extends GroupFilter {
  today: CalendarDate;
  days?: number;
}

/** A day at a time, so that a busy month is never in memory at once. */
async function recentTrade(
  db: QueryExecutorProvider,
  workspaceId: string,
  today: CalendarDate,
): Promise<Map<string, RecentTrade>> {
  const trades = new Map<string, RecentTrade>();
  const add = (
    figure: keyof RecentTrade,
    variantId: string | null,
    qty: string,
  ): void => {
    if (variantId) {
      const trade = trades.get(variantId) ?? NO_TRADE;
      const sum = exact(trade[figure]).plus(qty);
      trades.set(variantId, {
        ...trade,
        [figure]: toQuantity(sum.gt(0) ? sum : 0),
      });
    }
  };
  const days = range(SELLING_DAYS).map(back => addDays(today, -back));
  for (const condition of [
    sql`kind = 'purchase' and status = 'draft' and date >= ${days.at(-1)}`,
    ...days.map(day => sql`kind = 'sales' and ${IS_BOOKED} and date = ${day}`),
  ]) {
    const {rows} = await sql<{data: string}>`
      select data from orders where workspace_id = ${workspaceId} and ${condition}`.execute(
      db,
    );
    for (const {kind, lines} of parseRows('orders', rows)) {
      const figure = kind === 'sales' ? 'soldQty' : 'draftQty';
      lines.forEach(line => add(figure, line.variantId, line.qty));
    }
  }
  // What is back on the shelf will sell again, and needs no buying.
  for (const day of days) {
    const {rows} = await sql<{data: string}>`
      select data from returns where workspace_id = ${workspaceId}
        and kind = 'sales' and status = 'issued' and date = ${day}`.execute(db);
    for (const {lines} of parseRows('returns', rows)) {
      lines
        .filter(line => line.restock)
        .forEach(line => add('soldQty', line.variantId, `-${line.qty}`));
    }
  }
  return trades;
}

/** The variants that can be due without having sold lately: those at their level, and the oversold. */
async function lowVariantIds(
  db: QueryExecutorProvider,
  workspaceId: string,
): Promise<string[]> {
  const {rows} = await sql<{id: string}>`
    select variants.id from products cross join variants
    where products.workspace_id = ${workspaceId} and products.archived = 0
      and variants.workspace_id = ${workspaceId} and product_id = products.id
      and stock_milli - reserved_milli <= reorder_level * 1000
      and (reorder_level > 0 or stock_milli < reserved_milli)`.execute(db);
  return rows.map(row => row.id);
}

async function lastPurchases(
  db: QueryExecutorProvider,
  workspaceId: string,
  variantIds: string[],
): Promise<Map<string, LastPurchase>> {
  const orderOf = new Map<string | null, string>();
  for (const some of chunk(variantIds, VARIANTS_AT_ONCE)) {
    const {rows} = await sql<{variant_id: string; order_id: string}>`
      select variant_id, order_id from order_variants links cross join orders
      where links.workspace_id = ${workspaceId} and variant_id in (${sql.join(some)})
        and orders.workspace_id = ${workspaceId} and orders.id = order_id
        and kind = 'purchase' and ${IS_BOOKED}
      order by date, created_at`.execute(db);
    rows.forEach(row => orderOf.set(row.variant_id, row.order_id));
  }
  const records = new SqlRecords(db, workspaceId);
  const found = new Map<string, LastPurchase>();
  for (const ids of chunk(uniq([...orderOf.values()]), ORDERS_AT_ONCE)) {
    const orders = await records.get('orders', ids);
    const suppliers = await records.get(
      'contacts',
      uniq(orders.map(order => order.contactId)),
    );
    const archived = new Set(
      suppliers.flatMap(each => (each.archived ? each.id : [])),
    );
    for (const order of orders) {
      for (const line of order.lines) {
        if (line.variantId && orderOf.get(line.variantId) === order.id) {
          found.set(line.variantId, {
            ...lastPurchaseOf(order, line),
            ...(archived.has(order.contactId) && {supplierId: null}),
          });
        }
      }
    }
  }
  return found;
}

/** What is due to be bought, by product name. */
export async function readReorderLines(
  db: QueryExecutorProvider,
  workspaceId: string,
  {today, days = USUAL_COVER_DAYS, ...groups}: ReorderQuestion,
): Promise<ReorderLine[]> {
  const records = new SqlRecords(db, workspaceId);
  const trades = await recentTrade(db, workspaceId, today);
  const tradeOf = ({variant}: Item): RecentTrade =>
    trades.get(variant.id) ?? NO_TRADE;
  const candidates = uniq([
    ...trades.keys(),
    ...(await lowVariantIds(db, workspaceId)),
  ]);
  const due: Array<{item: Item; name: string}> = [];
  for (const ids of chunk(candidates, VARIANTS_AT_ONCE)) {
    for (const item of (await loadItems(records, ids)).values()) {
      if (
        isInGroups(item.product, groups) &&
        reorderQty(item, tradeOf(item), days) !== '0'
      ) {
        due.push({item, name: sortKey(item.product.name)});
      }
    }
  }
  const items = sortBy(due, [
    'name',
    ({item}) => item.product.id,
    ({item}) => item.variant.position,
  ]).map(({item}) => item);
  const last = await lastPurchases(
    db,
    workspaceId,
    items.map(item => item.variant.id),
  );
  return items.map(item =>
    reorderLineOf(item, tradeOf(item), days, last.get(item.variant.id)),
  );
}
