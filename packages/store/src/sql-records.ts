import type {Collection, Lookup, RecordOf, RecordReader} from '@erp/domain';
import {chunk} from 'es-toolkit';
import {sql, type QueryExecutorProvider, type RawBuilder} from 'kysely';
import {LOOKUP_COLUMN, parseRows, TABLE_OF} from './tables';

const KEYS_PER_QUERY = 500;

/** Where a lookup's keys are, and the column there that holds the record's id. */
function placeOf(
  collection: Collection,
  lookup: keyof typeof LOOKUP_COLUMN,
): Record<'table' | 'key' | 'id', RawBuilder<unknown>> {
  const linked = collection === 'orders' && lookup === 'variantId';
  return {
    table: sql.table(linked ? 'order_variants' : TABLE_OF[collection]),
    key: sql.ref(LOOKUP_COLUMN[lookup]),
    id: sql.ref(linked ? 'order_id' : 'id'),
  };
}

/** Reads one workspace's records, and can reach no other's. */
export class SqlRecords implements RecordReader {
  constructor(
    private readonly db: QueryExecutorProvider,
    private readonly workspaceId: string,
  ) {}

  get<Name extends Collection>(
    collection: Name,
    ids: readonly string[],
  ): Promise<Array<RecordOf<Name>>> {
    return this.select(collection, ids, some => sql`id in (${some})`);
  }

  find<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
    keys: readonly string[],
  ): Promise<Array<RecordOf<Name>>> {
    const {table, key, id} = placeOf(collection, lookup as never);
    return this.select(collection, keys, some =>
      collection === 'orders' && lookup === 'variantId'
        ? sql`id in (select ${id} from ${table}
            where workspace_id = ${this.workspaceId} and ${key} in (${some}))`
        : sql`${key} in (${some})`,
    );
  }

  async keysInUse<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
    keys: readonly string[],
    exceptIds: readonly string[] = [],
  ): Promise<Set<string>> {
    const {table, key, id} = placeOf(collection, lookup as never);
    const except =
      exceptIds.length > 0
        ? sql`and ${id} not in (${sql.join(exceptIds)})`
        : sql``;
    // Both databases call the column of a VALUES list column1.
    const rows = await this.inChunks<{column1: string}>(
      keys,
      some => sql`select column1
        from (values ${sql.join(some.map(each => sql`(${each})`))}) as wanted
        where exists (select 1 from ${table}
          where workspace_id = ${this.workspaceId} and ${key} = column1 ${except})`,
    );
    return new Set(rows.map(row => row.column1));
  }

  private async select<Name extends Collection>(
    collection: Name,
    keys: readonly string[],
    matches: (keys: RawBuilder<unknown>) => RawBuilder<unknown>,
  ): Promise<Array<RecordOf<Name>>> {
    const rows = await this.inChunks<{data: string | null}>(
      keys,
      some => sql`select data from ${sql.table(TABLE_OF[collection])}
        where workspace_id = ${this.workspaceId} and ${matches(sql.join(some))}`,
    );
    return parseRows(collection, rows);
  }

  private async inChunks<Row>(
    keys: readonly string[],
    query: (keys: string[]) => RawBuilder<Row>,
  ): Promise<Row[]> {
    const pages: Row[][] = [];
    for (const some of chunk(keys, KEYS_PER_QUERY)) {
      pages.push((await query(some).execute(this.db)).rows);
    }
    return pages.flat();
  }
}
