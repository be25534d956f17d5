import type {DashboardFigures} from '@erp/client';
import {Row, space} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {useFormat, useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {FigureCard, type FigureCardProps} from './FigureCard';

const ROOM_FOR_FOUR = 680;

/** The four cards. Each opens the list that adds up to it. */
export function FigureGrid({
  figures: {todaySales, todayReturned, openOrders, unpaidInvoices, lowStock},
}: {
  figures: DashboardFigures;
}): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const [room, setRoom] = useState(useWindowDimensions().width - 2 * space.md);
  const orders = t('cards.orders', format.plural(todaySales.count));
  const cards: FigureCardProps[] = [
    {
      testID: 'today-sales',
      label: t('cards.today'),
      figure: format.money(todaySales.total),
      detail: todayReturned
        ? t('cards.returned', {orders, amount: format.money(todayReturned)})
        : orders,
      icon: 'trending-up',
      tone: 'primary',
      onPress: () => navigate('Orders', {kind: 'sales', filter: 'today'}),
    },
    {
      testID: 'open-orders',
      label: t('cards.open'),
      figure: format.number(openOrders.count),
      detail: t('cards.worth', {amount: format.money(openOrders.total)}),
      icon: 'clipboard-text-clock-outline',
      tone: 'progress',
      onPress: () => navigate('Orders', {kind: 'sales', filter: 'open'}),
    },
    {
      testID: 'unpaid-invoices',
      label: t('cards.unpaid'),
      figure: format.money(unpaidInvoices.total),
      detail: t('cards.invoices', format.plural(unpaidInvoices.count)),
      icon: 'receipt-text-outline',
      tone: 'info',
      onPress: () => navigate('Invoices', {kind: 'sales', filter: 'unpaid'}),
    },
    {
      testID: 'low-stock',
      label: t('cards.low'),
      figure: format.number(lowStock),
      detail: t('cards.toReorder', {count: lowStock}),
      icon: 'package-variant',
      tone: lowStock > 0 ? 'caution' : 'success',
      onPress: () => navigate('Products', {filter: 'low'}),
    },
  ];
  const columns = room < ROOM_FOR_FOUR ? 2 : 4;
  const width = (room - (columns - 1) * space.md) / columns;
  const figures = cards.map(card => card.figure);
  return (
    <Row
      wrap
      gap="md"
      align="stretch"
      onLayout={({nativeEvent: {layout}}) => {
        // A hidden tab measures 0.
        if (layout.width > 0) setRoom(layout.width);
      }}
    >
      {cards.map(card => (
        <FigureCard
          key={card.testID}
          {...card}
          {...{width, figures, columns}}
        />
      ))}
    </Row>
  );
}
