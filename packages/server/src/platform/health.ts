import {randomBytes} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import {sql} from 'kysely';
import type {Database, Db} from './database/tables';
import {outageOf, type DatabaseUnavailable} from './database/unavailable';
import {publicRoute, type Route} from './http/route';

export interface Health {
  status: 'ok' | 'readOnly';
  /** Why it cannot write. */
  message?: string;
}

/** About what an order writes: a smaller row may still fit where that does not. */
const PROBE_BYTES = 32 * 1024;
/** Anyone may ask, so asking must not keep the disk busy. */
const PROBE_EVERY_MS = 2000;
/** A probe may be queued behind an import, and then the last one's result is given. */
const LONGEST_WAIT_MS = 1000;

async function tryWriting(db: Db): Promise<void> {
  const value = randomBytes(PROBE_BYTES).toString('base64');
  await db
    .insertInto('meta')
    .values({name: 'write_probe', value})
    .onConflict(conflict => conflict.column('name').doUpdateSet({value}))
    .execute();
  await db.deleteFrom('meta').where('name', '=', 'write_probe').execute();
}

/** It answers 200 on a full disk too, so that a load balancer goes on sending reads. */
export function healthRoute({db, reader}: Database): Route {
  let outage: DatabaseUnavailable | undefined;
  let probing = Promise.resolve();
  let nextProbe = 0;
  const probe = async (): Promise<void> => {
    nextProbe = Infinity;
    outage = await tryWriting(db).then(() => undefined, outageOf);
    nextProbe = performance.now() + PROBE_EVERY_MS;
  };
  return publicRoute({
    method: 'GET',
    path: '/health',
    summary:
      'Answers when the server can read its database, and says whether it can write',
    async handle({language}): Promise<Health> {
      await sql`select count(*) from meta`.execute(reader);
      if (performance.now() >= nextProbe) {
        probing = probe();
      }
      await Promise.race([probing, sleep(LONGEST_WAIT_MS, null, {ref: false})]);
      return outage
        ? {status: 'readOnly', message: outage.wording[language]}
        : {status: 'ok'};
    },
  });
}
