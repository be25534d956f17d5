import {searchKey} from '../../core';
import {ColumnVocabulary, VAT_FLAG_COLUMN} from '../../importing';

/** Our headers in both languages, what shops commonly write, and Shopify's and WooCommerce's. */
export const PRODUCT_COLUMN_WORDS = {
  name: {
    name: {en: 'Name', tr: 'Ürün Adı'},
    headers:
      'Name|Ürün Adı|Product name|Title|Product title|Ürün İsmi|Stok Adı|Malzeme Adı|Item name|İsim|Ad|Adı|Başlık|Product|Ürün|Item',
  },
  sku: {
    name: {en: 'SKU', tr: 'Stok Kodu'},
    headers:
      'SKU|Stok Kodu|Variant SKU|Varyant Kodu|Stock code|Tedarikçi Stok Kodu|Ürün Kodu|Product code|Item code|Kod|Code',
  },
  productSku: {
    name: {en: 'Product SKU', tr: 'Ana Ürün Kodu'},
    headers:
      'Product SKU|Ana Ürün Kodu|Parent SKU|Parent|Ebeveyn|Model Kodu|Handle|URL handle|Product handle',
  },
  barcode: {
    name: {en: 'Barcode', tr: 'Barkod'},
    headers:
      'Barcode|Barkod|Variant Barcode|Barkod No|EAN|GTIN|UPC|GTIN, UPC, EAN, or ISBN',
  },
  unit: {
    name: {en: 'Unit', tr: 'Birim'},
    headers: 'Unit|Birim|Birimi|Ölçü Birimi',
  },
  vatRate: {
    name: {en: 'VAT rate', tr: 'KDV Oranı'},
    headers: 'VAT rate|KDV Oranı|VAT|KDV|Tax rate',
  },
  purchasePrice: {
    name: {en: 'Purchase price', tr: 'Alış Fiyatı'},
    headers:
      'Purchase price|Alış Fiyatı|Cost per item|Cost price|Cost|Maliyet|Alış',
    isPrice: true,
  },
  // WooCommerce's "Sale price" is a promotion, so its regular price comes first.
  salePrice: {
    name: {en: 'Sale price', tr: 'Satış Fiyatı'},
    headers:
      'Regular price|Normal fiyat|Sale price|Satış Fiyatı|Sales price|Selling price|Price|Fiyat|Fiyatı|Unit price|Birim Fiyat|Birim Fiyatı|Liste Fiyatı|Satış|Perakende Fiyat|Perakende Fiyatı|Perakende Satış Fiyatı|Raf Fiyatı|Etiket Fiyatı|Retail price|Trendyol’da Satılacak Fiyat',
    isPrice: true,
  },
  variantPrice: {
    name: {en: 'Variant price', tr: 'Varyant Fiyatı'},
    headers: 'Variant price|Varyant Fiyatı',
    isPrice: true,
  },
  pricesIncludeVat: VAT_FLAG_COLUMN,
  stockQty: {
    name: {en: 'Stock', tr: 'Stok'},
    headers:
      'Stock|Stok|Variant Inventory Qty|Inventory quantity|Stock quantity|Stok Miktarı|Stok Adedi|Ürün Stok Adedi|On hand|Quantity|Qty|Miktar|Adet',
  },
  reorderLevel: {
    name: {en: 'Reorder level', tr: 'Kritik Stok'},
    headers:
      'Reorder level|Kritik Stok|Low stock amount|Düşük stok miktarı|Minimum Stok|Min stock|Asgari Stok',
  },
  category: {
    name: {en: 'Category', tr: 'Kategori'},
    headers:
      'Category|Kategori|Kategori Adı|Kategori İsmi|Ürün Kategorisi|Categories|Kategoriler|Product category|Ürün Grubu|Stok Grubu',
  },
  brand: {
    name: {en: 'Brand', tr: 'Marka'},
    headers: 'Brand|Marka|Marka Adı|Markası|Brands|Markalar|Vendor',
  },
  rowType: {
    name: {en: 'Row type (WooCommerce)', tr: 'Satır türü (WooCommerce)'},
    headers: 'Type|Tür',
  },
  rowId: {
    name: {en: 'Row id (WooCommerce)', tr: 'Satır kimliği (WooCommerce)'},
    headers: 'ID|Kimlik',
  },
  // A column such as Size, whose header is the option's name.
  option: {
    name: {en: 'Option, such as size', tr: 'Seçenek, örneğin beden'},
    headers:
      /^(size|beden|numara|boyut|ebat|boyutebat|colou?r|renk|urunrengi|material|malzeme)$/,
  },
  optionName: {
    name: {en: "An option's name", tr: 'Seçenek adı'},
    headers: /^(option|attribute|secenek|nitelik)\d*(name|adi|ismi)$/,
  },
  optionValue: {
    name: {en: "An option's value", tr: 'Seçenek değeri'},
    headers: /^(option|attribute|secenek|nitelik)\d*(values?|degeri?)$/,
  },
};
export type ProductField = keyof typeof PRODUCT_COLUMN_WORDS;

/** The VAT as money, which is no rate. */
const VAT_AMOUNT =
  /^(kdv|vat)\W*([₺$€£]|tl|try|tutari?|amount|\((dahil|incl).*)\W*$/;

export const PRODUCT_COLUMNS = new ColumnVocabulary<ProductField>(
  PRODUCT_COLUMN_WORDS,
  header => VAT_AMOUNT.test(searchKey(header)),
);
