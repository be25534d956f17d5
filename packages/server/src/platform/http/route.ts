import type {Language, Permission, RecordReader, User} from '@erp/domain';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Schema} from 'yup';
import type {Member} from '../callers';
import type {Work} from '../writes/batch';
import type {Idempotency, WriteOrigin} from '../writes/unit';

export interface Call<Input> {
  /** The path's fields with the query or the JSON body, cleaned by the route's schema. */
  input: Input;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface UserCall<Input> extends Call<Input> {
  user: User;
  idempotency?: Idempotency;
}

export interface MemberCall<Input> extends Call<Input>, Member {
  /** The workspace's committed records. */
  records: RecordReader;
  /** The write path, under the request's idempotency key: call it at most once. */
  write<Result>(
    work: Work<Result>,
    options?: Pick<WriteOrigin, 'lengthy'>,
  ): Promise<Result>;
}

interface Declaration<Input> {
  method: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  /** Below /api. A `:name` in it is an id and a field of the input. */
  path: string;
  summary: string;
  schema?: Schema<Input>;
  /** The status of success, if not 200. */
  status?: number;
  /** The media type of the answer, if it is a file. */
  produces?: string;
  /** Takes a file of at most this many bytes as `request.body`; the input is then the query. */
  uploadLimit?: number;
  /** Where that file waits for its turn, if not among the imports. */
  uploadLine?: 'images';
  /** It creates a record below the one that its path names: the body's own `id` is this field. */
  newIdField?: string;
  /** The answer holds a secret, so its stored copy is sealed. */
  secretAnswer?: boolean;
}

type PublicRoute<Input> = Declaration<Input> & {
  handle(call: Call<Input>): Promise<unknown>;
};
type UserRoute<Input> = Declaration<Input> & {
  handle(call: UserCall<Input>): Promise<unknown>;
};
type MemberRoute<Input> = Declaration<Input> & {
  /** Any one of these is enough. Without them, every member may call it. */
  permissions?: Permission[];
  handle(call: MemberCall<Input>): Promise<unknown>;
};

export type Route =
  | (PublicRoute<unknown> & {access: 'public'})
  | (UserRoute<unknown> & {access: 'user'})
  | (MemberRoute<unknown> & {access: 'member'});

export function publicRoute<Input>(route: PublicRoute<Input>): Route {
  return {...route, access: 'public'} as Route;
}

/** For a signed-in user, outside any workspace. */
export function userRoute<Input>(route: UserRoute<Input>): Route {
  return {...route, access: 'user'} as Route;
}

/** For a member or API key of the workspace that X-Workspace-Id names. */
export function memberRoute<Input>(route: MemberRoute<Input>): Route {
  return {...route, access: 'member'} as Route;
}

export type RouteAddress = Pick<Route, 'method' | 'path'>;

export function isSameRoute(one: RouteAddress, other: RouteAddress): boolean {
  return one.method === other.method && one.path === other.path;
}

export function takesQuery(route: Route): boolean {
  return route.method === 'GET' || route.uploadLimit !== undefined;
}

/** A workspace's own routes name it in the path, and need no header. */
export function namesWorkspace(route: Route): boolean {
  return route.path.startsWith('/workspaces/:id');
}

/** Gives the answer a file name, which must be of our own making and in ASCII. */
export function nameFile(reply: FastifyReply, name: string): void {
  reply.header('content-disposition', `attachment; filename="${name}"`);
}
