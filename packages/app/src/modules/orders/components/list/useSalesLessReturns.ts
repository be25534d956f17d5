import {returnTallies, type OrderTally, type ReturnFilter} from '@erp/client';
import {exact, isStandingReturn, toAmount, totalOf} from '@erp/domain';
import {useLocalQuery} from '../../../../data';
import {useFormat, useT} from '../../../../shared';

/** Today's sales as the Dashboard counts them. Nothing without a filter, or where nothing came back. */
export function useSalesLessReturns(
  sales: OrderTally[] | undefined,
  filter: ReturnFilter | false,
): string | undefined {
  const t = useT('returns');
  const {money} = useFormat();
  const {data} = useLocalQuery(returnTallies, filter || {kind: 'sales'}, {
    enabled: filter !== false,
  });
  const returned = filter && data?.find(isStandingReturn)?.total;
  return sales && returned
    ? t('lessReturns', {
        total: money(toAmount(exact(totalOf(sales, 'total')).minus(returned))),
        returned: money(returned),
      })
    : undefined;
}
