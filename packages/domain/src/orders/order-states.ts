import {
  demand,
  may,
  wrongState,
  type Permission,
  type Role,
  type Wording,
} from '../core';
import type {ContactType} from '../contacts';
import {marketplaceObstacle} from './marketplace-details';
import type {Order, OrderKind, OrderStatus} from './order';

export type OrderAction =
  | 'confirm'
  | 'ship'
  | 'receive'
  | 'invoice'
  | 'takeBack'
  | 'edit'
  | 'editPrices'
  | 'cancel'
  | 'delete';

/** What each state allows, with its next step first. */
const ACTIONS: Record<OrderStatus, OrderAction[]> = {
  draft: ['confirm', 'edit', 'editPrices', 'cancel', 'delete'],
  confirmed: ['ship', 'receive', 'edit', 'editPrices', 'cancel'],
  shipped: ['invoice', 'takeBack', 'editPrices', 'cancel'],
  received: ['invoice', 'takeBack', 'editPrices', 'cancel'],
  invoiced: [],
  cancelled: [],
};

/** All that differs between the two kinds of order. */
export const ORDER_KIND_RULES = {
  sales: {
    prefix: 'SO',
    invoicePrefix: 'INV',
    returnPrefix: 'RET',
    fulfilled: 'shipped',
    never: 'receive',
    permission: 'salesOrders',
    invoicePermission: 'salesInvoices',
  },
  purchase: {
    prefix: 'PO',
    invoicePrefix: 'PINV',
    returnPrefix: 'PRET',
    fulfilled: 'received',
    never: 'ship',
    permission: 'purchases',
    invoicePermission: 'purchases',
  },
} as const satisfies Record<OrderKind, object>;

/** The kinds of order that a contact is offered for. */
export const ORDER_KINDS_OF: Record<ContactType, OrderKind[]> = {
  customer: ['sales'],
  supplier: ['purchase'],
  both: ['purchase', 'sales'],
};

/** The sales orders that count as open, and the orders that count as business done. */
export const OPEN_ORDER_STATUSES: OrderStatus[] = [
  'draft',
  'confirmed',
  'shipped',
];
export const BOOKED_ORDER_STATUSES: OrderStatus[] = [
  'confirmed',
  'shipped',
  'received',
  'invoiced',
];

type OrderState = Pick<
  Order,
  'kind' | 'status' | 'channel' | 'needsMapping' | 'marketplace'
>;

const STATUS_WORDS: Record<OrderStatus, Wording> = {
  draft: {en: 'is a draft', tr: 'taslak olduğu'},
  confirmed: {en: 'is confirmed', tr: 'onaylandığı'},
  shipped: {en: 'has been shipped', tr: 'sevk edildiği'},
  received: {en: 'has been received', tr: 'teslim alındığı'},
  invoiced: {en: 'has been invoiced', tr: 'faturalandığı'},
  cancelled: {en: 'is cancelled', tr: 'iptal edildiği'},
};

/** Why the order cannot take the action now; null if it can. */
export function orderObstacle(
  order: OrderState,
  action: OrderAction,
): Wording | null {
  if (action === ORDER_KIND_RULES[order.kind].never) {
    return {
      en: 'Sales orders are shipped, and purchase orders are received',
      tr: 'Satış siparişi sevk edilir, alış siparişi teslim alınır',
    };
  }
  if (!ACTIONS[order.status].includes(action)) {
    const words = STATUS_WORDS[order.status];
    return {
      en: `This cannot be done, because the order ${words.en}`,
      tr: `Sipariş ${words.tr} için bu işlem yapılamaz`,
    };
  }
  if (order.channel !== 'direct' && action.startsWith('edit')) {
    return {
      en: 'A marketplace order cannot be edited',
      tr: 'Pazaryeri siparişi düzenlenemez',
    };
  }
  if (order.needsMapping && action === 'ship') {
    return {
      en: 'Map every line to a variant before shipping',
      tr: 'Sevk etmeden önce her satırı bir varyantla eşleştirin',
    };
  }
  return order.marketplace
    ? marketplaceObstacle(order.marketplace, action)
    : null;
}

function permissionFor(kind: OrderKind, action: OrderAction): Permission {
  const rules = ORDER_KIND_RULES[kind];
  return action === 'invoice' ? rules.invoicePermission : rules.permission;
}

/** What this role can do with the order now, the next step first. */
export function orderActions(order: OrderState, role: Role): OrderAction[] {
  return ACTIONS[order.status].filter(
    action =>
      !orderObstacle(order, action) &&
      may(role, permissionFor(order.kind, action)),
  );
}

export function demandOrderRole(
  order: OrderState,
  action: OrderAction,
  role: Role,
): void {
  demand(role, permissionFor(order.kind, action));
}

export function demandOrderState(order: OrderState, action: OrderAction): void {
  const obstacle = orderObstacle(order, action);
  if (obstacle) {
    throw wrongState(obstacle);
  }
}
