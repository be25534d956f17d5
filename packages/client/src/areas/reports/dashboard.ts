import {
  addDays,
  BOOKED_ORDER_STATUSES,
  daysBetween,
  fromCents,
  OPEN_ORDER_STATUSES,
  presetRange,
  type CalendarDate,
  type DailySales,
} from '@erp/domain';
import {textSum} from '@erp/store';
import {keyBy, range} from 'es-toolkit';
import type {LocalQuery, Reader} from '../../database/query';
import {lowStockCount, productList} from '../catalog';
import {openInvoiceSums, type Sums} from '../invoices';

export interface DashboardFigures {
  todaySales: Sums;
  openOrders: Sums;
  unpaidInvoices: Sums;
  lowStock: number;
  hasProducts: boolean;
  /** The last 30 days, oldest first, those without sales included. */
  days: DailySales[];
}

async function salesByDay(
  {db}: Reader,
  today: CalendarDate,
): Promise<Array<DailySales & Sums>> {
  const dates = presetRange('last30Days', today);
  const rows = await db
    .selectFrom('orders')
    .where('kind', '=', 'sales')
    .where('status', 'in', BOOKED_ORDER_STATUSES)
    .where('date', '>=', dates.from)
    .where('date', '<=', dates.to)
    .select([
      'date',
      db.fn.countAll<number>().as('count'),
      textSum('total_cents').as('cents'),
    ])
    .groupBy('date')
    .execute();
  const sold = keyBy(rows, row => row.date ?? '');
  return range(daysBetween(dates.from, dates.to) + 1).map(offset => {
    const date = addDays(dates.from, offset);
    const {count = 0, cents = 0} = sold[date] ?? {};
    return {date, count, total: fromCents(cents)};
  });
}

async function openOrders({db}: Reader): Promise<Sums> {
  const {count, cents} = await db
    .selectFrom('orders')
    .where('kind', '=', 'sales')
    .where('status', 'in', OPEN_ORDER_STATUSES)
    .select([
      db.fn.countAll<number>().as('count'),
      textSum('total_cents').as('cents'),
    ])
    .executeTakeFirstOrThrow();
  return {count, total: fromCents(cents)};
}

/** Takes the workspace's today. Each figure goes through the filter of the list that its card opens. */
export const dashboardFigures: LocalQuery<CalendarDate, DashboardFigures> = {
  name: 'dashboardFigures',
  reads: ['orders', 'invoices', 'products', 'variants'],
  async run(reader, today) {
    const [days, open, unpaidInvoices, lowStock, products] = await Promise.all([
      salesByDay(reader, today),
      openOrders(reader),
      openInvoiceSums.run(reader, {kind: 'sales'}),
      lowStockCount.run(reader, null),
      productList.run(reader, {limit: 1, offset: 0}),
    ]);
    return {
      todaySales: days[days.length - 1] as Sums,
      openOrders: open,
      unpaidInvoices,
      lowStock,
      hasProducts: products.length > 0,
      days,
    };
  },
};
