import Big from 'big.js';
import {
  exact,
  HUNDRED,
  percentOf,
  PLACES,
  toAmount,
  toPrice,
  type Decimal,
  type DecimalSource,
} from './decimal';

export function withoutVat(gross: DecimalSource, rate: number): Big {
  return exact(gross).times(HUNDRED).div(HUNDRED.plus(rate));
}

export function roundedPrice(
  value: Big,
  places: number = PLACES.price,
): Decimal {
  return toPrice(value.round(places, Big.roundHalfUp));
}

interface PriceKind {
  pricesIncludeVat: boolean;
}

/** A price as it goes from one record onto another: to 2 decimals with VAT, to 4 without. */
export function convertPrice(
  price: Decimal,
  rate: number,
  from: PriceKind,
  to: PriceKind,
): Decimal {
  if (from.pricesIncludeVat === to.pricesIncludeVat) {
    return price;
  }
  return to.pricesIncludeVat
    ? toAmount(percentOf(price, HUNDRED.plus(rate)))
    : roundedPrice(withoutVat(price, rate));
}

/** The upgrade of records that were stored when no price included VAT. */
export function withPriceKind<Stored extends PriceKind>(
  stored: Stored,
): Stored {
  return {...stored, pricesIncludeVat: stored.pricesIncludeVat ?? false};
}
