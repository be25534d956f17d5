import type {Decimal} from '@erp/domain';
import type {Format} from '../../../shared';

export function priceRange(
  format: Format,
  lowest: Decimal,
  highest: Decimal,
): string {
  return lowest === highest
    ? format.money(lowest)
    : `${format.money(lowest)} – ${format.money(highest)}`;
}
