import type {PriceList} from '@erp/domain';
import {ChipRow, HeaderPanel, Notice, Screen} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRecord, useWorkspace} from '../../../data';
import {CodeSearchField, NoRecord, useT} from '../../../shared';
import {useHeader, type ScreenProps} from '../../../shell';
import {PriceListMenu} from '../components/PriceListMenu';
import {PriceTable} from '../components/PriceTable';
import {useOpenRepricing} from '../data/useOpenRepricing';

function PriceListView({list}: {list: PriceList}): ReactElement {
  const t = useT('prices');
  const reprice = useOpenRepricing();
  const [search, setSearch] = useState('');
  const [pricedIn, setPricedIn] = useState<string>();
  const [showsMenu, setShowsMenu] = useState(false);
  const filter = {search, pricedIn};
  const whyEmpty = pricedIn ? 'table.nonePriced' : 'table.noProducts';

  useHeader({
    title: list.name,
    subtitle: t(list.pricesIncludeVat ? 'withVat' : 'withoutVat'),
    actions: [
      useWorkspace().may('editProducts') && {
        icon: 'percent-outline',
        label: t('reprice.short'),
        showLabel: true,
        onPress: () => reprice({priceListId: list.id, filter}),
      },
      {
        icon: 'dots-vertical',
        label: t('common:more'),
        onPress: () => setShowsMenu(true),
      },
    ],
  });

  return (
    <Screen>
      <HeaderPanel>
        {list.archived && (
          <Notice
            tone="neutral"
            icon="archive-outline"
            title={t('common:archived')}
            message={t('list.archiveAbout')}
          />
        )}
        <CodeSearchField
          label={t('table.search')}
          value={search}
          onChangeText={setSearch}
          onScan={setSearch}
        />
        <ChipRow
          label={t('table.filter')}
          value={pricedIn}
          onChange={setPricedIn}
          options={[
            {value: undefined, label: t('reprice.allProducts')},
            {value: list.id, label: t('table.priced')},
          ]}
        />
      </HeaderPanel>
      <PriceTable
        {...{list, filter}}
        empty={
          search.trim()
            ? {icon: 'magnify', message: t('common:noMatches')}
            : {icon: 'tag-outline', message: t(whyEmpty)}
        }
      />
      <PriceListMenu
        list={list}
        visible={showsMenu}
        onClose={() => setShowsMenu(false)}
      />
    </Screen>
  );
}

export function PriceListScreen({
  params,
}: ScreenProps<'PriceList'>): ReactElement {
  const t = useT('prices');
  const record = useRecord('priceLists', params.id);
  return record.data ? (
    <PriceListView key={params.id} list={record.data} />
  ) : (
    <NoRecord record={record} missing={t('list.missing')} />
  );
}
