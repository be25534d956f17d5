import {isEqual, mapValues, pick, sortBy} from 'es-toolkit';
import {createContact, type Contact} from '../../contacts';
import {revise, type RuleContext} from '../../core';
import type {Marketplace} from '../../orders';
import {scopedId, type ReportedBuyer} from './reported-order';

const ADDRESS_FIELDS = ['address', 'district', 'city', 'taxOffice'] as const;
const COMPANY_NUMBER_LENGTH = 10;

/** Marketplaces fill the field with one repeated digit, or stars, when they withhold it. */
function isRealTaxNumber(text: string | null): text is string {
  return text !== null && /^\d{10,11}$/.test(text) && !/^(\d)\1+$/.test(text);
}

async function contactWith(
  {records}: RuleContext,
  lookup: 'taxNumber' | 'externalId',
  key: string | null,
): Promise<Contact | undefined> {
  const found = key ? await records.find('contacts', lookup, [key]) : [];
  return sortBy(found, [contact => Number(contact.archived), 'createdAt'])[0];
}

/** The buyer's contact: by a real tax number, else by customer id, else a new one. */
export async function contactOfBuyer(
  context: RuleContext,
  marketplace: Marketplace,
  buyer: ReportedBuyer,
): Promise<Contact> {
  const taxNumber = isRealTaxNumber(buyer.taxNumber) ? buyer.taxNumber : null;
  // One account buys both for itself and for its company, which are two customers.
  const externalId =
    buyer.customerId && taxNumber?.length !== COMPANY_NUMBER_LENGTH
      ? scopedId(marketplace, buyer.customerId)
      : null;
  const account = await contactWith(context, 'externalId', externalId);
  const known =
    (await contactWith(context, 'taxNumber', taxNumber)) ??
    (taxNumber && account?.taxNumber ? undefined : account);
  const place = pick(buyer, ADDRESS_FIELDS);

  if (!known) {
    const fields = {type: 'customer' as const, name: buyer.name, taxNumber};
    const created = await createContact.run(context, {...fields, ...place});
    return externalId && !account
      ? context.records.put('contacts', {...created, externalId})
      : created;
  }
  // A marketplace's own customer moves house with their orders; anyone else only has gaps filled.
  const edits: Partial<Contact> = {
    ...mapValues(place, (sent, name) =>
      known === account ? (sent ?? known[name]) : (known[name] ?? sent),
    ),
    type: known.type === 'supplier' ? 'both' : known.type,
    taxNumber: known.taxNumber ?? taxNumber,
    archived: false,
  };
  return isEqual({...known, ...edits}, known)
    ? known
    : context.records.put('contacts', revise(context, known, edits));
}
