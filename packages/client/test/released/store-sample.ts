// Stores what this release writes, in a folder named after it, for every later one to open.
// Run once for each release: npx tsx packages/client/test/released/store-sample.ts
import fs from 'node:fs';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {DATA_VERSION} from '@erp/domain';
import Sqlite from 'better-sqlite3';
import {inRoot, readJson} from '../../../../scripts/lib/project.js';
import {ApiUser} from '../../../server/test/support/api-user';
import {PROFILE} from '../../../server/test/support/e-invoice-scene';
import {addPhoto} from '../../../server/test/support/photos';
import {ServerProcess} from '../../../server/test/support/server-process';
import {Device} from '../support/device';
import {
  dataForm,
  DEVICE_FILE,
  deviceFileOf,
  everythingIn,
  FACTS_FILE,
  SECRET_KEY,
  SERVER_FILE,
} from './sample';

const {version} = readJson(inRoot('package.json'));
const folder = inRoot('packages/client/test/released', version);
fs.mkdirSync(folder);

function keep(database: string, name: string) {
  const file = new Sqlite(database);
  file.exec('pragma journal_mode = delete; vacuum');
  file.close();
  fs.writeFileSync(
    path.join(folder, name),
    gzipSync(fs.readFileSync(database)),
  );
}

const server = await ServerProcess.start({SECRET_KEY});
const api = await ApiUser.owner(server.url, {taxNumber: '1234567890'});
await api.addMember('sales');
await api.put('/einvoice-profile', PROFILE);
const {key: apiKey} = await api.post('/api-keys', {
  name: 'Web shop',
  role: 'viewer',
});
const contact = await api.addContact({name: 'Işık Gıda', type: 'both'});
const product = await api.addProduct();
const [small, medium] = product.variants;
const order = (qty: number, kind = 'sales') => ({
  kind: kind as 'sales',
  contactId: contact.id,
  lines: [{variantId: small.id, qty}],
});
const invoice = await api.addInvoice(order(3));
await api.post(`/invoices/${invoice.id}/payments`, {
  amount: 100,
  method: 'bank',
});
await api.addOrder(order(5, 'purchase'), ['confirm', 'receive']);
await api.addOrder(order(2), ['confirm']);
await addPhoto(api, product);
const list = await api.post('/price-lists', {name: 'Bayi'});
await api.put(`/price-lists/${list.id}/prices`, {
  prices: [{productId: product.id, price: 90}],
});
await api.post('/orders', {
  ...order(1),
  pricesIncludeVat: true,
  discountAmount: 10,
  lines: [...order(1).lines, {description: 'Kargo', qty: 1, unitPrice: 40}],
});
await api.post('/returns', {
  invoiceId: invoice.id,
  lines: [{variantId: small.id, qty: 1, restock: false}],
});
await api.post('/account-payments', {
  contactId: contact.id,
  kind: 'sales',
  amount: 500,
  method: 'cash',
});
const count = await api.post('/stock-counts');
await api.post(`/stock-counts/${count.id}/lines`, {
  lines: [{variantId: small.id, qty: 3}],
});

const device = await Device.of(api);
await api.addProduct({sku: 'TAKEN'});
await device.run('createProduct', {
  name: 'Kupa',
  sku: 'TAKEN',
  unit: 'piece',
  salePrice: 40,
});
await device.sync();
// The server gets this one, and the device never hears so.
await device.run('adjustStock', {variantId: medium.id, qty: 5, note: 'Sayım'});
device.api.planWrites('replyLost');
await device.sync().catch(() => {});
await device.run('updateContact', {
  id: contact.id,
  baseVersion: 1,
  phone: '0532 222',
});
const {id} = await device.run('createOrder', order(4));
await device.run('confirmOrder', {id});
await device.run('shipOrder', {id, lines: [{variantId: small.id, qty: 1}]});

const facts = {
  dataVersion: DATA_VERSION,
  form: dataForm(),
  email: api.email,
  workspace: api.workspace,
  apiKey,
  gatewayKey: PROFILE.apiKey,
  stored: await everythingIn(api),
  queue: await device.outline(),
  afterSync: {
    queue: ['createProduct: refused'],
    stock: ['11 / 5', '15 / 0'],
    phone: '0532 222',
  },
};
await device.stop();
await server.stop('SIGTERM');
keep(path.join(server.dataDir, 'erp.sqlite'), SERVER_FILE);
keep(path.join(device.folder, deviceFileOf(api)), DEVICE_FILE);
fs.writeFileSync(
  path.join(folder, FACTS_FILE),
  `${JSON.stringify(facts, null, 2)}\n`,
);
await Promise.all([device.remove(), server.remove()]);
