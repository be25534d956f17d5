// Each of these is a quicker way to a result that a library gives too, so the library is the judge.
import Big from 'big.js';
import {pick} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import * as yup from 'yup';
import {field, fieldErrorsOf, localMoment, toScaled, validate} from '../src';

const SEED = {seed: 8, numRuns: 500};

test('an object schema that passes over absent fields answers as Yup does', () => {
  const fields = {
    id: field.id(),
    name: field.text().required(),
    note: field.text().nullable(),
    qty: field.quantity(),
    flag: field.flag(),
    vat: field.percent(),
    limit: field.wholeNumber(1, 9).default(5),
    reason: field
      .text()
      .when('flag', ([flag], text) => (flag ? text.required() : text)),
    always: field.text().test('given', 'Missing', value => value !== undefined),
    inner: field.shape({size: field.wholeNumber(1, 9).default(2)}),
  };
  const ours = field.shape(fields);
  const plain = yup.object(fields);
  const value = fc.constantFrom(undefined, null, '', ' 2 ', 3, true, {});
  const input = fc.record(
    Object.fromEntries(
      [...Object.keys(fields), 'odd'].map(key => [key, value]),
    ),
    {requiredKeys: []},
  );
  const valid = {name: 'A', always: 'B'};
  let passed = 0;
  fc.assert(
    fc.property(input, fc.subarray(Object.keys(fields)), (some, kept) => {
      for (const given of [some, {...pick(some, kept.slice(0, 2)), ...valid}]) {
        const known = pick(given, Object.keys(fields));
        const errors = fieldErrorsOf(plain, known);
        expect(fieldErrorsOf(ours, given)).toEqual(errors);
        if (Object.keys(errors).length === 0) {
          passed += 1;
          expect(validate(ours, given)).toEqual(validate(plain, known));
        }
      }
    }),
    SEED,
  );
  expect(passed).toBeGreaterThan(100);
});

test('scaling a decimal loses no digit, and rounds halves away from zero', () => {
  fc.assert(
    fc.property(
      fc.bigInt(-(10n ** 14n), 10n ** 14n),
      fc.integer({min: 2, max: 4}),
      fc.integer({min: 0, max: 3}),
      (digits, places, surplus) => {
        const value = new Big(`${digits}e-${places + surplus}`);
        const scaled = value.times(10 ** places).round(0, Big.roundHalfUp);
        for (const given of [value, value.toFixed()]) {
          expect(toScaled(given, places) + 0).toBe(scaled.toNumber() + 0);
        }
      },
    ),
    SEED,
  );
});

test('the local moment follows each new minute and zone', () => {
  const at = (time, zone) => localMoment(`2027-01-06T${time}Z`, zone);
  expect([
    at('20:59:00', 'Europe/Istanbul'),
    at('20:59:59.999', 'Europe/Istanbul'),
    at('21:00:00', 'Europe/Istanbul'),
    at('21:00:00', 'UTC'),
  ]).toEqual([
    {date: '2027-01-06', time: '23:59'},
    {date: '2027-01-06', time: '23:59'},
    {date: '2027-01-07', time: '00:00'},
    {date: '2027-01-06', time: '21:00'},
  ]);
});
