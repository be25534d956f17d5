import type {OrderView} from '@erp/client';
import {
  cutToAvailable,
  linesToRepeat,
  toLineInput,
  type OrderAction,
  type Shortage,
} from '@erp/domain';
import {ConfirmSheet, showToast, type Action, type IconName} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRun} from '../../../../data';
import {useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {useOrderStep} from '../../data/useOrderStep';
import {CancelSheet} from './CancelSheet';

export type DetailAction = OrderAction | 'pack' | 'again' | 'openInvoice';

const ICONS: Record<DetailAction, IconName> = {
  confirm: 'check',
  ship: 'truck-outline',
  receive: 'tray-arrow-down',
  invoice: 'receipt-text-plus-outline',
  openInvoice: 'receipt-text-outline',
  edit: 'pencil-outline',
  editPrices: 'pencil-outline',
  pack: 'package-variant',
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
  const [asking, setAsking] = useState<'cancel' | 'delete'>();
  const {order, items} = view;
  const {id, kind, contactId, version: baseVersion} = order;
  const seen = {id, baseVersion};

  const cut = (shortages: Shortage[]): Promise<unknown> =>
    run('updateOrder', {
      ...seen,
      lines: cutToAvailable(order.lines, shortages).map(toLineInput),
    });

  async function invoice(): Promise<void> {
    const draft = await run('createInvoice', {orderId: id, baseVersion});
    navigate('InvoiceDetail', {id: draft.id});
  }

  async function repeat(): Promise<void> {
    const lines = linesToRepeat(order, new Map(Object.entries(items)));
    const copy = await run('createOrder', {kind, contactId, lines});
    const count = order.lines.length - lines.length;
    navigate('OrderEditor', {id: copy.id});
    showToast(
      count > 0
        ? {tone: 'caution', message: t('again.skipped', {count})}
        : {message: t('again.done')},
    );
  }

  function cancel(): Promise<void> {
    setAsking(undefined);
    return attempt(override => run('cancelOrder', {...seen, override}), {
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
      attempt(override => run('confirmOrder', {...seen, override}), {
        step: 'confirm',
        orderId: id,
        cut,
      }),
    ship: () =>
      attempt(override => run('shipOrder', {...seen, override}), {
        step: 'ship',
        orderId: id,
      }),
    receive: () => attempt(() => run('receiveOrder', seen)),
    invoice: () => attempt(invoice),
    openInvoice: () => navigate('InvoiceDetail', {id: order.invoiceId ?? ''}),
    edit: () => navigate('OrderEditor', {id}),
    editPrices: () => navigate('OrderEditor', {id}),
    pack: () => navigate('OrderPacking', {id}),
    again: () => attempt(repeat),
    cancel: () => setAsking('cancel'),
    delete: () => setAsking('delete'),
  };

  const onClose = (): void => setAsking(undefined);
  return {
    actionOf: name => ({
      label: t(`actions.${name}`),
      icon: ICONS[name],
      onPress: handlers[name],
    }),
    sheets: (
      <>
        {sheet}
        {asking === 'cancel' && (
          <CancelSheet view={view} onConfirm={cancel} onClose={onClose} />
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
