import {load, type RuleContext} from '../core';
import type {Order} from '../orders/order';
import {sharingDeposit} from '../orders/backorders';
import {isMoney} from './account-entry';
import {reviseEntry, sourceIdsOf} from './shares';

/**
 * The walk-in customer's money belongs to its sale. So when that sale is given to a
 * named customer, as for an invoice in their name, its payments and refunds go along.
 */
export async function passOnWalkInMoney(
  context: RuleContext,
  order: Order,
  contactId: string,
): Promise<void> {
  const {records} = context;
  if (!(await load(records, 'contacts', order.contactId)).walkIn) {
    return;
  }
  const isWalkIns = (each: {contactId: string}): boolean =>
    each.contactId === order.contactId;
  const sale = await sharingDeposit(records, order);
  const entries = await records.find(
    'accountEntries',
    'orderId',
    sale.map(each => each.id),
  );
  const money = entries.filter(entry => isWalkIns(entry) && isMoney(entry));
  const isStillShared = sale.some(
    each =>
      each.id !== order.id && isWalkIns(each) && each.status !== 'cancelled',
  );
  // A share never crosses from one account to another.
  const reachesOutside = money
    .flatMap(entry => [
      ...sourceIdsOf(entry),
      ...entry.shares.map(share => share.itemId),
    ])
    .some(id => !money.some(entry => entry.id === id));
  if (!isStillShared && !reachesOutside) {
    money.forEach(entry => reviseEntry(context, entry, {contactId}));
  }
}
