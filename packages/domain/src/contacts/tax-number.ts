import {sum} from 'es-toolkit';

/** Stands for an unnamed consumer, and has no checksum. */
export const ANONYMOUS_TAX_NUMBER = '11111111111';

function isCompanyNumber(digits: number[]): boolean {
  const terms = digits.slice(0, 9).map((digit, index) => {
    const shifted = (digit + 9 - index) % 10;
    return shifted === 9 ? 9 : (shifted * 2 ** (9 - index)) % 9;
  });
  return (sum(terms) + (digits[9] ?? 0)) % 10 === 0;
}

function isCitizenNumber(digits: number[]): boolean {
  // Minus one and plus nine are the same modulo ten.
  const weighted = digits
    .slice(0, 9)
    .map((digit, index) => digit * (index % 2 === 0 ? 7 : 9));
  return (
    digits[0] !== 0 &&
    sum(weighted) % 10 === digits[9] &&
    sum(digits.slice(0, 10)) % 10 === digits[10]
  );
}

/** The check of a Turkish VKN or TCKN. A failure earns a hint, not a refusal. */
export function hasValidChecksum(taxNumber: string): boolean {
  const digits = [...taxNumber].map(Number);
  return digits.length === 10
    ? isCompanyNumber(digits)
    : digits.length === 11 &&
        (taxNumber === ANONYMOUS_TAX_NUMBER || isCitizenNumber(digits));
}

/** Long enough to be accepted, but with a check digit that does not match. */
export function looksMistyped(typed: string): boolean {
  const taxNumber = typed.trim();
  return /^\d{10,11}$/.test(taxNumber) && !hasValidChecksum(taxNumber);
}
