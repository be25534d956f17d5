import {chequeList, chequeSums, type ChequeFilter} from '@erp/client';
import type {AccountEntry} from '@erp/domain';
import {
  ChipRow,
  HeaderPanel,
  KeyValue,
  RecordCard,
  Screen,
  SegmentedControl,
  VirtualList,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {useLocalQuery, usePagedQuery, useRecord} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';

const DIRECTIONS = ['received', 'given'] as const;

function ChequeCard({cheque}: {cheque: AccountEntry}): ReactElement {
  const t = useT('balances');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const name = useRecord('contacts', cheque.contactId).data?.name ?? '';
  const due = cheque.dueDate ?? cheque.date;
  const isToday = due === format.today();
  return (
    <RecordCard
      testID="cheque"
      tone={isToday ? 'caution' : 'info'}
      title={format.date(due)}
      amount={format.money(cheque.amount)}
      lines={[
        {icon: 'account-outline', text: name},
        cheque.reference && {icon: 'pound', text: cheque.reference},
      ]}
      badges={[isToday && {label: t('cheques.today'), tone: 'caution'}]}
      onPress={() => navigate('AccountEntry', {id: cheque.id})}
    />
  );
}

export function ChequesScreen({params}: ScreenProps<'Cheques'>): ReactElement {
  const t = useT('balances');
  const format = useFormat();
  const {setParams} = useAppNavigation();
  const filter: ChequeFilter = {
    direction: params.direction === 'given' ? 'given' : 'received',
    past: params.filter === 'past',
    contactId: params.contactId,
    today: format.today(),
  };
  const sums = useLocalQuery(chequeSums, filter, {keepPrevious: true}).data;
  useHeader({subtitle: useRecord('contacts', params.contactId).data?.name});
  return (
    <Screen>
      <HeaderPanel>
        <SegmentedControl
          label={t('titles.cheques')}
          options={DIRECTIONS.map(value => ({
            value,
            label: t(`cheques.${value}`),
          }))}
          value={filter.direction}
          onChange={direction => setParams<'Cheques'>({direction})}
        />
        <ChipRow
          label={t('payment.dueDate')}
          options={[
            {value: false, label: t('cheques.upcoming')},
            {value: true, label: t('cheques.past')},
          ]}
          value={filter.past}
          onChange={past =>
            setParams<'Cheques'>({filter: past ? 'past' : undefined})
          }
        />
        <KeyValue
          strong
          testID="cheque-total"
          label={sums ? t('cheques.count', {count: sums.count}) : ' '}
          value={sums ? format.money(sums.total) : ' '}
        />
      </HeaderPanel>
      <VirtualList
        {...usePagedQuery(chequeList, filter)}
        keyOf={cheque => cheque.id}
        empty={{icon: 'checkbook', message: t('cheques.none')}}
        renderItem={cheque => <ChequeCard cheque={cheque} />}
      />
    </Screen>
  );
}
