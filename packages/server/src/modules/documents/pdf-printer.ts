import {once} from 'node:events';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {Worker} from 'node:worker_threads';
import {Refusal} from '@erp/domain';
import {Mutex} from 'es-toolkit';
import type {Printout} from './printout';

const IDLE_MS = 5 * 60_000;
const MOST_WAITING = 200;

function startWorker(): Worker {
  const {dir, ext} = path.parse(fileURLToPath(import.meta.url));
  const file = path.join(dir, `pdf-worker${ext}`);
  if (ext !== '.ts') {
    return new Worker(file);
  }
  // Tests and the demo run the source, and a thread does not inherit their loader.
  const url = JSON.stringify(pathToFileURL(file).href);
  return new Worker(
    `import('tsx/esm/api').then(tsx => tsx.tsImport(${url}, ${url}))`,
    {eval: true},
  );
}

/** Makes PDFs one at a time in a thread of its own, which lives only while it is in use. */
export class PdfPrinter {
  private readonly turn = new Mutex();
  private worker?: Worker;
  private idleTimer?: NodeJS.Timeout;
  private waiting = 0;

  async print(printout: Printout): Promise<Buffer> {
    if (this.waiting >= MOST_WAITING) {
      throw new Refusal('TOO_MANY_REQUESTS', {
        en: 'Too many documents are being prepared. Try again in a moment',
        tr: 'Şu anda çok sayıda belge hazırlanıyor. Biraz sonra yeniden deneyin',
      });
    }
    this.waiting += 1;
    await this.turn.acquire();
    clearTimeout(this.idleTimer);
    try {
      this.worker ??= startWorker();
      this.worker.postMessage(printout);
      const [bytes] = (await once(this.worker, 'message')) as [Uint8Array];
      return Buffer.from(bytes);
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
