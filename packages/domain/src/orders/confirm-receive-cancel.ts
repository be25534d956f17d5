import type {InferType} from 'yup';
import {passShortages} from '../catalog';
import {defineCommand, field, type RuleContext} from '../core';
import {creditFields, passCreditLimit} from './credit-limit';
import {needsLine} from './edit-order';
import type {Order} from './order';
import {openOrder, recordStep} from './load-and-save';
import {moveGoodsAtCost} from './order-cost';
import {
  hasReached,
  movedSameGoods,
  overrideRemedy,
  withTheirBackorder,
} from './order-queueing';
import {BOOKED_ORDER_STATUSES} from './order-states';
import {moveIncoming, onHandShortages, refuseHugeStock} from './order-stock';
import {moveReservation, NOTHING_RESERVED} from './reservation';
import {
  deliverySchema,
  pinBackorder,
  splitOffRest,
  splitShipment,
} from './ship-order';
import {stepFields} from './step-fields';

export const confirmFields = {...stepFields, ...creditFields};
const confirmSchema = field.shape(confirmFields);

/** An order that is paid for adds no debt, so it passes even a credit limit that is passed already. */
export async function confirmDraft(
  context: RuleContext,
  input: InferType<typeof confirmSchema>,
  {isPaidFor = false} = {},
): Promise<Order> {
  const order = await openOrder(context, input, 'confirm');
  if (order.lines.length === 0) {
    throw needsLine();
  }
  const tookCredit =
    !isPaidFor && (await passCreditLimit(context, order, input));
  if (order.kind === 'purchase') {
    await moveIncoming(context, [], order.lines);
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
    tookCredit,
  );
}

export const confirmOrder = defineCommand({
  summary: 'Confirm a draft; a sales order reserves its stock',
  method: 'POST',
  path: '/orders/:id/confirm',
  collection: 'orders',
  permissions: ['salesOrders', 'purchases'],
  schema: confirmSchema,
  run: (context, input): Promise<Order> => confirmDraft(context, input),
  queue: {
    title: {en: 'Order confirmation', tr: 'Sipariş onayı'},
    effect: 'step',
    isDone: hasReached(...BOOKED_ORDER_STATUSES),
    remedies: overrideRemedy,
  },
});

export const receiveOrder = defineCommand({
  summary:
    'Receive a purchase order, or part of it with the rest on a backorder',
  method: 'POST',
  path: '/orders/:id/receive',
  collection: 'orders',
  permissions: ['purchases'],
  schema: deliverySchema,
  async run(context, input): Promise<Order> {
    const order = await openOrder(context, input, 'receive');
    const parts = splitShipment(order, input.lines);
    if (input.lines?.length === 0) {
      throw needsLine();
    }
    await refuseHugeStock(context, parts.going);
    const kept = await splitOffRest(context, order, parts, () => ({
      id: input.backorderId,
    }));
    const edits = {...kept, status: 'received' as const};
    const received = recordStep(context, order, 'received', edits);
    const {lines} = received;
    await moveIncoming(context, lines, []);
    await moveGoodsAtCost(context, received, lines, 'in', 'purchase', input.at);
    return received;
  },
  pin: pinBackorder,
  queue: {
    title: {en: 'Goods receipt', tr: 'Mal kabulü'},
    effect: 'step',
    isDone: movedSameGoods,
    withTheirIds: (input, order: Order) => withTheirBackorder(input, order),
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
      await moveGoodsAtCost(
        context,
        order,
        order.lines,
        'in',
        'return',
        input.at,
      );
    } else if (effect === 'unstock') {
      const shortages = await onHandShortages(context, order.lines, input.at);
      override = await passShortages(context, shortages, input);
      await moveGoodsAtCost(
        context,
        order,
        order.lines,
        'out',
        'return',
        input.at,
      );
    } else if (order.status === 'confirmed') {
      await moveIncoming(context, order.lines, []);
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
