import {
  exact,
  sumOf,
  toAmount,
  toQuantity,
  type Decimal,
  type Instant,
  type Versioned,
} from '../core';
import type {CountLine} from './count-line';

export type CountStatus = 'open' | 'posted' | 'cancelled';

export interface CountTotals {
  countedLines: number;
  countedUnits: Decimal;
  differingLines: number;
  /** What was found beyond the books, and what is missing, at cost. Neither is negative. */
  surplusValue: Decimal;
  missingValue: Decimal;
  /** Differences that those values leave out. */
  linesWithoutCost: number;
}

/** Its lines are records of their own, so that a scan stores and sends one. */
export interface StockCount extends Versioned {
  name: string;
  /** What there is to count. Null is any. */
  category: string | null;
  brand: string | null;
  status: CountStatus;
  posting: {at: Instant; userName: string; totals: CountTotals} | null;
  /** Once posted: the count that is opened if a device reports late. */
  followUpId: string | null;
  /** On such a count: the one that its lines came too late for. */
  followUpOf: string | null;
}

export function countTotalsOf(lines: readonly CountLine[]): CountTotals {
  const counted = lines.flatMap(line => line.countedQty ?? []);
  const differing = lines.filter(line => !exact(line.difference).eq(0));
  const values = differing.flatMap(({value}) => (value ? exact(value) : []));
  return {
    countedLines: counted.length,
    countedUnits: toQuantity(sumOf(counted)),
    differingLines: differing.length,
    surplusValue: toAmount(sumOf(values.filter(value => value.gt(0)))),
    missingValue: toAmount(sumOf(values.filter(value => value.lt(0))).abs()),
    linesWithoutCost: differing.length - values.length,
  };
}

/** By how much the count changes the value of stock. */
export function netValueOf({surplusValue, missingValue}: CountTotals): Decimal {
  return toAmount(exact(surplusValue).minus(missingValue));
}
