import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {postgres} from '../../../../scripts/lib/programs.js';
import {readSettings} from '../../src';
import {writeBackup} from '../../src/operations/backup';
import {restore} from '../../src/operations/restore';
import {eventually, openShop} from '../marketplaces/shop';
import type {TestServer} from '../support';
import {PERSON, SELLER_TAX_NUMBER} from '../support/e-invoice-scene';

export const inData = (server: TestServer, name: string) =>
  path.join(server.env.DATA_DIR!, name);

export async function whileStopped(server: TestServer, work: () => unknown) {
  await server.running.close();
  await work();
  await server.start();
  // These use up the sockets from before.
  await eventually(() =>
    Promise.all(
      Array.from({length: 8}, () => server.stranger().get('/health')),
    ),
  ).toBeDefined();
}

export async function backUp(server: TestServer) {
  const settings = readSettings(server.env);
  const file = inData(server, `${crypto.randomUUID()}.backup`);
  await writeBackup(server.platform.database, settings, file);
  return {
    file,
    restore: () => whileStopped(server, () => restore(settings, file, true)),
  };
}

/** Copies the database with its own tools, and gives the function that puts the copy back. */
export async function copyBehindItsBack(server: TestServer) {
  const copy = inData(server, 'copy');
  const url = server.env.DATABASE_URL;
  const run = (tool: string, ...args: string[]) =>
    execFileSync(path.join(postgres.find(), tool), ['--dbname', url!, ...args]);
  await whileStopped(server, () =>
    url
      ? run('pg_dump', '-Fc', '-f', copy)
      : fs.copyFileSync(inData(server, 'erp.sqlite'), copy),
  );
  return () =>
    url
      ? run('pg_restore', '--clean', copy)
      : fs.copyFileSync(copy, inData(server, 'erp.sqlite'));
}

export async function openScene() {
  const shop = await openShop({taxNumber: SELLER_TAX_NUMBER});
  const {owner, small} = shop;
  const contact = await owner.addContact(PERSON);
  const order = (qty = 1) => ({
    contactId: contact.id,
    lines: [{variantId: small.id, qty}],
  });
  const year = (await owner.get('/number-series')).items[0].series.slice(-4);
  return {
    ...shop,
    year,
    order,
    inv: (count: number) => `INV-${year}-${String(count).padStart(6, '0')}`,
    shipped: (qty = 1) => owner.addOrder(order(qty), ['confirm', 'ship']),
    bill: ({id}) => owner.post('/invoices', {orderId: id, issue: true}),
    review: async () =>
      (await owner.get(`/workspaces/${owner.workspace.id}`)).review,
    finish: (body = {}) => owner.post('/restore-review/finish', body),
    numbersThatAre: async (fate: string) =>
      (await owner.get('/number-series'))[fate].map(({id}) => id),
  };
}
