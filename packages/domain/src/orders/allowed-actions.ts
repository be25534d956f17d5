// What the screens may offer for an order, beyond its state's own actions.
import {compact} from 'es-toolkit';
import {may, type Role} from '../core';
import type {Order, OrderKind, OrderStatus} from './order';
import {ORDER_KIND_RULES, orderActions} from './order-states';
import {isGoods} from './totals';

/** The states on an order's way. A cancelled one has those that it had reached, then the cancellation. */
export function orderProgress({
  kind,
  status,
  timeline,
  backorderOf,
}: Order): OrderStatus[] {
  const {fulfilled} = ORDER_KIND_RULES[kind];
  if (status !== 'cancelled') {
    return ['draft', 'confirmed', fulfilled, 'invoiced'];
  }
  const taken = (['confirmed', fulfilled] as const).filter(
    step =>
      timeline.some(event => event.type === step) ||
      (step === 'confirmed' && backorderOf !== null),
  );
  return ['draft', ...taken, 'cancelled'];
}

export function mayOrder(role: Role, kind: OrderKind): boolean {
  return may(role, ORDER_KIND_RULES[kind].permission);
}

/** How much of the order this role may change now. Null is one that is not stored yet. */
export function editReach(
  order: Order | null,
  kind: OrderKind,
  role: Role,
): 'edit' | 'editPrices' | undefined {
  if (!order) {
    return mayOrder(role, kind) ? 'edit' : undefined;
  }
  const actions = orderActions(order, role);
  return (['edit', 'editPrices'] as const).find(name => actions.includes(name));
}

export function mayRepeat(
  order: Order,
  contact: {archived: boolean} | null | undefined,
  role: Role,
): boolean {
  return (
    mayOrder(role, order.kind) && order.lines.length > 0 && !contact?.archived
  );
}

export type StepAlternative =
  'pack' | 'receivePart' | 'sell' | 'shipAndInvoice';

/** The other ways to take the order's next step: in part, or together with later ones. */
export function stepAlternatives(order: Order, role: Role): StepAlternative[] {
  const actions = orderActions(order, role);
  const hasGoods = order.lines.some(isGoods);
  const sells =
    order.kind === 'sales' &&
    may(role, 'salesInvoices') &&
    order.lines.length > 0;
  return compact([
    hasGoods && actions.includes('ship') && 'pack',
    hasGoods && actions.includes('receive') && 'receivePart',
    sells && actions.includes('confirm') && 'sell',
    sells && actions.includes('ship') && 'shipAndInvoice',
  ] as const);
}

export type OrderPaper = 'quotation' | 'confirmation' | 'deliveryNote';

/** The documents that are worth handing out now. */
export function orderPapers({kind, status, lines}: Order): OrderPaper[] {
  if (status === 'cancelled' || lines.length === 0) {
    return [];
  }
  if (kind === 'purchase') {
    return ['confirmation'];
  }
  return status === 'draft' ? ['quotation'] : ['confirmation', 'deliveryNote'];
}

/** A purchase whose goods have come or are on their way, and so can be labelled. */
export function bringsGoods({kind, status}: Order): boolean {
  return kind === 'purchase' && status !== 'draft' && status !== 'cancelled';
}
