import {
  contactBalance,
  invoiceList,
  orderList,
  type OrderSummary,
} from '@erp/client';
import type {Contact, Invoice} from '@erp/domain';
import {Notice, Screen, SegmentedControl, VirtualList} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {
  useIsPending,
  useLocalQuery,
  usePagedQuery,
  useRecord,
  useWorkspace,
} from '../../../data';
import {NoRecord, useT} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';
import {InvoiceCard} from '../../invoices';
import {OrderCard} from '../../orders';
import {BalanceCard} from '../components/BalanceCard';
import {ContactFacts} from '../components/ContactFacts';
import {ContactMenu, useToggleArchived} from '../components/ContactMenu';
import {NewOrderBar} from '../components/NewOrderBar';

const HISTORIES = ['orders', 'invoices'] as const;

function ContactView({contact}: {contact: Contact}): ReactElement {
  const t = useT('contacts');
  const {navigate} = useAppNavigation();
  const mayEdit = useWorkspace().may('editContacts');
  const toggleArchived = useToggleArchived(contact);
  const [menuOpen, setMenuOpen] = useState(false);
  const [shown, setShown] = useState<(typeof HISTORIES)[number]>('orders');
  const own = {contactId: contact.id};
  const balance = useLocalQuery(contactBalance, contact.id).data;
  const history = {
    orders: usePagedQuery(orderList, own),
    invoices: usePagedQuery(invoiceList, own),
  }[shown];

  const type = t(`kinds.${contact.type}`);
  const isPending = useIsPending(contact.id);
  useHeader({
    title: contact.name,
    subtitle: isPending ? `${type} · ${t('common:pending')}` : type,
    actions: [
      mayEdit && {
        icon: 'pencil-outline',
        label: t('common:edit'),
        onPress: () => navigate('ContactForm', {id: contact.id}),
      },
      mayEdit && {
        icon: 'dots-vertical',
        label: t('common:more'),
        onPress: () => setMenuOpen(true),
      },
    ],
  });

  return (
    <Screen>
      <VirtualList<OrderSummary | Invoice>
        {...history}
        clearFab={false}
        keyOf={row => ('order' in row ? row.order : row).id}
        renderItem={row =>
          'order' in row ? (
            <OrderCard {...row} contactName={undefined} />
          ) : (
            <InvoiceCard invoice={row} withoutParty />
          )
        }
        empty={{
          icon:
            shown === 'orders'
              ? 'clipboard-text-outline'
              : 'receipt-text-outline',
          tone: 'neutral',
          message: t(`history.none.${shown}`),
        }}
        header={
          <>
            {contact.archived && (
              <Notice
                tone="neutral"
                icon="archive-outline"
                message={t('archive.notice')}
                action={
                  mayEdit && {
                    label: t('common:restore'),
                    onPress: toggleArchived,
                  }
                }
              />
            )}
            <BalanceCard balance={balance} />
            <ContactFacts contact={contact} />
            <SegmentedControl
              label={t('history.label')}
              options={HISTORIES.map(value => ({
                value,
                label: t(`history.${value}`),
              }))}
              value={shown}
              onChange={setShown}
            />
          </>
        }
      />
      <NewOrderBar contact={contact} />
      <ContactMenu
        contact={contact}
        visible={menuOpen}
        onClose={() => setMenuOpen(false)}
      />
    </Screen>
  );
}

export function ContactScreen({
  params,
}: ScreenProps<'ContactDetail'>): ReactElement {
  const t = useT('contacts');
  const record = useRecord('contacts', params.id);
  return record.data ? (
    <ContactView contact={record.data} />
  ) : (
    <NoRecord record={record} missing={t('missing')} />
  );
}
