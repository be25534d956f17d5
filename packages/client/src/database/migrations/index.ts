import type {Collection} from '@erp/domain';
import {NewerDataError} from '@erp/store';
import type {DeviceDatabase} from '../../platform';
import {plain} from '../statements';
import * as first from './001-first';
import * as smallerIndexes from './002-smaller-indexes';
import * as coveringIndexes from './003-covering-indexes';
import * as recordLayouts from './004-record-layouts';
import * as unfinishedWork from './005-unfinished-work';
import * as variantFigures from './006-variant-figures';
import * as listSums from './007-list-sums';
import * as serverClock from './008-server-clock';
import * as images from './009-images';
import * as readiness from './010-readiness';

export interface Migration {
  statements(): Promise<string[]>;
  /** The areas then follow every record of these again, to fill the tables that it changed. */
  refills?: Collection[];
}

/** For the device's own tables. A released migration never changes, and none may drop `pending_changes`. */
export const MIGRATIONS: Migration[] = [
  first,
  smallerIndexes,
  coveringIndexes,
  recordLayouts,
  unfinishedWork,
  variantFigures,
  listSums,
  serverClock,
  images,
  readiness,
];

/** Each migration is one batch with its number, so it is never half applied. */
export async function migrate(
  database: DeviceDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await database.query(plain('pragma user_version'));
  const applied = (row as {user_version: number}).user_version;
  if (applied > migrations.length) {
    throw new NewerDataError(`it has had ${applied} migrations`);
  }
  for (const [index, {statements, refills = []}] of migrations.entries()) {
    if (index >= applied) {
      const texts = [
        ...(await statements()),
        ...refills.map(
          name => `insert or ignore into due_refills values ('${name}')`,
        ),
        `pragma user_version = ${index + 1}`,
      ];
      await database.batch(texts.map(plain));
    }
  }
}
