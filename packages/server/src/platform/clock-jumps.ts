import {clamp} from 'es-toolkit';
import type {Db} from './database/tables';

/** Servers' clocks may differ by this. A stored moment that is further ahead is from a clock that was wrong. */
export const CLOCK_TOLERANCE_MS = 60_000;

/** Enough for a server that runs six hours a day to keep up. */
const CATCH_UP_RATE = 4;

/**
 * A time to delete by. It follows the clock, but only as fast as time really passes
 * while a server runs, times `CATCH_UP_RATE`. So no jump moves it, across a restart either.
 */
export function steadyTime(db: Db): (now: number) => Promise<number> {
  let lastAsked = performance.now();
  return async now => {
    const stored = await db
      .selectFrom('meta')
      .select('value')
      .where('name', '=', 'sweep_time')
      .executeTakeFirst();
    const before = Number(stored?.value ?? now);
    const reach = Math.round((performance.now() - lastAsked) * CATCH_UP_RATE);
    const time = clamp(now, before - reach, before + reach);
    const value = String(time);
    await db
      .insertInto('meta')
      .values({name: 'sweep_time', value})
      .onConflict(conflict => conflict.column('name').doUpdateSet({value}))
      .execute();
    lastAsked = performance.now();
    return time;
  };
}
