import {describe, expect, test} from 'vitest';
import {ApiUser} from './support';
import {accountServer} from './support/account-calls';

const {server, auth, statusFor, mailTo} = accountServer();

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
