import {contactStanding} from '@erp/client';
import type {AccountSide} from '@erp/domain';
import {Row, Text} from '@erp/ui';
import {memo, type ReactElement} from 'react';
import {useLocalQuery, useSyncField} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {isAny, standingOf, useAccountWords} from '../data/entries';

/** A contact's balance and what is overdue, where there is either. */
export const BalanceLine = memo(function ContactBalanceLine(
  side: AccountSide,
): ReactElement | null {
  const t = useT('balances');
  const format = useFormat();
  const words = useAccountWords();
  const enabled = useSyncField('isReady');
  const {balance = '0', overdue = '0'} =
    useLocalQuery(contactStanding, {...side, today: format.today()}, {enabled})
      .data ?? {};
  if (standingOf(balance) === 'settled' && !isAny(overdue)) return null;
  return (
    <Row wrap testID="balance-line">
      <Text variant="caption">{words.balance(balance)}</Text>
      {isAny(overdue) && (
        <Text variant="caption" tone="error" bold>
          {t(`${side.kind}.overdue`, {amount: format.money(overdue)})}
        </Text>
      )}
    </Row>
  );
});
