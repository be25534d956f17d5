import {field, type RecordState, type SyncPage} from '@erp/domain';
import {
  appliedKeys,
  memberRoute,
  pageFields,
  type Platform,
  type Route,
} from '../../platform';
import {readDevicePage} from './device-page';

const LONGEST_PAGE = 2000;
const LONGEST_KEY_LIST = 10_000;

export function deviceFeedRoute({history, database, clock}: Platform): Route {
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
      const {era, headSeq, ...place} = await history.locate(
        workspaceId,
        input.updatedSince,
        'updatedSince',
      );
      const {rows, seq, pastBefore, ...page} = await readDevicePage(
        database.reader,
        workspaceId,
        {seq: place.seq ?? 0, pastBefore: place.pastBefore, headSeq},
        input.limit,
      );
      const done = page.isReady ? 1 - pastBefore / (seq + 1) : seq / headSeq;
      return {
        ...page,
        cursor: await history.cursorAt(workspaceId, era, seq, pastBefore),
        reset: place.seq === null,
        changes: rows.map(
          ({collection, id, data}) =>
            ({collection, id, record: data && JSON.parse(data)}) as RecordState,
        ),
        serverTime: clock().toISOString(),
        progress: Math.min(1, done),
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
