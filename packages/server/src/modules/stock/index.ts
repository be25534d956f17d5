import {
  field,
  load,
  localMoment,
  reorderSchema,
  type ReorderList,
} from '@erp/domain';
import {readReorderLines} from '@erp/store';
import {sql} from 'kysely';
import {
  memberRoute,
  pageFields,
  RECORD_BYTES,
  toPage,
  type FeedRow,
  type ModuleFactory,
} from '../../platform';

export const stock: ModuleFactory = ({database, feeds, clock}) => ({
  name: 'stock',
  routes: [
    memberRoute({
      method: 'GET',
      path: '/stock-counts/:id/lines',
      summary: "List a stock count's lines, oldest change first",
      schema: field.shape({...pageFields, id: field.id().required()}),
      async handle({workspaceId, records, input}) {
        const {id} = await load(records, 'stockCounts', input.id);
        const linesAfter = async (
          since: number,
          most: number,
        ): Promise<FeedRow[]> => {
          const query = sql<FeedRow>`
            select id, seq, data, ${RECORD_BYTES} as bytes from count_lines
            where workspace_id = ${workspaceId} and count_id = ${id} and seq > ${since}
            order by seq limit ${most}`;
          return (await query.execute(database.reader)).rows;
        };
        return toPage(
          'countLines',
          await feeds.follow(workspaceId, input, linesAfter),
        );
      },
    }),
    memberRoute({
      method: 'GET',
      path: '/reorder',
      summary:
        'What to buy so that stock lasts `days` (30 unless given), with the last supplier and price of each variant',
      schema: reorderSchema,
      async handle({workspaceId, records, input}): Promise<ReorderList> {
        const {timeZone} = await load(records, 'workspaces', workspaceId);
        const question = {...input, today: localMoment(clock(), timeZone).date};
        return {
          items: await readReorderLines(database.reader, workspaceId, question),
        };
      },
    }),
  ],
});
