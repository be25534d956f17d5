import {HOUR_MS} from '@erp/domain';
import {TOKEN_LIFETIME_MS} from './callers';
import {CLOCK_TOLERANCE_MS, steadyTime} from './clock-jumps';
import type {Db, Tables} from './database/tables';
import {healthRoute} from './health';
import type {ModuleFactory} from './module';

/** Longer than a device is expected to hold a change whose reply was lost. */
const IDEMPOTENCY_DAYS = 90;

async function deleteExpired(db: Db, now: number): Promise<void> {
  await db.deleteFrom('tokens').where('expires_at', '<', now).execute();
  await db.deleteFrom('rate_windows').where('ends_at', '<', now).execute();
  await db
    .deleteFrom('first_answers')
    .where('created_at', '<', now - IDEMPOTENCY_DAYS * 24 * HOUR_MS)
    .execute();
}

/** A token that was given out while the clock was ahead would last until that date. */
async function shortenTokens(db: Db, now: number): Promise<void> {
  for (const [kind, lifetime] of Object.entries(TOKEN_LIFETIME_MS)) {
    await db
      .updateTable('tokens')
      .set({expires_at: now + lifetime})
      .where('kind', '=', kind as Tables['tokens']['kind'])
      .where('expires_at', '>', now + lifetime + CLOCK_TOLERANCE_MS)
      .execute();
  }
}

/** The health check, and the hourly sweep of what has expired. */
export const housekeeping: ModuleFactory = ({database, clock}) => {
  const {db} = database;
  const steady = steadyTime(db);
  return {
    name: 'server',
    routes: [healthRoute(database)],
    startJobs: [{kind: 'sweep', key: 'hourly'}],
    jobs: {
      sweep: {
        async run() {
          const now = clock().getTime();
          // Either may be wrong, so each step takes the one by which it does less.
          const times = [now, await steady(now)];
          await deleteExpired(db, Math.min(...times));
          await shortenTokens(db, Math.max(...times));
          return {afterMs: HOUR_MS};
        },
      },
    },
  };
};
