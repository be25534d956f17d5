import {sql, type CompiledQuery, type QueryExecutorProvider} from 'kysely';

export type Cell = string | number | null;

const MOST_REMEMBERED = 500;
const compiledByDialect = new WeakMap<object, Map<string, CompiledQuery>>();

/**
 * A query whose text has a "?" for each value. Kysely compiles each text once,
 * where its builders would do so on every call: the hot paths use this.
 */
export function statement<Row>(
  db: QueryExecutorProvider,
  text: string,
  values: readonly Cell[],
): CompiledQuery<Row> {
  const {adapter} = db.getExecutor();
  const known =
    compiledByDialect.get(adapter) ?? new Map<string, CompiledQuery>();
  let compiled = known.get(text);
  if (!compiled) {
    const pieces = text.split('?');
    compiled = sql(Object.assign(pieces, {raw: pieces}), ...values).compile(db);
    if (known.size >= MOST_REMEMBERED) {
      known.clear();
    }
    compiledByDialect.set(adapter, known.set(text, compiled));
  }
  return {...compiled, parameters: values};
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

/** An insert of one or more rows; `rest` may add an on-conflict clause. */
export function insertRows(
  db: QueryExecutorProvider,
  table: string,
  columns: readonly string[],
  rows: readonly Cell[][],
  rest = '',
): CompiledQuery {
  const tuples = marks(rows.length, `(${marks(columns.length)})`);
  return statement(
    db,
    `insert into ${table} (${columns.join(', ')}) values ${tuples} ${rest}`,
    ([] as Cell[]).concat(...rows),
  );
}
