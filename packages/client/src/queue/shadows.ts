import type {Change, RecordState} from '@erp/domain';
import {parseUpgraded} from '@erp/store';
import type {Reader} from '../database/query';
import {forRows} from '../database/statements';
import type {Statement} from '../platform';

/** Keeps each record's `before`, unless an earlier change has kept the server's. */
export function keepShadows(changes: Change[]): Statement[] {
  return forRows(
    changes.map(({collection, id, before}) => [
      collection,
      id,
      before && JSON.stringify(before),
    ]),
    values =>
      `insert or ignore into shadows (collection, id, data) values ${values}`,
  );
}

export async function readShadows({db}: Reader): Promise<RecordState[]> {
  const rows = await db.selectFrom('shadows').selectAll().execute();
  return rows.map(
    ({collection, id, data}) =>
      ({
        collection,
        id,
        record: data && parseUpgraded(collection, data),
      }) as RecordState,
  );
}

/** Whether a change that the server has not confirmed shows in the record. */
export async function hasShadow({db}: Reader, id: string): Promise<boolean> {
  const query = db.selectFrom('shadows').select('id').where('id', '=', id);
  return (await query.execute()).length > 0;
}
