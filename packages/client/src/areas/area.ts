import type {Change, Collection, RecordOf, RecordReader} from '@erp/domain';
import type {Cell} from '@erp/store';
import {isEqual} from 'es-toolkit';
import {forIds, forRows} from '../database/statements';
import type {Statement} from '../platform';

/** What a business area keeps beside the records, to make its lists instant. */
export interface Area {
  /** Its tables, to be emptied whenever the records are. */
  tables: string[];
  /**
   * Statements for the batch that stores the changes. They run after the records are in.
   * After an update of the app, a stored record may come again as if it were new.
   * `stored` reads the records as they are before the batch.
   */
  follow(
    changes: Change[],
    stored: RecordReader,
  ): Iterable<Statement> | Promise<Statement[]>;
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
  const columns = Object.keys(rows[0] ?? {});
  const updates = columns.slice(1).map(name => `${name} = excluded.${name}`);
  yield* forRows(
    rows.map(row => Object.values(row)),
    values => `insert into ${table} (${columns.join(', ')}) values ${values}
      on conflict (id) do update set ${updates.join(', ')}`,
  );
}
