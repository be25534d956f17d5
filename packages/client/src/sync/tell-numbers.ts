import {
  DEVICE_COLLECTIONS,
  NUMBER_PATHS,
  parseNumber,
  sightingOf,
  SIGHTINGS_AT_ONCE,
  WorkingSet,
  type NumberOnRecord,
  type Sighting,
} from '@erp/domain';
import {selectRows, TABLE_OF} from '@erp/store';
import {chunk, groupBy, orderBy} from 'es-toolkit';
import {isFailure} from '../failure';
import type {Link} from './link';

type Ends = Pick<Link, 'local' | 'remote'>;

/** Every number on the device, whatever kind of record has it: by series, the highest first. */
async function numbersHeld({local}: Ends): Promise<NumberOnRecord[][]> {
  const found: NumberOnRecord[][] = [];
  for (const collection of DEVICE_COLLECTIONS) {
    for (const path of NUMBER_PATHS) {
      found.push(
        await selectRows<NumberOnRecord>(
          local.db,
          `select ? as collection, id, json_extract(data, ?) as number
            from ${TABLE_OF[collection]} where json_type(data, ?) = 'text'`,
          [collection, path, path],
        ),
      );
    }
  }
  const placed = found.flat().flatMap(seen => {
    const place = parseNumber(seen.number);
    return place ? {seen, ...place} : [];
  });
  return Object.values(groupBy(placed, each => each.series)).map(series =>
    orderBy(series, ['count'], ['desc']).map(each => each.seen),
  );
}

/** Goes back through a series until the server has all that it is told of. */
async function tellSeries(
  {local, remote}: Ends,
  cursor: string,
  series: NumberOnRecord[],
): Promise<void> {
  for (const some of chunk(series, SIGHTINGS_AT_ONCE)) {
    const records = new WorkingSet(local.records);
    const sightings: Sighting[] = [];
    for (const seen of some) {
      sightings.push(await sightingOf(records, seen));
    }
    const {lacking} = await remote.call<{lacking: number}>(
      'POST',
      '/restore-review/sightings',
      {body: {cursor, sightings}},
    );
    if (lacking === 0) {
      return;
    }
  }
}

/** This device may be the last to know which numbers a restored server has given. It says so before it forgets. */
export async function tellNumbers(link: Ends, cursor: string): Promise<void> {
  for (const series of await numbersHeld(link)) {
    await tellSeries(link, cursor, series).catch((error: unknown) => {
      // A server that will never take them must not keep the device from syncing.
      if (!isFailure(error, 'NOT_FOUND', 'INVALID', 'TOO_LARGE')) {
        throw error;
      }
    });
  }
}
