import {orderList, type OrderFilter, type OrderSummary} from '@erp/client';
import {
  attentionOf,
  orderActions,
  orderPapers,
  stepAlternatives,
  type OrderKind,
} from '@erp/domain';
import {useRun, useWorkspace} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {
  useDocumentColumns,
  usePrintTogether,
  type BulkAction,
  type ListDefinition,
} from '../../../lists';
import {useOrderBadges} from '../../data/statuses';
import {OrderCard} from '../OrderCard';

type OrdersAction = BulkAction<OrderSummary>;
const idOf = ({order}: OrderSummary): string => order.id;

export function useOrderList(
  kind: OrderKind,
): ListDefinition<OrderFilter, OrderSummary> {
  const t = useT('orders');
  const word = useT('lists');
  const format = useFormat();
  const badges = useOrderBadges();
  const {navigate} = useAppNavigation();
  const {role} = useWorkspace();
  const run = useRun();
  const column = useDocumentColumns(kind);
  const print = usePrintTogether();
  const numberOf = ({order}: OrderSummary): string =>
    order.number ?? t('unnumbered');
  const step = (
    name: 'confirm' | 'ship' | 'receive' | 'invoice',
    icon: OrdersAction['icon'],
    take: (seen: {id: string; baseVersion: number}) => Promise<unknown>,
  ): OrdersAction => ({
    label: t(`actions.${name}`),
    icon,
    appliesTo: ({order}) => orderActions(order, role).includes(name),
    each: ({order}) => take({id: order.id, baseVersion: order.version}),
  });

  return {
    query: orderList,
    defaultSort: '-date',
    idOf,
    nameOf: row => `${numberOf(row)} · ${row.contactName}`,
    open: row => navigate('OrderDetail', {id: idOf(row)}),
    cardLines: 2,
    card: (row, props) => <OrderCard {...row} {...props} />,
    columns: [
      {...column.number, cell: numberOf},
      {...column.date, cell: ({order}) => format.date(order.date)},
      {...column.contact, cell: row => row.contactName},
      {
        title: word('columns.channel'),
        width: 200,
        cell({order}) {
          const attention = attentionOf(order);
          return [
            badges.channel(order.channel),
            attention && {
              tone: 'caution',
              label: t(attention === 'flag' ? 'flagged' : 'needsMapping'),
            },
          ];
        },
      },
      {
        ...column.status,
        cell: ({order, pending}) => [
          badges.status(order.status),
          pending && {label: t('common:pending')},
        ],
      },
      {...column.total, cell: ({order}) => format.money(order.grandTotal)},
    ],
    actions: [
      step('confirm', 'check', seen => run('confirmOrder', seen)),
      step('ship', 'truck-outline', seen => run('shipOrder', seen)),
      step('receive', 'tray-arrow-down', seen => run('receiveOrder', seen)),
      step('invoice', 'receipt-text-plus-outline', ({id, baseVersion}) =>
        run('createInvoice', {orderId: id, baseVersion}),
      ),
      {
        label: t('actions.shipAndInvoice'),
        icon: 'truck-check-outline',
        appliesTo: ({order}) =>
          stepAlternatives(order, role).includes('shipAndInvoice'),
        each: ({order}) =>
          run('shipAndInvoice', {id: order.id, baseVersion: order.version}),
      },
      {
        label: word('print.action'),
        icon: 'printer-outline',
        appliesTo: ({order}) => orderPapers(order).length > 0,
        together: rows => print('/orders/pdf', rows.map(idOf)),
      },
      {
        label: word('print.deliveryNotes'),
        icon: 'file-pdf-box',
        appliesTo: ({order}) => orderPapers(order).includes('deliveryNote'),
        together: rows => print('/orders/delivery-note', rows.map(idOf)),
      },
    ],
  };
}
