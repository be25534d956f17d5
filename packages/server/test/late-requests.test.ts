// Requests whose headers are let in, and whose body comes after their sender has lost the right.
import {once} from 'node:events';
import http from 'node:http';
import {expect, test, vi} from 'vitest';
import {serverForFile} from './support';

const server = serverForFile();
const CONTACT = JSON.stringify({type: 'customer', name: 'Late'});

async function statusOfLate(
  sender,
  meanwhile,
  route = '/contacts',
  body = CONTACT,
  type = 'application/json',
) {
  const identified = vi.spyOn(server.platform.callers, 'member');
  const request = http.request(`${server.url}/api${route}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${sender.accessToken}`,
      'x-workspace-id': sender.workspace.id,
      'content-type': type,
      'content-length': Buffer.byteLength(body),
    },
  });
  const replied = once(request, 'response');
  request.flushHeaders();
  await vi.waitFor(() => expect(identified).toHaveResolved(), 20_000);
  identified.mockRestore();
  await meanwhile();
  request.end(body);
  const [reply] = await replied;
  return reply.resume().statusCode;
}

async function team() {
  const owner = await server.owner();
  const member = await owner.addMember('sales');
  const {id} = (await owner.list('memberships')).at(-1);
  return {owner, member, path: `/memberships/${id}`};
}

test('a member writes with the role that they have by then, or not at all', async () => {
  const {owner, member, path} = await team();
  const give = role => () => owner.patch(path, {role});
  expect(await statusOfLate(member, give('viewer'))).toBe(403);

  await give('sales')();
  const order = await owner.addOrder({
    contactId: (await owner.addContact()).id,
    lines: [{variantId: (await owner.addProduct()).variants[0].id, qty: 99}],
  });
  const confirm = `/orders/${order.id}/confirm`;
  expect(
    await statusOfLate(
      member,
      give('purchasing'),
      confirm,
      '{"override":true}',
    ),
  ).toBe(403);

  expect(await statusOfLate(member, give('sales'))).toBe(201);
  expect(await statusOfLate(member, () => owner.delete(path))).toBe(403);
  expect(await owner.list('contacts')).toHaveLength(2);
});

test('a revoked API key writes nothing', async () => {
  const owner = await server.owner();
  const {id, key} = await owner.post('/api-keys', {name: 'A', role: 'sales'});
  const shop = {accessToken: key, workspace: owner.workspace};
  expect(await statusOfLate(shop, () => owner.delete(`/api-keys/${id}`))).toBe(
    401,
  );
  expect(await owner.list('contacts')).toEqual([]);
});

test.each(['', '?dryRun=true'])(
  "a removed member's import%s is refused",
  async query => {
    const {owner, member, path} = await team();
    expect(
      await statusOfLate(
        member,
        () => owner.delete(path),
        `/imports/products${query}`,
        'Name,SKU,Price\nMug,A,10',
        'application/octet-stream',
      ),
    ).toBe(403);
    expect(await owner.list('products')).toEqual([]);
  },
);
