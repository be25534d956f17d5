import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {nodeDatabases} from '@erp/stand-ins';
import {expect, onTestFinished, test, vi} from 'vitest';
import type {Connection} from '../src';
import {plain} from '../src/database/statements';

const add = (id: number, parent: number | null = null) => ({
  sql: 'insert into rows values (?, ?)',
  parameters: [id, parent],
});
/** Passes as a statement and fails its commit, as a write to a full disk does. */
const uncommittable = add(99, 404);

/** `onDisk` reads through a second connection, which sees only what is committed. */
async function opened() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-connection-'));
  const open = () => nodeDatabases(folder).open('test.db');
  const [file, other] = [(await open()) as Connection, await open()];
  onTestFinished(async () => {
    vi.useRealTimers();
    await Promise.all([file.close(), other.close()]);
    fs.rmSync(folder, {recursive: true});
  });
  await file.batch([
    plain(`create table rows (id integer primary key,
      parent references rows deferrable initially deferred)`),
  ]);
  const idsIn = from => async () =>
    (await from.query(plain('select id from rows'))).map(row => row.id);
  return {file, seen: idsIn(file), onDisk: idsIn(other)};
}

test('batches that can wait are seen at once, and are on disk with the next that cannot', async () => {
  const {file, seen, onDisk} = await opened();
  await file.batch([add(1)], true);
  await file.batch([add(2)], true);
  expect([await seen(), await onDisk()]).toEqual([[1, 2], []]);
  await file.batch([add(3)]);
  expect(await onDisk()).toEqual([1, 2, 3]);
});

test('they are also saved after some seconds, and when the file is handed over', async () => {
  const {file, seen, onDisk} = await opened();
  vi.useFakeTimers();
  await file.batch([add(1)], true);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(await onDisk()).toEqual([1]);
  await file.batch([add(2)], true);
  await file.suspend();
  expect(await onDisk()).toEqual([1, 2]);
  expect(await seen()).toEqual([1, 2]);
});

test('a failed batch leaves nothing of itself, and spares those that waited', async () => {
  const {file, seen} = await opened();
  await file.batch([add(1)], true);
  await expect(file.batch([add(2), add(1)])).rejects.toThrow('UNIQUE');
  await expect(file.batch([uncommittable])).rejects.toThrow('FOREIGN KEY');
  expect(await seen()).toEqual([1]);
});

test('after waiting batches are lost, the next one fails instead of building on them', async () => {
  const {file, onDisk} = await opened();
  await file.batch([add(1), uncommittable], true);
  await file.suspend();
  await expect(file.batch([add(2)], true)).rejects.toThrow('FOREIGN KEY');
  await file.batch([add(3)]);
  expect(await onDisk()).toEqual([3]);
});
