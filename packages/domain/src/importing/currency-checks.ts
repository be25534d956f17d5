// Money here is in the workspace's currency. A file that says otherwise, in a
// header or in a column of its own, must not be read as if it did not.
import {searchKey, type Wording} from '../core';
import {cellText, currencyOf, type SheetRow} from './cells';
import type {SheetTable} from './sheet-table';

/** An import's fields that hold money, and what they are called together. */
export interface MoneyFields {
  fields: ReadonlyArray<string | null | undefined>;
  name: Wording;
}

const NAMED_CURRENCY = /[₺$€£]|\b(tl|try|usd|eur|euro|avro|dolar|gbp)\b/;
const CURRENCY_HEADER =
  /^(currency( code)?|para ?birimi|doviz( (cinsi|turu|kodu|tipi))?)$/;

function otherCurrency(
  place: string,
  {name}: MoneyFields,
  currency: string,
): Wording {
  return {
    en: `${place}: ${name.en} must be in ${currency}. Convert them first`,
    tr: `${place}: ${name.tr} ${currency} cinsinden olmalı. Önce dönüştürün`,
  };
}

export function foreignHeaderFault(
  {headers, match, options: {currency}}: SheetTable,
  money: MoneyFields,
): Wording | null {
  const foreign = headers.find((header, at) => {
    const [named] = NAMED_CURRENCY.exec(searchKey(header)) ?? [];
    return (
      named &&
      money.fields.includes(match[at]) &&
      currencyOf(named) !== currency
    );
  });
  return foreign ? otherCurrency(foreign, money, currency) : null;
}

/** Returns the check of a row against the file's currency column. */
export function currencyCheck(
  {headers, match, options: {currency}}: SheetTable,
  money: MoneyFields,
): (cells: SheetRow) => Wording[] {
  const at = match.some(field => money.fields.includes(field))
    ? headers.findIndex(header => CURRENCY_HEADER.test(searchKey(header)))
    : -1;
  return cells => {
    const named = cellText(cells[at]).slice(0, 20);
    return named && currencyOf(named) !== currency
      ? [otherCurrency(`${headers[at]} "${named}"`, money, currency)]
      : [];
  };
}
