import type {Locator} from '@playwright/test';
import {shop} from '../orders/scene';
import type {ApiUser} from '../support';

/** Taps each in turn, and says how many taps that took. */
export async function tapsOf(...targets: Locator[]) {
  for (const target of targets) await target.click();
  return targets.length;
}

/** The order tests' shop, with a paid invoice of three small T-shirts and a mug. */
export async function shopWithSale(api: ApiUser) {
  const scene = await shop(api);
  const {customer, small, mug} = scene;
  const invoice = await api.addInvoice({
    contactId: customer.id,
    lines: [
      {variantId: small.id, qty: 3},
      {variantId: mug.id, qty: 1},
    ],
  });
  await api.post(`/invoices/${invoice.id}/payments`, {
    amount: invoice.grandTotal,
    method: 'cash',
  });
  const balance = async ({id} = customer) =>
    (await api.get(`/contacts/${id}/statement`)).closing;
  return {...scene, invoice, balance};
}
