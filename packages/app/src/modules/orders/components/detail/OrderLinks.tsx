import type {OrderView} from '@erp/client';
import type {Order} from '@erp/domain';
import {Badge, Card, IconButton, ListRow, Row, space} from '@erp/ui';
import type {ReactElement} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {useOrderBadges} from '../../data/statuses';
import {OrderLink, ReturnLinks} from './ReturnLinks';

/** The customer or supplier, then the records that came of the order. */
export function OrderLinks({view}: {view: OrderView}): ReactElement {
  const t = useT('orders');
  const returns = useT('returns');
  const badges = useOrderBadges();
  const {navigate} = useAppNavigation();
  const {order, contact, invoice, backorder, origin} = view;
  const phone = contact?.phone;
  const orderRow = (other: Order, subtitle: string): ReactElement => (
    <ListRow
      icon="call-split"
      tone={badges.status(other.status).tone}
      title={other.number ?? t('unnumbered')}
      subtitle={subtitle}
      trailing={<Badge {...badges.status(other.status)} />}
      onPress={() => navigate('OrderDetail', {id: other.id})}
    />
  );
  return (
    <Card style={styles.card}>
      {contact && (
        <Row>
          <ListRow
            style={styles.contact}
            icon={order.kind === 'sales' ? 'account-outline' : 'factory'}
            title={contact.name}
            subtitle={
              [contact.address, contact.district, contact.city]
                .filter(Boolean)
                .join(', ') || t(`${order.kind}.contact`)
            }
            onPress={() => navigate('ContactDetail', {id: contact.id})}
          />
          {phone ? (
            <IconButton
              icon="phone-outline"
              variant="outlined"
              tone="primary"
              label={t('detail.call', {name: contact.name})}
              onPress={() =>
                Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`)
              }
            />
          ) : null}
        </Row>
      )}
      {invoice && (
        <ListRow
          icon="receipt-text-outline"
          tone="success"
          title={invoice.number ?? t('detail.invoiceDraft')}
          subtitle={t('detail.invoice')}
          onPress={() => navigate('InvoiceDetail', {id: invoice.id})}
        />
      )}
      {invoice && <ReturnLinks invoice={invoice} />}
      {order.exchangeOf && (
        <OrderLink id={order.exchangeOf} subtitle={returns('exchange.of')} />
      )}
      {order.sharesDepositWith?.map(id => (
        <OrderLink key={id} id={id} subtitle={returns('exchange.order')} />
      ))}
      {backorder && orderRow(backorder, t('detail.backorder'))}
      {origin && orderRow(origin, t('detail.backorderOf'))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: space.sm, paddingHorizontal: space.md},
  contact: {flex: 1},
});
