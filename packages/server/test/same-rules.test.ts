import {DEVICE_COLLECTIONS, KINDS, lookupKeys, upgraded} from '@erp/domain';
import {SqlRecords} from '@erp/store';
import {cloneDeepWith, range, uniq} from 'es-toolkit';
import {expect, test} from 'vitest';
import {Random} from '../../../bench/support/random';
import {isFailure} from '../../client/src';
import {randomCommand} from '../../client/test/simulation/commands';
import {serverView, shopOn} from '../../client/test/support';
import {serverForFile} from './support';

const server = serverForFile();

/** Only the server gives numbers, each side has its own clock, and no command names a share by its id. */
const comparable = view =>
  cloneDeepWith(view, (value, name) => {
    if (name === 'payments')
      return comparable(
        value.map(each => (each.sourceId ? {...each, id: 'any'} : each)),
      );
    return /^(at|number|reference)$|(At|Number)$/.test(String(name))
      ? 'any'
      : undefined;
  });

async function expectSameLookups(
  readers,
  view,
  everyKey: Map<string, string[]>,
) {
  for (const collection of DEVICE_COLLECTIONS) {
    const kind: any = KINDS[collection];
    for (const lookup of Object.keys({
      ...kind.keys,
      ...kind.texts,
      ...kind.links,
    })) {
      const keysOf = record => lookupKeys(kind, lookup, record);
      const name = `${collection} by ${lookup}`;
      const inUse = uniq<string>(view[collection].flatMap(keysOf));
      const keys = uniq([...(everyKey.get(name) ?? []), ...inUse]);
      everyKey.set(name, keys);
      const ids = view[collection]
        .filter(each => keysOf(each).length > 0)
        .map(each => each.id);
      for (const records of readers) {
        const found = await records.find(collection, lookup, keys);
        expect(found.map(each => each.id).sort(), name).toEqual(ids);
        expect(await records.keysInUse(collection, lookup, keys), name).toEqual(
          new Set(inUse),
        );
      }
    }
  }
}

test.each(range(1, 4))(
  'server and device agree on generated commands: seed %i',
  async seed => {
    const random = new Random(seed);
    const {api, device} = await shopOn(server);
    const readers = [
      device.store.local.records,
      new SqlRecords(server.platform.database.reader, api.workspace.id),
    ];
    const direct = Object.create(device.store, {worksOffline: {value: false}});
    const everyKey = new Map();
    const outcomes = {applied: 0, refused: 0};

    for (const step of range(90)) {
      const [name, input] = randomCommand(await device.view(), random);
      const failure = await device.run(name, input as never).then(
        () => null,
        error => (isFailure(error) ? error : Promise.reject(error)),
      );
      outcomes[failure ? 'refused' : 'applied']++;
      if (failure) {
        await expect(direct.run(name, input), name).rejects.toMatchObject({
          code: failure.code,
          message: failure.message,
        });
      } else {
        const predicted = await device.view();
        await device.sync();
        expect(await device.queue(), name).toEqual([]);
        // Only the server issues, so a device shows nothing of this one beforehand.
        if (name !== 'billOrder')
          expect(comparable(await serverView(api)), name).toEqual(
            comparable(predicted),
          );
      }
      if (step % 10 === 9)
        await expectSameLookups(readers, await device.view(), everyKey);
    }
    expect(outcomes.applied).toBeGreaterThan(15);
    expect(outcomes.refused).toBeGreaterThan(5);
    for (const collection of DEVICE_COLLECTIONS)
      for (const record of await device.all(collection))
        expect(
          upgraded(KINDS[collection] as any, record),
          'an upgrade leaves it',
        ).toEqual(record);
  },
);
