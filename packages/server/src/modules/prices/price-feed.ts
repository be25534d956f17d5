import {field, load} from '@erp/domain';
import {sql} from 'kysely';
import {
  memberRoute,
  pageFields,
  RECORD_BYTES,
  toPage,
  type FeedRow,
  type Platform,
  type Route,
} from '../../platform';

export function priceFeedRoute({feeds, database}: Platform): Route {
  return memberRoute({
    method: 'GET',
    path: '/price-lists/:id/prices',
    summary: "List a price list's prices, oldest change first",
    schema: field.shape({...pageFields, id: field.id().required()}),
    async handle({workspaceId, records, input}) {
      const {id} = await load(records, 'priceLists', input.id);
      const feed = await feeds.follow(
        workspaceId,
        input,
        async (since, most) => {
          // Only its id still says which list a removed price was in.
          const query = sql<FeedRow>`
          select id, seq, data, ${RECORD_BYTES} as bytes from list_prices
          where workspace_id = ${workspaceId} and seq > ${since} and id like ${`${id}:%`}
          order by seq limit ${most}`;
          return (await query.execute(database.reader)).rows;
        },
      );
      return toPage('listPrices', feed);
    },
  });
}
