import {
  lastNumberSchema,
  listSeries,
  load,
  localMoment,
  setLastNumber,
  takeGatewayCounts,
  type SeriesList,
} from '@erp/domain';
import {
  memberRoute,
  type MemberCall,
  type Platform,
  type Route,
} from '../../platform';
import {lastCountsAtGateway} from '../integrations';

export function seriesRoutes(platform: Platform): Route[] {
  async function list({
    records,
    workspaceId,
  }: MemberCall<unknown>): Promise<SeriesList> {
    const {counts} = await platform.database.reader
      .selectFrom('workspace_heads')
      .select('counts')
      .where('workspace_id', '=', workspaceId)
      .executeTakeFirstOrThrow();
    const {timeZone} = await load(records, 'workspaces', workspaceId);
    const today = localMoment(platform.clock().toISOString(), timeZone).date;
    return listSeries(records, workspaceId, JSON.parse(counts), today);
  }

  return [
    memberRoute({
      method: 'GET',
      path: '/number-series',
      summary:
        'Where each number series stands, and the documents that a restore lost',
      handle: list,
    }),
    memberRoute({
      method: 'PUT',
      path: '/number-series',
      summary: 'Set the last number that a series has used, here or elsewhere',
      permissions: ['administer'],
      schema: lastNumberSchema,
      handle: ({input, write}) => write(unit => setLastNumber(unit, input)),
    }),
    memberRoute({
      method: 'POST',
      path: '/number-series/ask-gateway',
      summary:
        'Raise the legal series to the last numbers that the e-invoice provider has',
      permissions: ['administer'],
      async handle(call) {
        const counts = await lastCountsAtGateway(platform, call.workspaceId);
        await call.write(async unit => {
          await takeGatewayCounts(unit, counts);
          return null;
        });
        return list(call);
      },
    }),
  ];
}
