import {field, type Decimal, type Wording} from '../../core';
import {
  findPriceTable,
  priceHeaderFault,
  priceTermsReader,
  readBarcode,
  readCode,
  readSheet,
  readVatFlag,
  validRow,
  type ReadSheet,
  type SheetOptions,
  type SheetRow,
} from '../../importing';
import {PRICE_LIST_COLUMNS, type PriceListField} from './columns';

export interface PriceLine {
  /** As a spreadsheet counts. */
  row: number;
  sku?: string;
  productSku?: string;
  barcode?: string;
  /** A blank cell changes nothing. */
  price?: Decimal;
  pricesIncludeVat?: boolean;
}

const valuesSchema = field.shape({
  sku: field.text(),
  productSku: field.text(),
  barcode: field.text(),
  salePrice: field.price(),
  variantPrice: field.price(),
});

const NO_CODE_COLUMN: Wording = {
  en: 'No column is named "SKU" or "Barcode". Add a header row, or match the columns',
  tr: '"Stok Kodu" ya da "Barkod" adlı bir sütun yok. Başlık satırı ekleyin ya da sütunları eşleştirin',
};
const NO_PRICE_COLUMN: Wording = {
  en: 'No column is named "Price". Add a header row, or match the columns',
  tr: '"Fiyat" adlı bir sütun yok. Başlık satırı ekleyin ya da sütunları eşleştirin',
};

export function readPriceSheet(
  rows: SheetRow[],
  options: SheetOptions,
): ReadSheet<PriceLine> {
  const table = findPriceTable(rows, PRICE_LIST_COLUMNS, 'sku', options);
  const lacks = (...fields: PriceListField[]): boolean =>
    !fields.some(name => table.match.includes(name));
  const termsOf = priceTermsReader(table);
  return readSheet<PriceListField, PriceLine>(table, {
    headerFault:
      (lacks('sku', 'productSku', 'barcode') && NO_CODE_COLUMN) ||
      (lacks('salePrice', 'variantPrice') && NO_PRICE_COLUMN) ||
      priceHeaderFault(table),
    cells: {
      sku: readCode,
      productSku: readCode,
      barcode: readBarcode,
      salePrice: 'number',
      variantPrice: 'number',
      pricesIncludeVat: readVatFlag,
    },
    lineOf(read) {
      const {row, values, faults, blame} = read;
      const pricesIncludeVat = termsOf(read);
      const {clean} = validRow(valuesSchema, values, blame);
      const {sku, productSku, barcode, salePrice, variantPrice} = clean ?? {};
      return faults.length === 0 && (sku ?? productSku ?? barcode)
        ? {
            line: {
              row,
              sku,
              productSku,
              barcode,
              price: variantPrice ?? salePrice,
              pricesIncludeVat,
            },
          }
        : null;
    },
  });
}
