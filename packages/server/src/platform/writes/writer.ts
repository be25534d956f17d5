import {setImmediate as afterOtherRequests} from 'node:timers/promises';
import {notFound} from '@erp/domain';
import {selectRows, SqlRecords} from '@erp/store';
import {LRUCache} from 'lru-cache';
import type {Database, Db} from '../database/tables';
import type {Jobs} from '../jobs';
import type {Secrets} from '../secrets';
import type {Signals} from '../signals';
import {Batch, type Head, type Work} from './batch';
import {FirstAnswers} from './first-answers';
import {RecordCache} from './record-cache';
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

const MOST_IN_BATCH = 64;
const CACHED_WORKSPACES = 100;

/**
 * The one way that a workspace's data changes: take its lock, check the
 * idempotency key, apply the rule, store, advance the change sequence, commit,
 * and only then answer and signal. Writes that wait together share a commit.
 */
export class Writer {
  readonly hooks: CommitHook[] = [];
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
      const writes = queue.splice(0, MOST_IN_BATCH);
      await this.commit(workspaceId, writes).catch(error => {
        this.caches.delete(workspaceId);
        writes.forEach(write => write.reject(error));
      });
    }
    this.queues.delete(workspaceId);
  }

  private async commit(workspaceId: string, writes: Waiting[]): Promise<void> {
    const {database, secrets, jobs, signals, clock} = this.parts;
    const replies: Array<() => void> = [];
    const {cache, stored} = await database.db
      .transaction()
      .execute(async transaction => {
        const founding = writes.some(write => write.origin.founding);
        const head = await this.lock(transaction, workspaceId, founding);
        const answers = new FirstAnswers(transaction, workspaceId, secrets);
        await answers.load(
          writes.flatMap(({origin}) => origin.idempotency ?? []),
        );

        const known = this.caches.get(workspaceId);
        const fresh =
          known?.seq === head.seq ? known : new RecordCache(head.seq);
        const records = fresh.over(new SqlRecords(transaction, workspaceId));
        const batch = new Batch(
          transaction,
          workspaceId,
          head,
          records,
          answers,
        );
        for (const {origin, work, resolve, reject} of writes) {
          await batch.run(origin, origin.now ?? clock(), work).then(
            result => replies.push(() => resolve(result)),
            error => replies.push(() => reject(error)),
          );
        }
        return {cache: fresh, stored: await batch.store(this.hooks, jobs)};
      });

    const {seq, changes, hasJobs} = stored;
    cache.advance(seq, changes);
    this.caches.set(workspaceId, cache);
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

  private async lock(
    transaction: Db,
    workspaceId: string,
    founding: boolean,
  ): Promise<Head> {
    if (founding) {
      await transaction
        .insertInto('workspace_heads')
        .values({workspace_id: workspaceId, seq: 0, counts: '{}'})
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
    // On SQLite the transaction itself is the lock.
    const lock = this.parts.database.kind === 'postgres' ? 'for update' : '';
    const [head] = await selectRows<Head>(
      transaction,
      `select seq, counts from workspace_heads where workspace_id = ? ${lock}`,
      [workspaceId],
    );
    if (!head) {
      throw notFound();
    }
    return head;
  }
}
