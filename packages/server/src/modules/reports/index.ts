import {buildReport, dateRangeSchema, load, localMoment} from '@erp/domain';
import {memberRoute, type ModuleFactory} from '../../platform';
import {readReportSums} from './report-sums';

export const reports: ModuleFactory = ({database, clock}) => ({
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
        const today = localMoment(clock(), timeZone).date;
        const sums = await readReportSums(
          database.reader,
          workspaceId,
          input,
          today,
        );
        return buildReport(sums, input, today);
      },
    }),
  ],
});
