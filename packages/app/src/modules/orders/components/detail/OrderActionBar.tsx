import type {OrderView} from '@erp/client';
import {
  bringsGoods,
  mayRepeat,
  mayReturn,
  orderActions,
  orderPapers,
  stepAlternatives,
  type OrderPaper,
  type Role,
} from '@erp/domain';
import {
  ActionBar,
  ActionMenu,
  Button,
  IconButton,
  Text,
  type MenuAction,
} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useWorkspace} from '../../../../data';
import {useT} from '../../../../shared';
import {useAppNavigation, useHeader} from '../../../../shell';
import {useLabels} from '../../../catalog';
import {useKeys} from '../useKeys';
import {useOrderActions, type DetailAction} from './useOrderActions';

/** Everything that this role can do with the order now. */
function offered(
  {order, contact, invoice}: OrderView,
  role: Role,
): DetailAction[] {
  const actions: DetailAction[] = orderActions(order, role);
  return [
    ...actions.filter(name => name !== 'confirm' || order.lines.length > 0),
    ...stepAlternatives(order, role),
    ...(mayReturn(order, invoice, role) ? (['takeBack'] as const) : []),
    ...(order.invoiceId ? (['openInvoice'] as const) : []),
    ...(mayRepeat(order, contact, role) ? (['again'] as const) : []),
  ];
}

const NEXT_STEPS: DetailAction[] = [
  'confirm',
  'ship',
  'receive',
  'invoice',
  'openInvoice',
];
const BESIDE: DetailAction[] = ['pack', 'receivePart', 'edit', 'takeBack'];

/** The next step under the thumb, and the rest in a menu. It also sets the screen's header. */
export function OrderActionBar({view}: {view: OrderView}): ReactElement {
  const t = useT('orders');
  const {navigate} = useAppNavigation();
  const {actionOf, sheets} = useOrderActions(view);
  const labels = useLabels();
  const [menuOpen, setMenuOpen] = useState(false);
  const [awaited, setAwaited] = useState<string>();
  const {order, pending} = view;
  const names = offered(view, useWorkspace().role);
  const firstOf = (wanted: DetailAction[]): DetailAction | undefined =>
    wanted.find(name => names.includes(name));
  const next = firstOf(NEXT_STEPS);
  const beside = firstOf(BESIDE);
  const edit = firstOf(['edit', 'editPrices']);
  const title = order.number ?? t('titles.orderDetail');

  const entry = (
    name: DetailAction | undefined,
    look?: Partial<MenuAction>,
  ): MenuAction | false =>
    name !== undefined && names.includes(name) && {...actionOf(name), ...look};
  const paper = (kind: OrderPaper): MenuAction => ({
    label: t(`actions.${kind}`),
    icon: 'file-pdf-box',
    // The server draws it, so it would lack what is still in the queue.
    disabled: pending,
    description: pending ? t('actions.notSent') : undefined,
    onPress: () =>
      navigate(
        'Document',
        kind === 'deliveryNote'
          ? {
              path: `/orders/${order.id}/delivery-note`,
              name: `${title}-${t('actions.deliveryFile')}`,
            }
          : {path: `/orders/${order.id}/pdf`, name: title},
      ),
  });
  const menu = [
    entry(edit),
    entry('sell'),
    entry('again', {description: t('actions.againHint')}),
    ...orderPapers(order).map(paper),
    bringsGoods(order) && labels.actionFor({orderId: order.id}),
    entry('cancel', {tone: 'error'}),
    entry('delete', {tone: 'error'}),
  ];

  const step = next && actionOf(next);
  const stepKey = `${order.id} ${next}`;
  const awaitsEnter = awaited === stepKey;
  function takeStep(): void {
    setAwaited(undefined);
    step?.onPress();
  }
  useKeys(
    {
      // The first press may have taken a step already, so the second only offers this one.
      'Ctrl+Enter': isSecondPress =>
        isSecondPress ? setAwaited(stepKey) : takeStep(),
      Enter: awaitsEnter && takeStep,
    },
    () => setAwaited(undefined),
  );
  const more = menu.some(Boolean) && {
    icon: 'dots-horizontal' as const,
    label: t('common:more'),
    onPress: () => setMenuOpen(true),
  };
  const hasBar = Boolean(next ?? beside);
  useHeader({title, actions: [!hasBar && more]});
  return (
    <>
      {hasBar && (
        <ActionBar
          summary={
            <>
              {names.includes('shipAndInvoice') && (
                <Button
                  compact
                  variant="text"
                  {...actionOf('shipAndInvoice')}
                />
              )}
              {awaitsEnter && step && (
                <Text role="status" variant="label" align="right">
                  {t('actions.pressEnter', {step: step.label})}
                </Text>
              )}
            </>
          }
        >
          {more && <IconButton large variant="outlined" {...more} />}
          {beside && (
            <Button
              grow={!next}
              variant="outlined"
              {...actionOf(beside)}
              icon={undefined}
            />
          )}
          {next && <Button grow {...actionOf(next)} />}
        </ActionBar>
      )}
      <ActionMenu
        visible={menuOpen}
        title={title}
        actions={menu}
        onClose={() => setMenuOpen(false)}
      />
      {sheets}
      {labels.sheet}
    </>
  );
}
