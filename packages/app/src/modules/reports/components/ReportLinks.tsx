import type {DateRange} from '@erp/domain';
import {ListRow} from '@erp/ui';
import type {ReactElement} from 'react';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';

/** Rows for a card. `range` is one that the user has chosen already. */
export function ReportLinks({
  range,
}: {
  range?: Partial<DateRange>;
}): ReactElement {
  const t = useT('reports');
  const {navigate} = useAppNavigation();
  return (
    <>
      <ListRow
        icon="trophy-outline"
        title={t('titles.bestSellers')}
        subtitle={t('links.bestSellers')}
        onPress={() => navigate('BestSellers', range)}
      />
      <ListRow
        icon="package-variant-closed"
        title={t('titles.deadStock')}
        subtitle={t('links.deadStock')}
        onPress={() => navigate('DeadStock')}
      />
      <ListRow
        icon="calculator-variant-outline"
        title={t('titles.accountant')}
        subtitle={t('links.accountant')}
        onPress={() => navigate('Accountant', range)}
      />
    </>
  );
}
