import type {OrderView} from '@erp/client';
import {orderEarnings} from '@erp/domain';
import {
  Badge,
  BelowFold,
  Card,
  CollapsibleSection,
  Column,
  HeaderPanel,
  Row,
  ScrollScreen,
  Text,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {useFormat, useT} from '../../../shared';
import type {ScreenProps} from '../../../shell';
import {OrderPaymentsBlock} from '../../balances';
import {MarketplaceNotices} from '../../marketplaces';
import {Earned} from '../components/Earned';
import {TotalsBlock} from '../components/TotalsBlock';
import {WithOrder} from '../components/WithOrder';
import {LinesSection} from '../components/detail/LinesSection';
import {OrderActionBar} from '../components/detail/OrderActionBar';
import {OrderLinks} from '../components/detail/OrderLinks';
import {OrderProgress} from '../components/detail/OrderProgress';
import {Timeline} from '../components/detail/Timeline';
import {useOrderBadges} from '../data/statuses';

function OrderDetail({view}: {view: OrderView}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const badges = useOrderBadges();
  const {order} = view;
  const earnings = orderEarnings(order, id => view.items[id]);
  const channel = badges.channel(order.channel);
  return (
    <ScrollScreen
      testID="order"
      footer={<OrderActionBar view={view} />}
      header={
        <HeaderPanel>
          <Row>
            <Column grow>
              <Text variant="label">
                {`${t(`${order.kind}.name`)} · ${format.date(order.date)}`}
              </Text>
            </Column>
            {view.pending && (
              <Badge icon="cloud-upload-outline" label={t('common:pending')} />
            )}
            {channel && <Badge {...channel} />}
            <Row testID="order-status">
              <Badge {...badges.status(order.status)} />
            </Row>
          </Row>
          <OrderProgress order={order} />
        </HeaderPanel>
      }
    >
      <MarketplaceNotices order={order} items={view.items} />
      <Card>
        <TotalsBlock totals={order} />
        <Earned earnings={earnings} />
        <OrderPaymentsBlock order={order} />
      </Card>
      <OrderLinks view={view} />
      <LinesSection view={view} belowCost={earnings.belowCost} />
      {order.note !== null && (
        <CollapsibleSection
          initiallyOpen
          icon="note-text-outline"
          title={t('editor.note')}
        >
          <Text selectable>{order.note}</Text>
        </CollapsibleSection>
      )}
      <BelowFold>
        <Timeline events={order.timeline} />
      </BelowFold>
    </ScrollScreen>
  );
}

export function OrderScreen({
  params,
}: ScreenProps<'OrderDetail'>): ReactElement {
  return <WithOrder id={params.id} Content={OrderDetail} />;
}
