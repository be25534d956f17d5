// Which stored product, if any, each of a file's lines is about.
import {chunk, memoize, uniq} from 'es-toolkit';
import {codeKey, nameKey, type RecordReader, type Wording} from '../../core';
import type {ImportLog} from '../../importing';
import {barcodeSpellings} from '../barcodes';
import {
  withVariants,
  type Product,
  type ProductWithVariants,
  type Variant,
} from '../product';
import {familiesOf, type LineFamily} from './line-families';
import {lineOfOtherProduct, wordsOf, type FileFacts} from './product-identity';
import {rowMessages} from './row-messages';
import type {SheetLine} from './sheet-lines';

/** The lines of one product. */
export interface LineGroup {
  /** The SKU that the product gets if it is new. */
  sku: string;
  existing?: ProductWithVariants;
  lines: SheetLine[];
}

const KEYS_PER_READ = 1000;

/** The stored records that the file's codes and names lead to. */
class KnownProducts {
  readonly byId = new Map<string, ProductWithVariants>();
  private readonly owners = new Map<string, ProductWithVariants>();
  private readonly variants = new Map<string, Variant>();
  private readonly byName = new Map<string, Product[]>();

  /** Reads in bulk, so that each product's own checks find their records in memory too. */
  async read(
    records: RecordReader,
    families: LineFamily[],
    pause: () => Promise<void>,
  ): Promise<void> {
    const inTurns = async (
      keys: string[],
      read: (some: string[]) => Promise<unknown>,
    ): Promise<void> => {
      for (const some of chunk(uniq(keys), KEYS_PER_READ)) {
        await read(some);
        await pause();
      }
    };
    const lines = families.flatMap(family => family.lines);
    const skus = [...families, ...lines].flatMap(each => each.sku ?? []);
    await inTurns(skus, some => this.readOwners(records, some.map(codeKey)));
    await inTurns(
      lines.flatMap(line => line.barcode ?? []),
      some =>
        records.find('variants', 'barcode', some.flatMap(barcodeSpellings)),
    );
    const names = families.flatMap(({name, skuSource}) =>
      name && skuSource === 'name' ? nameKey(name) : [],
    );
    await inTurns(names, async some => {
      const found = await records.find('products', 'nameKey', some);
      some.forEach(key => this.byName.set(key, []));
      for (const product of found.filter(each => !each.archived)) {
        this.named(product.name).push(product);
      }
    });
  }

  ownerOf(sku = ''): ProductWithVariants | undefined {
    return this.owners.get(codeKey(sku));
  }

  variantOf(sku = ''): Variant | undefined {
    return this.variants.get(codeKey(sku));
  }

  named(name = ''): Product[] {
    return this.byName.get(nameKey(name)) ?? [];
  }

  private async readOwners(
    records: RecordReader,
    keys: string[],
  ): Promise<void> {
    const ids = [
      ...(await records.find('variants', 'skuKey', keys)).map(
        each => each.productId,
      ),
      ...(await records.find('products', 'skuKey', keys)).map(each => each.id),
    ].filter(id => !this.byId.has(id));
    for (const product of await withVariants(
      records,
      await records.get('products', ids),
    )) {
      this.byId.set(product.id, product);
      this.owners.set(codeKey(product.sku), product);
      for (const variant of product.variants) {
        const key = codeKey(variant.sku);
        this.owners.set(key, product);
        this.variants.set(key, variant);
      }
    }
  }
}

/** Refuses one line, and with it the others of its product. */
export function refuseProduct(
  log: ImportLog,
  lines: SheetLine[],
  row: number,
  reason: Wording,
): void {
  log.refuse(row, reason);
  lines.forEach(line => log.refuse(line.row, rowMessages.leftOutWith(row)));
}

interface Sorting extends FileFacts {
  known: KnownProducts;
  log: ImportLog;
  /** By name key, a row that has both that name and a code for its product. */
  codedRows: Map<string, number | undefined>;
}

