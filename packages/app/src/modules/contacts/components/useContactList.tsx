import {
  contactList,
  type ContactFilter,
  type ContactSummary,
} from '@erp/client';
import {exact} from '@erp/domain';
import {useWorkspace} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useArchiveActions, type ListDefinition} from '../../lists';
import {ContactCard} from './ContactCard';
import {placeOf} from './ContactFacts';

export function useContactList(): ListDefinition<
  ContactFilter,
  ContactSummary
> {
  const t = useT('contacts');
  const word = useT('lists');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const archiving = useArchiveActions<ContactSummary>(
    'updateContact',
    row => row.contact,
  );
  return {
    query: contactList,
    defaultSort: 'name',
    idOf: ({contact}) => contact.id,
    nameOf: ({contact}) => contact.name,
    open: ({contact}) => navigate('ContactDetail', {id: contact.id}),
    cardLines: 1,
    card: (row, props) => <ContactCard {...row} {...props} />,
    columns: [
      {
        title: word('columns.name'),
        width: 170,
        kind: 'name',
        essential: true,
        sort: 'name',
        cell: ({contact}) => contact.name,
      },
      {
        title: t('fields.phone'),
        width: 135,
        cell: ({contact}) => contact.phone,
      },
      {title: t('fields.city'), width: 150, cell: row => placeOf(row.contact)},
      {
        title: t('fields.email'),
        width: 210,
        cell: ({contact}) => contact.email,
      },
      {
        title: t('fields.taxNumber'),
        width: 125,
        cell: row => row.contact.taxNumber,
      },
      {
        title: word('columns.balance'),
        width: 120,
        kind: 'figure',
        essential: true,
        sort: '-balance',
        cell: ({balance}) =>
          exact(balance).eq(0) ? null : format.money(balance),
      },
    ],
    actions: useWorkspace().may('editContacts') ? archiving : [],
  };
}
