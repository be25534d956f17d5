// The table of each kind of record, as its declaration gives it.
import {
  KINDS,
  type AnyRecord,
  type Collection,
  type DeclaredKinds,
  type Kind,
  type Link,
  type PartOf,
  type RecordOf,
} from '@erp/domain';
import {mapValues, snakeCase} from 'es-toolkit';
import type {Cell} from './statement';

export interface Column {
  /** As the kind names it. */
  field: string;
  name: string;
  type: 'text' | 'bigint';
  read(record: AnyRecord): Cell;
}

export interface LinkTable extends Link<AnyRecord> {
  field: string;
  keyColumn: string;
}

const kinds = KINDS as Record<Collection, Kind<AnyRecord>>;

function columns(
  type: Column['type'],
  readers: Record<string, Column['read']> = {},
): Column[] {
  return Object.entries(readers).map(([field, read]) => ({
    field,
    name: snakeCase(field),
    type,
    read,
  }));
}

export const TABLE_OF = mapValues(kinds, (_, name) => snakeCase(name)) as {
  [Name in Collection]: SnakeCase<Name>;
};

export const COLUMNS_OF = mapValues(kinds, ({keys, texts, numbers, isPast}) => [
  ...columns('text', {...keys, ...texts}),
  ...columns('bigint', numbers),
  ...columns('bigint', isPast && {isPast: record => Number(isPast(record))}),
]);

export const LINKS_OF = mapValues(kinds, ({links = {}}): LinkTable[] =>
  Object.entries(links).map(([field, link]) => ({
    ...link,
    field,
    keyColumn: snakeCase(field),
  })),
);

type SnakeCase<Name> = Name extends `${infer First}${infer Rest}`
  ? `${First extends Lowercase<First> ? '' : '_'}${Lowercase<First>}${SnakeCase<Rest>}`
  : '';

/** A deleted record leaves its row, with `data` and every copied column null. */
export interface RecordRow {
  workspace_id: string;
  id: string;
  /** Its place in the workspace's change sequence; 0 on a device. */
  seq: number;
  /** The whole record, as JSON. */
  data: string | null;
}

type CellsOf<Readers> = {
  [Field in keyof Readers as SnakeCase<Field>]: Readers[Field] extends (
    record: never,
  ) => infer Value
    ? Value | null
    : never;
};

export type RecordTables = {
  [Name in keyof DeclaredKinds as SnakeCase<Name>]: RecordRow &
    CellsOf<
      PartOf<Name, 'keys'> & PartOf<Name, 'texts'> & PartOf<Name, 'numbers'>
    >;
};

/**
 * The records in rows that selected `data`, without the deleted ones. They have
 * today's type, since a database is brought up to date before anything reads it.
 */
export function parseRows<Name extends Collection>(
  _collection: Name,
  rows: ReadonlyArray<{data: string | null}>,
): Array<RecordOf<Name>> {
  return rows.flatMap(({data}) =>
    data === null ? [] : [JSON.parse(data) as RecordOf<Name>],
  );
}
