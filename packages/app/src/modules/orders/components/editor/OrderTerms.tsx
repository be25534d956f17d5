import {recentServices, type OrderEditing} from '@erp/client';
import {codeKey, isGoods, MOST_LINES, ZERO, type Service} from '@erp/domain';
import {
  ActionMenu,
  Button,
  Card,
  Chip,
  Column,
  Flow,
  Icon,
  Row,
  space,
  steady,
  Text,
  useIsWide,
  type Action,
} from '@erp/ui';
import {compact} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useLocalQuery} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {DiscountSheet} from './DiscountSheet';
import {OrderDiscountSheet} from './OrderDiscountSheet';
import {ServiceSheet} from './ServiceSheet';
import {useEditing, usePricing} from './useEditing';

interface Props {
  editing: OrderEditing;
}

function RecentService({
  editing,
  service,
}: Props & {service: Service}): ReactElement | null {
  const {money} = useFormat();
  const key = codeKey(service.description);
  const isOnOrder = useEditing(editing, ({entry}) =>
    entry.lines.some(
      ({description}) => description && codeKey(description) === key,
    ),
  );
  return isOnOrder ? null : (
    <Chip
      icon="plus"
      label={service.description}
      count={money(service.unitPrice)}
      onPress={() => editing.putService(service)}
    />
  );
}

function DiscountCard({
  editing,
  onPress,
}: Props & {onPress: () => void}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const amount = useEditing(editing, ({entry}) => entry.discountAmount);
  const percent = useEditing(editing, ({entry}) => entry.discountPct);
  const fault = useEditing(editing, state => state.discountFault);
  return (
    <Card testID="order-discount" style={styles.card} onPress={onPress}>
      <Row>
        <Column grow>
          <Text variant="strong">
            {t('discount.name')}
            {percent ? ` (${format.percent(Number(percent))})` : ''}
          </Text>
        </Column>
        <Text variant="strong" tone={fault && 'error'}>
          {format.money(`-${amount}`)}
        </Text>
        <Icon name="pencil-outline" />
      </Row>
      {fault && (
        <Text role="alert" variant="caption" tone="error">
          {format.wording(fault)}
        </Text>
      )}
    </Card>
  );
}

const SHEETS = {
  service: ServiceSheet,
  orderDiscount: OrderDiscountSheet,
  lineDiscount: DiscountSheet,
};

/** What follows the lines: services, discounts, and whether prices include VAT. */
export const OrderTerms = steady(function SteadyOrderTerms({
  editing,
}: Props): ReactElement {
  const t = useT('orders');
  const [open, setOpen] = useState<keyof typeof SHEETS>();
  const [choosing, setChoosing] = useState(false);
  const wide = useIsWide();
  const pricing = usePricing(editing);
  const hasGoods = useEditing(editing, ({entry}) => entry.lines.some(isGoods));
  const hasRoom = useEditing(
    editing,
    state => state.lineIds.length < MOST_LINES,
  );
  const hasDiscount = useEditing(editing, ({entry}) =>
    ZERO.lt(entry.discountAmount),
  );
  const recent = useLocalQuery(recentServices, {
    ...pricing,
    exceptId: editing.id,
  });
  const {pricesIncludeVat} = pricing;
  const rarer = compact<Action | false>([
    hasGoods &&
      !hasDiscount && {
        icon: 'tag-minus-outline',
        label: t('discount.name'),
        onPress: () => setOpen('orderDiscount'),
      },
    hasRoom && {
      icon: 'truck-plus-outline',
      label: t('service.add'),
      onPress: () => setOpen('service'),
    },
    {
      icon: 'swap-horizontal',
      label: t(pricesIncludeVat ? 'editor.withoutVat' : 'editor.withVat'),
      onPress: () => editing.quote(!pricesIncludeVat),
    },
  ]);
  const OpenSheet = open && SHEETS[open];
  return (
    <>
      {hasDiscount && (
        <DiscountCard
          editing={editing}
          onPress={() => setOpen('orderDiscount')}
        />
      )}
      <Flow>
        {hasRoom &&
          recent.data?.map(service => (
            <RecentService key={service.description} {...{editing, service}} />
          ))}
      </Flow>
      <Row wrap gap="none" justify="flex-end">
        {hasGoods && (
          <Button
            variant="text"
            compact
            icon="sale-outline"
            label={t('editor.discountAll')}
            onPress={() => setOpen('lineDiscount')}
          />
        )}
        {wide ? (
          rarer.map(action => (
            <Button key={action.icon} variant="text" compact {...action} />
          ))
        ) : (
          <Button
            variant="text"
            compact
            icon="plus"
            label={t('editor.more')}
            onPress={() => setChoosing(true)}
          />
        )}
      </Row>
      <ActionMenu
        visible={choosing}
        title={t('editor.moreTitle')}
        actions={rarer}
        onClose={() => setChoosing(false)}
      />
      {OpenSheet && (
        <OpenSheet editing={editing} onClose={() => setOpen(undefined)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  card: {gap: space.xs, paddingHorizontal: space.md},
});
