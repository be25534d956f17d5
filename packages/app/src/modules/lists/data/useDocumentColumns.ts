import type {OrderKind} from '@erp/domain';
import {useT} from '../../../shared';
import type {TableColumn} from './definition';

type Heading = Omit<TableColumn<never, '-number' | '-date' | '-total'>, 'cell'>;

/** The columns that orders, invoices and returns share. Each list adds their cells. */
export function useDocumentColumns(
  kind: OrderKind,
): Record<'number' | 'date' | 'contact' | 'status' | 'total', Heading> {
  const t = useT('lists');
  const contact = useT('orders')(`${kind}.contact`);
  return {
    number: {
      title: t('columns.number'),
      width: 130,
      essential: true,
      sort: '-number',
    },
    date: {title: t('columns.date'), width: 100, sort: '-date'},
    contact: {title: contact, width: 110, kind: 'name', essential: true},
    status: {title: t('columns.status'), width: 115, essential: true},
    total: {
      title: t('columns.total'),
      width: 100,
      kind: 'figure',
      essential: true,
      sort: '-total',
    },
  };
}
