import type {PendingChange} from '@erp/client';
import {showToast} from '@erp/ui';
import {
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import {openConflict, useRefresh, useSyncState} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {isConflict, useRefusedChanges} from '../data/queue';
import {ConflictSheet, QueuedConflictSheet} from './ConflictSheet';

function useErrorToast(): void {
  const t = useT();
  const refresh = useRefresh();
  const {error} = useSyncState();
  useEffect(() => {
    if (error)
      showToast({
        tone: 'error',
        message: error,
        action: {label: t('retry'), onPress: refresh},
      });
  }, [error, refresh, t]);
}

/** Tells of each refusal as it comes, and gives the conflict to ask about, if any. */
function useNewRefusals(): [PendingChange | undefined, (id: string) => void] {
  const t = useT('sync');
  const {navigate} = useAppNavigation();
  const {data: refused} = useRefusedChanges();
  const known = useRef<string[] | null>(null);
  const [toAsk, setToAsk] = useState<string[]>([]);

  useEffect(() => {
    if (!refused) return;
    const fresh = refused.filter(
      ({id}) => known.current?.includes(id) === false,
    );
    known.current = refused.map(({id}) => id);
    setToAsk(ids => [
      ...ids.filter(id => known.current?.includes(id)),
      ...fresh.filter(isConflict).map(({id}) => id),
    ]);
    const reason = fresh.find(change => !isConflict(change))?.refusal?.message;
    if (reason)
      showToast({
        tone: 'error',
        message: t('refused.toast', {reason}),
        action: {
          label: t('refused.review'),
          onPress: () => navigate('PendingChanges'),
        },
      });
  }, [refused, navigate, t]);

  return [
    refused?.find(({id}) => toAsk.includes(id)),
    done => setToAsk(ids => ids.filter(id => id !== done)),
  ];
}

export function SyncOverlay(): ReactElement | null {
  useErrorToast();
  const [queued, dismiss] = useNewRefusals();
  const {ask} = useSyncExternalStore(openConflict.subscribe, openConflict.get);
  const question = ask?.();

  if (question)
    return (
      <ConflictSheet
        conflict={question.conflict}
        onKeepMine={() => question.answer('mine')}
        onTakeTheirs={() => question.answer('theirs')}
        onClose={() => question.answer(null)}
      />
    );
  return queued ? (
    <QueuedConflictSheet
      key={queued.id}
      change={queued}
      onClose={() => dismiss(queued.id)}
    />
  ) : null;
}
