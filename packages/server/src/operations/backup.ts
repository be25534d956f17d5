// A backup is one SQLite file, whichever database it came from. It never holds the secret key.
import fs from 'node:fs';
import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import {migrateLike} from '../platform/database/migrate';
import {openSqlite} from '../platform/database/sqlite';
import type {Database} from '../platform/database/tables';
import type {Settings} from '../platform/settings';
import {removeSqlite, renameDurably, syncToDisk} from './backup-files';
import {LABEL_TABLE} from './backup-label';
import {copyTables} from './copy-tables';
import {sqliteFile, using} from './databases';
import {verifyFile} from './verify';

const PAGES_PER_TURN = 200;

interface BackupOptions {
  now?: Date;
  stopping?: AbortSignal;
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

async function copyPostgres(
  source: Database,
  to: string,
  stopping?: AbortSignal,
): Promise<void> {
  await using(openSqlite(to), async copy => {
    await migrateLike(copy, source);
    await copy.db
      .transaction()
      .execute(target => copyTables(source, target, stopping));
  });
}

function label(file: string, now: Date): void {
  const backup = new BetterSqlite(file);
  try {
    backup.exec(`pragma journal_mode = delete; pragma secure_delete = on;
      drop table if exists ${LABEL_TABLE};
      create table ${LABEL_TABLE} (key text, made_at text)`);
    backup
      .prepare(`insert into ${LABEL_TABLE} (made_at) values (?)`)
      .run(now.toISOString());
  } finally {
    backup.close();
  }
}

/** The file appears only once it is whole, checked and on the disk. */
async function writeVerified(
  file: string,
  now: Date,
  copyTo: (partial: string) => Promise<void>,
): Promise<void> {
  if (fs.existsSync(file)) {
    throw new Error(`${file} already exists. Name a new file for the backup.`);
  }
  const partial = `${file}.partial`;
  const created = fs.mkdirSync(path.dirname(file), {
    recursive: true,
    mode: 0o700,
  });
  if (created) {
    await syncToDisk(path.dirname(created));
  }
  removeSqlite(partial);
  fs.writeFileSync(partial, '', {mode: 0o600});
  try {
    await copyTo(partial);
    label(partial, now);
    await verifyFile(partial);
    await renameDurably(partial, file);
  } finally {
    removeSqlite(partial);
  }
}

export function backUpSqliteFile(
  source: string,
  file: string,
  {now = new Date(), stopping}: BackupOptions = {},
): Promise<void> {
  return writeVerified(file, now, to => copySqlite(source, to, stopping));
}

/** Copies the database as of one moment, while servers go on writing. */
export function writeBackup(
  database: Database,
  settings: Settings,
  file: string,
  {now = new Date(), stopping}: BackupOptions = {},
): Promise<void> {
  return database.kind === 'sqlite'
    ? backUpSqliteFile(sqliteFile(settings), file, {now, stopping})
    : writeVerified(file, now, to => copyPostgres(database, to, stopping));
}
