import fs from 'node:fs';
import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import {sql} from 'kysely';
import {describe, expect, onTestFinished, test} from 'vitest';
import {MIGRATIONS} from '../../src/platform/database/migrate';
import {TestServer} from '../support/test-server';
import {newProcess, onPostgres, until} from './support';

async function serverWithAccount(env = {}) {
  const server = await new TestServer().start(env);
  onTestFinished(() => server.remove());
  await server.owner();
  const folder = path.join(server.env.DATA_DIR!, 'backups');
  const backups = (kind: string) =>
    (fs.existsSync(folder) ? fs.readdirSync(folder).sort() : [])
      .filter(name => name.startsWith(kind) && name.endsWith('.sqlite'))
      .map(name => path.join(folder, name));
  const runDailyJob = async () => {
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
  return {server, backups, runDailyJob};
}

describe.skipIf(onPostgres)('the default database', () => {
  test('is backed up once a day, and the last seven are kept', async () => {
    const {server, backups, runDailyJob} = await serverWithAccount();
    for (let day = 10; day <= 19; day++) {
      for (const hour of ['01', '13']) {
        server.setTime(`2090-03-${day}T${hour}:00:00Z`);
        await runDailyJob();
      }
    }

    expect(
      backups('daily').map(file => /03-(\d\dT\d\d)/.exec(file)![1]),
    ).toEqual([13, 14, 15, 16, 17, 18, 19].map(day => `${day}T01`));
    const other = await newProcess();
    expect(await other.run(['restore', backups('daily')[0]!])).toMatchObject({
      status: 0,
    });
    await other.start();
  });

  test('keeps a SECRET_KEY out of its automatic backups', async () => {
    const SECRET_KEY = 'a key that its operator keeps off this disk';
    const {backups, runDailyJob} = await serverWithAccount({SECRET_KEY});
    await runDailyJob();
    const [file] = backups('daily');
    const other = await newProcess();

    expect(fs.readFileSync(file!).includes(SECRET_KEY)).toBe(false);
    expect((await other.run(['restore', file!])).output).toContain(
      'Set SECRET_KEY',
    );
    expect(await other.run(['restore', file!], {SECRET_KEY})).toMatchObject({
      status: 0,
    });
  });

  test('is backed up before a migration, and only then', async () => {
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
  });
});
