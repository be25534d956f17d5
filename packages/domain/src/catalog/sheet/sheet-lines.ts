// From a sheet's rows to clean lines, each of which is a variant or a product's own row.
import {omit, pick, sortBy} from 'es-toolkit';
import type {InferType} from 'yup';
import {codeKey, field, type Wording} from '../../core';
import {
  cellText,
  findPriceTable,
  formulaFault,
  priceHeaderFault,
  priceTermsReader,
  readBarcode,
  readCode,
  readSheet,
  validRow,
  readVatFlag,
  vatStatedBy,
  type ReadRow,
  type ReadSheet,
  type SheetOptions,
  type SheetRow,
  type SheetTable,
} from '../../importing';
import type {OptionValues} from '../product';
import {newProductSchema, variantSchema} from '../product-schemas';
import {PRODUCT_COLUMNS, type ProductField} from './columns';
import {readUnit} from './unit-cells';

const valuesSchema = newProductSchema
  .pick([
    'name',
    'sku',
    'category',
    'brand',
    'unit',
    'vatRate',
    'purchasePrice',
    'salePrice',
    'reorderLevel',
  ])
  .concat(variantSchema.pick(['barcode', 'stockQty', 'options']))
  .partial()
  .shape({variantPrice: field.price(), productSku: field.text()});

/** A blank cell is left out. */
export type LineValues = InferType<typeof valuesSchema>;

export interface SheetLine extends LineValues {
  /** As a spreadsheet counts. */
  row: number;
  /** It describes a product whose variants have rows of their own. */
  isParent?: boolean;
  rowId?: string;
  /** Of its sale prices, if it has any and the file says. */
  pricesIncludeVat?: boolean;
  costIncludesVat: boolean;
  /** It is not imported, but still names its product for the rows after it. */
  isBad?: boolean;
}

export const hasOptions = (line: SheetLine): boolean =>
  Object.keys(line.options ?? {}).length > 0;

/** Shopify has a "Type" column too, of free text such as "External drives". */
const WOOCOMMERCE_TYPE =
  /^(simple|variable|external|grouped)(, ?(downloadable|virtual))*$/;
/** WooCommerce's stock for a variation that has none of its own. */
const STOCK_OF_PARENT = 'parent';

const NO_KEY_COLUMN: Wording = {
  en: 'No column is named "Name" or "SKU". Add a header row, or match the columns',
  tr: '"Ürün Adı" ya da "Stok Kodu" adlı bir sütun yok. Başlık satırı ekleyin ya da sütunları eşleştirin',
};
const GROUP_ROW: Wording = {
  en: 'Left out: a WooCommerce group is no product',
  tr: 'Atlandı: WooCommerce grubu bir ürün değildir',
};
const PICTURE_ROW: Wording = {
  en: 'Left out: it adds no variant to the product above it',
  tr: 'Atlandı: üstündeki ürüne varyant eklemiyor',
};

/** A function that reads the options of each row in turn. */
function optionsReader({
  headers,
  match,
}: SheetTable<ProductField>): (cells: SheetRow) => OptionValues {
  const columnsOf = (name: ProductField): number[] =>
    sortBy(
      match.flatMap((each, at) => (each === name ? {at} : [])),
      [({at}) => Number(/\d+/.exec(headers[at] ?? '') ?? 0)],
    ).map(({at}) => at);
  const nameColumns = columnsOf('optionName');
  const columns = [
    ...columnsOf('optionValue').map((at, nth) => ({
      at,
      nameAt: nameColumns[nth] ?? -1,
    })),
    ...columnsOf('option').map(at => ({at, nameAt: -1})),
  ];
  // Shopify names the options on a product's first row only.
  const names = [...headers];
  return cells =>
    Object.fromEntries(
      columns.flatMap(({at, nameAt}) => {
        const name = cellText(cells[nameAt]) || cellText(names[at]);
        const value = cellText(cells[at]);
        names[at] = name;
        return value && value !== 'Default Title' ? [[name, value]] : [];
      }),
    );
}

