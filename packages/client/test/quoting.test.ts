import {
  exact,
  formatMoney,
  sumOf,
  toAmount,
  toLineInput,
  withTypedDiscount,
} from '@erp/domain';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {isAvailable, pdfTools} from '../../../scripts/lib/programs.js';
import {
  PERSON,
  readUbl,
  sellerOn,
  xmlOf,
} from '../../server/test/e-invoice/scene';
import {pdfText} from '../../server/test/support/pdf';
import {OrderEditing, recentServices} from '../src';
import {
  deviceOf,
  expectSettled,
  firstConflict,
  keepMine,
  serverForFile,
  shopOn,
} from './support';

const server = serverForFile();
const SHIPPING = {
  description: 'Shipping',
  qty: '1',
  unitPrice: '40.00',
  vatRate: 20,
};

test.runIf(isAvailable(pdfTools))(
  'editor, device, server, PDF and e-invoice agree on any order',
  {timeout: 180_000},
  async () => {
    const api = await sellerOn(server);
    const contact = await api.addContact(PERSON);
    const product = await api.addProduct({
      unit: 'kg',
      variants: ['A', 'B', 'C', 'D', 'E', 'F'].map(sku => ({
        options: {Grade: sku},
        sku,
        stockQty: 10_000,
      })),
    });
    const device = await deviceOf(api);
    const anyLine = fc.record({
      isService: fc.constantFrom(false, false, true),
      qty: fc.integer({min: 1, max: 50_000}).map(n => (n / 1e3).toFixed(3)),
      unitPrice: fc.nat(9_999_999).map(n => (n / 1e4).toFixed(4)),
      discountPct: fc.constantFrom('', '', '10+5', '33.33'),
      vatRate: fc.constantFrom('0', '1', '10', '20'),
    });

    async function typeOffline(lines, pricesIncludeVat, percent) {
      device.api.setOffline(true);
      const editing = new OrderEditing(device.store, {
        kind: 'sales',
        contactId: contact.id,
        today: contact.createdAt.slice(0, 10),
        pricesIncludeVat,
      });
      for (const [at, {isService, ...typed}] of lines.entries()) {
        const {id} = isService
          ? editing.putService(SHIPPING)
          : editing.add([
              {item: {product, variant: product.variants[at]}, qty: '1'},
            ]);
        for (const [name, text] of Object.entries(typed))
          editing.type(id, name, text);
      }
      editing.change(
        entry => withTypedDiscount(entry, 'percent', percent).entry,
      );
      await editing.finish(editing.state);
      const order = await device.run('shipOrder', {id: editing.id});
      device.api.setOffline(false);
      await device.sync();
      return {seen: editing.state.totals, order};
    }

    const property = fc.asyncProperty(
      fc.array(anyLine, {minLength: 1, maxLength: 6}),
      fc.boolean(),
      fc.constantFrom('', '3.33', '10+5+3', '100'),
      async (lines, withVat, percent) => {
        const {seen, order} = await typeOffline(lines, withVat, percent);
        const invoice = await api.post('/invoices', {
          orderId: order.id,
          issue: true,
        });
        expect(order).toMatchObject({...seen, pricesIncludeVat: withVat});
        expect(invoice).toMatchObject(seen);

        const ubl = readUbl(await xmlOf(api, invoice));
        const column = cell => toAmount(sumOf(ubl.InvoiceLine.map(cell)));
        const discountOf = line => line.AllowanceCharge?.Amount ?? 0;
        expect(ubl.LegalMonetaryTotal).toMatchObject({
          AllowanceTotalAmount: column(discountOf),
          TaxExclusiveAmount: seen.subtotal,
          PayableAmount: seen.grandTotal,
        });
        expect(column(line => line.LineExtensionAmount)).toBe(seen.subtotal);
        expect(column(line => line.TaxTotal.TaxAmount)).toBe(seen.vatTotal);
        for (const line of ubl.InvoiceLine) {
          const full = exact(line.InvoicedQuantity).times(
            line.Price.PriceAmount,
          );
          expect(toAmount(full)).toBe(
            toAmount(sumOf([line.LineExtensionAmount, discountOf(line)])),
          );
        }

        const pdf = await pdfText(api, `/invoices/${invoice.id}/pdf`);
        const printed = {
          Net: seen.subtotal,
          VAT: seen.vatTotal,
          Total: seen.grandTotal,
        };
        for (const [label, amount] of Object.entries(printed))
          expect(pdf).toContain(`${label} ${formatMoney(amount, 'TRY', 'en')}`);
      },
    );
    await fc.assert(property, {seed: 1707, numRuns: 20, endOnFailure: true});
  },
);

test.each(['I', 'they'])(
  'when %s requote an order with VAT, a price that the other typed without keeps its worth',
  async who => {
    const {api, device, draft} = await shopOn(server);
    const {id, lines} = await draft(2);
    await device.sync();
    const edits = [
      {
        pricesIncludeVat: true,
        lines: [{...toLineInput(lines[0]), unitPrice: '120.00'}],
      },
      {
        discountAmount: '10.00',
        lines: [{...toLineInput(lines[0]), unitPrice: '90.00'}, SHIPPING],
      },
    ];
    const [mine, theirs] = who === 'I' ? edits : edits.reverse();
    device.api.setOffline(true);
    await device.run('updateOrder', {id, baseVersion: 1, ...mine});
    await api.patch(`/orders/${id}`, {baseVersion: 1, ...theirs});
    device.api.setOffline(false);
    await device.sync();
    await keepMine(device);
    await expectSettled(device, api);
    expect(await api.get(`/orders/${id}`)).toMatchObject({
      pricesIncludeVat: true,
      lines: [{unitPrice: '108.00'}, {unitPrice: '48.00'}],
      discountAmount: '12.00',
    });
  },
);

test('a service that I added offline still joins the order that a colleague shipped', async () => {
  const {api, contact, small, device} = await shopOn(server);
  const {id, lines, version} = await api.addOrder(
    {
      contactId: contact.id,
      pricesIncludeVat: true,
      lines: [{variantId: small.id, qty: 1}],
    },
    ['confirm'],
  );
  await device.sync();
  device.api.setOffline(true);
  await device.run('updateOrder', {
    id,
    baseVersion: version,
    lines: [{id: lines[0].id, qty: 3}, SHIPPING],
  });
  await api.post(`/orders/${id}/ship`);
  device.api.setOffline(false);
  await device.sync();
  expect((await firstConflict(device)).rest.input).toMatchObject({
    pricesIncludeVat: true,
    lines: [{variantId: small.id, qty: '2', unitPrice: '120.00'}],
  });
  await keepMine(device);
  await device.sync();
  expect((await api.get(`/orders/${id}`)).grandTotal).toBe('160.00');
});

test("recent services come once each, at their last price in the order's kind", async () => {
  const {contact, device} = await shopOn(server);
  const order = (kind, ...lines) =>
    device.run('createOrder', {kind, contactId: contact.id, lines});
  await order('sales', SHIPPING, {...SHIPPING, description: 'Printing'});
  await order('sales', {...SHIPPING, description: 'shipping', unitPrice: 50});
  await order('purchase', {...SHIPPING, description: 'Freight'});
  const open = await order('sales', {...SHIPPING, description: 'Typo'});
  expect(
    await device.store.read(recentServices, {
      kind: 'sales',
      pricesIncludeVat: true,
      exceptId: open.id,
    }),
  ).toEqual([
    {description: 'shipping', unitPrice: '60.00', vatRate: 20},
    {description: 'Printing', unitPrice: '48.00', vatRate: 20},
  ]);
});
