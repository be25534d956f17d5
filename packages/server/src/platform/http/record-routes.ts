import {
  COLLECTIONS,
  COMMANDS,
  field,
  KINDS,
  load,
  type Collection,
  type Command,
} from '@erp/domain';
import {pageFields} from '../feeds';
import type {Platform} from '../platform';
import {isSameRoute, memberRoute, type MemberCall, type Route} from './route';

export const idSchema = field.shape({id: field.id().required()});

interface CommandRouteOptions<Input> {
  /** For a command that does more on the server than its rule, or first waits for something. */
  handle?(call: MemberCall<Input>): Promise<unknown>;
  secretAnswer?: boolean;
  newIdField?: string;
}

export function commandRoute<Input, Result>(
  command: Command<Input, Result>,
  options: CommandRouteOptions<Input> = {},
): Route {
  const {method, path, summary, schema, permissions} = command;
  return memberRoute({
    method,
    path,
    summary,
    schema,
    permissions,
    status: method === 'POST' && !path.includes(':') ? 201 : 200,
    handle: call => call.write(unit => command.run(unit, call.input)),
    ...options,
  });
}

function listRoute(
  {feeds}: Platform,
  path: string,
  collection: Collection,
): Route {
  return memberRoute({
    method: 'GET',
    path,
    summary: `List ${collection}, oldest change first`,
    schema: field.shape(pageFields),
    handle: ({workspaceId, input}) =>
      feeds.page(workspaceId, collection, input),
  });
}

function getRoute(path: string, collection: Collection): Route {
  return memberRoute({
    method: 'GET',
    path: `${path}/:id`,
    summary: `Read one of the ${collection}`,
    schema: idSchema,
    handle: ({records, input}) => load(records, collection, input.id),
  });
}

/** The modules' own routes, and one for each kind's reads and each command that they leave out. */
export function allRoutes(platform: Platform, own: Route[]): Route[] {
  const reads = COLLECTIONS.flatMap(collection => {
    const path = KINDS[collection].route;
    return path
      ? [listRoute(platform, path, collection), getRoute(path, collection)]
      : [];
  });
  const writes = Object.values(COMMANDS).map(command =>
    commandRoute(command as Command<unknown, unknown>),
  );
  const declared = [...reads, ...writes].filter(
    route => !own.some(other => isSameRoute(other, route)),
  );
  return [...own, ...declared];
}
