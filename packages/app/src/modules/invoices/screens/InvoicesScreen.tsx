import {invoiceTallies, openInvoiceSums, type InvoiceFilter} from '@erp/client';
import {
  INVOICE_STATUSES,
  ORDER_KIND_RULES,
  ORDER_KINDS,
  type CalendarDate,
  type OrderKind,
} from '@erp/domain';
import {
  ChipRow,
  SearchField,
  SegmentedControl,
  type ChipOption,
  type EmptyStateProps,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useLocalQuery, useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {RecordList, useTalliedSum, type ListSum} from '../../lists';
import {useDocumentFilters} from '../../orders';
import {useInvoiceList} from '../components/useInvoiceList';
import {INVOICE_TONES} from '../data/statuses';

const CHOICES = ['all', 'unpaid', 'overdue', ...INVOICE_STATUSES] as const;
type Choice = (typeof CHOICES)[number];

function filterOf(choice: Choice, today: CalendarDate): InvoiceFilter {
  if (choice === 'all') return {};
  if (choice === 'unpaid') return {unpaid: true};
  if (choice === 'overdue') return {unpaid: true, dueBefore: today};
  return {statuses: [choice]};
}

/** Unpaid invoices add up to what is open on them, and others to their totals. */
function useInvoiceSum(filter: InvoiceFilter): ListSum | undefined {
  const t = useT('invoices');
  const format = useFormat();
  const keepPrevious = true;
  const tallies = useLocalQuery(invoiceTallies, filter, {keepPrevious}).data;
  const open = useLocalQuery(openInvoiceSums, filter, {
    keepPrevious,
    enabled: Boolean(filter.unpaid),
  }).data;
  const sum = useTalliedSum(tallies, figures => t('list.count', figures));
  return filter.unpaid
    ? sum &&
        open && {
          ...sum,
          total: t('openAmount', {amount: format.money(open.total)}),
        }
    : sum;
}

export function InvoicesScreen({
  params,
}: ScreenProps<'Invoices'>): ReactElement {
  const t = useT('invoices');
  const {navigate, setParams} = useAppNavigation();
  const {may, today} = useWorkspace();
  const [search, setSearch] = useState('');
  const kind = params.kind === 'purchase' ? 'purchase' : 'sales';
  const choice = CHOICES.find(each => each === params.filter) ?? 'all';
  const narrowing = useDocumentFilters(params, setParams<'Invoices'>, {kind});
  const filter: InvoiceFilter = {
    kind,
    search,
    ...narrowing.filters,
    ...filterOf(choice, today()),
  };
  const isNarrowed = narrowing.isNarrowed || search.trim() !== '';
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
    if (choice === 'unpaid' && !isNarrowed)
      return {icon: 'check-all', tone: 'success', message: t('list.allPaid')};
    if (choice !== 'all' || isNarrowed)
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
    <RecordList
      list={useInvoiceList(kind)}
      filter={filter}
      sum={useInvoiceSum(filter)}
      empty={emptyState()}
      segments={
        <SegmentedControl<OrderKind>
          label={t('list.kind')}
          options={ORDER_KINDS.map(value => ({
            value,
            label: t(`kinds.${value}`),
          }))}
          value={kind}
          onChange={chosen =>
            setParams<'Invoices'>({kind: chosen, contactId: undefined})
          }
        />
      }
      search={
        <>
          <SearchField
            grow
            label={t('list.search')}
            value={search}
            onChangeText={setSearch}
          />
          {narrowing.button}
        </>
      }
      chips={
        <>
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
          {narrowing.chips}
        </>
      }
    />
  );
}
