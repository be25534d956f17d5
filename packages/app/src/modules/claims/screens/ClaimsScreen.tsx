import {claimList, type ClaimSummary} from '@erp/client';
import {MARKETPLACE_NAMES} from '@erp/domain';
import {
  HeaderPanel,
  RecordCard,
  Screen,
  SegmentedControl,
  useRecordHeight,
  VirtualList,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {usePagedQuery, useStore, withRetryToast} from '../../../data';
import {CodeSearchField, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {ClaimSheet} from '../components/ClaimSheet';
import {CLAIM_TONES, goodsOf, typeOf} from '../data/wording';

export function ClaimsScreen(): ReactElement {
  const t = useT('claims');
  const store = useStore();
  const {navigate} = useAppNavigation();
  const height = useRecordHeight(2);
  const [shown, setShown] = useState<'open' | 'ended'>('open');
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<ClaimSummary>();
  const isOpen = shown === 'open';

  function find(code: string): void {
    void withRetryToast(async () => {
      const [only, another] = await store.read(claimList, {
        isOpen,
        search: code,
        limit: 2,
        offset: 0,
      });
      const isSure = only && !another;
      setSearch(isSure ? '' : code);
      if (isSure) setOpened(only);
    });
  }

  return (
    <Screen>
      <HeaderPanel>
        <SegmentedControl
          label={t('title')}
          value={shown}
          options={(['open', 'ended'] as const).map(value => ({
            value,
            label: t(value),
          }))}
          onChange={setShown}
        />
        <CodeSearchField
          label={t('search')}
          value={search}
          onChangeText={setSearch}
          onSubmit={find}
          onScan={find}
        />
      </HeaderPanel>
      <VirtualList
        {...usePagedQuery(claimList, {isOpen, search})}
        testID="claims"
        itemHeight={height}
        keyOf={({claim}) => claim.id}
        empty={{
          icon: 'keyboard-return',
          message: search ? t('common:noMatches') : t('empty'),
        }}
        renderItem={row => {
          const {claim, order, contactName} = row;
          const tone = CLAIM_TONES[claim.status];
          return (
            <RecordCard
              {...{height, tone}}
              title={contactName ?? claim.orderNumber}
              lines={[
                {
                  icon: 'storefront-outline',
                  text: `${MARKETPLACE_NAMES[claim.marketplace]} ${claim.orderNumber}`,
                },
                {
                  icon: 'package-variant',
                  text: claim.lines
                    .map(line => goodsOf(line, order))
                    .join(', '),
                },
              ]}
              badges={[
                {
                  tone,
                  label: t(
                    claim.status === 'expected'
                      ? `types.${typeOf(claim)}`
                      : `status.${claim.status}`,
                  ),
                },
              ]}
              onPress={() => setOpened(row)}
            />
          );
        }}
      />
      {opened && (
        <ClaimSheet
          claim={opened.claim}
          order={opened.order}
          onClose={() => setOpened(undefined)}
          onOpenOrder={() => {
            setOpened(undefined);
            navigate('OrderDetail', {id: opened.claim.orderId ?? ''});
          }}
        />
      )}
    </Screen>
  );
}
