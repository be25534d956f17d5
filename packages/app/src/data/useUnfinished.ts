import {keepUnfinished, readUnfinished} from '@erp/client';
import {useCallback, useEffect, useState} from 'react';
import {showFailure} from './failures';
import {useStore} from './workspace';

export interface Unfinished<Work> {
  /** As it was left: null if nothing was begun, and undefined while it loads. */
  left: Work | null | undefined;
  /** Null forgets it. */
  keep(work: Work | null): void;
}

/** Work that is no change yet, and stays on this device until its user comes back to it. */
export function useUnfinished<Work>(key: string): Unfinished<Work> {
  const {local} = useStore();
  const [read, setRead] = useState<{key: string; work: Work | null}>();
  useEffect(() => {
    local
      .exclusively(() => readUnfinished<Work>(local, key))
      .then(work => setRead({key, work}), showFailure);
  }, [local, key]);
  return {
    left: read?.key === key ? read.work : undefined,
    keep: useCallback(
      work => void keepUnfinished(local, key, work).catch(showFailure),
      [local, key],
    ),
  };
}
