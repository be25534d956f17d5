import {describe, expect, test} from 'vitest';
import {
  computeTotals,
  convertPrice,
  editEntry,
  editorRows,
  followEntry,
  KINDS,
  netPriceOf,
  placeOfLine,
  PLAIN_TERMS,
  quoteEntry,
  readDiscount,
  shownAmountOf,
  toEntryInput,
  toEntryLine,
  typeInto,
  undoShortening,
  upgraded,
  withLineVat,
  withPicks,
  withTypedDiscount,
} from '../src';
import {
  WITH_VAT,
  goods,
  shipping,
  BASKET,
  entryOf,
  figuresOf,
  totalOf,
} from './quoted-orders';

test.each([
  [[goods('a', '1', '399.90', 10)], '363.55 + 36.35 = 399.90'],
  [[goods('a', '1', '9.99')], '8.33 + 1.66 = 9.99'],
  [
    [goods('a', '2', '1.96', 13), goods('b', '2', '0.04', 24)],
    '3.53 + 0.47 = 4.00',
  ],
])('prices with VAT total to what was typed: %#', (lines, expected) => {
  const {subtotal, vatTotal, grandTotal} = computeTotals(lines, WITH_VAT);
  expect(`${subtotal} + ${vatTotal} = ${grandTotal}`).toBe(expected);
});

test("a marketplace's order that 0.1.0 stored with net prices keeps every figure", () => {
  const stored = {
    lines: [
      {qty: '1', unitPrice: '83.325', lineNet: '83.33'},
      {qty: '3', unitPrice: '27.775', lineNet: '83.32'},
    ].map(line => ({...line, gross: '99.99', discountPct: 0, vatRate: 20})),
    subtotal: '166.65',
    vatTotal: '33.33',
    grandTotal: '199.98',
    vatByRate: [{rate: 20, net: '166.65', vat: '33.33'}],
  };
  const order = upgraded(KINDS.orders, stored);
  expect(computeTotals(order.lines, order)).toMatchObject(stored);
  expect(
    withLineVat(order).map(line => [
      netPriceOf(order, line),
      shownAmountOf(order, line),
      line.lineVat,
    ]),
  ).toEqual([
    ['83.325', '83.33', '16.66'],
    ['27.775', '83.32', '16.67'],
  ]);
});

test('a price is converted to 2 decimals with VAT, and to 4 without', () => {
  expect(convertPrice('399.90', 10, WITH_VAT, PLAIN_TERMS)).toBe('363.5455');
  expect(convertPrice('8.3251', 20, PLAIN_TERMS, WITH_VAT)).toBe('9.99');
  expect(convertPrice('8.3251', 20, WITH_VAT, WITH_VAT)).toBe('8.3251');
});

test("the goods share the order's discount, and a service takes none", () => {
  expect(
    computeTotals(BASKET, {...PLAIN_TERMS, discountAmount: '10.00'}),
  ).toMatchObject({
    lines: [{lineNet: '291.43'}, {lineNet: '48.57'}, {lineNet: '40.00'}],
    vatByRate: [{vat: '4.86'}, {vat: '66.29'}],
    grandTotal: '451.15',
  });
});

test.each([
  ['10+5', 14.5],
  ['10 + 2,5', 12.25],
  ['10+', 10],
  ['10+2,', 11.8],
  ['10+5+3', 17.07],
  ['100+5', 100],
  ['', 0],
  ['10+150', 'Must be between 0 and 100'],
  ['10+x', 'Must be a number'],
  ['10+5.123', 'At most 2 decimals'],
  ['1+'.repeat(5000), 'Must be a number'],
])('chained discount %#', (text, expected) => {
  const read = readDiscount(text);
  expect(read.fault?.en ?? read.percent).toBe(expected);
});

test.each(['+', '+5', '10++5'])('"%s" is no discount', text => {
  expect(readDiscount(text).fault).toBeDefined();
});

describe("the order's discount, as it is typed", () => {
  const basket = entryOf(BASKET);

  test.each([
    ['amount', '10', '10.00'],
    ['percent', '10+5', '50.75'],
    ['total', '451.15', '10.00'],
    ['total', '463', '0.00'],
    ['total', '48', '350.00'],
    ['amount', '', '0.00'],
    ['amount', '350.01', "Cannot be more than the goods' 350.00"],
    ['amount', '1.001', 'At most 2 decimals'],
    ['total', '47.99', 'Must be between 48.00 and 463.00'],
    ['total', '500', 'Must be between 48.00 and 463.00'],
  ])('%s "%s" gives %s', (way, text, expected) => {
    const {entry, fault} = withTypedDiscount(basket, way, text);
    expect(fault?.en ?? entry.discountAmount).toBe(expected);
  });

  test('a total that no net gives is missed downwards, and met with VAT', () => {
    const net = entryOf([goods('a', '1', '400.00', 10)]);
    const agreed = entry =>
      totalOf(withTypedDiscount(entry, 'total', '399.9').entry);
    expect(agreed(net)).toBe('399.89');
    expect(agreed(quoteEntry(net, true))).toBe('399.90');
  });

  test('a percent follows the goods, and an amount stays', () => {
    const fewer = {lines: basket.lines.slice(1)};
    const after = way =>
      editEntry(withTypedDiscount(basket, way, '10').entry, fewer)
        .discountAmount;
    expect([after('percent'), after('amount')]).toEqual(['5.00', '10.00']);
  });

  test('goods that fall below it are neither given away nor left unsaved', () => {
    const entry = {
      ...basket,
      discountAmount: '60.00',
      lines: [basket.lines[1]],
    };
    expect(figuresOf(entry)).toMatchObject({
      totals: {grandTotal: '55.00'},
      discountFault: {en: "Cannot be more than the goods' 50.00"},
    });
    expect(toEntryInput(entry).discountAmount).toBe('0.00');
  });
});

