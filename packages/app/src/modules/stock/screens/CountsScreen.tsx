import {stockCountList} from '@erp/client';
import {netValueOf} from '@erp/domain';
import {Fab, RecordCard, Screen, useRecordHeight, VirtualList} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {usePagedQuery, useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {NewCountSheet} from '../components/NewCountSheet';
import {COUNT_TONES, scopeText} from '../data/statuses';

export function CountsScreen(): ReactElement {
  const t = useT('stock');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const height = useRecordHeight(2);
  const [starting, setStarting] = useState(false);
  const start = useWorkspace().may('adjustStock') && {
    label: t('counts.new'),
    onPress: () => setStarting(true),
  };
  return (
    <Screen>
      <VirtualList
        {...usePagedQuery(stockCountList, {})}
        keyOf={count => count.id}
        itemHeight={height}
        empty={{
          icon: 'clipboard-check-outline',
          message: t('counts.empty'),
          detail: t('counts.how'),
          action: start,
        }}
        renderItem={count => {
          const {status, posting} = count;
          return (
            <RecordCard
              height={height}
              tone={COUNT_TONES[status]}
              title={count.name}
              amount={
                posting ? format.money(netValueOf(posting.totals)) : undefined
              }
              lines={[
                {icon: 'tag-outline', text: scopeText(t, count)},
                {
                  icon: 'calendar-outline',
                  text: format.dateTime(posting?.at ?? count.createdAt),
                },
              ]}
              badges={[
                {label: t(`status.${status}`), tone: COUNT_TONES[status]},
              ]}
              onPress={() => navigate('StockCount', {id: count.id})}
            />
          );
        }}
      />
      {start && <Fab {...start} />}
      {starting && <NewCountSheet onClose={() => setStarting(false)} />}
    </Screen>
  );
}
