import {randomUUID} from 'node:crypto';
import type {SignedIn, User} from '@erp/domain';
import {
  digest,
  newToken,
  TOKEN_LIFETIME_MS,
  toUser,
  unauthenticated,
  type Db,
  type Platform,
  type Tables,
} from '../../platform';

type TokenKind = Tables['tokens']['kind'];

/** How long a used refresh token still works, in case its reply was lost. */
const GRACE_MS = 60_000;

export async function issueToken(
  {clock}: Platform,
  db: Db,
  kind: TokenKind,
  userId: string,
  sessionId: string,
): Promise<string> {
  const token = newToken();
  await db
    .insertInto('tokens')
    .values({
      hash: digest(token),
      kind,
      user_id: userId,
      session_id: sessionId,
      expires_at: clock().getTime() + TOKEN_LIFETIME_MS[kind],
    })
    .execute();
  return token;
}

export async function startSession(
  platform: Platform,
  db: Db,
  user: User,
  sessionId: string = randomUUID(),
): Promise<Required<SignedIn>> {
  return {
    accessToken: await issueToken(platform, db, 'access', user.id, sessionId),
    refreshToken: await issueToken(platform, db, 'refresh', user.id, sessionId),
    user,
  };
}

/** Reads a user, and keeps any other change of their sign-ins waiting until the commit. */
export function lockUser(
  {database}: Platform,
  transaction: Db,
  userId: string,
): Promise<Tables['users']> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .$if(database.kind === 'postgres', query => query.forUpdate())
    .executeTakeFirstOrThrow();
}

/** Runs `work` for a token that is still good, with its user locked. Else null. */
export async function withToken<Result>(
  platform: Platform,
  kind: TokenKind,
  token: string,
  work: (
    transaction: Db,
    row: Tables['tokens'],
    user: User,
  ) => Promise<Result | null>,
): Promise<Result | null> {
  const {database, clock} = platform;
  const find = (db: Db): Promise<Tables['tokens'] | undefined> =>
    db
      .selectFrom('tokens')
      .selectAll()
      .where('hash', '=', digest(token))
      .where('kind', '=', kind)
      .where('expires_at', '>', clock().getTime())
      .executeTakeFirst();
  const seen = await find(database.reader);
  if (!seen) {
    return null;
  }
  return database.db.transaction().execute(async transaction => {
    const user = toUser(await lockUser(platform, transaction, seen.user_id));
    const row = await find(transaction);
    return row ? work(transaction, row, user) : null;
  });
}

async function endSession(db: Db, token: Tables['tokens']): Promise<null> {
  await db
    .deleteFrom('tokens')
    .where('user_id', '=', token.user_id)
    .where('session_id', '=', token.session_id)
    .execute();
  return null;
}

export async function signOut(
  platform: Platform,
  kind: TokenKind,
  token: string,
): Promise<void> {
  await withToken(platform, kind, token, endSession);
}

/** Rotates a refresh token. One that comes back late was copied, so its session ends. */
export async function refreshSession(
  platform: Platform,
  refreshToken: string,
): Promise<Required<SignedIn>> {
  const now = platform.clock().getTime();
  const signedIn = await withToken(
    platform,
    'refresh',
    refreshToken,
    async (transaction, token, user) => {
      const usedAt = token.used_at ?? now;
      if (now - usedAt > GRACE_MS) {
        return endSession(transaction, token);
      }
      await transaction
        .updateTable('tokens')
        .set({used_at: usedAt})
        .where('hash', '=', token.hash)
        .execute();
      return startSession(platform, transaction, user, token.session_id);
    },
  );
  if (!signedIn) {
    throw unauthenticated();
  }
  return signedIn;
}
