import fs from 'node:fs';
import path from 'node:path';
import {sql} from 'kysely';
import {readMeta} from '../platform/database/meta';
import {migrate} from '../platform/database/migrate';
import {openDatabase} from '../platform/database/open';
import {openSqlite, SQLITE_FILE_NAME} from '../platform/database/sqlite';
import type {Db} from '../platform/database/tables';
import {findKey, keyFile} from '../platform/secrets';
import type {Settings} from '../platform/settings';
import {backUpSqliteFile, writeBackup} from './backup';
import {
  namedBackup,
  newBackupPath,
  removeSqlite,
  renameDurably,
  syncToDisk,
} from './backup-files';
import {adoptBackup, readLabel} from './backup-label';
import {writeBackupState} from './backup-state';
import {copyTables} from './copy-tables';
import {
  demandPostgresUnused,
  demandSqliteUnused,
  hasAccounts,
  sqliteFile,
  using,
} from './databases';
import {isDamage, verifyFile} from './verify';

export interface Restored {
  /** Where the replaced database was kept, if there was one. */
  kept?: string;
  /** How many connections' credentials could not come back, for want of their key. */
  lostCredentials: number;
}

const needsReplace = (): Error =>
  new Error(
    'There is a database here already. Add --replace to restore over it; a copy of it is kept. Nothing was changed.',
  );

/** Copies a database file and its log as they are. */
async function copyRaw(from: string, to: string): Promise<void> {
  for (const suffix of ['', '-wal'].filter(each =>
    fs.existsSync(from + each),
  )) {
    fs.copyFileSync(from + suffix, to + suffix);
    fs.chmodSync(to + suffix, 0o600);
    await syncToDisk(to + suffix);
  }
}

/** Drops all that a lost key sealed, so that the database takes the next key that it is started with. */
async function forgetKey(db: Db): Promise<number> {
  await db.deleteFrom('meta').where('name', '=', 'key_fingerprint').execute();
  await sql`delete from first_answers where not json_valid(unpacked(answer))`.execute(
    db,
  );
  return (await db.deleteFrom('credentials').returning('ref').execute()).length;
}

/** Brings the staged copy of `source` up to this release. `key` is the one that it needs, if that is at hand. */
function prepare(
  staged: string,
  source: string,
  settings: Settings,
): Promise<{key?: string; lostCredentials: number}> {
  return using(openSqlite(staged), async database => {
    const {db} = database;
    const label = await readLabel(database);
    await migrate(database);
    await adoptBackup(
      database,
      label?.made_at ?? namedBackup(source)?.madeAt.toISOString(),
    );
    const lastGoodAt = (await readMeta(db, 'restored_from')) || null;
    await writeBackupState(db, {lastGoodAt, failure: null});
    // A backup of 0.1.0 holds its key, and a copied data folder has it beside the file.
    const broughtKey = await findKey(db, {
      dataDir: path.dirname(source),
      secretKey: label?.key ?? undefined,
    });
    const key = (await findKey(db, settings)) ?? broughtKey;
    if (key && settings.secretKey && key !== settings.secretKey) {
      throw new Error(
        'SECRET_KEY is not the key of this backup. Unset it to use the key that came with the backup. Nothing was changed.',
      );
    }
    return {key, lostCredentials: key ? 0 : await forgetKey(db)};
  });
}

/** A backup like any other or, if it is too damaged for that, a folder of its files as they are. */
async function keepSqlite(settings: Settings): Promise<string> {
  const kept = newBackupPath(settings, 'before-restore');
  try {
    await backUpSqliteFile(sqliteFile(settings), kept);
    return kept;
  } catch (error) {
    if (!isDamage(error)) {
      throw error;
    }
  }
  const folder = kept.replace(/\.sqlite$/, '-damaged');
  fs.mkdirSync(`${folder}.partial`, {mode: 0o700});
  await copyRaw(
    sqliteFile(settings),
    path.join(`${folder}.partial`, SQLITE_FILE_NAME),
  );
  await renameDurably(`${folder}.partial`, folder);
  return folder;
}

async function replaceSqlite(
  staged: string,
  settings: Settings,
  replace: boolean,
): Promise<string | undefined> {
  const file = sqliteFile(settings);
  let kept: string | undefined;
  if (fs.statSync(file, {throwIfNoEntry: false})?.size) {
    demandSqliteUnused(file);
    if (!replace) {
      throw needsReplace();
    }
    kept = await keepSqlite(settings);
  }
  // Another database's log would be replayed into this one.
  ['-wal', '-shm'].forEach(suffix => fs.rmSync(file + suffix, {force: true}));
  await renameDurably(staged, file);
  return kept;
}

async function replacePostgres(
  staged: string,
  settings: Settings,
  replace: boolean,
): Promise<string | undefined> {
  return using(await openDatabase(settings), async database => {
    await demandPostgresUnused(database.db);
    await migrate(database);
    let kept: string | undefined;
    if (await hasAccounts(database.db)) {
      if (!replace) {
        throw needsReplace();
      }
      kept = newBackupPath(settings, 'before-restore');
      await writeBackup(database, settings, kept);
    }
    await database.db.transaction().execute(async target => {
      await demandPostgresUnused(target);
      await using(openSqlite(staged), backup => copyTables(backup, target));
    });
    return kept;
  });
}

/** The key that it replaces stays beside it, since earlier backups of this folder need that one. */
async function installKey(settings: Settings, key: string): Promise<void> {
  const file = keyFile(settings);
  if (fs.existsSync(file)) {
    if (fs.readFileSync(file, 'utf8').trim() === key) {
      return;
    }
    fs.renameSync(file, `${file}.replaced-${Date.now()}`);
  }
  fs.writeFileSync(file, key, {mode: 0o600, flush: true});
  await syncToDisk(settings.dataDir);
}

/** Puts a backup, or a folder with a database's own files, in place of the database. */
export async function restore(
  settings: Settings,
  given: string,
  replace: boolean,
): Promise<Restored> {
  const isFolder = fs.statSync(given, {throwIfNoEntry: false})?.isDirectory();
  const file = isFolder ? path.join(given, SQLITE_FILE_NAME) : given;
  if (!fs.statSync(file, {throwIfNoEntry: false})?.isFile()) {
    throw new Error(`There is no file ${file}.`);
  }
  const staged = `${sqliteFile(settings)}.restoring`;
  fs.mkdirSync(settings.dataDir, {recursive: true, mode: 0o700});
  removeSqlite(staged);
  try {
    await copyRaw(file, staged);
    await verifyFile(staged).catch((error: Error) => {
      throw new Error(
        `${file} is damaged, or is no backup made by erp (${error.message}). Nothing was changed.`,
      );
    });
    const {key, lostCredentials} = await prepare(staged, file, settings);
    const kept = await (settings.databaseUrl ? replacePostgres : replaceSqlite)(
      staged,
      settings,
      replace,
    );
    if (key && !settings.secretKey) {
      await installKey(settings, key);
    }
    return {kept, lostCredentials};
  } finally {
    removeSqlite(staged);
  }
}
