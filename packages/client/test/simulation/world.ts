import {differenceBy} from 'es-toolkit';
import {expect} from 'vitest';
import {Random} from '../../../../bench/support/random';
import type {TestServer} from '../../../server/test/support/test-server';
import {isFailure, type PendingChange} from '../../src';
import {readQueue} from '../../src/queue/queue-table';
import {Device, Killed, serverView} from '../support/device';
import {
  expectEachOnce,
  expectReservationsToAddUp,
  expectStockToAddUp,
} from './checks';
import {randomCommand} from './commands';

const STEPS = 150;
const FAULTS = ['lost', 'replyLost', 'replyLost', 'repeated'] as const;

/** Three people in one shop, on a bad network. */
class World {
  /** Every command that a device accepted, by its id in the queue. */
  readonly commands = new Map<string, PendingChange>();
  /** Those that their user chose to drop. */
  readonly dropped = new Set<string>();

  constructor(
    readonly random: Random,
    readonly server: TestServer,
    readonly devices: Device[],
  ) {}

  async step() {
    const {random} = this;
    const device = random.pick(this.devices);
    const dice = random.between(1, 100);
    if (dice <= 58) await this.command(device);
    else if (dice <= 74) await this.sync(device);
    else if (dice <= 79) await this.commandDuringSync(device);
    else if (dice <= 84) device.api.setOffline(random.chance(0.5));
    else if (dice <= 93) await this.decide(device);
    else if (dice <= 97) await this.killDuringSync(device);
    else if (dice <= 99) device.api.expireTokens();
    else if (random.chance(0.3)) await this.server.restart();
  }

  private async command(device: Device) {
    const [name, input] = randomCommand(await device.view(), this.random);
    const refused = await device.store.outbox.refused();
    try {
      await device.run(name, input as never);
    } catch (error) {
      if (isFailure(error)) return;
      throw error;
    }
    for (const change of await readQueue(device.store.local))
      this.commands.set(change.id, change);
    // Taking a refused step anew replaces it.
    for (const {id} of differenceBy(refused, await device.queue(), c => c.id))
      this.dropped.add(id);
  }

  /** The command lands while a request is in the air. */
  private async commandDuringSync(device: Device) {
    const {api} = device;
    const request = api.request;
    api.request = async each => {
      api.request = request;
      const reply = api.request(each);
      reply.catch(() => {});
      await this.command(device);
      return reply;
    };
    await this.sync(device);
    api.request = request;
  }

  private async sync(device: Device) {
    try {
      await device.sync();
    } catch (error) {
      if (error instanceof Killed || isFailure(error, 'OFFLINE')) return;
      throw error;
    }
    expectReservationsToAddUp(await device.view());
  }

  private async killDuringSync(device: Device) {
    device.writesUntilKilled = this.random.between(0, 4);
    await this.sync(device);
    await device.restart();
  }

  private async decide(device: Device) {
    const {outbox} = device.store;
    const before = await device.queue();
    const [change] = await outbox.refused();
    if (!change) return;
    const {id, refusal} = change;
    const conflict =
      refusal!.code === 'VERSION_CONFLICT' && (await outbox.conflictOf(change));
    const insists = this.random.chance(0.6);
    if (conflict)
      await (insists
        ? outbox.keepMine(id, conflict.current)
        : outbox.takeTheirs(id));
    else if (insists)
      await outbox.retry(
        id,
        refusal!.canOverride ? {override: true} : undefined,
      );
    else await outbox.discard(id);
    for (const gone of differenceBy(before, await device.queue(), c => c.id))
      this.dropped.add(gone.id);
  }

  async heal() {
    for (const {api} of this.devices) {
      api.setOffline(false);
      api.fateOf = () => 'delivered';
    }
    // The first round may meet a socket from before a restart, and the last only listens.
    for (const device of this.devices) await this.sync(device);
    for (const device of [...this.devices, ...this.devices])
      await device.sync();
  }
}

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
    const world = new World(random, server, devices);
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
    const isWithheld = (id: string) => aside.has(id) || world.dropped.has(id);
    expectEachOnce(
      [...world.commands.values()],
      isWithheld,
      start,
      end,
      movements,
    );
    return {
      commands: world.commands.size,
      aside: aside.size,
      dropped: world.dropped.size,
    };
  } finally {
    await Promise.all(devices.map(device => device.remove()));
  }
}
