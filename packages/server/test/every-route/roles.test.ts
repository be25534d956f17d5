import {expect, test} from 'vitest';
import type {ApiUser} from '../support';
import {ROLES, type Call} from './call-list';
import {sceneWithEveryRoute} from './calls';

const statusOf = async (
  user: ApiUser,
  {method, url, body}: Call,
  headers = {},
) => {
  const reply = await user.fetch(method, url, body, headers);
  await reply.arrayBuffer();
  return reply.status;
};

test('every route lets in exactly the roles of the table, and no other workspace', async () => {
  const {server, owner, calls, state} = await sceneWithEveryRoute();
  const named = routes =>
    new Set(routes.map(({method, path}) => `${method} ${path}`));
  expect(named(calls)).toEqual(named(server.running.routes));

  const members = {owner};
  for (const role of ROLES.slice(1))
    members[role] = await owner.addMember(role);
  const neighbour = await server.owner();
  const before = await state();
  const faults: string[] = [];
  const check = (who: string, call: Call, status: number, isRight: boolean) =>
    isRight ||
    faults.push(`${who}: ${call.method} ${call.path} gave ${status}`);

  for (const call of calls.filter(({roles}) => roles !== 'anyone')) {
    const signedOut = await statusOf(server.stranger(), call, {
      'x-workspace-id': owner.workspace.id,
    });
    check('signed out', call, signedOut, signedOut === 401);
    if (call.roles === 'user') continue;

    const outsider = await statusOf(neighbour, call, {
      'x-workspace-id': owner.workspace.id,
    });
    check('not a member', call, outsider, outsider === 403);
    const idInBody = /"(contactId|variantId|orderId)"/.test(
      JSON.stringify(call.body ?? {}),
    );
    if (call.path.includes(':') || idInBody) {
      const atHome = await statusOf(neighbour, call);
      const byPath = call.path.startsWith('/workspaces') ? 403 : 404;
      check(
        "with another's id",
        call,
        atHome,
        atHome === (call.path.includes(':') ? byPath : 422),
      );
    }
    for (const role of ROLES.filter(each => !call.roles.includes(each))) {
      const status = await statusOf(members[role], call);
      check(role, call, status, status === 403);
    }
  }
  expect(await state()).toEqual(before);

  for (const call of calls) {
    for (const role of Array.isArray(call.roles) ? call.roles : []) {
      const status = await statusOf(members[role], call);
      check(
        role,
        call,
        status,
        status < 500 && status !== 401 && status !== 403,
      );
    }
  }
  expect(faults).toEqual([]);
}, 240_000);

test('the OpenAPI document describes every route', async () => {
  const {server, owner} = await sceneWithEveryRoute();
  const {paths, components} = await owner.get('/openapi.json');
  const described = Object.entries(paths).flatMap(([path, item]) =>
    Object.keys(item as object).map(
      method => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(new Set(described)).toEqual(
    new Set(server.running.routes.map(({method, path}) => `${method} ${path}`)),
  );
  expect(
    paths['/orders'].post.requestBody.content['application/json'].schema,
  ).toMatchObject({
    required: expect.arrayContaining(['kind', 'contactId']),
    properties: {lines: {maxItems: 1000}},
  });
  const answers = Object.values(paths)
    .flatMap(item => Object.values(item as object))
    .flatMap(({responses}) => Object.values(responses))
    .flatMap(({content}) => content['application/json'] ?? []);
  expect(answers.filter(({schema}) => !schema)).toEqual([]);
  expect(Object.keys(await owner.addContact()).sort()).toEqual(
    components.schemas.Contact.required.sort(),
  );
  expect(await (await owner.fetch('GET', '/docs')).text()).toContain(
    'swagger-ui',
  );
});
