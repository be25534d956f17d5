import type {Collection} from '@erp/domain';
import {isEqual, omit} from 'es-toolkit';
import type {CompiledQuery, QueryExecutorProvider} from 'kysely';
import {firstLayoutOf} from './first-tables';
import {storedLayouts, type Layout, type Layouts} from './layout';
import {statement} from './statement';
import {TABLE_OF} from './tables';

type Dialect = 'sqlite' | 'postgres';

export interface LayoutChange {
  collection: Collection;
  /** To be run whole or not at all, as is `finish`. */
  start: CompiledQuery[];
  /** Between the two, every record must be stored again. */
  needsRewrite: boolean;
  finish: CompiledQuery[];
  /** Devices lack these records, or have them in an earlier form. */
  needsRefetch: boolean;
}

/** The entries of `own` that `other` lacks or has differently. */
function beyond<Value>(
  own: Record<string, Value>,
  other: Record<string, Value>,
): Array<[string, Value]> {
  return Object.entries(own).filter(
    ([name, value]) => !isEqual(value, other[name]),
  );
}

/** `data` is last, so that reading the small columns never has to step over it. */
function creation(table: string, {columns}: Layout): string {
  const copied = Object.entries(columns).map(
    ([name, type]) => `${name} ${type},`,
  );
  return `create table ${table} (workspace_id text not null, id text not null,
    seq bigint not null, ${copied.join(' ')} data text, primary key (workspace_id, id))`;
}

function alterations(
  dialect: Dialect,
  table: string,
  was: Layout,
  is: Layout,
): string[] {
  return [
    ...[
      ...beyond(was.indexes, is.indexes),
      ...beyond(is.indexes, was.indexes),
    ].map(([name]) => `drop index if exists ${name}`),
    ...[...beyond(was.links, is.links), ...beyond(is.links, was.links)].map(
      ([name]) => `drop table if exists ${name}`,
    ),
    ...beyond(was.columns, is.columns).map(
      ([name]) => `alter table ${table} drop column ${name}`,
    ),
    ...beyond(is.columns, was.columns).map(
      ([name, type]) => `alter table ${table} add column ${name} ${type}`,
    ),
    ...beyond(is.links, was.links).map(
      ([
        name,
        [key, id],
      ]) => `create table ${name} (workspace_id text, ${key} text, ${id} text,
        primary key (workspace_id, ${key}, ${id})) ${dialect === 'sqlite' ? 'without rowid' : ''}`,
    ),
  ];
}

/** What it takes to bring a database's record tables to the wanted layouts. */
export async function layoutChanges(
  db: QueryExecutorProvider,
  dialect: Dialect,
  wanted: Layouts,
): Promise<LayoutChange[]> {
  const noted = await storedLayouts(db);
  return [...wanted].flatMap(([collection, is]) => {
    const table = TABLE_OF[collection];
    const stored = noted.get(collection) ?? firstLayoutOf(table);
    if (isEqual(stored, is)) {
      return [];
    }
    const was = stored ?? {...is, links: {}, indexes: {}};
    const newIndexes = beyond(is.indexes, was.indexes);
    const halfway: Layout = {
      ...is,
      indexes: omit(
        is.indexes,
        newIndexes.map(([name]) => name),
      ),
      upgrades: was.upgrades,
      isFilled:
        was.isFilled &&
        beyond(is.columns, was.columns).length === 0 &&
        beyond(is.links, was.links).length === 0,
    };
    const reaching = (layout: Layout, texts: string[]): CompiledQuery[] => [
      ...texts.map(text => statement(db, text)),
      statement(
        db,
        `insert into record_layouts values (?, ?)
          on conflict (collection) do update set layout = excluded.layout`,
        [collection, JSON.stringify(layout)],
      ),
    ];
    const hasUpgrades = was.upgrades < is.upgrades;
    return {
      collection,
      start: reaching(halfway, [
        ...(stored ? [] : [creation(table, is)]),
        ...alterations(dialect, table, was, is),
      ]),
      needsRewrite: hasUpgrades || !halfway.isFilled,
      finish: reaching(
        is,
        newIndexes.map(
          ([name, text]) => `create index ${name} on ${table} ${text}`,
        ),
      ),
      needsRefetch: hasUpgrades || (is.onDevices && !was.onDevices),
    };
  });
}
