import {orderList, orderTallies} from '@erp/client';
import {
  isCalendarDate,
  mayOrder,
  ORDER_KINDS,
  type OrderKind,
} from '@erp/domain';
import {
  Chip,
  Column,
  Fab,
  HeaderPanel,
  IconButton,
  Row,
  Screen,
  SearchField,
  SegmentedControl,
  useRecordHeight,
  VirtualList,
} from '@erp/ui';
import {useRef, useState, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {usePagedQuery, useLocalQuery, useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {
  useAppNavigation,
  useHeader,
  useSelectedId,
  type ScreenProps,
} from '../../../shell';
import {OrderCard} from '../components/OrderCard';
import {DateFilterSheet, type Dates} from '../components/list/DateFilterSheet';
import {FilterChips} from '../components/list/FilterChips';
import {filterNamesOf, statusFilterOf} from '../components/list/filters';
import {useTabBlur} from '../components/list/useTabBlur';
import {useKeys} from '../components/useKeys';

const NO_DATES = {from: undefined, to: undefined};

function datesIn({from = '', to = ''}: Partial<Dates>): Dates | undefined {
  return isCalendarDate(from) && isCalendarDate(to) ? {from, to} : undefined;
}

export function OrdersScreen({params}: ScreenProps<'Orders'>): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const {role} = useWorkspace();
  const {navigate, setParams} = useAppNavigation();
  const selectedId = useSelectedId();
  const height = useRecordHeight(2);
  const [choosingDates, setChoosingDates] = useState(false);

  const kind = params.kind === 'purchase' ? 'purchase' : 'sales';
  const filter =
    filterNamesOf(kind).find(name => name === params.filter) ?? 'all';
  const today = format.today();
  const dates = filter === 'today' ? {from: today, to: today} : datesIn(params);
  const change = setParams<'Orders'>;
  const [search, setSearch] = useState('');
  // A Dashboard card must equal the list that it opens, so a search ends when its tab is left.
  useTabBlur(() => setSearch(''));

  const scope = {kind, search, ...dates} as const;
  const list = usePagedQuery(orderList, {...scope, ...statusFilterOf(filter)});
  const tallies = useLocalQuery(orderTallies, scope, {keepPrevious: true});

  const create = mayOrder(role, kind) && {
    label: t(`${kind}.new`),
    onPress: () => navigate('OrderEditor', {kind}),
  };
  const field = useRef<TextInput>(null);
  useKeys({n: create && create.onPress}, () => field.current?.focus());
  useHeader({
    actions: [
      {
        icon: 'receipt-text-outline',
        label: t('list.invoices'),
        showLabel: true,
        onPress: () => navigate('Invoices', {kind}),
      },
    ],
  });

  const range =
    dates && [...new Set([dates.from, dates.to])].map(format.date).join(' – ');
  const narrowed = filter !== 'all' || search.trim() !== '' || dates;
  return (
    <Screen>
      <HeaderPanel>
        <SegmentedControl<OrderKind>
          label={t('list.kind')}
          value={kind}
          options={ORDER_KINDS.map(value => ({
            value,
            label: t(`${value}.name`),
          }))}
          onChange={next => change({kind: next, filter: undefined})}
        />
        <Row>
          <SearchField
            ref={field}
            grow
            label={t(`${kind}.search`)}
            value={search}
            onChangeText={setSearch}
            onSubmit={() => {
              const first = list.items?.[0];
              if (first && search)
                navigate('OrderDetail', {id: first.order.id});
            }}
          />
          <IconButton
            icon="calendar-range-outline"
            variant={dates ? 'filled' : 'outlined'}
            tone={dates ? 'primary' : 'neutral'}
            label={t('list.dates')}
            onPress={() => setChoosingDates(true)}
          />
        </Row>
        <Column gap="none">
          <FilterChips
            kind={kind}
            value={filter}
            tallies={tallies.data ?? undefined}
            onChange={next =>
              change({filter: next === 'all' ? undefined : next, ...dates})
            }
          />
          {range && (
            <Row>
              <Chip
                selected
                role="button"
                icon="calendar-range-outline"
                trailingIcon="close"
                label={range}
                aria-label={t('list.clearDates', {range})}
                onPress={() =>
                  change({
                    ...NO_DATES,
                    ...(filter === 'today' && {filter: undefined}),
                  })
                }
              />
            </Row>
          )}
        </Column>
      </HeaderPanel>
      <VirtualList
        {...list}
        testID="orders"
        keyOf={({order}) => order.id}
        itemHeight={height}
        extraData={selectedId}
        renderItem={summary => (
          <OrderCard
            {...summary}
            height={height}
            selected={summary.order.id === selectedId}
          />
        )}
        empty={
          narrowed
            ? {
                icon: 'magnify',
                message: t('common:noMatches'),
                secondaryAction: {
                  label: t('list.clearFilters'),
                  onPress: () => {
                    setSearch('');
                    change({filter: undefined, ...NO_DATES});
                  },
                },
              }
            : {
                icon: 'clipboard-text-outline',
                message: t(`${kind}.empty`),
                action: create && {
                  ...create,
                  label: t('list.first'),
                  icon: 'plus',
                },
              }
        }
      />
      {create && <Fab {...create} />}
      {choosingDates && (
        <DateFilterSheet
          dates={dates}
          onClose={() => setChoosingDates(false)}
          onApply={next => {
            setChoosingDates(false);
            change({...next, ...(filter === 'today' && {filter: undefined})});
          }}
        />
      )}
    </Screen>
  );
}
