// The steps that every order command shares: open it, total it, log it.
import {
  firstVersion,
  exact,
  expectVersion,
  fieldMessages,
  invalid,
  load,
  merged,
  revise,
  takeNumber,
  todayOf,
  TOTAL_LIMIT,
  type RuleContext,
} from '../core';
import type {Order, OrderEvent, OrderEventType, OrderLine} from './order';
import {
  demandOrderRole,
  demandOrderState,
  ORDER_KIND_RULES,
  type OrderAction,
} from './order-states';
import {discountFault} from './order-discount';
import {
  computeTotals,
  goodsAmountOf,
  isGoods,
  PLAIN_TERMS,
  type PriceTerms,
  type Totals,
} from './totals';

export type UnpricedLine = Omit<OrderLine, 'lineNet'>;

/** Loads an order for an action that its role, version and state must allow. */
export async function openOrder(
  context: RuleContext,
  target: {id: string; baseVersion?: number},
  action: OrderAction,
  field?: string,
): Promise<Order> {
  const order = await load(context.records, 'orders', target.id, field);
  demandOrderRole(order, action, context.actor.role);
  expectVersion(order, target.baseVersion);
  demandOrderState(order, action);
  return order;
}

/** The fields of an order that follow from its lines and terms. */
export function fromLines(
  lines: UnpricedLine[],
  {pricesIncludeVat, discountAmount}: PriceTerms,
): PriceTerms & Totals & Pick<Order, 'lines' | 'needsMapping'> {
  const fault = discountFault(discountAmount, () => goodsAmountOf(lines));
  if (fault) {
    throw invalid({discountAmount: fault});
  }
  const totals = computeTotals(lines, {pricesIncludeVat, discountAmount});
  if (exact(totals.grandTotal).gte(TOTAL_LIMIT)) {
    throw invalid({grandTotal: fieldMessages.tooLarge(TOTAL_LIMIT)});
  }
  return merged(totals, {
    pricesIncludeVat,
    discountAmount,
    needsMapping: lines.some(line => isGoods(line) && !line.variantId),
  });
}

function eventOf(
  {actor, now}: RuleContext,
  type: OrderEventType,
  override = false,
): OrderEvent {
  return {
    type,
    at: now,
    userId: actor.userId,
    userName: actor.name,
    ...(override && {override}),
  };
}

export type NewOrderFields = Pick<Order, 'kind' | 'contactId'> &
  Partial<Omit<Order, 'lines'>> & {lines: UnpricedLine[]};

/** Numbers and stores a new order. It reserves nothing. */
export async function insertOrder(
  context: RuleContext,
  {
    id,
    lines,
    date,
    pricesIncludeVat = false,
    discountAmount = PLAIN_TERMS.discountAmount,
    ...fields
  }: NewOrderFields,
  idField?: string,
): Promise<Order> {
  const today = todayOf(context);
  const first = await firstVersion(context, 'orders', id, idField);
  return context.records.put(
    'orders',
    merged(first, {
      number: takeNumber(context, ORDER_KIND_RULES[fields.kind].prefix, today),
      channel: 'direct' as const,
      externalId: null,
      status: 'draft' as const,
      date: date ?? today,
      note: null,
      overridden: false,
      backorderId: null,
      backorderOf: null,
      invoiceId: null,
      timeline: [eventOf(context, 'created')],
      ...fields,
      ...fromLines(lines, {pricesIncludeVat, discountAmount}),
    }),
  );
}

/** Stores the order's next version, with the step in its timeline. */
export function recordStep(
  context: RuleContext,
  order: Order,
  type: OrderEventType,
  edits: Partial<Order>,
  override = false,
  overrideCredit = false,
): Order {
  const event = eventOf(context, type, override);
  if (overrideCredit) {
    event.overrideCredit = true;
  }
  const last = order.timeline[order.timeline.length - 1];
  // A draft saves itself as it is typed, so one person's run of edits is one entry.
  const continues =
    order.status === 'draft' &&
    type === 'edited' &&
    last?.type === type &&
    last.userId === event.userId;
  const earlier = continues ? order.timeline.slice(0, -1) : order.timeline;
  return context.records.put(
    'orders',
    revise(context, order, merged(edits, {timeline: [...earlier, event]})),
  );
}
