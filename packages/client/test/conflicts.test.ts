import {versionConflict} from '@erp/domain';
import {describe, expect, test} from 'vitest';
import {inputKeepingMine} from '../src';
import {
  expectSettled,
  firstConflict,
  keepMine,
  serverForFile,
  shopOn,
  takeTheirs,
} from './support';

const server = serverForFile();

describe('conflicts', () => {
  async function contactInConflict() {
    const shop = await shopOn(server);
    const {id} = shop.contact;
    await shop.device.run('updateContact', {
      id,
      baseVersion: 1,
      name: 'Deniz Market',
      phone: 'mine',
    });
    await shop.api.patch(`/contacts/${id}`, {
      baseVersion: 1,
      phone: 'theirs',
      city: 'İzmir',
    });
    return {...shop, id, onServer: () => shop.api.get(`/contacts/${id}`)};
  }

  test('keep mine puts only my fields onto their version', async () => {
    const {api, device, onServer} = await contactInConflict();
    await device.sync();
    expect((await firstConflict(device)).differences).toMatchObject([
      {field: 'phone', mine: 'mine', theirs: 'theirs', isMine: true},
      {field: 'city', mine: null, theirs: 'İzmir', isMine: false},
    ]);
    await keepMine(device);
    await expectSettled(device, api);
    expect(await onServer()).toMatchObject({phone: 'mine', city: 'İzmir'});
  });

  test('a refusal is kept in both languages, whether the server or the device gave it', async () => {
    const [pushed, replayed] = [
      await contactInConflict(),
      await contactInConflict(),
    ];
    await pushed.device.sync();
    await replayed.device.run('deleteContact', {id: replayed.id});
    await replayed.device.sync();
    await takeTheirs(replayed.device);
    for (const {device} of [pushed, replayed]) {
      await device.restart();
      const [{refusal}] = await device.queue();
      expect(refusal.wording).toEqual(versionConflict(null).wording);
    }
  });

  test('take theirs drops all of my edits, and a later step is asked about too', async () => {
    const {id, device, onServer} = await contactInConflict();
    await device.run('updateContact', {
      id,
      baseVersion: 2,
      phone: 'mine again',
    });
    await device.run('deleteContact', {id});
    await device.sync();
    expect(await device.outline()).toEqual([
      'updateContact: refused',
      'updateContact: waiting',
      'deleteContact: waiting',
    ]);
    await takeTheirs(device);
    await device.sync();
    expect(await onServer()).toMatchObject({version: 2, phone: 'theirs'});
    expect(await device.outline()).toEqual(['deleteContact: refused']);
  });

  test('a form filled from my refused edit does not overwrite their version of the same number', async () => {
    const {id, device} = await contactInConflict();
    const form = await device.record('contacts', id);
    await device.sync();
    await takeTheirs(device);
    const input = {...form, baseVersion: form.version, name: 'Renamed'};
    await expect(
      device.run('updateContact', input, form),
    ).rejects.toMatchObject({
      code: 'VERSION_CONFLICT',
      current: {version: form.version},
    });
  });

  test('one keep mine settles all of my edits of the record', async () => {
    const {api, id, device, onServer} = await contactInConflict();
    await device.run('updateContact', {
      id,
      baseVersion: 2,
      email: 'a@b.co',
      city: null,
    });
    await device.sync();
    await keepMine(device);
    await expectSettled(device, api);
    expect(await onServer()).toMatchObject({
      phone: 'mine',
      email: 'a@b.co',
      city: 'İzmir',
    });
  });

  test('a colleague’s edit that changes nothing is no conflict', async () => {
    const {
      api,
      contact: {id},
      device,
    } = await shopOn(server);
    await device.run('updateContact', {id, baseVersion: 1, phone: 'one'});
    await device.run('updateContact', {id, baseVersion: 2, phone: 'two'});
    await api.patch(`/contacts/${id}`, {baseVersion: 1, name: 'Deniz Market'});
    await expectSettled(device, api);
    expect((await api.get(`/contacts/${id}`)).phone).toBe('two');
  });

  test('a colleague’s new line survives keep mine, and my confirmation follows', async () => {
    const {api, small, medium, device, draft} = await shopOn(server);
    const {
      id,
      lines: [line],
    } = await draft(1);
    await device.sync();
    await device.run('updateOrder', {
      id,
      baseVersion: 1,
      lines: [{id: line.id, qty: 4}],
    });
    await device.run('confirmOrder', {id});
    await api.patch(`/orders/${id}`, {
      baseVersion: 1,
      lines: [
        {id: line.id, discountPct: 10},
        {variantId: medium.id, qty: 2},
      ],
    });
    await device.sync();
    await keepMine(device);
    await expectSettled(device, api);
    expect(await api.get(`/orders/${id}`)).toMatchObject({
      status: 'confirmed',
      lines: [
        {variantId: small.id, qty: '4', discountPct: 10},
        {variantId: medium.id, qty: '2'},
      ],
    });
  });

  test('an order that a colleague changed is not confirmed unseen', async () => {
    const {api, small, device, draft} = await shopOn(server);
    const {
      id,
      lines: [line],
    } = await draft(1);
    await device.sync();
    await device.run('confirmOrder', {id});
    await api.patch(`/orders/${id}`, {
      baseVersion: 1,
      lines: [{id: line.id, qty: 9}],
    });
    await device.sync();
    expect(await api.stockOf(small)).toBe('10 / 0');
    expect((await firstConflict(device)).differences).toMatchObject([
      {field: 'qty', mine: '1', theirs: '9'},
    ]);
    await keepMine(device);
    await expectSettled(device, api);
    expect(await api.stockOf(small)).toBe('10 / 9');
  });

  test('saving an old product form does not undo a sale', async () => {
    const {api, contact, product, small, device} = await shopOn(server);
    await device.run('updateProduct', {
      ...product,
      baseVersion: 1,
      name: 'Polo',
    });
    await device.run('adjustStock', {
      variantId: small.id,
      qty: 5,
      note: 'Found',
    });
    await api.addOrder(
      {contactId: contact.id, lines: [{variantId: small.id, qty: 3}]},
      ['confirm', 'ship'],
    );
    await expectSettled(device, api);
    expect((await api.get(`/products/${product.id}`)).name).toBe('Polo');
    expect(await device.stockOf(small)).toBe('12 / 0');
    const {items} = await api.get(`/stock-movements?variantId=${small.id}`);
    expect(items.map(movement => movement.qty)).toEqual(['10', '-3', '5']);
  });

  test('a form that is saved after a colleague’s edit arrived keeps their new variant', async () => {
    const {api, product, small, medium, device} = await shopOn(server);
    const large = {options: {Size: 'L'}, sku: 'TS-L'};
    await api.patch(`/products/${product.id}`, {
      baseVersion: 1,
      salePrice: 120,
      variants: [small, medium, large],
    });
    await device.sync();
    const form = {
      ...product,
      baseVersion: 1,
      variants: [{...small, barcode: '007'}, medium],
    };
    await expect(
      device.run('updateProduct', form, product),
    ).rejects.toMatchObject({
      code: 'VERSION_CONFLICT',
    });
    const conflict = await device.store.outbox.conflictOfInput(
      'updateProduct',
      form,
      product,
    );
    await device.run('updateProduct', inputKeepingMine(conflict!) as never);
    await expectSettled(device, api);
    expect(await api.get(`/products/${product.id}`)).toMatchObject({
      salePrice: '120.00',
      variants: [{barcode: '007'}, {sku: 'TS-M'}, {sku: 'TS-L'}],
    });
  });
});
