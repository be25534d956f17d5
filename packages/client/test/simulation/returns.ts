import {sumOf} from '@erp/domain';
import {expect} from 'vitest';
import type {Random} from '../../../../bench/support/random';
import {newId, type PendingChange} from '../../src';

/** Each takes several steps, as many as the state that it meets calls for. */
export const COMPOUND = [
  'returnGoods',
  'cancelReturn',
  'sellOrder',
  'billOrder',
];

export function anyReturn({orders, variants}, random: Random) {
  const sold = orders.filter(({status}) =>
    ['shipped', 'received', 'invoiced'].includes(status),
  );
  if (sold.length === 0) return;
  const order: any = random.pick(sold);
  const exchange = {
    lines: [{variantId: random.pick<any>(variants).id, qty: 1}],
  };
  return {
    id: order.id,
    lines: [
      {
        id: order.lines[0].id,
        ...random.pick([{qty: 1}, {qty: 1, restock: false}, {amount: 2}]),
      },
    ],
    paymentId: newId(),
    ...random.pick([{}, {exchange}, {refundAmount: 1, method: 'cash'}]),
  };
}

/** Each return that was sent is in its order's timeline once, and its refund is booked once. */
export function expectReturnsOnce(
  {orders, accountEntries},
  applied: PendingChange[],
) {
  const sent: any[] = applied
    .filter(({command}) => command === 'returnGoods')
    .map(({payload}) => payload);
  for (const {id, timeline} of orders)
    expect(
      timeline.filter(({type}) => type === 'takenBack' || type === 'returned')
        .length,
      'effects of returnGoods',
    ).toBe(sent.filter(each => each.id === id && each.lines.length > 0).length);
  for (const {paymentId, refundAmount = '0.00'} of sent) {
    const booked = accountEntries.filter(({id}) => id === paymentId);
    expect(sumOf(booked.map(entry => entry.amount)).toFixed(2)).toBe(
      refundAmount,
    );
  }
  return sent.length;
}
