import {returnsOfInvoice} from '@erp/client';
import {isStandingReturn, type Invoice} from '@erp/domain';
import {Badge, ListRow} from '@erp/ui';
import type {ReactElement} from 'react';
import {useLocalQuery, useRecord} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {useOrderBadges} from '../../data/statuses';

/** A row that opens the other order of an exchange. */
export function OrderLink({
  id,
  subtitle,
}: {
  id: string;
  subtitle: string;
}): ReactElement | null {
  const t = useT('orders');
  const badges = useOrderBadges();
  const {navigate} = useAppNavigation();
  const order = useRecord('orders', id).data;
  return order ? (
    <ListRow
      icon="swap-horizontal"
      title={order.number ?? t('unnumbered')}
      subtitle={subtitle}
      trailing={<Badge {...badges.status(order.status)} />}
      onPress={() => navigate('OrderDetail', {id})}
    />
  ) : null;
}

/** A row for each of an invoice's returns. */
export function ReturnLinks({invoice}: {invoice: Invoice}): ReactElement[] {
  const t = useT('returns');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const {data = []} = useLocalQuery(returnsOfInvoice, invoice.id, {
    enabled: invoice.hasReturns !== undefined,
  });
  return data.map(record => (
    <ListRow
      key={record.id}
      testID="return-link"
      icon="keyboard-return"
      tone={isStandingReturn(record) ? 'caution' : 'neutral'}
      title={record.number ?? t('titles.return')}
      subtitle={`${t(`status.${record.status}`)} · ${format.date(record.date)}`}
      value={format.money(record.grandTotal)}
      onPress={() => navigate('ReturnDetail', {id: record.id})}
    />
  ));
}
