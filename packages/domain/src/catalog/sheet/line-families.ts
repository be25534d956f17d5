import {codeKey} from '../../core';
import {generatedProductSku} from './generated-skus';
import {hasOptions, type SheetLine} from './sheet-lines';

/** The lines that are one product by the file's own word. */
export interface LineFamily {
  /** The product's SKU: given as such, that of its only row, or made from its name. */
  sku: string;
  skuSource: 'given' | 'row' | 'name';
  name: string | undefined;
  lines: SheetLine[];
}

function skuOfFamily(
  line: SheetLine,
  name: string,
  parents: Map<string | undefined, SheetLine>,
): Pick<LineFamily, 'sku' | 'skuSource'> {
  const parent = parents.get(line.productSku);
  const given = parent
    ? parent.sku
    : (line.productSku ?? (line.isParent && line.sku));
  if (given) {
    return {sku: given, skuSource: 'given'};
  }
  return line.sku && !parent && !(hasOptions(line) && name)
    ? {sku: line.sku, skuSource: 'row'}
    : {sku: generatedProductSku(parent?.name ?? name), skuSource: 'name'};
}

export function familiesOf(lines: SheetLine[]): LineFamily[] {
  // WooCommerce names a parent by its SKU or, lacking one, as "id:44".
  const parents = new Map<string | undefined, SheetLine>(
    lines
      .filter(line => line.isParent && line.rowId)
      .map(line => [`id:${line.rowId}`, line]),
  );
  const families = new Map<string, LineFamily>();
  let lastName = '';
  for (const line of lines) {
    // Tables often name a product once, above its variants.
    lastName = line.name ?? (hasOptions(line) ? lastName : '');
    const own = skuOfFamily(line, lastName, parents);
    const key = codeKey(own.sku);
    const family = families.get(key) ?? {...own, name: undefined, lines: []};
    const name =
      line.name ??
      (own.skuSource === 'name' && lastName ? lastName : undefined);
    family.name = line.isParent ? (name ?? family.name) : (family.name ?? name);
    family.lines.push(line);
    families.set(key, family);
  }
  return [...families.values()];
}
