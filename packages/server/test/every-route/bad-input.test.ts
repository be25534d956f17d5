import fc from 'fast-check';
import {expect, test} from 'vitest';
import type {ApiUser} from '../support';
import {type Call} from './call-list';
import {sceneWithEveryRoute} from './calls';

const DEEP = `${'['.repeat(50_000)}${']'.repeat(50_000)}`;
const LONG_LIST = JSON.stringify(Array(5000).fill({}));

/** JSON that no field of any type takes. */
const neverValid = fc.oneof(
  fc.constantFrom(
    LONG_LIST,
    '[[]]',
    '{"toString":1}',
    '{"a":{"b":[1]}}',
    '"a\\u0000b"',
    '"\\ud800"',
    '1e999',
  ),
  fc
    .integer({min: 5000, max: 50_000})
    .map(length => JSON.stringify('9'.repeat(length))),
);

/** JSON that is wrong for a field whose good value is this one. */
function wrongFor(name: string, good: unknown): string[] {
  if (typeof good === 'boolean') return ['"yes"', '1'];
  if (/date$/i.test(name))
    return ['"2027-02-30"', '"01.02.2027"', '"0000-01-01"', '20270101'];
  if (/^(qty|amount|\w+Price|vatRate|discountPct|defaultVat)$/.test(name))
    return ['"1,5"', '"1.00001"', '1e30', '"-1000000000000"', '"NaN"', 'true'];
  return ['true'];
}

/** Each field's path, such as `lines[0].qty`, with the body in which it is a hole. */
function* holesIn(
  value: unknown,
  path = '',
): Generator<[string, unknown, unknown]> {
  if (path) yield [path, value, '<hole>'];
  if (typeof value !== 'object' || value === null || path.endsWith('options'))
    return;
  for (const [key, inner] of Object.entries(value)) {
    const innerPath = Array.isArray(value)
      ? `${path}[${key}]`
      : path
        ? `${path}.${key}`
        : key;
    for (const [found, good, holed] of holesIn(inner, innerPath)) {
      yield [
        found,
        good,
        Object.assign(Array.isArray(value) ? [...value] : {...value}, {
          [key]: holed,
        }),
      ];
    }
  }
}

async function send(
  user: ApiUser,
  method: string,
  url: string,
  body?: string,
  headers = {},
) {
  const reply = await fetch(`${user.serverUrl}/api${url}`, {
    method,
    body,
    headers: {
      authorization: `Bearer ${user.accessToken}`,
      'x-workspace-id': user.workspace.id,
      'content-type': 'application/json',
      ...headers,
    },
  });
  const text = await reply.text();
  return {status: reply.status, ...(reply.ok ? {} : JSON.parse(text))};
}

test('every route refuses bad input with a 4xx that names the cause, and changes nothing', async () => {
  const {owner, calls, state} = await sceneWithEveryRoute();
  const before = await state();
  const faults: string[] = [];
  let seed = 0;
  let tried = 0;

  async function expectRefusal(
    call: Call,
    url: string,
    body: string | undefined,
    cause: string,
  ) {
    const {
      status,
      code,
      message = '',
      fields = {},
    } = await send(owner, call.method, url, body);
    tried += 1;
    if (
      status < 400 ||
      status >= 500 ||
      !code ||
      !`${Object.keys(fields)} ${message}`.includes(cause) ||
      message.length > 2000
    )
      faults.push(
        `${call.method} ${url.slice(0, 80)} ${cause} ${body?.slice(0, 200)}: ${status} ${message.slice(0, 200)}`,
      );
  }

  for (const call of calls) {
    const goodBody = call.body && JSON.stringify(call.body);
    for (const [path, good, holed] of holesIn(call.body)) {
      const name = /\w+(?=(\[\d+\])?$)/.exec(path)![0];
      for (const bad of [
        ...fc.sample(neverValid, {seed: seed++, numRuns: 2}),
        DEEP,
        ...wrongFor(name, good),
      ]) {
        const body = JSON.stringify(holed).replace('"<hole>"', bad);
        // An object in the place of another is refused for the fields that it lacks.
        const cause =
          typeof good === 'object' && bad.startsWith('{')
            ? path.split(/[.[]/)[0]
            : path;
        await expectRefusal(call, call.url, body, cause);
      }
    }
    for (const body of call.body
      ? ['{"a":', '[]', '"text"', DEEP, '{"__proto__":{"x":1}}']
      : []) {
      await expectRefusal(call, call.url, body, '');
    }
    for (const [pair, name] of call.url.matchAll(/(\w+)=[^&]+/g)) {
      for (const bad of ['%00', '-1e999', '2027-13-01', `a&${name}=b`]) {
        await expectRefusal(
          call,
          call.url.replace(pair, `${name}=${bad}`),
          goodBody,
          name,
        );
      }
    }
    for (const bad of call.path.includes(':')
      ? ['%00', "1'or'1", '%ff', 'x'.repeat(500)]
      : []) {
      await expectRefusal(
        call,
        call.url.replace(/[0-9a-f-]{36}/, bad),
        goodBody,
        '',
      );
    }
  }
  expect(faults).toEqual([]);
  expect(tried).toBeGreaterThan(1000);
  expect(await state()).toEqual(before);

  const contact = JSON.stringify({type: 'customer', name: 'A'});
  const withHeaders = async headers =>
    (await send(owner, 'POST', '/contacts', contact, headers)).status;
  expect(await withHeaders({'content-type': 'text/xml'})).toBe(400);
  expect(await withHeaders({'x-workspace-id': "' or ''='"})).toBe(403);
  expect(await withHeaders({'x-workspace-id': ''})).toBe(400);
  expect(await withHeaders({'idempotency-key': 'k'.repeat(256)})).toBe(422);
  expect(
    await send(owner, 'POST', '/contacts', ' '.repeat(4 * 2 ** 20) + contact),
  ).toMatchObject({
    status: 413,
    message: 'The request is larger than 4 MB',
  });
}, 240_000);
