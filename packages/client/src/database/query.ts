import type {Collection, RecordReader} from '@erp/domain';
import type {Kysely} from 'kysely';
import type {DeviceTables} from './tables';

/** What a query reads: the server's records with the pending changes on top. */
export interface Reader {
  /**
   * The file holds one workspace, and every `workspace_id` is empty. A query says so
   * only to use an index that starts with it. A deleted record leaves a row of nulls.
   */
  db: Kysely<DeviceTables>;
  records: RecordReader;
}

export interface LocalQuery<Args, Result> {
  /** Unique among all queries. */
  name: string;
  /** It runs again when one of these changes. */
  reads: ReadonlyArray<Collection | 'queue'>;
  run(reader: Reader, args: Args): Promise<Result>;
}

export interface Page {
  limit: number;
  offset: number;
}

export type PagedQuery<Args, Item> = LocalQuery<Args & Page, Item[]>;

export function defineQuery<Args, Result>(
  query: LocalQuery<Args, Result>,
): LocalQuery<Args, Result> {
  return query;
}
