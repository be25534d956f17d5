import {sql, type Kysely, type RawBuilder} from 'kysely';

const ROWS_AT_ONCE = 100;

export type Reader = <Item>(
  table: string,
  condition: RawBuilder<unknown>,
) => AsyncGenerator<Item>;

/** Reads a workspace's records in the order in which they were stored. */
function readerOf(db: Kysely<unknown>, workspaceId: string): Reader {
  return async function* (table, condition) {
    for (let after: number | undefined = -1; after !== undefined;) {
      const {rows}: {rows: Array<{seq: number; data: string}>} =
        await sql<never>`
        select seq, data from ${sql.table(table)}
        where workspace_id = ${workspaceId} and seq > ${after} and data is not null
          and ${condition}
        order by seq limit ${ROWS_AT_ONCE}`.execute(db);
      yield* rows.map(row => JSON.parse(row.data));
      after = rows[ROWS_AT_ONCE - 1]?.seq;
    }
  };
}

interface StoredWorkspace {
  read: Reader;
  write<Item extends {id: string}>(
    table: string,
    record: Item,
  ): Promise<unknown>;
}

export async function storedWorkspaces(
  db: Kysely<unknown>,
): Promise<StoredWorkspace[]> {
  const heads = await sql<{
    id: string;
  }>`select workspace_id as id from workspace_heads`.execute(db);
  return heads.rows.map(({id}) => ({
    read: readerOf(db, id),
    write: (table, record) =>
      sql`update ${sql.table(table)} set data = ${JSON.stringify(record)}
        where workspace_id = ${id} and id = ${record.id}`.execute(db),
  }));
}
