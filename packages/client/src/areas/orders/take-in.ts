import {
  followEntry,
  followShipment,
  orderObstacle,
  toEntry,
  toEntryInput,
  type Order,
} from '@erp/domain';
import {isEqual} from 'es-toolkit';
import type {EditingState} from './editing-state';

function goodsAreFixed(order: Order): boolean {
  return orderObstacle(order, 'edit') !== null;
}

function contentOf(order: Order): unknown {
  return [order.status, toEntryInput(order)];
}

/** What changes in the editor when it finds its order stored like this. */
export function takeIn(
  {order: was, entry, phase, takenIn}: EditingState,
  order: Order | undefined,
): Partial<EditingState> {
  if (!order) {
    return {phase: was || phase !== 'open' ? 'gone' : 'open'};
  }
  if (!was) {
    return {order, kind: order.kind, entry: toEntry(order), phase: 'open'};
  }
  if (isEqual(contentOf(was), contentOf(order))) {
    return {order, phase: 'open'};
  }
  const hasJustClosed = !goodsAreFixed(was) && goodsAreFixed(order);
  return {
    ...(hasJustClosed
      ? followShipment(toEntry(was), entry, order)
      : {entry: followEntry(toEntry(was), entry, toEntry(order))}),
    order,
    phase: 'open',
    takenIn: takenIn + 1,
    changedBy: order.timeline[order.timeline.length - 1]?.userName ?? null,
  };
}
