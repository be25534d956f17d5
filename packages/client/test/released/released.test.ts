import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {mapValues, sortBy} from 'es-toolkit';
import {expect, onTestFinished, test} from 'vitest';
import {TestServer} from '../../../server/test/support/test-server';
import {Device, serverView} from '../support';
import {
  DEVICE_FILE,
  deviceFileOf,
  everythingIn,
  FACTS_FILE,
  readSample,
  RELEASES,
  SECRET_KEY,
  SERVER_FILE,
} from './sample';

/** Lists go by last change, and an upgrade is one. */
const byId = lists => mapValues(lists, list => sortBy(list, ['id']));

test.each(RELEASES)(
  "release %s's server database and device queue open whole",
  async release => {
    const read = (name: string) => readSample(release, name);
    const {email, workspace, apiKey, gatewayKey, stored, queue, afterSync} =
      JSON.parse(String(read(FACTS_FILE)));
    const DATA_DIR = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-released-'));
    fs.writeFileSync(
      path.join(DATA_DIR, 'erp.sqlite'),
      gunzipSync(read(SERVER_FILE)),
    );
    const server = new TestServer();
    // Soon after it was stored, while the server still knows the lost reply's key.
    server.setTime(Date.parse(workspace.createdAt) + 86_400_000);
    await server.start({DATA_DIR, SECRET_KEY});
    const device = new Device();
    onTestFinished(() => device.remove().then(() => server.remove()));

    const api = server.stranger();
    Object.assign(
      api,
      await api.post('/auth/login', {email, password: api.password}),
      {email, workspace},
    );
    expect(byId(await everythingIn(api))).toMatchObject(byId(stored));
    for (const {id, contactId, payments} of stored.invoices) {
      const route = `/contacts/${contactId}/statement`;
      const {entries, closing} = await api.get(route);
      expect(
        entries.filter(
          each => each.invoiceId === id && each.type === 'payment',
        ),
      ).toHaveLength(
        payments.filter(each => !each.voidedAt && !each.sourceId).length,
      );
      expect((await api.get(`${route}?from=2999-01-01`)).closing).toBe(closing);
    }
    const byKey = Object.assign(server.stranger(), {accessToken: apiKey});
    expect(await byKey.list('contacts')).toMatchObject(stored.contacts);
    const {database, secrets} = server.platform;
    const sealed = await database.reader
      .selectFrom('credentials')
      .select('sealed')
      .execute();
    expect(sealed.map(row => secrets.unseal(row.sealed))).toEqual([gatewayKey]);

    fs.writeFileSync(
      path.join(device.folder, deviceFileOf(api)),
      gunzipSync(read(DEVICE_FILE)),
    );
    await device.restart();
    await device.signIn(api);
    expect(await device.outline()).toEqual(queue);
    await device.sync();
    expect({
      queue: await device.outline(),
      stock: await Promise.all(
        stored.products
          .find(({sku}) => sku === 'TS')
          .variants.map(each => api.stockOf(each)),
      ),
      phone: (await api.list('contacts'))[0].phone,
    }).toEqual(afterSync);
    expect(await device.view()).toEqual(await serverView(api));
  },
);
