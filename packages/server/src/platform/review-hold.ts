// While a workspace waits for its owner's review, so do its jobs: they are how it calls outside services.
import type {RestoreReview} from '@erp/domain';
import {SqlRecords} from '@erp/store';
import {mapValues} from 'es-toolkit';
import {sql} from 'kysely';
import type {Db} from './database/tables';
import type {JobHandler} from './jobs';
import type {WriteUnit} from './writes/unit';

const LOOK_AGAIN_MS = 600_000;

export async function openReviewOf(
  reader: Db,
  workspaceId: string,
): Promise<RestoreReview | null> {
  const [workspace] = await new SqlRecords(reader, workspaceId).get(
    'workspaces',
    [workspaceId],
  );
  return workspace?.review ?? null;
}

/** A job is a workspace's if its payload has that `workspaceId`. */
export function heldDuringReview(
  reader: Db,
  handlers: Record<string, JobHandler>,
): Record<string, JobHandler> {
  return mapValues(handlers, (handler): JobHandler => ({
    ...handler,
    async run(payload, stopping) {
      const {workspaceId} = (payload ?? {}) as {workspaceId?: string};
      return workspaceId && (await openReviewOf(reader, workspaceId))
        ? {afterMs: LOOK_AGAIN_MS}
        : handler.run(payload, stopping);
    },
  }));
}

export async function releaseHeldJobs(unit: WriteUnit): Promise<void> {
  await (
    await unit.transaction()
  )
    .updateTable('jobs')
    .set({run_at: 0, requests: sql`requests + 1`})
    .where('payload', 'like', `%"workspaceId":"${unit.workspace.id}"%`)
    .execute();
}
