import {sql, type CompiledQuery, type QueryExecutorProvider} from 'kysely';

export type Cell = string | number | null;
export type Parameter = Cell | Uint8Array;

const MOST_REMEMBERED = 500;
const compiledByDialect = new WeakMap<object, Map<string, CompiledQuery>>();

/** A statement whose text is long to build, and is built once for each `name`. */
export function namedStatement<Row>(
  db: QueryExecutorProvider,
  name: string,
  textOf: () => string,
  values: readonly Parameter[],
): CompiledQuery<Row> {
  const {adapter} = db.getExecutor();
  const known =
    compiledByDialect.get(adapter) ?? new Map<string, CompiledQuery>();
  let compiled = known.get(name);
  if (!compiled) {
    const pieces = textOf().split('?');
    compiled = sql(Object.assign(pieces, {raw: pieces}), ...values).compile(db);
    if (known.size >= MOST_REMEMBERED) {
      known.clear();
    }
    compiledByDialect.set(adapter, known.set(name, compiled));
  }
  const {query, queryId} = compiled;
  return {query, queryId, sql: compiled.sql, parameters: values};
}

/**
 * A query whose text has a "?" for each value. Kysely compiles each text once,
 * where its builders would do so on every call: the hot paths use this.
 */
export function statement<Row>(
  db: QueryExecutorProvider,
  text: string,
  values: readonly Cell[] = [],
): CompiledQuery<Row> {
  return namedStatement(db, text, () => text, values);
}

export async function selectRows<Row>(
  db: QueryExecutorProvider,
  text: string,
  values: readonly Cell[],
): Promise<Row[]> {
  const query = statement<Row>(db, text, values);
  return (await db.getExecutor().executeQuery(query)).rows;
}

/** "?, ?, ?" */
export function marks(count: number, mark = '?'): string {
  return mark + `, ${mark}`.repeat(count - 1);
}

export function insertText(
  table: string,
  columns: readonly string[],
  rowCount: number,
): string {
  const tuples = marks(rowCount, `(${marks(columns.length)})`);
  return `insert into ${table} (${columns.join(', ')}) values ${tuples}`;
}

/** An insert of one or more rows; `rest` may add an on-conflict clause. */
export function insertRows(
  db: QueryExecutorProvider,
  table: string,
  columns: readonly string[],
  rows: readonly Cell[][],
  rest = '',
): CompiledQuery {
  return statement(
    db,
    `${insertText(table, columns, rows.length)} ${rest}`,
    ([] as Cell[]).concat(...rows),
  );
}
