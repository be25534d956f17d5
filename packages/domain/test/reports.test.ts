import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  addDays,
  dateRangeSchema,
  fieldErrorsOf,
  marginPercent,
  presetRange,
} from '../src';

describe('range presets', () => {
  test.each([
    ['last30Days', '2027-01-06', '2026-12-08', '2027-01-06'],
    ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['thisMonth', '2027-12-31', '2027-12-01', '2027-12-31'],
    ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
    ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
    ['thisYear', '2027-01-06', '2027-01-01', '2027-12-31'],
    ['lastYear', '2027-01-06', '2026-01-01', '2026-12-31'],
  ] as const)('%s on %s', (preset, today, from, to) => {
    expect(presetRange(preset, today)).toEqual({from, to});
  });

  test('last month ends the day before this month starts', () => {
    fc.assert(
      fc.property(fc.nat(20_000), days => {
        const today = addDays('2000-01-01', days);
        const {from, to} = presetRange('thisMonth', today);
        expect(from <= today && today <= to).toBe(true);
        expect(addDays(to, 1).endsWith('-01')).toBe(true);
        expect(addDays(presetRange('lastMonth', today).to, 1)).toBe(from);
      }),
      {seed: 6},
    );
  });
});

test.each([
  [{from: '2027-01-06', to: '2027-01-06'}, []],
  [{from: '2027-01-06', to: '2027-01-05'}, ['to']],
  [{from: '2027-02-30', to: '2027-01-05'}, ['from']],
  [{}, ['from', 'to']],
])('the range %j is refused for %j', (range, fields) => {
  expect(Object.keys(fieldErrorsOf(dateRangeSchema, range)).sort()).toEqual(
    fields,
  );
});

test('the margin has a percentage only where there is a net', () => {
  const figures = {cost: '0.00', netWithoutCost: '0.00'};
  expect(marginPercent({...figures, net: '300.00', margin: '100.00'})).toBe(
    33.3,
  );
  expect(marginPercent({...figures, net: '0.00', margin: '-5.00'})).toBeNull();
});
