// Prices here are in the workspace's currency and without VAT. A file that says
// otherwise, in a header or in a column of its own, must not be read as if it did not.
import {searchKey, type Wording} from '../core';
import {cellText, currencyOf, type SheetRow} from './cells';
import type {SheetTable} from './sheet-table';

/** An import's fields that hold prices. */
export interface PriceFields {
  sale: string[];
  purchase: string[];
}

const WITH_VAT =
  /dahil|kdv\W?li\b|vergili|with (vat|tax)|\binc(l|luding|luded|lusive)?\b|gross|brut/;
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

export function includesVat(header: string): boolean {
  return WITH_VAT.test(searchKey(header));
}

const isPrice = (
  {sale, purchase}: PriceFields,
  field: string | null = null,
): boolean => [...sale, ...purchase].includes(field ?? '');

export function priceHeaderFault(
  {headers, match, options}: SheetTable,
  fields: PriceFields,
): Wording | null {
  const {currency} = options;
  const foreign = headers.find((header, at) => {
    const [named] = NAMED_CURRENCY.exec(searchKey(header)) ?? [];
    return (
      named && isPrice(fields, match[at]) && currencyOf(named) !== currency
    );
  });
  if (foreign) {
    return otherCurrency(foreign, currency);
  }
  const hasPrice = fields.sale.some(field => match.includes(field));
  const gross = headers.find(
    header => includesVat(header) && SALE_PRICE_HEADER.test(searchKey(header)),
  );
  // A user who has matched the columns has seen which are left out.
  return gross && !hasPrice && !options.match ? withVat(gross) : null;
}

/** Returns the check of a row against its currency column and its "VAT included" column. */
export function priceRowCheck(
  {headers, match, options: {currency}}: SheetTable,
  fields: PriceFields,
): (cells: SheetRow) => Wording[] {
  const columnOf = (header: RegExp): number =>
    match.some(name => isPrice(fields, name))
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
