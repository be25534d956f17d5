import {openItemList} from '@erp/client';
import {
  dueDateOf,
  isInvoice,
  isMarketplace,
  MARKETPLACE_NAMES,
  openOn,
} from '@erp/domain';
import {
  ActionBar,
  Button,
  RecordCard,
  Screen,
  useRecordHeight,
  VirtualList,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {usePagedQuery, useRecord} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';
import {AgeingPanel, useAgeingFilter} from '../components/AgeingPanel';
import {useAccountWords, useOpenDocument} from '../data/entries';

export function OpenItemsScreen({
  params,
}: ScreenProps<'OpenItems'>): ReactElement {
  const t = useT('balances');
  const payoutWord = useT('payouts');
  const format = useFormat();
  const words = useAccountWords();
  const open = useOpenDocument();
  const {navigate} = useAppNavigation();
  const {contactId} = params;
  const marketplace = isMarketplace(contactId) && contactId;
  const filter = {
    ...useAgeingFilter(params),
    ...(!marketplace && {contactId}),
    ...((marketplace || params.as) && {debtor: contactId}),
  };
  const contact = useRecord('contacts', contactId).data;
  const height = useRecordHeight(1);
  useHeader({
    title: marketplace ? MARKETPLACE_NAMES[marketplace] : contact?.name,
    subtitle: t(`${filter.kind}.owing`),
  });
  return (
    <Screen>
      <AgeingPanel filter={filter} />
      <VirtualList
        {...usePagedQuery(openItemList, filter)}
        clearFab={false}
        itemHeight={height}
        keyOf={item => item.id}
        empty={{icon: 'check-circle-outline', message: t('owing.none')}}
        renderItem={item => {
          const due = words.due(dueDateOf(item));
          return (
            <RecordCard
              testID="open-item"
              height={height}
              tone={due.tone ? 'error' : 'info'}
              title={words.item(item)}
              amount={format.money(openOn(item))}
              lines={[due]}
              onPress={() =>
                open(isInvoice(item) ? 'invoice' : item.type, item.id)
              }
            />
          );
        }}
      />
      <ActionBar>
        {marketplace ? (
          <Button
            grow
            icon="bank-transfer-in"
            label={payoutWord('title')}
            onPress={() => navigate('Payouts', {marketplace})}
          />
        ) : (
          <Button
            grow
            icon="account-outline"
            label={t('owing.openAccount')}
            onPress={() => navigate('ContactDetail', {id: contactId})}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
