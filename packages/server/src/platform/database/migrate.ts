import {Migrator, sql, type Migration} from 'kysely';
import * as first from './migrations/001-first';
import * as grantors from './migrations/002-grantors';
import * as smallerIndexes from './migrations/003-smaller-indexes';
import type {Database} from './tables';

export const MIGRATIONS: Record<string, Migration> = {
  '001-first': first,
  '002-grantors': grantors,
  '003-smaller-indexes': smallerIndexes,
};

export const MIGRATIONS_TABLE = 'kysely_migration';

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
    throw new Error(
      `This database is from a newer release: it has had the migration ${unknown.name}. It was left untouched. Use that release or a later one.`,
    );
  }
  return rows.map(({name}) => name);
}

/** Kysely holds a lock meanwhile, so processes that start together migrate once. */
export async function migrate(
  database: Database,
  upTo?: string,
): Promise<void> {
  await appliedMigrations(database);
  const migrator = new Migrator({
    db: database.db,
    provider: {getMigrations: async () => MIGRATIONS},
  });
  const {error} = await (upTo
    ? migrator.migrateTo(upTo)
    : migrator.migrateToLatest());
  if (error) {
    throw error;
  }
}
