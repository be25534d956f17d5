import path from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {readSettings} from '../../server/src';
import {writeBackup} from '../../server/src/operations/backup';
import {restore} from '../../server/src/operations/restore';
import {TestServer} from '../../server/test/support/test-server';
import {contactList} from '../src';
import {eventually, expectSettled, shopOn} from './support';

async function restorableShop() {
  const server = await new TestServer().start();
  onTestFinished(() => server.remove());
  const shop = await shopOn(server);
  const settings = readSettings(server.env);
  const file = path.join(settings.dataDir, 'monday.backup');
  return {
    ...shop,
    backUp: () => writeBackup(server.platform.database, settings, file),
    async restoreBackup() {
      await server.running.close();
      await restore(settings, file, true);
      await server.start();
      // These use up the sockets from before, without the device noticing anything.
      await eventually(() => shop.api.get('/health')).toBeDefined();
      await eventually(() =>
        shop.device.store.remote.call('GET', '/health'),
      ).toBeDefined();
    },
  };
}

test('after a restore the device fetches afresh, and keeps its queue', async () => {
  const {api, device, backUp, restoreBackup} = await restorableShop();
  await backUp();
  await api.addContact({name: 'Lost Market'});
  await device.sync();
  await device.run('createContact', {type: 'customer', name: 'Mavi Market'});

  await restoreBackup();
  await expectSettled(device, api);
  const found = await device.store.read(contactList, {
    search: 'market',
    limit: 9,
    offset: 0,
  });
  expect(JSON.stringify(found).match(/\w+ Market/g)).toEqual([
    'Deniz Market',
    'Mavi Market',
  ]);
});

test.each([
  {pageLimit: null, fate: 'unsent'},
  {pageLimit: 1, fate: 'unsent'},
  {pageLimit: null, fate: 'replyLost'},
  {pageLimit: 1, fate: 'replyLost'},
])(
  'an edit based on what the backup lacks is a conflict, though its version matches (%o)',
  async ({pageLimit, fate}) => {
    const {api, contact, device, backUp, restoreBackup} =
      await restorableShop();
    const {id} = contact;
    await backUp();
    await api.patch(`/contacts/${id}`, {baseVersion: 1, phone: 'lost'});
    await device.sync();
    await device.run('updateContact', {id, baseVersion: 2, phone: 'mine'});
    if (fate === 'replyLost') {
      device.api.planWrites(fate);
      await expect(device.sync()).rejects.toThrow();
      await device.restart();
    }
    await device.run('createContact', {type: 'supplier', name: 'Unrelated'});

    await restoreBackup();
    await api.patch(`/contacts/${id}`, {baseVersion: 1, phone: 'theirs'});
    device.api.pageLimit = pageLimit;
    await device.sync();
    await device.sync();
    expect((await api.get(`/contacts/${id}`)).phone).toBe('theirs');
    expect(await device.queue()).toMatchObject([
      {state: 'refused', refusal: {code: 'VERSION_CONFLICT'}},
    ]);
    expect(await api.list('contacts')).toHaveLength(2);
  },
);

test.each([
  {pageLimit: null, isInBackup: true},
  {pageLimit: 1, isInBackup: true},
  {pageLimit: null, isInBackup: false},
  {pageLimit: 1, isInBackup: false},
])('an unanswered change counts once (%o)', async ({pageLimit, isInBackup}) => {
  const {api, small, device, backUp, restoreBackup} = await restorableShop();
  if (!isInBackup) await backUp();
  await device.run('adjustStock', {variantId: small.id, qty: 5, note: 'Found'});
  device.api.planWrites('replyLost');
  await expect(device.sync()).rejects.toThrow();
  if (isInBackup) await backUp();

  await restoreBackup();
  device.api.pageLimit = pageLimit;
  await device.sync();
  await expectSettled(device, api);
  expect(await api.stockOf(small)).toBe('15 / 0');
});
