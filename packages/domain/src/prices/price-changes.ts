// Repricing in bulk travels as old and new prices, never as "+10%". So it does what
// its preview showed, doing it twice does no more, and its reverse is its Undo.
import {groupBy} from 'es-toolkit';
import {itemName, type Product} from '../catalog';
import {
  defineCommand,
  field,
  fieldMessages,
  invalid,
  load,
  Refusal,
  revise,
  type Decimal,
  type RecordReader,
  type RuleContext,
} from '../core';
import {
  loadPriceables,
  MOST_PRICES_AT_ONCE,
  putListPrice,
  refuseRepeatedTargets,
  targetFields,
  type Priceable,
  type PriceTarget,
} from './list-prices';

/** Null is no price of its own. */
export interface PriceChange extends PriceTarget {
  oldPrice: Decimal | null;
  newPrice: Decimal | null;
}

export interface Repricing {
  /** Without a list, the products' and variants' own sale prices change. */
  priceListId?: string;
  changes: PriceChange[];
}

export interface RepricingOutcome {
  changed: number;
  /** Left alone, since they had neither the old price nor the new one, or were deleted. */
  skipped: number;
}

const CHANGES_PER_STEP = 500;
const NAMED_IN_REFUSAL = 3;

export function priceableName({product, variant}: Priceable): string {
  return variant ? itemName({product, variant}) : product.name;
}

export function reversed({priceListId, changes}: Repricing): Repricing {
  return {
    priceListId,
    changes: changes.map(each => ({
      ...each,
      oldPrice: each.newPrice,
      newPrice: each.oldPrice,
    })),
  };
}

/** Short enough that colleagues' writes get in between. A product is never split. */
export function inSteps({priceListId, changes}: Repricing): Repricing[] {
  const steps: Repricing[] = [];
  for (const own of Object.values(groupBy(changes, each => each.productId))) {
    const last = steps.at(-1);
    if (last && last.changes.length < CHANGES_PER_STEP) {
      last.changes.push(...own);
    } else {
      steps.push({priceListId, changes: own});
    }
  }
  return steps;
}

interface DueChange {
  change: PriceChange;
  priceable: Priceable;
}

/** The changes that are still to be made, and those that someone else has overtaken. */
export async function sortChanges(
  records: RecordReader,
  {priceListId, changes}: Repricing,
): Promise<{due: DueChange[]; overtaken: Array<Priceable | undefined>}> {
  const priceables = await loadPriceables(records, priceListId, changes);
  const priceOf = ({product, variant, listPrice}: Priceable): Decimal | null =>
    priceListId ? (listPrice?.price ?? null) : (variant ?? product).salePrice;
  const due: DueChange[] = [];
  const overtaken: Array<Priceable | undefined> = [];
  changes.forEach((change, at) => {
    const priceable = priceables[at];
    const price = priceable && priceOf(priceable);
    if (price === change.newPrice) {
      return;
    }
    if (priceable && price === change.oldPrice) {
      due.push({change, priceable});
    } else {
      overtaken.push(priceable);
    }
  });
  return {due, overtaken};
}

function pricesChanged(overtaken: Array<Priceable | undefined>): Refusal {
  const names = overtaken
    .flatMap(each => (each ? priceableName(each) : []))
    .slice(0, NAMED_IN_REFUSAL)
    .join(', ');
  const which = overtaken.length + (names && ` (${names})`);
  return new Refusal('PRICE_CHANGED', {
    en: `Prices that were changed or deleted in the meantime: ${which}`,
    tr: `Bu arada değiştirilen ya da silinen fiyat sayısı: ${which}`,
  });
}

function changeOwnPrices(context: RuleContext, due: DueChange[]): void {
  const {records} = context;
  const salePrices = new Map<Product, Decimal | undefined>();
  for (const {change, priceable} of due) {
    const {product, variant} = priceable;
    if (variant) {
      records.put('variants', {...variant, salePrice: change.newPrice});
    }
    salePrices.set(
      product,
      variant ? salePrices.get(product) : (change.newPrice ?? undefined),
    );
  }
  salePrices.forEach((salePrice, product) =>
    records.put('products', revise(context, product, {salePrice})),
  );
}

export const changePrices = defineCommand({
  summary:
    'Reprice products or a price list; each change names the price that it replaces',
  method: 'POST',
  path: '/price-changes',
  collection: 'products',
  permissions: ['editProducts'],
  schema: field.shape({
    priceListId: field.id(),
    changes: field
      .list(
        field.shape({
          ...targetFields,
          oldPrice: field.price().nullable().defined(),
          newPrice: field.price().nullable().defined(),
        }),
        MOST_PRICES_AT_ONCE,
      )
      .required(),
    skipChanged: field.flag(),
  }),
  async run(context, input): Promise<RepricingOutcome> {
    const {records} = context;
    const {priceListId, changes} = input;
    const emptied = changes.findIndex(
      each => !each.variantId && !each.newPrice,
    );
    if (priceListId) {
      await load(records, 'priceLists', priceListId, 'priceListId');
    } else if (emptied >= 0) {
      throw invalid({[`changes[${emptied}].newPrice`]: fieldMessages.empty});
    }
    refuseRepeatedTargets(changes, 'changes');
    const {due, overtaken} = await sortChanges(records, input);
    if (overtaken.length > 0 && !input.skipChanged) {
      throw pricesChanged(overtaken);
    }
    if (priceListId) {
      due.forEach(({priceable, change}) =>
        putListPrice(records, priceListId, priceable, change.newPrice),
      );
    } else {
      changeOwnPrices(context, due);
    }
    return {changed: due.length, skipped: overtaken.length};
  },
  queue: {
    title: {en: 'Repricing', tr: 'Toplu fiyat değişikliği'},
    effect: 'addition',
    about: ({priceListId}, workspaceId) =>
      priceListId ? ['priceLists', priceListId] : ['workspaces', workspaceId],
    remedies: ({code}) =>
      code === 'PRICE_CHANGED'
        ? [
            {
              title: {en: 'Change the others', tr: 'Diğerlerini değiştir'},
              corrections: {skipChanged: true},
            },
          ]
        : [],
  },
});
