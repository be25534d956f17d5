import {balanceOf} from '../balances/open-items';
import {
  demand,
  exact,
  field,
  formatMoney,
  inEveryLanguage,
  may,
  Refusal,
  sumOf,
  toAmount,
  type CreditFigures,
  type Decimal,
  type RecordReader,
  type RuleContext,
} from '../core';
import type {Order} from './order';

export interface CreditOverride {
  /** Alone, it accepts whatever the excess is when the command is applied. */
  overrideCredit?: boolean;
  /** With `overrideCredit`: the excess that its user saw. A larger one is refused afresh. */
  acceptedExcess?: Decimal;
}

export const creditFields = {
  overrideCredit: field.flag(),
  acceptedExcess: field.amount(),
};

export function acceptingCredit({excess}: CreditFigures): CreditOverride {
  return {overrideCredit: true, acceptedExcess: excess};
}

/** Where a customer would stand with this order, if one is given. Null if they have no limit. */
export async function creditFiguresOf(
  records: RecordReader,
  contactId: string,
  order?: Pick<Order, 'id' | 'grandTotal'>,
): Promise<CreditFigures | null> {
  const [contact] = await records.get('contacts', [contactId]);
  const limit = contact?.creditLimit;
  if (!limit) {
    return null;
  }
  // An order is in the balance only once its invoice is issued.
  const unbilled = [
    ...(await records.find('orders', 'unbilledTo', [contactId])),
    ...(await records.find('invoices', 'unbilledTo', [contactId])),
  ].filter(({id}) => id !== order?.id);
  const parts = {
    balance: await balanceOf(records, contactId),
    openOrders: toAmount(sumOf(unbilled.map(each => each.grandTotal))),
    order: order?.grandTotal ?? '0.00',
  };
  return {
    limit,
    ...parts,
    excess: toAmount(sumOf(Object.values(parts)).minus(limit)),
  };
}

function creditRefusal(
  {actor, workspace}: RuleContext,
  credit: CreditFigures,
): Refusal {
  const wording = inEveryLanguage(language => {
    const money = (name: keyof CreditFigures): string =>
      formatMoney(credit[name], workspace.currency, language);
    return {
      en: `${money('excess')} over the credit limit of ${money('limit')}. Balance ${money('balance')}, open orders ${money('openOrders')}, this order ${money('order')}`,
      tr: `${money('limit')} risk limiti ${money('excess')} aşılıyor. Bakiye ${money('balance')}, açık siparişler ${money('openOrders')}, bu sipariş ${money('order')}`,
    }[language];
  });
  return new Refusal('CREDIT_LIMIT', wording, {
    credit,
    canOverride: may(actor.role, 'grantCredit'),
  });
}

/** Lets a sale pass its customer's limit only with an owner's override. True if it took one. */
export async function passCreditLimit(
  context: RuleContext,
  order: Pick<Order, 'id' | 'kind' | 'contactId' | 'grandTotal'>,
  {overrideCredit, acceptedExcess}: CreditOverride,
): Promise<boolean> {
  const credit =
    order.kind === 'sales' &&
    (await creditFiguresOf(context.records, order.contactId, order));
  if (!credit || exact(credit.excess).lte(0)) {
    return false;
  }
  if (
    !overrideCredit ||
    exact(credit.excess).gt(acceptedExcess ?? credit.excess)
  ) {
    throw creditRefusal(context, credit);
  }
  demand(context.actor.role, 'grantCredit');
  return true;
}

/** Otherwise the limit could be passed by confirming a little and adding the rest. */
export function takesMoreCredit(
  order: Order,
  edited: Pick<Order, 'contactId' | 'grandTotal'>,
): boolean {
  return (
    order.status === 'confirmed' &&
    (edited.contactId !== order.contactId ||
      exact(edited.grandTotal).gt(order.grandTotal))
  );
}
