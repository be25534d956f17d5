import {
  KINDS,
  type Collection,
  type Lookup,
  type RecordOf,
  type RecordReader,
} from '@erp/domain';
import {chunk} from 'es-toolkit';
import type {QueryExecutorProvider} from 'kysely';
import {marks, selectRows} from './statement';
import {COLUMNS_OF, LINKS_OF, parseRows, TABLE_OF, type Column} from './tables';

const KEYS_PER_QUERY = 500;

/** Where a lookup's keys are, and the column there that holds the record's id. */
function placeOf<Name extends Collection>(
  collection: Name,
  lookup: Lookup<Name>,
): {table: string; key: string; id: string} {
  const isAsked = ({field}: {field: string}): boolean => field === lookup;
  const link = LINKS_OF[collection].find(isAsked);
  if (link) {
    return {table: link.table, key: link.keyColumn, id: link.idColumn};
  }
  const {name} = COLUMNS_OF[collection].find(isAsked) as Column;
  return {table: TABLE_OF[collection], key: name, id: 'id'};
}

/** Reads one workspace's records, and can reach no other's. */
export class SqlRecords implements RecordReader {
  readonly kinds = KINDS;

  constructor(
    private readonly db: QueryExecutorProvider,
    private readonly workspaceId: string,
  ) {}

  get<Name extends Collection>(
    collection: Name,
    ids: readonly string[],
  ): Promise<Array<RecordOf<Name>>> {
    return this.select(collection, 'id', ids);
  }

  async find<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
    keys: readonly string[],
  ): Promise<Array<RecordOf<Name>>> {
    const {table, key, id} = placeOf(collection, lookup);
    if (table === TABLE_OF[collection]) {
      return this.select(collection, key, keys);
    }
    const links = await this.rowsBy<{id: string}>(
      `${id} as id`,
      table,
      key,
      keys,
    );
    return this.get(collection, [...new Set(links.map(link => link.id))]);
  }

  async startingWith<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
    prefix: string,
    limit = Number.MAX_SAFE_INTEGER,
  ): Promise<Array<RecordOf<Name>>> {
    const {table, key} = placeOf(collection, lookup);
    // Unlike `like`, a range uses the index in any collation. A bare limit would be planned anew each time.
    const rows = await selectRows<{data: string}>(
      this.db,
      `select data from ${table} where workspace_id = ? and ${key} between ? and ?
        order by ${key}, id limit cast(? as bigint)`,
      [this.workspaceId, prefix, `${prefix}z`, limit],
    );
    return parseRows(collection, rows);
  }

  async keysInUse<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
    keys: readonly string[],
    exceptIds: readonly string[] = [],
  ): Promise<Set<string>> {
    const {table, key, id} = placeOf(collection, lookup);
    const except =
      exceptIds.length > 0
        ? `and ${id} not in (${marks(exceptIds.length)})`
        : '';
    const used = new Set<string>();
    for (const some of chunk(keys, KEYS_PER_QUERY)) {
      // Both databases call the column of a VALUES list column1.
      const rows = await selectRows<{column1: string}>(
        this.db,
        `select column1 from (values ${marks(some.length, '(?)')}) as wanted
          where exists (select 1 from ${table}
            where workspace_id = ? and ${key} = column1 ${except})`,
        [...some, this.workspaceId, ...exceptIds],
      );
      rows.forEach(row => used.add(row.column1));
    }
    return used;
  }

  private async select<Name extends Collection>(
    collection: Name,
    column: string,
    keys: readonly string[],
  ): Promise<Array<RecordOf<Name>>> {
    return parseRows(
      collection,
      await this.rowsBy('data', TABLE_OF[collection], column, keys),
    );
  }

  private async rowsBy<Row>(
    selection: string,
    table: string,
    column: string,
    keys: readonly string[],
  ): Promise<Row[]> {
    const pages: Row[][] = [];
    for (const some of chunk(keys, KEYS_PER_QUERY)) {
      const found = await selectRows<Row>(
        this.db,
        `select ${selection} from ${table}
          where workspace_id = ? and ${column} in (${marks(some.length)})`,
        [this.workspaceId, ...some],
      );
      pages.push(found);
    }
    return pages.flat();
  }
}
