import {defineCommand, field, load, type Decimal} from '../core';
import {INVOICE_PERMISSIONS} from '../invoices/invoice-states';
import {ORDER_KINDS} from '../orders';
import {unappliedSum} from './account-entry';
import {demandSide} from './account-payments';
import {creditOf, freeAmong} from './credit';
import {openItemsUpTo} from './open-items';
import {settle} from './shares';

/** Issuing uses credit by itself. This is for credit that became free, or items that reopened, afterwards. */
export const applyCredit = defineCommand({
  summary:
    'Settle a contact’s open items with its free credit, earliest due first',
  method: 'POST',
  path: '/contacts/:id/apply-credit',
  collection: 'contacts',
  permissions: INVOICE_PERMISSIONS,
  schema: field.shape({
    id: field.id().required(),
    kind: field.choice(ORDER_KINDS).required(),
  }),
  async run(context, {id, kind}): Promise<{unappliedAmount: Decimal}> {
    const {records} = context;
    const side = {contactId: (await load(records, 'contacts', id)).id, kind};
    demandSide(context, side);
    const free = await freeAmong(records, await creditOf(records, side));
    settle(
      context,
      free,
      await openItemsUpTo(records, side, unappliedSum(free)),
    );
    const ids = free.map(credit => credit.id);
    return {
      unappliedAmount: unappliedSum(await records.get('accountEntries', ids)),
    };
  },
  queue: {
    title: {en: 'Credit applied', tr: 'Avans mahsubu'},
    effect: 'addition',
  },
});
