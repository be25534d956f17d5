import {invoiceList, openInvoiceSums, type InvoiceFilter} from '@erp/client';
import {
  INVOICE_STATUSES,
  ORDER_KIND_RULES,
  ORDER_KINDS,
  type CalendarDate,
  type OrderKind,
} from '@erp/domain';
import {
  ChipRow,
  HeaderPanel,
  Row,
  Screen,
  SearchField,
  SegmentedControl,
  Text,
  useRecordHeight,
  VirtualList,
  type ChipOption,
  type EmptyStateProps,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery, usePagedQuery, useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {
  useAppNavigation,
  useSelectedId,
  type ScreenProps,
} from '../../../shell';
import {InvoiceCard} from '../components/InvoiceCard';
import {INVOICE_TONES} from '../data/statuses';

const CHOICES = ['all', 'unpaid', 'overdue', ...INVOICE_STATUSES] as const;
type Choice = (typeof CHOICES)[number];

function filterOf(choice: Choice, today: CalendarDate): InvoiceFilter {
  if (choice === 'all') return {};
  if (choice === 'unpaid') return {unpaid: true};
  if (choice === 'overdue') return {unpaid: true, dueBefore: today};
  return {statuses: [choice]};
}

function OpenSum({filter}: {filter: InvoiceFilter}): ReactElement {
  const t = useT('invoices');
  const format = useFormat();
  const {data} = useLocalQuery(openInvoiceSums, filter, {keepPrevious: true});
  const {count, total} = data ?? {count: 0, total: '0'};
  return (
    <Row justify="space-between" testID="open-sum" aria-busy={!data}>
      <Text variant="caption">
        {data && t('list.count', {count, shown: format.number(count)})}
      </Text>
      <Text variant="label" tone="plain">
        {data ? t('openAmount', {amount: format.money(total)}) : ' '}
      </Text>
    </Row>
  );
}

export function InvoicesScreen({
  params,
}: ScreenProps<'Invoices'>): ReactElement {
  const t = useT('invoices');
  const {navigate, setParams} = useAppNavigation();
  const {may, today} = useWorkspace();
  const selectedId = useSelectedId();
  const height = useRecordHeight(2);
  const [search, setSearch] = useState('');
  const kind = params.kind === 'purchase' ? 'purchase' : 'sales';
  const choice = CHOICES.find(each => each === params.filter) ?? 'all';
  const filter: InvoiceFilter = {kind, search, ...filterOf(choice, today())};
  const list = usePagedQuery(invoiceList, filter);
  const chips: Array<ChipOption<Choice>> = [
    {value: 'all', label: t('common:all')},
    {value: 'unpaid', label: t('unpaid')},
    {value: 'overdue', label: t('overdue')},
    ...INVOICE_STATUSES.map(value => ({
      value,
      label: t(`status.${value}`),
      tone: INVOICE_TONES[value],
    })),
  ];

  function emptyState(): EmptyStateProps {
    if (choice === 'unpaid' && !search.trim())
      return {icon: 'check-all', tone: 'success', message: t('list.allPaid')};
    if (choice !== 'all' || search.trim())
      return {icon: 'magnify', message: t('common:noMatches')};
    return {
      icon: 'receipt-text-outline',
      message: t('list.empty'),
      action: may(ORDER_KIND_RULES[kind].invoicePermission) && {
        icon: 'plus',
        label: t('list.create'),
        onPress: () => navigate('Orders', {kind}),
      },
    };
  }

  return (
    <Screen>
      <HeaderPanel>
        <SegmentedControl<OrderKind>
          label={t('list.kind')}
          options={ORDER_KINDS.map(value => ({
            value,
            label: t(`kinds.${value}`),
          }))}
          value={kind}
          onChange={chosen => setParams<'Invoices'>({kind: chosen})}
        />
        <SearchField
          label={t('list.search')}
          value={search}
          onChangeText={setSearch}
        />
        <ChipRow
          label={t('list.status')}
          options={chips}
          value={choice}
          onChange={chosen =>
            setParams<'Invoices'>({
              filter: chosen === 'all' ? undefined : chosen,
            })
          }
        />
        {filter.unpaid && Boolean(list.items?.length) && (
          <OpenSum filter={filter} />
        )}
      </HeaderPanel>
      <VirtualList
        {...list}
        clearFab={false}
        keyOf={invoice => invoice.id}
        itemHeight={height}
        extraData={selectedId}
        empty={emptyState()}
        renderItem={invoice => (
          <InvoiceCard
            {...{invoice, height}}
            selected={invoice.id === selectedId}
          />
        )}
      />
    </Screen>
  );
}
