import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {DEVICE_COLLECTIONS, type Language} from '@erp/domain';
import {FakeApi, memoryKeystore, nodeDatabases, tabGroup} from '@erp/stand-ins';
import {parseRows, TABLE_OF} from '@erp/store';
import {noop, sortBy} from 'es-toolkit';
import type {ApiUser} from '../../../server/test/support/api-user';
import {Session, type Platform, type WorkspaceStore} from '../../src';
import {plain} from '../../src/database/statements';

export class Killed extends Error {}

/** The real client on files of its own. It syncs only when told to, unless `manualSync` is off. */
export class Device {
  readonly folder = fs.mkdtempSync(path.join(os.tmpdir(), 'erp-device-'));
  readonly api = new FakeApi();
  readonly keystore = memoryKeystore();
  readonly newTab = tabGroup();
  language: Language = 'en';
  /** After so many more writes the disk takes none, as if the app had been killed. */
  writesUntilKilled = Infinity;
  session!: Session;
  private sessions: Session[] = [];

  constructor(private readonly parts: Partial<Platform> = {}) {}

  /** Signed in, with everything that the server has. */
  static async of(user: ApiUser, parts: Partial<Platform> = {}) {
    const device = new Device(parts);
    await device.restart();
    await device.signIn(user);
    await device.sync();
    return device;
  }

  get store() {
    return this.session.state.get().store!;
  }

  get state() {
    return this.store.syncer.state.get();
  }

  run: WorkspaceStore['run'] = (...args) => this.store.run(...args);

  sync() {
    return this.store.syncer.catchUp();
  }

  queue() {
    return this.store.outbox.list();
  }

  /** Each unsent change as "command: state". */
  async outline() {
    return (await this.queue()).map(each => `${each.command}: ${each.state}`);
  }

  async signIn({serverUrl, email, password}: ApiUser) {
    await this.session.setServer(serverUrl);
    await this.session.login({email, password});
  }

  /** Another running copy of the app, on the same storage. */
  async openTab() {
    const session = new Session({
      api: this.api,
      databases: this.databases(),
      keystore: this.keystore,
      tabs: this.newTab(),
      network: {
        watch: listener => {
          listener(true);
          return () => {};
        },
      },
      language: () => this.language,
      manualSync: true,
      ...this.parts,
    });
    this.sessions.push(session);
    await session.start();
    return session;
  }

  private databases(): Platform['databases'] {
    const real = nodeDatabases(this.folder);
    const open = async (name: string) => {
      const file = await real.open(name);
      const batch = (statements, canWait) =>
        this.writesUntilKilled-- > 0
          ? file.batch(statements, canWait)
          : Promise.reject(new Killed());
      const close = async () => {
        // A killed app commits nothing on its way out.
        if (this.writesUntilKilled <= 0)
          await file.query(plain('rollback')).catch(noop);
        await file.close();
      };
      const query = statement => file.query(statement);
      return {isDurable: file.isDurable, query, batch, close};
    };
    return {...real, open};
  }

  /** Only what is on disk survives. */
  async restart() {
    await this.stop();
    this.writesUntilKilled = Infinity;
    this.session = await this.openTab();
  }

  async stop() {
    await Promise.all(this.sessions.splice(0).map(session => session.stop()));
  }

  async remove() {
    await this.stop();
    fs.rmSync(this.folder, {recursive: true, force: true});
  }

  async record(collection, id: string): Promise<any> {
    return (await this.store.local.records.get(collection, [id]))[0];
  }

  /** "on hand / reserved" */
  async stockOf({id}) {
    const {stockQty, reservedQty} = await this.record('variants', id);
    return `${stockQty} / ${reservedQty}`;
  }

  async all(collection): Promise<any[]> {
    const rows = await this.store.local.db
      .selectFrom(TABLE_OF[collection])
      .select('data')
      .orderBy('id')
      .execute();
    return parseRows(collection, rows as never);
  }

  /** Every record that the screens would show. */
  async view() {
    const view = {};
    for (const collection of DEVICE_COLLECTIONS)
      view[collection] = await this.all(collection);
    return view;
  }
}

/** Every record that a device should have, in the form of `Device.view`. */
export async function serverView(api: ApiUser) {
  const changes = [];
  let page = {hasMore: true, cursor: '', changes: []};
  while (page.hasMore) {
    page = await api.get(`/sync?updatedSince=${page.cursor}`);
    changes.push(...page.changes);
  }
  const live = sortBy(changes, ['id']).filter(change => change.record);
  return Object.fromEntries(
    DEVICE_COLLECTIONS.map(name => [
      name,
      live.filter(each => each.collection === name).map(each => each.record),
    ]),
  );
}
