import {
  addDays,
  BOOKED_ORDER_STATUSES,
  daysBetween,
  exact,
  fromCents,
  OPEN_ORDER_STATUSES,
  presetRange,
  toAmount,
  type CalendarDate,
  type DailySales,
  type DateRange,
  type Decimal,
  type OrderStatus,
} from '@erp/domain';
import {textSum} from '@erp/store';
import {range} from 'es-toolkit';
import {sql} from 'kysely';
import type {LocalQuery, Reader} from '../../database/query';
import {lowStockCount} from '../catalog';
import {openInvoiceSums, type Sums} from '../invoices';
import {orderMatches} from '../orders';
import {returnedByDay} from '../returns';

export interface DashboardFigures {
  /** Less today's returns, as each of `days` is less its own. */
  todaySales: Sums;
  todayReturned: Decimal | null;
  openOrders: Sums;
  unpaidInvoices: Sums;
  lowStock: number;
  /** The last 30 days, oldest first, those without sales included. */
  days: DailySales[];
}

const NO_SALES: Sums = {count: 0, total: fromCents(0)};

/** The sales orders that the Orders list shows for these statuses and dates, added up by `key`. */
async function salesBy(
  {db}: Reader,
  key: 'date' | 'kind',
  statuses: OrderStatus[],
  dates?: DateRange,
): Promise<Map<string | null, Sums>> {
  const rows = await db
    .selectFrom('orders')
    .where(orderMatches({kind: 'sales', ...dates}))
    .where('status', 'in', statuses)
    .select([
      key,
      db.fn.countAll<number>().as('count'),
      textSum('total_cents').as('cents'),
    ])
    // The plus keeps SQLite from choosing a worse index just to save a sort.
    .groupBy(sql`+${sql.ref(key)}`)
    .execute();
  return new Map(
    rows.map(row => [
      row[key],
      {count: row.count, total: fromCents(row.cents)},
    ]),
  );
}

/** Takes the workspace's today. Each figure goes through the filter of the list that its card opens. */
export const dashboardFigures: LocalQuery<CalendarDate, DashboardFigures> = {
  name: 'dashboardFigures',
  reads: ['orders', 'returns', 'invoices', 'products', 'variants'],
  async run(reader, today) {
    const dates = presetRange('last30Days', today);
    const [sold, open, unpaidInvoices, lowStock, returned] = await Promise.all([
      salesBy(reader, 'date', BOOKED_ORDER_STATUSES, dates),
      salesBy(reader, 'kind', OPEN_ORDER_STATUSES),
      openInvoiceSums.run(reader, {kind: 'sales'}),
      lowStockCount.run(reader, null),
      returnedByDay(reader, {kind: 'sales', ...dates}),
    ]);
    function soldOn(date: CalendarDate): Sums {
      const {count, total} = sold.get(date) ?? NO_SALES;
      return {
        count,
        total: toAmount(exact(total).minus(returned.get(date) ?? 0)),
      };
    }
    return {
      todaySales: soldOn(today),
      todayReturned: returned.get(today) ?? null,
      openOrders: open.get('sales') ?? NO_SALES,
      unpaidInvoices,
      lowStock,
      days: range(daysBetween(dates.from, dates.to) + 1)
        .map(offset => addDays(dates.from, offset))
        .map(date => ({date, total: soldOn(date).total})),
    };
  },
};
