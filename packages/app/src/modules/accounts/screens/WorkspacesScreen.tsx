import {Button, Notice, RecordCard, ScrollScreen, Text} from '@erp/ui';
import {noop} from 'es-toolkit';
import {useEffect, useRef, type ReactElement} from 'react';
import {useSession, withRetryToast} from '../../../data';
import {FORM_WIDTH, useT} from '../../../shared';
import {useAppNavigation, useHeader} from '../../../shell';
import {LeftBehindNotices} from '../../sync';
import {useSignOut} from '../components/useSignOut';
import {CreateWorkspaceForm} from './CreateWorkspaceScreen';

/** The picker. Someone who belongs to no workspace gets the form that creates one. */
export function WorkspacesScreen(): ReactElement {
  const t = useT('accounts');
  const {navigate} = useAppNavigation();
  const {
    stage,
    user,
    store,
    workspaces,
    removedFrom,
    loadWorkspaces,
    chooseWorkspace,
  } = useSession();
  const {signOut, sheet} = useSignOut();
  const opening = useRef(false);
  const openId = store?.access.get().workspace.id;

  // Offline, the list as last heard will do.
  useEffect(() => void loadWorkspaces().catch(noop), [loadWorkspaces]);

  useHeader({
    title: workspaces.length === 0 ? t('titles.createWorkspace') : undefined,
    subtitle: user?.email,
    actions: [
      stage === 'user' && {
        icon: 'logout',
        label: t('signOut.action'),
        onPress: signOut,
      },
    ],
  });

  async function open(id: string): Promise<void> {
    if (id === openId) return navigate('Dashboard');
    if (opening.current) return;
    opening.current = true;
    await withRetryToast(() => chooseWorkspace(id));
    opening.current = false;
  }

  const removal = (
    <>
      {removedFrom !== null && (
        <Notice
          tone="caution"
          message={t('workspaces.removed', {name: removedFrom})}
        />
      )}
      <LeftBehindNotices />
    </>
  );
  const join = (
    <>
      <Button
        variant="text"
        icon="ticket-confirmation-outline"
        label={t('workspaces.join')}
        onPress={() => navigate('Join')}
      />
      {sheet}
    </>
  );
  if (workspaces.length === 0)
    return <CreateWorkspaceForm above={removal} below={join} />;
  return (
    <ScrollScreen
      maxWidth={FORM_WIDTH}
      onRefresh={() => withRetryToast(loadWorkspaces)}
    >
      {removal}
      <Text tone="muted">{t('workspaces.choose')}</Text>
      {workspaces.map(({id, name, role, currency}) => (
        <RecordCard
          key={id}
          tone="primary"
          title={name}
          lines={[
            {
              icon: 'account-outline',
              text: `${t(`roles.${role}`)} · ${currency}`,
            },
          ]}
          badges={[
            id === openId && {label: t('workspaces.current'), tone: 'primary'},
          ]}
          onPress={() => void open(id)}
        />
      ))}
      <Button
        variant="outlined"
        icon="plus"
        label={t('titles.createWorkspace')}
        onPress={() => navigate('CreateWorkspace')}
      />
      {join}
    </ScrollScreen>
  );
}
