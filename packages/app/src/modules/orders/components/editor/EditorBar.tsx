import type {OrderEditing} from '@erp/client';
import {hasFault, itemName, type Override} from '@erp/domain';
import {ActionBar, Button, Notice, showToast} from '@erp/ui';
import {
  memo,
  useContext,
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {StyleSheet} from 'react-native';
import {
  describeFailure,
  useFormat,
  useLeaveGuard,
  useT,
} from '../../../../shared';
import {useAppNavigation, useHeader} from '../../../../shell';
import {useKeys} from '../useKeys';
import {useArchivedQuestion} from '../../data/useArchivedQuestion';
import {useOrderStep} from '../../data/useOrderStep';
import {LiveBreakdown, LiveTotal} from './LiveTotals';
import {useEditing} from './useEditing';
import {CheckoutSheet} from '../counter/CheckoutSheet';
import {CounterContext, type Tender} from '../counter/counter';
import {newId} from '../../../../data';

/** Apart from the bar, since "Saving…" comes and goes with typing. */
function EditorHeader({
  editing,
  onLeave,
}: {
  editing: OrderEditing;
  onLeave: () => unknown;
}): null {
  const t = useT('orders');
  const number = useEditing(editing, state => state.order?.number);
  const isCounter = useContext(CounterContext) !== null;
  const stored = useEditing(editing, state => state.order !== null);
  const status = useEditing(editing, ({dirty, failure}) => {
    if (failure || !editing.savesItself) return dirty && 'unsaved';
    return dirty ? 'saving' : stored && 'saved';
  });
  useHeader({
    title: isCounter
      ? t('actions.sell')
      : (number ?? t(`${editing.state.kind}.new`)),
    subtitle: status ? t(`editor.${status}`) : undefined,
    actions: [
      stored &&
        editing.savesItself && {
          icon: 'file-document-outline',
          label: t('editor.details'),
          showLabel: true,
          onPress: onLeave,
        },
    ],
  });
  return null;
}

/** The live totals, and Confirm or Sell now for a draft, or Save for any other order. */
export const EditorBar = memo(function SteadyEditorBar({
  editing,
  ref,
}: {
  editing: OrderEditing;
  /** Gets the press of its main button. */
  ref?: Ref<() => unknown>;
}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const {replace} = useAppNavigation();
  const {attempt, sheet} = useOrderStep();
  const archived = useArchivedQuestion();
  const isDraft = useEditing(editing, () => editing.savesItself);
  const isEmpty = useEditing(editing, state => state.lineIds.length === 0);
  const failure = useEditing(editing, state => state.failure);
  const atRisk = useEditing(
    editing,
    state =>
      state.entry.lines.some(hasFault) ||
      state.discountFault !== undefined ||
      (state.dirty && (!isDraft || failure !== null)),
  );
  const guard = useLeaveGuard(atRisk);
  const showOrder = (): void => replace('OrderDetail', {id: editing.id});

  const onSold = useContext(CounterContext);
  const sells = isDraft && onSold !== null;
  const [paying, setPaying] = useState(false);

  function submit(tender?: Tender): Promise<void> | void {
    const seen = editing.state;
    const {entry, items, discountFault} = seen;
    const faulty = entry.lines.find(hasFault);
    const item = items.get(faulty?.variantId ?? '');
    const message = faulty
      ? t('editor.fixLine', {name: item ? itemName(item) : faulty.description})
      : discountFault &&
        `${t('discount.name')}: ${format.wording(discountFault)}`;
    if (message) return showToast({tone: 'error', message});
    setPaying(sells && !tender);
    if (sells && !tender) return editing.flush();
    const payment = tender && {
      amount: tender.amount,
      method: tender.method,
      paymentId: newId(),
      date: format.today(),
    };
    const finish = async (override?: Override): Promise<void> => {
      await editing.finish(seen, override, payment);
      guard.release();
      if (tender) onSold?.(editing.id, tender);
      else showOrder();
    };
    const step = (): Promise<void> =>
      attempt(finish, {
        step: isDraft ? 'confirm' : 'save',
        orderId: editing.id,
        cut: shortages => editing.cut(shortages),
        ...(sells && {step: 'sell'}),
      });
    const ordered = entry.lines.map(line => items.get(line.variantId ?? ''));
    return isDraft ? archived.confirm(ordered, step) : step();
  }
  const press = (): unknown => !isEmpty && submit();
  useImperativeHandle(ref, () => press);
  useKeys({'Ctrl+Enter': press});

  return (
    <>
      <EditorHeader
        editing={editing}
        onLeave={() => editing.flush().then(showOrder)}
      />
      <ActionBar
        summary={
          <>
            {failure && (
              <Notice
                tone="error"
                title={t('editor.saveFailed')}
                message={describeFailure(failure).message}
                action={{
                  label: t('common:retry'),
                  onPress: () => editing.flush(),
                }}
              />
            )}
            <LiveBreakdown editing={editing} />
          </>
        }
      >
        <LiveTotal editing={editing} />
        <Button
          icon={sells ? undefined : 'check'}
          label={
            sells
              ? t('counter.sell')
              : t(isDraft ? 'actions.confirm' : 'common:save')
          }
          disabled={isEmpty}
          style={styles.main}
          onPress={press}
        />
      </ActionBar>
      {paying && (
        <CheckoutSheet
          editing={editing}
          onSell={submit}
          onClose={() => setPaying(false)}
        />
      )}
      {sheet}
      {archived.sheet}
      {guard.sheet}
    </>
  );
});

const styles = StyleSheet.create({main: {width: '42%', maxWidth: 260}});
