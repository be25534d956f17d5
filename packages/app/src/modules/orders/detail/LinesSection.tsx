import type {OrderView} from '@erp/client';
import {
  reservationShortages,
  variantLabel,
  type Item,
  type OrderLine,
} from '@erp/domain';
import {Button, CollapsibleSection, Column, Divider, Row, Text} from '@erp/ui';
import {Fragment, useState, type ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';
import {useUnits} from '../useUnits';

const FIRST_LINES = 25;

function LineRow({
  line,
  item,
  available,
}: {
  line: OrderLine;
  item: Item | undefined;
  /** Given when the line is short. */
  available: string | undefined;
}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const units = useUnits();
  const figures = [
    `${units.measure(line.qty, item?.product.unit)} × ${format.money(line.unitPrice)}`,
    line.discountPct > 0 &&
      t('line.off', {percent: format.percent(line.discountPct)}),
    t('totals.vatAt', {rate: format.percent(line.vatRate)}),
  ];
  return (
    <Column gap="none" testID="order-line">
      <Row align="flex-start">
        <Column grow gap="none">
          <Text bold>{item?.product.name ?? line.description}</Text>
          {item && (
            <Text variant="caption">
              {[variantLabel(item), item.variant.sku]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          )}
        </Column>
        <Text bold>{format.money(line.lineNet)}</Text>
      </Row>
      <Text variant="caption" tone="plain">
        {figures.filter(Boolean).join(' · ')}
      </Text>
      {!line.variantId && (
        <Text variant="label" tone="caution">
          {t('needsMapping')}
        </Text>
      )}
      {available !== undefined && (
        <Text variant="label" tone="error">
          {t('line.short', {qty: format.quantity(available)})}
        </Text>
      )}
    </Column>
  );
}

export function LinesSection({view}: {view: OrderView}): ReactElement {
  const t = useT('orders');
  const [all, setAll] = useState(false);
  const {order, items} = view;
  const {lines} = order;
  const shortages =
    order.kind === 'sales' && order.status === 'draft'
      ? reservationShortages(
          Object.values(items).map(item => item.variant),
          lines,
        )
      : [];
  const shown = all ? lines : lines.slice(0, FIRST_LINES);
  return (
    <CollapsibleSection
      initiallyOpen
      icon="format-list-bulleted"
      title={t('detail.lines')}
      summary={String(lines.length)}
    >
      {lines.length === 0 && <Text tone="muted">{t('detail.noLines')}</Text>}
      {shown.map((line, index) => (
        <Fragment key={line.id}>
          {index > 0 && <Divider />}
          <LineRow
            line={line}
            item={items[line.variantId ?? '']}
            available={
              shortages.find(each => each.variantId === line.variantId)
                ?.available
            }
          />
        </Fragment>
      ))}
      {shown.length < lines.length && (
        <Button
          variant="text"
          label={t('detail.showAll', {count: lines.length})}
          onPress={() => setAll(true)}
        />
      )}
    </CollapsibleSection>
  );
}
