import fs from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import BetterSqlite from 'better-sqlite3';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {SECRET_KEY as RELEASED_KEY} from '../../../client/test/released/sample';
import {ApiUser} from '../support/api-user';
import {
  at,
  Load,
  newProcess,
  onPostgres,
  openShop,
  photoCheck,
  startProcess,
  withDatabase,
} from './support';

const SECRET_KEY = 'a key of more than thirty-two characters';
const keyOf = server =>
  fs.readFileSync(path.join(server.dataDir, 'secret.key'), 'utf8');
const names = async api => (await api.list('contacts')).map(({name}) => name);

async function backUp(server) {
  const folder = fs.mkdtempSync(path.join(server.dataDir, 'elsewhere-'));
  const file = path.join(folder, 'copy.sqlite');
  expect(await server.run(['backup', file])).toMatchObject({status: 0});
  return file;
}

test(
  'a backup taken under load is consistent, and restores on another machine without its key',
  {timeout: 120_000},
  async () => {
    const server = await startProcess();
    const shop = await openShop(server);
    const expectPhotoOn = await photoCheck(shop.api);
    const load = new Load(shop, [server]);
    await load.untilMoreInvoices(120);
    const answeredBefore = [...load.invoices.values()];
    const file = await backUp(server);
    await load.stop();
    expect(fs.statSync(file).mode % 0o1000).toBe(0o600);
    expect(fs.readFileSync(file).includes(keyOf(server))).toBe(false);

    // Into the suite's kind of database, and into SQLite.
    for (const settings of onPostgres
      ? [{}, {DATABASE_URL: undefined}]
      : [{}]) {
      const other = await newProcess(settings);
      expect(await other.run(['restore', file])).toMatchObject({status: 0});
      await other.start();

      await expectPhotoOn(other);
      expect(keyOf(other)).not.toBe(keyOf(server));
      expect(await other.run(['check'])).toMatchObject({status: 0});
      const invoices = await at(other, shop.api).list('invoices');
      expect(invoices.map(({number}) => number)).toEqual(
        expect.arrayContaining(answeredBefore),
      );
    }
  },
);

test('restoring needs the server stopped and --replace, keeps what it replaces, and resets cursors', async () => {
  const server = await startProcess();
  const api = await ApiUser.owner(server.url);
  await api.addContact({name: 'Before'});
  const {cursor} = await api.get('/contacts');
  const file = await backUp(server);
  await api.addContact({name: 'After'});

  expect(await server.run(['restore', file, '--replace'])).toEqual({
    status: 1,
    output: expect.stringContaining('Stop it first'),
  });
  await server.stop('SIGTERM');
  expect(await server.run(['restore', file])).toEqual({
    status: 1,
    output: expect.stringContaining('Add --replace'),
  });
  const {output} = await server.run(['restore', file, '--replace']);
  await server.start();

  expect(await api.get(`/contacts?updatedSince=${cursor}`)).toMatchObject({
    reset: true,
    items: [{name: 'Before'}],
  });
  const [, kept] = /kept in (.*)/.exec(output)!;
  expect(fs.readFileSync(kept).includes(keyOf(server))).toBe(false);
  await server.stop('SIGTERM');
  expect(await server.run(['restore', kept, '--replace'])).toMatchObject({
    status: 0,
  });
  await server.start();
  expect(await names(api)).toEqual(['Before', 'After']);
});

test('a missing, foreign or cut-off file changes nothing', async () => {
  const server = await startProcess();
  const api = await ApiUser.owner(server.url);
  const file = await backUp(server);
  await api.addContact({name: 'After'});
  await server.stop('SIGTERM');
  const whole = fs.readFileSync(file);
  const refusal = async name => {
    const {status, output} = await server.run(['restore', name, '--replace']);
    expect(status).toBe(1);
    return output;
  };

  expect(await refusal('none.sqlite')).toContain('There is no file');
  for (const content of [
    '',
    'sku,name\n'.repeat(100),
    whole.subarray(0, whole.length / 2),
  ]) {
    fs.writeFileSync(path.join(server.dataDir, 'bad.sqlite'), content);
    expect(await refusal('bad.sqlite')).toContain(
      'is damaged, or is no backup',
    );
  }
  expect((await server.run(['backup', file])).output).toContain(
    'already exists',
  );
  await server.start();
  expect(await names(api)).toEqual(['After']);
});

