import {expect, test} from 'vitest';
import {ApiUser, serverForFile} from './support';

const server = serverForFile();

async function keyFrom(maker, role = 'viewer') {
  const {key} = await maker.post('/api-keys', {name: 'Web shop', role});
  return Object.assign(server.stranger(), {accessToken: key});
}

async function invitationFrom(maker) {
  const guest = await ApiUser.register(server.url);
  const {inviteCode} = await maker.post('/memberships', {
    email: guest.email,
    role: 'owner',
  });
  return async () =>
    (await guest.attempt('POST', '/memberships/accept', {inviteCode})).status;
}

const statuses = (...keys) =>
  Promise.all(
    keys.map(async key => (await key.attempt('GET', '/contacts')).status),
  );

async function pathOf(owner, member) {
  const team = await owner.list('memberships');
  return `/memberships/${team.find(({email}) => email === member.email).id}`;
}

test.each([
  ['removed', (owner, path) => owner.delete(path)],
  ['given another role', (owner, path) => owner.patch(path, {role: 'sales'})],
])(
  "an owner's keys and invitation codes end when they are %s",
  async (_, change) => {
    const owner = await server.owner();
    const partner = await owner.addMember('owner');
    const direct = await keyFrom(partner, 'owner');
    const throughKey = await keyFrom(direct);
    const accepts = [
      await invitationFrom(partner),
      await invitationFrom(direct),
    ];
    const kept = await keyFrom(owner);
    const acceptKept = await invitationFrom(owner);
    const home = partner.workspace;
    partner.workspace = await partner.post('/workspaces', {
      ...home,
      id: undefined,
    });
    const elsewhere = await keyFrom(partner);
    expect(await statuses(direct, throughKey)).toEqual([200, 200]);

    await change(owner, await pathOf(owner, partner));

    expect(await statuses(direct, throughKey, kept, elsewhere)).toEqual([
      401, 401, 200, 200,
    ]);
    for (const accept of accepts) expect(await accept()).toBe(422);
    expect(await acceptKept()).toBe(200);
    expect(await owner.list('api-keys')).toMatchObject([
      {grantedBy: owner.user.id},
    ]);
  },
);

test('a key with no recorded maker ends with any owner, and no other change of the team ends one', async () => {
  const owner = await server.owner();
  const [partner, seller] = [
    await owner.addMember('owner'),
    await owner.addMember('sales'),
  ];
  const old = await keyFrom(owner);
  await server.platform.database.db
    .updateTable('api_keys')
    .set({granted_by: null})
    .where('workspace_id', '=', owner.workspace.id)
    .execute();
  const own = await keyFrom(owner);

  await owner.delete(await pathOf(owner, seller));
  await owner.patch(await pathOf(owner, owner), {role: 'owner'});
  expect(await statuses(old, own)).toEqual([200, 200]);

  await owner.delete(await pathOf(owner, partner));
  const stepDown = await owner.attempt('DELETE', await pathOf(owner, owner));
  expect(stepDown.body.code).toBe('LAST_OWNER');
  expect(await statuses(old, own)).toEqual([401, 200]);
});
