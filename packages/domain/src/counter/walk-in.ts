import {createContact, type Contact} from '../contacts';
import {defineCommand, field, revise} from '../core';

/** The same in every workspace, so that two devices that make it offline make one contact. */
export const WALK_IN_ID = '00000000-0000-4000-8000-000000000001';

export const openWalkIn = defineCommand({
  summary: 'The counter’s walk-in customer, made or restored if need be',
  method: 'PUT',
  path: '/walk-in-customer',
  collection: 'contacts',
  permissions: ['editContacts'],
  schema: field.shape({name: field.text()}),
  async run(context, {name = 'Walk-in customer'}): Promise<Contact> {
    const {records} = context;
    const [known] = await records.get('contacts', [WALK_IN_ID]);
    if (known?.walkIn && !known.archived) {
      return known;
    }
    const contact = known
      ? revise(context, known, {archived: false})
      : await createContact.run(context, {
          id: WALK_IN_ID,
          type: 'customer',
          name,
        });
    return records.put('contacts', {...contact, walkIn: true});
  },
  queue: {
    title: {en: 'New contact', tr: 'Yeni cari'},
    effect: 'addition',
    about: () => ['contacts', WALK_IN_ID],
  },
});
