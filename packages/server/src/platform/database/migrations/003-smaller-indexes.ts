// Indexes that take rows in no order cost a commit the most, and the longer their keys, the more.
import {sql, type Kysely} from 'kysely';
import {answerId} from '../../writes/answer-id';

const ROWS_AT_ONCE = 500;

interface OldRow {
  workspace_id: string;
  sender_id: string;
  key: string;
  fingerprint: string;
  seq: number;
  created_at: number;
  answer: string;
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`drop index movements_by_product`.execute(db);
  await sql`drop index invoices_by_open`.execute(db);
  // All that ageing reads, in the order in which invoices are made.
  await sql`create index invoices_by_open
    on invoices (workspace_id, created_at, kind, due_date, open_cents)
    where open_cents > 0`.execute(db);
  await sql`create table first_answers (id text primary key, workspace_id text,
    fingerprint text, seq bigint, created_at bigint, answer text)`.execute(db);
  for (let after = ['', '', '']; ;) {
    const {rows} = await sql<OldRow>`select * from idempotency_keys
      where (workspace_id, sender_id, key) > (${sql.join(after)})
      order by workspace_id, sender_id, key limit ${ROWS_AT_ONCE}`.execute(db);
    const last = rows.at(-1);
    if (!last) {
      break;
    }
    const tuples = rows.map(
      row => sql`(${answerId(row.workspace_id, row.sender_id, row.key)}, ${row.workspace_id},
        ${row.fingerprint}, ${row.seq}, ${row.created_at}, ${row.answer})`,
    );
    await sql`insert into first_answers values ${sql.join(tuples)}`.execute(db);
    after = [last.workspace_id, last.sender_id, last.key];
  }
  await sql`drop table idempotency_keys`.execute(db);
  await sql`create index first_answers_by_age on first_answers (created_at)`.execute(
    db,
  );
}
