import {expect, onTestFinished} from 'vitest';
import {checkBooks} from '../../src/operations/check';
import {shopOn} from '../orders/shop';

/** The order tests' shop, whose books must add up when the test ends. */
export async function returnsShop(server, product = {}) {
  const shop = await shopOn(server, product);
  const {owner, contact} = shop;
  onTestFinished(async () =>
    expect((await checkBooks(server.platform.database)).faults).toEqual([]),
  );
  return {
    ...shop,
    invoice: (lines, fields = {}) =>
      owner.addInvoice({contactId: contact.id, lines, ...fields}),
    pay: ({id, grandTotal}, amount = grandTotal) =>
      owner.post(`/invoices/${id}/payments`, {amount, method: 'cash'}),
    credit: ({id}, lines, fields = {}) =>
      owner
        .attempt('POST', '/returns', {invoiceId: id, lines, ...fields})
        .then(reply => reply.body),
    act: (id, name, body = {}) =>
      shop.step({id}, name, body).then(reply => reply.body),
    balance: async ({id} = contact) =>
      (await owner.get(`/contacts/${id}/statement`)).closing,
  };
}
