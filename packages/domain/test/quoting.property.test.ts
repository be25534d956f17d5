import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  computeTotals,
  fromCents,
  goodsAmountOf,
  lineAmountOf,
  splitDiscount,
  splitShipment,
  toCents,
  withLineVat,
  withTypedDiscount,
} from '../src';
import {entryOf, figuresOf, totalOf, sum} from './quoted-orders';

describe('for any order', () => {
  const seeded = {seed: 1707, numRuns: 200};
  const anyLine = fc.record({
    type: fc.constantFrom('goods', 'goods', 'goods', 'service'),
    qty: fc.integer({min: 1, max: 40}).map(String),
    unitPrice: fc
      .integer({min: 0, max: 9_000_000})
      .map(n => (n / 1e4).toFixed(4)),
    discountPct: fc.constantFrom(0, 0, 14.5, 33.33, 100),
    vatRate: fc.constantFrom(0, 1, 10, 20),
  });
  const anyOrder = fc
    .tuple(
      fc.array(anyLine, {minLength: 1, maxLength: 12}),
      fc.boolean(),
      fc.nat(1000),
    )
    .map(([all, pricesIncludeVat, perMille]) => {
      const lines = all.map((line, at) => ({...line, id: `l${at}`}));
      const most = toCents(goodsAmountOf(lines));
      return {
        lines,
        pricesIncludeVat,
        discountAmount: fromCents(Math.floor((most * perMille) / 1000)),
      };
    });

  test('lines add up to the totals, shares to the discount, and the editor agrees', () => {
    fc.assert(
      fc.property(anyOrder, order => {
        const {lines: netted, ...totals} = computeTotals(order.lines, order);
        const lines = withLineVat({...order, ...totals, lines: netted});
        const column = name => lines.map(line => line[name] ?? '0');
        expect(sum(column('lineNet'))).toBe(toCents(totals.subtotal));
        expect(sum(column('lineVat'))).toBe(toCents(totals.vatTotal));
        expect(sum(column('discountShare'))).toBe(
          toCents(order.discountAmount),
        );
        expect(
          [...column('lineNet'), ...column('lineVat')].join(),
        ).not.toContain('-');
        expect(
          sum(lines.map(lineAmountOf)) - toCents(order.discountAmount),
        ).toBe(
          toCents(order.pricesIncludeVat ? totals.grandTotal : totals.subtotal),
        );
        expect(figuresOf(entryOf(order.lines, order)).totals).toEqual(totals);
      }),
      seeded,
    );
  });

  test('the discount adds up across any part shipments, and services go first', () => {
    const picks = fc.infiniteStream(fc.nat(40));
    fc.assert(
      fc.property(anyOrder, picks, (order, counts) => {
        const shipped = [];
        for (let left = order; left.lines.length > 0;) {
          const wanted = left.lines
            .map(({id, qty}, at) => ({
              id,
              qty: Math.min(qty, counts.next().value || Number(at === 0)),
            }))
            .flatMap(({id, qty}) => (qty > 0 ? {id, qty: String(qty)} : []));
          const {going, rest} = splitShipment(left, wanted);
          const [now, later] = splitDiscount(left, going, rest);
          shipped.push(
            computeTotals(going, {...order, discountAmount: now}).lines,
          );
          left = {...order, lines: rest, discountAmount: later};
        }
        const lines = shipped.flat();
        const missing =
          toCents(order.discountAmount) -
          sum(lines.map(line => line.discountShare ?? '0'));
        // Parts are rounded anew, so goods that were all but free may come to less than the discount.
        const isFree = shipped
          .at(-1)
          .every(line => line.type === 'service' || line.lineNet === '0.00');
        expect(missing).toBeGreaterThanOrEqual(0);
        expect(missing).toBeLessThanOrEqual(
          isFree ? lines.length - order.lines.length : 0,
        );
        expect(lines.map(line => line.lineNet).join()).not.toContain('-');
        expect(
          shipped
            .slice(1)
            .flat()
            .map(line => line.type),
        ).not.toContain('service');
      }),
      seeded,
    );
  });

  test('any total that some discount gives is found from that total', () => {
    fc.assert(
      fc.property(anyOrder, order => {
        const agreed = computeTotals(order.lines, order).grandTotal;
        const {entry, fault} = withTypedDiscount(
          entryOf(order.lines, order),
          'total',
          agreed,
        );
        expect(fault ?? totalOf(entry)).toBe(agreed);
      }),
      seeded,
    );
  });
});
