import fc from 'fast-check';
import {expect, test} from 'vitest';
import {costOf, fromScaled, sumOf, toAmount, VariantSales} from '../src';

const figure = (places: number) =>
  fc
    .integer({min: 1, max: 999_999})
    .map(scaled => fromScaled(scaled, places).toFixed());
const line = fc.record({
  variantId: fc.constantFrom('a', 'b', 'c'),
  qty: figure(3),
  lineNet: figure(2),
  unitCost: fc.option(figure(4)),
});

test('the variants’ costs add up to the orders’, to the cent', () => {
  fc.assert(
    fc.property(fc.array(fc.record({lines: fc.array(line)})), orders => {
      const sales = new VariantSales();
      orders.forEach(order => sales.add(order, 1));
      for (const name of ['cost', 'netWithoutCost'] as const) {
        const ofVariants = [...sales.byVariant.values()].map(
          sums => sums[name],
        );
        const ofOrders = orders.map(order => costOf(order)[name]);
        expect(toAmount(sumOf(ofVariants))).toBe(toAmount(sumOf(ofOrders)));
      }
    }),
    {seed: 20},
  );
});
