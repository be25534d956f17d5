import {dependentsOf, type PendingChange} from '@erp/client';
import {Column, Notice, RecordCard, Screen, Text, VirtualList} from '@erp/ui';
import {useMemo, type ReactElement} from 'react';
import {useRefresh, useStore, useSyncState} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useHeader} from '../../../shell';
import {RefusedCard} from '../components/RefusedCard';
import {useUnsentChanges} from '../data/queue';
import {useSyncWords} from '../data/wording';

type Entry = PendingChange | 'attention' | 'pending';

function entriesOf(queue: PendingChange[]): Entry[] {
  const section = (name: Entry, ...states: string[]): Entry[] => {
    const changes = queue.filter(change => states.includes(change.state));
    return changes.length > 0 ? [name, ...changes] : [];
  };
  return [
    ...section('attention', 'refused'),
    ...section('pending', 'sending', 'queued'),
  ];
}

function StateNotices(): ReactElement {
  const t = useT('sync');
  const {worksOffline} = useStore();
  const {isOnline, error} = useSyncState();
  return (
    <Column gap="sm">
      {!worksOffline && <Notice message={t('state.onlineOnly')} />}
      {!isOnline && worksOffline && (
        <Notice icon="cloud-off-outline" message={t('state.offline')} />
      )}
      {error && <Notice tone="error" message={error} />}
    </Column>
  );
}

export function PendingChangesScreen(): ReactElement {
  const t = useT('sync');
  const format = useFormat();
  const words = useSyncWords();
  const refresh = useRefresh();
  const {data: queue, loading, error, retry} = useUnsentChanges();
  const entries = useMemo(() => queue && entriesOf(queue), [queue]);
  useHeader({
    actions: [{icon: 'sync', label: t('state.syncNow'), onPress: refresh}],
  });

  function renderEntry(entry: Entry): ReactElement {
    if (typeof entry === 'string')
      return (
        <Text heading={2} bold>
          {t(`sections.${entry}`)}
        </Text>
      );
    return entry.state === 'refused' ? (
      <RefusedCard
        change={entry}
        dependents={dependentsOf(queue ?? [], entry.id)}
      />
    ) : (
      <RecordCard
        tone="progress"
        title={words.title(entry)}
        lines={[
          {icon: 'text-box-outline', text: words.detail(entry)},
          {icon: 'clock-outline', text: format.dateTime(entry.createdAt)},
        ]}
      />
    );
  }

  return (
    <Screen>
      <VirtualList
        items={entries}
        keyOf={entry => (typeof entry === 'string' ? entry : entry.id)}
        renderItem={renderEntry}
        header={<StateNotices />}
        empty={{
          message: t('state.empty'),
          icon: 'cloud-check-outline',
          tone: 'success',
        }}
        loading={loading}
        error={error}
        onRetry={retry}
        onRefresh={refresh}
        clearFab={false}
      />
    </Screen>
  );
}
