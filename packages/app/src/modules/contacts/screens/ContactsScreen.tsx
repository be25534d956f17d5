import {contactList} from '@erp/client';
import type {Contact} from '@erp/domain';
import {
  Chip,
  Fab,
  HeaderPanel,
  Row,
  Screen,
  SearchField,
  SegmentedControl,
  useRecordHeight,
  VirtualList,
  type EmptyStateProps,
} from '@erp/ui';
import {useCallback, useState, type ReactElement} from 'react';
import {usePagedQuery, useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {
  useAppNavigation,
  useSelectedId,
  type ScreenProps,
} from '../../../shell';
import {ContactCard} from '../components/ContactCard';

const SIDES = ['customer', 'supplier'] as const;

export function ContactsScreen({
  params,
}: ScreenProps<'Contacts'>): ReactElement {
  const t = useT('contacts');
  const {navigate, setParams} = useAppNavigation();
  const mayEdit = useWorkspace().may('editContacts');
  const selectedId = useSelectedId();
  const height = useRecordHeight(1);
  const type = params.type === 'supplier' ? 'supplier' : 'customer';
  const archived = params.filter === 'archived';
  const [search, setSearch] = useState('');
  const list = usePagedQuery(contactList, {type, search, archived});
  const open = useCallback(
    ({id}: Contact) => navigate('ContactDetail', {id}),
    [navigate],
  );
  const create = {
    label: t(`${type}.create`),
    onPress: () => navigate('ContactForm', {type}),
  };

  function emptyState(): EmptyStateProps {
    if (search.trim()) return {icon: 'magnify', message: t('common:noMatches')};
    if (archived) return {icon: 'archive-outline', message: t('noArchived')};
    return {
      icon: 'account-group-outline',
      message: t(`${type}.empty`),
      action: mayEdit && {...create, icon: 'plus'},
    };
  }

  return (
    <Screen>
      <HeaderPanel>
        <SegmentedControl<(typeof SIDES)[number]>
          label={t('fields.type')}
          options={SIDES.map(value => ({value, label: t(`${value}.list`)}))}
          value={type}
          onChange={side => setParams<'Contacts'>({type: side})}
        />
        <Row>
          <SearchField
            grow
            label={t(`${type}.search`)}
            value={search}
            onChangeText={setSearch}
          />
          <Chip
            label={t('common:archived')}
            selected={archived}
            onPress={() =>
              setParams<'Contacts'>({filter: archived ? undefined : 'archived'})
            }
          />
        </Row>
      </HeaderPanel>
      <VirtualList
        {...list}
        keyOf={row => row.contact.id}
        itemHeight={height}
        extraData={selectedId}
        empty={emptyState()}
        renderItem={row => (
          <ContactCard
            {...row}
            height={height}
            selected={row.contact.id === selectedId}
            onPress={open}
          />
        )}
      />
      {mayEdit && <Fab {...create} />}
    </Screen>
  );
}
