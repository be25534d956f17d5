import {PRODUCT_COLUMN_WORDS as PRODUCT} from '../../catalog';
import {ColumnVocabulary} from '../../importing';

const COLUMNS = {
  sku: PRODUCT.sku,
  productSku: PRODUCT.productSku,
  barcode: PRODUCT.barcode,
  salePrice: {
    ...PRODUCT.salePrice,
    name: {en: 'List price', tr: 'Liste Fiyatı'},
    headers: `Bayi Fiyatı|Dealer price|Toptan Fiyat|Toptan Fiyatı|Wholesale price|List price|${PRODUCT.salePrice.headers}`,
  },
  variantPrice: PRODUCT.variantPrice,
  pricesIncludeVat: PRODUCT.pricesIncludeVat,
};
export type PriceListField = keyof typeof COLUMNS;

export const PRICE_LIST_COLUMNS = new ColumnVocabulary<PriceListField>(COLUMNS);
