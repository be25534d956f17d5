import {
  lookupKeys,
  type Change,
  type Collection,
  type Order,
} from '@erp/domain';
import {chunk, difference, groupBy, uniq} from 'es-toolkit';
import type {CompiledQuery, QueryExecutorProvider} from 'kysely';
import {insertRows, marks, statement, type Cell} from './statement';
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
  const differing = new Set(['seq', 'data']);
  const rows = changes.map(({id, seq = 0, record, before}) => [
    workspaceId,
    id,
    seq,
    record && JSON.stringify(record),
    ...columns.map(([name, read]) => {
      const cell = record && read(record);
      // Setting a column rewrites its indexes, even to the same value.
      if (!differing.has(name) && (!before || cell !== read(before))) {
        differing.add(name);
      }
      return cell;
    }),
  ]);
  const names = ['seq', 'data', ...columns.map(([name]) => name)];
  const updates = names
    .filter(name => differing.has(name))
    .map(name => `${name} = excluded.${name}`);
  return insertRows(
    db,
    TABLE_OF[collection],
    ['workspace_id', 'id', ...names],
    rows,
    `on conflict (workspace_id, id) do update set ${updates.join(', ')}`,
  );
}

function variantsOn(order: Order | null): string[] {
  return order ? uniq(lookupKeys('orders', 'variantId', order)) : [];
}

function* relink(
  db: QueryExecutorProvider,
  workspaceId: string,
  changes: StoredChange[],
): Generator<CompiledQuery> {
  const added: Cell[][] = [];
  for (const change of changes) {
    if (change.collection === 'orders') {
      const was = variantsOn(change.before);
      const is = variantsOn(change.record);
      for (const variantId of difference(is, was)) {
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
 */
export function* writeQueries(
  db: QueryExecutorProvider,
  workspaceId: string,
  changes: StoredChange[],
): Generator<CompiledQuery> {
  for (const [collection, group] of Object.entries(
    groupBy(changes, change => change.collection),
  )) {
    for (const some of chunk(group, ROWS_PER_QUERY)) {
      yield upsert(db, workspaceId, collection as Collection, some);
    }
  }
  yield* relink(db, workspaceId, changes);
}
