import {Refusal} from '@erp/domain';
import {sql} from 'kysely';
import {CLOCK_TOLERANCE_MS} from './clock-jumps';
import type {Db} from './database/tables';
import {digest} from './secrets';

export interface RateLimit {
  name: string;
  most: number;
  minutes: number;
}

export class RateLimited extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    super('TOO_MANY_REQUESTS', {
      en: `Too many attempts. Try again in ${minutes} min`,
      tr: `Çok fazla deneme yapıldı. ${minutes} dakika sonra yeniden deneyin`,
    });
  }
}

const keyOf = (limit: RateLimit, subject: string): string =>
  digest(`${limit.name}:${subject}`);

/** Counts in the database, so that limits hold across processes and restarts. */
export class RateLimits {
  constructor(
    private readonly db: Db,
    private readonly clock: () => Date,
  ) {}

  /** Counts an attempt before it is made, so parallel ones cannot slip past. */
  async spend(limit: RateLimit, subject: string, db = this.db): Promise<void> {
    const now = this.clock().getTime();
    const endsAt = now + limit.minutes * 60_000;
    // A window that outlasts a new one was opened while the clock was ahead.
    const over = sql`rate_windows.ends_at <= ${now}
      or rate_windows.ends_at > ${endsAt + CLOCK_TOLERANCE_MS}`;
    const window = await db
      .insertInto('rate_windows')
      .values({
        key: keyOf(limit, subject),
        ends_at: endsAt,
        hits: 1,
      })
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet({
          hits: sql`case when ${over} then 1 else rate_windows.hits + 1 end`,
          ends_at: sql`case when ${over} then excluded.ends_at else rate_windows.ends_at end`,
        }),
      )
      .returning(['hits', 'ends_at'])
      .executeTakeFirstOrThrow();
    if (window.hits > limit.most) {
      throw new RateLimited(Math.ceil((window.ends_at - now) / 1000));
    }
  }

  async forgive(limit: RateLimit, subject: string): Promise<void> {
    await this.db
      .deleteFrom('rate_windows')
      .where('key', '=', keyOf(limit, subject))
      .execute();
  }
}
