import {sortKey} from '@erp/domain';
import {searchIndexOn, searchText} from '../../database/search';
import {mirror, type Area} from '../area';

declare module '../../database/tables' {
  interface DeviceTables {
    contact_list: {
      key: number;
      id: string;
      type: string;
      archived: number;
      sort_key: string;
      search: string;
    };
  }
}

export const contactsArea: Area = {
  schema: [
    'create index contacts_by_id on contacts (id)',
    `create table contact_list (key integer primary key, id text not null unique,
      type text, archived integer, sort_key text, search text)`,
    'create index contact_list_by_name on contact_list (archived, sort_key, id, type, search)',
    ...searchIndexOn('contact_list'),
  ],
  tables: ['contact_list'],
  follow: changes =>
    mirror('contact_list', 'contacts', changes, contact => ({
      type: contact.type,
      archived: Number(contact.archived),
      sort_key: sortKey(contact.name),
      search: searchText(
        contact.name,
        contact.taxNumber,
        contact.email,
        contact.phone?.replace(/\D/g, ''),
        contact.city,
      ),
    })),
};
