import type {ApiKey, Membership} from '@erp/domain';
import {Column, ListRow, Section, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useServerQuery} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {Answered} from './Answered';

/** The members and API keys that the backup brought back. */
export function AccessStep(): ReactElement {
  const t = useT('restores');
  const accounts = useT('accounts');
  const {navigate} = useAppNavigation();
  const team = useServerQuery<{items: Membership[]}>(
    '/memberships',
    undefined,
    {reads: ['memberships']},
  ).data?.items.filter(({status}) => status !== 'removed');
  const keys = useServerQuery<{items: ApiKey[]}>('/api-keys', undefined, {
    reads: ['memberships'],
  });
  return (
    <Section title={t('access.title')}>
      <Text variant="caption">{t('access.hint')}</Text>
      <Answered answer={keys}>
        {({items}) => (
          <Column gap="xs">
            {team?.map(({id, displayName, email, role, status}) => (
              <ListRow
                key={id}
                icon="account-outline"
                title={displayName ?? email}
                subtitle={
                  status === 'invited' ? accounts('team.invited') : undefined
                }
                value={accounts(`roles.${role}`)}
                onPress={() => navigate('Team')}
              />
            ))}
            {items.map(({id, name, role}) => (
              <ListRow
                key={id}
                icon="key-outline"
                title={name}
                subtitle={t('access.key')}
                value={accounts(`roles.${role}`)}
                onPress={() => navigate('ApiKeys')}
              />
            ))}
          </Column>
        )}
      </Answered>
    </Section>
  );
}
