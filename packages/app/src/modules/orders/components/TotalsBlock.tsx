import {exact, toAmount, ZERO, type PriceTerms, type Totals} from '@erp/domain';
import {Column, Divider, KeyValue} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';

/** Discount, net, VAT by rate and total of an order or an invoice. Put it in a card. */
export function TotalsBlock({
  totals,
}: {
  totals: Totals & Partial<PriceTerms>;
}): ReactElement {
  const t = useT('orders');
  const {money, percent} = useFormat();
  const {pricesIncludeVat, discountAmount = '0'} = totals;
  const afterDiscount = pricesIncludeVat ? totals.grandTotal : totals.subtotal;
  return (
    <Column gap="xs" testID="totals">
      {ZERO.lt(discountAmount) && (
        <>
          <KeyValue
            label={t(pricesIncludeVat ? 'totals.linesWithVat' : 'totals.lines')}
            value={money(toAmount(exact(afterDiscount).plus(discountAmount)))}
          />
          <KeyValue
            label={t('discount.name')}
            value={money(`-${discountAmount}`)}
          />
          <Divider />
        </>
      )}
      <KeyValue label={t('totals.net')} value={money(totals.subtotal)} />
      {totals.vatByRate.map(({rate, vat}) => (
        <KeyValue
          key={rate}
          label={t('totals.vatAt', {rate: percent(rate)})}
          value={money(vat)}
        />
      ))}
      <Divider />
      <KeyValue
        strong
        label={t('totals.total')}
        value={money(totals.grandTotal)}
      />
    </Column>
  );
}
