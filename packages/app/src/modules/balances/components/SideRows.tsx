import {chequeSums, type SideFigures} from '@erp/client';
import type {AccountSide, Decimal} from '@erp/domain';
import {Button, ListRow, showToast} from '@erp/ui';
import type {ReactElement} from 'react';
import {useCommand, useLocalQuery, withRetryToast} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {isAny, useMayBook} from '../data/entries';

/** What is overdue, credit, deposits and cheques on one side, each only where there is any. */
export function SideRows({
  side: {contactId, kind},
  figures: {open, overdue, freeCredit, deposits},
  onRefund,
}: {
  side: AccountSide;
  figures: SideFigures;
  onRefund: (amount: Decimal) => void;
}): ReactElement {
  const t = useT('balances');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const mayBook = useMayBook()(kind);
  const applyCredit = useCommand('applyCredit');
  const direction = kind === 'sales' ? 'received' : 'given';
  const cheques = useLocalQuery(chequeSums, {
    direction,
    contactId,
    today: format.today(),
  }).data;
  const applying = {
    label: t('credit.apply'),
    onPress: () =>
      withRetryToast(async () => {
        await applyCredit({id: contactId, kind});
        showToast({message: t('credit.applied')});
      }),
  };
  return (
    <>
      {isAny(overdue) && (
        <ListRow
          icon="clock-alert-outline"
          tone="error"
          title={t(`${kind}.overdue`, {amount: format.money(overdue)})}
          onPress={() => navigate('OpenItems', {contactId, kind})}
        />
      )}
      {isAny(freeCredit) && (
        <ListRow
          testID="credit"
          icon="wallet-outline"
          title={format.money(freeCredit)}
          subtitle={t(`${kind}.credit`)}
          trailing={
            mayBook && (
              <Button
                compact
                variant="text"
                label={t(`${kind}.refund`)}
                onPress={() => onRefund(freeCredit)}
              />
            )
          }
        />
      )}
      {mayBook && isAny(freeCredit) && isAny(open) && (
        <Button compact variant="text" icon="swap-horizontal" {...applying} />
      )}
      {isAny(deposits) && (
        <ListRow
          testID="deposits"
          icon="lock-clock"
          title={format.money(deposits)}
          subtitle={t('credit.deposits')}
        />
      )}
      {cheques && cheques.count > 0 && (
        <ListRow
          icon="checkbook"
          title={format.money(cheques.total)}
          subtitle={t('cheques.toFallDue', {count: cheques.count})}
          onPress={() => navigate('Cheques', {direction, contactId})}
        />
      )}
    </>
  );
}
