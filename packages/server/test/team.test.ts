import fs from 'node:fs';
import path from 'node:path';
import {describe, expect, test} from 'vitest';
import {ApiUser, TestServer} from './support';
import {accountServer} from './support/account-calls';

const {server, auth, mailTo} = accountServer();

describe('the team', () => {
  test('an invitee who mistypes their address or code gets no account', async () => {
    const owner = await server.owner();
    const email = 'zeynep@example.com';
    const {inviteCode} = await owner.post('/memberships', {
      email,
      role: 'sales',
    });
    const password = 'long enough';
    const good = {email, password, inviteCode, displayName: 'Z'};
    for (const slip of [{email: 'zeynpe@example.com'}, {inviteCode: 'ABCD'}]) {
      const typed = {...good, ...slip};
      expect((await auth('register', typed)).status).toBe(422);
      expect((await auth('login', {email: typed.email, password})).status).toBe(
        401,
      );
    }
    expect((await auth('register', good)).status).toBe(201);
  });

  test('with registration closed, only owners found a workspace, and anyone the first', async ({
    onTestFinished,
  }) => {
    const closed = await new TestServer().start();
    onTestFinished(() => closed.remove());
    const [first, second] = [
      await ApiUser.register(closed.url),
      await ApiUser.register(closed.url),
    ];
    await closed.restart({REGISTRATION: 'closed'});
    const found = user =>
      user.attempt('POST', '/workspaces', {
        name: 'A',
        currency: 'TRY',
        defaultVat: 20,
      });
    first.workspace = (await found(first)).body;
    expect((await found(second)).status).toBe(403);

    const {id, inviteCode} = await first.post('/memberships', {
      email: second.email,
      role: 'sales',
    });
    await second.post('/memberships/accept', {inviteCode});
    expect((await found(second)).status).toBe(403);
    await first.patch(`/memberships/${id}`, {role: 'owner'});
    await first.delete(`/memberships/${id}`);
    expect((await found(second)).status).toBe(403);
    expect((await found(first)).status).toBe(201);
  });

  test('joining takes the code and the invited address, once', async () => {
    const owner = await server.owner();
    const [guest, other] = await Promise.all([
      ApiUser.register(server.url),
      ApiUser.register(server.url),
    ]);
    const {inviteCode} = await owner.post('/memberships', {
      email: guest.email,
      role: 'sales',
    });
    expect(await mailTo(guest.email)).toContain(inviteCode);
    expect(JSON.stringify(await owner.list('memberships'))).not.toContain(
      inviteCode,
    );
    expect(await guest.list('workspaces')).toEqual([]);

    const accept = user =>
      user.attempt('POST', '/memberships/accept', {
        inviteCode: inviteCode.toLowerCase(),
      });
    expect((await accept(other)).status).toBe(422);
    expect((await accept(guest)).body).toMatchObject({
      status: 'active',
      workspaceId: owner.workspace.id,
    });
    expect((await accept(guest)).status).toBe(422);
    expect(await guest.list('workspaces')).toMatchObject([
      {name: 'Test Ltd', role: 'sales'},
    ]);
  });

  test('a changed role or a removal counts on the next request', async () => {
    const owner = await server.owner();
    const member = await owner.addMember('sales');
    const {id} = (await owner.list('memberships')).find(
      ({email}) => email === member.email,
    );
    await member.addContact();
    await owner.patch(`/memberships/${id}`, {role: 'viewer'});
    await expect(member.addContact()).rejects.toThrow('403');
    expect(await member.list('contacts')).toHaveLength(1);
    await owner.delete(`/memberships/${id}`);
    await expect(member.list('contacts')).rejects.toThrow('403');
  });

  test('two owners who step down at the same moment leave one', async () => {
    const owner = await server.owner();
    const partner = await owner.addMember('owner');
    const memberships = await owner.list('memberships');
    const replies = await Promise.all(
      [owner, partner].map(user =>
        user.attempt(
          'DELETE',
          `/memberships/${memberships.find(({email}) => email === user.email).id}`,
        ),
      ),
    );
    expect(replies.map(({body}) => body.code ?? body.status).sort()).toEqual([
      'LAST_OWNER',
      'removed',
    ]);
  });

  test('with registration closed, only the invited register', async ({
    onTestFinished,
  }) => {
    const closed = await new TestServer().start();
    onTestFinished(() => closed.remove());
    const owner = await closed.owner();
    await closed.restart({REGISTRATION: 'closed'});
    const {inviteCode} = await owner.post('/memberships', {
      email: 'guest@example.com',
      role: 'viewer',
    });
    const register = async fields =>
      (
        await closed.stranger().fetch('POST', '/auth/register', {
          password: 'long enough',
          displayName: 'G',
          ...fields,
        })
      ).status;
    expect(await register({email: 'guest@example.com'})).toBe(403);
    expect(await register({email: 'other@example.com', inviteCode})).toBe(422);
    expect(await register({email: 'guest@example.com', inviteCode})).toBe(201);
  });
});

test('an API key carries its role, stays in its workspace, and can be revoked', async () => {
  const [owner, neighbour] = await Promise.all([
    server.owner(),
    server.owner(),
  ]);
  const {id, key} = await owner.call(
    'POST',
    '/api-keys',
    {name: 'Web shop', role: 'sales'},
    {'idempotency-key': 'k'},
  );
  const shop = Object.assign(server.stranger(), {accessToken: key});
  const {variants} = await shop.addProduct();
  expect(
    (
      await shop.attempt('POST', '/stock-movements', {
        variantId: variants[0].id,
        qty: 1,
        note: 'x',
      })
    ).status,
  ).toBe(403);
  expect(
    (
      await shop.attempt('GET', '/products', undefined, {
        'x-workspace-id': neighbour.workspace.id,
      })
    ).status,
  ).toBe(403);
  expect(await owner.list('api-keys')).toEqual([
    {
      id,
      name: 'Web shop',
      role: 'sales',
      createdAt: expect.any(String),
      grantedBy: owner.user.id,
    },
  ]);

  const {reader} = server.platform.database;
  const tables = await reader.introspection.getTables();
  const stored = JSON.stringify(
    await Promise.all(
      tables.map(({name}) =>
        reader
          .selectFrom(name as never)
          .selectAll()
          .execute(),
      ),
    ),
  );
  expect(stored).toContain('Web shop');
  for (const secret of [
    key,
    owner.accessToken,
    owner.refreshToken,
    owner.password,
  ])
    expect(stored).not.toContain(secret);
  expect(stored).toContain('$argon2id$');
  expect(
    fs.statSync(path.join(server.env.DATA_DIR!, 'secret.key')).mode.toString(8),
  ).toBe('100600');

  await owner.delete(`/api-keys/${id}`);
  expect((await shop.attempt('GET', '/products')).status).toBe(401);
});

test('the currency is fixed once an order exists', async () => {
  const owner = await server.owner();
  const route = `/workspaces/${owner.workspace.id}`;
  expect(
    (await owner.patch(route, {baseVersion: 1, currency: 'eur'})).currency,
  ).toBe('EUR');
  await owner.addOrder({contactId: (await owner.addContact()).id});
  expect(
    (await owner.attempt('PATCH', route, {baseVersion: 2, currency: 'USD'}))
      .body.fields,
  ).toHaveProperty('currency');
});
