import {expect, test} from 'vitest';
import {isAvailable, pdfTools} from '../../../../scripts/lib/programs.js';
import {serverForFile} from '../support';
import {pdfText} from '../support/pdf';
import {shopOn} from './shop';

const server = serverForFile();
const SHIPPING = {description: 'Shipping', qty: 1, unitPrice: 40};

async function basketOn(steps = []) {
  const shop = await shopOn(server, {purchasePrice: 30});
  const {owner, contact, line, other} = shop;
  const lines = [
    line(3),
    line(1, {variantId: other.id, unitPrice: 50, vatRate: 10}),
    SHIPPING,
  ];
  const basket = await owner.addOrder(
    {contactId: contact.id, discountAmount: 10, lines},
    steps,
  );
  return {...shop, basket};
}

test('a price goes onto an order of either kind, and a purchase price has no VAT', async () => {
  const {owner, contact, line} = await shopOn(server, {
    salePrice: '399.90',
    purchasePrice: 200,
    vatRate: 10,
    pricesIncludeVat: true,
  });
  const priceOn = async fields =>
    (await owner.addOrder({contactId: contact.id, lines: [line(1)], ...fields}))
      .lines[0].unitPrice;
  expect(await priceOn({pricesIncludeVat: true})).toBe('399.90');
  expect(await priceOn({})).toBe('363.5455');
  expect(await priceOn({kind: 'purchase'})).toBe('200.00');
  expect(await priceOn({kind: 'purchase', pricesIncludeVat: true})).toBe(
    '220.00',
  );
});

test('a part shipment takes the service and its share of the discount, into the invoice and the report', async () => {
  const {owner, basket, line} = await basketOn(['confirm']);
  const shipped = await owner.post(`/orders/${basket.id}/ship`, {
    lines: [line(2)],
  });
  expect(await owner.get(`/orders/${shipped.backorderId}`)).toMatchObject({
    discountAmount: '4.29',
    lines: [{type: 'goods'}, {type: 'goods'}],
  });
  expect(
    await owner.post('/invoices', {orderId: basket.id, issue: true}),
  ).toMatchObject({
    discountAmount: '5.71',
    lines: [
      {type: 'goods', lineNet: '194.29'},
      {type: 'service', description: 'Shipping', lineNet: '40.00'},
    ],
    grandTotal: '281.15',
  });
  const report = await owner.get(
    `/reports?from=${basket.date}&to=${basket.date}`,
  );
  expect(report.grossMargin).toMatchObject({
    cost: '60.00',
    margin: '134.29',
    netWithoutCost: '40.00',
  });
});

test('bad terms are refused by name, and change nothing', async () => {
  const {owner, basket, edit, line} = await basketOn();
  for (const [name, fields] of [
    ['discountAmount', {discountAmount: '350.01'}],
    ['discountAmount', {discountAmount: -1}],
    ['discountAmount', {lines: [SHIPPING]}],
    ['pricesIncludeVat', {pricesIncludeVat: 'yes'}],
    ['lines[0].unitPrice', {lines: [{description: 'Shipping', qty: 1}]}],
    ['lines[0].description', {lines: [{...SHIPPING, description: ' '}]}],
    ['lines[0].description', {lines: [line(1, SHIPPING)]}],
  ]) {
    const {status, body} = await edit(basket, fields);
    expect([status, ...Object.keys(body.fields)]).toEqual([422, name]);
  }
  expect(await owner.get(`/orders/${basket.id}`)).toEqual(basket);
});

test('requoting converts prices and discount, and a shipped order still takes a service', async () => {
  const {basket, edit, stock} = await basketOn(['confirm', 'ship']);
  const lines = [
    ...basket.lines.map(({id}) => ({id})),
    {...SHIPPING, description: 'Pallet'},
  ];
  expect(
    (await edit(basket, {pricesIncludeVat: true, lines})).body,
  ).toMatchObject({
    lines: ['120.00', '55.00', '48.00', '40.00'].map(unitPrice => ({
      unitPrice,
    })),
    discountAmount: '11.86',
    grandTotal: '491.14',
  });
  expect(await stock()).toBe('7 / 0');
});

test('an order of services alone is shipped and invoiced', async () => {
  const {owner, contact} = await shopOn(server);
  expect(
    await owner.addInvoice({contactId: contact.id, lines: [SHIPPING]}),
  ).toMatchObject({grandTotal: '48.00'});
});

test.runIf(isAvailable(pdfTools))(
  'a quotation shows the discount once, and a delivery note only goods',
  async () => {
    const {owner, basket} = await basketOn();
    expect(await pdfText(owner, `/orders/${basket.id}/pdf`)).toMatch(
      /300\.00.*50\.00.*Shipping.*40\.00.*₺390\.00.*Order discount ₺10\.00.*Net ₺380\.00.*Total ₺451\.15/s,
    );
    const note = await pdfText(owner, `/orders/${basket.id}/delivery-note`);
    expect(note).toContain('T-shirt');
    expect(note).not.toContain('Shipping');
  },
);

test('VAT goes onto a price at its line’s own rate', async () => {
  const {owner, contact, line} = await shopOn(server);
  const order = await owner.addOrder({
    contactId: contact.id,
    pricesIncludeVat: true,
    lines: [line(1, {vatRate: 10})],
  });
  expect([order.subtotal, order.grandTotal]).toEqual(['100.00', '110.00']);
});
