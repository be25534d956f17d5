import {kindOf, toCents} from '../core';
import {costBearingOf, costOf, type CostBearing} from './margin';
import {attentionOf, dispatchStageOf} from './marketplace-details';
import type {Order} from './order';
import {withPriceTerms} from './stored-terms';
import {isGoods} from './totals';

/** By an order's lines, which most of its steps leave as they are. */
const costs = new WeakMap<CostBearing[], {cost: number; uncosted: number}>();

function costCentsOf(order: Order): {cost: number; uncosted: number} {
  const lines = costBearingOf(order);
  let cents = costs.get(lines);
  if (!cents) {
    const {cost, netWithoutCost} = costOf({lines});
    cents = {cost: toCents(cost), uncosted: toCents(netWithoutCost)};
    costs.set(lines, cents);
  }
  return cents;
}

export const orders = kindOf<Order>()({
  route: '/orders',
  onDevices: true,
  isPacked: true,
  isPast: order =>
    (order.status === 'invoiced' || order.status === 'cancelled') &&
    !attentionOf(order) &&
    !dispatchStageOf(order),
  keys: {
    externalId: order => order.externalId,
    attention: attentionOf,
    dispatchStage: dispatchStageOf,
    unbilledTo: ({kind, status, contactId}) =>
      kind === 'sales' && (status === 'confirmed' || status === 'shipped')
        ? contactId
        : null,
  },
  texts: {
    kind: order => order.kind,
    status: order => order.status,
    channel: order => order.channel,
    number: order => order.number,
    contactId: order => order.contactId,
    date: order => order.date,
    createdAt: order => order.createdAt,
  },
  numbers: {
    needsMapping: order => Number(order.needsMapping),
    hasServices: order => (order.lines.every(isGoods) ? null : 1),
    netCents: order => toCents(order.subtotal),
    totalCents: order => toCents(order.grandTotal),
    costCents: order => costCentsOf(order).cost,
    uncostedCents: order => costCentsOf(order).uncosted,
  },
  links: {
    variantId: {
      table: 'order_variants',
      idColumn: 'order_id',
      keysOf: order => order.lines.map(line => line.variantId),
    },
  },
  serverIndexes: {
    by_contact_id: '(workspace_id, contact_id) where contact_id is not null',
    by_date: '(workspace_id, date)',
  },
  // Searches and counts read these alone, and never the wide rows behind them.
  deviceIndexes: {
    by_id: '(id)',
    by_date: '(kind, date, created_at)',
    by_status: '(kind, status, date, created_at, total_cents, channel)',
    by_number: '(kind, status, number, date, channel)',
    by_total: '(kind, status, total_cents, date, channel)',
    by_contact: '(workspace_id, contact_id, date, created_at)',
    with_services: '(kind, created_at) where has_services = 1',
    unmapped: '(kind, status, date, created_at) where needs_mapping = 1',
  },
  upgrades: [withPriceTerms],
});
