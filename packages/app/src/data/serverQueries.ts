import type {CallOptions, ServerAnswer} from '@erp/client';
import type {Collection} from '@erp/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import {fromByteArray, toByteArray} from 'base64-js';
import {useEffect, useRef} from 'react';
import {loaded, useRead, type Loaded, type QueryOptions} from './queries';
import {useIsOnline, useStore, useSyncField} from './workspace';

export interface ServerData<Data> extends Loaded<Data> {
  /** Set when the server is out of reach, and this is its answer of that time. */
  staleSince: string | null;
}

interface ServerQueryOptions extends QueryOptions {
  reads?: Collection[];
  /** A younger answer is not asked for again just because a change was sent. */
  freshForMs?: number;
}

/** A GET on the server. It is asked again when a collection in `reads` changes. */
export function useServerQuery<Data>(
  path: string,
  query?: CallOptions['query'],
  options: ServerQueryOptions = {},
): ServerData<Data> {
  const store = useStore();
  // The server's answer moves when a queued change arrives there, not when it is made.
  const isSettled = useSyncField('pending') === 0;
  const isOnline = useIsOnline();
  const result = useRead(
    ['server', path, query],
    options.reads ?? [],
    () => store.ask<Data>(path, query),
    options,
  );
  return useAnswer(
    result,
    isOnline && isSettled && options.enabled !== false,
    options.freshForMs,
  );
}

export interface ServerFile {
  bytes: Uint8Array;
  fetchedAt: string;
  /** It is a kept copy, and its records have changed since. */
  isOutdated: boolean;
}

/**
 * A file that the server makes from its records, once this device's changes have reached it.
 * It waits for a `fingerprint` of those records, and is fetched again when that changes.
 */
export function useServerFile(
  path: string,
  language: string,
  fingerprint: string | null | undefined,
): ServerData<ServerFile> {
  const store = useStore();
  async function read(): Promise<
    ServerAnswer<ServerFile> & {isStale: boolean}
  > {
    const answer = await store.keeping(`file ${path}`, async () => {
      if ((await store.countUnsent()) > 0) await store.syncer.sync();
      const {bytes} = await store.remote.download(path);
      return `${fromByteArray(bytes)} ${fingerprint ?? ''}`;
    });
    const [base64 = '', madeFrom] = answer.data.split(' ');
    const file = {
      bytes: toByteArray(base64),
      fetchedAt: answer.fetchedAt,
      isOutdated: Boolean(madeFrom) && madeFrom !== fingerprint,
    };
    return {...answer, data: file};
  }
  const result = useRead(
    ['file', path, language, fingerprint ?? null],
    [],
    read,
    {
      enabled: fingerprint !== undefined,
    },
  );
  return useAnswer(result, useIsOnline());
}

/** Asks again each time that `isWorthAsking` turns true. */
function useAnswer<Data>(
  result: UseQueryResult<ServerAnswer<Data> & {isStale: boolean}>,
  isWorthAsking: boolean,
  freshForMs?: number,
): ServerData<Data> {
  const {refetch, data: answer} = result;
  const freshUntil =
    freshForMs && answer && !answer.isStale
      ? Date.parse(answer.fetchedAt) + freshForMs
      : 0;
  const was = useRef(isWorthAsking);
  useEffect(() => {
    if (isWorthAsking && !was.current && Date.now() > freshUntil)
      void refetch();
    was.current = isWorthAsking;
  }, [isWorthAsking, freshUntil, refetch]);
  return {
    ...loaded(result),
    data: answer?.data,
    staleSince: answer?.isStale ? answer.fetchedAt : null,
  };
}
