import type {OrderToPack} from '@erp/client';
import {
  awaitsLabel,
  checkStateOf,
  dispatchProblemOf,
  dispatchStageOf,
  type LabelReadiness,
} from '@erp/domain';
import {Button, ListRow, Sheet} from '@erp/ui';
import {useState, type ReactNode} from 'react';
import {
  useIsOnline,
  usePrint,
  useRun,
  useStore,
  useWorkspace,
} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useSendsEInvoices} from '../../e-invoice';
import type {BulkAction} from '../../lists';
import {WAIT_SECONDS} from '../../marketplaces';
import type {Checking} from './useParcelChecks';
import {nameOf} from './wording';

type RunAction = BulkAction<OrderToPack>;

const idsOf = (rows: OrderToPack[]): string[] =>
  rows.map(({order}) => order.id);

export function useRunActions({checks, progress}: Checking): {
  actions: RunAction[];
  sheet: ReactNode;
} {
  const t = useT('morningRun');
  const word = useT('orders');
  const format = useFormat();
  const store = useStore();
  const run = useRun();
  const {may} = useWorkspace();
  const invoices = useIsOnline() && may('salesInvoices');
  const sendEInvoice = useSendsEInvoices();
  const [unlabelled, setUnlabelled] = useState<
    Array<{title: string; subtitle: string}>
  >([]);
  const close = (): void => setUnlabelled([]);

  const printFile = usePrint();
  const print = (path: string, ids: string[]): Promise<void> =>
    printFile(path, undefined, {body: {ids}});

  async function printLabels(rows: OrderToPack[]): Promise<void> {
    const body = {ids: idsOf(rows), waitSeconds: WAIT_SECONDS};
    const {ready, left} = await store.online(remote =>
      remote.call<LabelReadiness>('POST', '/orders/start-packing', {body}),
    );
    if (ready.length > 0) await print('/orders/cargo-labels', ready);
    setUnlabelled(
      rows.flatMap(row => {
        const reason = left.find(({id}) => id === row.order.id)?.reason;
        return reason
          ? {title: nameOf(row), subtitle: format.wording(reason)}
          : [];
      }),
    );
  }

  const isUnchecked = ({order}: OrderToPack): boolean =>
    progress !== null &&
    order.status === 'confirmed' &&
    checkStateOf(order, checks) !== 'checked';
  const hasStepLeft = ({order, invoice}: OrderToPack): boolean =>
    invoices
      ? dispatchStageOf(order) !== 'writeBack' || invoice !== undefined
      : order.status === 'confirmed';
  const send: RunAction = {
    label: invoices ? t('actions.dispatch') : word('actions.ship'),
    icon: 'truck-outline',
    appliesTo: row => !isUnchecked(row) && hasStepLeft(row),
    whyNot(row) {
      const problem = dispatchProblemOf(row.order, row.invoice);
      if (problem) return format.wording(problem);
      return isUnchecked(row) ? t('check.notChecked') : undefined;
    },
    each({order}) {
      const seen = {id: order.id, baseVersion: order.version};
      return invoices
        ? run('dispatchOrder', {...seen, sendEInvoice})
        : run('shipOrder', seen);
    },
  };
  const pickList: RunAction = {
    label: t('actions.pickList'),
    icon: 'clipboard-list-outline',
    appliesTo: ({order}) => order.status === 'confirmed',
    together: rows => print('/orders/pick-list', idsOf(rows)),
  };
  const labels: RunAction = {
    label: t('actions.labels'),
    icon: 'barcode',
    appliesTo: ({order}) => awaitsLabel(order),
    together: printLabels,
  };

  return {
    actions: may('salesOrders') ? [send, pickList, labels] : [pickList],
    sheet: unlabelled.length > 0 && (
      <Sheet
        title={t('unlabelled', {count: unlabelled.length})}
        onClose={close}
        footer={<Button grow label={t('common:done')} onPress={close} />}
      >
        {unlabelled.map((row, at) => (
          <ListRow key={at} {...row} />
        ))}
      </Sheet>
    ),
  };
}
