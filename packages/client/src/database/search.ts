// Accent-blind substring search. A searchable table has an integer primary key
// `key` and a column `search`, which a trigram index follows through triggers.
import {searchKey} from '@erp/domain';
import {uniq} from 'es-toolkit';
import {sql, type RawBuilder, type SqlBool} from 'kysely';

const SHORTEST_INDEXED = 3;
const MOST_TERMS = 12;

/** The statements that index the table's `search` column. */
export function searchIndexOn(table: string): string[] {
  const index = `${table}_search`;
  const add = `insert into ${index} (rowid, search) values (new.key, new.search);`;
  const drop = `insert into ${index} (${index}, rowid, search) values ('delete', old.key, old.search);`;
  return [
    `create virtual table ${index} using fts5(search, content='${table}',
      content_rowid='key', columnsize=0, tokenize='trigram case_sensitive 1')`,
    `create trigger ${index}_insert after insert on ${table} begin ${add} end`,
    `create trigger ${index}_delete after delete on ${table} begin ${drop} end`,
    `create trigger ${index}_update after update of search on ${table}
      when old.search is not new.search begin ${drop} ${add} end`,
  ];
}

/** The value for a `search` column. */
export function searchText(...texts: Array<string | null | undefined>): string {
  return searchKey(texts.filter(Boolean).join(' '));
}

/** The words of what a user typed. A row must have every one of them. */
export function searchTerms(typed = ''): string[] {
  const words = searchKey(typed).split(/[\s\p{Cc}]+/u);
  return uniq(words.filter(Boolean)).slice(0, MOST_TERMS);
}

/** Whether the row of a searchable table, under its own name, has the term. */
export function hasTerm(table: string, term: string): RawBuilder<SqlBool> {
  if ([...term].length < SHORTEST_INDEXED) {
    return sql`instr(${sql.ref(`${table}.search`)}, ${term}) > 0`;
  }
  const index = sql.table(`${table}_search`);
  // Quoted, so that nothing in it is read as FTS5 syntax.
  const phrase = `"${term.replaceAll('"', '""')}"`;
  return sql`${sql.ref(`${table}.key`)} in (select rowid from ${index} where ${index} match ${phrase})`;
}

/** Whether every typed word passes the test. True when nothing is typed. */
export function everyTerm(
  typed: string | undefined,
  test: (term: string) => RawBuilder<SqlBool>,
): RawBuilder<SqlBool> {
  const tests = searchTerms(typed).map(term => sql`(${test(term)})`);
  return tests.length > 0 ? sql`${sql.join(tests, sql` and `)}` : sql`1`;
}
