import {
  exact,
  formatNumber,
  toAmount,
  ZERO,
  type Decimal,
  type Wording,
} from '../core';
import {goodsAmountOf, type PricedLine} from './totals';

type Lines = readonly PricedLine[];

export function discountFault(
  discount: Decimal,
  goodsAmount: () => Decimal,
): Wording | undefined {
  const most = ZERO.eq(discount) ? discount : goodsAmount();
  return exact(discount).gt(most)
    ? {
        en: `Cannot be more than the goods' ${formatNumber(most, 'en')}`,
        tr: `Ürünlerin tutarını (${formatNumber(most, 'tr')}) aşamaz`,
      }
    : undefined;
}

/** The discount that is to `lines` what `discount` is to `whole`. */
export function discountInProportion(
  discount: Decimal,
  whole: Lines,
  lines: Lines,
): Decimal {
  const goods = ZERO.eq(discount) ? discount : goodsAmountOf(whole);
  return ZERO.eq(goods)
    ? discount
    : toAmount(exact(discount).times(goodsAmountOf(lines)).div(goods));
}

/** The discounts of an order's two parts. Each part's lines are rounded anew, so neither takes more than its goods. */
export function splitDiscount(
  {discountAmount, lines}: {discountAmount: Decimal; lines: Lines},
  first: Lines,
  rest: Lines,
): [first: Decimal, rest: Decimal] {
  if (rest.length === 0) {
    return [discountAmount, '0.00'];
  }
  const leftFor = (part: Lines, taken: Decimal): Decimal => {
    const [left, most] = [
      exact(discountAmount).minus(taken),
      goodsAmountOf(part),
    ];
    return left.gt(most) ? most : toAmount(left);
  };
  const ofRest = leftFor(
    rest,
    discountInProportion(discountAmount, lines, first),
  );
  return [leftFor(first, ofRest), ofRest];
}
