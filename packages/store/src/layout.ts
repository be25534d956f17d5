// Record tables hold only records and copies of their fields, so they need no
// migrations: a database notes each table's layout, which is compared with its kind's.
import {COLLECTIONS, KINDS, type Collection} from '@erp/domain';
import {mapKeys, snakeCase} from 'es-toolkit';
import type {QueryExecutorProvider} from 'kysely';
import {selectRows} from './statement';
import {COLUMNS_OF, LINKS_OF, TABLE_OF} from './tables';

export interface Layout {
  /** Each copied column's type. */
  columns: Record<string, string>;
  /** Each link table's two columns. */
  links: Record<string, [key: string, id: string]>;
  indexes: Record<string, string>;
  onDevices: boolean;
  /** How many of the kind's upgrades its records have had. */
  upgrades: number;
  /** Every record has been stored since the last column or link was added. */
  isFilled: boolean;
}

export type Layouts = Map<Collection, Layout>;
type Side = 'server' | 'device';

export class NewerDataError extends Error {
  constructor(sign: string) {
    super(
      `This database is from a newer release: ${sign}. It was left untouched. Use that release or a later one.`,
    );
  }
}

function declaredLayout(side: Side, collection: Collection): Layout {
  const kind = KINDS[collection];
  const ofKeys = Object.keys(kind.keys ?? {})
    .map(key => snakeCase(key))
    .map(key => [
      `by_${key}`,
      `(workspace_id, ${key}) where ${key} is not null`,
    ]);
  const isFollowed = side === 'server' && (kind.onDevices || kind.route);
  const indexes: Layout['indexes'] = {
    ...Object.fromEntries(ofKeys),
    ...(isFollowed && {by_seq: '(workspace_id, seq)'}),
    ...(isFollowed &&
      kind.isPast && {under_way: '(workspace_id, seq) where is_past = 0'}),
    ...kind[`${side}Indexes`],
  };
  return {
    columns: Object.fromEntries(
      COLUMNS_OF[collection].map(({name, type}) => [name, type]),
    ),
    links: Object.fromEntries(
      LINKS_OF[collection].map(link => [
        link.table,
        [link.keyColumn, link.idColumn],
      ]),
    ),
    indexes: mapKeys(indexes, (_, name) => `${TABLE_OF[collection]}_${name}`),
    onDevices: kind.onDevices,
    upgrades: kind.upgrades?.length ?? 0,
    isFilled: true,
  };
}

export function declaredLayouts(side: Side): Layouts {
  return new Map(COLLECTIONS.map(name => [name, declaredLayout(side, name)]));
}

export async function storedLayouts(
  db: QueryExecutorProvider,
): Promise<Layouts> {
  const rows = await selectRows<{collection: Collection; layout: string}>(
    db,
    'select collection, layout from record_layouts',
    [],
  );
  const layouts: Layouts = new Map(
    rows.map(row => [row.collection, JSON.parse(row.layout)]),
  );
  for (const [collection, {upgrades}] of layouts) {
    if (
      !(collection in KINDS) ||
      upgrades > (KINDS[collection].upgrades?.length ?? 0)
    ) {
      throw new NewerDataError(`its ${collection} have a later form`);
    }
  }
  return layouts;
}
