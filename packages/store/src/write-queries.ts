import {
  lookupKeys,
  type Change,
  type Collection,
  type Order,
} from '@erp/domain';
import {chunk, difference, groupBy, uniq} from 'es-toolkit';
import type {CompiledQuery, QueryExecutorProvider} from 'kysely';
import {jsonOf} from './json';
import {
  insertRows,
  insertText,
  marks,
  namedStatement,
  statement,
  type Cell,
} from './statement';
import {columnsOf, TABLE_OF} from './tables';

const ROWS_PER_QUERY = 200;

/** A change, with its place in the change sequence if the server has given it one. */
export type StoredChange = Change & {seq?: number};

function upsert(
  db: QueryExecutorProvider,
  workspaceId: string,
  collection: Collection,
  changes: StoredChange[],
): CompiledQuery {
  const columns = Object.entries(columnsOf(collection));
  const values: Cell[] = [];
  // Setting a column rewrites its indexes, even to the same value.
  const differs = columns.map(() => 0);
  for (const {id, seq = 0, record, before} of changes) {
    values.push(workspaceId, id, seq, record && jsonOf(record));
    columns.forEach(([, read], index) => {
      const cell = record && read(record);
      values.push(cell);
      if (!before || cell !== read(before)) {
        differs[index] = 1;
      }
    });
  }
  const textOf = (): string => {
    const names = columns.map(([name]) => name);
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

function variantsOn(order: Order | null): string[] {
  return order ? uniq(lookupKeys('orders', 'variantId', order)) : [];
}

function* relink(
  db: QueryExecutorProvider,
  workspaceId: string,
  changes: StoredChange[],
  needsLink: (variantId: string) => boolean,
): Generator<CompiledQuery> {
  const added: Cell[][] = [];
  for (const change of changes) {
    if (
      change.collection === 'orders' &&
      change.record?.lines !== change.before?.lines
    ) {
      const was = variantsOn(change.before);
      const is = variantsOn(change.record);
      for (const variantId of difference(is, was).filter(needsLink)) {
        added.push([workspaceId, variantId, change.id]);
      }
      for (const gone of chunk(difference(was, is), ROWS_PER_QUERY)) {
        yield statement(
          db,
          `delete from order_variants where workspace_id = ?
          and order_id = ? and variant_id in (${marks(gone.length)})`,
          [workspaceId, change.id, ...gone],
        );
      }
    }
  }
  for (const rows of chunk(added, ROWS_PER_QUERY)) {
    yield insertRows(
      db,
      'order_variants',
      ['workspace_id', 'variant_id', 'order_id'],
      rows,
      'on conflict do nothing',
    );
  }
}

/**
 * The statements that store the changes, to be run in one transaction. Each
 * change's `before` must be what the table now holds, as a WorkingSet gives it.
 * Orders can be found by the variants that pass `needsLink`.
 */
export function* writeQueries(
  db: QueryExecutorProvider,
  workspaceId: string,
  changes: StoredChange[],
  needsLink: (variantId: string) => boolean = () => true,
): Generator<CompiledQuery> {
  for (const [collection, group] of Object.entries(
    groupBy(changes, change => change.collection),
  )) {
    for (const some of chunk(group, ROWS_PER_QUERY)) {
      yield upsert(db, workspaceId, collection as Collection, some);
    }
  }
  yield* relink(db, workspaceId, changes, needsLink);
}
