import {owingContacts} from '@erp/client';
import {ORDER_KINDS} from '@erp/domain';
import {
  RecordCard,
  Screen,
  SegmentedControl,
  useRecordHeight,
  VirtualList,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {usePagedQuery} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';
import {AgeingPanel, useAgeingFilter} from '../components/AgeingPanel';
import {useAccountWords} from '../data/entries';

export function WhoOwesScreen({params}: ScreenProps<'WhoOwes'>): ReactElement {
  const t = useT('balances');
  const format = useFormat();
  const words = useAccountWords();
  const {navigate, setParams} = useAppNavigation();
  const filter = useAgeingFilter(params);
  const {kind, bucket: days} = filter;
  const height = useRecordHeight(1);
  useHeader({
    actions: [
      {
        icon: 'checkbook',
        label: t('titles.cheques'),
        showLabel: true,
        onPress: () =>
          navigate('Cheques', {
            direction: kind === 'sales' ? 'received' : 'given',
          }),
      },
    ],
  });
  return (
    <Screen>
      <AgeingPanel filter={filter}>
        <SegmentedControl
          label={t('side')}
          options={ORDER_KINDS.map(value => ({
            value,
            label: t(`${value}.owing`),
          }))}
          value={kind}
          onChange={side => setParams<'WhoOwes'>({kind: side})}
        />
      </AgeingPanel>
      <VirtualList
        {...usePagedQuery(owingContacts, filter)}
        itemHeight={height}
        keyOf={contact => contact.id}
        empty={{icon: 'check-circle-outline', message: t('owing.none')}}
        renderItem={({id, name, count, total, earliestDue}) => {
          const due = words.due(earliestDue);
          return (
            <RecordCard
              testID="owing-contact"
              height={height}
              tone={due.tone ? 'error' : 'info'}
              title={name}
              amount={format.money(total)}
              lines={[due]}
              badges={[{label: t('owing.items', {count})}]}
              onPress={() =>
                navigate('OpenItems', {contactId: id, kind, days, as: 'debtor'})
              }
            />
          );
        }}
      />
    </Screen>
  );
}
