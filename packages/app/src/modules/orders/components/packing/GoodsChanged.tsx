import {itemsById} from '@erp/client';
import {itemName, type GoodsChange, type Order} from '@erp/domain';
import {Notice} from '@erp/ui';
import type {ReactElement} from 'react';
import {useLocalQuery} from '../../../../data';
import {useFormat, useT} from '../../../../shared';

/** The notice stays above the list, so it must leave that room. */
const MOST_NAMED = 4;

/** Names what a colleague has changed on an order that is being packed. */
export function GoodsChanged({
  order,
  changes,
  onAcknowledge,
}: {
  order: Order;
  changes: GoodsChange[];
  onAcknowledge(): void;
}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const named = changes.slice(0, MOST_NAMED);
  const items = useLocalQuery(
    itemsById,
    named.map(change => change.variantId),
  ).data;
  const lines: string[] = named.map(({variantId, from, to}) => {
    const item = items?.[variantId];
    const how = from === '0' ? 'added' : to === '0' ? 'removed' : 'changed';
    return t(`pack.${how}`, {
      name: item ? itemName(item) : '',
      from: format.quantity(from),
      to: format.quantity(to),
    });
  });
  if (changes.length > named.length)
    lines.push(t('pack.moreChanged', {more: changes.length - named.length}));
  return (
    <Notice
      testID="goods-changed"
      tone="caution"
      title={t('pack.changedBy', {name: order.timeline.at(-1)?.userName})}
      message={lines.join('\n')}
      action={{label: t('pack.understood'), onPress: onAcknowledge}}
    />
  );
}
