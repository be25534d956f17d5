import {expect, onTestFinished} from 'vitest';
import type {ApiUser} from '../../../server/test/support/api-user';
import type {Platform} from '../../src';
import {Device, serverView} from './device';

export {serverForFile} from '../../../server/test/support/test-server';
export {Device, serverView};

/** A signed-in device that is removed after the test. */
export async function deviceOf(user: ApiUser, parts: Partial<Platform> = {}) {
  const device = await Device.of(user, parts);
  onTestFinished(() => device.remove());
  return device;
}

/** A shop with one customer and a T-shirt in two sizes, and its owner's device. */
export async function shopOn(server, {stockQty = 10, ...parts} = {}) {
  const api: ApiUser = await server.owner();
  const contact = await api.addContact({phone: '0212 111'});
  const product = await api.addProduct({stockQty});
  const [small, medium] = product.variants;
  const device = await deviceOf(api, parts);
  const draft = (qty: number, variantId = small.id) =>
    device.run('createOrder', {
      kind: 'sales',
      contactId: contact.id,
      lines: [{variantId, qty}],
    });
  return {api, contact, product, small, medium, device, draft};
}

export async function expectSettled(device: Device, api: ApiUser) {
  await device.sync();
  expect(await device.outline()).toEqual([]);
  expect(await device.view()).toEqual(await serverView(api));
}

/** For what happens in the background; generous, since it is only reached on failure. */
export const eventually = <T>(read: () => T) =>
  expect.poll(read, {timeout: 30_000, interval: 20});

export async function firstConflict(device) {
  const [change] = await device.queue();
  return {id: change.id, ...(await device.store.outbox.conflictOf(change))};
}

export async function keepMine(device) {
  const conflict = await firstConflict(device);
  await device.store.outbox.keepMine(conflict.id, conflict);
}

export async function takeTheirs(device) {
  const conflict = await firstConflict(device);
  await device.store.outbox.takeTheirs(conflict.id, conflict);
}
