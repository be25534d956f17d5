// Does what docs/architecture.md says it takes to add a field, a command and a kind, and no more.
import {expect, onTestFinished, test, vi} from 'vitest';
import {Device} from '../../client/test/support/device';
import {TestServer} from './support/test-server';

/** A second copy of the whole product, loaded after the additions. */
async function nextRelease() {
  vi.resetModules();
  const domain: any = await import('@erp/domain');
  const {KINDS, COMMANDS, field} = domain;
  KINDS.visits = {
    route: '/visits',
    onDevices: true,
    keys: {contactId: visit => visit.contactId},
  };
  domain.COLLECTIONS.push('visits');
  domain.DEVICE_COLLECTIONS.push('visits', 'movements');
  KINDS.movements.onDevices = true;
  KINDS.contacts.keys.tier = contact => contact.tier;
  (KINDS.contacts.upgrades ??= []).push(contact => ({
    tier: 'plain',
    ...contact,
  }));
  COMMANDS.logVisit = {
    summary: 'Log a visit',
    method: 'POST',
    path: '/visits',
    collection: 'visits',
    permissions: ['editContacts'],
    schema: field.shape({id: field.id(), contactId: field.id().required()}),
    queue: {title: {en: 'Visit', tr: 'Ziyaret'}},
    pin: domain.withResultId,
    run: async (context, {id, contactId}) =>
      context.records.put('visits', {
        ...(await domain.firstVersion(context, 'visits', id)),
        contactId,
      }),
  };
  return {
    ...(await import('./support/test-server')),
    ...(await import('../../client/test/support/device')),
  };
}

test('the next release adds a field, a command and a kind to what this one stored', async () => {
  const oldServer = await new TestServer().start();
  const api = await oldServer.owner();
  const {id} = await api.addContact();
  await api.addProduct();
  const {cursor} = await api.get('/contacts');
  const oldDevice = await Device.of(api);
  await oldDevice.run('updateContact', {id, baseVersion: 1, phone: '0532 222'});
  await oldDevice.stop();
  await oldServer.running.close();

  const next = await nextRelease();
  const {folder, keystore} = oldDevice;
  const device = Object.assign(new next.Device(), {folder, keystore});
  await device.restart();
  const find = (...args) => (device.store.local.records as any).find(...args);
  expect(await find('contacts', 'tier', ['plain'])).toMatchObject([
    {id, phone: '0532 222'},
  ]);
  const visit: any = await device.run('logVisit' as any, {contactId: id});

  const server = await new next.TestServer().start(oldServer.env as any);
  onTestFinished(() => device.remove().then(() => server.remove()));
  expect(
    (await api.get(`/contacts?updatedSince=${cursor}`)).items,
  ).toMatchObject([{id, tier: 'plain'}]);
  await device.sync();
  expect(await device.outline()).toEqual([]);
  expect(await api.get(`/contacts/${id}`)).toMatchObject({
    tier: 'plain',
    phone: '0532 222',
  });
  expect(await api.list('visits')).toEqual([
    await api.get(`/visits/${visit.id}`),
  ]);
  expect(await find('visits', 'contactId', [id])).toMatchObject([
    {id: visit.id},
  ]);
  expect(await device.all('movements')).toHaveLength(2);
  expect(await device.view()).toEqual(await next.serverView(api));
  expect(
    Object.keys((await api.get('/openapi.json')).paths['/visits']),
  ).toEqual(['get', 'post']);

  await device.stop();
  await expect(oldDevice.restart()).rejects.toThrow(
    'A newer version of the app',
  );
  await expect(oldServer.start({PORT: '0'})).rejects.toThrow(
    'from a newer release',
  );
});
