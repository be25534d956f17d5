import {load, WorkingSet, type Counters, type RecordReader} from '@erp/domain';
import {statement, writeQueries, type Pack} from '@erp/store';
import {sumBy} from 'es-toolkit';
import {sql, type CompiledQuery} from 'kysely';
import {v7 as newId} from 'uuid';
import type {Db, Tables} from '../database/tables';
import type {JobRequest, Jobs} from '../jobs';
import type {FirstAnswers} from './first-answers';
import {sizeOf} from './record-cache';
import {withPresentRole} from './sender';
import type {Commit, CommitHook, WriteOrigin, WriteUnit} from './unit';

export type Work<Result> = (unit: WriteUnit) => Promise<Result>;
export type Head = Pick<Tables['workspace_heads'], 'seq' | 'counts'>;

/** What a batch is about to store. */
export interface Outcome {
  seq: number;
  changes: Commit['changes'];
  hasJobs: boolean;
}

/** Shipping one large order changes 2,000 records, and all are held until the commit. */
const MOST_CHANGES = 2000;

/**
 * The writes that share one transaction. Each sees those before it, and a
 * refused one leaves no trace on the others.
 */
export class Batch {
  private readonly records: WorkingSet;
  private size = 0;
  private readonly jobs: JobRequest[] = [];
  private counts: Record<string, number> | undefined;

  constructor(
    private readonly connection: Db,
    private readonly workspaceId: string,
    private readonly head: Head,
    stored: RecordReader,
    private readonly answers: FirstAnswers,
    private readonly apiKeyIds: string[],
  ) {
    this.records = new WorkingSet(stored);
  }

  get isFull(): boolean {
    return this.size >= MOST_CHANGES;
  }

  async run(
    asked: WriteOrigin,
    now: Date,
    work: Work<unknown>,
  ): Promise<unknown> {
    const origin = await withPresentRole(asked, this.records, this.apiKeyIds);
    const apply = (): Promise<unknown> => this.apply(origin, now, work);
    return origin.idempotency
      ? this.answers.once(origin.idempotency, now, apply)
      : apply();
  }

  private async apply(
    origin: WriteOrigin,
    now: Date,
    work: Work<unknown>,
  ): Promise<unknown> {
    const {connection, workspaceId} = this;
    const records = new WorkingSet(this.records);
    const jobs: JobRequest[] = [];
    let {counts} = this;
    const counters: Counters = {
      all: () => (counts ??= JSON.parse(this.head.counts)),
      set(series, count) {
        counts = {...counters.all(), [series]: count};
      },
    };
    let savepoint: Promise<unknown> | undefined;
    try {
      const result = await work({
        records,
        workspace:
          origin.founding ??
          (await load(this.records, 'workspaces', workspaceId)),
        actor: origin.actor,
        now: now.toISOString(),
        newId,
        counters,
        nextCount(series) {
          const count = (counters.all()[series] ?? 0) + 1;
          counters.set(series, count);
          return count;
        },
        enqueue: job => jobs.push(job),
        async transaction() {
          await (savepoint ??= sql`savepoint unit`.execute(connection));
          return connection;
        },
      });
      const changes = records.changes();
      this.records.apply(changes);
      this.size += sumBy(changes, ({record}) => (record ? sizeOf(record) : 1));
      this.counts = counts;
      jobs.forEach(job => this.jobs.push(job));
      return result;
    } catch (error) {
      if (savepoint) {
        await sql`rollback to savepoint unit`.execute(connection);
      }
      throw error;
    }
  }

  /** Numbers the changes, and shows them to the modules' hooks. */
  async close(hooks: CommitHook[]): Promise<Outcome> {
    const {workspaceId, records} = this;
    let {seq} = this.head;
    const changes = records
      .changes()
      .map(change => Object.assign(change, {seq: ++seq}));
    for (const hook of changes.length > 0 ? hooks : []) {
      await hook({
        workspaceId,
        changes,
        records,
        enqueue: job => this.jobs.push(job),
      });
    }
    return {seq, changes, hasJobs: this.jobs.length > 0};
  }

  *queries(
    {seq, changes}: Outcome,
    jobs: Jobs,
    marks: Iterable<CompiledQuery>,
    packAnew: Pack,
  ): Generator<CompiledQuery> {
    const {connection, workspaceId, head, counts} = this;
    const pack = this.answers.packingOnce(packAnew);
    yield* writeQueries(connection, workspaceId, changes, pack);
    yield* marks;
    yield* this.answers.storeQueries(connection, seq, pack);
    if (seq !== head.seq || counts) {
      yield statement(
        connection,
        'update workspace_heads set seq = ?, counts = ? where workspace_id = ?',
        [seq, counts ? JSON.stringify(counts) : head.counts, workspaceId],
      );
    }
    yield* this.jobs.map(job => jobs.storeQuery({workspaceId, ...job}));
  }
}
