import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {chunk, range} from 'es-toolkit';
import {expect, onTestFinished, test} from 'vitest';
import {checkBooks} from '../../src/operations/check';
import {appliedKeys} from '../../src/platform';
import {migrate} from '../../src/platform/database/migrate';
import {openDatabase} from '../../src/platform/database/open';
import {newDatabaseUrl} from '../support';

test('every idempotency key is still known once keys are stored as digests', async () => {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-migration-'));
  const database = await openDatabase({
    dataDir,
    databaseUrl: await newDatabaseUrl(),
  });
  onTestFinished(async () => {
    await database.close();
    fs.rmSync(dataDir, {recursive: true});
  });
  await migrate(database, '002-grantors');
  const keys = range(700).map(number => `${number % 2 ? 'Ş' : 'a'} ${number}`);
  const rows = ['ayse', 'can'].flatMap(sender_id =>
    keys.map(key => ({
      workspace_id: 'w',
      sender_id,
      key,
      fingerprint: 'f',
      seq: 3,
      created_at: 1,
      answer: '{}',
    })),
  );
  for (const some of chunk(rows, 500)) {
    await database.db
      .insertInto('idempotency_keys' as any)
      .values(some)
      .execute();
  }

  await expect(checkBooks(database)).rejects.toThrow(/Start the server once/);
  await migrate(database);

  const known = sender => appliedKeys(database.reader, 'w', sender, keys, 3);
  expect((await known('ayse')).sort()).toEqual(keys.toSorted());
  expect(await known('can')).toHaveLength(700);
  expect(await known('ece')).toEqual([]);
});
