import type {OrderView} from '@erp/client';
import {
  isGoods,
  isLive,
  reservationShortages,
  variantLabel,
  type Earnings,
  type OrderLine,
} from '@erp/domain';
import {CollapsibleSection, Text} from '@erp/ui';
import {compact} from 'es-toolkit';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';
import {ArchivedMark} from '../ArchivedMark';
import {DocumentLines} from '../DocumentLines';

export function LinesSection({
  view,
  belowCost,
}: {
  view: OrderView;
  belowCost: Earnings['belowCost'];
}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const {order, items} = view;
  const {lines} = order;
  const shortages =
    order.kind === 'sales' && order.status === 'draft'
      ? reservationShortages(
          Object.values(items).map(item => item.variant),
          lines,
        )
      : [];

  function warningOf({variantId}: OrderLine): ReactElement | undefined {
    if (!variantId)
      return (
        <Text variant="label" tone="caution">
          {t('needsMapping')}
        </Text>
      );
    const item = items[variantId];
    if (item && !isLive(item) && order.status === 'draft')
      return <ArchivedMark item={item} />;
    const shortage = shortages.find(each => each.variantId === variantId);
    return (
      shortage && (
        <Text variant="label" tone="error">
          {t('line.short', {qty: format.quantity(shortage.available)})}
        </Text>
      )
    );
  }

  return (
    <CollapsibleSection
      initiallyOpen
      icon="format-list-bulleted"
      title={t('detail.lines')}
      summary={format.number(lines.length)}
    >
      {lines.length === 0 && <Text tone="muted">{t('detail.noLines')}</Text>}
      <DocumentLines
        document={order}
        lineTestID="order-line"
        lookOf={line => {
          const item = items[line.variantId ?? ''];
          return {
            title: item?.product.name ?? line.description,
            subtitle:
              item &&
              compact([variantLabel(item), item.variant.sku]).join(' · '),
            unit: item?.product.unit,
            warning: isGoods(line) && (
              <>
                {warningOf(line)}
                {belowCost.has(line.id) && (
                  <Text variant="label" tone="caution">
                    {t('line.belowCost')}
                  </Text>
                )}
              </>
            ),
          };
        }}
      />
    </CollapsibleSection>
  );
}
