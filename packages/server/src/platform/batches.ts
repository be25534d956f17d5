import type {Collection, RecordOf, RecordReader} from '@erp/domain';
import {chunk, keyBy, sortBy} from 'es-toolkit';
import type {Db} from './database/tables';
import {takingTurns} from './turns';

/** With 1,000 lines each, a hundred documents still fit in memory. */
const RECORDS_PER_BATCH = 100;

/** Reads many records a few at a time, in the order given, and lets other requests in between. */
export async function* inBatches<Name extends Collection>(
  records: RecordReader,
  collection: Name,
  wanted: ReadonlyArray<{id: string}>,
  perBatch = RECORDS_PER_BATCH,
): AsyncGenerator<Array<RecordOf<Name>>> {
  const letOthersIn = takingTurns();
  for (const some of chunk(wanted, perBatch)) {
    const ids = some.map(({id}) => id);
    const found = keyBy(
      await records.get(collection, ids),
      ({id}): string => id,
    );
    yield ids.flatMap(id => found[id] ?? []);
    await letOthersIn();
  }
}

/** The records that are not archived, in the order of their keys. One whose key is null is left out. */
export async function liveInOrder<Name extends 'contacts' | 'products'>(
  reader: Db,
  {workspaceId, records}: {workspaceId: string; records: RecordReader},
  collection: Name,
  keyOf: (record: RecordOf<Name>) => string | null,
  perBatch?: number,
): Promise<Array<{id: string}>> {
  const table: 'contacts' | 'products' = collection;
  const live = await reader
    .selectFrom(table)
    .select('id')
    .where('workspace_id', '=', workspaceId)
    .where('archived', '=', 0)
    .execute();
  const keyed: Array<{id: string; key: string}> = [];
  for await (const some of inBatches(records, collection, live, perBatch)) {
    for (const record of some) {
      const key = keyOf(record);
      if (key !== null) {
        keyed.push({id: record.id, key});
      }
    }
  }
  return sortBy(keyed, ['key']).map(({id}) => ({id}));
}
