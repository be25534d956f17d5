import {
  DEVICE_COLLECTIONS,
  field,
  type Collection,
  type RecordState,
  type SyncPage,
} from '@erp/domain';
import {TABLE_OF} from '@erp/store';
import {sql, type RawBuilder} from 'kysely';
import {
  appliedKeys,
  memberRoute,
  pageFields,
  type FeedRow,
  type Platform,
  type Route,
} from '../../platform';

const LONGEST_PAGE = 2000;
const LONGEST_KEY_LIST = 10_000;

type Row = FeedRow & {collection: Collection};

/** One statement, so that every collection is read at the same moment. */
function changesAfter(
  workspaceId: string,
  since: number,
  most: number,
): RawBuilder<Row> {
  const after = (collection: Collection): RawBuilder<unknown> =>
    sql`from ${sql.table(TABLE_OF[collection])}
      where workspace_id = ${workspaceId} and seq > ${since}`;
  const all = (part: typeof after): RawBuilder<unknown> =>
    sql.join(DEVICE_COLLECTIONS.map(part), sql` union all `);
  // The indexes alone say where the page ends, so no record is read in vain.
  return sql<Row>`
    with page as (
      select max(seq) as last from (
        ${all(
          collection => sql`select seq from
            (select seq ${after(collection)} order by seq limit ${most}) as own`,
        )}
        order by seq limit ${most}
      ) as merged
    )
    ${all(
      collection => sql`select ${sql.lit(collection)} as collection, id, seq, data
        ${after(collection)} and seq <= (select last from page)`,
    )}
    order by seq`;
}

export function deviceFeedRoute({feeds, database}: Platform): Route {
  return memberRoute({
    method: 'GET',
    path: '/sync',
    summary:
      'Every change but stock movements in one feed, with variants apart from products',
    schema: field.shape({
      ...pageFields,
      limit: field.wholeNumber(1, LONGEST_PAGE).default(LONGEST_PAGE),
      /** Idempotency keys, with commas between, whose fate the device wants to know. */
      keys: field.text(LONGEST_KEY_LIST).nullable(),
    }),
    async handle({workspaceId, actor, input}): Promise<SyncPage> {
      const {rows, seq, headSeq, ...page} = await feeds.follow(
        workspaceId,
        input,
        async (since, most) =>
          (
            await changesAfter(workspaceId, since, most).execute(
              database.reader,
            )
          ).rows,
      );
      return {
        ...page,
        changes: rows.map(
          ({collection, id, data}) =>
            ({collection, id, record: data && JSON.parse(data)}) as RecordState,
        ),
        progress: page.hasMore ? Math.min(1, seq / headSeq) : 1,
        appliedKeys: input.keys
          ? await appliedKeys(
              database.reader,
              workspaceId,
              actor.userId,
              input.keys.split(','),
              seq,
            )
          : [],
      };
    },
  });
}
