import {randomUUID} from 'node:crypto';
import {
  loginSchema,
  refreshSchema,
  Refusal,
  registerSchema,
  type RegisterInput,
} from '@erp/domain';
// Its defaults are Argon2id with OWASP's minimum costs.
import {hash} from '@node-rs/argon2';
import {
  bearerOf,
  publicRoute,
  toUser,
  type Platform,
  type Route,
} from '../../platform';
import {findInvitation} from './invitations';
import {LIMITS} from './limits';
import {accountWithPassword} from './password-guesses';
import {forgetRefreshToken, handOver, refreshTokenOf} from './refresh-cookie';
import {lockUser, refreshSession, signOut, startSession} from './sessions';

function wrongPassword(): Refusal {
  return new Refusal('UNAUTHENTICATED', {
    en: 'The e-mail address or the password is wrong',
    tr: 'E-posta adresi veya şifre hatalı',
  });
}

function emailTaken(): Refusal {
  const wording = {
    en: 'This e-mail address already has an account',
    tr: 'Bu e-posta adresiyle açılmış bir hesap var',
  };
  return new Refusal('EMAIL_TAKEN', wording, {}, {email: wording});
}

async function demandOpenDoor(
  platform: Platform,
  {email, inviteCode}: RegisterInput,
): Promise<void> {
  if (inviteCode) {
    // Also on an open server, or a mistyped address would get an account outside the team.
    await findInvitation(platform, inviteCode, email);
  } else if (platform.settings.registration === 'closed') {
    throw new Refusal('FORBIDDEN', {
      en: 'On this server you need an invitation to register',
      tr: 'Bu sunucuda kayıt olmak için davet gerekir',
    });
  }
}

export function signInRoutes(platform: Platform): Route[] {
  const {database, rateLimits, clock} = platform;
  return [
    publicRoute({
      method: 'POST',
      path: '/auth/register',
      summary: 'Create an account and sign in',
      schema: registerSchema,
      status: 201,
      async handle(call) {
        const {input, request, language} = call;
        await rateLimits.spend(LIMITS.attemptsFromAddress, request.ip);
        await demandOpenDoor(platform, input);
        const passwordHash = await hash(input.password);
        const signedIn = await database.db
          .transaction()
          .execute(async transaction => {
            const user = await transaction
              .insertInto('users')
              .values({
                id: randomUUID(),
                email: input.email,
                display_name: input.displayName,
                locale: language,
                password_hash: passwordHash,
                created_at: clock().getTime(),
              })
              .onConflict(conflict => conflict.doNothing())
              .returningAll()
              .executeTakeFirstOrThrow(emailTaken);
            return startSession(platform, transaction, toUser(user));
          });
        return handOver(call, signedIn);
      },
    }),

    publicRoute({
      method: 'POST',
      path: '/auth/login',
      summary: 'Sign in',
      schema: loginSchema,
      async handle(call) {
        const {email, password} = call.input;
        const {ip} = call.request;
        const known = await accountWithPassword(platform, ip, email, password);
        if (!known) {
          throw wrongPassword();
        }
        const signedIn = await database.db
          .transaction()
          .execute(async transaction => {
            const user = await lockUser(platform, transaction, known.id);
            // The password may have been reset while it was being checked.
            if (user.password_hash !== known.password_hash) {
              throw wrongPassword();
            }
            return startSession(platform, transaction, toUser(user));
          });
        return handOver(call, signedIn);
      },
    }),

    publicRoute({
      method: 'POST',
      path: '/auth/refresh',
      summary: 'Trade a refresh token for a new pair of tokens',
      schema: refreshSchema,
      handle: async call =>
        handOver(call, await refreshSession(platform, refreshTokenOf(call))),
    }),

    publicRoute({
      method: 'POST',
      path: '/auth/logout',
      summary: 'End a sign-in: its refresh and access tokens stop working',
      schema: refreshSchema,
      async handle(call) {
        await signOut(platform, 'refresh', refreshTokenOf(call));
        await signOut(platform, 'access', bearerOf(call.request));
        forgetRefreshToken(call);
        return {};
      },
    }),
  ];
}
