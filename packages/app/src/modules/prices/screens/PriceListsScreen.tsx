import {priceListSummaries} from '@erp/client';
import {Fab, RecordCard, Screen, VirtualList} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery, useRefresh, useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {PriceListSheet} from '../components/PriceListSheet';

export function PriceListsScreen(): ReactElement {
  const t = useT('prices');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const [isCreating, setCreating] = useState(false);
  const {data, error, retry} = useLocalQuery(priceListSummaries, null);
  const create = useWorkspace().may('editProducts') && {
    label: t('lists.new'),
    onPress: () => setCreating(true),
  };
  return (
    <Screen>
      <VirtualList
        items={data}
        error={error}
        onRetry={retry}
        onRefresh={useRefresh()}
        keyOf={({list}) => list.id}
        empty={{
          icon: 'tag-multiple-outline',
          message: t('lists.empty'),
          detail: t('lists.emptyDetail'),
          action: create,
        }}
        renderItem={({list, prices, customers}) => (
          <RecordCard
            title={list.name}
            tone={list.archived ? 'neutral' : 'primary'}
            lines={[
              {
                icon: 'tag-outline',
                text: t('priceCount', format.plural(prices)),
              },
              {
                icon: 'account-outline',
                text: t('lists.customers', format.plural(customers)),
              },
            ]}
            badges={[
              {
                tone: list.pricesIncludeVat ? 'info' : 'neutral',
                label: t(list.pricesIncludeVat ? 'withVat' : 'withoutVat'),
              },
              list.archived && {tone: 'neutral', label: t('common:archived')},
            ]}
            onPress={() => navigate('PriceList', {id: list.id})}
          />
        )}
      />
      {create && !!data?.length && <Fab {...create} />}
      {isCreating && (
        <PriceListSheet
          onClose={() => setCreating(false)}
          onSaved={({id}) => {
            setCreating(false);
            navigate('PriceList', {id});
          }}
        />
      )}
    </Screen>
  );
}
