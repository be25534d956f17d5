import {contactSums} from '@erp/client';
import {
  Chip,
  SearchField,
  SegmentedControl,
  useIsWide,
  type EmptyStateProps,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery, useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';
import {RecordList} from '../../lists';
import {useContactList} from '../components/useContactList';

const SIDES = ['customer', 'supplier'] as const;

export function ContactsScreen({
  params,
}: ScreenProps<'Contacts'>): ReactElement {
  const t = useT('contacts');
  const {navigate, setParams} = useAppNavigation();
  const mayEdit = useWorkspace().may('editContacts');
  const word = useT('lists');
  const format = useFormat();
  const type = params.type === 'supplier' ? 'supplier' : 'customer';
  const archived = params.filter === 'archived';
  const [search, setSearch] = useState('');
  // A month of a marketplace's shoppers would bury the customers.
  const withoutShoppers = !archived && !search.trim();
  const filter = {type, search, archived, withoutShoppers} as const;
  const sums = useLocalQuery(contactSums, filter, {keepPrevious: true}).data;
  const sum = sums && {
    count: word('counts.contacts', format.plural(sums.count)),
    total: word('balance', {amount: format.money(sums.total)}),
  };
  const create = {
    label: t(`${type}.create`),
    onPress: () => navigate('ContactForm', {type}),
  };
  const importFile = (): void => navigate('ContactImport', {type});
  const accountWord = useT('balances');
  const wide = useIsWide();
  useHeader({
    actions: [
      !wide && {
        icon: 'account-cash-outline',
        label: accountWord('titles.whoOwes'),
        showLabel: true,
        onPress: () =>
          navigate('WhoOwes', {
            kind: type === 'supplier' ? 'purchase' : 'sales',
          }),
      },
      {
        icon: mayEdit ? 'file-import-outline' : 'file-export-outline',
        label: t(mayEdit ? 'titles.contactImport' : 'import.exportTitle'),
        showLabel: wide,
        onPress: importFile,
      },
    ],
  });

  function emptyState(): EmptyStateProps {
    if (search.trim()) return {icon: 'magnify', message: t('common:noMatches')};
    if (archived) return {icon: 'archive-outline', message: t('noArchived')};
    return {
      icon: 'account-group-outline',
      message: t(`${type}.empty`),
      action: mayEdit && {...create, icon: 'plus'},
      secondaryAction: mayEdit && {
        label: t('import.fromFile'),
        onPress: importFile,
      },
    };
  }

  return (
    <RecordList
      {...{filter, sum}}
      list={useContactList()}
      empty={emptyState()}
      create={mayEdit && create}
      segments={
        <SegmentedControl<(typeof SIDES)[number]>
          label={t('fields.type')}
          options={SIDES.map(value => ({value, label: t(`${value}.list`)}))}
          value={type}
          onChange={side => setParams<'Contacts'>({type: side})}
        />
      }
      search={
        <>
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
        </>
      }
    />
  );
}
