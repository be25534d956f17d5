import {nameKey} from '../core';
import type {Product} from './product';

/** The two ways in which products are grouped. A group is only a name that products share. */
export const GROUPINGS = ['category', 'brand'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** A name that is left out, or null, lets every product through. */
export type GroupFilter = Partial<Record<Grouping, string | null>>;

/** Names that differ only in case or spacing are one group. */
export function groupKey(name: string | null | undefined): string | null {
  return name ? nameKey(name) : null;
}

/** What a filter asks of the copied columns of `products`. */
export function groupConditions(
  filter: GroupFilter,
): Array<{column: `${Grouping}_key`; key: string}> {
  return GROUPINGS.flatMap(grouping => {
    const key = groupKey(filter[grouping]);
    return key ? {column: `${grouping}_key` as const, key} : [];
  });
}

export function isInGroups(
  product: Pick<Product, Grouping>,
  filter: GroupFilter,
): boolean {
  return GROUPINGS.every(
    each => !filter[each] || groupKey(filter[each]) === groupKey(product[each]),
  );
}
