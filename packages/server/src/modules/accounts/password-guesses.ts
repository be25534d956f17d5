import {hash, verify} from '@node-rs/argon2';
import {once} from 'es-toolkit';
import {newToken, type Platform, type Tables} from '../../platform';
import {LIMITS} from './limits';

/** Checked in place of an unknown user's, so that timing tells nothing. */
const decoyHash = once(() => hash(newToken()));

/** The account, if this is its password. Too many wrong ones are refused unchecked. */
export async function accountWithPassword(
  {database, rateLimits}: Platform,
  ip: string,
  email: string,
  password: string,
): Promise<Pick<Tables['users'], 'id' | 'password_hash'> | null> {
  await rateLimits.spend(LIMITS.attemptsFromAddress, ip);
  const account = await database.reader
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  // Guesses count against one password, so a new one lifts the lock on every device.
  const target = `${email} ${account?.password_hash}`;
  await rateLimits.spend(LIMITS.guessesFromAddress, `${ip} ${target}`);
  await rateLimits.spend(LIMITS.guessesFromAnywhere, target);
  const stored = account?.password_hash ?? (await decoyHash());
  if (!(await verify(stored, password)) || !account) {
    return null;
  }
  await rateLimits.forgive(LIMITS.guessesFromAddress, `${ip} ${target}`);
  await rateLimits.forgive(LIMITS.guessesFromAnywhere, target);
  return account;
}
