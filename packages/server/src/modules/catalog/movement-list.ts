import {field} from '@erp/domain';
import {parseRows} from '@erp/store';
import {sql} from 'kysely';
import {
  memberRoute,
  pageFields,
  type FeedRow,
  type Platform,
  type Route,
} from '../../platform';

export function movementListRoute({feeds, database}: Platform): Route {
  return memberRoute({
    method: 'GET',
    path: '/stock-movements',
    summary:
      'List stock movements, oldest first; with `newestFirst`, page back by passing `cursor` as `before`',
    schema: field.shape({
      ...pageFields,
      variantId: field.id(),
      productId: field.id(),
      newestFirst: field.queryFlag(),
      before: field.text().nullable(),
    }),
    async handle({workspaceId, input}) {
      const {variantId, productId, limit} = input;
      const filter = sql`
        ${variantId ? sql`and variant_id = ${variantId}` : sql``}
        ${productId ? sql`and product_id = ${productId}` : sql``}`;
      if (!input.newestFirst) {
        return feeds.page(workspaceId, 'movements', input, filter);
      }
      const before =
        (input.before
          ? feeds.seqOf(workspaceId, input.before, 'before')
          : null) ?? Number.MAX_SAFE_INTEGER;
      const found = await sql<FeedRow>`
        select seq, data from movements
        where workspace_id = ${workspaceId} and seq < ${before} ${filter}
        order by seq desc limit ${limit + 1}`.execute(database.reader);
      const rows = found.rows.slice(0, limit);
      return {
        items: parseRows('movements', rows),
        deleted: [],
        cursor: feeds.cursorAt(workspaceId, rows.at(-1)?.seq ?? 0),
        hasMore: found.rows.length > limit,
      };
    },
  });
}
