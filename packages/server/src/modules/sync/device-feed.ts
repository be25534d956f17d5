import {
  DEVICE_COLLECTIONS,
  field,
  type RecordState,
  type SyncPage,
} from '@erp/domain';
import {
  appliedKeys,
  memberRoute,
  pageFields,
  readChanges,
  type Platform,
  type Route,
} from '../../platform';

const LONGEST_PAGE = 2000;
const LONGEST_KEY_LIST = 10_000;

export function deviceFeedRoute({feeds, database, clock}: Platform): Route {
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
        (since, most) =>
          readChanges(
            database.reader,
            workspaceId,
            DEVICE_COLLECTIONS,
            since,
            most,
          ),
      );
      return {
        ...page,
        changes: rows.map(
          ({collection, id, data}) =>
            ({collection, id, record: data && JSON.parse(data)}) as RecordState,
        ),
        serverTime: clock().toISOString(),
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
