import {ordersToPack, type OrderToPack, type ToPackFilter} from '@erp/client';
import {
  checkStateOf,
  dispatchProblemOf,
  isLateToShip,
  MARKETPLACE_NAMES,
} from '@erp/domain';
import {
  Badge,
  RecordCard,
  Text,
  type BadgeProps,
  type ListedCardProps,
  type RecordLine,
} from '@erp/ui';
import {use, type ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import type {BulkAction, ListDefinition} from '../../lists';
import {useOrderBadges} from '../../orders';
import {ChecksContext} from '../data/useParcelChecks';
import {goodsOf, nameOf} from '../data/wording';

interface Standing {
  deadline: RecordLine;
  /** What holds it back or, if nothing does, its goods. */
  detail: RecordLine;
  badge: BadgeProps | null;
}

function useStanding({order, invoice}: OrderToPack): Standing {
  const t = useT('morningRun');
  const format = useFormat();
  const check = checkStateOf(order, use(ChecksContext));
  const problem = dispatchProblemOf(order, invoice);
  const {shipBy} = order.marketplace;
  const isLate = isLateToShip(order, Date.now());
  const badges: Array<BadgeProps | false> = [
    problem !== null && {label: t('problem'), tone: 'caution'},
    order.status === 'shipped' && {label: t('toInvoice'), tone: 'info'},
    check !== 'unchecked' && {
      label: t(`check.${check}`),
      tone: check === 'checked' ? 'success' : 'progress',
    },
  ];
  return {
    deadline: {
      icon: 'clock-outline',
      text: shipBy
        ? t(isLate ? 'late' : 'due', {time: format.dateTime(shipBy)})
        : format.date(order.date),
      tone: isLate ? 'error' : undefined,
    },
    detail: problem
      ? {icon: 'alert-outline', text: format.wording(problem), tone: 'caution'}
      : {icon: 'package-variant', text: goodsOf(order.lines, format)},
    badge: badges.find(Boolean) || null,
  };
}

function WaitingOrderCard({
  row,
  ...card
}: {row: OrderToPack} & ListedCardProps): ReactElement {
  const {deadline, detail, badge} = useStanding(row);
  const channel = useOrderBadges().channel(row.order.channel);
  return (
    <RecordCard
      {...card}
      tone={badge?.tone ?? 'progress'}
      title={row.contactName}
      lines={[deadline, detail]}
      badges={[channel, !detail.tone && badge]}
    />
  );
}

function Cell({
  row,
  part,
}: {
  row: OrderToPack;
  part: keyof Standing;
}): ReactElement | null {
  const shown = useStanding(row)[part];
  if (!shown) return null;
  return 'text' in shown ? (
    <Text variant="caption" tone={shown.tone ?? 'plain'} numberOfLines={1}>
      {shown.text}
    </Text>
  ) : (
    <Badge {...shown} />
  );
}

export function useToPackList(
  actions: Array<BulkAction<OrderToPack>>,
): ListDefinition<ToPackFilter, OrderToPack> {
  const t = useT('morningRun');
  const word = useT('lists');
  const {navigate} = useAppNavigation();
  return {
    query: ordersToPack,
    idOf: ({order}) => order.id,
    nameOf,
    open: ({order}) => navigate('OrderDetail', {id: order.id}),
    cardLines: 2,
    card: (row, props) => <WaitingOrderCard row={row} {...props} />,
    columns: [
      {
        title: t('shipBy'),
        width: 185,
        essential: true,
        cell: row => <Cell row={row} part="deadline" />,
      },
      {
        title: t('buyer'),
        width: 150,
        essential: true,
        cell: row => row.contactName,
      },
      {
        title: word('columns.number'),
        width: 190,
        cell: ({order}) =>
          `${MARKETPLACE_NAMES[order.channel]} ${order.marketplace.orderNumber}`,
      },
      {
        title: t('goods'),
        width: 160,
        kind: 'name',
        essential: true,
        cell: row => <Cell row={row} part="detail" />,
      },
      {
        title: word('columns.status'),
        width: 125,
        essential: true,
        cell: row => <Cell row={row} part="badge" />,
      },
    ],
    actions,
  };
}
