import {setImmediate} from 'node:timers/promises';

const LONGEST_TURN_MS = 20;

/**
 * For long work on the main thread, which SQLite never interrupts: await the
 * returned function often, and other requests get a turn every few milliseconds.
 */
export function takingTurns(afterEachTurn?: () => void): () => Promise<void> {
  let turnEnds = performance.now() + LONGEST_TURN_MS;
  return async () => {
    if (performance.now() > turnEnds) {
      await setImmediate();
      afterEachTurn?.();
      turnEnds = performance.now() + LONGEST_TURN_MS;
    }
  };
}
