import {range} from 'es-toolkit';
import type {Decimal, Language} from '../../core';
import {
  vatFlagText,
  figureCell,
  percentCell,
  type ExportCell,
} from '../../importing';
import {MOST_OPTIONS, type ProductWithVariants} from '../product';
import {PRODUCT_COLUMNS, type ProductField} from './columns';
import {UNIT_NAMES} from './unit-cells';

/** The import matches every one of these headers. */
export function exportHeader(language: Language): string[] {
  const named = (...fields: ProductField[]): string[] =>
    fields.map(name => PRODUCT_COLUMNS.nameOf(name)[language]);
  const options = range(1, MOST_OPTIONS + 1).flatMap(
    nth =>
      ({
        en: [`Option ${nth} name`, `Option ${nth} value`],
        tr: [`Seçenek ${nth} Adı`, `Seçenek ${nth} Değeri`],
      })[language],
  );
  return [
    ...named('name', 'productSku', 'sku', 'barcode'),
    ...options,
    ...named(
      'unit',
      'vatRate',
      'purchasePrice',
      'salePrice',
      'variantPrice',
      'stockQty',
      'reorderLevel',
      'category',
      'brand',
      'pricesIncludeVat',
    ),
  ];
}

/** A row for each live variant. */
export function exportRows(
  product: ProductWithVariants,
  language: Language,
): ExportCell[][] {
  return product.variants
    .filter(variant => !variant.archived)
    .map(variant => {
      const values = new Map(Object.entries(variant.options));
      return [
        product.name,
        product.sku,
        variant.sku,
        variant.barcode,
        ...range(MOST_OPTIONS).flatMap(nth => {
          const name = product.options[nth]?.name ?? '';
          return values.has(name)
            ? [name, values.get(name) ?? null]
            : [null, null];
        }),
        UNIT_NAMES[product.unit][language],
        percentCell(product.vatRate),
        figureCell(product.purchasePrice),
        figureCell(product.salePrice),
        figureCell(variant.salePrice),
        figureCell(variant.stockQty),
        figureCell(product.reorderLevel),
        product.category,
        product.brand,
        vatFlagText(product.pricesIncludeVat)[language],
      ];
    });
}

/** Rows that show how to fill the template in: a shirt in two sizes, and a mug. */
export function templateRows(language: Language): ExportCell[][] {
  const [shirt, size, mug] = {
    en: ['Example shirt', 'Size', 'Example mug'],
    tr: ['Örnek gömlek', 'Beden', 'Örnek kupa'],
  }[language] as [string, string, string];
  const row = (
    name: string,
    sku: string,
    value: string,
    price: Decimal,
  ): ExportCell[] => [
    name,
    sku,
    value ? `${sku}-${value}` : sku,
    null,
    ...[value && size, value, '', '', '', ''],
    UNIT_NAMES.piece[language],
    ...[20, null, price, null, 10, 2].map(figureCell),
    null,
    null,
    null,
  ];
  return [
    row(shirt, 'GM', 'S', '499.90'),
    row(shirt, 'GM', 'M', '499.90'),
    row(mug, 'KP', '', '120.00'),
  ];
}