/** A web shop lists all of a product's categories. Where that is too long for one name, the first stands for them. */
function readCategory(cell: string | number): string {
  const text = cellText(cell);
  return text.length > field.NAME_LENGTH ? text.replace(/,.*/s, '') : text;
}

function cleanValues(
  {values, blame}: Pick<ReadRow<ProductField>, 'values' | 'blame'>,
  options: OptionValues,
): LineValues {
  for (const fault of Object.values(options).flatMap(
    value => formulaFault(value) || [],
  )) {
    blame('options', fault);
  }
  const {clean, badFields} = validRow(
    valuesSchema,
    {...values, options},
    blame,
  );
  // What a bad line names is still looked up and may be stored, so it must be sound.
  const names = pick(values, ['name', 'sku', 'productSku']);
  return clean ?? {...omit(names, badFields as 'sku'[]), options};
}

/** Trendyol tells variants apart by barcode, and lets several have one stock code. Their barcodes then serve as SKUs. */
function sharedTrendyolSkus({
  headers,
  match,
  body,
}: SheetTable<ProductField>): Set<string> {
  const seen = new Set<string>();
  const shared = new Set<string>();
  if (/trendyol/i.test(headers[match.indexOf('salePrice')] ?? '')) {
    const at = match.indexOf('sku');
    for (const key of body.flatMap(
      ({cells}) => codeKey(cellText(cells[at])) || [],
    )) {
      (seen.has(key) ? shared : seen).add(key);
    }
  }
  return shared;
}

export function readCatalogue(
  rows: SheetRow[],
  sheetOptions: SheetOptions,
): ReadSheet<SheetLine> {
  const table = findPriceTable(rows, PRODUCT_COLUMNS, 'sku', sheetOptions);
  const hasKey = table.match.includes('name') || table.match.includes('sku');
  const termsOf = priceTermsReader(table);
  const costHeader = table.headers[table.match.indexOf('purchasePrice')];
  const costIncludesVat = vatStatedBy(costHeader ?? '') ?? false;
  const sharedSkus = sharedTrendyolSkus(table);
  const optionsOf = optionsReader(table);
  const productSkus = new Set<string>();
  return readSheet<ProductField, SheetLine>(table, {
    headerFault: hasKey ? priceHeaderFault(table) : NO_KEY_COLUMN,
    cells: {
      sku: readCode,
      productSku: readCode,
      barcode: readBarcode,
      category: readCategory,
      unit: readUnit,
      vatRate: 'percent',
      purchasePrice: 'number',
      salePrice: 'number',
      variantPrice: 'number',
      pricesIncludeVat: readVatFlag,
      stockQty: 'number',
      reorderLevel: 'number',
    },
    blanks: {stockQty: STOCK_OF_PARENT},
    lineOf(read) {
      const {row, cells, faults, blame} = read;
      const {
        rowType = '',
        rowId,
        ...values
      } = omit(read.values, ['pricesIncludeVat']);
      if (sharedSkus.size > 0 && sharedSkus.has(codeKey(values.sku ?? ''))) {
        values.sku = values.barcode;
      }
      const [, type] = WOOCOMMERCE_TYPE.exec(rowType.toLowerCase()) ?? [];
      if (type === 'grouped') {
        return {skipped: GROUP_ROW};
      }
      // The attributes of WooCommerce's other rows describe, and make no variants.
      const options = type ? {} : optionsOf(cells);
      const {productSku, category, brand, ...said} = values;
      if (Object.keys({...said, ...options}).length + faults.length === 0) {
        return productSkus.has(productSku ?? '')
          ? {skipped: PICTURE_ROW}
          : null;
      }
      if (productSku) {
        productSkus.add(productSku);
      }
      const pricesIncludeVat = termsOf(read);
      const clean = cleanValues({values, blame}, options);
      return {
        line: {
          ...clean,
          row,
          rowId,
          pricesIncludeVat:
            (clean.salePrice ?? clean.variantPrice)
              ? pricesIncludeVat
              : undefined,
          costIncludesVat,
          isParent: type === 'variable',
          isBad: faults.length > 0,
        },
      };
    },
  });
}
