import type {Contact} from '@erp/domain';
import {Notice, Screen, SegmentedControl, VirtualList} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useIsPending, useRecord, useWorkspace} from '../../../data';
import {NoRecord, useT, useText} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';
import {AccountCard} from '../../balances';
import {ContactFacts} from '../components/ContactFacts';
import {ContactMenu, useToggleArchived} from '../components/ContactMenu';
import {NewOrderBar} from '../components/NewOrderBar';
import {
  useContactHistories,
  useHistoryRows,
  type ContactHistory,
} from '../data/history';

function ContactView({contact}: {contact: Contact}): ReactElement {
  const t = useT('contacts');
  const text = useText();
  const {navigate} = useAppNavigation();
  const mayEdit = useWorkspace().may('editContacts');
  const toggleArchived = useToggleArchived(contact);
  const [menuOpen, setMenuOpen] = useState(false);
  const histories = useContactHistories();
  const [place, setPlace] = useState(0);
  const shown = histories[place] as ContactHistory;
  const rows = useHistoryRows(shown, contact.id);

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
      <VirtualList
        {...rows}
        clearFab={false}
        keyOf={({history, row}) => history.keyOf(row)}
        renderItem={({history, row}) => history.renderRow(row)}
        empty={{
          icon: shown.empty.icon,
          tone: 'neutral',
          message: text(shown.empty.message),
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
            <AccountCard contact={contact} />
            <ContactFacts contact={contact} />
            <SegmentedControl
              label={t('history.label')}
              options={histories.map(({label}, value) => ({
                value,
                label: text(label),
              }))}
              value={place}
              onChange={setPlace}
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
