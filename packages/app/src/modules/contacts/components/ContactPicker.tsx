import {contactList, type ContactSummary} from '@erp/client';
import type {Contact} from '@erp/domain';
import {
  Button,
  SearchField,
  Sheet,
  useIsWide,
  useRecordHeight,
  VirtualList,
} from '@erp/ui';
import {clamp} from 'es-toolkit';
import {useRef, useState, type ReactElement} from 'react';
import type {FlatList, TextInputKeyPressEvent} from 'react-native';
import {
  usePagedQuery,
  useStore,
  useWorkspace,
  withRetryToast,
} from '../../../data';
import {useT} from '../../../shared';
import {ContactCard} from './ContactCard';
import {QuickContactSheet} from './QuickContactSheet';

interface ContactPickerProps {
  visible?: boolean;
  type: 'customer' | 'supplier';
  /** Does not offer to add one, as in a filter. */
  existingOnly?: boolean;
  /** The caller closes the sheet. */
  onPick: (contact: Contact) => void;
  onClose: () => void;
}

const STEPS: Partial<Record<string, number>> = {ArrowDown: 1, ArrowUp: -1};

/** Live contacts, most recently ordered first. ↑ and ↓ choose; Enter picks, or adds the typed name if nobody matches. */
export function ContactPicker({
  visible = true,
  ...picker
}: ContactPickerProps): ReactElement | null {
  return visible ? <OpenPicker {...picker} /> : null;
}

function OpenPicker({
  type,
  existingOnly,
  onPick,
  onClose,
}: ContactPickerProps): ReactElement {
  const t = useT('contacts');
  const store = useStore();
  const mayCreate = useWorkspace().may('editContacts') && !existingOnly;
  const wide = useIsWide();
  const height = useRecordHeight(1);
  const rows = useRef<FlatList<ContactSummary>>(null);
  const [search, setSearch] = useState('');
  const [cursor, setCursor] = useState(0);
  const [creating, setCreating] = useState(false);
  const filter = {type, search, recentFirst: true, withoutShoppers: true};
  const list = usePagedQuery(contactList, filter);
  const name = search.trim();

  function move(event: TextInputKeyPressEvent): void {
    const step = STEPS[event.nativeEvent.key];
    if (!step || !list.items?.length) return;
    event.preventDefault();
    const index = clamp(cursor + step, 0, list.items.length - 1);
    setCursor(index);
    rows.current?.scrollToIndex({index, viewPosition: 0.5, animated: false});
  }

  // Asks afresh, because a fast typist's Enter comes before the list has caught up.
  async function pickTyped(typed: string): Promise<void> {
    const place = {search: typed, offset: cursor, limit: 1};
    const [row] = await store.read(contactList, {...filter, ...place});
    if (row) onPick(row.contact);
    else setCreating(mayCreate);
  }

  return (
    <Sheet
      fill
      title={t(`${type}.choose`)}
      onClose={onClose}
      header={
        <SearchField
          // On a phone the keyboard would hide the recent ones.
          autoFocus={wide}
          label={t(`${type}.search`)}
          value={search}
          onChangeText={typed => {
            setSearch(typed);
            setCursor(0);
          }}
          onKeyPress={move}
          onSubmit={typed => withRetryToast(() => pickTyped(typed))}
        />
      }
      footer={
        mayCreate && (
          <Button
            grow
            variant="outlined"
            icon="plus"
            label={t(`${type}.create`)}
            onPress={() => setCreating(true)}
          />
        )
      }
    >
      <VirtualList
        {...list}
        ref={rows}
        clearFab={false}
        keyOf={row => row.contact.id}
        itemHeight={height}
        extraData={cursor}
        empty={{
          icon: 'account-search-outline',
          message: name ? t('noneNamed', {name}) : t(`${type}.empty`),
        }}
        renderItem={(row, index) => (
          <ContactCard
            {...row}
            height={height}
            selected={index === cursor && (wide || cursor > 0)}
            onPick={onPick}
          />
        )}
      />
      {creating && (
        <QuickContactSheet
          {...{type, name}}
          onCreated={onPick}
          onClose={() => setCreating(false)}
        />
      )}
    </Sheet>
  );
}
