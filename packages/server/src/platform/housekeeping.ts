import {sql} from 'kysely';
import {publicRoute} from './http/route';
import type {ModuleFactory} from './module';

const HOUR_MS = 3_600_000;
/** Longer than a device is expected to hold a change whose reply was lost. */
const IDEMPOTENCY_DAYS = 90;

/** The health check, and the hourly sweep of what has expired. */
export const housekeeping: ModuleFactory = ({database, clock}) => ({
  name: 'server',
  routes: [
    publicRoute({
      method: 'GET',
      path: '/health',
      summary: 'Answers when the server can read its database',
      async handle() {
        await sql`select count(*) from meta`.execute(database.reader);
        return {status: 'ok'};
      },
    }),
  ],
  startJobs: [{kind: 'sweep', key: 'hourly'}],
  jobs: {
    sweep: {
      async run() {
        const {db} = database;
        const now = clock().getTime();
        await db.deleteFrom('tokens').where('expires_at', '<', now).execute();
        await db
          .deleteFrom('rate_windows')
          .where('ends_at', '<', now)
          .execute();
        await db
          .deleteFrom('first_answers')
          .where('created_at', '<', now - IDEMPOTENCY_DAYS * 24 * HOUR_MS)
          .execute();
        return {afterMs: HOUR_MS};
      },
    },
  },
});