test('margin and the below-cost warning go by the net after every discount', () => {
  const costs = {a: '80.00', b: '49.00'};
  expect(figuresOf(entryOf(BASKET), costs)).toMatchObject({
    margin: {amount: '61.00', percent: 17.4, isPartial: false},
    belowCost: new Set(),
  });
  const discounted = entryOf(BASKET, {...PLAIN_TERMS, discountAmount: '10.00'});
  expect(figuresOf(discounted, costs).margin.amount).toBe('51.00');
  expect([...figuresOf(discounted, costs).belowCost]).toEqual(['b']);
  expect([...figuresOf(entryOf(BASKET, WITH_VAT), costs).belowCost]).toEqual([
    'b',
  ]);
  expect(figuresOf(entryOf(BASKET), {a: '100.00'}).margin).toEqual({
    amount: '0.00',
    percent: 0,
    isPartial: true,
  });
  expect(figuresOf(entryOf(BASKET)).margin).toBeNull();
});

test('a price keeps its worth when the other person requotes the order with VAT', () => {
  const was = entryOf(BASKET);
  const cheaper = editEntry(was, {
    lines: was.lines.with(0, typeInto(was.lines[0], 'unitPrice', '90')),
  });
  const requoted = quoteEntry(was, true);
  for (const [mine, theirs] of [
    [cheaper, requoted],
    [requoted, cheaper],
  ]) {
    expect(followEntry(was, mine, theirs)).toMatchObject({
      pricesIncludeVat: true,
      lines: ['108.00', '55.00', '48.00'].map(unitPrice => ({unitPrice})),
    });
  }
});

test('three variants are a group, and five are folded', () => {
  const ids = ['a1', 'b1', 'c1', 'a2', 'b2', 'b3', 'c2', 'c3', 'c4', 'c5'];
  const lines = [...ids.map(id => goods(id, '1', '1')), shipping].map(
    toEntryLine,
  );
  const rowsWith = (...opened) =>
    editorRows(
      lines,
      id => (id ? {product: {id: id[0]}} : undefined),
      new Map(opened),
    );
  const outline = rows => rows.map(row => row.id).join(' ');
  expect(outline(rowsWith())).toBe('a1 b b1 b2 b3 c a2 shipping');
  expect(outline(rowsWith(['b', false], ['c', true]))).toBe(
    'a1 b c c1 c2 c3 c4 c5 a2 shipping',
  );
  expect(['b2', 'c4'].map(id => placeOfLine(rowsWith(), id))).toEqual([3, 5]);
});

test.each([
  ['90.00', '90.00'],
  ['100.00', '110.00'],
])(
  'a dearer size joins a group at %s for %s, ahead of the services',
  (shared, unitPrice) => {
    const itemOf = id => ({
      product: {
        id: 'boot',
        salePrice: '100.00',
        vatRate: 20,
        pricesIncludeVat: false,
      },
      variant: {id, salePrice: id === 'xl' ? '110.00' : null},
    });
    const {lines} = entryOf([
      ...['s', 'm', 'l'].map(id => goods(id, '1', shared, 20, 5)),
      shipping,
    ]);
    const start = {
      ...PLAIN_TERMS,
      kind: 'sales',
      discountPct: 0,
      newId: () => 'xl',
    };
    expect(
      withPicks(lines, [{item: itemOf('xl'), qty: '2'}], start, itemOf).slice(
        3,
      ),
    ).toMatchObject([
      {id: 'xl', qty: '2', unitPrice, discountPct: 5},
      {id: 'shipping'},
    ]);
  },
);

test('a removal that is undone after requoting comes back converted', () => {
  const before = entryOf(BASKET);
  const after = editEntry(before, {lines: before.lines.slice(1)});
  const {lines} = undoShortening(before, after, quoteEntry(after, true));
  expect(lines.map(line => line.unitPrice)).toEqual([
    '120.00',
    '55.00',
    '48.00',
  ]);
});
