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
const SETTLED: Collection[] = ['integrations', 'eInvoiceProfiles'];

/**
 * What recent writes of one workspace read and wrote. It is used only under
 * the write lock, and only while `seq` is the workspace's own, so it is never stale.
 */
export class RecordCache {
  private readonly records = new LRUCache<string, AnyRecord>({
    maxSize: 2000,
    sizeCalculation: record =>
      1 + ('lines' in record ? record.lines.length : 0),
  });
  private readonly settled = new Map<string, AnyRecord[]>();

  constructor(public seq: number) {}

  over(stored: RecordReader): RecordReader {
    return {
      get: (collection, ids) =>
        this.remembered(collection, `id:${ids}`, () =>
          this.get(stored, collection, ids),
        ),
      find: <Name extends Collection>(
        collection: Name,
        lookup: Lookup<Name>,
        keys: readonly string[],
      ) =>
        this.remembered(collection, `${lookup}:${keys}`, () =>
          stored.find(collection, lookup, keys),
        ),
      keysInUse: stored.keysInUse.bind(stored),
    };
  }

  advance(seq: number, changes: Change[]): void {
    this.seq = seq;
    for (const {collection, id, record} of changes) {
      if (SETTLED.includes(collection)) {
        this.settled.clear();
      }
      if (collection !== 'movements') {
        this.records.set(`${collection}:${id}`, record ?? undefined);
      }
    }
  }

  private async get<Name extends Collection>(
    stored: RecordReader,
    collection: Name,
    ids: readonly string[],
  ): Promise<Array<RecordOf<Name>>> {
    const found: Array<RecordOf<Name>> = [];
    const missing = ids.filter(id => {
      const record = this.records.get(`${collection}:${id}`);
      return !(record && found.push(record as RecordOf<Name>));
    });
    for (const record of await stored.get(collection, missing)) {
      this.records.set(`${collection}:${record.id}`, record);
      found.push(record);
    }
    return found;
  }

  private async remembered<Name extends Collection>(
    collection: Name,
    question: string,
    ask: () => Promise<Array<RecordOf<Name>>>,
  ): Promise<Array<RecordOf<Name>>> {
    if (!SETTLED.includes(collection)) {
      return ask();
    }
    const key = `${collection}:${question}`;
    const answer = this.settled.get(key) ?? (await ask());
    this.settled.set(key, answer);
    return answer as Array<RecordOf<Name>>;
  }
}
