import {
  MARKETPLACE_NAMES,
  type Integration,
  type Marketplace,
} from '@erp/domain';
import {
  ActionMenu,
  Badge,
  Button,
  Card,
  Column,
  ConfirmSheet,
  IconButton,
  IconTile,
  KeyValue,
  ListRow,
  Notice,
  Row,
  SwitchRow,
  Text,
  type Tone,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {ConnectSheet} from './ConnectSheet';
import {SyncProblems} from './SyncProblems';
import {useIntegrationCalls} from '../data/useIntegrationCalls';

const STATE_TONES = {
  off: 'neutral',
  on: 'success',
  paused: 'progress',
  failing: 'error',
} satisfies Record<string, Tone>;

function stateOf(
  integration: Integration | undefined,
): keyof typeof STATE_TONES {
  if (!integration) return 'off';
  if (!integration.enabled) return 'paused';
  return integration.lastError ? 'failing' : 'on';
}

export function MarketplaceCard({
  marketplace,
  integration,
}: {
  marketplace: Marketplace;
  integration: Integration | undefined;
}): ReactElement {
  const t = useT('marketplaces');
  const claimWord = useT('claims');
  const payoutWord = useT('payouts');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const calls = useIntegrationCalls();
  const [sheet, setSheet] = useState<'connect' | 'menu' | 'disconnect'>();
  const [syncing, setSyncing] = useState(false);
  const name = MARKETPLACE_NAMES[marketplace];
  const state = stateOf(integration);
  const closeIf = (open: typeof sheet) => (): void =>
    setSheet(now => (now === open ? undefined : now));

  async function sync(target: Integration): Promise<void> {
    setSyncing(true);
    await calls.sync(target);
    setSyncing(false);
  }

  return (
    <Card tone={STATE_TONES[state]} testID={marketplace}>
      <Column>
        <Row>
          <IconTile icon="storefront-outline" tone="accent" />
          <Column grow>
            <Text variant="title" heading={2}>
              {name}
            </Text>
          </Column>
          <Badge tone={STATE_TONES[state]} label={t(`state.${state}`)} />
        </Row>
        {integration ? (
          <>
            <KeyValue
              label={t(`sellerId.${marketplace}`)}
              value={integration.sellerId}
            />
            <KeyValue
              label={t('lastSync')}
              value={
                integration.lastSyncAt
                  ? format.dateTime(integration.lastSyncAt)
                  : t('never')
              }
            />
            <SyncProblems integration={integration} />
            <SwitchRow
              label={t('autoSync')}
              hint={t('autoSyncHint')}
              value={integration.enabled}
              onChange={enabled => void calls.change(integration, {enabled})}
            />
            <SwitchRow
              label={t('writeBack.switch', {name})}
              hint={t('writeBack.hint')}
              value={integration.writeBack}
              onChange={writeBack =>
                void calls.change(integration, {writeBack})
              }
            />
            {integration.awaitsStockReview ? (
              <Notice
                tone="caution"
                message={t('listings.awaitsReview')}
                action={{
                  label: t('listings.review'),
                  onPress: () => navigate('Listings', {id: integration.id}),
                }}
              />
            ) : (
              <ListRow
                title={t('listings.title')}
                subtitle={t('listings.hint')}
                onPress={() => navigate('Listings', {id: integration.id})}
              />
            )}
            <Row>
              <IconButton
                large
                variant="outlined"
                icon="dots-horizontal"
                label={t('common:more')}
                onPress={() => setSheet('menu')}
              />
              <Button
                grow
                icon="sync"
                label={t('syncNow')}
                busy={syncing}
                onPress={() => sync(integration)}
              />
            </Row>
            <ActionMenu
              visible={sheet === 'menu'}
              title={name}
              onClose={closeIf('menu')}
              actions={[
                {
                  label: claimWord('title'),
                  icon: 'keyboard-return',
                  onPress: () => navigate('Claims'),
                },
                {
                  label: payoutWord('title'),
                  icon: 'bank-transfer-in',
                  onPress: () => navigate('Payouts', {marketplace}),
                },
                {
                  label: t('renew'),
                  icon: 'key-outline',
                  onPress: () => setSheet('connect'),
                },
                {
                  label: t('disconnect'),
                  icon: 'link-variant-off',
                  tone: 'error',
                  onPress: () => setSheet('disconnect'),
                },
              ]}
            />
            <ConfirmSheet
              visible={sheet === 'disconnect'}
              tone="error"
              title={t('disconnectTitle', {name})}
              message={t('disconnectMessage')}
              confirmLabel={t('disconnect')}
              onConfirm={() =>
                calls.disconnect(integration).then(closeIf('disconnect'))
              }
              onClose={closeIf('disconnect')}
            />
          </>
        ) : (
          <>
            <Text variant="caption">{t('pitch')}</Text>
            <Button
              variant="outlined"
              icon="link-variant"
              label={t('connectTo', {name})}
              onPress={() => setSheet('connect')}
            />
          </>
        )}
      </Column>
      {sheet === 'connect' && (
        <ConnectSheet
          marketplace={marketplace}
          existing={integration}
          onClose={closeIf('connect')}
          onSaved={saved => {
            setSheet(undefined);
            void sync(saved);
          }}
        />
      )}
    </Card>
  );
}
