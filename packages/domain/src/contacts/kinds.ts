import {codeKey, kindOf, nameKey} from '../core';
import type {Contact} from './contact';
import {salesTermsOf} from './sales-terms';

export const contacts = kindOf<Contact>()({
  route: '/contacts',
  onDevices: true,
  keys: {
    codeKey: ({code}) => (code ? codeKey(code) : null),
    nameKey: contact => nameKey(contact.name),
    taxNumber: contact => contact.taxNumber,
    priceListId: contact => contact.priceListId,
    externalId: contact => contact.externalId ?? null,
  },
  texts: {type: contact => contact.type},
  numbers: {archived: contact => Number(contact.archived)},
  deviceIndexes: {by_id: '(id)'},
  upgrades: [
    contact => ({...contact, ...salesTermsOf(contact)}),
    contact => ({...contact, code: contact.code ?? null}),
  ],
});
