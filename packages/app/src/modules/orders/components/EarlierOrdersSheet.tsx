import {itemsById, type StockHold} from '@erp/client';
import {itemName} from '@erp/domain';
import {Column, ConfirmSheet, KeyValue, Text} from '@erp/ui';
import {groupBy} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useLocalQuery} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {HolderRows} from './HolderRows';

/** Asks before goods leave that earlier orders hold. */
export function EarlierOrdersSheet({
  holds,
  onShip,
  onClose,
}: {
  holds: StockHold[];
  onShip: () => Promise<void>;
  onClose: () => void;
}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const byVariant = groupBy(holds, hold => hold.variantId);
  const items = useLocalQuery(itemsById, Object.keys(byVariant)).data ?? {};
  return (
    <ConfirmSheet
      tone="caution"
      title={t('earlier.title')}
      message={t('earlier.message')}
      cancelLabel={t('common:back')}
      confirmLabel={t('shortage.ship')}
      onConfirm={onShip}
      onClose={onClose}
    >
      {Object.entries(items).map(([id, item]) => (
        <Column key={id} gap="xs">
          <Text variant="strong">{itemName(item)}</Text>
          <KeyValue
            label={t('shortage.onHand')}
            value={format.quantity(item.variant.stockQty)}
          />
          <HolderRows holders={byVariant[id] ?? []} onLeave={onClose} />
        </Column>
      ))}
    </ConfirmSheet>
  );
}
