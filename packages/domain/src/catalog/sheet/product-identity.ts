// A SKU alone does not show that a row is the stored product: two lists may both
// count from 1001. Another name is a rename only where nothing else speaks against it.
import {codeKey, searchKey} from '../../core';
import {barcodeSpellings} from '../barcodes';
import type {OptionValues, Product, Variant} from '../product';
import type {LineFamily} from './line-families';
import type {SheetLine} from './sheet-lines';

export const wordsOf = (text = ''): string[] =>
  searchKey(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** Whether a row's name is the product's, perhaps with the variant's values, as in "Shirt - M". */
export function isNameOf(
  productName: string,
  name: string,
  options: Array<OptionValues | undefined>,
): boolean {
  if (name === productName) {
    return true;
  }
  const values = wordsOf(
    options.flatMap(each => Object.values(each ?? {})).join(' '),
  );
  const bare = (text: string): string =>
    wordsOf(text)
      .filter(word => !values.includes(word))
      .join('');
  return bare(name) === bare(productName);
}

export interface FileFacts {
  variantOf(line: SheetLine): Variant | undefined;
  /** Whether the file has the SKU of each of the product's live variants. */
  listsAllOf(productId: string): boolean;
  /** The first words of the names of the products that the file adds. */
  newFirstWords: Set<string | undefined>;
}

/** The first of the lines that would make another product of the one whose SKU it has. */
export function lineOfOtherProduct(
  product: Product,
  {sku, skuSource, name: familyName, lines}: LineFamily,
  {variantOf, listsAllOf, newFirstWords}: FileFacts,
): SheetLine | undefined {
  const known = lines.filter(variantOf);
  const addsVariants = lines.some(
    line =>
      line.sku &&
      !line.isParent &&
      !variantOf(line) &&
      codeKey(line.sku) !== codeKey(product.sku),
  );
  const hasParent = lines.some(line => line.isParent);

  return (known.length > 0 ? known : lines).find(line => {
    const name = hasParent ? familyName : (line.name ?? familyName);
    const variant = variantOf(line);
    if (
      !name ||
      isNameOf(product.name, name, [line.options, variant?.options])
    ) {
      return false;
    }
    if (skuSource !== 'row' && codeKey(sku) === codeKey(product.sku)) {
      return addsVariants && known.every(each => each.isParent);
    }
    const values = Object.values(variant?.options ?? {}).map(codeKey);
    const changesOptions = Object.values(line.options ?? {}).some(
      value => !values.includes(codeKey(value)),
    );
    if (skuSource === 'given' || addsVariants || changesOptions) {
      return true;
    }
    const words = wordsOf(name);
    const changesBarcode =
      line.barcode &&
      variant?.barcode &&
      !barcodeSpellings(variant.barcode).includes(line.barcode);
    return (
      !wordsOf(product.name).some(word => words.includes(word)) &&
      (changesBarcode ||
        (line.unit ?? product.unit) !== product.unit ||
        newFirstWords.has(words[0]) ||
        (variant && !listsAllOf(product.id)))
    );
  });
}
