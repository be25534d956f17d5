import type {OrderView} from '@erp/client';
import {
  cutToAvailable,
  discountInProportion,
  discountToRepeat,
  linesToRepeat,
  loadItems,
  toLineInput,
  withBackorders,
  ZERO,
  shipsWhole,
  type OrderAction,
  type OrderLineInput,
  type Shortage,
  type StepAlternative,
} from '@erp/domain';
import {
  ConfirmSheet,
  showToast,
  Text,
  type Action,
  type IconName,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRun, useStore} from '../../../../data';
import {useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {useArchivedQuestion} from '../../data/useArchivedQuestion';
import {useOrderStep, type CutOutcome} from '../../data/useOrderStep';
import {CancelSheet} from './CancelSheet';

export type DetailAction =
  OrderAction | StepAlternative | 'again' | 'openInvoice';

const ICONS: Record<DetailAction, IconName> = {
  confirm: 'check',
  ship: 'truck-outline',
  receive: 'tray-arrow-down',
  invoice: 'receipt-text-plus-outline',
  openInvoice: 'receipt-text-outline',
  edit: 'pencil-outline',
  editPrices: 'pencil-outline',
  pack: 'package-variant',
  receivePart: 'barcode-scan',
  sell: 'cash-register',
  shipAndInvoice: 'truck-check-outline',
  takeBack: 'keyboard-return',
  again: 'repeat',
  cancel: 'close-circle-outline',
  delete: 'trash-can-outline',
};

/** What each of an order's buttons does. Every command names the version that is on screen. */
export function useOrderActions(view: OrderView): {
  actionOf: (name: DetailAction) => Action;
  sheets: ReactElement;
} {
  const t = useT('orders');
  const run = useRun();
  const {navigate, goBack} = useAppNavigation();
  const {attempt, sheet} = useOrderStep();
  const archived = useArchivedQuestion();
  const [asking, setAsking] = useState<'cancel' | 'delete'>();
  const {records} = useStore().local;
  const [partial, setPartial] = useState<ReturnType<typeof linesToRepeat>>();
  const {order} = view;
  const {id, kind, contactId, note, version: baseVersion} = order;
  const seen = {id, baseVersion};

  async function cut(shortages: Shortage[]): Promise<CutOutcome> {
    const {lines, cuts} = cutToAvailable(order.lines, shortages);
    const shorter = await run('updateOrder', {
      ...seen,
      lines: lines.map(toLineInput),
      discountAmount: discountInProportion(
        order.discountAmount,
        order.lines,
        lines,
      ),
    });
    const whole = {
      id,
      baseVersion: shorter.version,
      lines: order.lines.map(toLineInput),
      discountAmount: order.discountAmount,
    };
    return {cuts, undo: () => run('updateOrder', whole, shorter)};
  }

  async function invoice(): Promise<void> {
    const draft = await run('createInvoice', {orderId: id, baseVersion});
    navigate('InvoiceDetail', {id: draft.id});
  }

  async function copy(lines: OrderLineInput[]): Promise<void> {
    setPartial(undefined);
    const draft = await run('createOrder', {
      kind,
      contactId,
      note,
      pricesIncludeVat: order.pricesIncludeVat,
      lines,
    });
    const discountAmount = discountToRepeat(
      await withBackorders(records, order),
      draft,
    );
    if (ZERO.lt(discountAmount))
      await run('updateOrder', {
        id: draft.id,
        baseVersion: draft.version,
        discountAmount,
      });
    navigate('OrderEditor', {id: draft.id});
    showToast({message: t('again.done')});
  }

  async function repeat(): Promise<void> {
    const parts = await withBackorders(records, order);
    const variantIds = parts.flatMap(part =>
      part.lines.flatMap(line => line.variantId ?? []),
    );
    const repeated = linesToRepeat(parts, await loadItems(records, variantIds));
    return repeated.skipped.length > 0
      ? setPartial(repeated)
      : copy(repeated.lines);
  }

  function cancel(): Promise<void> {
    setAsking(undefined);
    return attempt(override => run('cancelOrder', {...seen, ...override}), {
      step: 'cancel',
      orderId: id,
    });
  }

  function remove(): Promise<void> {
    setAsking(undefined);
    return attempt(() => run('deleteOrder', seen).then(goBack));
  }

  const handlers: Record<DetailAction, () => unknown> = {
    confirm: () =>
      archived.confirm(Object.values(view.items), () =>
        attempt(override => run('confirmOrder', {...seen, ...override}), {
          step: 'confirm',
          orderId: id,
          cut,
        }),
      ),
    ship: () =>
      attempt(override => run('shipOrder', {...seen, ...override}), {
        step: 'ship',
        orderId: id,
        going: order.lines,
      }),
    receive: () => attempt(() => run('receiveOrder', seen)),
    invoice: () => attempt(invoice),
    sell: () => navigate('Counter', {id}),
    shipAndInvoice: () =>
      attempt(
        async override => {
          const draft = await run('shipAndInvoice', {...seen, ...override});
          navigate('InvoiceDetail', {id: draft.id});
        },
        {step: 'ship', orderId: id, going: order.lines},
      ),
    takeBack: () => navigate('ReturnEditor', {orderId: id}),
    openInvoice: () => navigate('InvoiceDetail', {id: order.invoiceId ?? ''}),
    edit: () => navigate('OrderEditor', {id}),
    editPrices: () => navigate('OrderEditor', {id}),
    pack: () => navigate('OrderPacking', {id}),
    receivePart: () => navigate('OrderPacking', {id}),
    again: () => attempt(repeat),
    cancel: () => setAsking('cancel'),
    delete: () => setAsking('delete'),
  };

  const onClose = (): void => setAsking(undefined);
  return {
    actionOf: name => ({
      label: t(
        name === 'pack' && shipsWhole(order)
          ? 'actions.packWhole'
          : `actions.${name}`,
      ),
      icon: ICONS[name],
      onPress: handlers[name],
    }),
    sheets: (
      <>
        {sheet}
        {archived.sheet}
        {asking === 'cancel' && (
          <CancelSheet view={view} onConfirm={cancel} onClose={onClose} />
        )}
        {partial && (
          <ConfirmSheet
            title={t('again.withoutTitle')}
            message={t('again.without')}
            confirmLabel={t('again.rest')}
            onConfirm={() => attempt(() => copy(partial.lines))}
            onClose={() => setPartial(undefined)}
          >
            <Text variant="strong">{partial.skipped.join('\n')}</Text>
          </ConfirmSheet>
        )}
        <ConfirmSheet
          visible={asking === 'delete'}
          tone="error"
          title={t('cancel.deleteTitle')}
          message={t('cancel.deleteMessage')}
          confirmLabel={t('common:delete')}
          onConfirm={remove}
          onClose={onClose}
        />
      </>
    ),
  };
}
