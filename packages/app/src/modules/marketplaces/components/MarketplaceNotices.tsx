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
import {MappingSheet} from './MappingSheet';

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
  const {flag, orderNumber} = order.marketplace;
  const unmapped = order.lines.filter(line => !line.variantId);
  return (
    <>
      {flag && (
        <Notice
          tone="error"
          icon="flag-outline"
          title={t(`flags.${flag}.title`, {name})}
          message={t(`flags.${flag}.message`)}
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
      <Notice
        tone="accent"
        icon="storefront-outline"
        title={t('order.title', {name, number: orderNumber})}
        message={t('order.oneWay', {name})}
      />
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
          order={order}
          line={mapping}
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
