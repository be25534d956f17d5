import {plain} from './statements';
import type {LocalDatabase} from './local-database';

const MOST_KEPT = 200;

export interface ServerAnswer<Data> {
  data: Data;
  fetchedAt: string;
}

export async function keptAnswer<Data>(
  {db}: LocalDatabase,
  key: string,
): Promise<ServerAnswer<Data> | null> {
  const row = await db
    .selectFrom('answers')
    .select('data')
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? (JSON.parse(row.data) as ServerAnswer<Data>) : null;
}

export function keepAnswer(
  local: LocalDatabase,
  key: string,
  answer: ServerAnswer<unknown>,
): Promise<void> {
  return local.write({
    statements: [
      {
        sql: 'insert or replace into answers (key, data) values (?, ?)',
        parameters: [key, JSON.stringify(answer)],
      },
      plain(`delete from answers where position in (
        select position from answers order by position desc limit -1 offset ${MOST_KEPT})`),
    ],
  });
}

export function forgetAnswers(local: LocalDatabase): Promise<void> {
  return local.write({statements: [plain('delete from answers')]});
}
