import {exact, type Decimal} from '@erp/domain';
import {sumBy} from 'es-toolkit';
import {useFormat, useT} from '../../../shared';
import type {ListSum} from './definition';

/** Adds up documents. Cancelled ones count as rows, and as money only where they are all that is listed. */
export function useTalliedSum(
  tallies:
    | ReadonlyArray<{status: string; count: number; total: Decimal}>
    | null
    | undefined,
  counted: (figures: {count: number; shown: string}) => string,
): ListSum | undefined {
  const t = useT('lists');
  const format = useFormat();
  if (!tallies) return undefined;
  const count = sumBy(tallies, tally => tally.count);
  const live = tallies.filter(tally => tally.status !== 'cancelled');
  const added = live.length > 0 ? live : tallies;
  const amount = format.money(
    added.reduce((sum, {total}) => sum.plus(total), exact('0')).toFixed(2),
  );
  return {
    count: counted(format.plural(count)),
    total:
      added.length < tallies.length ? t('withoutCancelled', {amount}) : amount,
  };
}
