import {exact, type Decimal} from '@erp/domain';
import {uniq} from 'es-toolkit';
import type {Format} from '../../../shared';

/** One price, or the lowest and the highest. */
export function priceRange(
  {money}: Format,
  prices: readonly Decimal[],
): string {
  const [lowest = '0', ...rest] = uniq(prices).sort((a, b) => exact(a).cmp(b));
  const highest = rest.pop();
  return highest ? `${money(lowest)} – ${money(highest)}` : money(lowest);
}
