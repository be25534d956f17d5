import type {OrderFilter, OrderTally} from '@erp/client';
import {
  BOOKED_ORDER_STATUSES,
  OPEN_ORDER_STATUSES,
  ORDER_KIND_RULES,
  ORDER_STATUSES,
  type OrderKind,
  type OrderStatus,
} from '@erp/domain';
import {sumBy, without} from 'es-toolkit';

/** `today` is the Dashboard's figure, and shows as a chip only while it is chosen. */
export type FilterName = 'all' | 'open' | 'today' | 'mapping' | OrderStatus;
type StatusFilter = Pick<OrderFilter, 'statuses' | 'needsMapping'>;

export function filterNamesOf(kind: OrderKind): FilterName[] {
  const {fulfilled} = ORDER_KIND_RULES[kind];
  const steps: FilterName[] = [
    'draft',
    'confirmed',
    fulfilled,
    'invoiced',
    'cancelled',
  ];
  return kind === 'sales'
    ? ['all', 'today', 'mapping', 'open', ...steps]
    : ['all', ...steps];
}

export function statusFilterOf(name: FilterName): StatusFilter {
  switch (name) {
    case 'all':
      return {};
    case 'open':
      return {statuses: OPEN_ORDER_STATUSES};
    case 'today':
      return {statuses: BOOKED_ORDER_STATUSES};
    case 'mapping':
      return {
        statuses: without(ORDER_STATUSES, 'cancelled'),
        needsMapping: true,
      };
    default:
      return {statuses: [name]};
  }
}

export function talliesOf(
  name: FilterName,
  tallies: OrderTally[],
): OrderTally[] {
  const {statuses = ORDER_STATUSES, needsMapping} = statusFilterOf(name);
  return tallies.filter(
    tally =>
      statuses.includes(tally.status) && (tally.needsMapping || !needsMapping),
  );
}

export const countOf = (name: FilterName, tallies: OrderTally[]): number =>
  sumBy(talliesOf(name, tallies), tally => tally.count);
