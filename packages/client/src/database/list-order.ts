import {sql, type RawBuilder} from 'kysely';
import type {Page} from './query';

/** A column's name, after a minus if the greatest comes first. */
export type Sort<Name extends string> = Name | `-${Name}`;

export function readSort<Name extends string>(
  sort: Sort<Name>,
): {by: Name; descending: boolean} {
  return {by: sort.replace(/^-/, '') as Name, descending: sort.startsWith('-')};
}

/** What follows `order by`. All terms run the same way, so that one index serves both directions. */
export function sortTerms(
  sort: string,
  terms: readonly string[],
): RawBuilder<unknown> {
  const way = readSort(sort).descending ? 'desc' : 'asc';
  return sql.raw(terms.map(term => `${term} ${way}`).join(', '));
}

/** Each year's series has a number once. */
const MOST_CANDIDATES = 200;

/** A page of a search in which `7` finds the documents numbered 7 before everything else with a 7 in it. */
export async function numberFirst<Row>(
  {search = '', limit, offset}: Page & {search?: string},
  documentOf: (row: Row) => {id: string; number: string | null},
  read: (page: Page & {search: string; exceptIds?: string[]}) => Promise<Row[]>,
): Promise<Row[]> {
  if (!/^\d{1,6}$/.test(search.trim())) {
    return read({search, limit, offset});
  }
  const ending = `-${search.trim().padStart(6, '0')}`;
  const candidates = await read({
    search: ending,
    limit: MOST_CANDIDATES,
    offset: 0,
  });
  const numbered = candidates.filter(row =>
    documentOf(row).number?.endsWith(ending),
  );
  const first = numbered.slice(offset, offset + limit);
  const others = await read({
    search,
    exceptIds: numbered.map(row => documentOf(row).id),
    limit: limit - first.length,
    offset: Math.max(0, offset - numbered.length),
  });
  return [...first, ...others];
}
