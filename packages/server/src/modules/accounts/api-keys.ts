import {
  apiKeySchema,
  field,
  notFound,
  type ApiKey,
  type NewApiKey,
  type Removal,
} from '@erp/domain';
import {
  API_KEY_PREFIX,
  digest,
  idSchema,
  memberRoute,
  newToken,
  pageFields,
  type Platform,
  type Route,
  type Tables,
} from '../../platform';
import {grantorOf} from './grants';

function toApiKey(row: Tables['api_keys']): ApiKey {
  const {id, name, role} = row;
  const createdAt = new Date(row.created_at).toISOString();
  return {id, name, role, createdAt, grantedBy: row.granted_by};
}

export function apiKeyRoutes({database}: Platform): Route[] {
  return [
    memberRoute({
      method: 'GET',
      path: '/api-keys',
      summary: "List the workspace's API keys, without the keys themselves",
      permissions: ['administer'],
      schema: field.shape(pageFields),
      async handle({workspaceId}): Promise<{items: ApiKey[]}> {
        const rows = await database.reader
          .selectFrom('api_keys')
          .selectAll()
          .where('workspace_id', '=', workspaceId)
          .orderBy('id')
          .execute();
        return {items: rows.map(toApiKey)};
      },
    }),

    memberRoute({
      method: 'POST',
      path: '/api-keys',
      summary: 'Create a bearer key with a role; only this answer shows it',
      permissions: ['administer'],
      schema: apiKeySchema,
      status: 201,
      secretAnswer: true,
      handle: ({input, workspaceId, write}) =>
        write(async (unit): Promise<NewApiKey> => {
          const key = API_KEY_PREFIX + newToken();
          const row = {
            ...input,
            workspace_id: workspaceId,
            id: unit.newId(),
            hash: digest(key),
            created_at: Date.parse(unit.now),
            granted_by: await grantorOf(unit),
          };
          const transaction = await unit.transaction();
          await transaction.insertInto('api_keys').values(row).execute();
          return {...toApiKey(row), key};
        }),
    }),

    memberRoute({
      method: 'DELETE',
      path: '/api-keys/:id',
      summary: 'Revoke an API key',
      permissions: ['administer'],
      schema: idSchema,
      handle: ({input, workspaceId, write}) =>
        write(async (unit): Promise<Removal> => {
          const transaction = await unit.transaction();
          await transaction
            .deleteFrom('api_keys')
            .where('workspace_id', '=', workspaceId)
            .where('id', '=', input.id)
            .returning('id')
            .executeTakeFirstOrThrow(notFound);
          return {outcome: 'deleted'};
        }),
    }),
  ];
}
