import fs from 'node:fs';
import {migrate} from '../platform/database/migrate';
import {openDatabase} from '../platform/database/open';
import type {Settings} from '../platform/settings';
import {backUpBeforeMigration} from './automatic-backups';
import {renameDurably} from './backup-files';
import {copyTables} from './copy-tables';
import {
  demandPostgresUnused,
  demandSqliteUnused,
  hasAccounts,
  movedSqliteFile,
  sqliteFile,
  using,
  usingExisting,
} from './databases';

/** Moves every row, the epoch and the sign-ins included, so devices carry on as if nothing had happened. */
export async function moveToPostgres(
  settings: Settings,
): Promise<{rows: number; kept: string}> {
  if (!settings.databaseUrl) {
    throw new Error('Set DATABASE_URL to the PostgreSQL database to move to.');
  }
  const file = sqliteFile(settings);
  if (fs.existsSync(file)) {
    demandSqliteUnused(file);
  }
  const rows = await usingExisting(
    {...settings, databaseUrl: undefined},
    async source =>
      using(await openDatabase(settings), async database => {
        await migrate(database);
        return database.db.transaction().execute(async target => {
          await demandPostgresUnused(target);
          if (await hasAccounts(target)) {
            throw new Error(
              'The database at DATABASE_URL already has accounts. Move to an empty one. Nothing was changed.',
            );
          }
          await backUpBeforeMigration(source, settings);
          await migrate(source);
          return copyTables(source, target);
        });
      }),
  );
  // Out of the way, so that a server started without DATABASE_URL cannot keep a second set of books.
  const kept = movedSqliteFile(settings);
  await renameDurably(file, kept);
  return {rows, kept};
}
