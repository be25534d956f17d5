import fs from 'node:fs';
import {appliedMigrations} from '../platform/database/migrate';
import type {Database} from '../platform/database/tables';
import type {Settings} from '../platform/settings';
import {backUpBeforeMigration} from './automatic-backups';
import {backupFolder, listBackups} from './backup-files';
import {adoptBackup, readLabel} from './backup-label';
import {movedSqliteFile, sqliteFile} from './databases';

/** An empty server beside its backups would pass for healthy, and in a week have pushed them out. */
function refuseToStartEmpty(settings: Settings): void {
  if (!settings.databaseUrl && fs.existsSync(movedSqliteFile(settings))) {
    throw new Error(
      `This server's data was moved to PostgreSQL. Set DATABASE_URL. To start empty instead, move ${movedSqliteFile(settings)} away.`,
    );
  }
  const [newest] = listBackups(settings, new Date());
  if (newest) {
    const missing = settings.databaseUrl
      ? 'The database at DATABASE_URL is empty'
      : `The database ${sqliteFile(settings)} is missing or empty`;
    throw new Error(
      `${missing}, but this server has backups. Put the database back, or restore the newest:\n  erp restore "${newest.path}"\nTo start empty instead, move ${backupFolder(settings)} away.`,
    );
  }
}

/** Before the file is opened, which would create it and discard its log. */
export function demandDatabaseFile(settings: Settings): void {
  const size = fs.statSync(sqliteFile(settings), {throwIfNoEntry: false})?.size;
  if (!settings.databaseUrl && !size) {
    refuseToStartEmpty(settings);
  }
}

export async function beforeMigration(
  database: Database,
  settings: Settings,
): Promise<void> {
  if ((await appliedMigrations(database)).length === 0) {
    refuseToStartEmpty(settings);
  }
  // A backup that was copied into place by hand is a restore like any other.
  const label = await readLabel(database);
  if (label) {
    await adoptBackup(database, label.made_at);
  }
  await backUpBeforeMigration(database, settings);
}
