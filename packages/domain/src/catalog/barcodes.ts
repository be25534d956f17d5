// A 12-digit UPC-A and the same digits after a 0 are one barcode: iPhones report
// the second for the first. Each is stored as it was entered.
import {codeKey, type RecordReader} from '../core';
import type {Item, Variant} from './product';

function otherSpelling(barcode: string): string[] {
  if (/^\d{12}$/.test(barcode)) {
    return [`0${barcode}`];
  }
  return /^0\d{12}$/.test(barcode) ? [barcode.slice(1)] : [];
}

export function barcodeSpellings(barcode: string): string[] {
  return [barcode, ...otherSpelling(barcode)];
}

/** A search with each such barcode in its short spelling, which is a part of both. */
export function withShortBarcodes(search: string): string {
  return search.replace(/(^|\s)0(?=\d{12}(\s|$))/g, '$1');
}

/** Two stored variants may have a spelling each; the exact one comes first. */
export async function variantsWithBarcode(
  records: RecordReader,
  barcode: string,
): Promise<Variant[]> {
  const spellings = barcodeSpellings(barcode);
  const found = await records.find('variants', 'barcode', spellings);
  return spellings.flatMap(each => found.filter(one => one.barcode === each));
}

/** Those of the variants that a scanned or typed code may mean, the likeliest first. */
function meantBy(code: string, variants: Variant[]): Variant[] {
  const barcode = code.trim();
  const [other] = otherSpelling(barcode);
  return [
    ...variants.filter(variant => variant.barcode === barcode),
    ...variants.filter(variant => codeKey(variant.sku) === codeKey(code)),
    ...variants.filter(variant => variant.barcode === other),
  ];
}

export async function variantsWithCode(
  records: RecordReader,
  code: string,
): Promise<Variant[]> {
  return meantBy(code, [
    ...(await variantsWithBarcode(records, code.trim())),
    ...(await records.find('variants', 'skuKey', [codeKey(code)])),
  ]);
}

export function itemWithCode(items: Item[], code: string): Item | undefined {
  const [meant] = meantBy(
    code,
    items.map(item => item.variant),
  );
  return items.find(item => item.variant === meant);
}
