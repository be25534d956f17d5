import {codeKey, load, Refusal, type RecordReader, type Wording} from '../core';
import {barcodeSpellings} from './barcodes';

export const SKU_ALREADY_USED: Wording = {
  en: 'SKU already used',
  tr: 'Bu stok kodu zaten kullanılıyor',
};

export function barcodeAlreadyUsed(productName: string): Wording {
  return {
    en: `Barcode already used by ${productName}`,
    tr: `Bu barkod zaten ${productName} ürününde kullanılıyor`,
  };
}

interface VariantCodes {
  sku: string;
  barcode?: string | null;
}

export interface ProductCodes {
  id: string;
  sku: string;
  variants: VariantCodes[];
  /** Its variants that stay archived, and so keep their codes. */
  archivedVariants: VariantCodes[];
}

export interface CodeClash {
  kind: 'sku' | 'barcode';
  /** The field at fault: "sku", "variants[2].sku" or "variants[2].barcode". */
  path: string;
  /** The product that has the code, which may be the same product. */
  productId: string;
}

/** Every SKU and barcode of a product that is already taken. */
export async function findCodeClashes(
  records: RecordReader,
  product: ProductCodes,
): Promise<CodeClash[]> {
  const {id, variants} = product;
  const skuKeys = [product, ...variants].map(each => codeKey(each.sku));
  const barcodes = variants.flatMap(variant => variant.barcode || []);
  const barcoded = await records.find(
    'variants',
    'barcode',
    barcodes.flatMap(barcodeSpellings),
  );
  const alreadyStored = new Set(
    barcoded.filter(each => each.productId === id).map(each => each.barcode),
  );
  const others = [
    ...(await records.find('products', 'skuKey', skuKeys)).map(other => ({
      productId: other.id,
      sku: other.sku,
      barcode: null,
    })),
    ...(await records.find('variants', 'skuKey', skuKeys)),
    ...barcoded,
  ].filter(other => other.productId !== id);

  const owners = {
    sku: new Map<string, string>(),
    barcode: new Map<string, string>(),
  };
  const claim = (codes: VariantCodes, productId: string): void => {
    owners.sku.set(codeKey(codes.sku), productId);
    if (codes.barcode) {
      owners.barcode.set(codes.barcode, productId);
    }
  };
  const clashes: CodeClash[] = [];
  const test = (
    kind: CodeClash['kind'],
    keys: string[],
    path: string,
  ): void => {
    const productId = keys
      .map(key => key && owners[kind].get(key))
      .find(Boolean);
    if (productId) {
      clashes.push({kind, path, productId});
    }
  };

  others.forEach(other => claim(other, other.productId));
  test('sku', [codeKey(product.sku)], 'sku');
  product.archivedVariants.forEach(variant => claim(variant, id));
  variants.forEach((variant, index) => {
    test('sku', [codeKey(variant.sku)], `variants[${index}].sku`);
    const barcode = variant.barcode ?? '';
    // Both spellings may be stored already, and their products must stay editable.
    const spellings = alreadyStored.has(barcode)
      ? [barcode]
      : barcodeSpellings(barcode);
    test('barcode', spellings, `variants[${index}].barcode`);
    claim(variant, id);
  });
  return clashes;
}

export async function refuseCodeClashes(
  records: RecordReader,
  product: ProductCodes,
): Promise<void> {
  const [clash] = await findCodeClashes(records, product);
  if (!clash) {
    return;
  }
  const {kind, path, productId} = clash;
  const wording =
    kind === 'sku'
      ? SKU_ALREADY_USED
      : barcodeAlreadyUsed((await load(records, 'products', productId)).name);
  const code = kind === 'sku' ? 'SKU_TAKEN' : 'BARCODE_TAKEN';
  throw new Refusal(code, wording, {productId}, {[path]: wording});
}
