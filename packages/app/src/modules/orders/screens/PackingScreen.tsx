import type {OrderView} from '@erp/client';
import {
  orderActions,
  orderObstacle,
  shipsWhole,
  splitShipment,
} from '@erp/domain';
import {
  ActionBar,
  Button,
  EmptyState,
  HeaderPanel,
  LoadingState,
  ProgressBar,
  Screen,
  Text,
  VirtualList,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {
  useRun,
  useUnfinished,
  useWorkspace,
  type Unfinished,
} from '../../../data';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation, useHeader, type ScreenProps} from '../../../shell';
import {ScanField} from '../components/ScanField';
import {WithOrder} from '../components/WithOrder';
import {DELIVERIES} from '../components/packing/deliveries';
import {GoodsChanged} from '../components/packing/GoodsChanged';
import {PackLine} from '../components/packing/PackLine';
import {usePacking, type PackingWork} from '../components/packing/usePacking';
import {useKeys} from '../components/useKeys';
import {useOrderStep} from '../data/useOrderStep';

function PackingList({
  view,
  work,
}: {
  view: OrderView;
  work: Unfinished<PackingWork>;
}): ReactElement {
  const t = useT('orders');
  const run = useRun();
  const {replace} = useAppNavigation();
  const {attempt, sheet} = useOrderStep();
  const packing = usePacking(view, work);
  const {order, items} = view;
  const {action, command, texts} = DELIVERIES[order.kind];
  const {picks, fullLines, canShip, outcome} = packing;

  const total = packing.lines.length;
  const partial = fullLines < total;
  const deliver = (): Promise<void> =>
    attempt(
      async override => {
        const seen = {id: order.id, baseVersion: order.version};
        await run(command, {...seen, ...override, lines: picks});
        work.keep(null);
        replace('OrderDetail', {id: order.id});
      },
      action === 'ship'
        ? {
            step: action,
            orderId: order.id,
            going: splitShipment(order, picks).going,
          }
        : undefined,
    );
  useKeys({'Ctrl+Enter': canShip && deliver});

  const progress = t(`${texts}.progress`, {done: fullLines, total});
  const meter = (
    <>
      <Text variant="label">{progress}</Text>
      <ProgressBar label={progress} value={fullLines / total} tone="success" />
    </>
  );
  return (
    <Screen>
      <HeaderPanel>
        <ScanField
          label={t('pack.search')}
          outcome={outcome}
          onScan={packing.scan}
        >
          {meter}
        </ScanField>
        {packing.changes.length > 0 && (
          <GoodsChanged
            order={order}
            changes={packing.changes}
            onAcknowledge={packing.acknowledge}
          />
        )}
      </HeaderPanel>
      <VirtualList
        items={packing.lines}
        keyOf={line => line.id}
        extraData={packing.texts}
        clearFab={false}
        empty={{message: t('detail.noLines')}}
        renderItem={line => (
          <PackLine
            line={line}
            qtyLabel={t(`${texts}.qty`)}
            item={items[line.variantId ?? '']}
            text={packing.texts[line.id] ?? '0'}
            onChange={packing.type}
          />
        )}
      />
      <ActionBar
        summary={
          <>
            {meter}
            {partial && (
              <Text variant="caption">
                {t(shipsWhole(order) ? 'pack.whole' : `${texts}.rest`)}
              </Text>
            )}
          </>
        }
      >
        <Button
          variant="outlined"
          label={t(`${texts}.all`)}
          disabled={!partial}
          onPress={packing.packAll}
        />
        <Button
          grow
          label={t(`${texts}.finish`)}
          disabled={!canShip}
          onPress={deliver}
        />
      </ActionBar>
      {sheet}
    </Screen>
  );
}

function Packing({view}: {view: OrderView}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const {role} = useWorkspace();
  const {replace} = useAppNavigation();
  const {order, contact} = view;
  const work = useUnfinished<PackingWork>(`packing ${order.id}`);
  const {action, texts} = DELIVERIES[order.kind];
  useHeader({
    title: t(`${texts}.title`),
    subtitle: [order.number, contact?.name].filter(Boolean).join(' · '),
  });
  if (orderActions(order, role).includes(action))
    return work.left === undefined ? (
      <LoadingState />
    ) : (
      <PackingList view={view} work={work} />
    );
  const obstacle = orderObstacle(order, action);
  return (
    <EmptyState
      icon="lock-outline"
      tone="neutral"
      message={
        obstacle ? format.wording(obstacle) : t('common:shell.notAllowed')
      }
      action={{
        label: t('editor.openOrder'),
        onPress: () => replace('OrderDetail', {id: order.id}),
      }}
    />
  );
}

export function PackingScreen({
  params,
}: ScreenProps<'OrderPacking'>): ReactElement {
  return <WithOrder id={params.id} Content={Packing} />;
}
