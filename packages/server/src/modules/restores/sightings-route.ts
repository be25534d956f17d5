import {
  DEVICE_COLLECTIONS,
  load,
  openReview,
  sightingsSchema,
  takeSightings,
  type Sighting,
} from '@erp/domain';
import {TABLE_OF} from '@erp/store';
import {sql} from 'kysely';
import {memberRoute, type Db, type Platform, type Route} from '../../platform';

/** Leaves out the records that were deleted here, which a device that lagged behind still has. */
async function withoutDeleted(
  db: Db,
  workspaceId: string,
  sightings: Sighting[],
): Promise<Sighting[]> {
  const kept: Sighting[] = [];
  for (const collection of DEVICE_COLLECTIONS) {
    const own = sightings.filter(each => each.collection === collection);
    if (own.length > 0) {
      const {rows} = await sql<{id: string}>`
        select id from ${sql.table(TABLE_OF[collection])}
        where workspace_id = ${workspaceId} and data is null
          and id in (${sql.join(own.map(each => each.id))})`.execute(db);
      kept.push(...own.filter(({id}) => !rows.some(row => row.id === id)));
    }
  }
  return kept;
}

export function sightingsRoute({history, database}: Platform): Route {
  return memberRoute({
    method: 'POST',
    path: '/restore-review/sightings',
    summary:
      'Tell a restored server of numbers seen before the restore. Without a cursor from then, nothing is taken',
    schema: sightingsSchema,
    async handle({workspaceId, input, write}): Promise<{lacking: number}> {
      const place = await history.locate(workspaceId, input.cursor, 'cursor');
      if (!place.predatesRestore) {
        return {lacking: 0};
      }
      const sightings = await withoutDeleted(
        database.reader,
        workspaceId,
        input.sightings,
      );
      return write(async unit => {
        const {lacking, isNews} = await takeSightings(unit, sightings);
        if (isNews && !unit.workspace.review) {
          await openReview(unit, {cause: 'lateDevice', backupAt: null});
        } else if (lacking > 0) {
          // Series stay on the server, so this is what makes an open review read them again.
          unit.records.put(
            'workspaces',
            await load(unit.records, 'workspaces', workspaceId),
          );
        }
        return {lacking};
      });
    },
  });
}
