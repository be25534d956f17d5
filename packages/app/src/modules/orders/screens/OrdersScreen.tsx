import {orderList, orderTallies} from '@erp/client';
import {mayOrder, ORDER_KINDS, type OrderKind} from '@erp/domain';
import {Button, SearchField, SegmentedControl} from '@erp/ui';
import {useRef, useState, type ReactElement} from 'react';
import type {TextInput} from 'react-native';
import {
  useLocalQuery,
  useStore,
  useWorkspace,
  withRetryToast,
} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';
import {RecordList, useTalliedSum} from '../../lists';
import {useToPackLink} from '../../marketplaces';
import {FilterChips} from '../components/list/FilterChips';
import {
  filterNamesOf,
  statusFilterOf,
  talliesOf,
} from '../components/list/filters';
import {
  NO_FILTERS,
  useDocumentFilters,
} from '../components/list/useDocumentFilters';
import {useOrderList} from '../components/list/useOrderList';
import {useTabBlur} from '../components/list/useTabBlur';
import {useKeys} from '../components/useKeys';
import {useSalesLessReturns} from '../components/list/useSalesLessReturns';

export function OrdersScreen({params}: ScreenProps<'Orders'>): ReactElement {
  const t = useT('orders');
  const word = useT('lists');
  const store = useStore();
  const {role} = useWorkspace();
  const {navigate, setParams} = useAppNavigation();
  const change = setParams<'Orders'>;

  const kind = params.kind === 'purchase' ? 'purchase' : 'sales';
  const filter =
    filterNamesOf(kind).find(name => name === params.filter) ?? 'all';
  const today = useFormat().today();
  const onlyToday = filter === 'today' && {from: today, to: today};
  const {filters, isNarrowed, button, chips} = useDocumentFilters(
    {...params, ...onlyToday},
    next =>
      change({
        ...next,
        ...(onlyToday && 'from' in next && {filter: undefined}),
      }),
    {kind, hasChannels: kind === 'sales'},
  );
  const [search, setSearch] = useState('');
  // A Dashboard card must equal the list that it opens, so a search ends when its tab is left.
  useTabBlur(() => setSearch(''));

  const list = useOrderList(kind);
  const scope = {kind, search, ...filters} as const;
  const wanted = {...scope, ...statusFilterOf(filter)};
  const tallies =
    useLocalQuery(orderTallies, scope, {keepPrevious: true}).data ?? undefined;
  const listed = tallies && talliesOf(filter, tallies);
  const gross = useTalliedSum(listed, figures =>
    word('counts.orders', figures),
  );
  const lessReturns = useSalesLessReturns(
    listed,
    onlyToday && !search.trim() && scope,
  );
  const sum = gross && {...gross, total: lessReturns ?? gross.total};

  // Asks afresh, because a scanner's Enter comes before the list has caught up.
  async function openFirst(typed: string): Promise<void> {
    const [first] = await store.read(orderList, {
      ...wanted,
      search: typed,
      limit: 1,
      offset: 0,
    });
    if (first && typed) list.open(first);
  }

  const create = mayOrder(role, kind) && {
    label: t(`${kind}.new`),
    onPress: () => navigate('OrderEditor', {kind}),
  };
  const field = useRef<TextInput>(null);
  useKeys({n: create && create.onPress}, () => field.current?.focus());
  const toPack = useToPackLink();
  useHeader({
    actions: [
      kind === 'sales' && toPack,
      {
        icon: 'receipt-text-outline',
        label: t('list.invoices'),
        showLabel: true,
        onPress: () => navigate('Invoices', {kind}),
      },
    ],
  });

  return (
    <RecordList
      {...{list, sum, create}}
      testID="orders"
      filter={wanted}
      segments={
        <SegmentedControl<OrderKind>
          label={t('list.kind')}
          value={kind}
          options={ORDER_KINDS.map(value => ({
            value,
            label: t(`${value}.name`),
          }))}
          onChange={next =>
            change({kind: next, filter: undefined, contactId: undefined})
          }
        />
      }
      search={
        <>
          <SearchField
            ref={field}
            grow
            label={t(`${kind}.search`)}
            value={search}
            onChangeText={setSearch}
            onSubmit={typed => withRetryToast(() => openFirst(typed))}
          />
          {button}
        </>
      }
      chips={
        <>
          <FilterChips
            kind={kind}
            value={filter}
            tallies={tallies}
            onChange={next =>
              change({filter: next === 'all' ? undefined : next, ...onlyToday})
            }
          />
          {chips}
          {lessReturns && (
            <Button
              compact
              variant="text"
              icon="keyboard-return"
              label={t('list.todaysReturns')}
              onPress={() => navigate('Returns', filters)}
            />
          )}
        </>
      }
      empty={
        filter !== 'all' || search.trim() || isNarrowed
          ? {
              icon: 'magnify',
              message: t('common:noMatches'),
              secondaryAction: {
                label: t('list.clearFilters'),
                onPress: () => {
                  setSearch('');
                  change({filter: undefined, ...NO_FILTERS});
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
  );
}
