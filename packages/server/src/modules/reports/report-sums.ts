import {
  ageingEdges,
  fromCents,
  fromScaled,
  OLDEST_BUCKET,
  PLACES,
  type CalendarDate,
  type DateRange,
  type DueSum,
  type OrderSums,
  type ReportSums,
  type ReturnSums,
  type StockAtPrice,
} from '@erp/domain';
import {textSum} from '@erp/store';
import {sql} from 'kysely';
import type {Db} from '../../platform';

async function documentSums<Sums extends OrderSums | ReturnSums>(
  db: Db,
  table: 'orders' | 'returns',
  workspaceId: string,
  {from, to}: DateRange,
): Promise<Sums[]> {
  const {rows} = await sql<Sums>`
    select kind, status, channel,
      ${textSum('net_cents')} as net, ${textSum('total_cents')} as gross,
      ${textSum('cost_cents')} as cost,
      ${textSum('uncosted_cents')} as "netWithoutCost"
    from ${sql.table(table)}
    where workspace_id = ${workspaceId} and date between ${from} and ${to}
    group by kind, status, channel`.execute(db);
  return rows.map(row => ({
    ...row,
    net: fromCents(row.net),
    gross: fromCents(row.gross),
    cost: fromCents(row.cost),
    netWithoutCost: fromCents(row.netWithoutCost),
  }));
}

async function dueSums(
  db: Db,
  workspaceId: string,
  today: CalendarDate,
): Promise<DueSum[]> {
  const fits = ageingEdges(today).map(
    ({bucket, dueFrom}) =>
      sql`when due_date >= ${dueFrom} then ${sql.lit(bucket)}`,
  );
  const {rows} = await sql<DueSum>`
    select kind, ${textSum('open_cents')} as open,
      case ${sql.join(fits, sql` `)} else ${sql.lit(OLDEST_BUCKET)} end as bucket
    from (
      select kind, due_date, open_cents from invoices
      where workspace_id = ${workspaceId} and is_past = 0 and open_cents > 0
      union all
      select kind, date, open_cents from account_entries
      where workspace_id = ${workspaceId} and open_key is not null
    ) as items
    group by kind, bucket`.execute(db);
  return rows.map(row => ({...row, open: fromCents(row.open)}));
}

async function creditSums(
  db: Db,
  workspaceId: string,
): Promise<ReportSums['credit']> {
  const {rows} = await sql<{kind: string; cents: string}>`
    select kind, ${textSum('credit_cents')} as cents from account_entries
    where workspace_id = ${workspaceId} and credit_key is not null
    group by kind`.execute(db);
  const of = (kind: string): string =>
    fromCents(rows.find(row => row.kind === kind)?.cents ?? 0);
  return {sales: of('sales'), purchase: of('purchase')};
}

/** Quantity times price can pass 64 bits, so the multiplying is left to the domain. */
async function stockByPrice(
  db: Db,
  workspaceId: string,
): Promise<StockAtPrice[]> {
  // Product by product, which reads variants in the order in which they are stored.
  const {rows} = await sql<{cost: number | null; qty: string}>`
    select coalesce(average_cost_scaled, purchase_price_scaled) as cost,
      ${textSum('held.qty')} as qty
    from (
      select product_id, average_cost_scaled, sum(stock_milli) as qty from variants
      where workspace_id = ${workspaceId} and product_id is not null and stock_milli > 0
      group by product_id, average_cost_scaled
    ) as held cross join products
    where workspace_id = ${workspaceId} and id = held.product_id
    group by 1`.execute(db);
  return rows.map(({qty, cost}) => ({
    qty: fromScaled(qty, PLACES.quantity).toFixed(),
    cost: cost === null ? null : fromScaled(cost, PLACES.price).toFixed(),
  }));
}

/** Reads only the range's orders and the invoices still open, however long the history is. */
export async function readReportSums(
  db: Db,
  workspaceId: string,
  range: DateRange,
  today: CalendarDate,
): Promise<ReportSums> {
  const [orders, returns, dues, credit, stock] = await Promise.all([
    documentSums<OrderSums>(db, 'orders', workspaceId, range),
    documentSums<ReturnSums>(db, 'returns', workspaceId, range),
    dueSums(db, workspaceId, today),
    creditSums(db, workspaceId),
    stockByPrice(db, workspaceId),
  ]);
  return {orders, returns, dues, credit, stock};
}
