import {eInvoiceParties} from '@erp/domain';
import {describe, expect, test} from 'vitest';
import {serverForFile} from '../support';
import {PROFILE, SELLER_TAX_NUMBER} from '../support/e-invoice-scene';
import {returnsShop} from './shop';

const server = serverForFile();

async function counter() {
  const shop = await returnsShop(server);
  const {owner, act} = shop;
  const walkIn = await owner.put('/walk-in-customer');
  const basket = async lines =>
    (await owner.addOrder({contactId: walkIn.id, lines})).id;
  const bill = async id =>
    owner.get(`/invoices/${(await act(id, 'bill')).invoiceId}`);
  return {...shop, walkIn, basket, bill};
}

describe('an exchange', () => {
  test('keeps the price that was paid for as many as came back, and takes only the difference', async () => {
    const {invoice, pay, act, bill, line, other, balance} = await counter();
    const {orderId} = await pay(
      await invoice([line(2, {unitPrice: 80, discountPct: 10})]),
    );
    const {exchangeOrder, ...outcome} = await act(orderId, 'return', {
      lines: [line(1)],
      exchange: {lines: [{variantId: other.id, qty: 2}]},
      paidAmount: 120,
      method: 'card',
    });
    expect(outcome).toMatchObject({
      credit: '86.40',
      payable: '120.00',
      refundable: '0.00',
    });
    expect(exchangeOrder).toMatchObject({
      status: 'shipped',
      exchangeOf: orderId,
      lines: [
        {unitPrice: '80.00', discountPct: 10},
        {unitPrice: '100.00', discountPct: 0},
      ],
    });
    expect((await bill(exchangeOrder.id)).status).toBe('paid');
    expect(await balance()).toBe('0.00');
  });

  test('happens whole or not at all', async () => {
    const {owner, invoice, act, line, other, stock, balance} = await counter();
    const {orderId} = await invoice([line(1)]);
    const exchange = (qty, fields?) =>
      act(orderId, 'return', {
        lines: [line(1)],
        exchange: {lines: [{variantId: other.id, qty}]},
        ...fields,
      });
    expect((await exchange(11)).code).toBe('INSUFFICIENT_STOCK');
    expect((await exchange(1, {refundAmount: 5, method: 'cash'})).code).toBe(
      'OVERPAYMENT',
    );
    expect(await owner.list('returns')).toEqual([]);
    expect(await owner.list('orders')).toHaveLength(1);
    expect([await stock(), await balance()]).toEqual(['9 / 0', '120.00']);
  });

  test('before the invoice, the deposit pays for both orders', async () => {
    const {basket, act, bill, line, other, balance, walkIn} = await counter();
    const id = await basket([line(2)]);
    await act(id, 'sell', {amount: 240, method: 'cash'});
    const outcome = await act(id, 'return', {
      lines: [line(1)],
      exchange: {lines: [{variantId: other.id, qty: 1}]},
    });
    expect(outcome).toMatchObject({
      return: null,
      credit: '120.00',
      payable: '0.00',
      refundable: '0.00',
    });
    expect((await bill(outcome.exchangeOrder.id)).status).toBe('paid');
    expect((await bill(id)).status).toBe('paid');
    expect(await balance(walkIn)).toBe('0.00');
  });
});

describe('a counter sale', () => {
  test('confirms, ships and takes the money together, or does none of it', async () => {
    const {owner, basket, act, bill, line, stock, balance, walkIn} =
      await counter();
    expect(await owner.put('/walk-in-customer', {name: 'Another'})).toEqual(
      walkIn,
    );
    const id = await basket([line(11)]);
    const cash = {amount: 1320, method: 'cash'};
    expect((await act(id, 'sell', cash)).code).toBe('INSUFFICIENT_STOCK');
    expect(
      (await act(id, 'sell', {...cash, amount: 100, override: true})).message,
    ).toMatch(/pays in full/);
    expect([await stock(), await balance(walkIn)]).toEqual(['10 / 0', '0.00']);
    expect((await act(id, 'sell', {...cash, override: true})).status).toBe(
      'shipped',
    );
    expect((await bill(id)).status).toBe('paid');
    expect([await stock(), await balance(walkIn)]).toEqual(['-1 / 0', '0.00']);
  });

  test('a customer over their limit may pay in full and exchange evenly, but take nothing more on account', async () => {
    const {owner, contact, order, invoice, act, line, other} = await counter();
    const {orderId} = await invoice([line(2)]);
    await owner.patch(`/contacts/${contact.id}`, {
      baseVersion: 1,
      creditLimit: 0,
    });
    const {id} = await order([line(1)]);
    expect((await act(id, 'sell', {amount: 119, method: 'cash'})).code).toBe(
      'CREDIT_LIMIT',
    );
    expect((await act(id, 'sell', {amount: 120, method: 'cash'})).status).toBe(
      'shipped',
    );
    const exchange = qty =>
      act(orderId, 'return', {
        lines: [line(1)],
        exchange: {lines: [{variantId: other.id, qty}]},
      });
    expect((await exchange(2)).code).toBe('CREDIT_LIMIT');
    expect((await exchange(1)).payable).toBe('0.00');
  });

  test('a walk-in’s invoice lacks nothing for an e-Arşiv invoice', async () => {
    const {owner, basket, act, bill, line, walkIn} = await counter();
    const id = await basket([line(1)]);
    await act(id, 'sell', {amount: 120, method: 'cash'});
    const invoice = await bill(id);
    const home = `/workspaces/${owner.workspace.id}`;
    await owner.patch(home, {baseVersion: 1, taxNumber: SELLER_TAX_NUMBER});
    const profile = await owner.put('/einvoice-profile', PROFILE);
    const facts = {
      invoice,
      contact: walkIn,
      workspace: await owner.get(home),
      profile,
    };
    expect(eInvoiceParties(facts).party).toMatchObject({
      taxNumber: '11111111111',
      district: PROFILE.district,
      city: PROFILE.city,
    });
  });

  test('one walk-in’s credit never pays for another’s sale', async () => {
    const {owner, basket, act, bill, line, walkIn} = await counter();
    const id = await basket([line(1)]);
    await act(id, 'sell', {amount: 120, method: 'cash'});
    await bill(id);
    expect((await act(id, 'return', {lines: [line(1)]})).refundable).toBe(
      '120.00',
    );
    expect(
      (await owner.addInvoice({contactId: walkIn.id, lines: [line(1)]}))
        .paidAmount,
    ).toBe('0.00');
  });
});
