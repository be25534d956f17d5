import {activeOwners, load, type Command, type Membership} from '@erp/domain';
import {
  commandRoute,
  unauthenticated,
  type Route,
  type WriteUnit,
} from '../../platform';

// Whoever has seen a key or an invitation code can use it, so each lasts only while the owner who gave it out is one.

async function isOwner(
  unit: WriteUnit,
  userId: string | null,
): Promise<boolean> {
  const owners = await activeOwners(unit.records);
  return owners.some(owner => owner.userId === userId);
}

/** The owner behind this write: the user, or whoever granted the API key that sends it. */
export async function grantorOf(unit: WriteUnit): Promise<string | null> {
  const {userId} = unit.actor;
  if (await isOwner(unit, userId)) {
    return userId;
  }
  const transaction = await unit.transaction();
  // A write earlier in this transaction may have revoked it.
  const key = await transaction
    .selectFrom('api_keys')
    .select('granted_by')
    .where('workspace_id', '=', unit.workspace.id)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(unauthenticated);
  return key.granted_by;
}

async function endGrants(
  unit: WriteUnit,
  userId: string | null,
): Promise<void> {
  const transaction = await unit.transaction();
  for (const table of ['api_keys', 'invitations'] as const) {
    await transaction
      .deleteFrom(table)
      .where('workspace_id', '=', unit.workspace.id)
      // One without a grantor may be theirs.
      .where(row =>
        row.or([row('granted_by', '=', userId), row('granted_by', 'is', null)]),
      )
      .execute();
  }
}

/** The route of a command that may end someone's ownership. */
export function memberChangeRoute<Input extends {id: string}>(
  command: Command<Input, Membership>,
): Route {
  return commandRoute(command, {
    handle: ({input, write}) =>
      write(async unit => {
        const {userId} = await load(unit.records, 'memberships', input.id);
        const wasOwner = await isOwner(unit, userId);
        const changed = await command.run(unit, input);
        if (wasOwner && !(await isOwner(unit, userId))) {
          await endGrants(unit, userId);
        }
        return changed;
      }),
  });
}
