import {buildReport, dateRangeSchema, load, localMoment} from '@erp/domain';
import {memberRoute, type ModuleFactory} from '../../platform';
import {rankingRoutes} from './ranking-routes';
import {readReportSums} from './report-sums';

export const reports: ModuleFactory = platform => ({
  name: 'reports',
  routes: [
    memberRoute({
      method: 'GET',
      path: '/reports',
      summary:
        'Sales by channel, purchases and gross margin for a date range; ageing and stock value as of today',
      schema: dateRangeSchema,
      async handle({workspaceId, records, input}) {
        const {timeZone} = await load(records, 'workspaces', workspaceId);
        const today = localMoment(platform.clock(), timeZone).date;
        const sums = await readReportSums(
          platform.database.reader,
          workspaceId,
          input,
          today,
        );
        return buildReport(sums, input, today);
      },
    }),
    ...rankingRoutes(platform),
  ],
});
