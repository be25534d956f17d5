import fs from 'node:fs';
import {nodeDatabases} from '@erp/stand-ins';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {migrate, MIGRATIONS} from '../src/database/migrations';
import {
  deviceOf,
  eventually,
  expectSettled,
  serverForFile,
  shopOn,
} from './support';

const server = serverForFile();
const newContact = {type: 'customer', name: 'Mavi Market'} as const;
const filesOf = device =>
  fs.readdirSync(device.folder).filter(name => name.endsWith('.db'));

describe('tokens', () => {
  test('calls that meet an expired access token share one refresh', async () => {
    const {device} = await shopOn(server);
    device.api.expireTokens();
    const {remote} = device.store;
    await Promise.all([
      remote.call('GET', '/contacts'),
      remote.call('GET', '/orders'),
    ]);
    expect(
      device.api.delivered.filter(({url}) => url.endsWith('/refresh')),
    ).toHaveLength(1);
  });

  test('a refresh that gets no answer signs nobody out', async () => {
    const {api, device} = await shopOn(server);
    device.api.expireTokens();
    device.api.fateOf = () => 'replyLost';
    await expect(device.sync()).rejects.toMatchObject({code: 'OFFLINE'});
    device.api.fateOf = () => 'delivered';
    await device.restart();
    await expectSettled(device, api);
  });

  test('an expired sign-in keeps the queue, which replays for the same user only', async () => {
    const {api, device} = await shopOn(server);
    await device.run('createContact', newContact);
    device.api.expireTokens('all');
    await expect(device.sync()).rejects.toMatchObject({
      code: 'UNAUTHENTICATED',
    });
    await eventually(() => device.session.state.get()).toMatchObject({
      stage: 'guest',
      expired: {user: {email: api.email}},
    });

    await device.signIn(await api.addMember('sales'));
    await expectSettled(device, api);
    expect(await api.list('contacts')).toHaveLength(1);

    await device.session.logout();
    await device.signIn(api);
    await expectSettled(device, api);
    expect(await api.list('contacts')).toHaveLength(2);
  });

  test('an expired sign-in holds the open workspace for the same user, and closes it for another', async () => {
    const {api, device} = await shopOn(server);
    const {store, session} = device;
    async function expire() {
      device.api.expireTokens('all');
      await expect(device.sync()).rejects.toThrow();
      await eventually(() => session.state.get().held === store).toBe(true);
    }
    await expire();
    await device.signIn(api);
    expect(device.store).toBe(store);
    await device.run('createContact', newContact);
    await expectSettled(device, api);

    await expire();
    const closing = vi.spyOn(store, 'close');
    await device.signIn(await api.addMember('sales'));
    expect(closing).toHaveBeenCalledOnce();
    expect(session.state.get().held).toBeNull();
  });

  test('a call times out after 20 seconds', async () => {
    const {device} = await shopOn(server);
    vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
    onTestFinished(() => void vi.useRealTimers());
    device.api.delayMs = 60_000;
    const failed = vi.fn();
    device.store.remote.call('GET', '/contacts').catch(failed);
    await vi.advanceTimersByTimeAsync(19_999);
    expect(failed).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(failed).toHaveBeenCalledWith(
      expect.objectContaining({code: 'TIMEOUT'}),
    );
  });

  test.each([
    [200, 'createContact: sending'],
    [403, 'createContact: sending'],
    [502, 'createContact: sending'],
    [413, 'createContact: refused'],
  ])('a proxy’s own page with status %i leaves "%s"', async (status, left) => {
    const {device} = await shopOn(server);
    await device.run('createContact', newContact);
    device.api.request = async () => ({
      status,
      header: () => null,
      body: '<html>',
    });
    await expect(device.sync()).rejects.toMatchObject({
      code: status === 413 ? 'TOO_LARGE' : 'BAD_REPLY',
    });
    expect(await device.outline()).toEqual([left]);
  });
});

