// Runs queries again when what they read has changed, those on screen first.
import type {Topic, WorkspaceStore} from '@erp/client';
import {NavigationContext} from '@react-navigation/native';
import type {Query} from '@tanstack/react-query';
import {debounce, noop, partition} from 'es-toolkit';
import {use, useEffect} from 'react';
import {queryClient} from './queryClient';

/** A sale's next tap follows within this, so covered screens catch up in a pause, or when they are shown. */
const COVERED_WAIT_MS = 5000;

type Following = {reads: readonly Topic[]; isShown(): boolean};

const latestRefetch = new WeakMap<WorkspaceStore, Promise<unknown>>();
const awaited = new WeakSet<Query>();
const postponed = new Set<Query>();

const only = (query: Query): {predicate(each: Query): boolean} => ({
  predicate: each => each === query,
});
const isRecord = (query: Query): boolean => query.queryKey[1] === 'record';
const isShown = ({observers}: Query): boolean =>
  observers.some(({options}) => (options.meta as Following).isShown());

async function rerun(query: Query): Promise<void> {
  postponed.delete(query);
  // Invalidating alone would let a first fetch that read older rows stand.
  await queryClient.cancelQueries(only(query), {revert: false, silent: true});
  await queryClient.invalidateQueries(only(query));
}

/** In a long sync pages come faster than a list is read, so cancelling it for each would leave it empty. */
async function rerunWhenDone(query: Query): Promise<void> {
  if (awaited.has(query)) return;
  awaited.add(query);
  await query.promise?.catch(noop);
  awaited.delete(query);
  await rerun(query);
}

const rerunAllSoon = debounce(() => postponed.forEach(rerun), COVERED_WAIT_MS);
const rerunShown = (): void => [...postponed].filter(isShown).forEach(rerun);

/** A step that leads to another screen has set its own screen reading again, for nobody to see. */
function postponeCovered(): void {
  const fetching = queryClient
    .getQueryCache()
    .findAll({fetchStatus: 'fetching', stale: true});
  for (const query of fetching) {
    if (query.state.data === undefined || isRecord(query) || isShown(query))
      continue;
    void queryClient.cancelQueries(only(query));
    postponed.add(query);
    rerunAllSoon();
  }
}

/** The `meta` of a query that reads these. */
export function useFollowing(reads: readonly Topic[]): Following {
  const navigation = use(NavigationContext);
  // A screen that opens may share its query with a covered one. It subscribes after this effect.
  useEffect(() => void Promise.resolve().then(rerunShown));
  useEffect(() => navigation?.addListener('focus', rerunShown), [navigation]);
  useEffect(
    () => navigation?.addListener('blur', postponeCovered),
    [navigation],
  );
  return {reads, isShown: () => navigation?.isFocused() ?? true};
}

/** Resolves once the single records on screen show the latest write. */
export async function recordsShown(store: WorkspaceStore): Promise<void> {
  await latestRefetch.get(store);
}

export function followChanges(store: WorkspaceStore): () => void {
  const queryKey = [store.name];
  const stop = store.local.changed.subscribe(topics => {
    const outdated = queryClient
      .getQueryCache()
      .findAll({queryKey})
      .filter(({meta}) =>
        (meta as Following).reads.some(topic => topics.includes(topic)),
      );
    const [records, others] = partition(outdated, isRecord);
    const [shown, covered] = partition(others, isShown);
    const isLongSync = store.syncer.state.get().progress !== null;
    latestRefetch.set(store, Promise.all(records.map(rerun)));
    shown.forEach(isLongSync ? rerunWhenDone : rerun);
    covered.forEach(query => postponed.add(query));
    rerunAllSoon();
  });
  return () => {
    stop();
    rerunAllSoon.cancel();
    postponed.clear();
    queryClient.removeQueries({queryKey});
  };
}
