import {sql, type Kysely} from 'kysely';

/** What tells a cursor from before a rewind from one after it. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table workspace_heads add column eras text`.execute(db);
  await sql`create table history_marks (workspace_id text, seq bigint, mark text,
    primary key (workspace_id, seq))`.execute(db);
}