function sortingOf(
  families: LineFamily[],
  known: KnownProducts,
  log: ImportLog,
): Sorting {
  const variantOf = (line: SheetLine): Variant | undefined =>
    known.variantOf(line.sku);
  const listed = new Set(families.flatMap(({lines}) => lines.map(variantOf)));
  const fresh = families.filter(
    family => ![family, ...family.lines].some(({sku}) => known.ownerOf(sku)),
  );
  return {
    known,
    log,
    variantOf,
    listsAllOf: memoize((id: string) =>
      (known.byId.get(id)?.variants ?? []).every(
        variant => variant.archived || listed.has(variant),
      ),
    ),
    newFirstWords: new Set(
      fresh.flatMap(({name}) => wordsOf(name).slice(0, 1)),
    ),
    codedRows: new Map(
      families.flatMap(({name, skuSource, lines}) =>
        name && skuSource !== 'name' ? [[nameKey(name), lines[0]?.row]] : [],
      ),
    ),
  };
}

/** What is wrong with finding a family's product by its name alone. */
function namesakeFault(
  {sku, name = ''}: LineFamily,
  {known, codedRows}: Sorting,
): Wording | undefined {
  const owner = known.ownerOf(sku);
  const others = known.named(name).filter(each => each.id !== owner?.id);
  if (others.length > 0) {
    return owner
      ? rowMessages.ofSeveral([owner, ...others])
      : rowMessages.doublesName(others);
  }
  const row = owner ? undefined : codedRows.get(nameKey(name));
  return row ? rowMessages.doublesRow(row) : undefined;
}

/** A family's lines by their product. Those whose product is not sure are refused. */
function groupsOfFamily(family: LineFamily, sorting: Sorting): LineGroup[] {
  const {known, log} = sorting;
  const {sku, skuSource, lines} = family;
  const byOwner = new Map<ProductWithVariants, SheetLine[]>();
  const named = known.ownerOf(sku);
  if (named && skuSource !== 'name') {
    byOwner.set(named, []);
  }
  for (const line of lines) {
    const owner = known.ownerOf(line.sku);
    if (owner) {
      byOwner
        .set(owner, byOwner.get(owner) ?? [])
        .get(owner)
        ?.push(line);
    }
  }
  const owners = [...byOwner.keys()];
  const [first = named, second] = owners;
  const refuseFor = (line: SheetLine, owner: Product): LineGroup[] => {
    const code = known.ownerOf(line.sku) ? line.sku : undefined;
    refuseProduct(
      log,
      lines,
      line.row,
      rowMessages.ofOtherProduct(code ?? sku, owner),
    );
    return [];
  };

  const doubt =
    skuSource === 'name' &&
    owners.length === 0 &&
    namesakeFault(family, sorting);
  if (doubt) {
    lines.forEach(line => log.refuse(line.row, doubt));
    return [];
  }
  const groups: LineGroup[] = second
    ? [...byOwner].map(([existing, own]) => ({sku, existing, lines: own}))
    : [{sku, existing: first, lines}];
  for (const {existing, lines: own} of groups) {
    const stranger =
      skuSource === 'given' && existing !== first
        ? own[0]
        : existing &&
          lineOfOtherProduct(existing, {...family, lines: own}, sorting);
    if (existing && stranger) {
      return refuseFor(stranger, existing);
    }
  }
  for (const line of second
    ? lines.filter(each => !known.ownerOf(each.sku))
    : []) {
    log.refuse(line.row, rowMessages.ofSeveral(owners));
  }
  return groups;
}

/** Sorts lines into products: first by the SKUs that exist, then by the file's own grouping. */
export async function groupLines(
  records: RecordReader,
  lines: SheetLine[],
  log: ImportLog,
  pause: () => Promise<void>,
): Promise<LineGroup[]> {
  const families = familiesOf(lines);
  const known = new KnownProducts();
  await known.read(records, families, pause);
  const sorting = sortingOf(families, known, log);
  const groups = new Map<string, LineGroup>();
  for (const family of families) {
    await pause();
    for (const part of groupsOfFamily(family, sorting)) {
      const key = part.existing?.id ?? `new ${part.sku}`;
      const group = groups.get(key) ?? {...part, lines: []};
      part.lines.forEach(line => group.lines.push(line));
      groups.set(key, group);
    }
  }
  return [...groups.values()];
}
