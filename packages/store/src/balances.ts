// A contact's balance and statement, read alike on the server and on devices.
import {
  buildStatement,
  fromCents,
  postingsOf,
  refuseLongStatement,
  type Period,
  type Posting,
  type Statement,
} from '@erp/domain';
import {chunk} from 'es-toolkit';
import {sql, type QueryExecutorProvider, type RawBuilder} from 'kysely';
import {SqlRecords} from './sql-records';

type Text = string | RawBuilder<unknown>;

/** Few enough that invoices of 1,000 lines fit in a small heap. */
const RECORDS_AT_ONCE = 100;

/** The condition of `RecordReader.startingWith`, for a query of one's own. */
export function startsWith(column: string, prefix: Text): RawBuilder<boolean> {
  return sql`${sql.ref(column)} between ${prefix} and ${prefix} || 'z'`;
}

/** Open items less credit, in cents. It reads only indexes, and nothing that is settled. */
export function balanceCents(
  workspaceId: string,
  contactId: Text,
): RawBuilder<number> {
  const sumOf = (table: string, figure: string): RawBuilder<number> =>
    sql`(select coalesce(sum(${sql.ref(`${figure}_cents`)} * case kind when 'sales' then 1 else -1 end), 0)
      from ${sql.table(table)}
      where workspace_id = ${workspaceId} and ${startsWith(`${figure}_key`, contactId)})`;
  return sql`(${sumOf('invoices', 'open')} + ${sumOf('account_entries', 'open')}
    - ${sumOf('account_entries', 'credit')})`;
}

/** It counts back from the balance, so what lies before the period is never read. */
export async function readStatement(
  db: QueryExecutorProvider,
  workspaceId: string,
  contactId: string,
  period: Period,
  mostEntries = Infinity,
): Promise<Statement> {
  const from = period.from ?? '0';
  const to = period.to ?? '9999-12-31';
  const own = sql`workspace_id = ${workspaceId} and contact_id = ${contactId}`;
  const invoices = sql`from invoices where ${own} and last_posted_on >= ${from}`;
  const entries = sql`from account_entries where ${own} and date >= ${from}`;
  const posted = sql`select coalesce(sum(posted_cents), 0)`;
  const carried = period.from
    ? sql`${balanceCents(workspaceId, contactId)} - (${posted} ${invoices}) - (${posted} ${entries})`
    : sql`0`;
  // One query, so that a record that is written meanwhile is either carried or listed.
  const {rows} = await sql<{part: string; value: string}>`
    select 'carried' as part, cast(${carried} as text) as value
    union all select 'invoices', id ${invoices} and first_posted_on <= ${to}
    union all select 'accountEntries', id ${entries} and date <= ${to}`.execute(
    db,
  );
  const valuesOf = (part: string): string[] =>
    rows.flatMap(row => (row.part === part ? row.value : []));

  const records = new SqlRecords(db, workspaceId);
  const postings: Posting[] = [];
  refuseLongStatement(valuesOf('invoices').length, mostEntries);
  for (const collection of ['invoices', 'accountEntries'] as const) {
    for (const ids of chunk(valuesOf(collection), RECORDS_AT_ONCE)) {
      postings.push(
        ...(await records.get(collection, ids)).flatMap(postingsOf),
      );
      refuseLongStatement(postings.length, mostEntries);
    }
  }
  return buildStatement(
    postings,
    period,
    fromCents(valuesOf('carried')[0] ?? 0),
  );
}
