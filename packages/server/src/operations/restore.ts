import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import BetterSqlite from 'better-sqlite3';
import {migrate} from '../platform/database/migrate';
import {openDatabase} from '../platform/database/open';
import {openSqlite} from '../platform/database/sqlite';
import {findKey, keyFile} from '../platform/secrets';
import type {Settings} from '../platform/settings';
import {KEY_TABLE, newBackupPath, removeSqlite, writeBackup} from './backup';
import {copyTables} from './copy-tables';
import {
  demandPostgresUnused,
  demandSqliteUnused,
  hasAccounts,
  sqliteFile,
  using,
} from './databases';

const needsReplace = (): Error =>
  new Error(
    'There is a database here already. Add --replace to restore over it; a copy of it is kept. Nothing was changed.',
  );

/** Checks the staged copy of a backup, and takes the key out of it. */
function takeKey(staged: string, name: string): string | undefined {
  const backup = new BetterSqlite(staged);
  try {
    const verdict = backup.pragma('integrity_check', {simple: true});
    if (verdict !== 'ok') {
      throw new Error(String(verdict));
    }
    const key = backup.prepare(`select key from ${KEY_TABLE}`).pluck().get();
    backup.exec(`pragma secure_delete = on; drop table ${KEY_TABLE}`);
    return (key as string | null) ?? undefined;
  } catch (error) {
    throw new Error(
      `${name} is damaged, or is no backup made by erp (${(error as Error).message}). Nothing was changed.`,
    );
  } finally {
    backup.close();
  }
}

/** Brings the staged copy up to this release, and returns the key that it needs. */
function prepare(
  staged: string,
  settings: Settings,
  ownKey: string | undefined,
): Promise<string> {
  return using(openSqlite(staged), async database => {
    const {db} = database;
    await migrate(database);
    // Cursors carry the epoch, so every device fetches afresh.
    await db
      .updateTable('meta')
      .set({value: randomUUID()})
      .where('name', '=', 'epoch')
      .execute();
    const key = await findKey(db, {
      ...settings,
      secretKey: settings.secretKey ?? ownKey,
    });
    if (!key) {
      throw new Error(
        ownKey
          ? 'SECRET_KEY is not the key of this backup. Unset it to use the key in the backup. Nothing was changed.'
          : 'This backup does not hold its key. Set SECRET_KEY as it was on the server that made it. Nothing was changed.',
      );
    }
    return key;
  });
}

/** The old files are kept as they are, since they may be too damaged to read. */
function replaceSqlite(
  staged: string,
  settings: Settings,
  replace: boolean,
): string | undefined {
  const file = sqliteFile(settings);
  let kept: string | undefined;
  if (fs.existsSync(file)) {
    demandSqliteUnused(file);
    if (!replace) {
      throw needsReplace();
    }
    kept = newBackupPath(settings, 'before-restore').replace(/\.sqlite$/, '');
    fs.mkdirSync(kept, {recursive: true, mode: 0o700});
    for (const old of [keyFile(settings), `${file}-wal`, file].filter(
      fs.existsSync,
    )) {
      fs.copyFileSync(old, path.join(kept, path.basename(old)));
    }
  }
  // Another database's log would be replayed into this one.
  ['-wal', '-shm'].forEach(suffix => fs.rmSync(file + suffix, {force: true}));
  fs.renameSync(staged, file);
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

/** Puts a backup in place of the database. Returns where the replaced one was kept, if there was one. */
export async function restore(
  settings: Settings,
  file: string,
  replace: boolean,
): Promise<string | undefined> {
  if (!fs.statSync(file, {throwIfNoEntry: false})?.isFile()) {
    throw new Error(`There is no file ${file}.`);
  }
  const staged = `${sqliteFile(settings)}.restoring`;
  fs.mkdirSync(settings.dataDir, {recursive: true, mode: 0o700});
  removeSqlite(staged);
  try {
    fs.copyFileSync(file, staged);
    fs.chmodSync(staged, 0o600);
    const key = await prepare(staged, settings, takeKey(staged, file));
    const kept = await (settings.databaseUrl ? replacePostgres : replaceSqlite)(
      staged,
      settings,
      replace,
    );
    if (!settings.secretKey) {
      fs.writeFileSync(keyFile(settings), key, {mode: 0o600, flush: true});
    }
    return kept;
  } finally {
    removeSqlite(staged);
  }
}
