// A file says what its prices are, in a header or in a column of its own. They may
// be with or without VAT, but only in the workspace's currency.
import {uniq} from 'es-toolkit';
import {searchKey, type Wording} from '../core';
import {cellText, type SheetRow} from './cells';
import {currencyCheck, foreignHeaderFault} from './currency-checks';
import type {ReadRow} from './read-sheet';
import {
  findTable,
  type SheetColumn,
  type SheetOptions,
  type SheetTable,
} from './sheet-table';
import {vatStatedBy} from './vat-words';
import type {ColumnVocabulary} from './vocabulary';

/** Every import of prices calls its fields so. */
const SALE_FIELDS: Array<string | null | undefined> = [
  'salePrice',
  'variantPrice',
];
const PRICES = {
  fields: [...SALE_FIELDS, 'purchasePrice'],
  name: {en: 'Prices', tr: 'Fiyatlar'},
};
const FLAG_FIELD = 'pricesIncludeVat';

const SALE_PRICE_HEADER =
  /^(?!.*(alis|purchase|cost)).*(fiyat|price)|^kdv ?dahil$/;
const AMOUNT = /[2-9]|\d.*\d/;

const MIXED_COLUMNS: Wording = {
  en: 'One column of sale prices includes VAT and another does not. Leave one of them out',
  tr: 'Satış fiyatı sütunlarından biri KDV dahil, diğeri hariç. Birini dışarıda bırakın',
};
const AGAINST_HEADER: Wording = {
  en: 'The header of the price column says the opposite',
  tr: 'Fiyat sütununun başlığı bunun tersini söylüyor',
};

/** As `findTable`, but a column called just "KDV Dahil" that holds amounts is a price, not a yes or no. */
export function findPriceTable<Field extends string>(
  rows: SheetRow[],
  vocabulary: ColumnVocabulary<Field>,
  codeField: Field,
  options: SheetOptions,
): SheetTable<Field> {
  const table = findTable(rows, vocabulary, codeField, options);
  const flagAt = table.match.findIndex(field => field === FLAG_FIELD);
  const filled = table.body.flatMap(({cells}) => cellText(cells[flagAt]) || []);
  const amounts = filled.filter(text => AMOUNT.test(text));
  if (options.match || amounts.length * 2 <= filled.length) {
    return table;
  }
  const instead = table.match.some(field => SALE_FIELDS.includes(field))
    ? null
    : 'salePrice';
  const match = table.match.map((field, at) =>
    at === flagAt ? instead : field,
  );
  return findTable(rows, vocabulary, codeField, {...options, match});
}

/** What the headers of the sale prices say of VAT. A plain price beside one with VAT is without. */
function statedByHeaders({
  headers,
  match,
}: Pick<SheetTable, 'headers' | 'match'>): boolean[] {
  const stated = headers.flatMap((header, at) =>
    SALE_FIELDS.includes(match[at]) ? (vatStatedBy(header) ?? []) : [],
  );
  const hasGrossTwin = headers.some(
    (header, at) =>
      !match[at] &&
      vatStatedBy(header) &&
      SALE_PRICE_HEADER.test(searchKey(header)),
  );
  return stated.length === 0 && hasGrossTwin ? [false] : uniq(stated);
}

/** Whether a previewed file does not say if its sale prices include VAT. */
export function leavesVatOpen(columns: SheetColumn[]): boolean {
  const headers = columns.map(column => column.header);
  const match = columns.map(column => column.field);
  return (
    statedByHeaders({headers, match}).length === 0 &&
    !columns[match.indexOf(FLAG_FIELD)]?.example
  );
}

export function priceHeaderFault(table: SheetTable): Wording | null {
  return (
    foreignHeaderFault(table, PRICES) ??
    (statedByHeaders(table).length > 1 ? MIXED_COLUMNS : null)
  );
}

/** Returns a function that checks a row's currency, and tells whether its sale prices include VAT, if the file says. */
export function priceTermsReader(
  table: SheetTable,
): (row: ReadRow<typeof FLAG_FIELD>) => boolean | undefined {
  const checkCurrency = currencyCheck(table, PRICES);
  const [stated] = statedByHeaders(table);
  return ({cells, values, faults, blame}) => {
    faults.push(...checkCurrency(cells));
    const flag = values[FLAG_FIELD] ? values[FLAG_FIELD] === 'true' : stated;
    if (flag !== (stated ?? flag)) {
      blame(FLAG_FIELD, AGAINST_HEADER);
    }
    return flag;
  };
}

/** For a row whose price is of the other kind than the record that it goes onto. */
export function convertedNote(pricesIncludeVat: boolean): Wording {
  return pricesIncludeVat
    ? {
        en: 'VAT was added to the price, since the other prices here include it',
        tr: 'Buradaki diğer fiyatlar KDV dahil olduğu için fiyata KDV eklendi',
      }
    : {
        en: 'VAT was taken out of the price, since the other prices here are without it',
        tr: 'Buradaki diğer fiyatlar KDV hariç olduğu için fiyattan KDV düşüldü',
      };
}
