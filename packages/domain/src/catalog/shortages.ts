import {
  demand,
  exact,
  formatQuantity,
  inEveryLanguage,
  may,
  Refusal,
  toQuantity,
  type Decimal,
  type RuleContext,
  type Shortage,
} from '../core';
import {itemName, loadItems} from './product';

/** By how much a user agreed that a variant may be short. */
export interface AcceptedShortage {
  variantId: string;
  qty: Decimal;
}

export interface Override {
  /** Alone, it accepts whatever is short when the command is applied. */
  override?: boolean;
  /** Accepts these, and no other or larger shortage. */
  acceptedShortages?: AcceptedShortage[];
}

/** The part of what is wanted that is not there. What other orders lack is not counted. */
export function missingQty({wanted, available}: Shortage): Decimal {
  return exact(available).gt(0)
    ? toQuantity(exact(wanted).minus(available))
    : wanted;
}

/** The override of exactly these shortages. */
export function accepting(shortages: readonly Shortage[]): {
  acceptedShortages: AcceptedShortage[];
} {
  return {
    acceptedShortages: shortages.map(shortage => ({
      variantId: shortage.variantId,
      qty: missingQty(shortage),
    })),
  };
}

/** The shortages that are other or larger than those accepted. */
export function shortagesBeyond(
  shortages: readonly Shortage[],
  accepted: readonly AcceptedShortage[] = [],
): Shortage[] {
  const limits = new Map(accepted.map(({variantId, qty}) => [variantId, qty]));
  return shortages.filter(shortage =>
    exact(missingQty(shortage)).gt(limits.get(shortage.variantId) ?? 0),
  );
}

export async function shortageRefusal(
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

/**
 * Lets shortages pass only with a permitted override that covers them all. True if it took one.
 * A refusal lists them all, so that accepting its list is enough.
 */
export async function passShortages(
  context: RuleContext,
  shortages: Shortage[],
  {override, acceptedShortages}: Override,
): Promise<boolean> {
  const {role} = context.actor;
  if (shortages.length === 0) {
    return false;
  }
  const isCovered = acceptedShortages
    ? shortagesBeyond(shortages, acceptedShortages).length === 0
    : override;
  if (!isCovered) {
    const canOverride = may(role, 'overrideShortage');
    throw await shortageRefusal(context, shortages, canOverride);
  }
  demand(role, 'overrideShortage');
  return true;
}
