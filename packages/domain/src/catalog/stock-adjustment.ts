import {
  firstVersion,
  defineCommand,
  exact,
  field,
  fieldMessages,
  FIGURE_LIMIT,
  invalid,
  load,
  toQuantity,
  withResultId,
  type Decimal,
  type RuleContext,
  type Wording,
} from '../core';
import type {Variant} from './product';
import {shortageRefusal} from './shortages';
import {isCountedSince, moveStock, type StockMovement} from './stock';
import {countStock} from './stock-count';

const NOT_BOTH: Wording = {
  en: 'Give a change or a count, not both',
  tr: 'Değişim ya da sayım girin, ikisini birden değil',
};

async function refuseImpossibleChange(
  context: RuleContext,
  {id: variantId, stockQty}: Variant,
  qty: Decimal,
): Promise<void> {
  const balance = exact(stockQty).plus(qty);
  if (exact(qty).lt(0) && balance.lt(0)) {
    const wanted = toQuantity(exact(qty).abs());
    const shortage = {variantId, wanted, available: stockQty};
    throw await shortageRefusal(context, [shortage], false);
  }
  if (exact(qty).gt(0) && balance.gte(FIGURE_LIMIT)) {
    throw invalid({qty: fieldMessages.tooLarge(FIGURE_LIMIT)});
  }
}

export const adjustStock = defineCommand({
  summary:
    "Change a variant's stock by `qty`, with the reason in `note`, or count it with `countedQty`",
  method: 'POST',
  path: '/stock-movements',
  collection: 'movements',
  permissions: ['adjustStock'],
  schema: field.shape({
    id: field.id(),
    variantId: field.id().required(),
    qty: field.stockChange(),
    countedQty: field.stockLevel(),
    note: field.text(field.NOTE_LENGTH).nullable(),
    at: field.instant(),
  }),
  async run(context, input): Promise<StockMovement> {
    const {variantId, qty, countedQty, note, at} = input;
    const {records} = context;
    const {id} = await firstVersion(context, 'movements', input.id);
    const variant = await load(records, 'variants', variantId, 'variantId');
    if (countedQty && qty) {
      throw invalid({countedQty: NOT_BOTH});
    }
    if (countedQty) {
      return countStock(context, variant, countedQty, {id, note, at});
    }
    if (!qty || !note) {
      throw invalid({[qty ? 'note' : 'qty']: fieldMessages.required});
    }
    if (!isCountedSince(variant, at)) {
      await refuseImpossibleChange(context, variant, qty);
    }
    const cause = {id, reason: 'adjustment' as const, note, at};
    return moveStock(context, variant, qty, cause);
  },
  pin: withResultId,
  queue: {
    title: {en: 'Stock adjustment', tr: 'Stok düzeltme'},
    effect: 'addition',
    about: ({variantId}) => ['variants', variantId],
    shows: ['qty', 'countedQty'],
    blames: ({shortages}) => (shortages ? ['qty'] : []),
  },
});
