import type {
  AnyRecord,
  Change,
  Collection,
  Lookup,
  RecordOf,
  RecordReader,
} from '@erp/domain';
import {LRUCache} from 'lru-cache';

/** These change seldom and are small, so even their absence is worth remembering. */
const SETTLED: Collection[] = [
  'memberships',
  'integrations',
  'eInvoiceProfiles',
];

/** Each line counts as a record of its own. */
export function sizeOf(record: AnyRecord): number {
  return 1 + ('lines' in record ? record.lines.length : 0);
}

interface Entry {
  collection: Collection;
  record: AnyRecord;
}

/**
 * What recent writes of one workspace read and wrote. A batch is stored only if,
 * under the write lock, `seq` is the workspace's own, so none rests on a stale record.
 */
export class RecordCache {
  /** By id alone, which saves building a key; another collection's record is a miss. */
  private readonly records = new LRUCache<string, Entry>({
    maxSize: 2000,
    sizeCalculation: ({record}) => sizeOf(record),
  });
  private readonly settled = new Map<string, AnyRecord[]>();

  constructor(public seq: number) {}

  over(stored: RecordReader): RecordReader {
    return {
      kinds: stored.kinds,
      get: (collection, ids) =>
        SETTLED.includes(collection)
          ? this.remembered(`${collection}:id:${ids}`, () =>
              stored.get(collection, ids),
            )
          : this.get(stored, collection, ids),
      find: <Name extends Collection>(
        collection: Name,
        lookup: Lookup<Name>,
        keys: readonly string[],
      ) =>
        SETTLED.includes(collection)
          ? this.remembered(`${collection}:${lookup}:${keys}`, () =>
              stored.find(collection, lookup, keys),
            )
          : stored.find(collection, lookup, keys),
      keysInUse: stored.keysInUse.bind(stored),
    };
  }

  advance(seq: number, changes: Change[]): void {
    this.seq = seq;
    for (const {collection, id, record} of changes) {
      if (SETTLED.includes(collection)) {
        this.settled.clear();
      } else if (collection !== 'movements') {
        this.records.set(id, record ? {collection, record} : undefined);
      }
    }
  }

  private async get<Name extends Collection>(
    stored: RecordReader,
    collection: Name,
    ids: readonly string[],
  ): Promise<Array<RecordOf<Name>>> {
    const found: Array<RecordOf<Name>> = [];
    const missing: string[] = [];
    for (const id of ids) {
      const entry = this.records.get(id);
      if (entry?.collection === collection) {
        found.push(entry.record as RecordOf<Name>);
      } else {
        missing.push(id);
      }
    }
    if (missing.length > 0) {
      for (const record of await stored.get(collection, missing)) {
        this.records.set(record.id, {collection, record});
        found.push(record);
      }
    }
    return found;
  }

  private async remembered<Item extends AnyRecord>(
    question: string,
    ask: () => Promise<Item[]>,
  ): Promise<Item[]> {
    const answer = this.settled.get(question) ?? (await ask());
    this.settled.set(question, answer);
    return answer as Item[];
  }
}
