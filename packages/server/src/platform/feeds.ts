import {field, type Collection, type RecordOf} from '@erp/domain';
import {parseRows} from '@erp/store';
import type {Db} from './database/tables';
import {firstPageOf, readChanges, type FeedRow} from './feed-rows';
import type {History} from './history';

const LONGEST_PAGE = 1000;

export const pageFields = {
  /** The `cursor` of an earlier answer. */
  updatedSince: field.text().nullable(),
  limit: field.wholeNumber(1, LONGEST_PAGE).default(LONGEST_PAGE),
};

export interface PageRequest {
  updatedSince?: string | null;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  deleted: string[];
  cursor: string;
  hasMore: boolean;
  /** The cursor was from before a restore, so this page starts afresh. */
  reset: boolean;
}

export interface FeedRows<Row> {
  rows: Row[];
  cursor: string;
  hasMore: boolean;
  reset: boolean;
}

/**
 * Lists in the order of change. Commits take their sequence numbers under the
 * workspace's lock, so following cursors never misses one.
 */
export class Feeds {
  constructor(
    private readonly reader: Db,
    private readonly history: History,
  ) {}

  /**
   * `read` gives the next `most` rows after `since`, in the order of `seq`. It may
   * stop one row after their `bytes` have filled a page.
   */
  async follow<Row extends {seq: number; bytes: number}>(
    workspaceId: string,
    {updatedSince, limit}: PageRequest,
    read: (since: number, most: number) => Promise<Row[]>,
  ): Promise<FeedRows<Row>> {
    const {
      seq: asked,
      headSeq,
      era,
    } = await this.history.locate(workspaceId, updatedSince, 'updatedSince');
    const reset = asked === null;
    const found = await read(reset ? 0 : asked, limit + 1);
    const {rows, hasMore} = firstPageOf(found, limit);
    const seq = Math.max(rows.at(-1)?.seq ?? 0, hasMore ? 0 : headSeq);
    const cursor = await this.history.cursorAt(workspaceId, era, seq);
    return {rows, cursor, hasMore, reset};
  }

  async page<Name extends Collection>(
    workspaceId: string,
    collection: Name,
    request: PageRequest,
  ): Promise<Page<RecordOf<Name>>> {
    const feed = await this.follow(workspaceId, request, (since, most) =>
      readChanges(this.reader, workspaceId, [collection], {seq: since}, most),
    );
    return toPage(collection, feed);
  }
}

export function toPage<Name extends Collection>(
  collection: Name,
  {rows, cursor, hasMore, reset}: FeedRows<FeedRow>,
): Page<RecordOf<Name>> {
  const deleted = rows.filter(row => row.data === null).map(row => row.id);
  return {items: parseRows(collection, rows), deleted, cursor, hasMore, reset};
}
