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
import {usePrintTogether, type ListDefinition} from '../../lists';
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
  const party = useT('orders')(`${kind}.contact`);
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const {role} = useWorkspace();
  const eInvoice = useT('eInvoice');
  const sendsEInvoices = useSendsEInvoices();
  const run = useRun();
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
        title: word('columns.number'),
        width: 135,
        essential: true,
        sort: '-number',
        cell: ({number}) => number ?? t('draftTitle'),
      },
      {
        title: word('columns.date'),
        width: 100,
        sort: '-date',
        cell: ({issueDate}) => issueDate && format.date(issueDate),
      },
      {
        title: party,
        width: 110,
        kind: 'name',
        essential: true,
        cell: invoice => invoice.party.name,
      },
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
        title: word('columns.status'),
        width: 115,
        essential: true,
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
      {
        title: word('columns.total'),
        width: 100,
        kind: 'figure',
        essential: true,
        sort: '-total',
        cell: ({grandTotal}) => format.money(grandTotal),
      },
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
