import Big from 'big.js';

/** An exact decimal in plain notation, such as "270.00" or "2.5". */
export type Decimal = string;
export type DecimalSource = Decimal | number | Big;

export const PLACES = {amount: 2, price: 4, quantity: 3, percent: 2} as const;
export const FIGURE_LIMIT = '1000000000';
export const TOTAL_LIMIT = '1000000000000';

// Reading a number is most of what a step of arithmetic costs, so these are read once.
export const ZERO = new Big(0);
export const HUNDRED = new Big(100);
const HUNDREDTH = new Big('0.01');

export function exact(value: DecimalSource): Big {
  return value instanceof Big ? value : new Big(value);
}

export function sumOf(values: Iterable<DecimalSource>): Big {
  let total = ZERO;
  for (const value of values) {
    total = total.plus(value);
  }
  return total;
}

export function placesOf(value: Big): number {
  return Math.max(0, value.c.length - value.e - 1);
}

/** Rounds to the cent, halves away from zero. */
export function toAmount(value: DecimalSource): Decimal {
  return exact(value)
    .round(PLACES.amount, Big.roundHalfUp)
    .toFixed(PLACES.amount);
}

/** Writes a unit price with at least two decimals, rounding nothing. */
export function toPrice(value: DecimalSource): Decimal {
  const price = exact(value);
  return price.toFixed(Math.max(PLACES.amount, placesOf(price)));
}

export function toQuantity(value: DecimalSource): Decimal {
  return exact(value).toFixed();
}

export function percentOf(value: DecimalSource, percent: DecimalSource): Big {
  return exact(value).times(percent).times(HUNDREDTH);
}

/** The value as a whole number of its smallest unit, which SQL adds exactly. */
export function toScaled(value: DecimalSource, places: number): number {
  // The exponent moves the point before the text is read, so no digit is lost.
  const plain = typeof value === 'string' ? value : toQuantity(value);
  const scaled = Number(`${plain}e${places}`);
  return Number.isInteger(scaled)
    ? scaled
    : Number(exact(value).times(`1e${places}`).toFixed(0));
}

export function fromScaled(
  scaled: number | string | bigint,
  places: number,
): Big {
  return exact(`${scaled}e-${places}`);
}

export function toCents(amount: DecimalSource): number {
  return toScaled(amount, PLACES.amount);
}

export function fromCents(cents: number | string | bigint): Decimal {
  return toAmount(fromScaled(cents, PLACES.amount));
}

export function sumOfCents(cents: readonly bigint[]): bigint {
  return cents.reduce((total, each) => total + each, 0n);
}

/** Splits cents in proportion to other cents, by largest remainder. */
export function spreadCents(
  cents: bigint,
  weights: readonly bigint[],
): bigint[] {
  const whole = sumOfCents(weights) || 1n;
  const shares = weights.map(weight => ({
    cents: (cents * weight) / whole,
    remainder: Number((cents * weight) % whole),
  }));
  const left = shares.reduce((rest, share) => rest - share.cents, cents);
  [...shares]
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, Number(left))
    .forEach(share => {
      share.cents += 1n;
    });
  return shares.map(share => share.cents);
}

/** Splits an amount in proportion to other amounts, by largest remainder. */
export function spread(amount: Decimal, weights: Decimal[]): Decimal[] {
  return spreadCents(
    BigInt(toCents(amount)),
    weights.map(weight => BigInt(toCents(weight))),
  ).map(fromCents);
}
