import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {DATA_VERSION} from '@erp/domain';
import Sqlite from 'better-sqlite3';
import {describe, expect, onTestFinished, test} from 'vitest';
import {migrate} from '../../../server/src/platform/database/migrate';
import {openDatabase} from '../../../server/src/platform/database/open';
import {MIGRATIONS} from '../../src/database/migrations';
import {
  dataForm,
  DEVICE_FILE,
  FACTS_FILE,
  readSample,
  RELEASES,
  SERVER_FILE,
} from './sample';

const schemaOf = (file: Sqlite.Database) =>
  file
    .prepare(
      'select sql from sqlite_master where sql is not null order by name',
    )
    .pluck()
    .all()
    .map(text => String(text).replace(/\s+/g, ' '));

describe("0.1.0's migrations still build exactly its tables", () => {
  const stored = (name: string) =>
    new Sqlite(gunzipSync(readSample('0.1.0', name)));

  test('on a device', async () => {
    const sample = stored(DEVICE_FILE);
    const built = new Sqlite();
    const count = sample.pragma('user_version', {simple: true}) as number;
    for (const {statements} of MIGRATIONS.slice(0, count))
      (await statements()).forEach(text => built.exec(text));
    expect(schemaOf(built)).toEqual(schemaOf(sample));
  });

  test('on the server', async () => {
    const sample = stored(SERVER_FILE);
    const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-frozen-'));
    onTestFinished(() => fs.rmSync(dataDir, {recursive: true}));
    const database = await openDatabase({dataDir});
    const last = sample
      .prepare('select max(name) from kysely_migration')
      .pluck()
      .get();
    await migrate(database, last as string);
    await database.close();
    expect(schemaOf(new Sqlite(path.join(dataDir, 'erp.sqlite')))).toEqual(
      schemaOf(sample),
    );
  });
});

test.each(RELEASES)(
  'the data version is past that of %s, if records or commands have changed',
  release => {
    const {dataVersion = 1, form} = JSON.parse(
      String(readSample(release, FACTS_FILE)),
    );
    expect(DATA_VERSION).toBeGreaterThanOrEqual(
      dataVersion + Number(form !== dataForm()),
    );
  },
);
