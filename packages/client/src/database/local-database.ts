import {
  DEVICE_COLLECTIONS,
  NO_RECORDS,
  type Change,
  type Collection,
} from '@erp/domain';
import {
  declaredLayouts,
  forStoredRecords,
  layoutChanges,
  LINKS_OF,
  NewerDataError,
  SqlRecords,
  TABLE_OF,
  writeQueries,
} from '@erp/store';
import {uniq} from 'es-toolkit';
import type {Kysely} from 'kysely';
import {AREAS} from '../areas/tables';
import {deviceFailure} from '../failure';
import {Signal} from '../observable';
import type {DeviceDatabase, Platform, Statement, Tabs} from '../platform';
import {kyselyOver} from './kysely';
import {migrate} from './migrations';
import type {Reader} from './query';
import {plain} from './statements';
import type {DeviceTables} from './tables';

/** What a write has changed: collections, or the queue. */
export type Topic = Collection | 'queue';

export interface Write {
  /** Empties the records first. */
  wipe?: boolean;
  changes?: Change[];
  statements?: Statement[];
  changesQueue?: boolean;
  /** The server can send it again, so it need not be on disk at once. */
  canWait?: boolean;
}

/** Every row's `workspace_id`. The real one would double the size of most indexes. */
const ONLY_WORKSPACE = '';

const RECORD_TABLES = [
  ...DEVICE_COLLECTIONS.flatMap(collection => [
    TABLE_OF[collection],
    ...LINKS_OF[collection].map(link => link.table),
  ]),
  ...AREAS.flatMap(area => area.tables),
];

/** One workspace's file on this device. */
export class LocalDatabase implements Reader {
  readonly db: Kysely<DeviceTables>;
  readonly records: SqlRecords;
  /** Fires after each write, in this tab or another. */
  readonly changed = new Signal<Topic[]>();
  private readonly stopListening: () => void;

  private constructor(
    private readonly file: DeviceDatabase,
    private readonly tabs: Tabs,
    readonly name: string,
  ) {
    this.db = kyselyOver(statement => file.query(statement));
    this.records = new SqlRecords(this.db, ONLY_WORKSPACE);
    this.stopListening = tabs.listen(name, topics =>
      this.changed.emit(topics as Topic[]),
    );
  }

  static async open(
    {databases, tabs, language}: Platform,
    name: string,
  ): Promise<LocalDatabase> {
    const file = await databases.open(name);
    const local = new LocalDatabase(file, tabs, name);
    try {
      await local.exclusively(() => local.bringUpToDate());
    } catch (error) {
      await local.close();
      throw error instanceof NewerDataError
        ? deviceFailure('NEWER_DATA', language())
        : error;
    }
    return local;
  }

  /** If the app is killed meanwhile, the next start takes up the collection that it was in. */
  private async bringUpToDate(): Promise<void> {
    const {db} = this;
    const storeAgain = async (collection: Collection): Promise<void> => {
      await forStoredRecords(db, ONLY_WORKSPACE, collection, changes =>
        this.store({changes, canWait: true}),
      );
      const done = db
        .deleteFrom('due_refills')
        .where('collection', '=', collection);
      await this.store({statements: [done.compile()]});
    };
    await migrate(this.file);
    const changes = await layoutChanges(
      db,
      'sqlite',
      declaredLayouts('device'),
    );
    if (changes.length > 0) {
      // Kept answers have the earlier release's form.
      const start = [
        plain('delete from answers'),
        ...changes.flatMap(each => each.start),
      ];
      await this.store({statements: start});
      for (const {collection} of changes.filter(each => each.needsRewrite)) {
        await storeAgain(collection);
      }
      await this.store({statements: changes.flatMap(each => each.finish)});
    }
    for (const due of await db
      .selectFrom('due_refills')
      .selectAll()
      .execute()) {
      await storeAgain(due.collection);
    }
  }

  get isDurable(): boolean {
    return this.file.isDurable;
  }

  /** Whatever reads in order to write does both in here. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.tabs.lock(`write ${this.name}`, work);
  }

  /** Stores records, their areas' rows and other statements, all or nothing. */
  async write(write: Write): Promise<void> {
    const {wipe = false, changes = []} = write;
    await this.store(write);
    const topics: Topic[] = [
      ...(wipe ? DEVICE_COLLECTIONS : uniq(changes.map(c => c.collection))),
      ...(write.changesQueue ? ['queue' as const] : []),
    ];
    if (topics.length > 0) {
      this.changed.emit(topics);
      this.tabs.announce(this.name, topics);
    }
  }

  private async store(write: Write): Promise<void> {
    const {wipe = false, changes = [], statements = []} = write;
    const stored = wipe ? NO_RECORDS : this.records;
    const following = await Promise.all(
      AREAS.map(async area => area.follow(changes, stored)),
    );
    const all = [
      ...(wipe ? RECORD_TABLES : []).map(name => plain(`delete from ${name}`)),
      ...writeQueries(this.db, ONLY_WORKSPACE, changes),
      ...following.flatMap(each => [...each]),
      ...statements,
    ];
    await this.file.batch(
      all.map(({sql, parameters}) => ({sql, parameters})),
      write.canWait,
    );
  }

  close(): Promise<void> {
    this.stopListening();
    return this.exclusively(() => this.file.close());
  }
}
