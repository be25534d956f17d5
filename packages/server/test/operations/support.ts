import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, onTestFinished, vi} from 'vitest';
import {openDatabase} from '../../src/platform/database/open';
import {ApiUser} from '../support/api-user';
import {addPhoto, photoBytes} from '../support/photos';
import {ServerProcess, type Settings} from '../support/server-process';
import {newDatabaseUrl} from '../support/test-server';

export const onPostgres = Boolean(process.env.TEST_POSTGRES_URL);

export const until = <T>(check: () => T | Promise<T>) =>
  vi.waitUntil(check, {timeout: 45_000, interval: 20});

/** A server process for this test alone, on the suite's kind of database, not started yet. */
export async function newProcess(settings: Settings = {}) {
  const server = await ServerProcess.create({
    DATABASE_URL: await newDatabaseUrl(),
    ...settings,
  });
  onTestFinished(() => server.remove());
  return server;
}

export async function startProcess(settings: Settings = {}) {
  const server = await newProcess(settings);
  await server.start();
  return server;
}

/** Reads or edits a server's database behind its back. */
export async function withDatabase(server: ServerProcess, work) {
  const database = await openDatabase({
    dataDir: server.dataDir,
    databaseUrl: server.env.DATABASE_URL,
  });
  try {
    return await work(database.db);
  } finally {
    await database.close();
  }
}

export const at = (server: {url: string}, api: ApiUser) => {
  const {accessToken, workspace} = api;
  return Object.assign(new ApiUser(server.url), {accessToken, workspace});
};

/** Adds a photo, and gives the check that a server has those very bytes. */
export async function photoCheck(api: ApiUser) {
  const photo = await addPhoto(api, await api.addProduct({sku: 'PICTURED'}));
  const bothSizes = (user: ApiUser) =>
    Promise.all(
      ['full', 'thumbnail'].map(size => photoBytes(user, photo, size)),
    );
  const stored = await bothSizes(api);
  return async (server: {url: string}) =>
    expect(await bothSizes(at(server, api))).toEqual(stored);
}

const OPENING_STOCK = 1_000_000;

export async function openShop(server: {url: string}) {
  const api = await ApiUser.owner(server.url);
  const {variants} = await api.addProduct({stockQty: OPENING_STOCK});
  const order = {
    kind: 'sales',
    contactId: (await api.addContact()).id,
    lines: variants.map(({id}) => ({variantId: id, qty: 1})),
  };
  return {api, variants, order};
}

/**
 * Sellers who take orders from draft to a paid invoice without a pause. Like a
 * device, each repeats an unanswered write under the same key, on the next server.
 */
export class Load {
  readonly invoices = new Map<string, string>();
  readonly outages = new Set<string>();
  unanswered = 0;
  private isStopping = false;
  private turn = 0;
  private failure?: unknown;
  private readonly sellers: Promise<unknown>;
  private readonly apis: ApiUser[];

  constructor(
    private readonly shop: Awaited<ReturnType<typeof openShop>>,
    servers: Array<{url: string}>,
  ) {
    this.apis = servers.map(server => at(server, shop.api));
    this.sellers = Promise.all(
      Array.from({length: 6}, () => this.sell()),
    ).catch(error => (this.failure = error));
    onTestFinished(() => {
      this.failure ??= new Error('The test has ended');
    });
  }

  async untilMoreInvoices(count = 10) {
    const wanted = this.invoices.size + count;
    await until(() => this.failure || this.invoices.size >= wanted);
    if (this.failure) throw this.failure;
  }

  async stop() {
    this.isStopping = true;
    await this.sellers;
    if (this.failure) throw this.failure;
  }

  /** The server holds exactly what was answered: no more, no less, and numbered without a gap. */
  async expectAllOn(server: ServerProcess) {
    const api = at(server, this.shop.api);
    const count = this.invoices.size;
    const invoices = await api.list('invoices');
    expect(new Map(invoices.map(({id, number}) => [id, number]))).toEqual(
      this.invoices,
    );
    expect(new Set(invoices.map(({status}) => status))).toEqual(
      new Set(['paid']),
    );
    expect(await api.list('orders')).toHaveLength(count);
    for (const variant of this.shop.variants) {
      expect(await api.stockOf(variant)).toBe(`${OPENING_STOCK - count} / 0`);
    }
    expect(await server.run(['check'])).toEqual({
      status: 0,
      output: 'Workspaces checked: 1. Faults: none.\n',
    });
  }

  private async sell() {
    while (!this.isStopping) {
      const {id: orderId} = await this.write('/orders', this.shop.order);
      await this.write(`/orders/${orderId}/confirm`);
      await this.write(`/orders/${orderId}/ship`);
      const {id, number, grandTotal} = await this.write('/invoices', {
        orderId,
        issue: true,
      });
      await this.write(`/invoices/${id}/payments`, {
        amount: grandTotal,
        method: 'cash',
      });
      this.invoices.set(id, number);
    }
  }

  private async write(route: string, body = {}) {
    const headers = {'idempotency-key': randomUUID()};
    while (!this.failure) {
      const api = this.apis[this.turn++ % this.apis.length]!;
      const reply = await api
        .attempt('POST', route, body, headers)
        .catch(() => undefined);
      if (!reply) this.unanswered += 1;
      else if (reply.status === 503) this.outages.add(reply.body.message);
      else if (reply.status < 300) return reply.body;
      else throw new Error(`${route}: ${JSON.stringify(reply)}`);
      await sleep(20);
    }
    throw this.failure;
  }
}
