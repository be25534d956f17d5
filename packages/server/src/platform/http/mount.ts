import {
  DATA_VERSION,
  DATA_VERSION_HEADER,
  demand,
  fieldMessages,
  invalid,
  type User,
} from '@erp/domain';
import {SqlRecords} from '@erp/store';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {bearerOf, type Member} from '../callers';
import type {Platform} from '../platform';
import {digest} from '../secrets';
import type {Idempotency} from '../writes/unit';
import {refuseOtherApps} from './app-version';
import {inputOf, type Params} from './input';
import {languageOf} from './language';
import {namesWorkspace, type Route} from './route';

declare module 'fastify' {
  interface FastifyRequest {
    caller: User | Member | null;
  }
}

const LONGEST_KEY = 255;

async function identify(
  {callers}: Platform,
  route: Route,
  request: FastifyRequest,
): Promise<User | Member | null> {
  const token = bearerOf(request);
  if (route.access !== 'member') {
    return route.access === 'user' ? callers.user(token) : null;
  }
  refuseOtherApps(route, request);
  const named = namesWorkspace(route)
    ? encodeURIComponent((request.params as Params).id as string)
    : (request.headers['x-workspace-id'] as string | undefined);
  const member = await callers.member(token, named?.toLowerCase());
  if (route.permissions) {
    demand(member.actor.role, ...route.permissions);
  }
  return member;
}

function idempotencyOf(
  route: Route,
  request: FastifyRequest,
  senderId: string,
  input: unknown,
): Idempotency | undefined {
  const key = request.headers['idempotency-key'] as string | undefined;
  if (!key) {
    return undefined;
  }
  if (key.length > LONGEST_KEY) {
    throw invalid({'Idempotency-Key': fieldMessages.tooLong(LONGEST_KEY)});
  }
  const file = Buffer.isBuffer(request.body) ? digest(request.body) : '';
  const fingerprint = digest(
    JSON.stringify([route.method, route.path, input, file]),
  );
  return {senderId, key, fingerprint, secret: route.secretAnswer};
}

async function handle(
  platform: Platform,
  route: Route,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  const input = inputOf(route, request);
  const language = languageOf(request);
  reply
    .code(route.status ?? 200)
    .header('cache-control', 'no-store')
    .header(DATA_VERSION_HEADER, DATA_VERSION);
  if (route.access === 'public') {
    return route.handle({input, language, request, reply});
  }
  if (route.access === 'user') {
    const user = request.caller as User;
    const idempotency = idempotencyOf(route, request, user.id, input);
    return route.handle({input, language, request, reply, user, idempotency});
  }
  const {workspaceId, actor, isApiKey} = request.caller as Member;
  const cursor = request.headers['x-sync-cursor'] as string | undefined;
  if (cursor) {
    await platform.history.refuseIfRestoredSince(workspaceId, cursor);
  }
  const idempotency = idempotencyOf(route, request, actor.userId, input);
  const sender = {isApiKey, permissions: route.permissions};
  return route.handle({
    input,
    language,
    request,
    reply,
    workspaceId,
    actor,
    isApiKey,
    records: new SqlRecords(platform.database.reader, workspaceId),
    write: (work, {lengthy} = {}) =>
      platform.writer.write(
        {workspaceId, actor, sender, idempotency, lengthy},
        work,
      ),
  });
}

/** Every route takes the same steps: authenticate, check the role, validate. */
export function mountRoute(
  api: FastifyInstance,
  platform: Platform,
  route: Route,
): void {
  api.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.uploadLimit,
    // Before the body is read, so that a stranger cannot make us hold one.
    onRequest: async request => {
      request.caller = await identify(platform, route, request);
    },
    handler: async (request, reply) => {
      // A file is slow to arrive, and a dry run reads records without passing the writer's check.
      if (route.uploadLimit) {
        request.caller = await identify(platform, route, request);
      }
      const answer = await handle(platform, route, request, reply);
      // The writer holds back the answers of writes itself.
      if (route.method === 'GET') {
        await platform.database.pendingSync();
      }
      if (route.produces && !reply.hasHeader('content-type')) {
        reply.type(route.produces);
      }
      return answer;
    },
  });
}
