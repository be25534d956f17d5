import type {Contact} from '@erp/domain';
import {ActionMenu, ConfirmSheet, showToast} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useCommand, useWorkspace, withRetryToast} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {OpeningBalanceSheet} from '../../balances';

/** Archives a live contact, and restores an archived one. */
export function useToggleArchived({
  id,
  name,
  version,
  archived,
}: Contact): () => Promise<void> {
  const t = useT('contacts');
  const update = useCommand('updateContact');
  return () =>
    withRetryToast(async () => {
      await update({id, baseVersion: version, archived: !archived});
      showToast({
        message: t(archived ? 'archive.restored' : 'archive.done', {name}),
      });
    });
}

export function ContactMenu({
  contact,
  visible,
  onClose,
}: {
  contact: Contact;
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const t = useT('contacts');
  const {goBack} = useAppNavigation();
  const toggleArchived = useToggleArchived(contact);
  const deleteContact = useCommand('deleteContact');
  const [asking, setAsking] = useState(false);
  const [asksOpening, setAsksOpening] = useState(false);
  const hasOpening = useWorkspace().may('administer') && !contact.walkIn;
  const accountWord = useT('balances');
  const {id, name, version, archived} = contact;

  async function remove(): Promise<void> {
    const {outcome} = await deleteContact({id, baseVersion: version});
    setAsking(false);
    showToast({message: t(`remove.${outcome}`, {name})});
    if (outcome === 'deleted') goBack();
  }

  return (
    <>
      <ActionMenu
        {...{visible, onClose}}
        title={name}
        actions={[
          hasOpening && {
            icon: 'flag-outline',
            label: accountWord('opening.title'),
            description: accountWord('opening.description'),
            onPress: () => setAsksOpening(true),
          },
          {
            icon: archived ? 'archive-arrow-up-outline' : 'archive-outline',
            label: t(archived ? 'common:restore' : 'common:archive'),
            description: archived ? undefined : t('archive.description'),
            onPress: toggleArchived,
          },
          {
            icon: 'trash-can-outline',
            tone: 'error',
            label: t('common:delete'),
            onPress: () => setAsking(true),
          },
        ]}
      />
      {asksOpening && (
        <OpeningBalanceSheet
          contact={contact}
          onClose={() => setAsksOpening(false)}
        />
      )}
      <ConfirmSheet
        visible={asking}
        tone="error"
        title={t('remove.title', {name})}
        message={t('remove.message')}
        confirmLabel={t('common:delete')}
        onConfirm={() => withRetryToast(remove)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
