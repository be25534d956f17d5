import {recentServices, type OrderEditing} from '@erp/client';
import {codeKey, isGoods, MOST_LINES, ZERO, type Service} from '@erp/domain';
import {
  Button,
  Card,
  Checkbox,
  Chip,
  Column,
  Icon,
  Row,
  space,
  Text,
} from '@erp/ui';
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
export function OrderTerms({editing}: Props): ReactElement {
  const t = useT('orders');
  const [open, setOpen] = useState<keyof typeof SHEETS>();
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
  const OpenSheet = open && SHEETS[open];
  return (
    <>
      {hasDiscount && (
        <DiscountCard
          editing={editing}
          onPress={() => setOpen('orderDiscount')}
        />
      )}
      <Row wrap gap="none" style={styles.chips}>
        {hasRoom &&
          recent.data?.map(service => (
            <RecentService key={service.description} {...{editing, service}} />
          ))}
      </Row>
      <Row wrap gap="none" justify="space-between">
        <Button
          variant="text"
          compact
          icon="truck-plus-outline"
          label={t('service.add')}
          disabled={!hasRoom}
          onPress={() => setOpen('service')}
        />
        {hasGoods && (
          <Button
            variant="text"
            compact
            icon="sale-outline"
            label={t('editor.discountAll')}
            onPress={() => setOpen('lineDiscount')}
          />
        )}
        {hasGoods && !hasDiscount && (
          <Button
            variant="text"
            compact
            icon="tag-minus-outline"
            label={t('discount.name')}
            onPress={() => setOpen('orderDiscount')}
          />
        )}
        <Checkbox
          label={t('editor.withVat')}
          value={pricing.pricesIncludeVat}
          onChange={withVat => editing.quote(withVat)}
        />
      </Row>
      {OpenSheet && (
        <OpenSheet editing={editing} onClose={() => setOpen(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.xs, paddingHorizontal: space.md},
  chips: {columnGap: space.xs},
});
