import {isEqual, omit, sortBy} from 'es-toolkit';
import {
  exact,
  Refusal,
  toQuantity,
  WorkingSet,
  type Language,
  type RuleContext,
} from '../../core';
import {withVariants, type ProductWithVariants} from '../product';
import {createProduct, updateProduct} from '../product-commands';
import {adjustStock} from '../stock-adjustment';
import {groupLines} from './group-lines';
import {planProduct, type ProductPlan} from './product-from-lines';
import type {ReadSheet, RowError, SheetColumn} from './sheet-lines';

export const IMPORT_LIMITS = {
  bytes: 20 * 1024 * 1024,
  rows: 100_000,
  columns: 500,
};
const MOST_LISTED_ERRORS = 1000;

export interface ImportReport {
  /** These three count products. */
  created: number;
  updated: number;
  unchanged: number;
  /** The first thousand, in the order of their rows. */
  errors: Array<{row: number; message: string}>;
  errorCount: number;
  columns: SheetColumn[];
  needsDecimalMark: boolean;
}

export interface ImportOptions {
  /** Adjusts existing variants to the file's stock. */
  setStock: boolean;
  language: Language;
  /** Awaited between products, so that the caller can let other work in. */
  pause: () => Promise<void>;
}

type Outcome = 'created' | 'updated' | 'unchanged';

async function updateFromPlan(
  context: RuleContext,
  existing: ProductWithVariants,
  {input, sources}: ProductPlan,
  {setStock, language}: ImportOptions,
): Promise<Outcome> {
  const {id, version} = existing;
  const edit = {...input, id, baseVersion: version};
  const saved = await updateProduct.run(context, edit);
  const content = (product: ProductWithVariants): object =>
    omit(product, ['version', 'updatedAt']);
  let outcome: Outcome = 'updated';
  if (isEqual(content(saved), content(existing))) {
    // Its version must not move, or every open form of it would conflict.
    context.records.put('products', omit(existing, ['variants']));
    outcome = 'unchanged';
  }
  const note = {en: 'Set by an import', tr: 'İçe aktarmayla ayarlandı'}[
    language
  ];
  for (const {line, variant} of setStock
    ? sources.flatMap(each => each ?? [])
    : []) {
    const difference = exact(line.stockQty ?? 0).minus(variant?.stockQty ?? 0);
    if (variant && line.stockQty && !difference.eq(0)) {
      await adjustStock.run(context, {
        variantId: variant.id,
        qty: toQuantity(difference),
        note,
      });
      outcome = 'updated';
    }
  }
  return outcome;
}

function errorOf(
  refusal: Refusal,
  {sources}: ProductPlan,
  firstRow: number,
): RowError {
  const [path = '', wording = refusal.wording] =
    Object.entries(refusal.fields ?? {})[0] ?? [];
  const at = Number(/^variants\[(\d+)\]/.exec(path)?.[1]);
  return {row: sources[at]?.line.row ?? firstRow, wording};
}

/**
 * Creates and updates products from a sheet, by the same rules as the forms. A
 * bad row is left out, and so is a whole product that a rule refuses.
 */
export async function importCatalogue(
  context: RuleContext,
  sheet: ReadSheet,
  options: ImportOptions,
): Promise<ImportReport> {
  const counts: Record<Outcome, number> = {
    created: 0,
    updated: 0,
    unchanged: 0,
  };
  const errors = [...sheet.errors];
  for (const group of await groupLines(
    context.records,
    sheet.lines,
    options.pause,
  )) {
    await options.pause();
    const records = new WorkingSet(context.records);
    const [existing] = await withVariants(
      records,
      await records.get('products', group.productId ? [group.productId] : []),
    );
    const plan = planProduct(group, existing, errors);
    if (!plan) {
      continue;
    }
    try {
      const outcome = existing
        ? await updateFromPlan({...context, records}, existing, plan, options)
        : await createProduct
            .run({...context, records}, plan.input)
            .then((): Outcome => 'created');
      counts[outcome] += 1;
      if (outcome !== 'unchanged') {
        context.records.apply(records.changes());
      }
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      errors.push(errorOf(error, plan, group.lines[0]?.row ?? 0));
    }
  }
  return {
    ...counts,
    errors: sortBy(errors, ['row'])
      .slice(0, MOST_LISTED_ERRORS)
      .map(({row, wording}) => ({row, message: wording[options.language]})),
    errorCount: errors.length,
    columns: sheet.columns,
    needsDecimalMark: sheet.needsDecimalMark,
  };
}

/** Without `skipInvalid`, one bad row stops the whole import. */
export function refuseBadRows({errors, errorCount}: ImportReport): void {
  const [first] = errors;
  if (first) {
    throw new Refusal(
      'INVALID',
      {
        en: `Nothing was imported. Rows with errors: ${errorCount}. Row ${first.row}: ${first.message}`,
        tr: `Hiçbir şey içe aktarılmadı. Hatalı satır sayısı: ${errorCount}. Satır ${first.row}: ${first.message}`,
      },
      {errors},
    );
  }
}
