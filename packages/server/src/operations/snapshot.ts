import {sql, type RawBuilder} from 'kysely';
import type {Database, Db} from '../platform/database/tables';

export const ROWS_AT_ONCE = 500;

/** The whole database as it stood at one moment, however long the reading takes. */
export interface Snapshot {
  kind: Database['kind'];
  db: Db;
  /** Reads any number of rows in little memory. One such query runs at a time. */
  batches<Row>(query: RawBuilder<Row>, size?: number): AsyncGenerator<Row[]>;
}

async function* sqliteBatches<Row>(
  db: Db,
  query: RawBuilder<Row>,
  size: number,
): AsyncGenerator<Row[]> {
  let batch: Row[] = [];
  for await (const {rows} of db.getExecutor().stream<Row>(
    db
      .selectFrom(sql`(${query})`.as('q'))
      .selectAll()
      .compile(),
    size,
  )) {
    if (batch.push(...rows) >= size) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

async function* postgresBatches<Row>(
  db: Db,
  query: RawBuilder<Row>,
  size: number,
): AsyncGenerator<Row[]> {
  await sql`declare reading no scroll cursor for ${query}`.execute(db);
  let rows: Row[];
  do {
    ({rows} = await sql<Row>`fetch ${sql.lit(size)} from reading`.execute(db));
    yield rows;
  } while (rows.length === size);
  await sql`close reading`.execute(db);
}

export function inSnapshot<Result>(
  {kind, reader}: Database,
  read: (snapshot: Snapshot) => Promise<Result>,
): Promise<Result> {
  const batches = kind === 'sqlite' ? sqliteBatches : postgresBatches;
  return reader
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(db =>
      read({
        kind,
        db,
        batches: (query, size = ROWS_AT_ONCE) => batches(db, query, size),
      }),
    );
}
