import {
  actionFields,
  codeKey,
  firstVersion,
  defineCommand,
  editFields,
  expectVersion,
  field,
  invalid,
  load,
  revise,
  wasArchivedMeanwhile,
  withResultId,
  type RecordReader,
  type Removal,
  type Versioned,
} from '../core';
import {
  checkSalesTerms,
  salesTermsFields,
  salesTermsOf,
  type SalesTerms,
} from './sales-terms';

export const CONTACT_TYPES = ['customer', 'supplier', 'both'] as const;
export type ContactType = (typeof CONTACT_TYPES)[number];

export interface Contact extends Versioned, SalesTerms {
  type: ContactType;
  name: string;
  /** The contact's code in the company's books (cari kodu). No two have the same. */
  code: string | null;
  taxNumber: string | null;
  taxOffice: string | null;
  email: string | null;
  phone: string | null;
  address: string | null;
  district: string | null;
  city: string | null;
  paymentTermsDays: number;
  archived: boolean;
  /** A marketplace's customer id, on a contact that an import created. */
  externalId?: string;
  /** The counter's customer, who stands for many people and so never holds free credit. */
  walkIn?: true;
}

const LONGEST_TERMS_DAYS = 3650;

export const contactFields = {
  type: field.choice(CONTACT_TYPES),
  name: field.text(),
  code: field.text().nullable(),
  taxNumber: field.taxNumber().nullable(),
  taxOffice: field.text().nullable(),
  email: field.email().nullable(),
  phone: field.text(50).nullable(),
  address: field.text(field.NOTE_LENGTH).nullable(),
  district: field.text().nullable(),
  city: field.text().nullable(),
  paymentTermsDays: field.wholeNumber(0, LONGEST_TERMS_DAYS),
  ...salesTermsFields,
};

async function refuseTakenCode(
  records: RecordReader,
  code: string | null | undefined,
  ownId?: string,
): Promise<void> {
  const holders = code
    ? await records.find('contacts', 'codeKey', [codeKey(code)])
    : [];
  const other = holders.find(contact => contact.id !== ownId);
  if (other) {
    throw invalid({
      code: {
        en: `${other.name} already has this code`,
        tr: `Bu kod ${other.name} carisinde kullanılıyor`,
      },
    });
  }
}

export const createContact = defineCommand({
  summary: 'Create a customer or supplier',
  method: 'POST',
  path: '/contacts',
  collection: 'contacts',
  permissions: ['editContacts'],
  schema: field.shape({
    ...contactFields,
    id: field.id(),
    type: contactFields.type.required(),
    name: contactFields.name.required(),
  }),
  async run(context, input): Promise<Contact> {
    await refuseTakenCode(context.records, input.code, input.id);
    await checkSalesTerms(context, input);
    return context.records.put('contacts', {
      ...(await firstVersion(context, 'contacts', input.id)),
      type: input.type,
      name: input.name,
      code: input.code ?? null,
      taxNumber: input.taxNumber ?? null,
      taxOffice: input.taxOffice ?? null,
      email: input.email ?? null,
      phone: input.phone ?? null,
      address: input.address ?? null,
      district: input.district ?? null,
      city: input.city ?? null,
      paymentTermsDays: input.paymentTermsDays ?? 0,
      ...salesTermsOf(input),
      archived: false,
    });
  },
  pin: withResultId,
  queue: {title: {en: 'New contact', tr: 'Yeni cari'}},
});

export const updateContact = defineCommand({
  summary: 'Edit, archive or restore a contact',
  method: 'PATCH',
  path: '/contacts/:id',
  collection: 'contacts',
  permissions: ['editContacts'],
  schema: field.shape({
    ...editFields,
    ...contactFields,
    archived: field.flag(),
  }),
  async run(context, {id, baseVersion, ...edits}): Promise<Contact> {
    const contact = await load(context.records, 'contacts', id);
    expectVersion(contact, baseVersion);
    await refuseTakenCode(context.records, edits.code, id);
    await checkSalesTerms(context, edits, contact);
    return context.records.put('contacts', revise(context, contact, edits));
  },
  queue: {
    title: {en: 'Contact edit', tr: 'Cari düzenleme'},
    effect: 'edit',
    createdBy: createContact,
  },
});

export const deleteContact = defineCommand({
  summary:
    'Delete a contact, or archive it if an order, invoice or payment refers to it',
  method: 'DELETE',
  path: '/contacts/:id',
  collection: 'contacts',
  permissions: ['editContacts'],
  schema: field.shape(actionFields),
  async run(context, {id, baseVersion}): Promise<Removal> {
    const {records} = context;
    const contact = await load(records, 'contacts', id);
    expectVersion(contact, baseVersion);
    // A cancelled invoice keeps its contact when its order is given another.
    if (
      (await records.keysInUse('orders', 'contactId', [id])).size > 0 ||
      (await records.keysInUse('invoices', 'contactId', [id])).size > 0 ||
      (await records.keysInUse('accountEntries', 'contactId', [id])).size > 0
    ) {
      records.put('contacts', revise(context, contact, {archived: true}));
      return {outcome: 'archived'};
    }
    records.remove('contacts', id);
    return {outcome: 'deleted'};
  },
  queue: {
    title: {en: 'Contact deletion', tr: 'Cari silme'},
    isDone: wasArchivedMeanwhile,
  },
});
