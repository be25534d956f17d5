import {
  LISTING_FILTERS,
  MARKETPLACE_NAMES,
  type Integration,
  type ListingFilter,
  type ListingPage,
} from '@erp/domain';
import {
  Button,
  ChipRow,
  HeaderPanel,
  Notice,
  Row,
  Screen,
  SearchField,
  Text,
  VirtualList,
} from '@erp/ui';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useRecord, useServerQuery, withRetryToast} from '../../../data';
import {NoRecord, useFormat, useT} from '../../../shared';
import {useHeader, type ScreenProps} from '../../../shell';
import {ListingCard} from '../components/listings/ListingCard';
import {ListingsBar} from '../components/listings/ListingsBar';
import {useListingMenu} from '../components/listings/useListingMenu';
import {useIntegrationCalls} from '../data/useIntegrationCalls';

const PAGE_SIZE = 100;
const LOOK_AGAIN_MS = 5000;

function Listings({integration}: {integration: Integration}): ReactElement {
  const t = useT('marketplaces');
  const format = useFormat();
  const {onListings} = useIntegrationCalls();
  const [query, setQuery] = useState({
    show: 'all' as ListingFilter,
    search: '',
    offset: 0,
  });
  const {
    data: page,
    loading,
    error,
    retry,
    staleSince,
  } = useServerQuery<ListingPage>(
    `/integrations/${integration.id}/listings`,
    {...query, limit: PAGE_SIZE},
    {reads: ['integrations', 'variants'], keepPrevious: true},
  );
  // Devices hear nothing of a push, so a figure that is on its way is asked for again.
  const isInFront = useIsFocused();
  const isUnderWay = page?.items.some(
    row => row.state === 'sent' && row.listedQty !== row.sellableQty,
  );
  useEffect(() => {
    if (!isUnderWay || !isInFront) return;
    const timer = setInterval(() => retry(), LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [isUnderWay, isInFront, retry]);
  const menu = useListingMenu(integration, page?.asOf);
  const {readsListings, listingsError, listingsReadAt} = integration;
  const name = MARKETPLACE_NAMES[integration.marketplace];
  const readAgain = {
    icon: 'refresh' as const,
    label: t('listings.readAgain'),
    onPress: () =>
      withRetryToast(() => onListings(integration, 'read', {waitSeconds: 0})),
  };
  useHeader({subtitle: name, actions: [readAgain]});
  const turn = (pages: number) => (): void =>
    setQuery({...query, offset: query.offset + pages * PAGE_SIZE});
  const standing = readsListings
    ? t('listings.reading', {name})
    : listingsReadAt &&
      t('listings.readAt', {name, time: format.dateTime(listingsReadAt)});

  return (
    <Screen>
      <HeaderPanel>
        <SearchField
          label={t('mapping.search')}
          value={query.search}
          onChangeText={search => setQuery({...query, search, offset: 0})}
        />
        <ChipRow<ListingFilter>
          label={t('listings.title')}
          value={query.show}
          options={LISTING_FILTERS.map(value => ({
            value,
            label: t(`listings.filters.${value}`),
            count: page?.counts[value],
          }))}
          onChange={show => setQuery({...query, show, offset: 0})}
        />
        {listingsError && (
          <Notice
            tone="error"
            message={format.wording(listingsError)}
            action={readAgain}
          />
        )}
        <Text role="status" variant="caption">
          {staleSince
            ? t('listings.stale', {time: format.dateTime(staleSince)})
            : standing}
        </Text>
      </HeaderPanel>
      <VirtualList
        key={`${query.show} ${query.offset}`}
        testID="listings"
        items={
          readsListings && page?.counts.all === 0 ? undefined : page?.items
        }
        loading={loading || readsListings}
        error={error}
        onRetry={retry}
        clearFab={false}
        keyOf={row => row.key}
        renderItem={row => (
          <ListingCard {...{row, name}} onPress={() => menu.open(row)} />
        )}
        empty={
          page?.counts.all
            ? {icon: 'magnify', message: t('common:noMatches')}
            : {
                icon: 'storefront-outline',
                message: t('listings.empty', {name}),
                action: readAgain,
              }
        }
        footer={
          <Row justify="space-between">
            {query.offset > 0 && (
              <Button
                variant="text"
                label={t('listings.previous')}
                onPress={turn(-1)}
              />
            )}
            {page?.hasMore && (
              <Button
                variant="text"
                label={t('listings.next')}
                onPress={turn(1)}
              />
            )}
          </Row>
        }
      />
      {page && <ListingsBar {...{integration, page}} />}
      {menu.sheets}
    </Screen>
  );
}

export function ListingsScreen({
  params,
}: ScreenProps<'Listings'>): ReactElement {
  const t = useT('marketplaces');
  const record = useRecord('integrations', params.id);
  return record.data ? (
    <Listings integration={record.data} />
  ) : (
    <NoRecord record={record} missing={t('state.off')} />
  );
}
