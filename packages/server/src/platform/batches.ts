import type {Collection, RecordOf, RecordReader} from '@erp/domain';
import {chunk, keyBy} from 'es-toolkit';
import {takingTurns} from './turns';

/** With 1,000 lines each, a hundred documents still fit in memory. */
const RECORDS_PER_BATCH = 100;

/** Reads many records a few at a time, in the order given, and lets other requests in between. */
export async function* inBatches<Name extends Collection>(
  records: RecordReader,
  collection: Name,
  wanted: ReadonlyArray<{id: string}>,
): AsyncGenerator<Array<RecordOf<Name>>> {
  const letOthersIn = takingTurns();
  for (const some of chunk(wanted, RECORDS_PER_BATCH)) {
    const ids = some.map(({id}) => id);
    const found = keyBy(
      await records.get(collection, ids),
      ({id}): string => id,
    );
    yield ids.flatMap(id => found[id] ?? []);
    await letOthersIn();
  }
}
