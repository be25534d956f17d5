import {updateContact, type ContactType} from '../contacts';
import {
  defineCommand,
  exact,
  field,
  load,
  refuseUnlikelyDate,
  todayOf,
  wrongState,
  type Decimal,
  type RecordReader,
  type RuleContext,
} from '../core';
import {ORDER_KINDS, ORDER_KINDS_OF} from '../orders';
import {balanceEffectOf, signedFor, type AccountEntry} from './account-entry';
import {inSettlingOrder} from './open-items';
import {
  insertEntry,
  itemsWithIds,
  settle,
  sourceIdsOf,
  unsettleEntry,
} from './shares';

/** A contact has at most one for each side. One that was removed has an amount of 0. */
export function openingBalancesOf(
  records: RecordReader,
  contactIds: string[],
): Promise<AccountEntry[]> {
  return records.find('accountEntries', 'openingOf', contactIds);
}

/** The side and amount that give a contact this balance. */
export function openingFor(
  type: ContactType,
  balance: Decimal,
): Pick<AccountEntry, 'kind' | 'amount'> {
  const isPurchase =
    type === 'supplier' || (type === 'both' && exact(balance).lt(0));
  const kind = isPurchase ? 'purchase' : 'sales';
  return {kind, amount: signedFor(kind, balance)};
}

/** What it settled, or was settled by, stays so as far as the new amount goes. */
async function correct(
  context: RuleContext,
  entry: AccountEntry,
  edits: Pick<AccountEntry, 'amount' | 'date'>,
): Promise<AccountEntry> {
  const {records} = context;
  const corrected = await unsettleEntry(context, entry, edits);
  const sources = await records.get('accountEntries', sourceIdsOf(entry));
  const itemIds = entry.shares.map(share => share.itemId);
  settle(context, sources, [corrected]);
  settle(
    context,
    [corrected],
    inSettlingOrder(await itemsWithIds(records, itemIds)),
  );
  return load(records, 'accountEntries', entry.id);
}

export const setOpeningBalance = defineCommand({
  summary:
    'Set what was open on one side of a contact’s account before these books; below 0 it is credit',
  method: 'PUT',
  path: '/contacts/:id/opening-balance',
  collection: 'contacts',
  permissions: ['administer'],
  schema: field.shape({
    id: field.id().required(),
    entryId: field.id(),
    kind: field.choice(ORDER_KINDS).required(),
    amount: field.signedAmount().required(),
    date: field.date(),
  }),
  async run(context, input): Promise<AccountEntry> {
    const {id: contactId, kind, amount} = input;
    if ((await load(context.records, 'contacts', contactId)).walkIn) {
      throw wrongState({
        en: 'The walk-in customer has no opening balance',
        tr: 'Perakende müşterinin açılış bakiyesi olmaz',
      });
    }
    const openings = await openingBalancesOf(context.records, [contactId]);
    const earlier = openings.find(entry => entry.kind === kind);
    const date = input.date ?? earlier?.date ?? todayOf(context);
    if (date !== earlier?.date) {
      refuseUnlikelyDate(date, 'happened', todayOf(context));
    }
    if (!earlier) {
      const fields = {id: input.entryId, contactId, kind, amount, date};
      return insertEntry(context, {...fields, type: 'opening'});
    }
    return exact(earlier.amount).eq(amount) && earlier.date === date
      ? earlier
      : correct(context, earlier, {amount, date});
  },
  pin: (input, {id, date}) => ({...input, entryId: id, date}),
  queue: {
    title: {en: 'Opening balance', tr: 'Açılış bakiyesi'},
    effect: 'addition',
    shows: ['amount'],
  },
});

/** An opening balance that nothing has settled yet leaves a side that the contact no longer has. */
async function carryOpening(
  context: RuleContext,
  contactId: string,
  type: ContactType,
): Promise<void> {
  const [opening, second] = await openingBalancesOf(context.records, [
    contactId,
  ]);
  if (
    opening &&
    !second &&
    !ORDER_KINDS_OF[type].includes(opening.kind) &&
    opening.shares.length + opening.settledBy.length === 0
  ) {
    await unsettleEntry(
      context,
      opening,
      openingFor(type, balanceEffectOf(opening)),
    );
  }
}

/** A supplier who was entered as a customer is owed a debt once corrected, and holds no customer's credit. */
export const updateContactAndOpening: typeof updateContact = {
  ...updateContact,
  async run(context, input) {
    const before = await load(context.records, 'contacts', input.id);
    const contact = await updateContact.run(context, input);
    if (contact.type !== before.type) {
      await carryOpening(context, contact.id, contact.type);
    }
    return contact;
  },
};
