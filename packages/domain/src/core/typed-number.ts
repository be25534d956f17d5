import {toQuantity, type Decimal} from './decimal';
import type {Language} from './wording';

export type DecimalMark = '.' | ',';
export const DECIMAL_MARK: Record<Language, DecimalMark> = {en: '.', tr: ','};

const SHAPES: Record<DecimalMark, RegExp> = {
  '.': /^([+-]?)(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  ',': /^([+-]?)(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

/** Reads a number whose decimal mark is known. Null if it is no such number. */
export function readNumber(text: string, mark: DecimalMark): Decimal | null {
  const match = SHAPES[mark].exec(text.trim().replace('−', '-'));
  const [, sign, whole = '', fraction = ''] = match ?? [];
  if (!whole && !fraction) {
    return null;
  }
  const digits = `0${whole.replace(/\D/g, '')}.${fraction}0`;
  return toQuantity(sign === '-' ? `-${digits}` : digits);
}

export interface TypedNumber {
  value: Decimal;
  /** True for a form such as 1.234, which only the language could settle. */
  ambiguous: boolean;
}

/** Reads what a person typed, with either decimal mark; "2," is 2. */
export function readTypedNumber(
  text: string,
  language: Language,
): TypedNumber | null {
  const own = readNumber(text, DECIMAL_MARK[language]);
  const other = readNumber(text, DECIMAL_MARK[language] === '.' ? ',' : '.');
  const value = own ?? other;
  return value === null
    ? null
    : {value, ambiguous: other !== null && other !== value};
}

/** The text that a number field starts from; it reads back as the same value. */
export function toTypedNumber(
  value: Decimal | number,
  language: Language,
): string {
  return String(value).replace('.', DECIMAL_MARK[language]);
}
