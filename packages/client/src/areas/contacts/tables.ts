import {sortKey, type Change} from '@erp/domain';
import {compact, uniq} from 'es-toolkit';
import {searchText} from '../../database/search';
import {forIds} from '../../database/statements';
import type {Statement} from '../../platform';
import {changesOf, mirror, type Area} from '../area';

declare module '../../database/tables' {
  interface DeviceTables {
    contact_list: {
      key: number;
      id: string;
      /** Also `shopper`: a customer whom a marketplace's order made. */
      type: string;
      archived: number;
      sort_key: string;
      search: string;
      /** Sorts by its latest order, a shopper's by the latest direct one; null with none. */
      last_ordered: string | null;
    };
  }
}

/** New contacts count too, since the feed may bring one after its orders. */
function noteLastOrders(changes: Change[]): Statement[] {
  const ids = [
    ...changesOf('contacts', changes).map(({id, before}) => !before && id),
    ...changesOf('orders', changes).flatMap(({record, before}) =>
      record?.contactId === before?.contactId && record?.date === before?.date
        ? []
        : [record?.contactId, before?.contactId],
    ),
  ];
  return forIds(
    uniq(compact(ids)),
    list => `update contact_list set last_ordered = (
        select date || created_at from orders
        where workspace_id = '' and contact_id = contact_list.id
          and (contact_list.type <> 'shopper' or channel = 'direct')
        order by date desc, created_at desc limit 1)
      where id in ${list}`,
  );
}

export const contactsArea: Area = {
  tables: ['contact_list'],
  *follow(changes) {
    yield* mirror('contact_list', 'contacts', changes, contact => ({
      type:
        contact.externalId && contact.type === 'customer'
          ? 'shopper'
          : contact.type,
      archived: Number(contact.archived),
      sort_key: sortKey(contact.name),
      search: searchText(
        contact.name,
        contact.code,
        contact.taxNumber,
        contact.email,
        contact.phone,
        contact.phone?.replace(/\D/g, ''),
        contact.city,
      ),
    }));
    yield* noteLastOrders(changes);
  },
};
