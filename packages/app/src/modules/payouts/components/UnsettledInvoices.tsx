import {
  unsettledInvoices,
  type UnsettledFilter,
  type UnsettledInvoice,
} from '@erp/client';
import {
  MARKETPLACE_NAMES,
  openAmountOf,
  type Invoice,
  type Marketplace,
} from '@erp/domain';
import {RecordCard, SearchField} from '@erp/ui';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useWorkspace} from '../../../data';
import {DateField, useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {RecordList, type ListDefinition} from '../../lists';
import {PayoutSheet} from './PayoutSheet';

export function UnsettledInvoices({
  marketplace,
  segments,
}: {
  marketplace: Marketplace;
  segments: ReactNode;
}): ReactElement {
  const t = useT('payouts');
  const word = useT('lists');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const mayRecord = useWorkspace().may('salesInvoices');
  const [search, setSearch] = useState('');
  const [to, setTo] = useState(format.today);
  const [paid, setPaid] = useState<Invoice[]>();
  const openOf = ({invoice}: UnsettledInvoice): string =>
    format.money(openAmountOf(invoice));
  const dateOf = ({invoice}: UnsettledInvoice): string =>
    format.date(invoice.issueDate ?? to);

  const list: ListDefinition<UnsettledFilter, UnsettledInvoice> = {
    query: unsettledInvoices,
    idOf: ({invoice}) => invoice.id,
    nameOf: row => row.orderNumber,
    open: ({invoice}) => navigate('InvoiceDetail', {id: invoice.id}),
    cardLines: 1,
    card: (row, props) => (
      <RecordCard
        {...props}
        tone="info"
        title={row.invoice.party.name}
        amount={openOf(row)}
        lines={[{text: `${row.orderNumber} · ${dateOf(row)}`}]}
      />
    ),
    columns: [
      {
        title: t('orderNumber'),
        width: 130,
        essential: true,
        cell: row => row.orderNumber,
      },
      {title: word('columns.date'), width: 100, cell: dateOf},
      {
        title: word('columns.number'),
        width: 140,
        cell: ({invoice}) => invoice.number,
      },
      {
        title: t('buyer'),
        width: 140,
        kind: 'name',
        essential: true,
        cell: ({invoice}) => invoice.party.name,
      },
      {
        title: word('columns.open'),
        width: 110,
        kind: 'figure',
        essential: true,
        cell: openOf,
      },
    ],
    actions: mayRecord
      ? [
          {
            label: t('record'),
            icon: 'bank-transfer-in',
            appliesTo: () => true,
            together: async rows => setPaid(rows.map(({invoice}) => invoice)),
          },
        ]
      : [],
  };

  return (
    <RecordList
      {...{list, segments}}
      offersAll={mayRecord}
      testID="unsettled"
      filter={{marketplace, search, to}}
      search={
        <SearchField
          grow
          label={t('search')}
          value={search}
          onChangeText={setSearch}
        />
      }
      chips={<DateField label={t('upTo')} value={to} onChange={setTo} />}
      empty={{
        icon: 'check-circle-outline',
        message: t('nothingOpen', {name: MARKETPLACE_NAMES[marketplace]}),
      }}
    >
      {paid && (
        <PayoutSheet
          marketplace={marketplace}
          invoices={paid}
          onClose={() => setPaid(undefined)}
        />
      )}
    </RecordList>
  );
}
