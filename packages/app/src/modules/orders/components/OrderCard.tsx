import {attentionOf, type Order} from '@erp/domain';
import {RecordCard, type ListedCardProps} from '@erp/ui';
import {memo, type ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useOrderBadges} from '../data/statuses';

interface OrderCardProps extends ListedCardProps {
  order: Order;
  /** Leave it out on the contact's own screen: the number is then the title. */
  contactName?: string;
  /** It has changes that the server has not seen. */
  pending?: boolean;
}

/** Opens its order. */
export const OrderCard = memo(function MemoOrderCard({
  order,
  contactName,
  pending,
  ...card
}: OrderCardProps): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const badges = useOrderBadges();
  const {navigate} = useAppNavigation();
  const status = badges.status(order.status);
  const number = order.number ?? t('unnumbered');
  const size = t('lineCount', {count: order.lines.length});
  const attention = attentionOf(order);
  const date = format.date(order.date);
  return (
    <RecordCard
      tone={status.tone}
      title={contactName ?? number}
      amount={format.money(order.grandTotal)}
      lines={[
        {icon: 'tag-outline', text: contactName === undefined ? size : number},
        attention
          ? {
              icon: 'alert-outline',
              text: t(attention === 'flag' ? 'flagged' : 'needsMapping'),
              tone: 'caution',
            }
          : {
              icon: 'calendar-outline',
              text: contactName === undefined ? date : `${date} · ${size}`,
            },
      ]}
      badges={[
        status,
        badges.channel(order.channel),
        pending && {label: t('common:pending'), icon: 'cloud-upload-outline'},
      ]}
      onPress={() => navigate('OrderDetail', {id: order.id})}
      {...card}
    />
  );
});
