// A row without a SKU gets one from its own text alone, so that every import of
// it, in any order and among any other rows, gives the same one.
import {v5 as derivedId} from 'uuid';
import {codeKey} from '../../core';
import {suggestProductSku} from '../draft';
import {optionsKey, type OptionValues} from '../product';

const PREFIX_LENGTH = 140;
const NAMESPACE = '6f1d4c0e-5a53-4b1e-9d0a-2c7e8b3f4a61';

function withMark(prefix: string, identity: string, length: number): string {
  // A doubled or non-breaking space makes no other product.
  const mark = derivedId(identity.replace(/\s+/g, ' '), NAMESPACE)
    .slice(0, length)
    .toUpperCase();
  return [prefix, mark].filter(Boolean).join('-');
}

export function generatedProductSku(name: string): string {
  return withMark(suggestProductSku(name), codeKey(name), 8);
}

export function generatedVariantSku(
  productSku: string,
  options: OptionValues,
): string {
  const values = Object.keys(options)
    .sort()
    .map(name => suggestProductSku(options[name] ?? ''));
  if (values.length === 0) {
    return productSku;
  }
  const prefix = [productSku.slice(0, PREFIX_LENGTH), ...values]
    .filter(Boolean)
    .join('-');
  return withMark(prefix, codeKey(productSku) + optionsKey(options), 4);
}
