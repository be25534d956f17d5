import {
  addDays,
  BOOKED_ORDER_STATUSES,
  daysBetween,
  fromCents,
  OPEN_ORDER_STATUSES,
  presetRange,
  totalOf,
  type CalendarDate,
  type DailySales,
  type DateRange,
  type OrderStatus,
} from '@erp/domain';
import {textSum} from '@erp/store';
import {range, sumBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {LocalQuery, Reader} from '../../database/query';
import {lowStockCount, productList} from '../catalog';
import {openInvoiceSums, type Sums} from '../invoices';
import {orderMatches} from '../orders';

export interface DashboardFigures {
  todaySales: Sums;
  openOrders: Sums;
  unpaidInvoices: Sums;
  lowStock: number;
  hasProducts: boolean;
  /** The last 30 days, oldest first, those without sales included. */
  days: DailySales[];
}

/** The sales orders that the Orders list shows for these statuses and dates, added up by day. */
async function sumsByDay(
  {db}: Reader,
  statuses: OrderStatus[],
  dates?: DateRange,
): Promise<Array<DailySales & Sums>> {
  const rows = await db
    .selectFrom('orders')
    .where(orderMatches({kind: 'sales', ...dates}))
    .where('status', 'in', statuses)
    .select([
      sql<CalendarDate>`date`.as('date'),
      db.fn.countAll<number>().as('count'),
      textSum('total_cents').as('cents'),
    ])
    // The plus keeps SQLite from walking every order by date, just to save a sort.
    .groupBy(sql`+date`)
    .execute();
  return rows.map(({cents, ...day}) => ({...day, total: fromCents(cents)}));
}

function together(days: Sums[]): Sums {
  return {count: sumBy(days, day => day.count), total: totalOf(days, 'total')};
}

/** Takes the workspace's today. Each figure goes through the filter of the list that its card opens. */
export const dashboardFigures: LocalQuery<CalendarDate, DashboardFigures> = {
  name: 'dashboardFigures',
  reads: ['orders', 'invoices', 'products', 'variants'],
  async run(reader, today) {
    const dates = presetRange('last30Days', today);
    const [sold, open, unpaidInvoices, lowStock, products] = await Promise.all([
      sumsByDay(reader, BOOKED_ORDER_STATUSES, dates),
      sumsByDay(reader, OPEN_ORDER_STATUSES),
      openInvoiceSums.run(reader, {kind: 'sales'}),
      lowStockCount.run(reader, null),
      productList.run(reader, {limit: 1, offset: 0}),
    ]);
    const soldOn = (date: CalendarDate): Sums =>
      together(sold.filter(day => day.date === date));
    return {
      todaySales: soldOn(today),
      openOrders: together(open),
      unpaidInvoices,
      lowStock,
      hasProducts: products.length > 0,
      days: range(daysBetween(dates.from, dates.to) + 1)
        .map(offset => addDays(dates.from, offset))
        .map(date => ({date, total: soldOn(date).total})),
    };
  },
};
