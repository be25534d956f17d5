import {Refusal, type Language} from '@erp/domain';
import {WorkThread} from '../../platform';
import type {ReadTask, SheetAnswer, SheetKind, SheetOf} from './sheet-tasks';

/** Reads imported files off the main thread, under a memory cap. */
export class SheetFiles {
  private readonly thread = new WorkThread<ReadTask, SheetAnswer>({
    beside: import.meta.url,
    name: 'sheet-worker',
    mostWaiting: 8,
  });

  close(): Promise<void> {
    return this.thread.close();
  }

  async read<Kind extends SheetKind>(
    task: ReadTask<Kind>,
    language: Language,
  ): Promise<SheetOf<Kind>> {
    const answer = await this.thread
      .run(task)
      .catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY') {
          throw error;
        }
        throw new Refusal('TOO_LARGE', {
          en: 'The file has too many cells. Split it, or remove unused rows and columns',
          tr: 'Dosyada çok fazla hücre var. Dosyayı bölün ya da kullanılmayan satır ve sütunları silin',
        });
      });
    if ('code' in answer) {
      const {code, wording, row} = answer;
      throw new Refusal(code, wording, {
        errors: [{row, message: wording[language]}],
      });
    }
    return answer.result as SheetOf<Kind>;
  }
}
