import type {Change, Collection, RecordOf} from '@erp/domain';
import type {Cell} from '@erp/store';
import {chunk, isEqual} from 'es-toolkit';
import type {Statement} from '../platform';

const ROWS_PER_STATEMENT = 200;

/** What a business area keeps beside the records, to make its lists instant. */
export interface Area {
  /** The SQL of its tables and indexes, for the first migration. */
  schema: string[];
  /** Its tables, to be emptied whenever the records are. */
  tables: string[];
  /** Statements for the batch that stores the changes. They run after the records are in. */
  follow(changes: Change[]): Iterable<Statement>;
}

export function changesOf<Name extends Collection>(
  collection: Name,
  changes: Change[],
): Array<{
  id: string;
  record: RecordOf<Name> | null;
  before: RecordOf<Name> | null;
}> {
  return changes.filter(change => change.collection === collection) as never;
}

const marks = (values: unknown[]): string =>
  `(${values.map(() => '?').join(',')})`;

/** The statement once for each group of ids, which `write` gets as `(?,?,…)`. */
export function forIds(
  ids: string[],
  write: (list: string) => string,
): Statement[] {
  return chunk(ids, ROWS_PER_STATEMENT).map(parameters => ({
    sql: write(marks(parameters)),
    parameters,
  }));
}

/** Keeps one row for each record in a table with a unique `id`, writing only rows that differ. */
export function* mirror<Name extends Collection>(
  table: string,
  collection: Name,
  changes: Change[],
  rowOf: (record: RecordOf<Name>) => Record<string, Cell>,
): Generator<Statement> {
  const own = changesOf(collection, changes);
  const deleted = own.flatMap(({id, record}) => (record ? [] : id));
  yield* forIds(deleted, list => `delete from ${table} where id in ${list}`);
  const rows = own.flatMap(({id, record, before}) => {
    const row = record && rowOf(record);
    return row && !(before && isEqual(row, rowOf(before))) ? {id, ...row} : [];
  });
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) {
    const columns = Object.keys(some[0] ?? {});
    const updates = columns.slice(1).map(name => `${name} = excluded.${name}`);
    yield {
      sql: `insert into ${table} (${columns.join(', ')})
        values ${some.map(() => marks(columns)).join(',')}
        on conflict (id) do update set ${updates.join(', ')}`,
      parameters: some.flatMap(row => Object.values(row)),
    };
  }
}
