import {exact, placesOf, type Decimal, type Wording} from '../core';
import type {Unit} from './product';

const NOT_WHOLE: Partial<Record<Unit, Wording>> = {
  piece: {en: 'Whole pieces only', tr: 'Adet tam sayı olmalı'},
  box: {en: 'Whole boxes only', tr: 'Kutu adedi tam sayı olmalı'},
};

export function isCountedWhole(unit: Unit): boolean {
  return unit in NOT_WHOLE;
}

const isWhole = (qty: Decimal): boolean => placesOf(exact(qty)) === 0;

/**
 * Why the app's fields do not take this quantity; the API does. Where the
 * quantity that is `stored` has a fraction already, any other may follow.
 */
export function fractionFault(
  unit: Unit | undefined,
  qty: Decimal,
  stored: Decimal = '0',
): Wording | undefined {
  return unit && !isWhole(qty) && isWhole(stored) ? NOT_WHOLE[unit] : undefined;
}
