import type {ListingRow} from '@erp/domain';
import {RecordCard, type Tone} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';

const TONES: Record<ListingRow['state'], Tone> = {
  unmatched: 'caution',
  waiting: 'progress',
  sent: 'success',
};

export function ListingCard({
  row,
  name,
  onPress,
}: {
  row: ListingRow;
  /** The marketplace's. */ name: string;
  onPress: () => void;
}): ReactElement {
  const t = useT('marketplaces');
  const format = useFormat();
  const {listedQty, sellableQty, state} = row;
  const theirs = `${name}: ${listedQty === null ? '?' : format.number(listedQty)}`;
  const goesOffSale = sellableQty === 0 && Boolean(listedQty);
  return (
    <RecordCard
      tone={TONES[state]}
      title={row.name}
      lines={[
        {icon: 'barcode', text: row.sku ?? row.key},
        row.itemName && {icon: 'link-variant', text: row.itemName},
        {
          icon: 'package-variant',
          text:
            sellableQty === null
              ? theirs
              : `${theirs} · ${t('listings.ours', {qty: format.number(sellableQty)})}`,
          tone: goesOffSale ? 'error' : undefined,
        },
        row.unpaidQty > 0 && {
          icon: 'clock-outline',
          text: t('listings.unpaid', {qty: row.unpaidQty}),
        },
        row.missingQty > 0 && {
          icon: 'alert-outline',
          tone: 'caution',
          text: t('listings.missing', {qty: row.missingQty}),
        },
      ]}
      badges={[{tone: TONES[state], label: t(`listings.states.${state}`)}]}
      onPress={onPress}
    />
  );
}
