import {invoiceList, type InvoiceFilter} from '@erp/client';
import {
  canMoveEInvoice,
  invoiceActions,
  takesEInvoice,
  openAmountOf,
  UNPAID_INVOICE_STATUSES,
  type Invoice,
  type OrderKind,
} from '@erp/domain';
import {sortBy} from 'es-toolkit';
import {Badge} from '@erp/ui';
import type {ReactElement} from 'react';
import {useRun, useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useEInvoiceBadge, useSendsEInvoices} from '../../e-invoice';
import {
  useDocumentColumns,
  usePrintTogether,
  type ListDefinition,
} from '../../lists';
import {INVOICE_TONES, lateness} from '../data/statuses';
import {InvoiceCard} from './InvoiceCard';

function EInvoiceBadge({invoice}: {invoice: Invoice}): ReactElement | null {
  const badge = useEInvoiceBadge(invoice);
  return badge ? <Badge {...badge} /> : null;
}

const idOf = (invoice: Invoice): string => invoice.id;

export function useInvoiceList(
  kind: OrderKind,
): ListDefinition<InvoiceFilter, Invoice> {
  const t = useT('invoices');
  const word = useT('lists');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const {role} = useWorkspace();
  const eInvoice = useT('eInvoice');
  const sendsEInvoices = useSendsEInvoices();
  const run = useRun();
  const column = useDocumentColumns(kind);
  const print = usePrintTogether();
  return {
    query: invoiceList,
    idOf,
    nameOf: invoice =>
      `${invoice.number ?? invoice.orderNumber ?? t('draftTitle')} · ${invoice.party.name}`,
    open: ({id}) => navigate('InvoiceDetail', {id}),
    cardLines: 2,
    card: (invoice, props) => <InvoiceCard invoice={invoice} {...props} />,
    columns: [
      {
        ...column.number,
        width: 135,
        cell: ({number}) => number ?? t('draftTitle'),
      },
      {
        ...column.date,
        cell: ({issueDate}) => issueDate && format.date(issueDate),
      },
      {...column.contact, cell: invoice => invoice.party.name},
      {
        title: word('columns.due'),
        width: 150,
        sort: 'due',
        cell(invoice) {
          const late = lateness(invoice, t, format);
          return late
            ? [{tone: 'error', label: late.text}]
            : invoice.dueDate && format.date(invoice.dueDate);
        },
      },
      {
        ...column.status,
        cell: ({status}) => [
          {label: t(`status.${status}`), tone: INVOICE_TONES[status]},
        ],
      },
      {
        title: word('columns.eInvoice'),
        width: 130,
        cell: invoice => <EInvoiceBadge invoice={invoice} />,
      },
      {
        title: word('columns.open'),
        width: 100,
        kind: 'figure',
        cell: invoice =>
          UNPAID_INVOICE_STATUSES.includes(invoice.status)
            ? format.money(openAmountOf(invoice))
            : null,
      },
      {...column.total, cell: ({grandTotal}) => format.money(grandTotal)},
    ],
    actions: [
      {
        label: t('issue.action'),
        icon: 'check-decagram-outline',
        appliesTo: invoice => invoiceActions(invoice, role).includes('issue'),
        each: ({id, version}) =>
          run('issueInvoice', {id, baseVersion: version}),
      },
      {
        label: eInvoice('send'),
        icon: 'send-outline',
        appliesTo: invoice =>
          sendsEInvoices &&
          takesEInvoice(invoice) &&
          canMoveEInvoice(invoice, 'queued'),
        // Legal numbers are taken at sending, and should follow the dates.
        inOrder: rows => sortBy(rows, ['issueDate', 'number']),
        each: ({id}) => run('sendEInvoice', {id}),
      },
      {
        label: word('print.action'),
        icon: 'printer-outline',
        appliesTo: () => true,
        together: rows => print('/invoices/pdf', rows.map(idOf)),
      },
    ],
  };
}
