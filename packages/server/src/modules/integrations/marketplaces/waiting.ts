import {field} from '@erp/domain';
import {delay} from 'es-toolkit';

/** Below the five minutes after which many HTTP clients give up. */
const LONGEST_WAIT_SECONDS = 280;
const LOOK_EVERY_MS = 50;

export const waitSeconds = field
  .wholeNumber(0, LONGEST_WAIT_SECONDS)
  .default(LONGEST_WAIT_SECONDS);

/** Waits for a job, which may run in another process. Answers what was last read, done or not. */
export async function readUntil<State>(
  seconds: number,
  read: () => Promise<State>,
  isDone: (state: State) => boolean,
): Promise<State> {
  const deadline = performance.now() + seconds * 1000;
  for (;;) {
    const state = await read();
    if (isDone(state) || performance.now() >= deadline) {
      return state;
    }
    await delay(LOOK_EVERY_MS);
  }
}
