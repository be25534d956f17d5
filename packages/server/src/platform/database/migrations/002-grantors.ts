import type {Kysely} from 'kysely';

/** Records which owner gave out each API key and invitation code. */
export async function up(db: Kysely<unknown>): Promise<void> {
  for (const table of ['api_keys', 'invitations']) {
    await db.schema.alterTable(table).addColumn('granted_by', 'text').execute();
  }
}
