import {
  isImported,
  itemName,
  MARKETPLACE_NAMES,
  type Item,
  type Order,
  type OrderLine,
} from '@erp/domain';
import {CollapsibleSection, ListRow, Notice} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRun, useWorkspace, withRetryToast} from '../../../data';
import {useT} from '../../../shared';
import {OrderClaims} from '../../claims';
import {MappingSheet} from './MappingSheet';
import {MarketplaceSide} from './MarketplaceSide';

/** For an order's screen: where it came from, and what it needs. A direct order has none. */
export function MarketplaceNotices({
  order,
  items,
}: {
  order: Order;
  items: Record<string, Item>;
}): ReactElement | null {
  const t = useT('marketplaces');
  const run = useRun();
  const mayAct = useWorkspace().may('salesOrders');
  const [mapping, setMapping] = useState<OrderLine>();
  if (!isImported(order)) return null;

  const name = MARKETPLACE_NAMES[order.channel];
  const {flag, unknownStatus} = order.marketplace;
  const unmapped = order.lines.filter(line => !line.variantId);
  return (
    <>
      {flag && (
        <Notice
          tone="error"
          icon="flag-outline"
          title={t(`flags.${flag}.title`, {name})}
          message={t(`flags.${flag}.message`, {status: unknownStatus})}
          action={
            mayAct && {
              label: t('clearFlag'),
              onPress: () =>
                withRetryToast(() => run('clearOrderFlag', {id: order.id})),
            }
          }
        />
      )}
      {order.needsMapping && (
        <Notice
          tone="caution"
          title={t('needsMapping')}
          message={t('mapping.message', {count: unmapped.length})}
          action={
            mayAct && {
              label: t('mapping.start'),
              icon: 'link-variant',
              onPress: () => setMapping(unmapped[0]),
            }
          }
        />
      )}
      <OrderClaims order={order} />
      <MarketplaceSide order={order} />
      {mayAct && order.status === 'confirmed' && (
        <CollapsibleSection icon="link-variant" title={t('mapping.section')}>
          {order.lines.map(line => {
            const item = items[line.variantId ?? ''];
            return (
              <ListRow
                key={line.id}
                title={line.description ?? ''}
                subtitle={item ? itemName(item) : t('needsMapping')}
                onPress={() => setMapping(line)}
              />
            );
          })}
        </CollapsibleSection>
      )}
      {mapping && (
        <MappingSheet
          marketplace={order.channel}
          sold={`${mapping.description} · ${mapping.listing?.sku ?? mapping.listing?.key}`}
          onMap={variantId =>
            run('mapOrderLine', {id: order.id, lineId: mapping.id, variantId})
          }
          onClose={() => setMapping(undefined)}
        />
      )}
    </>
  );
}

/** For the sheet that asks before an order is cancelled. */
export function CancelWarning({order}: {order: Order}): ReactElement | null {
  const t = useT('marketplaces');
  return isImported(order) && order.marketplace.state === 'open' ? (
    <Notice
      tone="caution"
      message={t('order.cancelWarning', {
        name: MARKETPLACE_NAMES[order.channel],
      })}
    />
  ) : null;
}
