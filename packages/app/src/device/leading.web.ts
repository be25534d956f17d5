// A browser may suspend a tab that holds a lock, and leaves the lock with it.
import type {Tabs} from '@erp/client';

/** A holder that stays silent this long counts as suspended. */
const SILENCE_MS = 2000;

/** Aborts once the holder leaves a question unanswered. */
function watchHolder(name: string): {silence: AbortSignal; stop(): void} {
  const channel = new BroadcastChannel(name);
  const silence = new AbortController();
  let hasAnswered = true;
  channel.onmessage = ({data}) => (hasAnswered ||= data === 'awake');
  const asking = setInterval(() => {
    if (!hasAnswered) silence.abort();
    hasAnswered = false;
    channel.postMessage('awake?');
  }, SILENCE_MS);
  const stop = (): void => {
    clearInterval(asking);
    channel.close();
  };
  return {silence: silence.signal, stop};
}

async function answeringWhile<Result>(
  name: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const channel = new BroadcastChannel(name);
  channel.onmessage = ({data}) =>
    data === 'awake?' && channel.postMessage('awake');
  return work().finally(() => channel.close());
}

export const lead: Tabs['lead'] = (name, work) => {
  const attempt = async (steal: boolean): ReturnType<typeof work> => {
    const {silence, stop} = watchHolder(name);
    let hasStarted = false;
    let isWorking = false;
    let isLeading = true;
    try {
      const options = steal ? {steal} : {signal: silence};
      return await navigator.locks.request(name, options, () => {
        stop();
        hasStarted = isWorking = true;
        return answeringWhile(name, () => work(() => isLeading)).finally(
          () => (isWorking = false),
        );
      });
    } catch (error) {
      isLeading = false;
      stop();
      if (isWorking) return attempt(false);
      if (silence.aborted && !hasStarted) return attempt(true);
      throw error;
    }
  };
  return attempt(false);
};
