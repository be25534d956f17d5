import {KINDS, type AnyRecord, type Change, type Collection} from '@erp/domain';
import {chunk, compact, difference, groupBy, uniq} from 'es-toolkit';
import type {CompiledQuery, QueryExecutorProvider} from 'kysely';
import {jsonOf} from './json';
import {
  insertRows,
  insertText,
  marks,
  namedStatement,
  statement,
  type Cell,
  type Parameter,
} from './statement';
import {COLUMNS_OF, LINKS_OF, TABLE_OF, type LinkTable} from './tables';

const ROWS_PER_QUERY = 200;

/** A change, with its place in the change sequence if the server has given it one. */
export type StoredChange = Change & {seq?: number};

export type Pack = (json: string) => Parameter;

const asText: Pack = json => json;

function upsert(
  db: QueryExecutorProvider,
  workspaceId: string,
  collection: Collection,
  changes: StoredChange[],
  pack: Pack,
): CompiledQuery {
  const columns = COLUMNS_OF[collection];
  const values: Parameter[] = [];
  // Setting a column rewrites its indexes, even to the same value.
  const differs = columns.map(() => 0);
  for (const {id, seq = 0, record, before} of changes) {
    values.push(workspaceId, id, seq, record && pack(jsonOf(record)));
    columns.forEach(({read}, index) => {
      const cell = record && read(record);
      values.push(cell);
      if (!before || cell !== read(before)) {
        differs[index] = 1;
      }
    });
  }
  const textOf = (): string => {
    const names = columns.map(({name}) => name);
    const all = ['workspace_id', 'id', 'seq', 'data', ...names];
    const updates = [
      'seq',
      'data',
      ...names.filter((_, index) => differs[index]),
    ];
    return `${insertText(TABLE_OF[collection], all, changes.length)}
      on conflict (workspace_id, id) do update
      set ${updates.map(name => `${name} = excluded.${name}`).join(', ')}`;
  };
  const name = `${collection} ${changes.length} ${differs.join('')}`;
  return namedStatement(db, name, textOf, values);
}

function* relink(
  db: QueryExecutorProvider,
  workspaceId: string,
  {table, keyColumn, idColumn, keysOf}: LinkTable,
  changes: StoredChange[],
): Generator<CompiledQuery> {
  const keysIn = (record: AnyRecord | null): string[] =>
    record ? uniq(compact(keysOf(record))) : [];
  const added: Cell[][] = [];
  for (const {id, record, before} of changes) {
    const was = keysIn(before);
    const is = keysIn(record);
    for (const key of difference(is, was)) {
      added.push([workspaceId, key, id]);
    }
    for (const gone of chunk(difference(was, is), ROWS_PER_QUERY)) {
      yield statement(
        db,
        `delete from ${table} where workspace_id = ?
          and ${idColumn} = ? and ${keyColumn} in (${marks(gone.length)})`,
        [workspaceId, id, ...gone],
      );
    }
  }
  for (const rows of chunk(added, ROWS_PER_QUERY)) {
    yield insertRows(
      db,
      table,
      ['workspace_id', keyColumn, idColumn],
      rows,
      'on conflict do nothing',
    );
  }
}

/**
 * The statements that store the changes, to be run in one transaction. Each
 * change's `before` must be what the table now holds, as a WorkingSet gives it.
 */
export function* writeQueries(
  db: QueryExecutorProvider,
  workspaceId: string,
  changes: StoredChange[],
  pack: Pack = asText,
): Generator<CompiledQuery> {
  const groups = groupBy(changes, change => change.collection);
  for (const collection of Object.keys(groups) as Collection[]) {
    for (const some of chunk(groups[collection], ROWS_PER_QUERY)) {
      yield upsert(
        db,
        workspaceId,
        collection,
        some,
        KINDS[collection].isPacked ? pack : asText,
      );
    }
    for (const link of LINKS_OF[collection]) {
      yield* relink(db, workspaceId, link, groups[collection]);
    }
  }
}
