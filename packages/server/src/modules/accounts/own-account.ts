import {
  accountEditSchema,
  invalid,
  passwordChangeSchema,
  renameMember,
  type Refusal,
  type User,
} from '@erp/domain';
import {hash} from '@node-rs/argon2';
import {
  bearerOf,
  systemActor,
  unauthenticated,
  userRoute,
  type Platform,
  type Route,
} from '../../platform';
import {accountWithPassword} from './password-guesses';
import {withToken} from './sessions';
import {workspacesOf} from './workspaces';

function notCurrentPassword(): Refusal {
  return invalid({
    currentPassword: {en: 'This is not your password', tr: 'Şifreniz bu değil'},
  });
}

export function ownAccountRoutes(platform: Platform): Route[] {
  const {database, writer} = platform;
  return [
    userRoute({
      method: 'PATCH',
      path: '/account',
      summary: 'Change your name, in all your workspaces',
      schema: accountEditSchema,
      async handle({input: {displayName}, user}): Promise<User> {
        await database.db
          .updateTable('users')
          .set({display_name: displayName})
          .where('id', '=', user.id)
          .execute();
        const renamed = {...user, displayName};
        const actor = systemActor(displayName);
        for (const {id} of await workspacesOf(platform, user)) {
          await writer.write({workspaceId: id, actor}, unit =>
            renameMember(unit, renamed),
          );
        }
        return renamed;
      },
    }),

    userRoute({
      method: 'POST',
      path: '/account/password',
      summary: 'Change your password, which ends your other sign-ins',
      schema: passwordChangeSchema,
      async handle({input, user, request}): Promise<User> {
        const known = await accountWithPassword(
          platform,
          request.ip,
          user.email,
          input.currentPassword,
        );
        if (!known) {
          throw notCurrentPassword();
        }
        const passwordHash = await hash(input.password);
        const changed = await withToken(
          platform,
          'access',
          bearerOf(request),
          async (transaction, token) => {
            await transaction
              .updateTable('users')
              .set({password_hash: passwordHash})
              .where('id', '=', user.id)
              .where('password_hash', '=', known.password_hash)
              .returning('id')
              .executeTakeFirstOrThrow(notCurrentPassword);
            await transaction
              .deleteFrom('tokens')
              .where('user_id', '=', user.id)
              .where('session_id', '!=', token.session_id)
              .execute();
            return user;
          },
        );
        if (!changed) {
          throw unauthenticated();
        }
        return changed;
      },
    }),
  ];
}
