import {chunk} from 'es-toolkit';
import {barcodeSpellings, type Variant} from '../../catalog';
import {
  codeKey,
  convertPrice,
  formatMoney,
  load,
  type Decimal,
  type Language,
  type RecordReader,
  type RuleContext,
  type Wording,
} from '../../core';
import {
  convertedNote,
  ImportLog,
  type ImportReport,
  type ReadSheet,
} from '../../importing';
import {
  listPriceId,
  loadPriceables,
  priceTargetOf,
  putListPrice,
  type Priceable,
  type PriceTarget,
} from '../list-prices';
import {priceableName} from '../price-changes';
import {PRICE_LIST_COLUMNS} from './columns';
import type {PriceLine} from './price-lines';

const LINES_PER_READ = 500;

const unknownCode = ({sku, barcode, productSku}: PriceLine): Wording => {
  const code = sku ?? barcode ?? productSku;
  return {
    en: `No product has the code ${code}`,
    tr: `${code} kodlu bir ürün yok`,
  };
};
const pricedAbove = (row: number): Wording => ({
  en: `Row ${row} gives the same item another price`,
  tr: `Satır ${row} aynı ürüne başka bir fiyat veriyor`,
});

/** What each line is for: by its SKU, else its barcode, else its product's SKU. */
async function priceablesOf(
  records: RecordReader,
  priceListId: string,
  lines: PriceLine[],
): Promise<Array<Priceable | undefined>> {
  const keys = lines
    .flatMap(line => line.sku ?? line.productSku ?? [])
    .map(codeKey);
  const barcodes = lines.flatMap(({sku, barcode}) =>
    !sku && barcode ? barcodeSpellings(barcode) : [],
  );
  const bySku = <Each extends {sku: string}>(all: Each[]): Map<string, Each> =>
    new Map(all.map(each => [codeKey(each.sku), each]));
  const products = bySku(await records.find('products', 'skuKey', keys));
  const variants = bySku(await records.find('variants', 'skuKey', keys));
  const scanned = new Map(
    (await records.find('variants', 'barcode', barcodes)).map(each => [
      each.barcode,
      each,
    ]),
  );

  const variantOf = ({sku, barcode = ''}: PriceLine): Variant | undefined =>
    sku
      ? variants.get(codeKey(sku))
      : barcodeSpellings(barcode).flatMap(code => scanned.get(code) ?? [])[0];
  const targets = lines.map((line): PriceTarget => {
    const variant = variantOf(line);
    const productSku = line.sku ?? (line.barcode ? '' : line.productSku);
    const productId =
      variant?.productId ?? products.get(codeKey(productSku ?? ''))?.id;
    return {productId: productId ?? '', variantId: variant?.id};
  });
  const found = await loadPriceables(records, priceListId, targets);
  // One code prices a product without options as a whole, so that sizes added later follow.
  const isWhole = ({sku, productSku}: PriceLine, at: number): boolean =>
    !(sku && productSku) &&
    !found[at]?.listPrice &&
    Object.keys(found[at]?.variant?.options ?? {}).length === 0;
  const whole = lines.map(isWhole);
  return loadPriceables(
    records,
    priceListId,
    targets.map((target, at) =>
      whole[at] ? {productId: target.productId} : target,
    ),
  );
}

/** Sets the prices that a sheet gives, and leaves the list's others alone. */
export async function importListPrices(
  {records, workspace}: RuleContext,
  sheet: ReadSheet<PriceLine>,
  {
    priceListId,
    language,
    pause,
  }: {priceListId: string; language: Language; pause: () => Promise<void>},
): Promise<ImportReport> {
  const list = await load(records, 'priceLists', priceListId);
  const log = new ImportLog(sheet, language);
  const money = (price: Decimal): string =>
    formatMoney(price, workspace.currency, language);
  const given = new Map<string, {row: number; price: Decimal}>();

  function take(line: PriceLine, typed: Decimal, priceable: Priceable): void {
    const {row, pricesIncludeVat = list.pricesIncludeVat} = line;
    const price = convertPrice(
      typed,
      priceable.product.vatRate,
      {pricesIncludeVat},
      list,
    );
    const id = listPriceId(priceListId, priceTargetOf(priceable));
    const earlier = given.get(id);
    if (earlier && earlier.price !== price) {
      return log.refuse(row, pricedAbove(earlier.row));
    }
    given.set(id, earlier ?? {row, price});
    const old = (earlier ?? priceable.listPrice)?.price;
    if (old === price) {
      return log.count('unchanged');
    }
    if (pricesIncludeVat !== list.pricesIncludeVat) {
      log.note(row, convertedNote(list.pricesIncludeVat));
    }
    putListPrice(records, priceListId, priceable, price);
    if (!old) {
      return log.count('created');
    }
    const field = PRICE_LIST_COLUMNS.nameOf('salePrice')[language];
    log.count('updated', [
      {
        row,
        subject: priceableName(priceable),
        field,
        from: money(old),
        to: money(price),
      },
    ]);
  }

  for (const lines of chunk(sheet.lines, LINES_PER_READ)) {
    const priceables = await priceablesOf(records, priceListId, lines);
    lines.forEach((line, at) => {
      const priceable = priceables[at];
      if (!line.price) {
        log.count('unchanged');
      } else if (priceable) {
        take(line, line.price, priceable);
      } else {
        log.refuse(line.row, unknownCode(line));
      }
    });
    await pause();
  }
  return log.report();
}
