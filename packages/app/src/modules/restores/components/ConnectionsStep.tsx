import {MARKETPLACE_NAMES} from '@erp/domain';
import {ListRow, Section, SwitchRow, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useIntegrationCalls} from '../../marketplaces';
import {useIntegrations} from '../data/connections';

export function ConnectionsStep(): ReactElement {
  const t = useT('restores');
  const {navigate} = useAppNavigation();
  const {change} = useIntegrationCalls();
  const integrations = useIntegrations();
  return (
    <Section title={t('connections.title')}>
      <Text variant="caption">
        {t(integrations.length > 0 ? 'connections.hint' : 'connections.none')}
      </Text>
      {integrations.map(integration =>
        integration.needsCredentials ? (
          <ListRow
            key={integration.id}
            icon="key-alert-outline"
            title={MARKETPLACE_NAMES[integration.marketplace]}
            subtitle={t('connections.needsCredentials')}
            onPress={() => navigate('Integrations')}
          />
        ) : (
          <SwitchRow
            key={integration.id}
            label={MARKETPLACE_NAMES[integration.marketplace]}
            value={integration.enabled}
            onChange={enabled => void change(integration, {enabled})}
          />
        ),
      )}
    </Section>
  );
}
