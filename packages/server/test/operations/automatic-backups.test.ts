import fs from 'node:fs';
import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {MIGRATIONS} from '../../src/platform/database/migrate';
import {TestServer} from '../support/test-server';
import {newProcess, onPostgres, until} from './support';

async function serverWithAccount(env = {}) {
  const server = await new TestServer().start(env);
  onTestFinished(() => server.remove());
  const owner = await server.owner();
  const folder = path.join(server.env.DATA_DIR!, 'backups');
  const backups = (kind: string) =>
    (fs.existsSync(folder) ? fs.readdirSync(folder).sort() : [])
      .filter(name => name.startsWith(kind) && name.endsWith('.sqlite'))
      .map(name => path.join(folder, name));
  const state = async () => {
    const {email, password} = owner;
    Object.assign(owner, await owner.post('/auth/login', {email, password}));
    return owner.get('/backups');
  };
  const runDailyJob = async (hour: string) => {
    server.setTime(`${hour}:00:00Z`);
    const {jobs, database} = server.platform;
    await jobs.enqueue({kind: 'backup', key: 'daily'});
    await until(() =>
      database.reader
        .selectFrom('jobs')
        .select('id')
        .where('kind', '=', 'backup')
        .where('run_at', '>', Date.now())
        .executeTakeFirst(),
    );
  };
  return {server, owner, state, backups, runDailyJob};
}

test(
  'the database is backed up once a day, and the last seven are kept',
  {timeout: 180_000},
  async () => {
    const {backups, runDailyJob} = await serverWithAccount();
    for (let day = 10; day <= 17; day++) {
      for (const hour of ['01', '13']) {
        await runDailyJob(`2090-03-${day}T${hour}`);
      }
    }

    expect(
      backups('daily').map(file => /03-(\d\dT\d\d)/.exec(file)![1]),
    ).toEqual([11, 12, 13, 14, 15, 16, 17].map(day => `${day}T01`));
    const other = await newProcess();
    expect(await other.run(['restore', backups('daily')[0]!])).toMatchObject({
      status: 0,
    });
    await other.start();
  },
);

test('a damaged database pushes no good backup out, and its owners are told once a day', async () => {
  const {server, owner, backups, state, runDailyJob} =
    await serverWithAccount();
  const {id} = await owner.addContact();
  const {db} = server.platform.database;
  await runDailyJob('2090-03-10T01');
  const good = backups('daily');
  await sql`update contacts set data = substr(data, 1, 20)`.execute(db);
  for (const hour of ['11T01', '11T02', '12T01'])
    await runDailyJob(`2090-03-${hour}`);

  expect(fs.readdirSync(path.dirname(good[0]!))).toEqual(
    good.map(file => path.basename(file)),
  );
  expect(await state()).toMatchObject({
    lastGoodAt: expect.stringContaining('2090-03-10'),
    failure: {fault: 'damaged'},
  });
  expect(server.mailsTo(owner.email)).toEqual(
    Array(2).fill(expect.stringContaining('database is damaged')),
  );
  await db.deleteFrom('contacts').where('id', '=', id).execute();
  await runDailyJob('2090-03-12T02');
  expect(await state()).toEqual({
    lastGoodAt: expect.stringContaining('2090-03-12'),
    failure: null,
  });
});

test('backups that a wrong clock dated ahead do not count as the newest', async () => {
  const {server, backups, state, runDailyJob} = await serverWithAccount();
  await runDailyJob('2090-03-10T01');
  await runDailyJob('2095-01-01T01');
  const ahead = backups('daily-2095')[0]!;
  for (const day of [2, 3, 4, 5, 6, 7])
    fs.copyFileSync(ahead, ahead.replace('01T', `0${day}T`));
  server.setTime('2090-03-10T02:00:00Z');
  expect((await state()).lastGoodAt).toContain('2090-03-10');

  await runDailyJob('2090-03-11T01');
  expect(backups('daily')).toHaveLength(7);
  expect([
    ...backups('daily-2090-03-10T01'),
    ...backups('daily-2090-03-11'),
  ]).toHaveLength(2);
});

test.skipIf(onPostgres)(
  'the default database is backed up before a migration, and only then',
  async () => {
    const {server, backups} = await serverWithAccount();
    await server.restart();
    expect(backups('before-migration')).toEqual([]);

    MIGRATIONS['999-next'] = {
      up: db => sql`delete from users`.execute(db).then(() => {}),
    };
    onTestFinished(() => void delete MIGRATIONS['999-next']);
    await server.restart();

    const backup = new BetterSqlite(backups('before-migration')[0]);
    expect(backup.prepare('select count(*) from users').pluck().get()).toBe(1);
    backup.close();
  },
);
