import type {OrderView} from '@erp/client';
import {
  cancelEffectOf,
  itemName,
  quantitiesByVariant,
  toQuantity,
} from '@erp/domain';
import {Column, ConfirmSheet, ListRow} from '@erp/ui';
import type {ReactElement} from 'react';
import {useT} from '../../../../shared';
import {useUnits} from '../../../catalog';
import {CancelWarning} from '../../../marketplaces';

/** Says what cancelling will release or return before it is done. */
export function CancelSheet({
  view: {order, items},
  ...sheet
}: {
  view: OrderView;
  onConfirm: () => unknown;
  onClose: () => void;
}): ReactElement {
  const t = useT('orders');
  const units = useUnits();
  const effect = cancelEffectOf(order);
  const moved = effect === 'none' ? [] : [...quantitiesByVariant(order.lines)];
  return (
    <ConfirmSheet
      {...sheet}
      tone="error"
      title={t('cancel.title')}
      message={t(`cancel.${moved.length > 0 ? effect : 'none'}`)}
      cancelLabel={t('cancel.keep')}
      confirmLabel={t('actions.cancel')}
    >
      <CancelWarning order={order} />
      <Column gap="none">
        {moved.map(([variantId, qty]) => {
          const item = items[variantId];
          return (
            item && (
              <ListRow
                key={variantId}
                title={itemName(item)}
                value={units.measure(toQuantity(qty), item.product.unit)}
              />
            )
          );
        })}
      </Column>
    </ConfirmSheet>
  );
}
