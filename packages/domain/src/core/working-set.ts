import {compact, sortBy, uniq} from 'es-toolkit';
import {lookupKeys} from './kind';
import type {
  AnyRecord,
  Change,
  Collection,
  Kinds,
  Lookup,
  RecordOf,
  RecordReader,
  RecordState,
} from './records';

interface LookupIndex {
  keysOf: (record: AnyRecord) => string[];
  /** Keys that the base has been asked for. */
  asked: Set<string>;
  /** Ids that have had each key; `find` checks that they still do. Most keys have one, which needs no set. */
  candidates: Map<string, [string] | Set<string>>;
}

class CollectionCache {
  readonly stored = new Map<string, AnyRecord | null>();
  readonly changed = new Map<string, AnyRecord | null>();
  readonly indexes = new Map<string, LookupIndex>();

  current(id: string): AnyRecord | null | undefined {
    const record = this.changed.get(id);
    return record === undefined ? this.stored.get(id) : record;
  }

  existing(ids: readonly string[]): AnyRecord[] {
    return compact(ids.map(id => this.current(id)));
  }
}

function addToIndex(index: LookupIndex, record: AnyRecord | null): void {
  for (const key of record ? index.keysOf(record) : []) {
    const {id} = record as AnyRecord;
    const ids = index.candidates.get(key);
    if (ids instanceof Set) {
      ids.add(id);
    } else if (ids?.[0] !== id) {
      index.candidates.set(key, ids ? new Set([...ids, id]) : [id]);
    }
  }
}

/**
 * Changes held in memory on top of stored records, which it reads only once.
 * A rule works on one of these, so a refusal is undone by dropping it.
 * Records are never mutated: a rule puts a changed copy.
 */
export class WorkingSet implements RecordReader {
  private readonly caches = new Map<Collection, CollectionCache>();

  constructor(private readonly base: RecordReader) {}

  get kinds(): Kinds {
    return this.base.kinds;
  }

  async get<Name extends Collection>(
    collection: Name,
    ids: readonly string[],
  ): Promise<Array<RecordOf<Name>>> {
    const cache = this.cacheOf(collection);
    const wanted = ids.length > 1 ? uniq(ids) : ids;
    const unread = wanted.filter(id => cache.current(id) === undefined);
    if (unread.length > 0) {
      const records = await this.base.get(collection, unread);
      unread.forEach(id => cache.stored.set(id, null));
      records.forEach(record => cache.stored.set(record.id, record));
    }
    return cache.existing(wanted) as Array<RecordOf<Name>>;
  }

  async find<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
    keys: readonly string[],
  ): Promise<Array<RecordOf<Name>>> {
    const cache = this.cacheOf(collection);
    const index = this.index(collection, lookup);
    const wanted = new Set(keys);
    const unasked = [...wanted].filter(key => !index.asked.has(key));
    if (unasked.length > 0) {
      for (const record of await this.base.find(collection, lookup, unasked)) {
        cache.stored.set(record.id, record);
        addToIndex(index, record);
      }
      unasked.forEach(key => index.asked.add(key));
    }
    return cache
      .existing(
        uniq(keys.flatMap(key => [...(index.candidates.get(key) ?? [])])),
      )
      .filter(record =>
        index.keysOf(record).some(key => wanted.has(key)),
      ) as Array<RecordOf<Name>>;
  }

  async startingWith<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
    prefix: string,
    limit?: number,
  ): Promise<Array<RecordOf<Name>>> {
    const {stored, changed} = this.cacheOf(collection);
    let untouched: AnyRecord[];
    // Records that were changed here may have lost their place, so others must fill it.
    for (let asked = limit; ; asked *= 2) {
      const found = await this.base.startingWith(
        collection,
        lookup,
        prefix,
        asked,
      );
      found.forEach(record => stored.set(record.id, record));
      untouched = found.filter(record => !changed.has(record.id));
      if (!asked || found.length < asked || untouched.length >= (limit ?? 0)) {
        break;
      }
    }
    const keyed = [...untouched, ...compact([...changed.values()])].flatMap(
      each => {
        const record = each as RecordOf<Name>;
        const [key] = lookupKeys(this.kinds[collection], lookup, record);
        return key?.startsWith(prefix) ? {key, id: record.id, record} : [];
      },
    );
    return sortBy(keyed, ['key', 'id'])
      .slice(0, limit)
      .map(({record}) => record);
  }

  async keysInUse<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
    keys: readonly string[],
    exceptIds: readonly string[] = [],
  ): Promise<Set<string>> {
    const {changed} = this.cacheOf(collection);
    const used = await this.base.keysInUse(collection, lookup, keys, [
      ...exceptIds,
      ...changed.keys(),
    ]);
    const wanted = new Set(keys);
    const excepted = new Set(exceptIds);
    for (const record of changed.values()) {
      if (record && !excepted.has(record.id)) {
        lookupKeys(this.kinds[collection], lookup, record as RecordOf<Name>)
          .filter(key => wanted.has(key))
          .forEach(key => used.add(key));
      }
    }
    return used;
  }

  /** Stores a new record, or a changed copy of one that was read from here. */
  put<Name extends Collection>(
    collection: Name,
    record: RecordOf<Name>,
  ): RecordOf<Name> {
    this.set(collection, record.id, record);
    return record;
  }

  remove(collection: Collection, id: string): void {
    this.set(collection, id, null);
  }

  apply(states: readonly RecordState[]): void {
    for (const {collection, id, record} of states) {
      this.set(collection, id, record);
    }
  }

  changes(): Change[] {
    const changes: Change[] = [];
    this.caches.forEach(({changed, stored}, collection) =>
      changed.forEach((record, id) =>
        changes.push({
          collection,
          id,
          record,
          before: stored.get(id) ?? null,
        } as Change),
      ),
    );
    return changes;
  }

  private set(
    collection: Collection,
    id: string,
    record: AnyRecord | null,
  ): void {
    const cache = this.cacheOf(collection);
    cache.changed.set(id, record);
    cache.indexes.forEach(index => addToIndex(index, record));
  }

  private cacheOf(collection: Collection): CollectionCache {
    let cache = this.caches.get(collection);
    if (!cache) {
      cache = new CollectionCache();
      this.caches.set(collection, cache);
    }
    return cache;
  }

  private index<Name extends Collection>(
    collection: Name,
    lookup: Lookup<Name>,
  ): LookupIndex {
    const {indexes, changed} = this.cacheOf(collection);
    const known = indexes.get(lookup);
    if (known) {
      return known;
    }
    const index: LookupIndex = {
      keysOf: record =>
        lookupKeys(this.kinds[collection], lookup, record as RecordOf<Name>),
      asked: new Set(),
      candidates: new Map(),
    };
    changed.forEach(record => addToIndex(index, record));
    indexes.set(lookup, index);
    return index;
  }
}
