import {sortBy} from 'es-toolkit';
import {expect} from 'vitest';
import {Random} from '../../../../bench/support/random';
import {checkBooks} from '../../../server/src/operations/check';
import type {TestServer} from '../../../server/test/support/test-server';
import {Device, serverView} from '../support/device';
import {
  expectCountsToHold,
  expectEachOnce,
  expectOverridesToBeSeen,
  expectReservationsToAddUp,
  expectStockToAddUp,
} from './checks';
import {World} from './world';
import {expectReturnsOnce} from './returns';

const STEPS = 120;
const FAULTS = ['lost', 'replyLost', 'replyLost', 'repeated'] as const;

/** Runs one seed, and throws if anything was lost, doubled or left different. */
export async function simulate(
  server: TestServer,
  seed: number,
  {idempotency = true} = {},
) {
  const random = new Random(seed);
  const api = await server.owner();
  const contact = await api.addContact();
  const {variants} = await api.addProduct({stockQty: 6});
  await api.addInvoice({
    contactId: contact.id,
    lines: [{variantId: variants[0].id, qty: 1}],
  });
  const paid = await api.addInvoice({
    contactId: contact.id,
    lines: [{variantId: variants[1].id, qty: 2}],
  });
  await api.post(`/invoices/${paid.id}/payments`, {
    amount: paid.grandTotal,
    method: 'cash',
  });
  const users = [
    api,
    await api.addMember('sales'),
    await api.addMember('purchasing'),
  ];
  const start = await serverView(api);
  const devices: Device[] = [];
  try {
    for (const user of users) {
      const device = await Device.of(user);
      devices.push(device);
      device.api.sendsIdempotencyKeys = idempotency;
      device.api.pageLimit = random.pick([3, 10, null]);
      device.api.fateOf = ({url}) =>
        !url.includes('/auth/') && random.chance(0.12)
          ? random.pick(FAULTS)
          : 'delivered';
    }
    const world = new World(random, server, api, devices);
    for (let step = 0; step < STEPS; step++) await world.step();
    await world.heal();

    const end = await serverView(api);
    const movements = await api.list('stock-movements');
    const aside = new Set<string>();
    for (const device of devices) {
      expect(await device.view()).toEqual(end);
      const queue = await device.queue();
      const refused = queue
        .filter(each => each.state === 'refused')
        .map(each => each.id);
      for (const {id, state, waitsFor = []} of queue) {
        const isInSight =
          state === 'refused' || waitsFor.some(each => refused.includes(each));
        expect(isInSight, `a ${state} change is under Needs attention`).toBe(
          true,
        );
        aside.add(id);
      }
    }
    expectReservationsToAddUp(end as never);
    expectStockToAddUp(end as never, movements);
    expectCountsToHold(end as never, movements);
    const order = [...world.taken];
    const commands = sortBy(
      [...world.commands.values()],
      [({id}) => order.indexOf(id)],
    );
    const isWithheld = (id: string) =>
      aside.has(id) || world.dropped.has(id) || world.wasDoneByAnother(id);
    expectEachOnce(commands, isWithheld, start, end, movements);
    expectOverridesToBeSeen(end as never, commands);
    const returns = expectReturnsOnce(
      end as never,
      commands.filter(({id}) => world.taken.has(id)),
    );
    expect((await checkBooks(server.platform.database)).faults).toEqual([]);
    return {
      returns,
      checkedChoices: world.checkedChoices,
      commands: world.commands.size,
      aside: aside.size,
      dropped: world.dropped.size,
    };
  } finally {
    await Promise.all(devices.map(device => device.remove()));
  }
}
