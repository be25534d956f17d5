import fc from 'fast-check';
import {expect, test} from 'vitest';
import {exact, fromCents, PRICE_ENDINGS, priceByRule} from '../src';

test.each([
  ['100.00', 'percent', '10', undefined, '110.00'],
  ['33.33', 'percent', '7.5', undefined, '35.83'],
  ['0.0425', 'percent', '10', undefined, '0.0468'],
  ['100.00', 'amount', '-12.5', undefined, '87.50'],
  ['399.90', 'percent', '15', '0.90', '459.90'],
  ['399.90', 'percent', '12', '9.90', '449.90'],
  ['399.90', 'percent', '12', 'whole', '448.00'],
  ['20.00', 'percent', '0', '0.99', '19.99'],
  // The nearest would be 9.90, which is no rise.
  ['10.10', 'percent', '2', '0.90', '10.90'],
  ['10.80', 'percent', '-1', 'whole', '10.00'],
  ['0.30', 'percent', '10', 'whole', '0.33'],
  ['0.00', 'percent', '10', '0.90', '0.00'],
  ['10.00', 'amount', '-10.01', undefined, null],
  ['999999999.00', 'percent', '1', undefined, null],
] as const)(
  '%s by the %s %s, ending %s, is %s',
  (price, by, change, ending, expected) => {
    expect(priceByRule(price, {by, change, ending})).toBe(expected);
  },
);

test('rounding gives the ending, stays within one step, and never turns the change around', () => {
  const ENDS = {
    whole: /\.00$/,
    '0.90': /\.90$/,
    '0.99': /\.99$/,
    '9.90': /9\.90$/,
  };
  fc.assert(
    fc.property(
      fc.integer({min: 2000, max: 10_000_000}).map(fromCents),
      fc.integer({min: -5000, max: 20_000}),
      fc.constantFrom(...PRICE_ENDINGS),
      (price, hundredths, ending) => {
        const rule = {by: 'percent', change: fromCents(hundredths)} as const;
        const plain = exact(priceByRule(price, rule));
        const rounded = priceByRule(price, {...rule, ending});
        expect(rounded).toMatch(ENDS[ending]);
        expect(
          plain
            .minus(rounded)
            .abs()
            .lt(ending === '9.90' ? 10 : 1),
        ).toBe(true);
        expect(exact(rounded).cmp(price) * plain.cmp(price)).not.toBe(-1);
      },
    ),
    {seed: 17, numRuns: 2000},
  );
});
