import {once} from 'node:events';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {Worker} from 'node:worker_threads';
import {Refusal} from '@erp/domain';
import {Mutex} from 'es-toolkit';

const IDLE_MS = 5 * 60_000;
const MOST_MEMORY_MB = 768;

export interface WorkThreadOptions {
  /** The `import.meta.url` of a file beside the worker's. */
  beside: string;
  /** The worker's file, without its ending; it is an entry point of the bundle. */
  name: string;
  mostWaiting: number;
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
  private readonly turn = new Mutex();
  private worker?: Worker;
  private idleTimer?: NodeJS.Timeout;
  private waiting = 0;

  constructor(private readonly options: WorkThreadOptions) {}

  async run(task: Task): Promise<Result> {
    if (this.waiting >= this.options.mostWaiting) {
      throw new Refusal('TOO_MANY_REQUESTS', {
        en: 'Too many files are being prepared. Try again in a moment',
        tr: 'Şu anda çok sayıda dosya hazırlanıyor. Biraz sonra yeniden deneyin',
      });
    }
    this.waiting += 1;
    await this.turn.acquire();
    clearTimeout(this.idleTimer);
    try {
      this.worker ??= startWorker(this.options);
      this.worker.postMessage(task);
      return ((await once(this.worker, 'message')) as [Result])[0];
    } catch (error) {
      await this.close();
      throw error;
    } finally {
      this.idleTimer = setTimeout(() => void this.close(), IDLE_MS).unref();
      this.waiting -= 1;
      this.turn.release();
    }
  }

  async close(): Promise<void> {
    const {worker} = this;
    this.worker = undefined;
    clearTimeout(this.idleTimer);
    await worker?.terminate();
  }
}
