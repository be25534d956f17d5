import {sumBy, uniq} from 'es-toolkit';
import {v5 as uuidFromName} from 'uuid';
import {
  defineCommand,
  field,
  invalid,
  NO_SUCH_RECORD,
  revise,
  type RuleContext,
} from '../core';
import {MOST_VARIANTS, type Variant} from './product';

/** GS1 leaves 20 to 29 for use within a shop. Scales in Türkiye print 27 to 29. */
const IN_STORE_PREFIX = '20';
const FREE_DIGITS = 10;

export function withCheckDigit(twelveDigits: string): string {
  const sum = sumBy(
    [...twelveDigits],
    (digit, at) => Number(digit) * (at % 2 ? 3 : 1),
  );
  return `${twelveDigits}${(10 - (sum % 10)) % 10}`;
}

/** It follows from the variant's id, so devices that cannot ask each other give the same one. */
export function inStoreBarcode(variantId: string, attempt = 0): string {
  const hash = uuidFromName(`${variantId} ${attempt}`, uuidFromName.URL);
  const number = parseInt(hash.slice(-12), 16) % 10 ** FREE_DIGITS;
  return withCheckDigit(
    IN_STORE_PREFIX + String(number).padStart(FREE_DIGITS, '0'),
  );
}

/** A variant whose code is taken tries its next one. */
async function giveFreeBarcodes(
  {records}: RuleContext,
  variants: Variant[],
): Promise<void> {
  for (let attempt = 0, left = variants; left.length > 0; attempt++) {
    const tried = left.map(variant => ({
      ...variant,
      barcode: inStoreBarcode(variant.id, attempt),
    }));
    const owners = await records.find(
      'variants',
      'barcode',
      tried.map(({barcode}) => barcode),
    );
    const taken = new Set(owners.map(({barcode}) => barcode));
    left = [];
    for (const variant of tried) {
      if (taken.has(variant.barcode)) {
        left.push(variant);
      } else {
        taken.add(records.put('variants', variant).barcode);
      }
    }
  }
}

export interface GivenBarcodes {
  items: Array<{variantId: string; barcode: string | null}>;
}

export const giveBarcodes = defineCommand({
  summary:
    'Give an in-store EAN-13 to those of the variants that have no barcode',
  method: 'POST',
  path: '/barcodes',
  collection: 'variants',
  permissions: ['editProducts'],
  schema: field.shape({
    variantIds: field.list(field.id().required(), MOST_VARIANTS).required(),
    skipMissing: field.flag(),
  }),
  async run(context, {variantIds, skipMissing}): Promise<GivenBarcodes> {
    const {records} = context;
    const ids = uniq(variantIds);
    const variants = await records.get('variants', ids);
    const found = new Set(variants.map(({id}) => id));
    const missing = variantIds.findIndex(id => !found.has(id));
    if (missing >= 0 && !skipMissing) {
      throw invalid({[`variantIds[${missing}]`]: NO_SUCH_RECORD});
    }
    const bare = variants.filter(({barcode}) => barcode === null);
    await giveFreeBarcodes(context, bare);
    // With a new version, a form that was open meanwhile cannot blank a printed code.
    const productIds = uniq(bare.map(({productId}) => productId));
    for (const product of await records.get('products', productIds)) {
      records.put('products', revise(context, product, {}));
    }
    const coded = await records.get('variants', ids);
    return {items: coded.map(({id, barcode}) => ({variantId: id, barcode}))};
  },
  // A variant that a colleague deletes meanwhile must not hold up the rest.
  pin: input => ({...input, skipMissing: true}),
  queue: {
    title: {en: 'New barcodes', tr: 'Yeni barkodlar'},
    effect: 'addition',
    about: ({variantIds}) => ['variants', variantIds[0] ?? ''],
  },
});
