import {
  KINDS,
  upgraded,
  type AnyRecord,
  type Collection,
  type Kind,
} from '@erp/domain';
import type {QueryExecutorProvider} from 'kysely';
import {selectRows} from './statement';
import {TABLE_OF, type RecordRow} from './tables';
import type {StoredChange} from './write-queries';

/** Few enough that orders of 1,000 lines fit in a small heap. */
const RECORDS_AT_ONCE = 100;

/** A record that may have been stored by an earlier release, in today's form. */
export function parseUpgraded(collection: Collection, json: string): AnyRecord {
  return upgraded(KINDS[collection] as Kind<AnyRecord>, JSON.parse(json));
}

/** Every record of a workspace's collection, upgraded, as pages of changes that store them afresh. */
export async function forStoredRecords(
  db: QueryExecutorProvider,
  workspaceId: string,
  collection: Collection,
  store: (changes: StoredChange[]) => Promise<void>,
): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const rows: RecordRow[] = await selectRows(
      db,
      `select id, seq, data from ${TABLE_OF[collection]}
        where workspace_id = ? and id > ? and data is not null
        order by id limit ${RECORDS_AT_ONCE}`,
      [workspaceId, after],
    );
    after = rows.at(-1)?.id;
    if (rows.length > 0) {
      await store(
        rows.map(({id, seq, data}) => {
          const record = parseUpgraded(collection, data as string);
          return {collection, id, seq, record, before: null} as StoredChange;
        }),
      );
    }
  }
}
