import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type {Workspace} from '@erp/domain';
import {readSettings, startServer, systemActor} from '@erp/server';
import {EInvoiceStandIn} from '../e-invoice';
import {HepsiburadaStandIn, TrendyolStandIn} from '../marketplaces';
import {Clerk} from './clerk';
import {FIRST_DAY, History} from './history';
import {
  CUSTOMERS,
  E_INVOICE_PROFILE,
  OWNER,
  SIGN_IN,
  WORKSPACE,
} from './sample-company';
import {Shoppers} from './shoppers';

export interface Demo {
  url: string;
  email: string;
  password: string;
  /** Stops everything and deletes the data. */
  close(): Promise<void>;
}

const NEW_ORDER_EVERY_MS = 5 * 60_000;

/** It takes no other setting, so it can reach no real database, mail server or marketplace. */
export async function startDemo({
  HOST,
  PORT,
  WEB_DIR,
}: Record<string, string | undefined>): Promise<Demo> {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-demo-'));
  const removeData = (): void =>
    fs.rmSync(dataDir, {recursive: true, force: true});
  process.once('exit', removeData);
  const trendyol = await new TrendyolStandIn(0).start();
  const hepsiburada = await new HepsiburadaStandIn().start();
  const gateway = await EInvoiceStandIn.start({
    registered: CUSTOMERS.slice(0, 4).map(
      customer => customer.taxNumber as string,
    ),
  });
  const clerk = new Clerk();
  const settings = readSettings({
    HOST,
    PORT,
    WEB_DIR,
    DATA_DIR: dataDir,
    LOG_LEVEL: 'error',
    TRENDYOL_URL: trendyol.url,
    HEPSIBURADA_ORDERS_URL: hepsiburada.url,
    HEPSIBURADA_LISTINGS_URL: hepsiburada.url,
    MARKETPLACE_PAUSE_MS: '0',
    EINVOICE_URL: gateway.url,
  });
  const server = await startServer(settings, clerk.clock);
  clerk.url = server.url.replace(/0\.0\.0\.0|\[::\]/, 'localhost');
  // Only now is the port known, and invoice links need it.
  server.platform.settings.publicUrl = clerk.url;

  await clerk.post('/auth/register', OWNER);
  await clerk.goTo(FIRST_DAY);
  const workspaceId = (await clerk.post<Workspace>('/workspaces', WORKSPACE))
    .id;
  clerk.workspaceId = workspaceId;
  await server.platform.writer.write(
    {workspaceId, actor: systemActor('Demo')},
    async ({records, workspace}) =>
      records.put('workspaces', {...workspace, demo: true}),
  );
  await clerk.call('PUT', '/einvoice-profile', {
    ...E_INVOICE_PROFILE,
    apiKey: gateway.apiKey,
  });
  const shoppers = new Shoppers(clerk, trendyol, hepsiburada);
  await new History(clerk, shoppers).write([
    trendyol.connection,
    hepsiburada.connection,
  ]);

  // So that “Sync now” always has something to bring.
  const items = await clerk.plentifulItems();
  shoppers.buy(items, 'trendyol');
  shoppers.buy(items, 'hepsiburada');
  const timer = setInterval(() => shoppers.buy(items), NEW_ORDER_EVERY_MS);
  return {
    ...SIGN_IN,
    url: clerk.url,
    async close() {
      clearInterval(timer);
      await server.close();
      await Promise.all(
        [trendyol, hepsiburada, gateway].map(each => each.close()),
      );
      removeData();
    },
  };
}
