import type {Decimal, Unit} from '@erp/domain';
import {useFormat, useText} from '../../shared';

export interface Units {
  nameOf(unit: Unit): string;
  /** Such as "2.5 kg". A line that is not mapped yet counts pieces. */
  measure(qty: Decimal, unit?: Unit): string;
}

export function useUnits(): Units {
  const text = useText();
  const {quantity} = useFormat();
  const nameOf = (unit: Unit): string => text(`catalog:shortUnits.${unit}`);
  return {
    nameOf,
    measure: (qty, unit = 'piece') => `${quantity(qty)} ${nameOf(unit)}`,
  };
}
