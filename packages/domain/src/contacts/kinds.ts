import {kindOf} from '../core';
import type {Contact} from './contact';
import {salesTermsOf} from './sales-terms';

export const contacts = kindOf<Contact>()({
  route: '/contacts',
  onDevices: true,
  keys: {
    taxNumber: contact => contact.taxNumber,
    priceListId: contact => contact.priceListId,
    externalId: contact => contact.externalId ?? null,
  },
  texts: {type: contact => contact.type},
  numbers: {archived: contact => Number(contact.archived)},
  deviceIndexes: {by_id: '(id)'},
  upgrades: [contact => ({...contact, ...salesTermsOf(contact)})],
});
