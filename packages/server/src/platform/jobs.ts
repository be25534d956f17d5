import {randomUUID} from 'node:crypto';
import {setMaxListeners} from 'node:events';
import {MINUTE_MS} from '@erp/domain';
import type {FastifyBaseLogger} from 'fastify';
import {
  sql,
  type CompiledQuery,
  type RawBuilder,
  type Selectable,
} from 'kysely';
import {CLOCK_TOLERANCE_MS} from './clock-jumps';
import type {Database, Tables} from './database/tables';
import {JobSlots, SLOTS_OF_WORKSPACE} from './job-slots';

export interface JobRequest {
  kind: string;
  payload?: unknown;
  delayMs?: number;
  /**
   * Jobs of one kind with the same key are one job: asking again brings it
   * forward, and makes it run once more if it is running.
   */
  key?: string;
  /** Which outside service it calls, if its kind calls several: a stalled one then holds up no other. */
  service?: string;
  /** Whose share of the slots it uses. A write's jobs get the write's. */
  workspaceId?: string;
}

/** Return this to run again later, for instance to poll. */
export interface Repeat {
  afterMs: number;
  payload?: unknown;
}

/** A job runs in one process at a time, and again after a crash: make it safe to repeat. */
export interface JobHandler<Payload = never> {
  run(payload: Payload, stopping: AbortSignal): Promise<Repeat | void>;
  /** The wait after each failure in a row. When they run out, the job is given up. */
  retryDelaysMs?: number[];
}

type JobRow = Selectable<Tables['jobs']>;

const POLL_MS = 1000;
const LEASE_MS = 15_000;
const DEFAULT_RETRY_DELAYS_MS = [0.1, 1, 5, 30, 120, 720].map(
  minutes => minutes * MINUTE_MS,
);

/** A wait or a lease that was set by a clock which has since come back is over. */
function isDue(): RawBuilder<boolean> {
  const now = Date.now();
  const ahead = now + CLOCK_TOLERANCE_MS;
  return sql`(run_at <= ${now} or scheduled_at > ${ahead})
    and (claimed_until < ${now} or claimed_until > ${ahead + LEASE_MS})`;
}

export class Jobs {
  private readonly slots = new JobSlots();
  private readonly running = new Map<string, Promise<void>>();
  private readonly stopping = new AbortController();
  private handlers: Record<string, JobHandler> = {};
  private timers: NodeJS.Timeout[] = [];
  private polling = Promise.resolve();
  private pollQueued = false;
  private isFailing = false;
  private unstored: JobRequest[] = [];

  constructor(
    private readonly database: Database,
    private readonly log: FastifyBaseLogger,
  ) {
    // Each running job may listen, and Node would take more than ten for a leak.
    setMaxListeners(0, this.stopping.signal);
  }

