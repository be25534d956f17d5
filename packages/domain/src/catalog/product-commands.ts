import {
  actionFields,
  firstVersion,
  codeKey,
  defineCommand,
  expectVersion,
  field,
  load,
  revise,
  wasArchivedMeanwhile,
  type RecordReader,
  type Removal,
  type RuleContext,
} from '../core';
import {photosAfterEdit} from './photos';
import {
  inDisplayOrder,
  optionsKey,
  type Product,
  type ProductWithVariants,
  type Variant,
} from './product';
import {clashingCodes, withTheirVariantIds} from './product-queueing';
import {
  newProductSchema,
  productEditSchema,
  type ProductEdit,
  type VariantInput,
} from './product-schemas';
import {optionsOf, replaceVariants, variantsWithPast} from './variant-set';

async function variantsOf(
  records: RecordReader,
  productId: string,
): Promise<Variant[]> {
  return inDisplayOrder(
    await records.find('variants', 'productId', [productId]),
  );
}

async function loadProduct(
  {records}: RuleContext,
  input: {id: string; baseVersion?: number},
): Promise<{product: Product; variants: Variant[]}> {
  const product = await load(records, 'products', input.id);
  const variants = await variantsOf(records, product.id);
  expectVersion({...product, variants} as Product, input.baseVersion);
  return {product, variants};
}

function withoutArchived(inputs: VariantInput[]): VariantInput[] {
  return inputs.filter(input => !input.archived);
}

async function saveProduct(
  context: RuleContext,
  product: Product,
  existing: Variant[],
  inputs: VariantInput[],
  more: Pick<ProductEdit, 'archivedVariants' | 'at'>,
): Promise<ProductWithVariants> {
  const {records} = context;
  // Stored first, so that a clash within the product can name it.
  records.put('products', product);
  const listed = withoutArchived(inputs);
  const live = await replaceVariants(
    context,
    product,
    existing,
    listed.length > 0 ? listed : [{options: {}, sku: product.sku}],
    more,
  );
  const options = optionsOf(live, product.options);
  const photos = photosAfterEdit(product.photos, existing, live);
  const saved = records.put('products', {...product, options, photos});
  return {...saved, variants: await variantsOf(records, product.id)};
}

/** The live variants as they are; one without options follows the product's SKU. */
function unchangedInputs(
  variants: Variant[],
  oldSku: string,
  newSku: string,
): VariantInput[] {
  return variants
    .filter(variant => !variant.archived)
    .map(({id, sku, options}) => ({
      id,
      sku:
        oldSku !== newSku &&
        optionsKey(options) === optionsKey({}) &&
        codeKey(sku) === codeKey(oldSku)
          ? newSku
          : sku,
    }));
}

function pinVariants(
  inputs: VariantInput[],
  {variants}: ProductWithVariants,
): VariantInput[] {
  const listed = withoutArchived(inputs);
  return variants
    .filter(variant => !variant.archived)
    .map(({id, sku, options}, index) => ({...listed[index], id, sku, options}));
}

export const createProduct = defineCommand({
  summary: 'Create a product with its variants and their opening stock',
  method: 'POST',
  path: '/products',
  collection: 'products',
  permissions: ['editProducts'],
  schema: newProductSchema,
  async run(context, input): Promise<ProductWithVariants> {
    const product: Product = {
      ...(await firstVersion(context, 'products', input.id)),
      name: input.name,
      sku: input.sku,
      category: input.category ?? null,
      brand: input.brand ?? null,
      unit: input.unit,
      vatRate: input.vatRate ?? context.workspace.defaultVat,
      purchasePrice: input.purchasePrice ?? null,
      salePrice: input.salePrice,
      pricesIncludeVat: input.pricesIncludeVat ?? false,
      reorderLevel: input.reorderLevel ?? 0,
      options: input.options ?? [],
      photos: [],
      archived: false,
    };
    return saveProduct(context, product, [], input.variants ?? [], input);
  },
  pin: (input, product) => ({
    ...input,
    id: product.id,
    vatRate: product.vatRate,
    variants: pinVariants(input.variants ?? [], product),
  }),
  queue: {title: {en: 'New product', tr: 'Yeni ürün'}, blames: clashingCodes},
});

export const updateProduct = defineCommand({
  summary:
    'Edit, archive or restore a product; `variants` is the whole live set',
  method: 'PATCH',
  path: '/products/:id',
  collection: 'products',
  permissions: ['editProducts'],
  schema: productEditSchema,
  async run(context, input): Promise<ProductWithVariants> {
    const {
      id,
      baseVersion,
      at,
      variants: inputs,
      archivedVariants,
      ...edits
    } = input;
    const {product, variants} = await loadProduct(context, {id, baseVersion});
    const edited = revise(context, product, edits);
    return saveProduct(
      context,
      edited,
      variants,
      inputs ?? unchangedInputs(variants, product.sku, edited.sku),
      {archivedVariants, at},
    );
  },
  pin: (input, product) =>
    input.variants
      ? {...input, variants: pinVariants(input.variants, product)}
      : input,
  queue: {
    title: {en: 'Product edit', tr: 'Ürün düzenleme'},
    effect: 'edit',
    createdBy: createProduct,
    withTheirIds: withTheirVariantIds,
    blames: clashingCodes,
  },
});

export const deleteProduct = defineCommand({
  summary: 'Delete a product, or archive it if it has orders or stock history',
  method: 'DELETE',
  path: '/products/:id',
  collection: 'products',
  permissions: ['editProducts'],
  schema: field.shape(actionFields),
  async run(context, input): Promise<Removal> {
    const {records} = context;
    const {product, variants} = await loadProduct(context, input);
    if ((await variantsWithPast(records, variants)).size > 0) {
      records.put('products', revise(context, product, {archived: true}));
      return {outcome: 'archived'};
    }
    const ids = variants.map(variant => variant.id);
    for (const opening of await records.find('movements', 'variantId', ids)) {
      records.remove('movements', opening.id);
    }
    for (const {id} of await records.find('listPrices', 'productId', [
      product.id,
    ])) {
      records.remove('listPrices', id);
    }
    ids.forEach(id => records.remove('variants', id));
    records.remove('products', product.id);
    return {outcome: 'deleted'};
  },
  queue: {
    title: {en: 'Product deletion', tr: 'Ürün silme'},
    isDone: wasArchivedMeanwhile,
  },
});
