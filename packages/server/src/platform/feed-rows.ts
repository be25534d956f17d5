// Reads a page of changes, bounded by its bytes as well as its rows.
import type {Collection} from '@erp/domain';
import {TABLE_OF} from '@erp/store';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from './database/tables';

/** A page ends with the record that takes it to this size. */
export const PAGE_BYTES = 2 * 1024 * 1024;

/** A record's stored size, which both databases know without reading the record. */
export const RECORD_BYTES = sql<number>`coalesce(octet_length(data), 0)`;

export interface FeedRow {
  id: string;
  seq: number;
  data: string | null;
  bytes: number;
}

export type ChangeRow = FeedRow & {collection: Collection};

/** As many of the rows as make one page. */
export function firstPageOf<Row extends {bytes: number}>(
  found: Row[],
  limit: number,
): {rows: Row[]; hasMore: boolean} {
  const rows: Row[] = [];
  let bytes = 0;
  for (const row of found) {
    bytes += row.bytes;
    if (rows.push(row) === limit || bytes >= PAGE_BYTES) {
      break;
    }
  }
  return {rows, hasMore: rows.length < found.length};
}

/**
 * At most `most` changes, and at most one more than a page's bytes hold: that one
 * shows that there are more. One statement, so every collection is read at the same moment.
 */
export async function readChanges(
  reader: Db,
  workspaceId: string,
  collections: readonly Collection[],
  since: number,
  most: number,
): Promise<ChangeRow[]> {
  const after = (collection: Collection): RawBuilder<unknown> =>
    sql`from ${sql.table(TABLE_OF[collection])}
      where workspace_id = ${workspaceId} and seq > ${since}`;
  const all = (part: typeof after): RawBuilder<unknown> =>
    sql.join(collections.map(part), sql` union all `);
  // Indexes and sizes say where the page ends, so no record is read in vain.
  const {rows} = await sql<ChangeRow>`
    with by_rows as (
      select max(seq) as last from (
        ${all(
          collection => sql`select seq from
            (select seq ${after(collection)} order by seq limit ${most}) as own`,
        )}
        order by seq limit ${most}
      ) as merged
    ), by_bytes as (
      select max(seq) as last from (
        select seq, sum(bytes) over (
          order by seq rows between unbounded preceding and 2 preceding) as earlier
        from (${all(
          collection => sql`select seq, ${RECORD_BYTES} as bytes
            ${after(collection)} and seq <= (select last from by_rows)`,
        )}) as sizes
      ) as running where coalesce(earlier, 0) < ${sql.lit(PAGE_BYTES)}
    )
    ${all(
      collection => sql`select ${sql.lit(collection)} as collection, id, seq, data,
          ${RECORD_BYTES} as bytes
        ${after(collection)} and seq <= (select last from by_bytes)`,
    )}
    order by seq`.execute(reader);
  return rows;
}
