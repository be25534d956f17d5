// Reads a page of changes, bounded by its bytes as well as its rows.
import {KINDS, type Collection} from '@erp/domain';
import {TABLE_OF} from '@erp/store';
import {sql, SqliteAdapter, type RawBuilder} from 'kysely';
import type {Db} from './database/tables';

/** A page ends with the record that takes it to this size. */
export const PAGE_BYTES = 2 * 1024 * 1024;

/** A record's stored size, which both databases know without reading the record. */
export const RECORD_BYTES = sql<number>`coalesce(octet_length(data), 0)`;

/** The same for records that may be packed: the size of their JSON. */
export function jsonBytes(db: Db): RawBuilder<number> {
  return db.getExecutor().adapter instanceof SqliteAdapter
    ? sql`iif(typeof(data) = 'blob', unpacked_bytes(data), ${RECORD_BYTES})`
    : RECORD_BYTES;
}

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

/** A part of the change sequence, read away from `seq`. */
export interface Stretch {
  seq: number;
  /** `underWay` passes over past records, and `past` goes back through only those. */
  part?: 'underWay' | 'past';
}

function within(
  {seq, part}: Stretch,
  collection: Collection,
): RawBuilder<unknown> {
  if (part === 'past') {
    return sql`seq < ${seq} and is_past = 1`;
  }
  return part && KINDS[collection].isPast
    ? sql`seq > ${seq} and is_past = 0`
    : sql`seq > ${seq}`;
}

/**
 * At most `most` changes, and at most one more than a page's bytes hold: that one
 * shows that there are more. One statement, so every collection is read at the same moment.
 */
export async function readChanges(
  reader: Db,
  workspaceId: string,
  collections: readonly Collection[],
  stretch: Stretch,
  most: number,
): Promise<ChangeRow[]> {
  const [order, furthest, upTo] =
    stretch.part === 'past'
      ? [sql`order by seq desc`, sql`min(seq)`, sql`seq >=`]
      : [sql`order by seq`, sql`max(seq)`, sql`seq <=`];
  // SQLite plans a statement anew each time that a bare limit is bound.
  const limit = sql`limit cast(${most} as integer)`;
  const after = (collection: Collection): RawBuilder<unknown> =>
    sql`from ${sql.table(TABLE_OF[collection])}
      where workspace_id = ${workspaceId} and ${within(stretch, collection)}`;
  const all = (part: typeof after): RawBuilder<unknown> =>
    sql.join(collections.map(part), sql` union all `);
  // Indexes and sizes say where the page ends, so no record is read in vain.
  const {rows} = await sql<ChangeRow>`
    with by_rows as (
      select ${furthest} as last from (
        ${all(
          collection => sql`select seq from
            (select seq ${after(collection)} ${order} ${limit}) as own`,
        )}
        ${order} ${limit}
      ) as merged
    ), by_bytes as (
      select ${furthest} as last from (
        select seq, sum(bytes) over (
          ${order} rows between unbounded preceding and 2 preceding) as earlier
        from (${all(
          collection => sql`select seq, ${jsonBytes(reader)} as bytes
            ${after(collection)} and ${upTo} (select last from by_rows)`,
        )}) as sizes
      ) as running where coalesce(earlier, 0) < ${sql.lit(PAGE_BYTES)}
    )
    ${all(
      collection => sql`select ${sql.lit(collection)} as collection, id, seq, data,
          ${jsonBytes(reader)} as bytes
        ${after(collection)} and ${upTo} (select last from by_bytes)`,
    )}
    ${order}`.execute(reader);
  return rows;
}
