import {expect, test} from 'vitest';
import {draftOf} from '../src';
import {openShop} from './catalog/shop';

test('an order stored with the year 2062 and a draft invoice with 1900 can be edited and finished', async () => {
  const shop = openShop();
  const [{id: variantId}] = (await shop.save(draftOf())).variants;
  const draft = await shop.order([{variantId, qty: 2.5}]);
  const {id, date} = shop.records.put('orders', {...draft, date: '2062-01-06'});

  await shop.run('updateOrder', {id, baseVersion: 1, date, note: 'Urgent'});
  await shop.run('confirmOrder', {id, override: true});
  await shop.run('shipOrder', {id});
  const invoice = await shop.run('createInvoice', {orderId: id});
  shop.records.put('invoices', {...invoice, issueDate: '1900-01-01'});
  expect(await shop.run('issueInvoice', {id: invoice.id})).toMatchObject({
    issueDate: '2027-01-06',
    number: expect.stringMatching(/^INV-2027-/),
  });
});
