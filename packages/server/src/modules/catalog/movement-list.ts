import {field} from '@erp/domain';
import {parseRows} from '@erp/store';
import {sql, type RawBuilder} from 'kysely';
import {
  firstPageOf,
  jsonBytes,
  memberRoute,
  pageFields,
  toPage,
  type Db,
  type FeedRow,
  type Platform,
  type Route,
} from '../../platform';

interface Filter {
  variantId?: string;
  productId?: string;
}

/** The next `most` movements on one side of `seq`, nearest first. */
function movementsBeside(
  db: Db,
  workspaceId: string,
  {variantId, productId}: Filter,
  side: '<' | '>',
  seq: number,
  most: number,
): RawBuilder<FeedRow> {
  const order = sql.raw(side === '<' ? 'desc' : 'asc');
  // A product's are found through its variants, which spares every shipment an index.
  // SQLite keeps the order of a cross join.
  const from = sql.raw(
    productId ? 'variants cross join movements' : 'movements',
  );
  const ofProduct = sql`and variants.workspace_id = ${workspaceId}
    and variants.product_id = ${productId} and variant_id = variants.id`;
  return sql`select id, seq, data, ${jsonBytes(db)} as bytes from movements
    where workspace_id = ${workspaceId} and seq in (
      select movements.seq from ${from} where movements.workspace_id = ${workspaceId}
        and movements.seq ${sql.raw(side)} ${seq}
        ${productId ? ofProduct : sql``}
        ${variantId ? sql`and variant_id = ${variantId}` : sql``}
      order by movements.seq ${order} limit ${most})
    order by seq ${order}`;
}

export function movementListRoute({feeds, history, database}: Platform): Route {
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
      const {limit} = input;
      const read = async (
        side: '<' | '>',
        seq: number,
        most: number,
      ): Promise<FeedRow[]> => {
        const query = movementsBeside(
          database.reader,
          workspaceId,
          input,
          side,
          seq,
          most,
        );
        return (await query.execute(database.reader)).rows;
      };
      if (!input.newestFirst) {
        const feed = await feeds.follow(workspaceId, input, (since, most) =>
          read('>', since, most),
        );
        return toPage('movements', feed);
      }
      const {seq, era} = await history.locate(
        workspaceId,
        input.before,
        'before',
      );
      const before = (input.before ? seq : null) ?? Number.MAX_SAFE_INTEGER;
      const found = await read('<', before, limit + 1);
      const {rows, hasMore} = firstPageOf(found, limit);
      return {
        items: parseRows('movements', rows),
        deleted: [],
        cursor: await history.cursorAt(workspaceId, era, rows.at(-1)?.seq ?? 0),
        hasMore,
      };
    },
  });
}
