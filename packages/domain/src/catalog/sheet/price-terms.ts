// Prices here are in the workspace's currency and without VAT. A file that says
// otherwise, in a header or in a column of its own, must not be read as if it did not.
import {searchKey, type Wording} from '../../core';
import {currencyOf} from './cells';
import {
  cellText,
  includesVat,
  type ColumnMatch,
  type ImportField,
  type SheetRow,
} from './columns';

const PRICE_FIELDS: Array<ImportField | null> = [
  'salePrice',
  'variantPrice',
  'purchasePrice',
];
const NAMED_CURRENCY = /[₺$€£]|\b(tl|try|usd|eur|euro|avro|dolar|gbp)\b/;
const SALE_PRICE_HEADER = /^(?!.*(alis|purchase|cost)).*(fiyat|price)/;
const CURRENCY_HEADER =
  /^(currency( code)?|para ?birimi|doviz( (cinsi|turu|kodu|tipi))?)$/;
const VAT_FLAG_HEADER =
  /^(kdv ?(dahil( mi\??|\/haric)?|durumu)|(vat|tax) included\??)$/;
const YES = /^(evet|e|yes|y|true|1|(kdv )?dahil|included)$/;

const otherCurrency = (place: string, currency: string): Wording => ({
  en: `${place}: Prices must be in ${currency}. Convert them first`,
  tr: `${place}: Fiyatlar ${currency} cinsinden olmalı. Önce dönüştürün`,
});
const withVat = (place: string): Wording => ({
  en: `${place}: Prices must be without VAT. Take the VAT out first`,
  tr: `${place}: Fiyatlar KDV hariç olmalı. Önce KDV'yi düşün`,
});

/** `isChosen`: the user has matched the columns, and so has seen which are left out. */
export function priceHeaderFault(
  headers: string[],
  match: ColumnMatch,
  currency: string,
  isChosen: boolean,
): Wording | null {
  const foreign = headers.find((header, at) => {
    const [named] = NAMED_CURRENCY.exec(searchKey(header)) ?? [];
    return (
      named &&
      PRICE_FIELDS.includes(match[at] ?? null) &&
      currencyOf(named) !== currency
    );
  });
  if (foreign) {
    return otherCurrency(foreign, currency);
  }
  const hasPrice =
    match.includes('salePrice') || match.includes('variantPrice');
  const gross = headers.find(
    header => includesVat(header) && SALE_PRICE_HEADER.test(searchKey(header)),
  );
  return gross && !hasPrice && !isChosen ? withVat(gross) : null;
}

/** Returns the check of a row against its currency column and its "VAT included" column. */
export function priceRowCheck(
  headers: string[],
  match: ColumnMatch,
  currency: string,
): (cells: SheetRow) => Wording[] {
  const columnOf = (header: RegExp): number =>
    match.some(name => PRICE_FIELDS.includes(name))
      ? headers.findIndex(each => header.test(searchKey(each)))
      : -1;
  const currencyAt = columnOf(CURRENCY_HEADER);
  const flagAt = columnOf(VAT_FLAG_HEADER);
  return cells => {
    const named = cellText(cells[currencyAt]).slice(0, 20);
    const flag = cellText(cells[flagAt]);
    return [
      ...(named && currencyOf(named) !== currency
        ? [otherCurrency(`${headers[currencyAt]} "${named}"`, currency)]
        : []),
      ...(flag && YES.test(searchKey(flag))
        ? [withVat(`${headers[flagAt]} "${flag}"`)]
        : []),
    ];
  };
}
