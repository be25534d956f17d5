import type {Topic, WorkspaceStore} from '@erp/client';
import {QueryClient, type Query} from '@tanstack/react-query';
import {noop} from 'es-toolkit';

/** A query's key starts with its workspace's file; `meta.reads` says what outdates it. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: Infinity,
      // Nothing is kept off screen: a form must never open on an outdated record.
      gcTime: 0,
      refetchOnWindowFocus: false,
    },
  },
});

const latestRefetch = new WeakMap<WorkspaceStore, Promise<unknown>>();

/** Resolves once the single records on screen show the latest write. */
export async function recordsShown(store: WorkspaceStore): Promise<void> {
  await latestRefetch.get(store);
}

async function rerun(query: Query): Promise<void> {
  const filter = {predicate: (each: Query) => each === query};
  // Invalidating alone would let a first fetch that read older rows stand.
  await queryClient.cancelQueries(filter, {revert: false, silent: true});
  await queryClient.invalidateQueries(filter);
}

const awaited = new WeakSet<Query>();

/** In a long sync pages come faster than a list is read, so cancelling it for each would leave it empty. */
async function rerunWhenDone(query: Query): Promise<void> {
  if (awaited.has(query)) return;
  awaited.add(query);
  await query.promise?.catch(noop);
  awaited.delete(query);
  await rerun(query);
}

export function followChanges(store: WorkspaceStore): () => void {
  const queryKey = [store.name];
  const stop = store.local.changed.subscribe(topics => {
    const outdated = queryClient
      .getQueryCache()
      .findAll({queryKey})
      .filter(({meta}) =>
        (meta?.reads as Topic[]).some(topic => topics.includes(topic)),
      );
    const isRecord = (query: Query): boolean => query.queryKey[1] === 'record';
    latestRefetch.set(store, Promise.all(outdated.filter(isRecord).map(rerun)));
    const isLongSync = store.syncer.state.get().progress !== null;
    outdated
      .filter(query => !isRecord(query))
      .forEach(isLongSync ? rerunWhenDone : rerun);
  });
  return () => {
    stop();
    queryClient.removeQueries({queryKey});
  };
}
