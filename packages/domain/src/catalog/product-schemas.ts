import {isPlainObject} from 'es-toolkit';
import {mixed, type InferType} from 'yup';
import {editFields, field, fieldMessages, type Wording} from '../core';
import {
  MOST_COMBINATIONS,
  MOST_OPTIONS,
  MOST_VARIANTS,
  UNITS,
  type OptionValues,
} from './product';

export const TOO_MANY_OPTIONS: Wording = {
  en: `A product has at most ${MOST_OPTIONS} options`,
  tr: `Bir ürünün en fazla ${MOST_OPTIONS} seçeneği olabilir`,
};

/** JSON readers refuse or drop a key of this name. */
export function reservedNameFault(name: string): Wording | false {
  return (
    name === '__proto__' && {
      en: `An option cannot be named ${name}`,
      tr: `Bir seçeneğin adı ${name} olamaz`,
    }
  );
}

function optionsFault(options: OptionValues): Wording | false {
  const pairs: unknown[][] = Object.entries(options);
  if (pairs.length > MOST_OPTIONS) {
    return TOO_MANY_OPTIONS;
  }
  const faults = pairs
    .flat()
    .map(part =>
      typeof part === 'string'
        ? (part === '' && fieldMessages.required) ||
          field.textFault(part, field.NAME_LENGTH)
        : fieldMessages.notText,
    );
  return (
    [...faults, ...Object.keys(options).map(reservedNameFault)].find(Boolean) ??
    false
  );
}

function trimmed(options: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(options).map(([name, value]) => [
      name.trim(),
      typeof value === 'string' ? value.trim() : value,
    ]),
  );
}

const optionValues = mixed((value): value is OptionValues =>
  isPlainObject(value),
)
  .meta({jsonSchema: {type: 'object', additionalProperties: {type: 'string'}}})
  .transform((value: unknown) =>
    isPlainObject(value) ? trimmed(value) : value,
  )
  .test(field.check(optionsFault));

export const variantSchema = field.shape({
  id: field.id(),
  options: optionValues,
  sku: field.text().required(),
  barcode: field.text().nullable(),
  salePrice: field.price().nullable(),
  // An existing variant may come back with the negative stock that it was read with.
  stockQty: field.quantity(() => false).nullable(),
  /** Counts as left out, so that sending back a product that was read restores nothing. */
  archived: field.flag(),
});
export type VariantInput = InferType<typeof variantSchema>;

const optionSchema = field.shape({
  name: field.text().required(),
  values: field.list(field.text().required(), MOST_VARIANTS).required(),
});

const productFields = {
  name: field.text(),
  sku: field.text(),
  category: field.text().nullable(),
  brand: field.text().nullable(),
  unit: field.choice(UNITS),
  vatRate: field.percent(),
  purchasePrice: field.price().nullable(),
  salePrice: field.price(),
  pricesIncludeVat: field.flag(),
  reorderLevel: field.wholeNumber(0, 999_999_999),
  /** Only gives the order; the variants say which options and values exist. */
  options: field.list(optionSchema, MOST_OPTIONS),
  variants: field.list(variantSchema, MOST_VARIANTS),
  /** When the opening stock was entered. */
  at: field.instant(),
};

export const newProductSchema = field.shape({
  ...productFields,
  id: field.id(),
  name: productFields.name.required(),
  sku: productFields.sku.required(),
  unit: productFields.unit.required(),
  salePrice: productFields.salePrice.required(),
});
export type NewProduct = InferType<typeof newProductSchema>;

export const productEditSchema = field.shape({
  ...editFields,
  ...productFields,
  archived: field.flag(),
  /** New options of variants that `variants` leaves out. Without an entry, one follows the live variants. */
  archivedVariants: field.list(
    field.shape({id: field.id().required(), options: optionValues.required()}),
    MOST_COMBINATIONS,
  ),
});
export type ProductEdit = InferType<typeof productEditSchema>;
