import fc from 'fast-check';
import {expect, test} from 'vitest';
import {checkItem, checkStateOf, NO_CHECKS, type ImportedOrder} from '../src';

const VARIANTS = ['a', 'b', 'c'];
const line = fc.record({
  variantId: fc.constantFrom(...VARIANTS),
  qty: fc.constantFrom('1', '2', '3'),
});
const waiting = fc
  .array(fc.array(line, {minLength: 1, maxLength: 3}), {
    minLength: 1,
    maxLength: 4,
  })
  .map(all =>
    all.map(
      (lines, id) =>
        ({
          id: String(id),
          lines: lines.map((each, at) => ({...each, id: `${id}.${at}`})),
        }) as ImportedOrder,
    ),
  );

test('whatever is scanned, all parcels are checked exactly when each unit has been counted once', () => {
  fc.assert(
    fc.property(
      waiting,
      fc.array(fc.constantFrom(...VARIANTS), {minLength: 20, maxLength: 80}),
      (orders, scans) => {
        const wanted = orders.flatMap(order =>
          order.lines.flatMap(({variantId, qty}) =>
            Array(Number(qty)).fill(variantId),
          ),
        );
        let checks = NO_CHECKS;
        for (const variantId of scans) {
          const result = checkItem(orders, checks, variantId);
          if (result.outcome === 'packed') {
            expect(wanted).toContain(variantId);
            wanted.splice(wanted.indexOf(variantId), 1);
            ({checks} = result);
          }
          const states = orders.map(order => checkStateOf(order, checks));
          expect(states.filter(state => state === 'begun').length).toBeLessThan(
            2,
          );
          expect(states.every(state => state === 'checked')).toBe(
            wanted.length === 0,
          );
        }
      },
    ),
    {seed: 1923},
  );
});
