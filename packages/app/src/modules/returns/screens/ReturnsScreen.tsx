import {returnTallies} from '@erp/client';
import {mayOrder, ORDER_KINDS, type OrderKind} from '@erp/domain';
import {SearchField, SegmentedControl} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery, useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {RecordList, useTalliedSum} from '../../lists';
import {useDocumentFilters} from '../../orders';
import {useReturnList} from '../components/useReturnList';

export function ReturnsScreen({params}: ScreenProps<'Returns'>): ReactElement {
  const t = useT('returns');
  const orders = useT('orders');
  const {navigate, setParams} = useAppNavigation();
  const change = setParams<'Returns'>;
  const kind: OrderKind = params.kind === 'purchase' ? 'purchase' : 'sales';
  const [search, setSearch] = useState('');
  const narrowing = useDocumentFilters(params, change, {
    kind,
    hasChannels: kind === 'sales',
  });
  const filter = {kind, search, ...narrowing.filters};
  const tallies = useLocalQuery(returnTallies, filter, {
    keepPrevious: true,
  }).data;
  const create = mayOrder(useWorkspace().role, kind) && {
    label: t('titles.find'),
    onPress: () => navigate('FindSale', {kind, contactId: filter.contactId}),
  };
  return (
    <RecordList
      testID="returns"
      list={useReturnList(kind)}
      sum={useTalliedSum(tallies, figures => t('count', figures))}
      {...{filter, create}}
      chips={narrowing.chips}
      segments={
        <SegmentedControl
          label={orders('list.kind')}
          options={ORDER_KINDS.map(value => ({
            value,
            label: orders(`${value}.name`),
          }))}
          value={kind}
          onChange={chosen => change({kind: chosen, contactId: undefined})}
        />
      }
      search={
        <>
          <SearchField
            grow
            label={t('search')}
            value={search}
            onChangeText={setSearch}
          />
          {narrowing.button}
        </>
      }
      empty={
        narrowing.isNarrowed || search.trim()
          ? {icon: 'magnify', message: t('common:noMatches')}
          : {icon: 'keyboard-return', message: t('empty')}
      }
    />
  );
}
