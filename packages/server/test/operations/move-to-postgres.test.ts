import fs from 'node:fs';
import {sql} from 'kysely';
import {describe, expect, test} from 'vitest';
import {ApiUser} from '../support/api-user';
import {newDatabaseUrl} from '../support/test-server';
import {
  Load,
  onPostgres,
  openShop,
  photoCheck,
  startProcess,
  withDatabase,
} from './support';

const everyRow = (server, settings = {}) =>
  withDatabase({dataDir: server.dataDir, env: settings}, async db => {
    const tables = {};
    for (const {name} of await db.introspection.getTables()) {
      const {rows} = await sql`select * from ${sql.table(name)}`.execute(db);
      tables[name] = rows.map(row => JSON.stringify(row)).sort();
    }
    return tables;
  });

describe.runIf(onPostgres)('erp migrate-to-postgres', () => {
  test(
    'moves every row, and devices and numbering carry on',
    {timeout: 120_000},
    async () => {
      const server = await startProcess({DATABASE_URL: undefined});
      const shop = await openShop(server);
      const expectPhotoOn = await photoCheck(shop.api);
      const load = new Load(shop, [server]);
      await load.untilMoreInvoices(120);
      const {cursor} = await shop.api.get('/contacts');
      const target = {DATABASE_URL: await newDatabaseUrl()};

      expect(
        (await server.run(['migrate-to-postgres'], target)).output,
      ).toContain('Stop it first');
      await server.stop('SIGKILL');
      const before = await everyRow(server);
      expect(await server.run(['migrate-to-postgres'], target)).toEqual({
        status: 0,
        output: expect.stringContaining('Moved'),
      });
      expect(await everyRow(server, target)).toEqual(before);
      expect(
        fs.readdirSync(server.dataDir).filter(name => name.startsWith('erp.')),
      ).toEqual(['erp.sqlite.moved']);

      await server.start(target);
      await load.untilMoreInvoices();
      await load.stop();
      await load.expectAllOn(server);
      await expectPhotoOn(server);
      expect(
        await shop.api.get(`/contacts?updatedSince=${cursor}`),
      ).toMatchObject({reset: false, items: []});
    },
  );

  test('refuses a target that has accounts, or none', async () => {
    const [source, occupied] = await Promise.all([
      startProcess({DATABASE_URL: undefined}),
      startProcess(),
    ]);
    const apis = await Promise.all(
      [source, occupied].map(({url}) => ApiUser.owner(url)),
    );
    await Promise.all([source.stop('SIGTERM'), occupied.stop('SIGTERM')]);

    expect((await source.run(['migrate-to-postgres'])).output).toContain(
      'Set DATABASE_URL',
    );
    expect(
      await source.run(['migrate-to-postgres'], {
        DATABASE_URL: occupied.env.DATABASE_URL,
      }),
    ).toEqual({
      status: 1,
      output: expect.stringContaining('already has accounts'),
    });
    await Promise.all([source.start(), occupied.start()]);
    for (const api of apis) expect(await api.list('contacts')).toEqual([]);
  });
});
