import {load, type Integration} from '@erp/domain';
import {delay} from 'es-toolkit';
import {
  idSchema,
  memberRoute,
  type Platform,
  type Route,
} from '../../../platform';
import {jobFor} from './link';

/** The app gives up after 20 seconds. */
const LONGEST_WAIT_MS = 17_000;
const LOOK_EVERY_MS = 50;

/** The pull runs as the integration's one job, in whichever process; this only waits for it. */
export function syncRoute({jobs, clock}: Platform): Route {
  return memberRoute({
    method: 'POST',
    path: '/integrations/:id/sync',
    summary:
      'Pull orders now. `syncing` is true if a long pull is still going on in the background',
    permissions: ['administer'],
    schema: idSchema,
    async handle({input, records}): Promise<Integration & {syncing: boolean}> {
      const deadline = Date.now() + LONGEST_WAIT_MS;
      const requestedAt = clock().toISOString();
      let integration = await load(records, 'integrations', input.id);
      await jobs.enqueue(jobFor('pull', integration, 0, {requestedAt}));
      const isSyncing = (): boolean =>
        (integration.lastRequestAt ?? '') < requestedAt;
      while (isSyncing() && Date.now() < deadline) {
        await delay(LOOK_EVERY_MS);
        integration = await load(records, 'integrations', input.id);
      }
      return {...integration, syncing: isSyncing()};
    },
  });
}
