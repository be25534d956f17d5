import type {Databases} from '@erp/client';
import {wrap} from 'comlink';
import type {DatabaseWorker} from './databaseWorker.web';

// Started at once, so that SQLite compiles while the first screen is drawn.
const worker = wrap<DatabaseWorker>(
  new Worker(new URL('./databaseWorker.web.ts', import.meta.url), {
    type: 'module',
  }),
);

const reportVisibility = (): void => void worker.setHidden(document.hidden);
document.addEventListener('visibilitychange', reportVisibility);
reportVisibility();

export const databases: Databases = {
  async open(name) {
    const isDurable = await worker.open(name);
    // Asks the browser not to clear unsent changes when its disk runs low.
    if (isDurable) void navigator.storage.persist?.();
    return {
      isDurable,
      query: statement => worker.query(name, statement),
      batch: (statements, canWait) => worker.batch(name, statements, canWait),
      close: () => worker.close(name),
    };
  },
  remove: name => worker.remove(name),
};
