import {sql, type Kysely} from 'kysely';

const LONGEST_DELAY_MS = 24 * 3_600_000;

/** What jobs need to share their slots fairly, and to notice a clock that has come back. */
export async function up(db: Kysely<unknown>): Promise<void> {
  for (const column of [
    'lane text',
    'workspace_id text',
    'scheduled_at bigint',
  ]) {
    await sql`alter table jobs add column ${sql.raw(column)}`.execute(db);
  }
  await sql`update jobs set lane = kind, workspace_id = '',
    scheduled_at = run_at - ${sql.lit(LONGEST_DELAY_MS)}`.execute(db);
  await sql`create index jobs_by_scheduled_at on jobs (scheduled_at)`.execute(
    db,
  );
}
