import {
  demandCredentials,
  demandReviewed,
  field,
  load,
  type Integration,
} from '@erp/domain';
import {memberRoute, type Platform, type Route} from '../../../platform';
import {jobFor} from './link';
import {readUntil, waitSeconds} from './waiting';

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
      waitSeconds,
    }),
    async handle({
      input,
      records,
      workspaceId,
    }): Promise<Integration & {syncing: boolean}> {
      const requestedAt = clock().toISOString();
      const integration = await load(records, 'integrations', input.id);
      demandReviewed(await load(records, 'workspaces', workspaceId));
      demandCredentials(integration);
      await jobs.enqueue(jobFor('pull', integration, 0, {requestedAt}));
      // One that is ahead already was noted by a wrong clock.
      const before = integration.lastRequestAt ?? '';
      const isSyncing = ({lastRequestAt}: Integration): boolean =>
        (before > requestedAt && lastRequestAt === before) ||
        (lastRequestAt ?? '') < requestedAt;
      const after = await readUntil(
        input.waitSeconds,
        () => load(records, 'integrations', input.id),
        current => !isSyncing(current),
      );
      return {...after, syncing: isSyncing(after)};
    },
  });
}
