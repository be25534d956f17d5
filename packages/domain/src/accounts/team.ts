import {omit} from 'es-toolkit';
import {
  actionFields,
  always,
  firstVersion,
  defineCommand,
  expectVersion,
  field,
  load,
  Refusal,
  revise,
  ROLES,
  wrongState,
  type Instant,
  type RecordReader,
  type Role,
  type RuleContext,
  type Versioned,
} from '../core';
import {accountEmail, type Mailing, type User} from './sign-in';

export interface Membership extends Versioned {
  /** Null until the invitation is accepted. */
  userId: string | null;
  email: string;
  displayName: string | null;
  role: Role;
  status: 'invited' | 'active' | 'removed';
  /** Since when the mail with the invitation's latest code could not be handed to the mail server. */
  mailFailedAt?: Instant;
}

/** The answer to an invitation: the only place where its code is shown. */
export interface Invitation extends Membership, Mailing {
  inviteCode: string;
}

export interface ApiKey {
  id: string;
  name: string;
  role: Role;
  createdAt: Instant;
  /** The user id of the owner who made it. It is revoked when they stop being one. */
  grantedBy: string | null;
}

/** The answer to creating a key: the only place where the key is shown. */
export interface NewApiKey extends ApiKey {
  key: string;
}

const role = field.choice(ROLES).required();

export const apiKeySchema = field.shape({name: field.text().required(), role});

export const acceptInvitationSchema = field.shape({
  inviteCode: field.text().required(),
});

const alreadyMember = (): Refusal =>
  wrongState({
    en: 'This person is already in the team',
    tr: 'Bu kişi zaten ekipte',
  });

export function activeMembers(records: RecordReader): Promise<Membership[]> {
  return records.find('memberships', 'status', ['active']);
}

export const isActiveOwner = ({status, role}: Membership): boolean =>
  status === 'active' && role === 'owner';

export async function activeOwners(
  records: RecordReader,
): Promise<Membership[]> {
  return (await activeMembers(records)).filter(isActiveOwner);
}

/** A workspace keeps one owner, so this member can neither leave nor take another role. */
export function isLastOwner(
  member: Membership,
  team: readonly Membership[],
): boolean {
  return isActiveOwner(member) && team.filter(isActiveOwner).length === 1;
}

async function changeMember(
  context: RuleContext,
  input: {id: string; baseVersion?: number},
  edits: Partial<Membership>,
): Promise<Membership> {
  const member = await load(context.records, 'memberships', input.id);
  expectVersion(member, input.baseVersion);
  const changed = revise(context, member, edits);
  context.records.put('memberships', changed);
  if ((await activeOwners(context.records)).length === 0) {
    throw new Refusal('LAST_OWNER', {
      en: 'A workspace must keep one owner',
      tr: 'Çalışma alanının en az bir sahibi olmalı',
    });
  }
  return changed;
}

const withoutMailFailure = (member: Membership): Membership =>
  omit(member, ['mailFailedAt']);

export async function noteInvitationMail(
  context: RuleContext,
  id: string,
  outcome: 'sent' | 'failed',
): Promise<void> {
  const member = await load(context.records, 'memberships', id);
  const noted = member.mailFailedAt ? 'failed' : 'sent';
  if (member.status === 'invited' && outcome !== noted) {
    const edits = outcome === 'failed' ? {mailFailedAt: context.now} : {};
    context.records.put(
      'memberships',
      revise(context, withoutMailFailure(member), edits),
    );
  }
}

/** Shows the user's new name in the team. Timelines keep the name of their day. */
export async function renameMember(
  context: RuleContext,
  {id, displayName}: User,
): Promise<void> {
  const team = await activeMembers(context.records);
  const member = team.find(each => each.userId === id);
  if (member && member.displayName !== displayName) {
    context.records.put('memberships', revise(context, member, {displayName}));
  }
}

/** Makes the user an active member, from an invitation or as the founder. */
export async function admitMember(
  context: RuleContext,
  user: User,
  invitation: Membership | null,
): Promise<Membership> {
  if (
    (await activeMembers(context.records)).some(each => each.userId === user.id)
  ) {
    throw alreadyMember();
  }
  const joined = {
    userId: user.id,
    email: user.email,
    displayName: user.displayName,
    status: 'active' as const,
  };
  return context.records.put(
    'memberships',
    invitation
      ? revise(context, withoutMailFailure(invitation), joined)
      : {
          ...(await firstVersion(context, 'memberships', undefined)),
          ...joined,
          role: 'owner',
        },
  );
}

export const inviteMember = defineCommand({
  summary: 'Invite someone; inviting again replaces the earlier code',
  method: 'POST',
  path: '/memberships',
  collection: 'memberships',
  permissions: ['administer'],
  schema: field.shape({id: field.id(), email: accountEmail, role}),
  needsConnection: always,
  async run(context, input): Promise<Membership> {
    const {records} = context;
    const team = await records.find('memberships', 'status', [
      'active',
      'invited',
    ]);
    const known = team.find(member => member.email === input.email);
    if (known?.status === 'active') {
      throw alreadyMember();
    }
    return records.put(
      'memberships',
      known
        ? revise(context, withoutMailFailure(known), {role: input.role})
        : {
            ...(await firstVersion(context, 'memberships', input.id)),
            userId: null,
            email: input.email,
            displayName: null,
            role: input.role,
            status: 'invited',
          },
    );
  },
});

export const changeRole = defineCommand({
  summary: "Change a member's role",
  method: 'PATCH',
  path: '/memberships/:id',
  collection: 'memberships',
  permissions: ['administer'],
  schema: field.shape({...actionFields, role}),
  needsConnection: always,
  run: (context, input): Promise<Membership> =>
    changeMember(context, input, {role: input.role}),
});

export const removeMember = defineCommand({
  summary: 'Remove a member, or withdraw an invitation',
  method: 'DELETE',
  path: '/memberships/:id',
  collection: 'memberships',
  permissions: ['administer'],
  schema: field.shape(actionFields),
  needsConnection: always,
  run: (context, input): Promise<Membership> =>
    changeMember(context, input, {status: 'removed'}),
});
