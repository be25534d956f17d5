// A backup is the database with one more table, which says when it was made.
import {sql} from 'kysely';
import type {Database} from '../platform/database/tables';

/**
 * Release 0.1.0 kept the secret key in it. It restores only a file that has this
 * table and its `key`, which is how one goes back from a migration.
 */
export const LABEL_TABLE = 'backup_key';

export interface BackupLabel {
  key: string | null;
  made_at?: string;
}

export async function readLabel({
  kind,
  reader,
}: Database): Promise<BackupLabel | undefined> {
  const table = sql`select 1 from sqlite_master where name = ${LABEL_TABLE}`;
  if (kind !== 'sqlite' || (await table.execute(reader)).rows.length === 0) {
    return undefined;
  }
  const label = sql<BackupLabel>`select * from ${sql.table(LABEL_TABLE)}`;
  return (await label.execute(reader)).rows[0];
}

/** Turns a backup into a database whose next start opens every workspace's review. */
export async function adoptBackup(
  {db}: Database,
  madeAt: string | undefined,
): Promise<void> {
  await sql`pragma secure_delete = on`.execute(db);
  await db.transaction().execute(async transaction => {
    await sql`drop table if exists ${sql.table(LABEL_TABLE)}`.execute(
      transaction,
    );
    // These mails have gone out since, or are out of date.
    await transaction
      .deleteFrom('jobs')
      .where('kind', 'like', '%Mail')
      .execute();
    await transaction
      .insertInto('meta')
      .values({name: 'restored_from', value: madeAt ?? ''})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
  await sql`pragma secure_delete = off`.execute(db);
}
