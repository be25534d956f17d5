// Keeps large requests and answers off the heap, but for their turn in `platform.heavy`.
import {promisify} from 'node:util';
import {jsonOf} from '@erp/store';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {HeavyWork} from '../heavy-work';
import type {Route} from './route';

const LARGE_BYTES = 64 * 1024;
/** A client that takes none of its answer for this long is cut off. */
const LONGEST_STALL_MS = 60_000;

/** Parsed, a body can take twenty times its size. */
class UnparsedBody {
  constructor(readonly parse: () => Promise<unknown>) {}
}

export function readJsonOnly(api: FastifyInstance): void {
  const parse = api.getDefaultJsonParser('error', 'ignore');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(
    'application/json',
    {parseAs: 'buffer'},
    (request, body: Buffer, done) => {
      if (body.length > LARGE_BYTES) {
        done(
          null,
          new UnparsedBody(() => promisify(parse)(request, body.toString())),
        );
      } else {
        // Clients often send the JSON content type with an action's empty body.
        void parse(request, body.toString() || '{}', done);
      }
    },
  );
}

/** A large answer waits for its client as bytes, which are outside the heap. */
export function serialise(answer: unknown): string {
  const json = jsonOf(answer);
  // Fastify sends either, though its types name only the string.
  return json.length > LARGE_BYTES
    ? (Buffer.from(json) as unknown as string)
    : json;
}

function readsRecords({method, path, schema}: Route): boolean {
  const {fields = {}} = (schema ?? {}) as {fields?: object};
  return (
    method === 'GET' && (path.endsWith('/:id') || 'updatedSince' in fields)
  );
}

function partyOf({caller, ip}: FastifyRequest): string {
  return caller && 'workspaceId' in caller ? caller.workspaceId : ip;
}

/** Call it before the routes are mounted. */
export function makeHeavyRequestsTakeTurns(
  api: FastifyInstance,
  heavy: HeavyWork,
  routes: Route[],
): void {
  api.addHook('onRoute', options => {
    const {handler, routePath} = options;
    const method = options.method === 'HEAD' ? 'GET' : options.method;
    const route = routes.find(
      each => each.method === method && each.path === routePath,
    );
    const usualLine = route?.uploadLimit
      ? heavy[route.uploadLine ?? 'imports']
      : route && readsRecords(route) && heavy.pages;
    options.handler = (request, reply) => {
      const {body} = request;
      const line = body instanceof UnparsedBody ? heavy.largeBodies : usualLine;
      if (!line) {
        return handler.call(api, request, reply);
      }
      return line.run(partyOf(request), async () => {
        try {
          request.body =
            body instanceof UnparsedBody ? await body.parse() : body;
          return await handler.call(api, request, reply);
        } finally {
          request.body = undefined;
          reply.raw.setTimeout(LONGEST_STALL_MS);
        }
      });
    };
  });
}
