import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {computeTotals, PLAIN_TERMS, spread, withLineVat} from '../src';

const line = (qty, unitPrice, vatRate, discountPct = 0) => ({
  qty,
  unitPrice,
  vatRate,
  discountPct,
});
const figures = lines => {
  const {subtotal, vatTotal, grandTotal} = computeTotals(lines, PLAIN_TERMS);
  return `${subtotal} + ${vatTotal} = ${grandTotal}`;
};

test.each([
  ['acceptance check 4', [line('3', '100', 20, 10)], '270.00 + 54.00 = 324.00'],
  [
    'field case 1: VAT on the rounded net',
    [line('16', '348.35', 22, 4)],
    '5350.66 + 1177.15 = 6527.81',
  ],
  [
    'field case 1: a half rounds up',
    [line('0.5', '2.01', 20)],
    '1.01 + 0.20 = 1.21',
  ],
  [
    'field case 2: one line of ten',
    [line('10', '3.65', 10)],
    '36.50 + 3.65 = 40.15',
  ],
  [
    'field case 2: ten lines of one',
    Array(10).fill(line('1', '3.65', 10)),
    '36.50 + 3.65 = 40.15',
  ],
  [
    'field case 2: mixed rates',
    [line('1', '3.65', 10), line('1', '10.55', 1)],
    '14.20 + 0.48 = 14.68',
  ],
  [
    'field case 3: the unit price is not rounded',
    [line('2000', '9.99', 20, 33.33)],
    '13320.67 + 2664.13 = 15984.80',
  ],
  [
    'a marketplace total stays as it is',
    [{...line('1', '83.325', 20), gross: '99.99'}],
    '83.33 + 16.66 = 99.99',
  ],
  ['no lines', [], '0.00 + 0.00 = 0.00'],
])('%s', (_name, lines, expected) => {
  expect(figures(lines)).toBe(expected);
});

describe('for any lines', () => {
  const seeded = {seed: 20270106, numRuns: 300};
  const cents = (amount: string) => BigInt(amount.replace('.', ''));
  const total = (amounts: string[]) =>
    amounts.reduce((sum, each) => sum + cents(each), 0n);
  const decimal = (scaled: bigint, places: number) =>
    String(scaled)
      .padStart(places + 1, '0')
      .replace(new RegExp(`(\\d{${places}})$`), '.$1');
  const divideRounding = (value: bigint, by: bigint) =>
    (2n * value + by) / (2n * by);
  const scaledLines = fc.array(
    fc.record({
      qty: fc.bigInt(1n, 10n ** 7n),
      price: fc.bigInt(0n, 10n ** 9n),
      discount: fc.bigInt(0n, 10_000n),
      rate: fc.constantFrom(0n, 100n, 850n, 1000n, 2000n),
    }),
    {maxLength: 20},
  );
  const toLine = ({qty, price, discount, rate}) =>
    line(
      decimal(qty, 3),
      decimal(price, 4),
      Number(decimal(rate, 2)),
      Number(decimal(discount, 2)),
    );

  test('totals equal those worked out in whole numbers', () => {
    fc.assert(
      fc.property(scaledLines, lines => {
        const netByRate = new Map<bigint, bigint>();
        for (const {qty, price, discount, rate} of lines) {
          const net = divideRounding(
            qty * price * (10_000n - discount),
            10n ** 9n,
          );
          netByRate.set(rate, (netByRate.get(rate) ?? 0n) + net);
        }
        const expected = [...netByRate].reduce(
          (sum, [rate, net]) => sum + net + divideRounding(net * rate, 10_000n),
          0n,
        );
        expect(
          cents(computeTotals(lines.map(toLine), PLAIN_TERMS).grandTotal),
        ).toBe(expected);
      }),
      seeded,
    );
  });

  test("the lines' nets and VAT add up to the document's, with or without gross prices", () => {
    fc.assert(
      fc.property(scaledLines, fc.boolean(), (scaled, fromGross) => {
        const source = scaled.map(each => ({
          ...toLine(each),
          gross: fromGross ? decimal(each.price, 2) : null,
        }));
        const totals = computeTotals(source, PLAIN_TERMS);
        const lines = withLineVat({...PLAIN_TERMS, ...totals});
        expect(total(lines.map(each => each.lineNet))).toBe(
          cents(totals.subtotal),
        );
        expect(total(lines.map(each => each.lineVat))).toBe(
          cents(totals.vatTotal),
        );
        expect(lines.filter(each => each.lineVat.startsWith('-'))).toEqual([]);
        if (fromGross)
          expect(cents(totals.grandTotal)).toBe(
            total(source.map(each => each.gross!)),
          );
      }),
      seeded,
    );
  });
});

test('the cent that is left goes to the largest remainder', () => {
  expect(spread('1.00', ['1.00', '2.00', '4.00'])).toEqual([
    '0.14',
    '0.29',
    '0.57',
  ]);
});
