import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {setImmediate} from 'node:timers/promises';
import {statement} from '@erp/store';
import {sql} from 'kysely';
import {expect, onTestFinished, test, vi} from 'vitest';
import {systemActor} from '../src';
import {openSqlite} from '../src/platform/database/sqlite';
import {serverForFile} from './support';

// On SQLite whichever database the suite runs on: PostgreSQL syncs its own log.
const server = serverForFile({DATABASE_URL: ''});

function holdSyncs() {
  const {fdatasync} = fs;
  const held: Array<{file: string; finish(): void}> = [];
  const spy = vi.spyOn(fs, 'fdatasync').mockImplementation((fd, done) => {
    held.push({
      file: String(fs.fstatSync(fd).ino),
      finish: () => fdatasync(fd, done),
    });
  });
  onTestFinished(() => spy.mockRestore());
  return held;
}

test('nobody learns of writes that came together until their log is on disk', async () => {
  const owner = await server.owner();
  const {writer, signals, database} = server.platform;
  const workspaceId = owner.workspace.id;
  const told: string[] = [];
  signals.listen(workspaceId, () => told.push('signal'));
  const rename = (letter: string) =>
    writer
      .write(
        {workspaceId, actor: systemActor('Test')},
        async ({records, workspace}) =>
          records.put('workspaces', {
            ...workspace,
            name: workspace.name + letter,
          }),
      )
      .then(() => told.push(letter));
  const held = holdSyncs();

  const writes = [rename('a'), rename('b')];
  await expect.poll(() => held).toHaveLength(1);
  writes.push(rename('c'));
  await expect.poll(() => held).toHaveLength(2);
  const asked = vi.spyOn(database, 'pendingSync');
  const read = owner
    .get(`/workspaces/${workspaceId}`)
    .then(({name}) => told.push(name));
  await expect.poll(() => asked).toHaveBeenCalled();
  // The later sync alone is not enough, and this round trip gives answers time to leak.
  held[1].finish();
  await owner.attempt('POST', '/nothing');
  expect(told).toEqual([]);

  held[0].finish();
  await Promise.all([...writes, read]);
  expect(told.toSorted()).toEqual([
    'Test Ltdabc',
    'a',
    'b',
    'c',
    'signal',
    'signal',
  ]);
  const log = fs.statSync(`${server.env.DATA_DIR}/erp.sqlite-wal`);
  expect(held.map(each => each.file)).toEqual([`${log.ino}`, `${log.ino}`]);
});

test('a lone write is synced at once, and every other commit by SQLite itself', async () => {
  const owner = await server.owner();
  const {writer, database} = server.platform;
  const FULL = [{synchronous: 2}];
  const write = work =>
    writer.write(
      {workspaceId: owner.workspace.id, actor: systemActor('Test')},
      work,
    );
  const modeOf = async db => (await sql`pragma synchronous`.execute(db)).rows;
  const ownMode = async unit => modeOf(await unit.transaction());
  const together = () => Promise.all([write(ownMode), write(ownMode)]);

  expect(await together()).not.toContainEqual(FULL);
  const synced = vi.spyOn(fs, 'fdatasyncSync');
  onTestFinished(() => synced.mockRestore());
  await write(ownMode);
  const log = fs.statSync(`${server.env.DATA_DIR}/erp.sqlite-wal`);
  expect(synced.mock.calls.map(([fd]) => fs.fstatSync(fd).ino)).toEqual([
    log.ino,
  ]);
  expect(await modeOf(database.db)).toEqual(FULL);
  await together();
  expect(await modeOf(database.db)).toEqual(FULL);
});

function newFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-sync-'));
  onTestFinished(() => fs.rmSync(folder, {recursive: true}));
  return folder;
}

async function openWithTable(file: string) {
  const database = openSqlite(file);
  const {db} = database;
  await sql`create table notes (text)`.execute(db);
  const queries = ['begin', "insert into notes values ('a')", 'commit'].map(
    text => statement(db, text),
  );
  const commit = () =>
    db.connection().execute(own => database.runInOrder(own, queries, 'later'));
  return {database, commit};
}

test('the log of a linked database file is the one beside its target', async () => {
  const link = path.join(newFolder(), 'erp.sqlite');
  const target = path.join(newFolder(), 'moved.sqlite');
  fs.symlinkSync(target, link);
  fs.writeFileSync(`${link}-wal`, 'left behind by the move');
  const {database, commit} = await openWithTable(link);
  const held = holdSyncs();

  await commit();

  const log = fs.statSync(`${target}-wal`);
  expect(held.map(each => each.file)).toEqual([`${log.ino}`]);
  held[0].finish();
  await database.close();
});

test('no commit starts a sync while closing waits for an earlier one', async () => {
  const file = path.join(newFolder(), 'erp.sqlite');
  const {database, commit} = await openWithTable(file);
  const held = holdSyncs();
  await commit();

  const closing = database.close();
  await setImmediate();

  await expect(commit()).rejects.toThrow();
  expect(held).toHaveLength(1);
  held[0].finish();
  await closing;
});
