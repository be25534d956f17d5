import {kindOf} from '../core';
import type {Contact} from './contact';

export const contacts = kindOf<Contact>()({
  route: '/contacts',
  onDevices: true,
  keys: {
    taxNumber: contact => contact.taxNumber,
    externalId: contact => contact.externalId ?? null,
  },
  texts: {type: contact => contact.type},
  numbers: {archived: contact => Number(contact.archived)},
  deviceIndexes: {by_id: '(id)'},
});
