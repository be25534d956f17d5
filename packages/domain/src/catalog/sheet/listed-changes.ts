// The preview's list is read off the product before and after, so it cannot say less than is done.
import {
  formatMoney,
  formatPercent,
  formatQuantity,
  type Decimal,
  type Language,
  type Wording,
} from '../../core';
import {vatFlagText, type ImportChange} from '../../importing';
import {
  itemName,
  salePriceOf,
  variantLabel,
  type Item,
  type Product,
  type ProductWithVariants,
} from '../product';
import {PRODUCT_COLUMNS} from './columns';
import {lineGiving, type ProductPlan} from './product-from-lines';
import {UNIT_NAMES} from './unit-cells';

const OPTIONS: Wording = {en: 'Options', tr: 'Seçenekler'};
const NEW_VARIANT: Wording = {en: 'New variant', tr: 'Yeni varyant'};

export function listedChanges(
  before: ProductWithVariants,
  after: ProductWithVariants,
  {lines, sources}: ProductPlan,
  {currency, language}: {currency: string; language: Language},
): ImportChange[] {
  const changes: ImportChange[] = [];
  const money = (price: Decimal | null): string | null =>
    price && formatMoney(price, currency, language);
  const comparing =
    <Subject>(old: Subject | undefined, now: Subject, subject: () => string) =>
    (
      row: number,
      field: Wording,
      write: (each: Subject) => string | null,
    ): void => {
      const [from, to] = [old ? write(old) : null, write(now)];
      if (from !== to) {
        changes.push({
          row,
          subject: subject(),
          field: field[language],
          from,
          to,
        });
      }
    };

  const ofProduct = comparing<Product>(before, after, () => before.name);
  const productFields = {
    name: product => product.name,
    category: product => product.category,
    brand: product => product.brand,
    unit: product => UNIT_NAMES[product.unit][language],
    vatRate: product => formatPercent(product.vatRate, language),
    purchasePrice: product => money(product.purchasePrice),
    salePrice: product => money(product.salePrice),
    pricesIncludeVat: product =>
      vatFlagText(product.pricesIncludeVat)[language],
    reorderLevel: product => formatQuantity(product.reorderLevel, language),
  } satisfies Record<string, (product: Product) => string | null>;
  for (const name of Object.keys(productFields) as Array<
    keyof typeof productFields
  >) {
    ofProduct(
      lineGiving(lines, name)?.row ?? 0,
      PRODUCT_COLUMNS.nameOf(name),
      productFields[name],
    );
  }

  after.variants.forEach((variant, at) => {
    const source = sources[at];
    if (!source) {
      return;
    }
    const {row} = source.line;
    const now = {product: after, variant};
    const old = source.variant && {product: before, variant: source.variant};
    const compare = comparing<Item>(old, now, () =>
      old ? itemName(old) : before.name,
    );
    if (!old) {
      compare(row, NEW_VARIANT, item =>
        [variantLabel(item), variant.sku, money(salePriceOf(item))].join(' · '),
      );
      return;
    }
    compare(
      row,
      OPTIONS,
      item =>
        Object.entries(item.variant.options)
          .map(pair => pair.join(': '))
          .join(', ') || null,
    );
    compare(
      row,
      PRODUCT_COLUMNS.nameOf('barcode'),
      item => item.variant.barcode,
    );
    if (old.variant.salePrice !== variant.salePrice) {
      const sellsAlike = salePriceOf(old) === salePriceOf(now);
      compare(row, PRODUCT_COLUMNS.nameOf('variantPrice'), item =>
        money(sellsAlike ? item.variant.salePrice : salePriceOf(item)),
      );
    }
    compare(row, PRODUCT_COLUMNS.nameOf('stockQty'), item =>
      formatQuantity(item.variant.stockQty, language),
    );
  });
  return changes;
}
