import {searchKey, type Wording} from '../../core';

/** A spreadsheet's own number is exact, and needs no decimal mark. */
export type SheetCell = string | number | null;
export type SheetRow = SheetCell[];

/**
 * The headers that each field goes by, best first: ours in both languages, what
 * shops commonly write, and Shopify's and WooCommerce's.
 */
const HEADERS = {
  name: 'Name|Ürün Adı|Product name|Title|Ürün İsmi|Stok Adı|Malzeme Adı|Item name|İsim|Ad|Adı|Başlık|Product|Ürün|Item',
  sku: 'SKU|Stok Kodu|Variant SKU|Varyant Kodu|Stock code|Ürün Kodu|Product code|Item code|Kod|Code',
  productSku:
    'Product SKU|Ana Ürün Kodu|Parent SKU|Parent|Ebeveyn|Model Kodu|Handle|URL handle',
  barcode:
    'Barcode|Barkod|Variant Barcode|Barkod No|EAN|GTIN|UPC|GTIN, UPC, EAN, or ISBN',
  unit: 'Unit|Birim|Birimi|Ölçü Birimi',
  vatRate: 'VAT rate|KDV Oranı|VAT|KDV|Tax rate',
  purchasePrice:
    'Purchase price|Alış Fiyatı|Cost per item|Cost price|Cost|Maliyet|Alış',
  // WooCommerce's "Sale price" is a promotion, so its regular price comes first.
  salePrice:
    'Regular price|Normal fiyat|Sale price|Satış Fiyatı|Sales price|Selling price|Price|Fiyat|Fiyatı|Unit price|Birim Fiyat|Birim Fiyatı|Liste Fiyatı|Satış',
  variantPrice: 'Variant price|Varyant Fiyatı',
  stockQty:
    'Stock|Stok|Variant Inventory Qty|Inventory quantity|Stock quantity|Stok Miktarı|Stok Adedi|On hand|Quantity|Qty|Miktar|Adet',
  reorderLevel:
    'Reorder level|Kritik Stok|Low stock amount|Düşük stok miktarı|Minimum Stok|Min stock|Asgari Stok',
  rowType: 'Type|Tür',
  rowId: 'ID|Kimlik',
};
export type SingleField = keyof typeof HEADERS;

/** `option` is a column such as Size, whose header is the option's name. */
export type ImportField = SingleField | 'option' | 'optionName' | 'optionValue';

/** Each column's field; null for one that is not imported. */
export type ColumnMatch = Array<ImportField | null>;

export function isRepeatable(field: ImportField): boolean {
  return !(field in HEADERS);
}

export const FIELD_NAMES: Record<ImportField, Wording> = {
  name: {en: 'Name', tr: 'Ürün Adı'},
  sku: {en: 'SKU', tr: 'Stok Kodu'},
  productSku: {en: 'Product SKU', tr: 'Ana Ürün Kodu'},
  barcode: {en: 'Barcode', tr: 'Barkod'},
  unit: {en: 'Unit', tr: 'Birim'},
  vatRate: {en: 'VAT rate', tr: 'KDV Oranı'},
  purchasePrice: {en: 'Purchase price', tr: 'Alış Fiyatı'},
  salePrice: {en: 'Sale price', tr: 'Satış Fiyatı'},
  variantPrice: {en: 'Variant price', tr: 'Varyant Fiyatı'},
  stockQty: {en: 'Stock', tr: 'Stok'},
  reorderLevel: {en: 'Reorder level', tr: 'Kritik Stok'},
  rowType: {en: 'Row type (WooCommerce)', tr: 'Satır türü (WooCommerce)'},
  rowId: {en: 'Row id (WooCommerce)', tr: 'Satır kimliği (WooCommerce)'},
  option: {en: 'Option, such as size', tr: 'Seçenek, örneğin beden'},
  optionName: {en: "An option's name", tr: 'Seçenek adı'},
  optionValue: {en: "An option's value", tr: 'Seçenek değeri'},
};

export const IMPORT_FIELDS = Object.keys(FIELD_NAMES) as ImportField[];

const OPTION = /^(size|beden|numara|boyut|ebat|colou?r|renk|material|malzeme)$/;
const OPTION_NAME = /^(option|attribute|secenek|nitelik)\d*(name|adi|ismi)$/;
const OPTION_VALUE = /^(option|attribute|secenek|nitelik)\d*(values?|degeri?)$/;
/** Our prices are without VAT, so such a column is for the user to decide on. */
const WITH_VAT =
  /dahil|kdv\W?li\b|vergili|with (vat|tax)|\binc(l|luding|luded|lusive)?\b|gross|brut/;
/** The VAT as money, which is no rate. */
const VAT_AMOUNT = /^(kdv|vat)\W*([₺$€£]|tl|try|tutari?|amount)\W*$/;
const LONGEST_HEADER = 100;

function headerKey(header: string): string {
  return searchKey(header)
    .replace(/\(.*?\)|\[.*?\]|\b(tl|try|kdv haric|excl\.? vat)\b/g, '')
    .replace(/[^a-z0-9]/g, '');
}

const KNOWN_HEADERS = new Map(
  Object.entries(HEADERS).flatMap(([field, headers]) =>
    headers
      .split('|')
      .map(
        (header, rank) =>
          [headerKey(header), {field: field as SingleField, rank}] as const,
      ),
  ),
);

export function cellText(cell: SheetCell | undefined): string {
  return String(cell ?? '').trim();
}

export function includesVat(header: string): boolean {
  return WITH_VAT.test(searchKey(header));
}

export function matchColumns(row: SheetRow): ColumnMatch {
  const keys = row
    .map(cellText)
    .map(header =>
      header.length > LONGEST_HEADER ||
      includesVat(header) ||
      VAT_AMOUNT.test(searchKey(header))
        ? ''
        : headerKey(header),
    );
  const match = keys.map(
    (key): ImportField | null =>
      (OPTION.test(key) && 'option') ||
      (OPTION_NAME.test(key) && 'optionName') ||
      (OPTION_VALUE.test(key) && 'optionValue') ||
      null,
  );
  const best = new Map<SingleField, {rank: number; columns: number[]}>();
  keys.forEach((key, column) => {
    const known = KNOWN_HEADERS.get(key);
    const rival = known && best.get(known.field);
    if (known && rival?.rank === known.rank) {
      rival.columns.push(column);
    } else if (known && (!rival || known.rank < rival.rank)) {
      best.set(known.field, {rank: known.rank, columns: [column]});
    }
  });
  // Equally good columns all keep the field, so that the import refuses to choose.
  best.forEach(({columns}, field) =>
    columns.forEach(at => (match[at] = field)),
  );
  return match;
}

export const HEADER_WITHIN_ROWS = 50;

/** The row that looks most like a header, below any titles, and how much so. */
export function findHeader(rows: SheetRow[]): {index: number; score: number} {
  let header = {index: 0, score: 0};
  rows.slice(0, HEADER_WITHIN_ROWS).forEach((row, index) => {
    const matched = new Set(matchColumns(row).filter(Boolean)).size;
    // With no known header, the fullest row is shown for the user to match.
    const score = matched + 1 - 1 / (1 + row.filter(cellText).length);
    if (score > header.score) {
      header = {index, score};
    }
  });
  return header;
}
