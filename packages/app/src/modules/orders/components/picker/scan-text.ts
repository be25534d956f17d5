import {
  readTypedNumber,
  readQuantity,
  type Decimal,
  type Language,
} from '@erp/domain';

/** Splits "5*CODE", the till's way of giving a count, into its parts. Anything else is one of the text. */
export function splitCount(
  text: string,
  language: Language,
): {qty: Decimal; term: string} {
  const [, count = '', term = ''] = /^\s*([\d.,]+)\s*\*(.*)$/.exec(text) ?? [];
  const {qty} = readQuantity(readTypedNumber(count, language)?.value ?? '');
  return qty === '0' ? {qty: '1', term: text.trim()} : {qty, term: term.trim()};
}
