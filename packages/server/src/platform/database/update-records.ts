import type {Collection} from '@erp/domain';
import {
  forStoredRecords,
  layoutChanges,
  TABLE_OF,
  writeQueries,
  type Layouts,
  type Pack,
} from '@erp/store';
import {sql, type CompiledQuery} from 'kysely';
import {SERVING_LOCK, type Database, type Db} from './tables';

/** Processes that start together update the records once. */
const UPDATING_LOCK = SERVING_LOCK + 101;

async function runAll(db: Db, queries: Iterable<CompiledQuery>): Promise<void> {
  for (const query of queries) {
    await db.executeQuery(query);
  }
}

async function rewrite(
  db: Db,
  collection: Collection,
  pack: Pack,
): Promise<void> {
  const heads = await db
    .selectFrom('workspace_heads')
    .select('workspace_id as id')
    .execute();
  for (const {id} of heads) {
    await forStoredRecords(db, id, collection, changes =>
      runAll(db, writeQueries(db, id, changes, pack)),
    );
  }
}

/** Moves the records past every cursor, in their order, so that whoever follows them fetches them again. */
async function announce(db: Db, collections: Collection[]): Promise<void> {
  for (const collection of collections) {
    const table = sql.table(TABLE_OF[collection]);
    await sql`update ${table} set seq = seq + (select head.seq from workspace_heads head
      where head.workspace_id = ${table}.workspace_id)`.execute(db);
  }
  await sql`update workspace_heads set seq = seq * 2`.execute(db);
}

/** Brings the record tables and their records to the wanted layouts, in one transaction. */
export function updateRecords(
  {kind, db: pool, pack}: Database,
  wanted: Layouts,
): Promise<void> {
  return pool.transaction().execute(async db => {
    if (kind === 'postgres') {
      await sql`set local lock_timeout = '1h'`.execute(db);
      await sql`select pg_advisory_xact_lock(${UPDATING_LOCK})`.execute(db);
    }
    const changes = await layoutChanges(db, kind, wanted);
    for (const {collection, start, needsRewrite, finish} of changes) {
      await runAll(db, start);
      if (needsRewrite) {
        await rewrite(db, collection, pack);
      }
      await runAll(db, finish);
    }
    const outdated = changes.flatMap(each =>
      each.needsRefetch ? each.collection : [],
    );
    if (outdated.length > 0) {
      await announce(db, outdated);
    }
  });
}
