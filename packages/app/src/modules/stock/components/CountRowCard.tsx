import type {CountRow} from '@erp/client';
import {exact, variantLabel, type CountLine} from '@erp/domain';
import {RecordCard, type BadgeProps} from '@erp/ui';
import {isEqual, uniq} from 'es-toolkit';
import {memo, type ReactElement} from 'react';
import {useFormat, useT, type Format, type Translate} from '../../../shared';
import {thumbnailOf, useUnits} from '../../catalog';

function outcomeOf(
  t: Translate<'stock'>,
  format: Format,
  line?: CountLine,
): BadgeProps {
  if (!line || line.superseded) {
    return {
      tone: 'neutral',
      label: t(line ? 'count.superseded' : 'count.notCounted'),
    };
  }
  const sign = exact(line.difference).cmp(0);
  if (sign === 0) return {tone: 'success', label: t('count.matches')};
  const qty = format.quantity(line.difference.replace('-', ''));
  return sign > 0
    ? {tone: 'caution', label: t('count.extra', {qty})}
    : {tone: 'error', label: t('count.missing', {qty})};
}

interface CountRowCardProps {
  row: CountRow;
  height: number;
  onOpen?: (variantId: string) => void;
}

export const CountRowCard = memo(
  ({
    row: {variantId, item, line},
    height,
    onOpen,
  }: CountRowCardProps): ReactElement => {
    const t = useT('stock');
    const format = useFormat();
    const units = useUnits();
    const outcome = outcomeOf(t, format, line);
    const counters = uniq(line?.entries.map(entry => entry.userName) ?? []);
    const expected = line?.expectedQty ?? item?.variant.stockQty ?? '0';
    const worth =
      line?.value && line.difference !== '0'
        ? ` · ${exact(line.value).gt(0) ? '+' : ''}${format.money(line.value)}`
        : '';
    return (
      <RecordCard
        testID="count-row"
        height={height}
        tone={outcome.tone}
        leading={item && thumbnailOf(item.product, 44, item.variant.options)}
        title={item?.product.name ?? t('count.deleted')}
        amount={
          line && units.measure(line.countedQty ?? '0', item?.product.unit)
        }
        lines={[
          {
            text: item
              ? [variantLabel(item), item.variant.sku]
                  .filter(Boolean)
                  .join(' · ')
              : '',
          },
          {
            icon: counters.length > 1 ? 'account-multiple-outline' : undefined,
            text: t('count.expected', {qty: format.quantity(expected)}) + worth,
          },
        ]}
        badges={[
          outcome,
          line?.movedMeanwhile && {tone: 'progress', label: t('count.moved')},
        ]}
        onPress={item && onOpen && (() => onOpen(variantId))}
      />
    );
  },
  // Each scan reads all the other rows again.
  isEqual,
);
