import type {Integration} from '@erp/domain';
import {Notice, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';

const MOST_SHOWN = 10;

export function SyncProblems({
  integration,
}: {
  integration: Integration;
}): ReactElement {
  const t = useT('marketplaces');
  const format = useFormat();
  const {syncError, claimsError, stockError, stockFailures} = integration;
  return (
    <>
      {syncError && (
        <Notice
          tone="error"
          title={t('syncFailed')}
          message={format.wording(syncError)}
        />
      )}
      {claimsError && (
        <Notice
          tone="caution"
          title={t('claimsFailed')}
          message={format.wording(claimsError)}
        />
      )}
      {stockError && (
        <Notice tone="caution" message={format.wording(stockError)} />
      )}
      {stockFailures.length > 0 && (
        <Notice
          tone="caution"
          title={t('stockRefused')}
          message={t('stockRefusedHint')}
        >
          {stockFailures
            .slice(0, MOST_SHOWN)
            .map(({listingId, sku, reason}) => (
              <Text key={listingId} variant="label" tone="plain" selectable>
                {`${sku}: ${reason.includes('DiscountedListingStockDecrease') ? t('inCampaign') : reason}`}
              </Text>
            ))}
          {stockFailures.length > MOST_SHOWN && (
            <Text variant="caption">
              {t('andMore', {count: stockFailures.length - MOST_SHOWN})}
            </Text>
          )}
        </Notice>
      )}
    </>
  );
}
