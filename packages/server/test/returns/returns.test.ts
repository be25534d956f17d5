import {describe, expect, test} from 'vitest';
import {serverForFile} from '../support';
import {returnsShop} from './shop';

const server = serverForFile();

describe('a return on an issued invoice', () => {
  test('3 × 33.33 with VAT comes back one by one, and no fourth', async () => {
    const {owner, invoice, credit, line, stock, balance} =
      await returnsShop(server);
    const billed = await invoice([line(3, {unitPrice: '33.33'})], {
      pricesIncludeVat: true,
    });
    expect(billed).toMatchObject({subtotal: '83.33', vatTotal: '16.66'});
    for (const [at, vatTotal] of ['5.55', '5.56', '5.55'].entries())
      expect(await credit(billed, [line(1)])).toMatchObject({
        number: `RET-${billed.issueDate.slice(0, 4)}-00000${at + 1}`,
        grandTotal: '33.33',
        vatTotal,
      });
    expect(await credit(billed, [line(1)])).toMatchObject({
      code: 'OVER_RETURN',
    });
    expect(await owner.get(`/invoices/${billed.id}`)).toMatchObject({
      status: 'paid',
      lines: billed.lines,
      payments: Array(3).fill({method: 'return', amount: '33.33'}),
    });
    expect([await stock(), await balance()]).toEqual(['10 / 0', '0.00']);
  });

  test('damaged goods and a price difference are credited, and the reports allow for each', async () => {
    const {owner, invoice, credit, line, variant, stock} = await returnsShop(
      server,
      {purchasePrice: 60},
    );
    const billed = await invoice([
      line(4),
      {description: 'Kargo', qty: 1, unitPrice: 40},
    ]);
    const made = await credit(billed, [
      line(1),
      line(1, {restock: false}),
      {variantId: variant.id, amount: 10},
      {id: billed.lines[1].id, amount: 15},
    ]);
    expect(made).toMatchObject({subtotal: '225.00', grandTotal: '270.00'});
    expect(await stock()).toBe('7 / 0');
    expect((await owner.list('stock-movements')).at(-1)).toMatchObject({
      reason: 'return',
      qty: '1',
      refId: made.id,
      refNumber: made.number,
    });
    const report = () =>
      owner.get(`/reports?from=${made.date}&to=${made.date}`);
    expect(await report()).toMatchObject({
      salesByChannel: [
        {net: '440.00', returnedNet: '225.00', returnedGross: '270.00'},
      ],
      grossMargin: {
        net: '190.00',
        cost: '180.00',
        margin: '10.00',
        netWithoutCost: '25.00',
      },
    });
    await owner.post(`/returns/${made.id}/cancel`);
    expect(await report()).toMatchObject({
      salesByChannel: [{returnedNet: '0.00'}],
      grossMargin: {margin: '160.00'},
    });
  });

  test('it holds its invoice until it is cancelled, and a refund outlasts it', async () => {
    const {owner, contact, invoice, pay, credit, line, stock, balance} =
      await returnsShop(server);
    const billed = await invoice([line(2)]);
    const made = await credit(billed, [line(1)]);
    expect(
      (await owner.attempt('POST', `/invoices/${billed.id}/cancel`, {})).body
        .message,
    ).toMatch(/Cancel its returns/);
    await owner.post(`/returns/${made.id}/cancel`);
    expect([await stock(), await balance()]).toEqual(['8 / 0', '240.00']);
    expect(
      (await owner.attempt('POST', `/returns/${made.id}/cancel`, {})).body.code,
    ).toBe('WRONG_STATE');
    await owner.post(`/invoices/${billed.id}/cancel`);

    const paid = await pay(await invoice([line(1)]));
    const refunded = await credit(paid, [line(1)]);
    expect(await balance()).toBe('-120.00');
    await owner.post('/account-payments', {
      contactId: contact.id,
      kind: 'sales',
      amount: 120,
      method: 'cash',
      refund: true,
    });
    await owner.post(`/returns/${refunded.id}/cancel`);
    expect(await balance()).toBe('120.00');
  });

  test('bad input names its cause and uses no number', async () => {
    const {owner, order, invoice, credit, line, other} =
      await returnsShop(server);
    const billed = await invoice([line(2)]);
    const faults = async (lines, fields?) =>
      Object.keys((await credit(billed, lines, fields)).fields);
    expect(await faults([])).toEqual(['lines']);
    expect(await faults([line(undefined)])).toEqual(['lines[0].qty']);
    expect(await faults([line(1, {amount: 1})])).toEqual(['lines[0].amount']);
    expect(await faults([line(2), line(1)])).toEqual(['lines[1].qty']);
    expect(await faults([{variantId: other.id, qty: 1}])).toEqual([
      'lines[0].id',
    ]);
    expect(await faults([line(1)], {date: '2999-01-01'})).toEqual(['date']);
    const draft = await owner.post('/invoices', {
      orderId: (await order([line(1)], ['confirm', 'ship'])).id,
    });
    expect((await credit(draft, [line(1)])).code).toBe('WRONG_STATE');
    expect((await credit(billed, [line(1)])).number).toMatch(/-000001$/);
  });

  test('goods go back to a supplier at their own cost, if they are there', async () => {
    const {owner, order, credit, line, stock, productId, variant} =
      await returnsShop(server, {purchasePrice: 60});
    const bought = await order(
      [line(10, {unitPrice: 90})],
      ['confirm', 'receive'],
      'purchase',
    );
    const billed = await owner.post('/invoices', {
      orderId: bought.id,
      issue: true,
    });
    const cost = async () =>
      (await owner.get(`/products/${productId}`)).variants[0].averageCost;
    const cheaper = await credit(billed, [
      {variantId: variant.id, amount: 100},
    ]);
    expect(await cost()).toBe('70.00');
    await owner.post(`/returns/${cheaper.id}/cancel`);
    expect(await cost()).toBe('75.00');
    expect((await credit(billed, [line(5)])).number).toMatch(/^PRET-/);
    expect([await stock(), await cost()]).toEqual(['15 / 0', '70.00']);

    await order([line(14)], ['confirm', 'ship']);
    expect(await credit(billed, [line(2)])).toMatchObject({
      code: 'INSUFFICIENT_STOCK',
      shortages: [{wanted: '2', available: '1'}],
    });
    await credit(billed, [line(2)], {override: true});
    expect(await stock()).toBe('-1 / 0');
  });
});

