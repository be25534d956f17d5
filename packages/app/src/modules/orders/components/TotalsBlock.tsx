import type {Totals} from '@erp/domain';
import {Column, Divider, KeyValue} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';

/** Net, VAT by rate and total of an order or an invoice. Put it in a card. */
export function TotalsBlock({totals}: {totals: Totals}): ReactElement {
  const t = useT('orders');
  const {money, percent} = useFormat();
  return (
    <Column gap="xs" testID="totals">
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
