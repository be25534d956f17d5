import {PostgresAdapter, sql, type Kysely} from 'kysely';

/** Images are in the database, so that every process serves them and every backup has them. */
export async function up(db: Kysely<unknown>): Promise<void> {
  const bytes = sql.raw(
    db.getExecutor().adapter instanceof PostgresAdapter ? 'bytea' : 'blob',
  );
  // SQLite reads a row from its start, so the thumbnail comes first.
  await sql`create table images (workspace_id text, id text,
    thumbnail_jpeg ${bytes} not null, full_jpeg ${bytes} not null,
    primary key (workspace_id, id))`.execute(db);
}
