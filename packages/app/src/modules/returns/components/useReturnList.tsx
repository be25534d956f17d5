import {returnList, type ReturnFilter, type ReturnSummary} from '@erp/client';
import type {OrderKind} from '@erp/domain';
import {RecordCard} from '@erp/ui';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {
  useDocumentColumns,
  usePrintTogether,
  type ListDefinition,
} from '../../lists';
import {useOrderBadges} from '../../orders';
import {useReturnBadge} from '../data/statuses';

const idOf = ({record}: ReturnSummary): string => record.id;

export function useReturnList(
  kind: OrderKind,
): ListDefinition<ReturnFilter, ReturnSummary> {
  const t = useT('returns');
  const word = useT('lists');
  const orders = useT('orders');
  const {money, date} = useFormat();
  const {navigate} = useAppNavigation();
  const {channel} = useOrderBadges();
  const badgeOf = useReturnBadge();
  const column = useDocumentColumns(kind);
  const print = usePrintTogether();
  const numberOf = ({record}: ReturnSummary): string =>
    record.number ?? t('common:pending');
  return {
    query: returnList,
    defaultSort: '-date',
    idOf,
    nameOf: row => `${numberOf(row)} · ${row.contactName}`,
    open: row => navigate('ReturnDetail', {id: idOf(row)}),
    cardLines: 2,
    card: (row, props) => (
      <RecordCard
        {...props}
        tone={badgeOf(row.record).tone}
        title={row.contactName}
        amount={money(row.record.grandTotal)}
        lines={[
          {icon: 'keyboard-return', text: numberOf(row)},
          {icon: 'calendar-outline', text: date(row.record.date)},
        ]}
        badges={[badgeOf(row.record), channel(row.record.channel)]}
      />
    ),
    columns: [
      {...column.number, width: 150, cell: numberOf},
      {...column.date, cell: ({record}) => date(record.date)},
      {...column.contact, cell: row => row.contactName},
      {
        title: orders('detail.invoice'),
        width: 150,
        cell: ({record}) => record.invoiceNumber,
      },
      {
        title: t('fields.reason'),
        width: 160,
        cell: ({record}) => record.reason,
      },
      {...column.status, cell: ({record}) => [badgeOf(record)]},
      {...column.total, cell: ({record}) => money(record.grandTotal)},
    ],
    actions: [
      {
        label: word('print.action'),
        icon: 'printer-outline',
        appliesTo: ({record}) => record.number !== null,
        together: rows => print('/returns/pdf', rows.map(idOf)),
      },
    ],
  };
}
