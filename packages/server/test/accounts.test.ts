import fs from 'node:fs';
import path from 'node:path';
import {afterEach, describe, expect, test, vi} from 'vitest';
import {ApiUser, serverForFile, TestServer} from './support';

const server = serverForFile();
afterEach(() => server.setTime(Date.now()));

const auth = (route, body, headers = {}) =>
  server.stranger().attempt('POST', `/auth/${route}`, body, headers);
const statusFor = async ({accessToken}) =>
  (
    await server.stranger().fetch('GET', '/workspaces', undefined, {
      authorization: `Bearer ${accessToken}`,
    })
  ).status;
const mailTo = email =>
  vi.waitFor(() => {
    expect(server.mailsTo(email).at(-1)).toContain('http');
    return server.mailsTo(email).at(-1)!;
  }, 20_000);

describe('signing in', () => {
  test('an address has one account, in any letter case', async () => {
    const {email, password} = await ApiUser.register(server.url);
    const again = await auth('register', {
      email: email.toUpperCase(),
      password,
      displayName: 'B',
    });
    expect(again.body.code).toBe('EMAIL_TAKEN');
    expect(
      (await auth('login', {email: ` ${email.toUpperCase()}`, password}))
        .status,
    ).toBe(200);
  });

  test('a wrong password and an unknown address get the same answer, in the language asked for', async () => {
    const {email} = await ApiUser.register(server.url);
    const turkish = {'accept-language': 'de, tr-TR;q=0.8, en;q=0.5'};
    const wrong = await auth(
      'login',
      {email, password: 'not this one'},
      turkish,
    );
    expect(wrong).toEqual({
      status: 401,
      body: {
        code: 'UNAUTHENTICATED',
        message: 'E-posta adresi veya şifre hatalı',
      },
    });
    expect(
      await auth(
        'login',
        {email: 'nobody@example.com', password: 'x'},
        turkish,
      ),
    ).toEqual(wrong);
  });

  test('guessing is stopped, even in parallel, and the stop wears off', async () => {
    const {email, password} = await ApiUser.register(server.url);
    const guesses = await Promise.all(
      Array.from({length: 25}, (_, n) =>
        auth(
          'login',
          {email, password: `guess ${n}`},
          {'x-forwarded-for': `192.0.2.${n}`},
        ),
      ),
    );
    expect(guesses.filter(({status}) => status === 401)).toHaveLength(10);
    expect((await auth('login', {email, password})).status).toBe(429);
    server.advanceMinutes(16);
    expect((await auth('login', {email, password})).status).toBe(200);
  });

  test('a refresh token rotates, forgives a lost reply, and ends the session if it returns late', async () => {
    const first = await ApiUser.register(server.url);
    const refresh = ({refreshToken}) => auth('refresh', {refreshToken});
    server.advanceMinutes(16);
    expect(await statusFor(first)).toBe(401);
    await refresh(first);
    const {body: second} = await refresh(first);
    expect(await statusFor(second)).toBe(200);
    expect(await statusFor({accessToken: second.refreshToken})).toBe(401);
    server.advanceMinutes(2);
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(second)).status).toBe(401);
    expect(await statusFor(second)).toBe(401);
  });

  test('signing out ends that sign-in only', async () => {
    const user = await ApiUser.register(server.url);
    const {body: other} = await auth('login', {
      email: user.email,
      password: user.password,
    });
    await auth('logout', {refreshToken: user.refreshToken});
    expect(await statusFor(user)).toBe(401);
    expect(await statusFor(other)).toBe(200);
  });

  test("a browser's refresh token stays out of scripts' reach", async () => {
    const {email, password} = await ApiUser.register(server.url);
    const browser = {'x-token-storage': 'cookie'};
    const reply = await server
      .stranger()
      .fetch('POST', '/auth/login', {email, password}, browser);
    expect(await reply.json()).not.toHaveProperty('refreshToken');
    const [cookie, ...attributes] = reply.headers
      .get('set-cookie')!
      .split('; ');
    expect(attributes).toEqual(
      expect.arrayContaining(['HttpOnly', 'SameSite=Strict']),
    );
    expect((await auth('refresh', {}, {cookie})).status).toBe(401);
    expect((await auth('refresh', {}, {cookie, ...browser})).body).toEqual({
      accessToken: expect.any(String),
      user: expect.objectContaining({email}),
    });
  });
});

