import {load, WorkingSet, type Change, type RecordReader} from '@erp/domain';
import {statement, writeQueries} from '@erp/store';
import {sql, type CompiledQuery} from 'kysely';
import {v7 as newId} from 'uuid';
import type {Db, Tables} from '../database/tables';
import type {JobRequest, Jobs} from '../jobs';
import {takingTurns} from '../turns';
import type {FirstAnswers} from './first-answers';
import type {CommitHook, WriteOrigin, WriteUnit} from './unit';

export type Work<Result> = (unit: WriteUnit) => Promise<Result>;
export type Head = Pick<Tables['workspace_heads'], 'seq' | 'counts'>;

export interface Stored {
  seq: number;
  changes: Change[];
  hasJobs: boolean;
}

/**
 * The writes that share one transaction. Each sees those before it, and a
 * refused one leaves no trace on the others.
 */
export class Batch {
  private readonly records: WorkingSet;
  private readonly jobs: JobRequest[] = [];
  private counts: Record<string, number>;

  constructor(
    private readonly transaction: Db,
    private readonly workspaceId: string,
    private readonly head: Head,
    stored: RecordReader,
    private readonly answers: FirstAnswers,
  ) {
    this.records = new WorkingSet(stored);
    this.counts = JSON.parse(head.counts) as Record<string, number>;
  }

  async run(
    origin: WriteOrigin,
    now: Date,
    work: Work<unknown>,
  ): Promise<unknown> {
    const {transaction, workspaceId, answers} = this;
    const {idempotency} = origin;
    const first = idempotency && answers.recall(idempotency);
    if (first !== undefined) {
      return first;
    }
    const records = new WorkingSet(this.records);
    const counts = {...this.counts};
    const jobs: JobRequest[] = [];
    let savepoint: Promise<unknown> | undefined;
    try {
      const result = await work({
        records,
        workspace:
          origin.founding ?? (await load(records, 'workspaces', workspaceId)),
        actor: origin.actor,
        now: now.toISOString(),
        newId,
        nextCount: series => (counts[series] = (counts[series] ?? 0) + 1),
        enqueue: job => jobs.push(job),
        async transaction() {
          await (savepoint ??= sql`savepoint unit`.execute(transaction));
          return transaction;
        },
      });
      this.records.apply(records.changes());
      this.counts = counts;
      jobs.forEach(job => this.jobs.push(job));
      if (idempotency) {
        answers.remember(idempotency, result, now);
      }
      return result;
    } catch (error) {
      if (savepoint) {
        await sql`rollback to savepoint unit`.execute(transaction);
      }
      throw error;
    }
  }

  async store(hooks: CommitHook[], jobs: Jobs): Promise<Stored> {
    const {transaction, workspaceId, records} = this;
    let {seq} = this.head;
    const changes = records.changes().map(change => ({...change, seq: ++seq}));
    const queries: CompiledQuery[] = this.answers.storeQueries(seq);
    if (changes.length > 0) {
      for (const hook of hooks) {
        await hook({
          workspaceId,
          changes,
          records,
          enqueue: job => this.jobs.push(job),
        });
      }
    }
    const counts = JSON.stringify(this.counts);
    if (seq !== this.head.seq || counts !== this.head.counts) {
      queries.push(
        statement(
          transaction,
          'update workspace_heads set seq = ?, counts = ? where workspace_id = ?',
          [seq, counts, workspaceId],
        ),
      );
    }
    await this.execute(writeQueries(transaction, workspaceId, changes));
    await this.execute(queries);
    await this.execute(this.jobs.map(job => jobs.storeQuery(job)));
    return {seq, changes, hasJobs: this.jobs.length > 0};
  }

  private async execute(queries: Iterable<CompiledQuery>): Promise<void> {
    const letOthersIn = takingTurns();
    for (const query of queries) {
      await this.transaction.executeQuery(query);
      await letOthersIn();
    }
  }
}
