import {OrderEditing} from '@erp/client';
import {editReach, mayOrder} from '@erp/domain';
import {EmptyState, Screen, ScrollScreen} from '@erp/ui';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {Keyboard} from 'react-native';
import {useWorkspace, useStore} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation, type ScreenProps} from '../../../shell';
import {ContactPicker} from '../../contacts';
import {NoOrder} from '../components/WithOrder';
import {EditorBar} from '../components/editor/EditorBar';
import {EditorBody} from '../components/editor/EditorBody';
import {LateChangesNotice} from '../components/editor/LateChangesNotice';
import {LineList} from '../components/editor/LineList';
import {RepricingOffer} from '../components/editor/RepricingOffer';
import {useEditing} from '../components/editor/useEditing';
import {useSaveOnLeaving} from '../components/editor/useSaveOnLeaving';

function OpenEditor({editing}: {editing: OrderEditing}): ReactElement {
  const t = useT('orders');
  const {role} = useWorkspace();
  const {replace} = useAppNavigation();
  const {kind} = editing.state;
  const reach = useEditing(editing, ({order}) => editReach(order, kind, role));
  const hasContact = useEditing(editing, ({entry}) => entry.contactId !== null);
  const [choosing, setChoosing] = useState(!hasContact);
  const chooseContact = useCallback(() => setChoosing(true), []);

  if (!reach) {
    const permitted = mayOrder(role, kind);
    return (
      <ScrollScreen>
        <LateChangesNotice editing={editing} />
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          message={t(permitted ? 'editor.locked' : 'common:shell.notAllowed')}
          action={
            editing.state.order !== null && {
              label: t('editor.openOrder'),
              onPress: () => replace('OrderDetail', {id: editing.id}),
            }
          }
        />
      </ScrollScreen>
    );
  }
  return (
    <>
      {reach === 'editPrices' ? (
        <Screen>
          <LineList
            goodsMoved
            editing={editing}
            onChooseContact={chooseContact}
            onLineDone={Keyboard.dismiss}
          />
          <EditorBar editing={editing} />
        </Screen>
      ) : hasContact ? (
        <EditorBody
          editing={editing}
          choosingContact={choosing}
          onChooseContact={chooseContact}
        />
      ) : (
        <EmptyState
          icon="account-search-outline"
          message={t(`${kind}.contactFirst`)}
          action={{label: t(`${kind}.chooseContact`), onPress: chooseContact}}
        />
      )}
      <RepricingOffer editing={editing} />
      <ContactPicker
        visible={choosing}
        type={kind === 'sales' ? 'customer' : 'supplier'}
        onClose={() => setChoosing(false)}
        onPick={contact => {
          editing.describe({contactId: contact.id});
          setChoosing(false);
        }}
      />
    </>
  );
}

export function OrderEditorScreen({
  params,
}: ScreenProps<'OrderEditor'>): ReactElement {
  const store = useStore();
  const format = useFormat();
  const {setParams} = useAppNavigation();
  const {workspace} = useWorkspace();
  const kind = params.kind === 'purchase' ? 'purchase' : 'sales';
  const begin = (): OrderEditing =>
    new OrderEditing(store, {
      ...params,
      kind,
      pricesIncludeVat: kind === 'sales' && workspace.pricesIncludeVat,
      today: format.today(),
    });
  const [editing, setEditing] = useState(begin);
  if (params.id && params.id !== editing.id) setEditing(begin());
  const phase = useEditing(editing, state => state.phase);
  const failure = useEditing(editing, state => state.failure);
  const stored = useEditing(editing, state => state.order !== null);

  useEffect(() => editing.watch(), [editing]);
  useSaveOnLeaving(editing);
  // With its id in the URL, a reload opens the same draft.
  useEffect(() => {
    if (stored && !params.id)
      setParams<'OrderEditor'>({
        id: editing.id,
        kind: undefined,
        contactId: undefined,
      });
  }, [stored, params.id, editing, setParams]);

  if (phase === 'open')
    return <OpenEditor key={editing.id} editing={editing} />;
  return <NoOrder isGone={phase === 'gone'} error={failure} />;
}
