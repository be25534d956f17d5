import {once} from 'node:events';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {Worker} from 'node:worker_threads';
import {WaitingLine} from './waiting-line';

const IDLE_MS = 5 * 60_000;
const LONGEST_MS = 180_000;
const MOST_MEMORY_MB = 768;

export interface WorkThreadOptions {
  /** The `import.meta.url` of a file beside the worker's. */
  beside: string;
  /** The worker's file, without its ending; it is an entry point of the bundle. */
  name: string;
  mostWaiting: number;
  /** For work that may take longer than three minutes. */
  longestMs?: number;
}

function startWorker({beside, name}: WorkThreadOptions): Worker {
  const {dir, ext} = path.parse(fileURLToPath(beside));
  const file = path.join(dir, name + ext);
  const resourceLimits = {maxOldGenerationSizeMb: MOST_MEMORY_MB};
  if (ext !== '.ts') {
    return new Worker(file, {resourceLimits});
  }
  // Tests and the demo run the source, and a thread does not inherit their loader.
  const url = JSON.stringify(pathToFileURL(file).href);
  return new Worker(
    `import('tsx/esm/api').then(tsx => tsx.tsImport(${url}, ${url}))`,
    {eval: true, resourceLimits},
  );
}

/**
 * Does heavy work one piece at a time, in a thread with a memory cap that lives
 * only while it is in use. The worker answers each message with one message.
 */
export class WorkThread<Task, Result> {
  private readonly line: WaitingLine;
  private readonly closing = new AbortController();
  private worker?: Worker;
  private idleTimer?: NodeJS.Timeout;

  constructor(private readonly options: WorkThreadOptions) {
    this.line = new WaitingLine({
      atOnce: 1,
      eachAtOnce: 1,
      eachWaiting: options.mostWaiting,
      longestWaitMs: LONGEST_MS,
    });
  }

  async run(task: Task): Promise<Result> {
    const leave = await this.line.enter('');
    clearTimeout(this.idleTimer);
    const overdue = new AbortController();
    const limit = setTimeout(
      () => overdue.abort(),
      this.options.longestMs ?? LONGEST_MS,
    );
    try {
      this.closing.signal.throwIfAborted();
      this.worker ??= startWorker(this.options);
      this.worker.postMessage(task);
      const signal = AbortSignal.any([this.closing.signal, overdue.signal]);
      return ((await once(this.worker, 'message', {signal})) as [Result])[0];
    } catch (error) {
      await this.endWorker();
      throw error;
    } finally {
      clearTimeout(limit);
      this.idleTimer = setTimeout(() => void this.endWorker(), IDLE_MS).unref();
      leave();
    }
  }

  /** Work under way fails at once, and so does any that comes later. */
  close(): Promise<void> {
    this.closing.abort();
    return this.endWorker();
  }

  private async endWorker(): Promise<void> {
    const {worker} = this;
    this.worker = undefined;
    clearTimeout(this.idleTimer);
    await worker?.terminate();
  }
}
