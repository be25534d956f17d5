import type {ApiKey} from '@erp/domain';
import {
  ConfirmSheet,
  Fab,
  IconButton,
  RecordCard,
  Screen,
  showToast,
  VirtualList,
  type RecordLine,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useServerQuery, useStore, withRetryToast} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {NewKeySheet} from '../components/NewKeySheet';
import {ROLE_TONES} from '../components/roles';
import {useTeam} from '../data/useTeam';

export function ApiKeysScreen(): ReactElement {
  const t = useT('accounts');
  const format = useFormat();
  const {remote} = useStore();
  const {
    data,
    error,
    retry: reload,
  } = useServerQuery<{items: ApiKey[]}>('/api-keys', undefined, {
    reads: ['memberships'],
  });
  const team = useTeam().data;
  const [creating, setCreating] = useState(false);
  const [revoking, setRevoking] = useState<ApiKey>();
  const create = {label: t('keys.create'), onPress: () => setCreating(true)};

  function makerOf({grantedBy}: ApiKey): RecordLine | undefined {
    const maker = grantedBy && team?.find(({userId}) => userId === grantedBy);
    return maker
      ? {icon: 'account-outline', text: maker.displayName ?? maker.email}
      : undefined;
  }

  async function revoke({id}: ApiKey): Promise<void> {
    await remote.call('DELETE', `/api-keys/${id}`);
    await reload();
    showToast({message: t('keys.revoked')});
    setRevoking(undefined);
  }

  return (
    <Screen>
      <VirtualList
        items={data?.items}
        error={error}
        onRetry={reload}
        onRefresh={async () => reload()}
        extraData={team}
        keyOf={key => key.id}
        empty={{icon: 'key-outline', message: t('keys.empty'), action: create}}
        renderItem={key => (
          <RecordCard
            tone={ROLE_TONES[key.role]}
            title={key.name}
            lines={[
              {icon: 'calendar-outline', text: format.dateTime(key.createdAt)},
              makerOf(key),
            ]}
            badges={[
              {label: t(`roles.${key.role}`), tone: ROLE_TONES[key.role]},
            ]}
            trailing={
              <IconButton
                icon="trash-can-outline"
                tone="error"
                label={t('keys.revokeNamed', {name: key.name})}
                onPress={() => setRevoking(key)}
              />
            }
          />
        )}
      />
      {Boolean(data?.items.length) && <Fab {...create} />}
      {creating && (
        <NewKeySheet onCreated={reload} onClose={() => setCreating(false)} />
      )}
      {revoking && (
        <ConfirmSheet
          tone="error"
          title={t('keys.revokeTitle', {name: revoking.name})}
          message={t('keys.revokeMessage')}
          confirmLabel={t('keys.revoke')}
          onConfirm={() => withRetryToast(() => revoke(revoking))}
          onClose={() => setRevoking(undefined)}
        />
      )}
    </Screen>
  );
}
