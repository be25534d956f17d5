import {
  declaredLayouts,
  layoutChanges,
  NewerDataError,
  storedLayouts,
} from '@erp/store';
import {Migrator, sql, type Migration} from 'kysely';
import * as first from './migrations/001-first';
import * as grantors from './migrations/002-grantors';
import * as smallerIndexes from './migrations/003-smaller-indexes';
import * as recordLayouts from './migrations/004-record-layouts';
import * as jobLanes from './migrations/005-job-lanes';
import * as history from './migrations/006-history';
import * as images from './migrations/007-images';
import * as averageCosts from './migrations/008-average-costs';
import * as acceptedShortages from './migrations/009-accepted-shortages';
import * as smallerAnswers from './migrations/010-smaller-answers';
import {LONGEST_LOCK_WAIT_MS, type Database, type Db} from './tables';
import {updateRecords} from './update-records';

/** For the server's own tables. A released migration never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-first': first,
  '002-grantors': grantors,
  '003-smaller-indexes': smallerIndexes,
  '004-record-layouts': recordLayouts,
  '005-job-lanes': jobLanes,
  '006-history': history,
  '007-images': images,
  '008-average-costs': averageCosts,
  '009-accepted-shortages': acceptedShortages,
  '010-smaller-answers': smallerAnswers,
};

const MIGRATIONS_TABLE = 'kysely_migration';

/** The migrations that the database has had, in order. One from a newer release is refused. */
export async function appliedMigrations({
  kind,
  reader,
}: Database): Promise<string[]> {
  const table = await (
    kind === 'sqlite'
      ? sql`select 1 from sqlite_master where name = ${MIGRATIONS_TABLE}`
      : sql`select 1 where to_regclass(${MIGRATIONS_TABLE}) is not null`
  ).execute(reader);
  if (table.rows.length === 0) {
    return [];
  }
  const {rows} = await sql<{
    name: string;
  }>`select name from ${sql.table(MIGRATIONS_TABLE)} order by name`.execute(
    reader,
  );
  const unknown = rows.find(({name}) => !(name in MIGRATIONS));
  if (unknown) {
    throw new NewerDataError(`it has had the migration ${unknown.name}`);
  }
  return rows.map(({name}) => name);
}

/** Whether it holds an earlier release's data, which `migrate` would change. */
export async function needsMigration(database: Database): Promise<boolean> {
  const applied = (await appliedMigrations(database)).length;
  return (
    applied > 0 &&
    (applied < Object.keys(MIGRATIONS).length ||
      (
        await layoutChanges(
          database.reader,
          database.kind,
          declaredLayouts('server'),
        )
      ).length > 0)
  );
}

/** Another process's migration may hold its lock for longer than a request would wait. */
function patiently<Result>(
  {kind, db}: Database,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return kind === 'sqlite'
    ? work(db)
    : db.connection().execute(async connection => {
        await sql`set lock_timeout = '1h'`.execute(connection);
        return work(connection).finally(() =>
          sql`set lock_timeout = ${sql.lit(LONGEST_LOCK_WAIT_MS)}`.execute(
            connection,
          ),
        );
      });
}

/** Kysely holds a lock meanwhile, so processes that start together migrate once. */
export async function migrate(
  database: Database,
  upTo?: string,
): Promise<void> {
  const isNew = (await appliedMigrations(database)).length === 0;
  // With nothing to do it writes nothing, so a server starts on a full disk.
  if (!upTo && !isNew && !(await needsMigration(database))) {
    return;
  }
  const {error} = await patiently(database, db => {
    const migrator = new Migrator({
      db,
      provider: {getMigrations: async () => MIGRATIONS},
    });
    return upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest();
  });
  if (error) {
    throw error;
  }
  if (!upTo) {
    await updateRecords(database, declaredLayouts('server'));
  }
}

/** Gives an empty database the tables that `source` has, whichever release made them. */
export async function migrateLike(
  copy: Database,
  source: Database,
): Promise<void> {
  const applied = await appliedMigrations(source);
  await migrate(copy, applied.at(-1));
  if (applied.includes('004-record-layouts')) {
    await updateRecords(copy, await storedLayouts(source.reader));
  }
}
