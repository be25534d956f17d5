import type {Decimal, Unit} from '@erp/domain';
import {useFormat, useT} from '../../../shared';

interface Units {
  nameOf(unit: Unit): string;
  /** Such as "2.5 kg". A line that is not mapped yet counts pieces. */
  measure(qty: Decimal, unit?: Unit): string;
}

export function useUnits(): Units {
  const t = useT('catalog');
  const {quantity} = useFormat();
  const nameOf = (unit: Unit): string => t(`shortUnits.${unit}`);
  return {
    nameOf,
    measure: (qty, unit = 'piece') => `${quantity(qty)} ${nameOf(unit)}`,
  };
}