describe('taking back before the invoice is issued', () => {
  test('the lines and the discount shrink, the draft goes, and the last piece cancels the order', async () => {
    const {owner, contact, act, line, stock} = await returnsShop(server);
    const {id} = await owner.addOrder(
      {contactId: contact.id, lines: [line(3)], discountAmount: 10},
      ['confirm', 'ship'],
    );
    const draft = await owner.post('/invoices', {orderId: id});
    expect((await act(id, 'take-back', {lines: [line(4)]})).code).toBe(
      'OVER_RETURN',
    );
    expect((await owner.get(`/invoices/${draft.id}`)).status).toBe('draft');
    expect(await act(id, 'take-back', {lines: [line(1)]})).toMatchObject({
      status: 'shipped',
      invoiceId: null,
      discountAmount: '6.67',
      subtotal: '193.33',
      lines: [{qty: '2'}],
    });
    expect((await owner.get(`/invoices/${draft.id}`)).status).toBe('cancelled');
    expect(
      (await act(id, 'take-back', {lines: [line(undefined, {amount: 20})]}))
        .subtotal,
    ).toBe('173.33');
    expect(
      (
        await act(id, 'take-back', {
          lines: [line(1), line(1, {restock: false})],
        })
      ).status,
    ).toBe('cancelled');
    expect(await stock()).toBe('9 / 0');
  });

  test('it is refused before shipping and after issuing', async () => {
    const {order, invoice, act, line} = await returnsShop(server);
    for (const id of [
      (await order([line(1)], ['confirm'])).id,
      (await invoice([line(1)])).orderId,
    ])
      expect((await act(id, 'take-back', {lines: [line(1)]})).code).toBe(
        'WRONG_STATE',
      );
  });
});
