import {randomUUID} from 'node:crypto';
import type {ApiUser} from './api-user';

export const SELLER_TAX_NUMBER = '1234567890';

export const PROFILE = {
  legalName: 'Işıl Tekstil Ltd. Şti.',
  taxOffice: 'Güngören',
  address: 'Çınar Sk. No: 12',
  district: 'Güngören',
  city: 'İstanbul',
  alias: 'urn:mail:defaultgb@example.com',
  eInvoiceSeries: 'EFA',
  eArchiveSeries: 'ARS',
  apiKey: 'stand-in-api-key',
};

/** Tests register this one at the gateway, so it gets an e-Fatura. */
export const COMPANY = {
  name: 'Deniz Market A.Ş.',
  taxNumber: '9876543217',
  taxOffice: 'Konak',
  district: 'Konak',
  city: 'İzmir',
};

export const PERSON = {
  name: 'Ayşe Nur Öztürk',
  taxNumber: '12345678950',
  district: 'Çankaya',
  city: 'Ankara',
};

/** An issued invoice to a new customer, by default of 3 × 100.00 less 10% at 20% VAT. */
export async function invoiceTo(
  api: ApiUser,
  buyer: object,
  lines: object[] = [{qty: 3, discountPct: 10}],
  productFields = {},
  terms = {},
) {
  const contact = await api.addContact(buyer);
  const {variants} = await api.addProduct({
    sku: randomUUID().slice(0, 8),
    stockQty: 100_000,
    ...productFields,
  });
  return api.addInvoice({
    contactId: contact.id,
    lines: lines.map(line =>
      'description' in line ? line : {variantId: variants[0].id, ...line},
    ),
    ...terms,
  });
}
