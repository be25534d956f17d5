import type {Db, Tables} from './tables';

type Name = Tables['meta']['name'];

export async function readMeta(
  db: Db,
  name: Name,
): Promise<string | undefined> {
  const row = await db
    .selectFrom('meta')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row?.value;
}

export async function writeMeta(
  db: Db,
  name: Name,
  value: string,
): Promise<void> {
  await db
    .insertInto('meta')
    .values({name, value})
    .onConflict(conflict => conflict.column('name').doUpdateSet({value}))
    .execute();
}
