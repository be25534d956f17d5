import {accepting} from '@erp/domain';
import {differenceBy, isEqual} from 'es-toolkit';
import {expect} from 'vitest';
import type {Random} from '../../../../bench/support/random';
import type {ApiUser} from '../../../server/test/support/api-user';
import type {TestServer} from '../../../server/test/support/test-server';
import {isEdit, isFailure, type PendingChange} from '../../src';
import {readQueue} from '../../src/queue/queue-table';
import {Killed, type Device} from '../support/device';
import {expectAccountsToAddUp, expectReservationsToAddUp} from './checks';
import {
  anyCorrections,
  comparable,
  isTypedWork,
  promisedByKeepMine,
} from './choices';
import {commandsOnOneRecord, randomCommand} from './commands';

const STEPS_IN = {
  sellOrder: ['confirmOrder', 'shipOrder'],
  shipAndInvoice: ['shipOrder', 'createInvoice'],
  billOrder: ['createInvoice'],
};

/** Three people in one shop, on a bad network. */
export class World {
  /** Every command that a device accepted, by its id in the queue. */
  readonly commands = new Map<string, PendingChange>();
  /** Those that their user chose to drop. */
  readonly dropped = new Set<string>();
  /** The keys that the server said yes to, in that order, whether or not the device heard it. */
  readonly taken = new Set<string>();
  checkedChoices = 0;

  constructor(
    readonly random: Random,
    readonly server: TestServer,
    readonly api: ApiUser,
    readonly devices: Device[],
  ) {
    for (const device of devices)
      device.api.onReply = async ({headers}, {status}) => {
        const key = headers['idempotency-key'];
        if (!key || status >= 300 || this.taken.has(key)) return;
        // A rebase may have rewritten it since it was queued.
        await this.noteQueue(device);
        this.taken.add(key);
      };
  }

  private async noteQueue(device: Device) {
    for (const change of await readQueue(device.store.local))
      this.commands.set(change.id, change);
  }

  /** A command may go unasked only if another has done the same to its record. */
  wasDoneByAnother(id: string) {
    const {command, entityId} = this.commands.get(id)!;
    const others = [...this.taken].map(key => this.commands.get(key)!);
    return (
      !this.taken.has(id) &&
      !['adjustStock', 'recordPayment'].includes(command) &&
      others.some(
        each =>
          each.entityId === entityId &&
          (each.command === command ||
            STEPS_IN[each.command]?.includes(command)),
      )
    );
  }

  async step() {
    const {random} = this;
    const device = random.pick(this.devices);
    const dice = random.between(1, 100);
    if (dice <= 4) await this.clash(device);
    else if (dice <= 58) await this.command(device);
    else if (dice <= 74) await this.sync(device);
    else if (dice <= 79) await this.commandDuringSync(device);
    else if (dice <= 84) device.api.setOffline(random.chance(0.5));
    else if (dice <= 93) await this.decide(device);
    else if (dice <= 97) await this.killDuringSync(device);
    else if (dice <= 99) device.api.expireTokens();
    else if (random.chance(0.3)) await this.server.restart();
  }

  private async command(device: Device, make = randomCommand) {
    const [name, input] = make(await device.view(), this.random);
    const refused = await device.store.outbox.refused();
    try {
      await device.run(name, input as never).catch(error => {
        if (!error.canOverride || this.random.chance(0.4)) throw error;
        return device.run(name, {
          ...(input as object),
          ...accepting(error.shortages),
        } as never);
      });
    } catch (error) {
      if (isFailure(error)) return;
      throw error;
    }
    await this.noteQueue(device);
    // Taking a refused step anew replaces it.
    for (const {id} of differenceBy(refused, await device.queue(), c => c.id))
      this.dropped.add(id);
  }

  /** Two people work on one record at once, and the later one to sync decides. */
  private async clash(device: Device) {
    const {random} = this;
    const both = [
      random.pick(this.devices.filter(each => each !== device)),
      device,
    ];
    for (const each of both) await this.sync(each);
    const make = commandsOnOneRecord(await device.view(), random);
    for (const each of both) {
      for (let left = random.between(1, 3); left > 0; left--)
        await this.command(each, make);
      await this.sync(each);
    }
    await this.decide(device);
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
    await expectAccountsToAddUp(device);
  }

  private async killDuringSync(device: Device) {
    device.writesUntilKilled = this.random.between(0, 4);
    await this.sync(device);
    await device.restart();
  }

  private async decide(device: Device) {
    const {outbox} = device.store;
    const refused = await outbox.refused();
    if (refused.length === 0) return;
    const change = this.random.pick(refused);
    const remedies = await outbox.remediesFor(change);
    const insists = this.random.chance(0.75);
    if (remedies.situation === 'conflict')
      return this.compare(device, change, insists);

    const contact = (await device.all('contacts')).find(each => !each.archived);
    const wayOut =
      remedies.situation === 'deleted'
        ? remedies.canRecreate
        : anyCorrections(
            change,
            remedies,
            contact?.id ?? change.id,
            this.random,
          );
    // What it lacked may be back by now, so that Retry is all it needs.
    if (isTypedWork(change) && change.refusal!.code !== 'NOT_FOUND')
      expect(wayOut, `a way out of "${change.refusal!.message}"`).toBeTruthy();
    await this.choose(device, () => {
      if (!insists) return outbox.discard(change.id);
      return wayOut === true
        ? outbox.recreate(change.id)
        : outbox.retry(change.id, wayOut || undefined);
    });
  }

  private async choose(device: Device, choice: () => Promise<unknown>) {
    const before = await device.queue();
    await choice();
    await this.noteQueue(device);
    for (const gone of differenceBy(before, await device.queue(), c => c.id))
      this.dropped.add(gone.id);
  }

  /** Where nothing else touches the record meanwhile, the server must then hold what the sheet showed. */
  private async compare(
    device: Device,
    change: PendingChange,
    keepsMine: boolean,
  ) {
    const {outbox} = device.store;
    const {id, entity, entityId} = change;
    const conflict = (await outbox.conflictOf(change))!;
    const shown = [change, ...conflict.later] as PendingChange[];
    const stored = async () => {
      const reply = await this.api.fetch('GET', `/${entity}/${entityId}`);
      return reply.ok && comparable(entity, await reply.json());
    };
    await this.choose(device, async () => {
      if (!keepsMine) return outbox.takeTheirs(id, conflict);
      await outbox
        .keepRest(conflict)
        .catch(error => expect(error.code).toBe('INVALID'));
      return outbox.keepMine(id, conflict);
    });
    const theirs = comparable(entity, conflict.current);
    if (
      !shown.every(each => isEdit(each.command)) ||
      !isEqual(await stored(), theirs)
    )
      return;

    const known = this.taken.size;
    await this.sync(device);
    const sent = [...this.taken]
      .slice(known)
      .map(key => this.commands.get(key)!);
    const besides = [
      ...differenceBy(sent, shown, each => each.id),
      ...(await device.queue()),
    ];
    if (besides.some(each => each.entityId === entityId)) return;
    expect(await stored(), 'what the sheet showed').toEqual(
      keepsMine ? promisedByKeepMine(conflict) : theirs,
    );
    this.checkedChoices++;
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
