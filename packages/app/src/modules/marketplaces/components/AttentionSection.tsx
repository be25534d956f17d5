import {ordersNeedingAttention} from '@erp/client';
import {isImported, MARKETPLACE_NAMES} from '@erp/domain';
import {ListRow, Section, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useLocalQuery} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';

const MOST_SHOWN = 20;

export function AttentionSection(): ReactElement | null {
  const t = useT('marketplaces');
  const {navigate} = useAppNavigation();
  const orders =
    useLocalQuery(ordersNeedingAttention, null).data?.filter(isImported) ?? [];
  if (orders.length === 0) return null;
  return (
    <Section icon="alert-outline" title={t('attention')}>
      {orders
        .slice(0, MOST_SHOWN)
        .map(({id, channel, marketplace: {flag, orderNumber}}) => {
          const name = MARKETPLACE_NAMES[channel];
          return (
            <ListRow
              key={id}
              title={
                flag ? t(`flags.${flag}.title`, {name}) : t('needsMapping')
              }
              subtitle={t('order.title', {name, number: orderNumber})}
              onPress={() => navigate('OrderDetail', {id})}
            />
          );
        })}
      {orders.length > MOST_SHOWN && (
        <Text variant="caption">
          {t('andMore', {count: orders.length - MOST_SHOWN})}
        </Text>
      )}
    </Section>
  );
}
