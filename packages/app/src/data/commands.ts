import {
  inputKeepingMine,
  isEdit,
  isFailure,
  Observable,
  type Conflict,
  type Loose,
  type WorkspaceStore,
} from '@erp/client';
import type {CommandName, InputOf, ResultOf, Subject} from '@erp/domain';
import {useCallback} from 'react';
import {withRetryToast} from './failures';
import {recordsShown} from './following';
import {useStore} from './workspace';

export type Run = <Name extends CommandName>(
  name: Name,
  input: Loose<InputOf<Name>>,
  /** The record that a form was filled from, which tells what its user changed. */
  seen?: Subject,
) => Promise<ResultOf<Name>>;

export interface ConflictQuestion {
  conflict: Conflict;
  /** Null leaves the form open as it is. */
  answer(choice: 'mine' | 'theirs' | null): void;
}

/** The conflict of a form that is being saved, for the sync module's sheet to ask about. */
export const openConflict = new Observable<{
  ask: (() => ConflictQuestion) | null;
}>({ask: null});

function askAbout(conflict: Conflict): Promise<'mine' | 'theirs' | null> {
  openConflict.get().ask?.().answer(null);
  return new Promise(resolve => {
    const question: ConflictQuestion = {
      conflict,
      answer(choice) {
        openConflict.update({ask: null});
        resolve(choice);
      },
    };
    openConflict.update({ask: () => question});
  });
}

async function runAndResolve(
  store: WorkspaceStore,
  name: CommandName,
  input: unknown,
  seen?: Subject,
): Promise<unknown> {
  try {
    return await store.run(name, input as never, seen);
  } catch (error) {
    const conflict =
      isFailure(error, 'VERSION_CONFLICT') &&
      isEdit(name) &&
      (await store.outbox.conflictOfInput(name, input, seen));
    if (!conflict) throw error;
    const choice =
      conflict.differences.length > 0 ? await askAbout(conflict) : 'mine';
    if (choice === null) throw error;
    return choice === 'mine'
      ? runAndResolve(store, name, inputKeepingMine(conflict), conflict.current)
      : conflict.current;
  }
}

/**
 * Runs a command and gives its result, or throws a `Failure`. An edit of an
 * outdated version opens the conflict sheet, and gives the record as chosen there.
 */
export function useRun(): Run {
  const store = useStore();
  return useCallback(
    async (name, input, seen) => {
      const result = await runAndResolve(store, name, input, seen);
      await recordsShown(store);
      return result as never;
    },
    [store],
  );
}

export function useCommand<Name extends CommandName>(
  name: Name,
): (input: Loose<InputOf<Name>>) => Promise<ResultOf<Name>> {
  const run = useRun();
  return useCallback(input => run(name, input), [run, name]);
}

/** Syncs now, for pull to refresh. A failure becomes a toast. */
export function useRefresh(): () => Promise<void> {
  const {syncer} = useStore();
  return useCallback(() => withRetryToast(() => syncer.sync()), [syncer]);
}
