import {passShortages} from '../catalog';
import {defineCommand, field} from '../core';
import {needsLine} from './edit-order';
import type {Order} from './order';
import {openOrder, recordStep} from './load-and-save';
import {hasReached, movedSameGoods, overrideRemedy} from './order-queueing';
import {BOOKED_ORDER_STATUSES} from './order-states';
import {moveGoods, onHandShortages, refuseHugeStock} from './order-stock';
import {moveReservation, NOTHING_RESERVED} from './reservation';
import {stepFields} from './step-fields';

export const confirmOrder = defineCommand({
  summary: 'Confirm a draft; a sales order reserves its stock',
  method: 'POST',
  path: '/orders/:id/confirm',
  collection: 'orders',
  permissions: ['salesOrders', 'purchases'],
  schema: field.shape(stepFields),
  async run(context, input): Promise<Order> {
    const order = await openOrder(context, input, 'confirm');
    if (order.lines.length === 0) {
      throw needsLine();
    }
    const reserved =
      order.kind === 'sales'
        ? await moveReservation(context, NOTHING_RESERVED, order.lines, input)
        : undefined;
    const edits = {status: 'confirmed' as const, ...reserved?.edits};
    return recordStep(
      context,
      order,
      'confirmed',
      edits,
      reserved?.tookOverride,
    );
  },
  queue: {
    title: {en: 'Order confirmation', tr: 'Sipariş onayı'},
    effect: 'step',
    isDone: hasReached(...BOOKED_ORDER_STATUSES),
    remedies: overrideRemedy,
  },
});

export const receiveOrder = defineCommand({
  summary: "Receive a purchase order's goods into stock",
  method: 'POST',
  path: '/orders/:id/receive',
  collection: 'orders',
  permissions: ['purchases'],
  schema: field.shape(stepFields),
  async run(context, input): Promise<Order> {
    const order = await openOrder(context, input, 'receive');
    await refuseHugeStock(context, order.lines);
    await moveGoods(context, order, order.lines, 'in', 'purchase', input.at);
    return recordStep(context, order, 'received', {status: 'received'});
  },
  queue: {
    title: {en: 'Goods receipt', tr: 'Mal kabulü'},
    effect: 'step',
    isDone: movedSameGoods,
  },
});

export type CancelEffect = 'none' | 'release' | 'restock' | 'unstock';

/** What cancelling the order would do to stock. */
export function cancelEffectOf({kind, status}: Order): CancelEffect {
  if (status === 'confirmed' && kind === 'sales') {
    return 'release';
  }
  if (status === 'shipped') {
    return 'restock';
  }
  return status === 'received' ? 'unstock' : 'none';
}

export const cancelOrder = defineCommand({
  summary: 'Cancel an order, releasing its reservation or returning its goods',
  method: 'POST',
  path: '/orders/:id/cancel',
  collection: 'orders',
  permissions: ['salesOrders', 'purchases'],
  schema: field.shape(stepFields),
  async run(context, input): Promise<Order> {
    const order = await openOrder(context, input, 'cancel');
    const effect = cancelEffectOf(order);
    let override = false;
    if (effect === 'release') {
      await moveReservation(context, order, []);
    } else if (effect === 'restock') {
      await moveGoods(context, order, order.lines, 'in', 'return', input.at);
    } else if (effect === 'unstock') {
      const shortages = await onHandShortages(context, order.lines, input.at);
      override = await passShortages(context, shortages, input);
      await moveGoods(context, order, order.lines, 'out', 'return', input.at);
    }
    const edits = {status: 'cancelled' as const, needsMapping: false};
    return recordStep(context, order, 'cancelled', edits, override);
  },
  queue: {
    title: {en: 'Order cancellation', tr: 'Sipariş iptali'},
    effect: 'step',
    isDone: hasReached('cancelled'),
    remedies: overrideRemedy,
  },
});
