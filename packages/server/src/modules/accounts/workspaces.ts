import {randomUUID} from 'node:crypto';
import {
  admitMember,
  field,
  foundWorkspace,
  idTaken,
  load,
  newWorkspaceSchema,
  Refusal,
  type JoinedWorkspace,
  type Role,
  type User,
} from '@erp/domain';
import {parseRows} from '@erp/store';
import {v5 as derivedId} from 'uuid';
import {
  idSchema,
  memberRoute,
  userRoute,
  pageFields,
  type Page,
  type Platform,
  type Route,
} from '../../platform';

export async function workspacesOf(
  {database}: Platform,
  user: User,
): Promise<JoinedWorkspace[]> {
  const rows = await database.reader
    .selectFrom('memberships')
    .innerJoin(
      'workspaces',
      'workspaces.workspace_id',
      'memberships.workspace_id',
    )
    .select(['workspaces.data', 'role'])
    .where('user_id', '=', user.id)
    .where('status', '=', 'active')
    .orderBy('memberships.id')
    .execute();
  return parseRows('workspaces', rows).map((workspace, index) => ({
    ...workspace,
    role: rows[index]?.role as Role,
  }));
}

/** An owner can invite anyone, so on a closed server nobody may make themselves one. */
async function demandRightToFound(
  platform: Platform,
  user: User,
): Promise<void> {
  if (
    platform.settings.registration === 'open' ||
    (await workspacesOf(platform, user)).some(({role}) => role === 'owner')
  ) {
    return;
  }
  const anyWorkspace = await platform.database.reader
    .selectFrom('workspaces')
    .select('id')
    .limit(1)
    .executeTakeFirst();
  if (anyWorkspace) {
    throw new Refusal('FORBIDDEN', {
      en: 'On this server only the owner of a workspace can create another. Ask an owner for an invitation',
      tr: 'Bu sunucuda yalnızca bir çalışma alanının sahibi yenisini oluşturabilir. Bir sahipten davet isteyin',
    });
  }
}

export function workspaceRoutes(platform: Platform): Route[] {
  const {writer, clock} = platform;
  return [
    userRoute({
      method: 'POST',
      path: '/workspaces',
      summary: 'Create a workspace, with you as its owner',
      schema: newWorkspaceSchema,
      status: 201,
      async handle({input, user, idempotency}): Promise<JoinedWorkspace> {
        await demandRightToFound(platform, user);
        // Keys are kept by workspace, so a repeat must arrive at the same one.
        const workspaceId =
          input.id ??
          (idempotency ? derivedId(idempotency.key, user.id) : randomUUID());
        const founding = foundWorkspace(
          workspaceId,
          input,
          clock().toISOString(),
        );
        const role = 'owner';
        const actor = {userId: user.id, name: user.displayName, role} as const;
        const origin = {workspaceId, actor, idempotency, founding};
        return writer.write(origin, async unit => {
          if (
            (await unit.records.get('workspaces', [workspaceId])).length > 0
          ) {
            throw idTaken('id');
          }
          unit.records.put('workspaces', founding);
          await admitMember(unit, user, null);
          return {...founding, role};
        });
      },
    }),

    userRoute({
      method: 'GET',
      path: '/workspaces',
      summary: 'List all your workspaces, each with your role',
      schema: field.shape(pageFields),
      async handle({user}): Promise<Page<JoinedWorkspace>> {
        const items = await workspacesOf(platform, user);
        return {items, deleted: [], cursor: '', hasMore: false, reset: false};
      },
    }),

    memberRoute({
      method: 'GET',
      path: '/workspaces/:id',
      summary: 'Read a workspace, with your role',
      schema: idSchema,
      handle: async ({records, input, actor}): Promise<JoinedWorkspace> => ({
        ...(await load(records, 'workspaces', input.id)),
        role: actor.role,
      }),
    }),
  ];
}
