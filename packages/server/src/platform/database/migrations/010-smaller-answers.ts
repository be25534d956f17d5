import {sql, type Kysely} from 'kysely';

/** An answer's id is made from its workspace's, and nothing read the copy. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`alter table first_answers drop column workspace_id`.execute(db);
}
