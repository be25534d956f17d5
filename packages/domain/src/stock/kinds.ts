import {clamp} from 'es-toolkit';
import {kindOf, PLACES, toCents, toScaled, TOTAL_LIMIT} from '../core';
import type {CountLine} from './count-line';
import type {StockCount} from './stock-count';

const MOST_CENTS = toCents(TOTAL_LIMIT);

export const stockCounts = kindOf<StockCount>()({
  route: '/stock-counts',
  onDevices: true,
  texts: {status: count => count.status, createdAt: count => count.createdAt},
});

export const countLines = kindOf<CountLine>()({
  onDevices: true,
  texts: {countId: line => line.countId, at: line => line.at},
  numbers: {
    countedMilli: ({countedQty}) =>
      countedQty === null ? null : toScaled(countedQty, PLACES.quantity),
    differenceMilli: line => toScaled(line.difference, PLACES.quantity),
    // Quantity times cost can pass 64 bits.
    valueCents: ({value}) =>
      value === null ? null : clamp(toCents(value), -MOST_CENTS, MOST_CENTS),
    movedMeanwhile: line => Number(line.movedMeanwhile),
  },
  serverIndexes: {by_count: '(workspace_id, count_id, seq)'},
  // Each scan adds up the count anew, from this alone.
  deviceIndexes: {
    by_count:
      '(workspace_id, count_id, at, counted_milli, difference_milli, value_cents, moved_meanwhile)',
  },
});
