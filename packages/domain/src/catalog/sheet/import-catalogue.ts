import {
  fieldMessages,
  invalid,
  Refusal,
  WorkingSet,
  type Language,
  type RuleContext,
  type Wording,
} from '../../core';
import {
  ImportLog,
  type ImportChange,
  type RecordOutcome,
  type ImportReport,
  type ReadSheet,
} from '../../importing';
import {findProduct, type ProductWithVariants} from '../product';
import {createProduct, updateProduct} from '../product-commands';
import {adjustStock} from '../stock-adjustment';
import {groupLines, refuseProduct} from './group-lines';
import {listedChanges} from './listed-changes';
import {planProduct, type ProductPlan} from './product-from-lines';
import {aboutField, rowMessages} from './row-messages';
import type {SheetLine} from './sheet-lines';

export interface CatalogueImportOptions {
  /** Takes the file's stock of existing variants as a count. */
  setStock: boolean;
  /** For new products, where the file does not say. */
  pricesIncludeVat?: boolean;
  language: Language;
  /** Awaited between products, so that the caller can let other work in. */
  pause: () => Promise<void>;
}

const COUNT_NOTE: Wording = {
  en: 'Set by an import',
  tr: 'İçe aktarmayla ayarlandı',
};

async function countListedStock(
  context: RuleContext,
  {sources}: ProductPlan,
  note: string,
): Promise<void> {
  for (const [at, source] of sources.entries()) {
    const countedQty = source?.line.stockQty;
    if (
      !source?.variant ||
      !countedQty ||
      countedQty === source.variant.stockQty
    ) {
      continue;
    }
    if (countedQty.startsWith('-')) {
      throw invalid({
        [`variants[${at}].stockQty`]: aboutField(
          'stockQty',
          fieldMessages.negative,
        ),
      });
    }
    await adjustStock.run(context, {
      variantId: source.variant.id,
      countedQty,
      note,
    });
  }
}

async function updateFromPlan(
  context: RuleContext,
  existing: ProductWithVariants,
  plan: ProductPlan,
  {setStock, language}: CatalogueImportOptions,
): Promise<ImportChange[]> {
  const {id, version: baseVersion} = existing;
  let saved = await updateProduct.run(context, {
    ...plan.input,
    id,
    baseVersion,
  });
  if (setStock) {
    await countListedStock(context, plan, COUNT_NOTE[language]);
    saved = (await findProduct(context.records, id)) ?? saved;
  }
  const {currency} = context.workspace;
  return listedChanges(existing, saved, plan, {currency, language});
}

function logRefusal(
  log: ImportLog,
  refusal: Refusal,
  {sources, lines}: ProductPlan,
): void {
  const [path = '', wording = refusal.wording] =
    Object.entries(refusal.fields ?? {})[0] ?? [];
  const at = Number(/^variants\[(\d+)\]/.exec(path)?.[1]);
  const blamed = sources[at]?.line ?? lines[0];
  refuseProduct(log, lines, blamed?.row ?? 0, wording);
}

/**
 * Creates and updates products from a sheet, by the same rules as the forms. A
 * bad row is left out, and so is a whole product that a rule refuses.
 */
export async function importCatalogue(
  context: RuleContext,
  sheet: ReadSheet<SheetLine>,
  options: CatalogueImportOptions,
): Promise<ImportReport> {
  const {language, pause, pricesIncludeVat = false} = options;
  const defaults = {vatRate: context.workspace.defaultVat, pricesIncludeVat};
  const log = new ImportLog(sheet, language);
  const groups = await groupLines(context.records, sheet.lines, log, pause);
  for (const group of groups) {
    await pause();
    const {existing} = group;
    const plan = planProduct(group, defaults, log);
    if (!plan) {
      continue;
    }
    const trial = {...context, records: new WorkingSet(context.records)};
    let outcome: RecordOutcome = 'created';
    let changes: ImportChange[] = [];
    try {
      if (existing) {
        changes = await updateFromPlan(trial, existing, plan, options);
        outcome = changes.length > 0 ? 'updated' : 'unchanged';
      } else {
        await createProduct.run(trial, plan.input);
      }
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      logRefusal(log, error, plan);
      continue;
    }
    log.count(outcome, changes);
    if (existing?.archived) {
      plan.lines.forEach(({row}) => log.note(row, rowMessages.archivedProduct));
    }
    // An unchanged product's version must not move, or every open form of it would conflict.
    if (outcome !== 'unchanged') {
      context.records.apply(trial.records.changes());
    }
  }
  return log.report();
}
