import {setImmediate as afterOtherRequests} from 'node:timers/promises';
import {SqlRecords} from '@erp/store';
import {isEqual} from 'es-toolkit';
import {LRUCache} from 'lru-cache';
import type {Database, Db} from '../database/tables';
import type {Jobs} from '../jobs';
import type {Secrets} from '../secrets';
import type {Signals} from '../signals';
import {Batch, type Outcome, type Work} from './batch';
import {FirstAnswers} from './first-answers';
import {HistoryMarks} from './history-marks';
import {RecordCache} from './record-cache';
import {
  beginLocked,
  orRollBack,
  readWithoutLock,
  storeAndCommit,
  type Opening,
} from './transaction';
import type {CommitHook, WriteOrigin} from './unit';

interface Waiting {
  origin: WriteOrigin;
  work: Work<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

interface Parts {
  database: Database;
  secrets: Secrets;
  jobs: Jobs;
  signals: Signals;
  clock: () => Date;
}

/** A batch whose rules have run, and which is yet to be stored. */
interface Applied {
  opening: Opening;
  batch: Batch;
  outcome: Outcome;
  cache: RecordCache;
  replies: Array<() => void>;
}

const MOST_IN_BATCH = 64;
const CACHED_WORKSPACES = 100;

/** A lengthy write goes alone, so that the others neither wait for it nor run twice. */
function takeBatch(queue: Waiting[]): Waiting[] {
  const lengthy = queue.findIndex(write => write.origin.lengthy);
  const most = lengthy < 0 ? MOST_IN_BATCH : Math.max(lengthy, 1);
  return queue.splice(0, Math.min(most, MOST_IN_BATCH));
}

/**
 * The one way that a workspace's data changes: take its lock, check the
 * idempotency key, apply the rule, store, advance the change sequence, commit,
 * and only then answer and signal. Writes that wait together share a commit.
 */
export class Writer {
  readonly hooks: CommitHook[] = [];
  private readonly marks = new HistoryMarks();
  private readonly queues = new Map<string, Waiting[]>();
  private readonly caches = new LRUCache<string, RecordCache>({
    max: CACHED_WORKSPACES,
  });

  constructor(private readonly parts: Parts) {}

  /** `work` runs under the lock, so it must call nothing slow and no other write. */
  write<Result>(origin: WriteOrigin, work: Work<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const waiting: Waiting = {origin, work, resolve, reject};
      const queue = this.queues.get(origin.workspaceId);
      if (queue) {
        queue.push(waiting);
      } else {
        void this.drain(origin.workspaceId, [waiting]);
      }
    });
  }

  private async drain(workspaceId: string, queue: Waiting[]): Promise<void> {
    this.queues.set(workspaceId, queue);
    while (queue.length > 0) {
      await afterOtherRequests();
      const writes = takeBatch(queue);
      await this.commit(workspaceId, writes).catch(error => {
        this.caches.delete(workspaceId);
        writes.forEach(write => write.reject(error));
      });
    }
    this.queues.delete(workspaceId);
  }

  private async commit(workspaceId: string, writes: Waiting[]): Promise<void> {
    const {database, jobs, clock} = this.parts;
    const origins = writes.map(write => write.origin);
    const early = origins[0]?.lengthy
      ? await this.apply(
          database.reader,
          workspaceId,
          writes,
          await readWithoutLock(database, workspaceId, origins),
        )
      : undefined;
    const {cache, outcome, replies} = await orRollBack(
      database,
      async connection => {
        const opening = await beginLocked(
          database,
          connection,
          workspaceId,
          origins,
        );
        const applied =
          early && isEqual(early.opening, opening)
            ? early
            : await this.apply(connection, workspaceId, writes, opening);
        const marks = this.marks.queries(
          connection,
          workspaceId,
          opening.head.seq,
          applied.outcome.seq,
          clock(),
        );
        await storeAndCommit(
          database,
          connection,
          applied.batch.queries(applied.outcome, jobs, marks, database.pack),
        );
        return applied;
      },
    );

    cache.advance(outcome.seq, outcome.changes);
    this.caches.set(workspaceId, cache);
    // Not awaited: the next batch may run while this one reaches the disk.
    void this.announce(workspaceId, outcome, replies);
  }

  private async announce(
    workspaceId: string,
    {changes, hasJobs}: Outcome,
    replies: Applied['replies'],
  ): Promise<void> {
    const {database, jobs, signals} = this.parts;
    await database.pendingSync();
    replies.forEach(reply => reply());
    if (hasJobs) {
      jobs.wake();
    }
    if (changes.length > 0) {
      signals.publish({
        workspaceId,
        accessChanged: changes.some(each => each.collection === 'memberships'),
      });
    }
  }

  private async apply(
    connection: Db,
    workspaceId: string,
    writes: Waiting[],
    opening: Opening,
  ): Promise<Applied> {
    const {secrets, clock} = this.parts;
    const {head, firstAnswers, apiKeyIds} = opening;
    const known = this.caches.get(workspaceId);
    const cache = known?.seq === head.seq ? known : new RecordCache(head.seq);
    const batch = new Batch(
      connection,
      workspaceId,
      head,
      cache.over(new SqlRecords(connection, workspaceId)),
      new FirstAnswers(workspaceId, firstAnswers, secrets),
      apiKeyIds,
    );
    const replies: Applied['replies'] = [];
    for (const {origin, work, resolve, reject} of writes) {
      await batch.run(origin, origin.now ?? clock(), work).then(
        result => replies.push(() => resolve(result)),
        error => replies.push(() => reject(error)),
      );
      if (batch.isFull) {
        // The rest go back to wait for the next batch.
        this.queues.get(workspaceId)?.unshift(...writes.splice(replies.length));
      }
    }
    return {
      opening,
      batch,
      outcome: await batch.close(this.hooks),
      cache,
      replies,
    };
  }
}
