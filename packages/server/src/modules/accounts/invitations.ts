import {randomInt} from 'node:crypto';
import {
  acceptInvitationSchema,
  admitMember,
  DAY_MS,
  invalid,
  inviteMember,
  load,
  type Invitation,
  type Membership,
  type Refusal,
} from '@erp/domain';
import {SqlRecords} from '@erp/store';
import {range} from 'es-toolkit';
import {
  commandRoute,
  digest,
  userRoute,
  type Platform,
  type Route,
} from '../../platform';
import {grantorOf} from './grants';
import type {InvitationMail} from './invitation-mail';
import {LIMITS} from './limits';
import {invitationMail, mailingOf} from './mails';

const LIFETIME_MS = 14 * DAY_MS;
/** Without the letters and digits that are mistaken for each other. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

function newCode(): string {
  const group = (): string =>
    range(4)
      .map(() => ALPHABET[randomInt(ALPHABET.length)])
      .join('');
  return range(4).map(group).join('-');
}

const codeDigest = (code: string): string =>
  digest(code.toUpperCase().replace(/[\s-]/g, ''));

function unusableCode(): Refusal {
  return invalid({
    inviteCode: {
      en: 'This code is wrong, has expired or was already used',
      tr: 'Bu kod hatalı, süresi dolmuş ya da daha önce kullanılmış',
    },
  });
}

/** The membership that a code was made for, if it was made for this address. */
export async function findInvitation(
  {database, clock}: Platform,
  code: string,
  email: string,
): Promise<Membership> {
  const row = await database.reader
    .selectFrom('invitations')
    .selectAll()
    .where('hash', '=', codeDigest(code))
    .where('expires_at', '>', clock().getTime())
    .executeTakeFirstOrThrow(unusableCode);
  const records = new SqlRecords(database.reader, row.workspace_id);
  const membership = await load(records, 'memberships', row.membership_id);
  if (membership.status === 'removed') {
    throw unusableCode();
  }
  if (membership.email !== email) {
    throw invalid({
      inviteCode: {
        en: 'This invitation is for another e-mail address. Check the address for a typing mistake',
        tr: 'Bu davet başka bir e-posta adresi için. Adresi doğru yazdığınızdan emin olun',
      },
    });
  }
  return membership;
}

export function invitationRoutes(platform: Platform): Route[] {
  const {settings, secrets, rateLimits, writer} = platform;
  return [
    commandRoute(inviteMember, {
      secretAnswer: true,
      async handle({input, actor, workspaceId, language, write}) {
        return write(async (unit): Promise<Invitation> => {
          const membership = await inviteMember.run(unit, input);
          // Counted in the write, so that a repeat under its idempotency key is free.
          // New API keys and new workspaces cost nothing, so neither gives a fresh allowance.
          const transaction = await unit.transaction();
          for (const [limit, subject] of [
            [LIMITS.mailsFromSender, workspaceId],
            [LIMITS.mailsFromSender, actor.userId],
            [LIMITS.mailsToMailbox, `${workspaceId} ${input.email}`],
            [LIMITS.invitationsFromAnywhere, input.email],
          ] as const) {
            await rateLimits.spend(limit, subject, transaction);
          }
          const code = newCode();
          const fresh = {
            hash: codeDigest(code),
            expires_at: Date.parse(unit.now) + LIFETIME_MS,
            granted_by: await grantorOf(unit),
          };
          await transaction
            .insertInto('invitations')
            .values({
              ...fresh,
              workspace_id: workspaceId,
              membership_id: membership.id,
            })
            .onConflict(conflict =>
              conflict
                .columns(['workspace_id', 'membership_id'])
                .doUpdateSet(fresh),
            )
            .execute();
          const facts = {
            to: input.email,
            inviter: actor.name,
            workspace: unit.workspace.name,
            code,
          };
          const mail: InvitationMail = {
            ...invitationMail(settings, facts, language),
            codeHash: fresh.hash,
          };
          unit.enqueue({kind: 'sealedMail', payload: secrets.seal(mail)});
          return {...membership, ...mailingOf(settings), inviteCode: code};
        });
      },
    }),

    userRoute({
      method: 'POST',
      path: '/memberships/accept',
      summary:
        'Join a workspace with the code of an invitation to your address',
      schema: acceptInvitationSchema,
      async handle({input, user, idempotency}) {
        const {id, workspaceId, role} = await findInvitation(
          platform,
          input.inviteCode,
          user.email,
        );
        const actor = {userId: user.id, name: user.displayName, role};
        return writer.write({workspaceId, actor, idempotency}, async unit => {
          const invitation = await load(unit.records, 'memberships', id);
          if (invitation.status !== 'invited') {
            throw unusableCode();
          }
          return admitMember(unit, user, invitation);
        });
      },
    }),
  ];
}
