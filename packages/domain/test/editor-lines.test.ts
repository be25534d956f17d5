import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  addPicks,
  assortmentOf,
  checkOff,
  computeTotals,
  PLAIN_TERMS,
  cutToAvailable,
  entryFigures,
  followEntry,
  hasFault,
  linesToRepeat,
  readTypedNumber,
  toEntryLine,
  typeInto,
} from '../src';

const line = (id: string, fields = {}) =>
  toEntryLine({
    id,
    type: 'goods',
    variantId: id,
    qty: '1',
    unitPrice: '100.00',
    discountPct: 0,
    vatRate: 20,
    ...fields,
  });
const item = (id: string, variant = {}) => ({
  product: {
    name: 'Mug',
    options: [],
    salePrice: '80.00',
    purchasePrice: '50.00',
    vatRate: 10,
    pricesIncludeVat: false,
  },
  variant: {id, options: {}, salePrice: null, ...variant},
});
const entry = (lines, fields = {}) => ({
  ...PLAIN_TERMS,
  contactId: 'c',
  date: '2027-01-06',
  note: '',
  lines,
  ...fields,
});
const entryTotals = lines =>
  entryFigures(entry(lines), 'sales', () => undefined).totals;
const quantities = lines => lines.map(each => `${each.id}:${each.qty}`);

describe('typing', () => {
  test('field case 13: Turkish figures give 2734.16 + 546.83 = 3280.99', () => {
    const typed = {qty: '2,5', unitPrice: '1.249,90', discountPct: '12,5'};
    const result = Object.entries(typed).reduce(
      (each, [name, text]) =>
        typeInto(each, name, readTypedNumber(text, 'tr').value),
      line('a'),
    );
    expect(entryTotals([result])).toMatchObject({
      subtotal: '2734.16',
      vatTotal: '546.83',
      grandTotal: '3280.99',
    });
  });

  test.each([
    ['qty', '', 'Cannot be empty'],
    ['qty', '0', 'Must be greater than 0'],
    ['qty', '1,2,3', 'Must be a number'],
    ['qty', '0.0001', 'At most 3 decimals'],
    ['unitPrice', '-1', 'Must be 0 or more'],
    ['discountPct', '150', 'Must be between 0 and 100'],
  ])('%s "%s" is a fault, and the net holds still', (name, text, message) => {
    const bad = typeInto(line('a'), name, text);
    expect(bad.faults[name].en).toBe(message);
    expect(bad.amount).toBe('100.00');
    expect(hasFault(typeInto(bad, name, '2'))).toBe(false);
  });

  test('an empty discount is none, and a price of 0 is a price', () => {
    const discounted = line('a', {discountPct: 10});
    expect(typeInto(discounted, 'discountPct', '').amount).toBe('100.00');
    expect(typeInto(discounted, 'unitPrice', '0').amount).toBe('0.00');
  });

  test("live totals equal the server's for any lines", () => {
    const decimal = (max: number, places: number) =>
      fc.integer({min: 1, max}).map(n => (n / 10 ** places).toFixed(places));
    const figures = fc.record({
      qty: decimal(5_000_000, 3),
      unitPrice: decimal(90_000_000, 4),
      discountPct: decimal(10_000, 2).map(Number),
      vatRate: fc.constantFrom(0, 1, 10, 20),
    });
    fc.assert(
      fc.property(fc.array(figures, {maxLength: 30}), all => {
        const {lines, ...totals} = computeTotals(all, PLAIN_TERMS);
        expect(entryTotals(all.map(each => line('a', each)))).toEqual(totals);
      }),
      {seed: 4},
    );
  });
});

test('an item again adds to its line, and other lines keep their identity', () => {
  const lines = [line('a', {unitPrice: '90.00'}), line('b')];
  const picks = ['a', 'c', 'c'].map(id => ({item: item(id), qty: '2'}));
  const start = {
    ...PLAIN_TERMS,
    kind: 'sales',
    discountPct: 0,
    newId: () => 'new',
  };
  const next = addPicks(lines, picks, start);
  expect(quantities(next)).toEqual(['a:3', 'b:1', 'new:4']);
  expect(next.map(each => each.unitPrice)).toEqual([
    '90.00',
    '100.00',
    '80.00',
  ]);
  expect(next[1]).toBe(lines[1]);
  expect(addPicks([], picks, {...start, kind: 'purchase'})[0].unitPrice).toBe(
    '50.00',
  );
});

