// Accent-blind substring search. A searchable table has an integer primary key
// `key` and a column `search`, which a trigram index follows through triggers.
import {searchKey} from '@erp/domain';
import {uniq} from 'es-toolkit';
import {
  sql,
  type QueryExecutorProvider,
  type RawBuilder,
  type SqlBool,
} from 'kysely';

const SHORTEST_INDEXED = 3;
const MOST_TERMS = 12;

/** The value for a `search` column. */
export function searchText(...texts: Array<string | null | undefined>): string {
  return searchKey(texts.filter(Boolean).join(' '));
}

/** The words of what a user typed. A row must have every one of them. */
export function searchTerms(typed = ''): string[] {
  const words = searchKey(typed).split(/[\s\p{Cc}]+/u);
  return uniq(words.filter(Boolean)).slice(0, MOST_TERMS);
}

const isIndexed = (term: string): boolean =>
  [...term].length >= SHORTEST_INDEXED;

function indexMatch(table: string, term: string): RawBuilder<SqlBool> {
  // Quoted, so that nothing in it is read as FTS5 syntax.
  const phrase = `"${term.replaceAll('"', '""')}"`;
  return sql`${sql.table(`${table}_search`)} match ${phrase}`;
}

/** The same test as `hasTerm`, made on the row itself rather than through the index. */
export function containsTerm(table: string, term: string): RawBuilder<SqlBool> {
  return sql`instr(${sql.ref(`${table}.search`)}, ${term}) > 0`;
}

/** Whether the row of a searchable table, under its own name, has the term. */
export function hasTerm(table: string, term: string): RawBuilder<SqlBool> {
  return isIndexed(term)
    ? sql`${sql.ref(`${table}.key`)} in (
        select rowid from ${sql.table(`${table}_search`)} where ${indexMatch(table, term)})`
    : containsTerm(table, term);
}

/** The ids of the rows that have the term, found one by one, so that a limit cuts the work short. */
export function idsWithTerm(table: string, term: string): RawBuilder<unknown> {
  const index = sql.table(`${table}_search`);
  return isIndexed(term)
    ? sql`select id from ${index} cross join ${sql.table(table)} on key = ${index}.rowid
        where ${indexMatch(table, term)}`
    : sql`select id from ${sql.table(table)} where ${containsTerm(table, term)}`;
}

/**
 * The typed words that fewer than `many` rows have. For a commoner one it is
 * quicker to walk the list in its order until a page is full.
 */
export async function rareTerms(
  db: QueryExecutorProvider,
  table: string,
  typed: string | undefined,
  many: number,
): Promise<Set<string>> {
  const rare = new Set<string>();
  for (const term of searchTerms(typed)) {
    const matches = isIndexed(term)
      ? sql`${sql.table(`${table}_search`)} where ${indexMatch(table, term)}`
      : sql`${sql.table(table)} where ${containsTerm(table, term)}`;
    const beyond = sql`select 1 from ${matches} limit 1 offset ${many}`;
    if ((await beyond.execute(db)).rows.length === 0) {
      rare.add(term);
    }
  }
  return rare;
}

/** Whether every typed word passes the test. True when nothing is typed. */
export function everyTerm(
  typed: string | undefined,
  test: (term: string) => RawBuilder<SqlBool>,
): RawBuilder<SqlBool> {
  const tests = searchTerms(typed).map(term => sql`(${test(term)})`);
  return tests.length > 0 ? sql`${sql.join(tests, sql` and `)}` : sql`1`;
}
