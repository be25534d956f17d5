import {sql, type Kysely} from 'kysely';

/** From here on, record tables follow from the declared kinds. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`create table record_layouts (collection text primary key, layout text)`.execute(
    db,
  );
}