test.skipIf(onPostgres)(
  'a database file too damaged to open is named as such, and can be restored over',
  async () => {
    const server = await startProcess();
    const api = await ApiUser.owner(server.url);
    await api.addContact({name: 'Before'});
    const file = await backUp(server);
    await server.stop('SIGTERM');
    fs.writeFileSync(
      path.join(server.dataDir, 'erp.sqlite'),
      'ruined'.repeat(1000),
    );

    expect((await server.run(['serve'])).output).toContain('erp restore');
    expect(await server.run(['restore', file, '--replace'])).toMatchObject({
      status: 0,
    });
    await server.start();
    expect(await names(api)).toEqual(['Before']);
  },
);

test('a database from a newer release is refused untouched by every command', async () => {
  const server = await startProcess();
  await ApiUser.owner(server.url);
  await server.stop('SIGTERM');
  await withDatabase(server, db =>
    sql`insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')`.execute(
      db,
    ),
  );
  const state = async () =>
    onPostgres
      ? withDatabase(server, db =>
          sql`select * from jobs, kysely_migration order by id, name`.execute(
            db,
          ),
        )
      : fs.readFileSync(path.join(server.dataDir, 'erp.sqlite'), 'base64');
  const before = await state();

  for (const command of ['serve', 'check', 'backup']) {
    expect(await server.run([command])).toEqual({
      status: 1,
      output: expect.stringContaining('from a newer release'),
    });
  }
  expect(await state()).toEqual(before);
});

test('backup and check do not invent a database where there is none', async () => {
  const server = await newProcess();
  for (const command of ['backup', 'check']) {
    expect(await server.run([command])).toEqual({
      status: 1,
      output: expect.stringMatching(/no database|No server has used/),
    });
  }
  expect(fs.readdirSync(server.dataDir)).toEqual([]);
});

test.skipIf(onPostgres)(
  'a database with a torn page is not backed up',
  async () => {
    const server = await startProcess();
    await ApiUser.owner(server.url);
    await server.stop('SIGTERM');
    const file = path.join(server.dataDir, 'erp.sqlite');
    const database = new BetterSqlite(file);
    const end = database
      .prepare(
        "select rootpage * page_size from sqlite_master, pragma_page_size where name = 'tokens_by_user'",
      )
      .pluck()
      .get() as number;
    database.close();
    fs.writeFileSync(file, fs.readFileSync(file).fill(1, end - 30, end));

    expect(await server.run(['backup', 'copy.sqlite'])).toEqual({
      status: 1,
      output: expect.stringContaining('database is damaged'),
    });
    expect(fs.readdirSync(server.dataDir).join()).not.toContain('copy');
  },
);

test('a server whose database has gone refuses to start, and names a command that works', async () => {
  const server = await startProcess();
  const api = await ApiUser.owner(server.url);
  await api.addContact({name: 'Before'});
  await server.run(['backup']);
  await server.stop('SIGTERM');
  if (onPostgres) {
    await withDatabase(server, async db => {
      await sql`drop schema public cascade`.execute(db);
      await sql`create schema public`.execute(db);
    });
  } else {
    fs.rmSync(path.join(server.dataDir, 'erp.sqlite'));
  }

  const {status, output} = await server.run(['serve']);
  expect(status).toBe(1);
  const [, file] = /erp restore "(.*)"/.exec(output)!;
  expect(await server.run(['restore', file])).toMatchObject({status: 0});
  await server.start();
  expect(await names(api)).toEqual(['Before']);
});

test.each(['backup', 'safety copy'])(
  'a %s of 0.1.0 restores, with the key that it holds',
  async kind => {
    const server = await newProcess();
    const folder = path.join(server.dataDir, 'old');
    const file = path.join(folder, 'erp.sqlite');
    const released = new URL(
      '../../../client/test/released/0.1.0/server.sqlite.gz',
      import.meta.url,
    );
    fs.mkdirSync(folder);
    fs.writeFileSync(file, gunzipSync(fs.readFileSync(released)));
    if (kind === 'backup') {
      const backup = new BetterSqlite(file);
      backup.exec('create table backup_key (key text)');
      backup.prepare('insert into backup_key values (?)').run(RELEASED_KEY);
      backup.close();
    } else {
      fs.writeFileSync(path.join(folder, 'secret.key'), RELEASED_KEY);
    }
    const command = ['restore', kind === 'backup' ? file : folder];

    expect((await server.run(command, {SECRET_KEY})).output).toContain(
      'SECRET_KEY is not the key of this backup',
    );
    expect(await server.run(command)).toMatchObject({status: 0});
    await server.start();
    expect(keyOf(server)).toBe(RELEASED_KEY);
    expect(
      await withDatabase(server, db =>
        db.selectFrom('credentials').select('ref').execute(),
      ),
    ).toHaveLength(1);
    expect(fs.readFileSync(await backUp(server)).includes(RELEASED_KEY)).toBe(
      false,
    );
  },
);