describe('resetting a password', () => {
  async function tokenFor({email}) {
    expect(
      await auth('reset', {email}, {'x-forwarded-host': 'elsewhere.example'}),
    ).toEqual({status: 202, body: {mailed: false}});
    const mail = await mailTo(email);
    expect(mail).toContain(`http://localhost:${server.env.PORT}/reset?token=`);
    return /token=(\S+)/.exec(mail)![1];
  }

  test('the token works once, and ends the other sign-ins', async () => {
    const user = await ApiUser.register(server.url);
    const reset = {token: await tokenFor(user), password: 'a brand new one'};
    const replies = await Promise.all([
      auth('reset', reset),
      auth('reset', reset),
    ]);
    expect(replies.map(({status}) => status).sort()).toEqual([200, 422]);
    expect(await statusFor(user)).toBe(401);
    expect(
      (await auth('refresh', {refreshToken: user.refreshToken})).status,
    ).toBe(401);
    expect(
      (await auth('login', {email: user.email, password: user.password}))
        .status,
    ).toBe(401);
    expect(
      (await auth('login', {email: user.email, password: reset.password}))
        .status,
    ).toBe(200);
  });

  test('it lifts the lock that wrong passwords caused', async () => {
    const user = await ApiUser.register(server.url);
    const login = async password =>
      (await auth('login', {email: user.email, password})).status;
    for (let n = 0; n < 10; n++) await login(`guess ${n}`);
    expect(await login('guess 11')).toBe(429);
    const password = 'a brand new one';
    await auth('reset', {token: await tokenFor(user), password});
    expect(await login(password)).toBe(200);
  });

  test('the token expires', async () => {
    const token = await tokenFor(await ApiUser.register(server.url));
    server.advanceMinutes(61);
    expect(
      (await auth('reset', {token, password: 'a brand new one'})).body.fields,
    ).toHaveProperty('token');
  });

  test('an unknown address gets the same answer, and a mailbox cannot be flooded', async () => {
    const statuses: number[] = [];
    for (let n = 0; n < 6; n++)
      statuses.push(
        (await auth('reset', {email: 'unknown@example.com'})).status,
      );
    expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
  });
});

describe("one's own account", () => {
  test('a new name shows in every team and on later steps', async () => {
    const owner = await server.owner();
    const member = await owner.addMember('sales');
    const own = await member.post('/workspaces', {
      name: 'Own',
      currency: 'TRY',
      defaultVat: 20,
    });
    await member.patch('/account', {displayName: ' Mehmet Öz '});
    const order = await member.addOrder({
      contactId: (await member.addContact()).id,
    });
    expect(order.timeline[0].userName).toBe('Mehmet Öz');
    const names = async () =>
      (await member.list('memberships')).map(each => each.displayName);
    expect(await names()).toEqual(['Ayşe Yılmaz', 'Mehmet Öz']);
    member.workspace = own;
    expect(await names()).toEqual(['Mehmet Öz']);
  });

  test('a new password takes the current one, and ends only the other sign-ins', async () => {
    const user = await ApiUser.register(server.url);
    const login = password => auth('login', {email: user.email, password});
    const {body: other} = await login(user.password);
    const password = 'a brand new one';
    const change = currentPassword =>
      user.attempt('POST', '/account/password', {currentPassword, password});
    expect((await change('wrong')).body.fields).toHaveProperty(
      'currentPassword',
    );
    expect(await statusFor(other)).toBe(200);

    expect((await change(user.password)).status).toBe(200);
    expect([await statusFor(user), await statusFor(other)]).toEqual([200, 401]);
    expect(
      (await auth('refresh', {refreshToken: user.refreshToken})).status,
    ).toBe(200);
    expect((await login(user.password)).status).toBe(401);
    expect((await login(password)).status).toBe(200);

    for (let n = 0; n < 10; n++) await change(`guess ${n}`);
    expect((await change(password)).status).toBe(429);
  });
});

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
