import type {Subject} from '@erp/domain';
import {isFailure, type Failure, type FailureCode} from '../failure';
import type {PendingChange} from '../queue/pending-change';
import {refuse} from '../queue/queue-edits';
import {oldestIn, rewrite, setState} from '../queue/queue-table';
import {rebase} from '../queue/rebase';
import {align} from '../queue/rules';
import type {Feed} from './feed';
import {sendCommand, type Round} from './link';
import {pull, readPosition} from './pull';

/** These say that the device is behind: a colleague may have done the very same. */
const OUTDATED: FailureCode[] = [
  'VERSION_CONFLICT',
  'NOT_FOUND',
  'WRONG_STATE',
];

/** Notes on disk that the next change may reach the server, and that the last one did. */
function takeNext(
  {local, exclusively}: Round,
  applied: PendingChange | undefined,
): Promise<PendingChange | undefined> {
  return exclusively(async () => {
    const [unanswered] = applied ? [] : await oldestIn(local, 'sending', 1);
    const [unsent] = unanswered ? [] : await oldestIn(local, 'queued', 1);
    const isHeld = (unanswered ?? unsent)?.predatesRestore;
    const next = isHeld ? undefined : unsent;
    const statements = [
      ...(applied ? [setState(applied.id, 'applied')] : []),
      ...(next ? [setState(next.id, 'sending')] : []),
    ];
    if (statements.length > 0) {
      await local.write({statements, changesQueue: !!applied});
    }
    return isHeld ? undefined : (unanswered ?? next);
  });
}

export async function setAside(
  {local, options, exclusively}: Round,
  change: PendingChange,
  {body, code, current}: Failure,
  isCurrent = false,
): Promise<void> {
  // Nobody has seen the server's version, whatever the user agreed to before.
  const unasked = {...change, keepsMine: false};
  const aligned =
    code === 'VERSION_CONFLICT' && align(unasked, current as Subject);
  await exclusively(() =>
    aligned && aligned !== unasked
      ? local.write({statements: [rewrite({...aligned, state: 'queued'})]})
      : rebase(local, {
          ...options(),
          isCurrent,
          editQueue: queue =>
            refuse(queue, change.id, {...body, current: undefined}),
        }),
  );
}

/** Sends the queue in order. Throws at the first change that got no verdict. */
export async function push(round: Round, feed: Feed): Promise<void> {
  const {cursor} = await readPosition(round.local);
  let change = await takeNext(round, undefined);
  while (change && !round.isClosed()) {
    const {command, payload, id} = change;
    let applied: PendingChange | undefined = change;
    try {
      await sendCommand(round, command, payload, id, cursor);
    } catch (error) {
      if (
        !isFailure(error) ||
        error.isPassing ||
        error.code === 'UNAUTHENTICATED' ||
        error.code === 'RESTORED'
      ) {
        throw error;
      }
      // A reused key means that an earlier form of this change got through.
      if (error.code !== 'IDEMPOTENCY_KEY_REUSED') {
        const page = OUTDATED.includes(error.code)
          ? await pull(round, feed)
          : null;
        if (page?.reset) {
          return;
        }
        await setAside(round, change, error, page?.hasMore === false);
        applied = undefined;
      }
    }
    change = await takeNext(round, applied);
  }
}
