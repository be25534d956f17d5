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

const MOST_EMPTY_RANGES = 2000;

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
  /** Every invoice asks for its contact's credit, and most contacts have none. */
  private readonly emptyRanges = new Map<Collection, Set<string>>();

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
      startingWith: async (collection, lookup, prefix, limit) => {
        const question = `${lookup}:${prefix}`;
        if (this.emptyRanges.get(collection)?.has(question)) {
          return [];
        }
        const found = await stored.startingWith(
          collection,
          lookup,
          prefix,
          limit,
        );
        if (found.length === 0) {
          this.noteEmpty(collection, question);
        }
        return found;
      },
      keysInUse: stored.keysInUse.bind(stored),
    };
  }

  advance(seq: number, changes: Change[]): void {
    this.seq = seq;
    for (const {collection, id, record} of changes) {
      this.emptyRanges.delete(collection);
      if (SETTLED.includes(collection)) {
        this.settled.clear();
      } else if (collection !== 'movements') {
        this.records.set(id, record ? {collection, record} : undefined);
      }
    }
  }

  private noteEmpty(collection: Collection, question: string): void {
    const known = this.emptyRanges.get(collection);
    const kept =
      known && known.size < MOST_EMPTY_RANGES ? known : new Set<string>();
    this.emptyRanges.set(collection, kept.add(question));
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