  /** The statement that stores a job, for the transaction that causes it. */
  storeQuery({
    kind,
    key,
    payload,
    service,
    workspaceId = '',
    delayMs = 0,
  }: JobRequest): CompiledQuery {
    return this.database.db
      .insertInto('jobs')
      .values({
        id: `${kind}:${key ?? randomUUID()}`,
        kind,
        payload: JSON.stringify(payload ?? null),
        lane: service ? `${kind}:${service}` : kind,
        workspace_id: workspaceId,
        run_at: Date.now() + delayMs,
        scheduled_at: Date.now(),
        claimed_until: 0,
        failures: 0,
        requests: 1,
      })
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet({
          payload: sql`excluded.payload`,
          run_at: sql`case when excluded.run_at < jobs.run_at
            then excluded.run_at else jobs.run_at end`,
          scheduled_at: sql`excluded.scheduled_at`,
          lane: sql`excluded.lane`,
          workspace_id: sql`excluded.workspace_id`,
          failures: 0,
          requests: sql`jobs.requests + 1`,
        }),
      )
      .compile();
  }

  /** Stores a job that belongs to no workspace's write. */
  async enqueue(request: JobRequest): Promise<void> {
    await this.database.db.executeQuery(this.storeQuery(request));
    this.wake();
  }

  /** `first` are stored as soon as the database can be written to. */
  start(
    handlers: Record<string, JobHandler>,
    first: JobRequest[],
  ): Promise<void> {
    this.handlers = handlers;
    this.unstored = [...first];
    this.timers = [
      setInterval(() => this.wake(), POLL_MS),
      setInterval(() => this.renewLeases(), LEASE_MS / 3),
    ];
    this.wake();
    return this.polling;
  }

  wake(): void {
    if (this.timers.length > 0 && !this.pollQueued) {
      this.pollQueued = true;
      this.polling = this.polling.then(() => this.poll());
    }
  }

  async stop(): Promise<void> {
    this.timers.splice(0).forEach(clearInterval);
    this.stopping.abort();
    await this.polling;
    await Promise.all(this.running.values());
  }

  private async poll(): Promise<void> {
    this.pollQueued = false;
    try {
      while (this.unstored[0]) {
        await this.database.db.executeQuery(this.storeQuery(this.unstored[0]));
        this.unstored.shift();
      }
      await this.claimDue();
      this.isFailing = false;
    } catch (err) {
      // Once for each outage, since the log may be on the disk that is full.
      if (!this.isFailing) {
        this.log.warn({err}, 'Could not look for jobs');
      }
      this.isFailing = true;
    }
  }

  private async claimDue(): Promise<void> {
    const {db, reader} = this.database;
    const place = sql<number>`row_number() over (partition by lane, workspace_id order by run_at)`;
    const due = await reader
      .selectFrom(
        reader
          .selectFrom('jobs')
          .select(['id', 'lane', 'workspace_id', place.as('place')])
          .where(isDue())
          .as('due'),
      )
      .selectAll()
      .where('place', '<=', SLOTS_OF_WORKSPACE)
      .execute();
    for (const next of this.slots.inFairOrder(due)) {
      if (!this.slots.hasRoomFor(next)) {
        continue;
      }
      const {id} = next;
      const job = await db
        .updateTable('jobs')
        .set({claimed_until: Date.now() + LEASE_MS})
        .where('id', '=', id)
        .where(isDue())
        .returningAll()
        .executeTakeFirst();
      if (job) {
        this.slots.take(job);
        const done = this.attempt(job)
          .catch(err => this.log.warn({err, job: job.kind}, 'Job not settled'))
          .finally(() => {
            this.running.delete(id);
            this.slots.free(job);
            this.wake();
          });
        this.running.set(id, done);
      }
    }
  }

  private async attempt(job: JobRow): Promise<void> {
    const handler = this.handlers[job.kind] as JobHandler;
    const payload = JSON.parse(job.payload) as never;
    const {signal} = this.stopping;
    let repeat: Repeat | void;
    let failures = 0;
    try {
      repeat = await handler.run(payload, signal);
    } catch (error) {
      // Being stopped is not the job's failure.
      failures = job.failures + Number(!signal.aborted);
      const delays = handler.retryDelaysMs ?? DEFAULT_RETRY_DELAYS_MS;
      const afterMs = signal.aborted ? 0 : delays[job.failures];
      // Only the message: an error from an outside call may carry its credentials.
      this.log.warn({job: job.kind, reason: String(error)}, 'A job failed');
      repeat = afterMs === undefined ? undefined : {afterMs};
    }
    await this.settle(job, repeat, failures);
  }

  private settle(
    job: JobRow,
    repeat: Repeat | void,
    failures: number,
  ): Promise<void> {
    return this.database.db.transaction().execute(async transaction => {
      const notAskedAgain = sql<boolean>`id = ${job.id} and requests = ${job.requests}`;
      const release = transaction.updateTable('jobs');
      if (repeat) {
        const {afterMs, payload = JSON.parse(job.payload)} = repeat;
        await release
          .set({
            run_at: Date.now() + Math.round(afterMs),
            scheduled_at: Date.now(),
            payload: JSON.stringify(payload),
            failures,
          })
          .where(notAskedAgain)
          .execute();
      } else {
        await transaction.deleteFrom('jobs').where(notAskedAgain).execute();
      }
      await release.set({claimed_until: 0}).where('id', '=', job.id).execute();
    });
  }

  private renewLeases(): void {
    if (this.running.size > 0) {
      this.database.db
        .updateTable('jobs')
        .set({claimed_until: Date.now() + LEASE_MS})
        .where('id', 'in', [...this.running.keys()])
        .where('claimed_until', '>', 0)
        .execute()
        .catch(err => this.log.warn({err}, 'Could not renew job leases'));
    }
  }
}
