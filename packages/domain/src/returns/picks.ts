// What a user says comes back, and the limit that it keeps to.
import type {InferType} from 'yup';
import {
  exact,
  field,
  formatNumber,
  formatQuantity,
  inEveryLanguage,
  invalid,
  Refusal,
  type Decimal,
  type Wording,
} from '../core';
import {MOST_LINES} from '../orders';

const returnPickSchema = field.shape({
  id: field.id(),
  variantId: field.id(),
  qty: field.quantity(),
  /** Money without goods, with VAT if the document's prices include it. */
  amount: field.amount(),
  restock: field.flag(),
});
export type ReturnPick = InferType<typeof returnPickSchema>;

/** A line may come back sound, damaged and as money, all at once. */
export const returnPicks = field
  .list(returnPickSchema, 3 * MOST_LINES)
  .required();

/** What of a line has not come back yet. */
export interface Returnable {
  qty: Decimal;
  amount: Decimal;
}

export function overReturn(
  {qty, amount}: ReturnPick,
  left: Returnable,
): Wording | undefined {
  if (qty && exact(qty).gt(left.qty)) {
    return exact(left.qty).eq(0)
      ? {
          en: 'All of it has been returned already',
          tr: 'Tamamı zaten iade edilmiş',
        }
      : {
          en: `Only ${formatQuantity(left.qty, 'en')} can still be returned`,
          tr: `İade edilebilecek miktar yalnızca ${formatQuantity(left.qty, 'tr')}`,
        };
  }
  return amount && exact(amount).gt(left.amount)
    ? {
        en: `Only ${formatNumber(left.amount, 'en')} can still be credited`,
        tr: `İade edilebilecek tutar yalnızca ${formatNumber(left.amount, 'tr')}`,
      }
    : undefined;
}

export function demandReturnable(
  pick: ReturnPick,
  index: number,
  left: Returnable,
  name: string,
): void {
  const path = `lines[${index}].${pick.amount ? 'amount' : 'qty'}`;
  if (!pick.qty === !pick.amount) {
    throw invalid({
      [path]: {
        en: 'Give either a quantity or an amount',
        tr: 'Ya miktar ya da tutar girin',
      },
    });
  }
  const fault = overReturn(pick, left);
  if (fault) {
    const named = inEveryLanguage(language => `${name}: ${fault[language]}`);
    throw new Refusal('OVER_RETURN', named, {}, {[path]: fault});
  }
}
