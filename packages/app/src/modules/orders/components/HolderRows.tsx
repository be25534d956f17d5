import type {StockHold} from '@erp/client';
import {ListRow, Text} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';

const MOST_SHOWN = 5;

/** The orders that hold a variant, in a sheet. Each leaves the sheet for its order. */
export function HolderRows({
  holders,
  onLeave,
}: {
  holders: StockHold[];
  onLeave: () => void;
}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  return (
    <>
      {holders.length > 0 && (
        <Text variant="label">{t('shortage.heldBy')}</Text>
      )}
      {holders.slice(0, MOST_SHOWN).map(holder => (
        <ListRow
          key={holder.orderId}
          title={holder.contactName}
          subtitle={holder.number ?? t('unnumbered')}
          value={format.quantity(holder.qty)}
          onPress={() => {
            onLeave();
            navigate('OrderDetail', {id: holder.orderId});
          }}
        />
      ))}
      {holders.length > MOST_SHOWN && (
        <Text variant="caption">
          {t('andMore', {count: holders.length - MOST_SHOWN})}
        </Text>
      )}
    </>
  );
}
