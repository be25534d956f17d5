import {sumOf, toQuantity, type Variant} from '@erp/domain';
import {Badge, Row, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';
import {priceRange} from '../priceRange';

/** What is on its way, and what the stock has cost. A shop that records no purchases sees neither. */
export function SupplyFacts({
  variants,
}: {
  variants: readonly Variant[];
}): ReactElement | null {
  const t = useT('catalog');
  const format = useFormat();
  const incoming = toQuantity(sumOf(variants.map(each => each.incomingQty)));
  const costs = variants.flatMap(each => each.averageCost ?? []);
  return incoming === '0' && costs.length === 0 ? null : (
    <Row wrap testID="supply">
      {incoming !== '0' && (
        <Badge
          tone="info"
          icon="truck-outline"
          label={t('stock.incoming', {qty: format.quantity(incoming)})}
        />
      )}
      {costs.length > 0 && (
        <Text variant="caption">
          {t('stock.averageCost', {cost: priceRange(format, costs)})}
        </Text>
      )}
    </Row>
  );
}
