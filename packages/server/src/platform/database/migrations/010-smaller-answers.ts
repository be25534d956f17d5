import {sql, type Kysely} from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // An answer's id is made from its workspace's, and nothing read the copy.
  await sql`alter table first_answers drop column workspace_id`.execute(db);
  await sql`drop index if exists invoices_by_open`.execute(db);
}
