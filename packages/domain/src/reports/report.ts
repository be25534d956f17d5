import {exact, sumOf, toAmount, type CalendarDate, type Decimal} from '../core';
import {
  BOOKED_ORDER_STATUSES,
  CHANNELS,
  type Channel,
  type OrderKind,
  type OrderStatus,
} from '../orders';
import {AGEING_BUCKETS, type Ageing, type AgeingBucket} from './ageing';
import type {DateRange} from './ranges';
import {isStandingReturn, type ReturnStatus} from '../returns';

export interface NetAndGross {
  net: Decimal;
  gross: Decimal;
}

export interface ChannelSales extends NetAndGross {
  channel: Channel;
  /** By the return's date. `net` and `gross` are before these. */
  returnedNet: Decimal;
  returnedGross: Decimal;
}

export interface GrossMargin {
  /** Of the lines whose cost is known. */
  net: Decimal;
  cost: Decimal;
  margin: Decimal;
  netWithoutCost: Decimal;
}

export interface Report extends DateRange {
  /** The day that ageing and stock value are for, whatever the range. */
  asOf: CalendarDate;
  /** The channels that sold or took back anything. */
  salesByChannel: ChannelSales[];
  purchases: NetAndGross;
  purchaseReturns: NetAndGross;
  grossMargin: GrossMargin;
  receivables: Ageing;
  payables: Ageing;
  /** What customers have paid, and we have paid suppliers, that settles nothing yet. Deposits are in it. */
  customerCredit: Decimal;
  supplierCredit: Decimal;
  stockValue: Decimal;
  /** The stock that `stockValue` leaves out, since its cost is not known. */
  unitsWithoutCost: Decimal;
}

export interface DailySales {
  date: CalendarDate;
  total: Decimal;
}

export interface OrderSums extends NetAndGross {
  kind: OrderKind;
  status: OrderStatus;
  channel: Channel;
  cost: Decimal;
  netWithoutCost: Decimal;
}

/** Its `cost` is that of what went back into stock. */
export interface ReturnSums extends Omit<OrderSums, 'status'> {
  status: ReturnStatus;
}

export interface DueSum {
  kind: OrderKind;
  bucket: AgeingBucket;
  open: Decimal;
}

export interface StockAtPrice {
  /** Positive stock only. */
  qty: Decimal;
  cost: Decimal | null;
}

/** What a database adds up; `buildReport` decides what counts where. */
export interface ReportSums {
  /** The orders and returns dated within the range. */
  orders: OrderSums[];
  returns: ReturnSums[];
  dues: DueSum[];
  credit: Record<OrderKind, Decimal>;
  stock: StockAtPrice[];
}

export const COSTED_STATUSES: OrderStatus[] = ['shipped', 'invoiced'];

export function totalOf<Key extends string>(
  rows: ReadonlyArray<Record<Key, Decimal>>,
  key: Key,
): Decimal {
  return toAmount(sumOf(rows.map(row => row[key])));
}

export function netAndGross(rows: readonly NetAndGross[]): NetAndGross {
  return {net: totalOf(rows, 'net'), gross: totalOf(rows, 'gross')};
}

export function lessReturns(
  all: NetAndGross,
  returned: NetAndGross,
): NetAndGross {
  return {
    net: toAmount(exact(all.net).minus(returned.net)),
    gross: toAmount(exact(all.gross).minus(returned.gross)),
  };
}

export function returnedOf(channels: readonly ChannelSales[]): NetAndGross {
  return {
    net: totalOf(channels, 'returnedNet'),
    gross: totalOf(channels, 'returnedGross'),
  };
}

function salesOn(
  channel: Channel,
  sales: OrderSums[],
  returns: ReturnSums[],
): ChannelSales[] {
  const sold = sales.filter(sums => sums.channel === channel);
  const back = returns.filter(sums => sums.channel === channel);
  const {net: returnedNet, gross: returnedGross} = netAndGross(back);
  return sold.length + back.length > 0
    ? [{channel, ...netAndGross(sold), returnedNet, returnedGross}]
    : [];
}

function marginOf(orders: OrderSums[], returns: ReturnSums[]): GrossMargin {
  const shipped = orders.filter(sums => COSTED_STATUSES.includes(sums.status));
  const kept = (key: 'net' | 'cost' | 'netWithoutCost'): Decimal =>
    toAmount(exact(totalOf(shipped, key)).minus(totalOf(returns, key)));
  const netWithoutCost = kept('netWithoutCost');
  const net = exact(kept('net')).minus(netWithoutCost);
  // A cancelled order has only the cost of what came back damaged.
  const cancelled = orders.filter(sums => sums.status === 'cancelled');
  const cost = toAmount(exact(kept('cost')).plus(totalOf(cancelled, 'cost')));
  return {
    net: toAmount(net),
    cost,
    margin: toAmount(net.minus(cost)),
    netWithoutCost,
  };
}

/** The margin as a percentage of its net, to one decimal; null with no net. */
export function marginPercent({net, margin}: GrossMargin): number | null {
  return exact(net).gt(0)
    ? exact(margin).times(100).div(net).round(1).toNumber()
    : null;
}

function ageingOf(dues: DueSum[], kind: OrderKind): Ageing {
  const own = dues.filter(due => due.kind === kind);
  return Object.fromEntries(
    AGEING_BUCKETS.map(bucket => [
      bucket,
      totalOf(
        own.filter(due => due.bucket === bucket),
        'open',
      ),
    ]),
  ) as Ageing;
}

export function buildReport(
  {orders, returns, dues, credit, stock}: ReportSums,
  {from, to}: DateRange,
  today: CalendarDate,
): Report {
  const booked = orders.filter(sums =>
    BOOKED_ORDER_STATUSES.includes(sums.status),
  );
  const sales = booked.filter(sums => sums.kind === 'sales');
  const returned = (kind: OrderKind): ReturnSums[] =>
    returns.filter(sums => sums.kind === kind && isStandingReturn(sums));
  return {
    from,
    to,
    asOf: today,
    salesByChannel: CHANNELS.flatMap(channel =>
      salesOn(channel, sales, returned('sales')),
    ),
    purchases: netAndGross(booked.filter(sums => sums.kind === 'purchase')),
    purchaseReturns: netAndGross(returned('purchase')),
    grossMargin: marginOf(
      orders.filter(sums => sums.kind === 'sales'),
      returned('sales'),
    ),
    receivables: ageingOf(dues, 'sales'),
    payables: ageingOf(dues, 'purchase'),
    customerCredit: credit.sales,
    supplierCredit: credit.purchase,
    stockValue: toAmount(
      sumOf(stock.map(held => exact(held.qty).times(held.cost ?? 0))),
    ),
    unitsWithoutCost: sumOf(
      stock.flatMap(held => (held.cost === null ? held.qty : [])),
    ).toFixed(),
  };
}
