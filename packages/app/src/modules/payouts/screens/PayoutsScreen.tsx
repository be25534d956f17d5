import {isMarketplace, MARKETPLACE_NAMES} from '@erp/domain';
import {SegmentedControl} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useT} from '../../../shared';
import {useHeader, type ScreenProps} from '../../../shell';
import {RecordedPayouts} from '../components/RecordedPayouts';
import {UnsettledInvoices} from '../components/UnsettledInvoices';

const PARTS = {unsettled: UnsettledInvoices, recorded: RecordedPayouts};

export function PayoutsScreen({params}: ScreenProps<'Payouts'>): ReactElement {
  const t = useT('payouts');
  const marketplace = isMarketplace(params.marketplace)
    ? params.marketplace
    : 'marketplaceA';
  const [shown, setShown] = useState<keyof typeof PARTS>('unsettled');
  useHeader({subtitle: MARKETPLACE_NAMES[marketplace]});
  const Part = PARTS[shown];
  return (
    <Part
      marketplace={marketplace}
      segments={
        <SegmentedControl
          label={t('title')}
          value={shown}
          options={(['unsettled', 'recorded'] as const).map(value => ({
            value,
            label: t(value),
          }))}
          onChange={setShown}
        />
      }
    />
  );
}
