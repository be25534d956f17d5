import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  codeKey,
  field,
  fieldErrorsOf,
  formatMoney,
  formatNumber,
  formatPercent,
  hasValidChecksum,
  LANGUAGES,
  localMoment,
  readTypedNumber,
  sortKey,
  toQuantity,
  toTypedNumber,
  validate,
} from '../src';

test.each([
  ['12,5', '12.5', '12.5'],
  ['12.5', '12.5', '12.5'],
  ['1.234,56', '1234.56', '1234.56'],
  ['1,234.56', '1234.56', '1234.56'],
  ['1.234.567', '1234567', '1234567'],
  ['2,', '2', '2'],
  [',5', '0.5', '0.5'],
  ['0.250', '0.25', '0.25'],
  ['-3', '-3', '-3'],
  ['1.250', '1.25', '1250'],
  ['1,250', '1250', '1.25'],
  ['1,2,3', undefined, undefined],
  ['1 2', undefined, undefined],
  ['1e3', undefined, undefined],
  [',', undefined, undefined],
])('typed %s reads as %s in English and %s in Turkish', (typed, en, tr) => {
  expect(readTypedNumber(typed, 'en')?.value).toBe(en);
  expect(readTypedNumber(typed, 'tr')?.value).toBe(tr);
});

test('whatever is shown or put in a field reads back as the same number', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.nat(4),
      fc.constantFrom(...LANGUAGES),
      (digits, places, language) => {
        const value = toQuantity(`${digits}e-${places}`);
        expect(
          readTypedNumber(toTypedNumber(value, language), language)?.value,
        ).toBe(value);
        expect(
          readTypedNumber(formatNumber(value, language), language)?.value,
        ).toBe(value);
      },
    ),
    {seed: 13},
  );
});

test('money follows the language and the display setting', () => {
  expect(formatMoney('3280.99', 'TRY', 'tr')).toBe('₺3.280,99');
  expect(formatMoney('-1200', 'TRY', 'en')).toBe('-₺1,200.00');
  expect(formatMoney('0.1234', 'TRY', 'en', 'code')).toBe('0.1234\u00a0TRY');
});

test('codes are compared with i, I, ı and İ as one letter, and other accents kept', () => {
  expect(
    new Set([' kil-1 ', 'KIL-1', 'kıl-1', 'KİL-1'].map(codeKey)).size,
  ).toBe(1);
  expect(codeKey('Ş-1')).not.toBe(codeKey('S-1'));
});

test('names sort in the Turkish alphabet', () => {
  const names = [
    'Cam',
    'cuma',
    'Çay',
    'Gül',
    'Hız',
    'Irmak',
    'ışık',
    'İpek',
    'iz',
    'Oya',
    'Ödül',
    'Su',
    'Şal',
    'Uzun',
    'Üç',
    'Zil',
  ];
  const sorted = [...names]
    .reverse()
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
  expect(sorted).toEqual(names);
});

test('local time follows the zone, also at midnight', () => {
  expect(localMoment('2026-12-31T21:00:00Z', 'Europe/Istanbul')).toEqual({
    date: '2027-01-01',
    time: '00:00',
  });
});

test.each([
  ['1234567890', true],
  ['9876543217', true],
  ['0011223342', true],
  ['1234567891', false],
  ['9876543210', false],
  ['12345678950', true],
  ['19090909018', true],
  ['12345678951', false],
  ['01234567840', false],
])('the checksum of %s is %s', (number, isValid) => {
  expect(hasValidChecksum(number)).toBe(isValid);
});

const schema = field.shape({
  qty: field.quantity(),
  price: field.price(),
  rate: field.percent(),
  day: field.date(),
  name: field.text(),
});

test('input is cleaned, never rounded', () => {
  expect(
    validate(schema, {
      qty: '2.5000',
      price: 7,
      rate: '8.5',
      name: ' Ada ',
      constructor: 1,
    }),
  ).toEqual({
    qty: '2.5',
    price: '7.00',
    rate: 8.5,
    name: 'Ada',
  });
});

test.each([
  ['qty', '1.0001', 'At most 3 decimals'],
  ['qty', 0, 'Must be greater than 0'],
  ['qty', '1000000000', 'Must be below 1,000,000,000'],
  ['qty', true, 'Must be a number'],
  ['price', 0.1 + 0.2, 'At most 4 decimals'],
  ['price', '-1', 'Must be 0 or more'],
  ['rate', '1 2', 'Must be a number'],
  ['rate', 100.01, 'Must be between 0 and 100'],
  ['rate', 1.001, 'At most 2 decimals'],
  ['day', '2027-02-29', 'Must be a real date, as YYYY-MM-DD'],
  ['name', 12, 'Must be text'],
  ['name', 'a\0b', 'Contains an invisible control character'],
  ['name', 'a'.repeat(201), 'At most 200 characters'],
])('%s refuses %j', (name, value, message) => {
  expect(fieldErrorsOf(schema, {[name]: value})[name].en).toBe(message);
});

test.each([
  [12.5, 'tr', '%12,5'],
  [-1.2, 'tr', '-%1,2'],
  [-1.2, 'en', '-1.2%'],
] as const)('%s per cent is written in %s as %s', (value, language, text) => {
  expect(formatPercent(value, language)).toBe(text);
});
