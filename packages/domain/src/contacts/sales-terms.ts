import {
  demand,
  field,
  fieldMessages,
  invalid,
  load,
  type Decimal,
  type RuleContext,
} from '../core';

export interface SalesTerms {
  priceListId: string | null;
  /** The standing discount on goods. */
  discountPct: number | null;
  /** Null is no limit, and 0 is no credit. */
  creditLimit: Decimal | null;
}

export const salesTermsFields = {
  priceListId: field.id().nullable(),
  discountPct: field.percent().nullable(),
  creditLimit: field.amountOrZero().nullable(),
};

export function salesTermsOf({
  priceListId = null,
  discountPct = null,
  creditLimit = null,
}: Partial<SalesTerms>): SalesTerms {
  return {priceListId, discountPct, creditLimit};
}

/** Only what changes is checked, so that anyone can send back a contact that they read. */
export async function checkSalesTerms(
  {records, actor}: RuleContext,
  {priceListId, creditLimit}: Partial<SalesTerms>,
  before = salesTermsOf({}),
): Promise<void> {
  if (creditLimit !== undefined && creditLimit !== before.creditLimit) {
    demand(actor.role, 'grantCredit');
  }
  if (priceListId && priceListId !== before.priceListId) {
    const list = await load(records, 'priceLists', priceListId, 'priceListId');
    if (list.archived) {
      throw invalid({priceListId: fieldMessages.archived});
    }
  }
}
