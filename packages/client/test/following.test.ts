import {noop, range} from 'es-toolkit';
import {describe, expect, onTestFinished, test} from 'vitest';
import {
  Device,
  deviceOf,
  eventually,
  expectSettled,
  serverForFile,
  shopOn,
} from './support';

const server = serverForFile();
const newContact = {type: 'customer', name: 'Mavi Market'} as const;

describe('in the background', () => {
  test('one device’s change reaches another without being asked for', async () => {
    const {api, small, device, draft} = await shopOn(server, {
      manualSync: false,
    });
    const other = await deviceOf(await api.addMember('viewer'), {
      manualSync: false,
    });
    await device.run('confirmOrder', {id: (await draft(3)).id});
    await eventually(() => other.stockOf(small)).toBe('10 / 3');
  });

  test('a device that reports no network still syncs with a server that it can reach', async () => {
    const network = {
      watch: listener => {
        listener(false);
        return () => {};
      },
    };
    const {api, device} = await shopOn(server, {
      manualSync: false,
      network,
    } as {});
    await device.run('createContact', newContact);
    await eventually(() => api.list('contacts')).toHaveLength(2);
    await eventually(() => device.state.isOnline).toBe(true);
  });

  test('an unreachable server shows as offline, and the queue goes when it is back', async () => {
    const {api, device} = await shopOn(server, {manualSync: false});
    device.api.setOffline(true);
    await device.run('createContact', newContact);
    await eventually(() => device.state).toMatchObject({
      isOnline: false,
      pending: 1,
    });
    device.api.setOffline(false);
    await eventually(() => device.state).toMatchObject({
      isOnline: true,
      pending: 0,
    });
    expect(await api.list('contacts')).toHaveLength(2);
  });
});

async function newDeviceInPages(pageLimit = 5) {
  const api = await server.owner();
  for (const number of range(20)) await api.addContact({name: `C${number}`});
  const device = new Device();
  onTestFinished(() => device.remove());
  device.api.pageLimit = pageLimit;
  await device.restart();
  await device.signIn(api);
  return {api, device};
}

describe('the feed', () => {
  test('a first sync goes in pages, takes changes meanwhile, and resumes after a break', async () => {
    const {api, device} = await newDeviceInPages();
    await device.store.syncer.sync();
    const first = device.state.progress!;
    const {id} = await device.run('createContact', newContact);
    await device.store.syncer.sync();
    expect(device.state.isComplete).toBe(false);
    expect(device.state.progress).toBeGreaterThan(first);
    expect(await device.record('contacts', id)).toEqual(
      expect.objectContaining(newContact),
    );
    expect((await api.get(`/contacts/${id}`)).name).toBe(newContact.name);

    await device.restart();
    await expectSettled(device, api);
    expect(device.state).toMatchObject({isComplete: true, progress: null});
    const fromTheStart = device.api.delivered.filter(
      ({url}) => url.includes('/sync?') && !url.includes('updatedSince'),
    );
    expect(fromTheStart).toHaveLength(1);
  });

  test('a new device is ready before the past arrives, and misses nothing that changes meanwhile', async () => {
    const {api, device} = await newDeviceInPages();
    const contactId = (await api.addContact()).id;
    const [{id: variantId}] = (await api.addProduct({stockQty: 99})).variants;
    const sale = {contactId, lines: [{variantId, qty: 1}]};
    const pay = ({id, grandTotal: amount}) =>
      api.post(`/invoices/${id}/payments`, {amount, method: 'cash'});
    const oldest = await pay(await api.addInvoice(sale));
    const unpaid = await api.addInvoice(sale);
    for (const _ of range(15)) await pay(await api.addInvoice(sale));
    const draft = await api.addOrder(sale);
    const open = await api.addOrder(sale, ['confirm']);

    while (!device.state.isReady) await device.store.syncer.sync();
    expect(device.state.isComplete).toBe(false);
    expect(await device.all('contacts')).toHaveLength(21);
    expect(await device.record('variants', variantId)).toMatchObject({
      stockQty: '82',
      reservedQty: '1',
    });
    expect(await device.record('orders', draft.id)).toEqual(draft);
    expect(await device.record('invoices', unpaid.id)).toEqual(unpaid);

    await pay(unpaid);
    await api.delete(`/orders/${draft.id}`);
    await device.run('shipOrder', {id: open.id});
    await device.restart();
    await device.store.syncer.sync();
    expect(device.state).toMatchObject({isReady: true, isComplete: false});
    expect(await device.outline()).toEqual([]);
    expect((await device.record('variants', variantId)).stockQty).toBe('81');
    expect((await device.record('invoices', unpaid.id)).status).toBe('paid');
    expect(await device.record('invoices', oldest.id)).toBeFalsy();
    await expectSettled(device, api);
  });

  test('a kill in a first sync loses the latest pages only, and they come again', async () => {
    const {api, device} = await newDeviceInPages();
    await device.store.syncer.sync();
    const {id} = await device.run('createContact', newContact);
    const saved = await device.all('contacts');
    device.api.refuseNextWrite({code: 'TOO_MANY_REQUESTS', message: 'Wait'});
    await device.store.syncer.sync().catch(noop);
    expect(await device.all('contacts')).toHaveLength(saved.length + 5);

    device.writesUntilKilled = 0;
    await device.restart();
    expect(await device.all('contacts')).toEqual(saved);
    await expectSettled(device, api);
    expect((await api.get(`/contacts/${id}`)).name).toBe(newContact.name);
  });

  test('a page that was fetched ahead hides no later change', async () => {
    const {api, device} = await newDeviceInPages(15);
    await device.store.syncer.sync();
    await eventually(() =>
      device.api.delivered.filter(({url}) => url.includes('/sync?')),
    ).toHaveLength(2);
    await api.addContact();
    await device.sync();
    expect(await device.all('contacts')).toHaveLength(21);
  });

  test('shipping one variant does not bring its whole product again', async () => {
    const {api, contact, device} = await shopOn(server);
    const variants = range(300).map(size => ({
      options: {Size: `${size}`},
      sku: `B${size}`,
      stockQty: 5,
    }));
    const product = await api.addProduct({sku: 'BIG', variants});
    await device.sync();
    const arrived: string[] = [];
    const request = device.api.request.bind(device.api);
    device.api.request = async each => {
      const reply = await request(each);
      arrived.push(
        ...JSON.parse(reply.body as string).changes.map(c => c.collection),
      );
      return reply;
    };
    await api.addOrder(
      {
        contactId: contact.id,
        lines: [{variantId: product.variants[7].id, qty: 1}],
      },
      ['confirm', 'ship'],
    );
    await device.sync();
    expect(arrived.sort()).toEqual(['orders', 'variants']);
  });
});
