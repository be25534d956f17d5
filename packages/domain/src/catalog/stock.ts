import {
  firstVersion,
  defineCommand,
  demand,
  exact,
  field,
  fieldMessages,
  FIGURE_LIMIT,
  formatQuantity,
  inEveryLanguage,
  invalid,
  load,
  may,
  merged,
  Refusal,
  toQuantity,
  withResultId,
  type Decimal,
  type DecimalSource,
  type Instant,
  type RuleContext,
  type Shortage,
} from '../core';
import {itemName, loadItems, type Variant} from './product';

export type MovementReason =
  'adjustment' | 'sale' | 'purchase' | 'return' | 'marketplace';

export interface StockMovement {
  id: string;
  workspaceId: string;
  productId: string;
  variantId: string;
  qty: Decimal;
  /** The variant's stock on hand after this movement. */
  balance: Decimal;
  reason: MovementReason;
  opening: boolean;
  note: string | null;
  /** The order that caused it, and that order's number. */
  refId: string | null;
  refNumber: string | null;
  userId: string | null;
  userName: string;
  createdAt: Instant;
}

export type MovementCause = Pick<StockMovement, 'reason'> &
  Partial<
    Pick<StockMovement, 'id' | 'opening' | 'note' | 'refId' | 'refNumber'>
  >;

/** The only way that stock on hand changes. */
export function moveStock(
  context: RuleContext,
  variant: Variant,
  qty: DecimalSource,
  cause: MovementCause,
): StockMovement {
  const balance = toQuantity(exact(variant.stockQty).plus(qty));
  context.records.put(
    'variants',
    merged(variant, {
      stockQty: balance,
      hasHistory: variant.hasHistory || !cause.opening,
    }),
  );
  return context.records.put('movements', {
    id: cause.id ?? context.newId(),
    workspaceId: variant.workspaceId,
    productId: variant.productId,
    variantId: variant.id,
    qty: toQuantity(qty),
    balance,
    reason: cause.reason,
    opening: cause.opening ?? false,
    note: cause.note ?? null,
    refId: cause.refId ?? null,
    refNumber: cause.refNumber ?? null,
    userId: context.actor.userId,
    userName: context.actor.name,
    createdAt: context.now,
  });
}

async function shortageRefusal(
  context: RuleContext,
  shortages: Shortage[],
  canOverride: boolean,
): Promise<Refusal> {
  const items = await loadItems(
    context.records,
    shortages.map(shortage => shortage.variantId),
  );
  const wording = inEveryLanguage(language => {
    const details = shortages.map(shortage => {
      const item = items.get(shortage.variantId);
      const name = item ? itemName(item) : shortage.variantId;
      const wanted = formatQuantity(shortage.wanted, language);
      const available = formatQuantity(shortage.available, language);
      return {
        en: `${name}: ${wanted} wanted, ${available} available`,
        tr: `${name}: istenen ${wanted}, karşılanabilen ${available}`,
      }[language];
    });
    const lead = {en: 'Not enough stock', tr: 'Stok yetersiz'}[language];
    return `${lead}. ${details.join('; ')}`;
  });
  return new Refusal('INSUFFICIENT_STOCK', wording, {shortages, canOverride});
}

/** Lets shortages pass only with a permitted override. True if it took one. */
export async function passShortages(
  context: RuleContext,
  shortages: Shortage[],
  override: boolean | undefined,
): Promise<boolean> {
  const {role} = context.actor;
  if (shortages.length === 0) {
    return false;
  }
  if (!override) {
    const canOverride = may(role, 'overrideShortage');
    throw await shortageRefusal(context, shortages, canOverride);
  }
  demand(role, 'overrideShortage');
  return true;
}

export const adjustStock = defineCommand({
  summary: "Add to or take from a variant's stock, with a reason",
  method: 'POST',
  path: '/stock-movements',
  collection: 'movements',
  permissions: ['adjustStock'],
  schema: field.shape({
    id: field.id(),
    variantId: field.id().required(),
    qty: field.stockChange().required(),
    note: field.text(field.NOTE_LENGTH).required(),
  }),
  async run(context, {variantId, qty, note, ...input}): Promise<StockMovement> {
    const {records} = context;
    const {id} = await firstVersion(context, 'movements', input.id);
    const variant = await load(records, 'variants', variantId, 'variantId');
    const balance = exact(variant.stockQty).plus(qty);
    if (exact(qty).lt(0) && balance.lt(0)) {
      const wanted = toQuantity(exact(qty).abs());
      const shortage = {variantId, wanted, available: variant.stockQty};
      throw await shortageRefusal(context, [shortage], false);
    }
    if (exact(qty).gt(0) && balance.gte(FIGURE_LIMIT)) {
      throw invalid({qty: fieldMessages.tooLarge(FIGURE_LIMIT)});
    }
    return moveStock(context, variant, qty, {id, reason: 'adjustment', note});
  },
  pin: withResultId,
  queue: {
    title: {en: 'Stock adjustment', tr: 'Stok düzeltme'},
    effect: 'addition',
    about: ({variantId}) => ['variants', variantId],
    shows: ['qty'],
    blames: ({shortages}) => (shortages ? ['qty'] : []),
  },
});
