// A backup is one SQLite file, whichever database it came from, with one more table for the key.
import fs from 'node:fs';
import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import {migrateLike} from '../platform/database/migrate';
import {openSqlite} from '../platform/database/sqlite';
import type {Database} from '../platform/database/tables';
import {findKey} from '../platform/secrets';
import type {Settings} from '../platform/settings';
import {copyTables} from './copy-tables';
import {sqliteFile, using} from './databases';

export const KEY_TABLE = 'backup_key';

const PAGES_PER_TURN = 200;

export function backupFolder({dataDir}: Settings): string {
  return path.join(dataDir, 'backups');
}

/** Names of one kind sort by age. */
export function newBackupPath(
  settings: Settings,
  kind: string,
  now = new Date(),
): string {
  const moment = now.toISOString().replace(/[:.]/g, '-');
  return path.join(backupFolder(settings), `${kind}-${moment}.sqlite`);
}

export function removeSqlite(file: string): void {
  for (const suffix of ['', '-wal', '-shm', '-journal']) {
    fs.rmSync(file + suffix, {force: true});
  }
}

async function copySqlite(
  from: string,
  to: string,
  stopping?: AbortSignal,
): Promise<void> {
  const source = new BetterSqlite(from, {readonly: true});
  try {
    // Without a read transaction around it, the copy would start over at each of the server's commits.
    source.exec('begin; select count(*) from sqlite_master');
    await source.backup(to, {
      progress() {
        stopping?.throwIfAborted();
        return PAGES_PER_TURN;
      },
    });
  } finally {
    source.close();
  }
}

async function copyPostgres(source: Database, to: string): Promise<void> {
  await using(openSqlite(to), async copy => {
    await migrateLike(copy, source);
    await copy.db.transaction().execute(target => copyTables(source, target));
  });
}

function finish(file: string, key: string | undefined): void {
  const backup = new BetterSqlite(file);
  try {
    backup.pragma('journal_mode = delete');
    backup.exec(`create table ${KEY_TABLE} (key text)`);
    backup.prepare(`insert into ${KEY_TABLE} values (?)`).run(key ?? null);
  } finally {
    backup.close();
  }
}

/** Copies the database as of one moment, while servers go on writing. The file appears only once it is whole. */
export async function writeBackup(
  database: Database,
  settings: Settings,
  file: string,
  stopping?: AbortSignal,
): Promise<{hasKey: boolean}> {
  if (fs.existsSync(file)) {
    throw new Error(`${file} already exists. Name a new file for the backup.`);
  }
  const key = await findKey(database.reader, settings);
  const partial = `${file}.partial`;
  fs.mkdirSync(path.dirname(file), {recursive: true, mode: 0o700});
  removeSqlite(partial);
  fs.writeFileSync(partial, '', {mode: 0o600});
  try {
    await (database.kind === 'sqlite'
      ? copySqlite(sqliteFile(settings), partial, stopping)
      : copyPostgres(database, partial));
    finish(partial, key);
    fs.renameSync(partial, file);
  } finally {
    removeSqlite(partial);
  }
  return {hasKey: key !== undefined};
}
