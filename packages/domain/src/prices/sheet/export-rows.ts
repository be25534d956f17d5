import {PRODUCT_COLUMNS} from '../../catalog';
import type {Language} from '../../core';
import type {ExportCell} from '../../importing';
import type {Priceable} from '../list-prices';
import {priceableName} from '../price-changes';
import type {PriceList} from '../price-list';
import {standardPriceOf} from '../price-rows';
import {PRICE_LIST_COLUMNS} from './columns';

/** The price's header says what kind it is, so the file can go into any list. */
export function priceSheetHeader(
  {pricesIncludeVat}: PriceList,
  language: Language,
): string[] {
  const kind = pricesIncludeVat
    ? {en: 'incl. VAT', tr: 'KDV Dahil'}
    : {en: 'excl. VAT', tr: 'KDV Hariç'};
  return [
    ...(['name', 'productSku', 'sku', 'barcode'] as const).map(
      name => PRODUCT_COLUMNS.nameOf(name)[language],
    ),
    {en: 'Standard price', tr: 'Standart Fiyat'}[language],
    `${PRICE_LIST_COLUMNS.nameOf('salePrice')[language]} (${kind[language]})`,
  ];
}

/** The list's prices or, with `all`, a row to fill in for everything that it could price. */
export function priceSheetRows(
  list: PriceList,
  rows: Priceable[],
  all: boolean,
): ExportCell[][] {
  return rows
    .filter(
      ({product, variant, listPrice}) =>
        listPrice || (all && (!variant || product.options.length > 0)),
    )
    .map(row => [
      priceableName(row),
      row.product.sku,
      row.variant?.sku ?? null,
      row.variant?.barcode ?? null,
      {figure: standardPriceOf(row, list)},
      row.listPrice ? {figure: row.listPrice.price} : null,
    ]);
}