describe('signing out', () => {
  test('erases the records, in every tab', async () => {
    const {device} = await shopOn(server);
    const otherTab = await device.openTab();
    await device.session.logout();
    expect(filesOf(device)).toEqual([]);
    await eventually(() => otherTab.state.get().stage).toBe('guest');
  });

  test('keeps unsent changes for their user, and shows the next one nothing', async () => {
    const {api, device} = await shopOn(server);
    await device.run('createContact', newContact);
    await device.session.chooseWorkspace(null);
    expect(await device.session.countUnsent()).toBe(1);
    await device.session.logout();

    await device.signIn(await server.owner());
    await device.sync();
    expect(await device.all('contacts')).toEqual([]);
    await device.session.logout();
    await device.signIn(api);
    expect(await device.outline()).toEqual(['createContact: queued']);
  });

  test('removes kept PDFs and reports from a file that stays for its unsent changes', async () => {
    const {api, device} = await shopOn(server);
    const keep = () =>
      device.store.keeping('file /a.pdf', () =>
        device.store.remote.call('GET', '/contacts'),
      );
    await keep();
    await device.run('createContact', newContact);
    await device.session.logout();
    await device.signIn(api);
    expect(await device.session.countUnsent()).toBe(1);
    device.api.setOffline(true);
    await expect(keep()).rejects.toThrow();
  });

  test('offline, ends the sign-in on the server once it can', async () => {
    const {api, device} = await shopOn(server);
    const {accessToken} = JSON.parse((await device.keystore.get('tokens'))!);
    const status = async () =>
      (
        await api.fetch('GET', '/contacts', undefined, {
          authorization: `Bearer ${accessToken}`,
        })
      ).status;
    device.api.setOffline(true);
    await device.session.logout();
    expect(await status()).toBe(200);
    device.api.setOffline(false);
    await device.restart();
    await eventually(status).toBe(401);
  });

  test('a removed member leaves the workspace at once, and its records are erased', async () => {
    const {api} = await shopOn(server);
    const device = await deviceOf(await api.addMember('sales'), {
      manualSync: false,
    });
    const {id} = (await api.list('memberships')).find(m => m.role === 'sales');
    await api.delete(`/memberships/${id}`);
    await eventually(() => device.session.state.get()).toMatchObject({
      stage: 'user',
      removedFrom: 'Test Ltd',
      workspaces: [],
    });
    await eventually(() => filesOf(device)).toEqual([]);
  });

  test.each(['signed in', 'signed out'])(
    'a member removed while %s is shown what was not sent, until they discard it',
    async when => {
      const {api, contact, small} = await shopOn(server);
      const seller = await api.addMember('sales');
      const device = await deviceOf(seller);
      await device.run('createOrder', {
        kind: 'sales',
        contactId: contact.id,
        lines: [{variantId: small.id, qty: 2}],
      });
      if (when === 'signed out') await device.session.logout();
      const {id} = (await api.list('memberships')).find(
        m => m.role === 'sales',
      );
      await api.delete(`/memberships/${id}`);
      await (when === 'signed out'
        ? device.signIn(seller)
        : device.session.loadWorkspaces());
      expect(device.session.state.get().leftBehind).toHaveLength(1);

      await device.restart();
      const [left] = device.session.state.get().leftBehind;
      expect(left).toMatchObject({
        workspace: {name: 'Test Ltd'},
        changes: [{command: 'createOrder'}],
      });
      expect(left.names.get(small.id)).toBe('T-shirt (S)');
      await device.session.discardLeftBehind(left);
      expect(device.session.state.get().leftBehind).toEqual([]);
      expect(filesOf(device)).toEqual([]);
    },
  );
});

describe('storage', () => {
  test('without lasting storage, a change is on the server or not made at all', async () => {
    const {api} = await shopOn(server);
    const device = await deviceOf(api, {databases: nodeDatabases()});
    const {id} = await device.run('createContact', newContact);
    expect(await device.record('contacts', id)).toEqual(
      await api.get(`/contacts/${id}`),
    );
    device.api.setOffline(true);
    await expect(device.run('createContact', newContact)).rejects.toThrow(
      'Needs a connection',
    );
    expect(await device.all('contacts')).toHaveLength(2);
  });

  test('a write that the disk refuses is reported, and leaves no trace', async () => {
    const {device} = await shopOn(server);
    const before = await device.view();
    device.writesUntilKilled = 0;
    await expect(device.run('createContact', newContact)).rejects.toThrow();
    expect([await device.view(), await device.outline()]).toEqual([before, []]);
  });

  test('an update keeps the queue, also if its migration breaks off', async () => {
    const {api, device} = await shopOn(server);
    await device.run('createContact', newContact);
    const {name} = device.store;
    await device.stop();
    const file = await nodeDatabases(device.folder).open(name);
    const addColumn = 'alter table pending_changes add column extra text';
    const next = {statements: async () => [addColumn]};
    const broken = {statements: async () => [addColumn, 'no such statement']};
    await expect(migrate(file, [...MIGRATIONS, broken])).rejects.toThrow(
      'syntax',
    );
    MIGRATIONS.push(next);
    onTestFinished(() => void MIGRATIONS.pop());
    await migrate(file);
    await file.close();

    await device.restart();
    await expectSettled(device, api);
    expect(await api.list('contacts')).toHaveLength(2);
  });
});
