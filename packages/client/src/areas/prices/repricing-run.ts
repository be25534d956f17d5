import {inSteps, sortChanges, type Repricing} from '@erp/domain';
import type {WorkspaceStore} from '../../workspace-store';

export interface RepricingProgress {
  all: number;
  /** They now have their new price. */
  done: number;
  /** They were left, since someone else had changed a price in the meantime. */
  left: number;
}

/**
 * Queues a repricing in short commands, and reports after each. Online each is sent before the
 * next is made, so that the queue stays short. Running the same one again does only what is missing.
 */
export async function runRepricing(
  store: Pick<WorkspaceStore, 'local' | 'run' | 'syncer'>,
  repricing: Repricing,
  /** Returning false stops the run. */
  onProgress: (progress: RepricingProgress) => boolean = () => true,
): Promise<RepricingProgress> {
  const {records} = store.local;
  const progress = {all: repricing.changes.length, done: 0, left: 0};
  let isReachable = true;
  for (const step of inSteps(repricing)) {
    const {due} = await sortChanges(records, step);
    if (due.length > 0) {
      await store.run('changePrices', {
        ...step,
        changes: due.map(each => each.change),
      });
      isReachable &&= await store.syncer.sync().then(
        () => true,
        () => false,
      );
    }
    const rest = await sortChanges(records, step);
    const left = rest.due.length + rest.overtaken.length;
    progress.left += left;
    progress.done += step.changes.length - left;
    if (!onProgress({...progress})) {
      break;
    }
  }
  return progress;
}
