import {demandCredentials, demandReviewed, field, load, type Integration} from '@erp/domain';
import {delay} from 'es-toolkit';
import {memberRoute, type Platform, type Route} from '../../../platform';
import {jobFor} from './link';

/** Below the five minutes after which many HTTP clients give up. */
const LONGEST_WAIT_SECONDS = 280;
const LOOK_EVERY_MS = 50;

/** The pull runs as the integration's one job, in whichever process; this only waits for it. */
export function syncRoute({jobs, clock}: Platform): Route {
  return memberRoute({
    method: 'POST',
    path: '/integrations/:id/sync',
    summary:
      'Pull orders now. It answers once they are in or, with `syncing: true`, after `waitSeconds`',
    permissions: ['administer'],
    schema: field.shape({
      id: field.id().required(),
      waitSeconds: field
        .wholeNumber(0, LONGEST_WAIT_SECONDS)
        .default(LONGEST_WAIT_SECONDS),
    }),
    async handle({input, records, workspaceId}): Promise<Integration & {syncing: boolean}> {
      const deadline = performance.now() + input.waitSeconds * 1000;
      const requestedAt = clock().toISOString();
      let integration = await load(records, 'integrations', input.id);
      demandReviewed(await load(records, 'workspaces', workspaceId));
      demandCredentials(integration);
      await jobs.enqueue(jobFor('pull', integration, 0, {requestedAt}));
      // One that is ahead already was noted by a wrong clock.
      const before = integration.lastRequestAt ?? '';
      const isSyncing = (): boolean =>
        (before > requestedAt && integration.lastRequestAt === before) ||
        (integration.lastRequestAt ?? '') < requestedAt;
      while (isSyncing() && performance.now() < deadline) {
        await delay(LOOK_EVERY_MS);
        integration = await load(records, 'integrations', input.id);
      }
      return {...integration, syncing: isSyncing()};
    },
  });
}
