import {
  field,
  invalid,
  resetPasswordSchema,
  resetRequestSchema,
  validate,
  type Language,
  type ResetPasswordInput,
  type SignedIn,
} from '@erp/domain';
import {hash} from '@node-rs/argon2';
import {
  publicRoute,
  sendMail,
  type JobHandler,
  type Platform,
  type Route,
} from '../../platform';
import {LIMITS} from './limits';
import {mailingOf, resetMail} from './mails';
import {handOver} from './refresh-cookie';
import {issueToken, startSession, withToken} from './sessions';

interface ResetRequest {
  email: string;
  language: Language;
}

/** The account is looked up here, so the request takes as long whether it exists or not. */
export function resetMailJob(platform: Platform): JobHandler<ResetRequest> {
  const {database, settings} = platform;
  return {
    // Somebody is waiting for it: hours later it would only alarm them.
    retryDelaysMs: [6000, 60_000, 300_000],
    async run({email, language}, stopping) {
      const user = await database.reader
        .selectFrom('users')
        .select('id')
        .where('email', '=', email)
        .executeTakeFirst();
      if (user) {
        const token = await issueToken(
          platform,
          database.db,
          'reset',
          user.id,
          '',
        );
        const mail = resetMail(settings, email, token, language);
        await sendMail(settings, mail, stopping);
      }
    },
  };
}

async function resetPassword(
  platform: Platform,
  {token, password}: ResetPasswordInput,
): Promise<Required<SignedIn>> {
  const passwordHash = await hash(password);
  const signedIn = await withToken(
    platform,
    'reset',
    token,
    async (transaction, _token, user) => {
      await transaction
        .updateTable('users')
        .set({password_hash: passwordHash})
        .where('id', '=', user.id)
        .execute();
      // Every other sign-in ends, and every reset token with it.
      await transaction
        .deleteFrom('tokens')
        .where('user_id', '=', user.id)
        .execute();
      return startSession(platform, transaction, user);
    },
  );
  if (!signedIn) {
    throw invalid({
      token: {
        en: 'This code has expired or was already used. Ask for a new one',
        tr: 'Bu kodun süresi dolmuş ya da kod kullanılmış. Yenisini isteyin',
      },
    });
  }
  return signedIn;
}

export function resetRoute(platform: Platform): Route {
  const {rateLimits, jobs} = platform;
  return publicRoute({
    method: 'POST',
    path: '/auth/reset',
    summary:
      'With `email`, mail a reset token (202); with `token` and `password`, set the password and sign in',
    schema: field
      .shape({...resetRequestSchema.fields, ...resetPasswordSchema.fields})
      .partial(),
    async handle(call) {
      const {input, request, reply, language} = call;
      await rateLimits.spend(LIMITS.attemptsFromAddress, request.ip);
      if (input.token || input.password) {
        const reset = validate(resetPasswordSchema, input);
        return handOver(call, await resetPassword(platform, reset));
      }
      const {email} = validate(resetRequestSchema, input);
      await rateLimits.spend(LIMITS.mailsToMailbox, `reset ${email}`);
      await rateLimits.spend(LIMITS.mailsFromSender, request.ip);
      await jobs.enqueue({kind: 'resetMail', payload: {email, language}});
      reply.code(202);
      return mailingOf(platform.settings);
    },
  });
}
