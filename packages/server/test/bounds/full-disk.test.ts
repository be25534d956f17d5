import {execFileSync, spawn} from 'node:child_process';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {
  onPostgres,
  openShop,
  startProcess,
  until,
  withDatabase,
} from '../operations/support';
import type {ServerProcess} from '../support/server-process';

/** The system refuses this one process every byte that it would write to a file. */
function startWithoutRoom(server: ServerProcess) {
  const child = spawn(
    'prlimit',
    ['--fsize=0:unlimited', process.execPath, server.program, 'serve'],
    {env: server.env, stdio: 'ignore'},
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  return () =>
    execFileSync('prlimit', [`--pid=${child.pid}`, '--fsize=unlimited']);
}

/** PostgreSQL answers every write with its error for a full disk. */
async function startWithoutRoomInPostgres(server: ServerProcess) {
  const run = (text: string) =>
    withDatabase(server, db => sql.raw(text).execute(db));
  await run(`create function refuse() returns trigger language plpgsql as 'begin raise disk_full; end';
    do $$ declare name text; begin
      for name in select tablename from pg_tables where schemaname = 'public' loop
        execute format('create trigger refuse before insert or update or delete on %I execute function refuse()', name);
      end loop;
    end $$`);
  await server.start();
  return () =>
    run(
      `create or replace function refuse() returns trigger language plpgsql as 'begin return null; end'`,
    );
}

test
  .runIf(onPostgres || process.platform === 'linux')
  .each(['SIGTERM', 'SIGKILL'] as const)(
  'after %s it starts on a full disk, serves reads, says that it cannot write, and recovers',
  async signal => {
    const server = await startProcess();
    const {api, order} = await openShop(server);
    await withDatabase(server, db => db.deleteFrom('jobs').execute());
    await server.stop(signal);
    const makeRoom = await (
      onPostgres ? startWithoutRoomInPostgres : startWithoutRoom
    )(server);
    const healthIs = (status: string) =>
      until(() =>
        api.get('/health').then(
          health => health.status === status && health,
          () => false,
        ),
      );

    const message = expect.stringContaining('cannot write to its disk');
    expect(await healthIs('readOnly')).toMatchObject({message});
    expect(await api.attempt('POST', '/orders', order)).toMatchObject({
      status: 503,
      body: {message},
    });
    expect(await api.list('contacts')).toHaveLength(1);
    expect(
      await (await api.fetch('GET', '/exports/products')).text(),
    ).toContain('TS-S');

    await makeRoom();
    expect(await healthIs('ok')).toEqual({status: 'ok'});
    await api.addInvoice(order);
    expect((await server.run(['check'])).status).toBe(0);
    await until(() =>
      withDatabase(server, db =>
        db
          .selectFrom('jobs')
          .select('id')
          .where('kind', '=', 'sweep')
          .executeTakeFirst(),
      ),
    );
  },
);
