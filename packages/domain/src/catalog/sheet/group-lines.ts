import {keyBy} from 'es-toolkit';
import {codeKey, type RecordReader} from '../../core';
import {generatedProductSku} from './generated-skus';
import type {SheetLine} from './sheet-lines';

/** The lines of one product. */
export interface LineGroup {
  /** The SKU that the product gets if it is new. */
  sku: string;
  /** The product that the lines' SKUs lead to, if there is one. */
  productId?: string;
  lines: SheetLine[];
}

const SKUS_PER_READ = 1000;

export const hasOptions = (line: SheetLine): boolean =>
  Object.keys(line.options ?? {}).length > 0;

/** The SKU of each line's product, as far as the file tells. */
function productSkus(lines: SheetLine[]): string[] {
  // WooCommerce names a parent by its SKU or, lacking one, as "id:44".
  const parents = keyBy(
    lines.filter(line => line.isParent && line.rowId),
    (line): string => `id:${line.rowId}`,
  );
  let lastName = '';
  return lines.map(line => {
    // Tables often name a product once, above its variants.
    lastName = line.name ?? (hasOptions(line) ? lastName : '');
    const parent =
      line.productSku?.startsWith('id:') && parents[line.productSku];
    if (parent) {
      return parent.sku ?? generatedProductSku(parent.name ?? '');
    }
    const namedBySku = !(hasOptions(line) && lastName) && line.sku;
    return line.productSku ?? (namedBySku || generatedProductSku(lastName));
  });
}

/** Sorts lines into products: first by the SKUs that exist, then by the file's own grouping. */
export async function groupLines(
  records: RecordReader,
  lines: SheetLine[],
  pause: () => Promise<void>,
): Promise<LineGroup[]> {
  const skus = productSkus(lines);
  const owners = new Map<string, string>();
  for (let from = 0; from < lines.length; from += SKUS_PER_READ) {
    const some = lines.slice(from, from + SKUS_PER_READ);
    const keys = some
      .flatMap((line, at) => [line.sku ?? '', skus[from + at] ?? ''])
      .map(codeKey);
    const barcodes = some.flatMap(line => line.barcode ?? []);
    const variants = await records.find('variants', 'skuKey', keys);
    const products = await records.find('products', 'skuKey', keys);
    variants.forEach(each => owners.set(codeKey(each.sku), each.productId));
    products.forEach(each => owners.set(codeKey(each.sku), each.id));
    // Read in bulk now, so that each product's own checks find them in memory.
    const ids = [
      ...variants.map(each => each.productId),
      ...products.map(each => each.id),
    ];
    await records.get('products', ids);
    await records.find('variants', 'productId', ids);
    await records.find('variants', 'barcode', barcodes);
    await pause();
  }

  const ownerOf = (sku = ''): string | undefined => owners.get(codeKey(sku));
  const siblingOwners = new Map<string, string>();
  lines.forEach((line, at) => {
    const owner = ownerOf(line.sku);
    if (owner) {
      siblingOwners.set(codeKey(skus[at] ?? ''), owner);
    }
  });
  const groups = new Map<string, LineGroup>();
  lines.forEach((line, at) => {
    const sku = skus[at] ?? '';
    const productId =
      ownerOf(line.sku) ?? ownerOf(sku) ?? siblingOwners.get(codeKey(sku));
    const key = productId ?? `new ${codeKey(sku)}`;
    const group = groups.get(key) ?? {sku, productId, lines: []};
    group.lines.push(line);
    groups.set(key, group);
  });
  return [...groups.values()];
}
