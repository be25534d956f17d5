import type {LocalDatabase} from './local-database';

export async function readUnfinished<Work>(
  {db}: LocalDatabase,
  key: string,
): Promise<Work | null> {
  const row = await db
    .selectFrom('unfinished_work')
    .select('data')
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? (JSON.parse(row.data) as Work) : null;
}

/** Null forgets it. */
export function keepUnfinished(
  local: LocalDatabase,
  key: string,
  work: unknown,
): Promise<void> {
  const query =
    work === null
      ? local.db.deleteFrom('unfinished_work').where('key', '=', key)
      : local.db
          .replaceInto('unfinished_work')
          .values({key, data: JSON.stringify(work)});
  return local.exclusively(() => local.write({statements: [query.compile()]}));
}
