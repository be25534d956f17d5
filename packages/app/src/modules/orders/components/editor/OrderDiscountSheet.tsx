import type {OrderEditing} from '@erp/client';
import {
  DISCOUNT_WAYS,
  entryFigures,
  exact,
  quoteEntry,
  withTypedDiscount,
  ZERO,
  type DiscountWay,
} from '@erp/domain';
import {Button, Notice, SegmentedControl} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {DecimalField, GuardedSheet, useFormat, useT} from '../../../../shared';
import {Earned} from '../Earned';
import {TotalsBlock} from '../TotalsBlock';
import {useChainedDiscount} from './useChainedDiscount';
import {useEditing} from './useEditing';

/** The order's discount as an amount, a percent or the agreed total, with the totals that it would give. */
export function OrderDiscountSheet({
  editing,
  onClose,
}: {
  editing: OrderEditing;
  onClose: () => void;
}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const {kind, items, entry: current} = useEditing(editing, state => state);
  const [start] = useState((): {way: DiscountWay; text: string} => {
    const {discountPct, discountAmount} = current;
    return discountPct
      ? {way: 'percent', text: exact(discountPct).round(2).toFixed()}
      : {way: 'amount', text: ZERO.eq(discountAmount) ? '' : discountAmount};
  });
  const [typed, setTyped] = useState(start);
  const [requotes, setRequotes] = useState(false);
  const {way, text} = typed;
  const type = (next: string): void => setTyped({way, text: next});
  const chained = useChainedDiscount(way === 'percent' ? text : '', type);

  const quoted = requotes ? quoteEntry(current, true) : current;
  const {entry, fault} = withTypedDiscount(quoted, way, text);
  const figures = entryFigures(entry, kind, id => items.get(id));
  const {grandTotal} = figures.totals;
  const misses =
    way === 'total' && text && !fault && !exact(text).eq(grandTotal);

  function apply(next = entry): void {
    editing.change(() => next);
    onClose();
  }

  return (
    <GuardedSheet
      dirty={text !== '' && typed !== start}
      title={t('discount.name')}
      onClose={onClose}
      header={
        <SegmentedControl
          label={t('discount.way')}
          value={way}
          options={DISCOUNT_WAYS.map(value => ({
            value,
            label: t(`discount.${value}`),
          }))}
          onChange={next => {
            setTyped(next === start.way ? start : {way: next, text: ''});
            setRequotes(false);
          }}
        />
      }
      footer={
        <>
          {start.text !== '' && (
            <Button
              variant="outlined"
              label={t('common:remove')}
              onPress={() => apply(withTypedDiscount(current, way, '').entry)}
            />
          )}
          <Button
            grow
            label={t('common:apply')}
            disabled={Boolean(fault)}
            onPress={() => apply()}
          />
        </>
      }
    >
      <DecimalField
        {...chained.field}
        key={way}
        autoFocus
        label={t(`discount.${way}Field`)}
        suffix={way === 'percent' ? '%' : format.currency}
        hint={
          way === 'percent'
            ? t('chain.hint')
            : t(
                way === 'total' || entry.pricesIncludeVat
                  ? 'line.withVat'
                  : 'line.withoutVat',
              )
        }
        error={fault && format.wording(fault)}
        value={text}
        onChange={type}
        onSubmitEditing={() => fault || apply()}
      />
      {chained.aid}
      {misses ? (
        <Notice
          tone="caution"
          message={t('discount.missed', {total: format.money(grandTotal)})}
          action={{
            label: t('discount.requote'),
            onPress: () => setRequotes(true),
          }}
        />
      ) : null}
      <TotalsBlock totals={{...entry, ...figures.totals}} />
      <Earned earnings={figures} />
    </GuardedSheet>
  );
}
