import {integrationList} from '@erp/client';
import {MARKETPLACES} from '@erp/domain';
import {ErrorState, LoadingState, ScrollScreen} from '@erp/ui';
import type {ReactElement} from 'react';
import {useLocalQuery, useRefresh} from '../../../data';
import {AttentionSection} from '../components/AttentionSection';
import {MarketplaceCard} from '../components/MarketplaceCard';

export function IntegrationsScreen(): ReactElement {
  const {
    data: integrations,
    error,
    retry,
  } = useLocalQuery(integrationList, null);
  const refresh = useRefresh();
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!integrations) return <LoadingState />;
  return (
    <ScrollScreen onRefresh={refresh}>
      {MARKETPLACES.map(marketplace => (
        <MarketplaceCard
          key={marketplace}
          marketplace={marketplace}
          integration={integrations.find(
            each => each.marketplace === marketplace,
          )}
        />
      ))}
      <AttentionSection />
    </ScrollScreen>
  );
}