test("a colleague's change comes in around what I typed", () => {
  const [a, b, c, d] = ['a', 'b', 'c', 'd'].map(id => line(id));
  const mine = entry(
    [typeInto(a, 'qty', '5'), b, typeInto(c, 'qty', '7'), line('mine')],
    {note: 'Back door'},
  );
  const theirs = entry([line('a', {unitPrice: '90.00'}), d, line('theirs')], {
    date: '2027-01-05',
  });
  const next = followEntry(entry([a, b, c, d]), mine, theirs);
  expect(quantities(next.lines)).toEqual(['a:5', 'c:7', 'mine:1', 'theirs:1']);
  expect(next.lines[0].amount).toBe('450.00');
  expect(next).toMatchObject({note: 'Back door', date: '2027-01-05'});
});

test('cutting serves earlier lines first and drops those left with nothing', () => {
  const lines = [
    line('1', {variantId: 'v', qty: '3'}),
    line('2', {variantId: 'v', qty: '3'}),
    line('3', {variantId: 'v', qty: '3'}),
    line('oversold'),
    line('fine'),
  ];
  const cut = cutToAvailable(lines, [
    {variantId: 'v', wanted: '9', available: '4.5'},
    {variantId: 'oversold', wanted: '1', available: '-2'},
  ]);
  expect(quantities(cut.lines)).toEqual(['1:3', '2:1.5', 'fine:1']);
  expect(cut.cuts).toEqual([
    {variantId: 'v', from: '9', to: '4.5'},
    {variantId: 'oversold', from: '1', to: '0'},
  ]);
});

test('a cut takes nothing that the order holds already', () => {
  const shortage = {variantId: 'a', wanted: '12', available: '7'};
  const cut = cutToAvailable(
    [line('a', {qty: '12'})],
    [shortage],
    [line('a', {qty: '10'})],
  );
  expect(quantities(cut.lines)).toEqual(['a:10']);
});

test('ordering again joins split lines, keeps their terms but not their prices, and names archived items', () => {
  const order = {lines: [line('a', {discountPct: 5, vatRate: 1})]};
  const backorder = {lines: [line('a', {qty: '2'}), line('old')]};
  const items = new Map([
    ['a', item('a')],
    ['old', item('old', {archived: true})],
  ]);
  expect(linesToRepeat([order, backorder], items)).toEqual({
    lines: [{variantId: 'a', qty: '3', discountPct: 5, vatRate: 1}],
    skipped: ['Mug'],
  });
});

test('a scan fills one line of its variant after another', () => {
  const lines = [
    line('1', {variantId: 'v', qty: '1.5'}),
    line('2', {variantId: 'v'}),
  ];
  expect(checkOff(lines, {1: '1'}, 'v')).toMatchObject({
    line: {id: '1'},
    qty: '1.5',
  });
  expect(checkOff(lines, {1: '1.5'}, 'v')).toMatchObject({
    line: {id: '2'},
    qty: '1',
  });
  expect(checkOff(lines, {1: '1.5', 2: '1'}, 'v').outcome).toBe('complete');
  expect(checkOff(lines, {}, 'other').outcome).toBe('notOnOrder');
});

test('an assortment runs sizes across, and keeps the column of a missing variant', () => {
  const product = {
    options: [
      {name: 'Size', values: ['S', 'M']},
      {name: 'Colour', values: ['White', 'Black']},
    ],
    variants: [
      {id: 'bm', options: {Size: 'M', Colour: 'Black'}},
      {id: 'bs', options: {Size: 'S', Colour: 'Black'}, archived: true},
      {id: 'ws', options: {Size: 'S', Colour: 'White'}},
      {id: 'wm', options: {Size: 'M', Colour: 'White'}},
    ],
  };
  expect(
    assortmentOf(product).map(row => [
      row.title,
      ...row.cells.map(cell => cell.item?.variant.id),
    ]),
  ).toEqual([
    ['White', 'ws', 'wm'],
    ['Black', undefined, 'bm'],
  ]);
});
