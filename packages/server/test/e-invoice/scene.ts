import {EInvoiceStandIn} from '@erp/stand-ins';
import {XMLParser} from 'fast-xml-parser';
import {afterAll, beforeAll, beforeEach, expect, vi} from 'vitest';
import {TestServer, type ApiUser} from '../support';
import {COMPANY, PROFILE, SELLER_TAX_NUMBER} from '../support/e-invoice-scene';

export * from '../support/e-invoice-scene';

/** One server and its gateway for the tests of a file; each test finds the gateway empty and well. */
export function sceneForFile() {
  const scene = {
    server: new TestServer(),
    gateway: undefined as unknown as EInvoiceStandIn,
    seller: (profile = {}) => sellerOn(scene.server, profile),
  };
  beforeAll(async () => {
    scene.gateway = await EInvoiceStandIn.start({
      registered: [COMPANY.taxNumber],
    });
    await scene.server.start({EINVOICE_URL: scene.gateway.url});
  });
  beforeEach(() => {
    scene.gateway.faults.clear();
    scene.gateway.documents.clear();
    scene.gateway.calls.length = 0;
    scene.gateway.verdict = 'accepted';
  });
  afterAll(async () => {
    await scene.gateway.close();
    await scene.server.remove();
  });
  return scene;
}

export async function sellerOn(server: TestServer, profile = {}) {
  const api = await server.owner({taxNumber: SELLER_TAX_NUMBER});
  await api.put('/einvoice-profile', {...PROFILE, ...profile});
  return api;
}

export const send = (api: ApiUser, {id}) =>
  api.post(`/invoices/${id}/einvoice/send`);
export const tryCancel = (api: ApiUser, {id}) =>
  api.attempt('POST', `/invoices/${id}/cancel`);

export const eventually = <T>(check: () => T | Promise<T>) =>
  vi.waitFor(check, {timeout: 45_000, interval: 50});

/** The invoice, once it has these fields. */
export const until = (api: ApiUser, {id}, fields: object) =>
  eventually(async () => {
    const invoice = await api.get(`/invoices/${id}`);
    expect(invoice).toMatchObject(fields);
    return invoice;
  });

export async function sendUntil(api: ApiUser, invoice, eStatus: string) {
  await send(api, invoice);
  return until(api, invoice, {eStatus});
}

export async function xmlOf(api: ApiUser, {id}, query = '') {
  const reply = await api.fetch('GET', `/invoices/${id}/einvoice/xml${query}`);
  const text = await reply.text();
  expect(reply.status, text).toBe(200);
  return text;
}

const LISTS = [
  'InvoiceLine',
  'TaxSubtotal',
  'Note',
  'AdditionalDocumentReference',
];

export const readUbl = (xml: string) =>
  new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: name => LISTS.includes(name),
  }).parse(xml).Invoice;
