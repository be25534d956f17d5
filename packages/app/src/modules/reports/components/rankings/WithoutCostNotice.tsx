import {exact, type Ranking} from '@erp/domain';
import {Notice} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../../shared';

/** Names the part of a ranking's total that its margin leaves out. */
export function WithoutCostNotice({
  total: {netWithoutCost},
}: Pick<Ranking, 'total'>): ReactElement | null {
  const t = useT('reports');
  const amount = useFormat().money(netWithoutCost);
  return exact(netWithoutCost).gt(0) ? (
    <Notice message={t('ranking.withoutCost', {amount})} />
  ) : null;
}
