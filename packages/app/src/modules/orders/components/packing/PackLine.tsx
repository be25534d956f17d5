import {itemName, readPacked, type Item, type OrderLine} from '@erp/domain';
import {
  Card,
  Column,
  Icon,
  Row,
  size,
  space,
  Text,
  Touchable,
  useIsWide,
} from '@erp/ui';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {DecimalStepper, useFormat, useT} from '../../../../shared';
import {thumbnailOf, useUnits} from '../../../catalog';

/** A longer name, or one with a photo, takes a phone's whole width, with its count below. */
const LONG_NAME = 40;

export const PackLine = memo(function MemoPackLine({
  line,
  item,
  text,
  qtyLabel,
  onChange,
}: {
  line: OrderLine;
  item: Item | undefined;
  text: string;
  qtyLabel: string;
  onChange: (line: OrderLine, text: string) => void;
}): ReactElement {
  const t = useT('orders');
  const format = useFormat();
  const wide = useIsWide();
  const units = useUnits();
  const name = item ? itemName(item) : (line.description ?? '');
  const {qty, isFull: full, fault} = readPacked(line, text, item?.product.unit);
  const error = fault && format.wording(fault);
  const photo = item && thumbnailOf(item.product, 52, item.variant.options);
  const begun = qty === '0' ? 'neutral' : 'progress';
  return (
    <Card
      testID="pack-line"
      tone={error ? 'error' : full ? 'success' : begun}
      style={styles.card}
    >
      <Row wrap justify="flex-end">
        <Touchable
          role="checkbox"
          aria-checked={full}
          aria-label={name}
          style={[
            styles.check,
            !wide && (photo || name.length > LONG_NAME) && styles.above,
          ]}
          onPress={() => onChange(line, full ? '0' : line.qty)}
        >
          <Icon
            name={full ? 'checkbox-marked' : 'checkbox-blank-outline'}
            tone={full ? 'success' : 'muted'}
            size={26}
          />
          {photo}
          <Column grow gap="none">
            <Text bold>{name}</Text>
            <Text variant="caption">
              {t('pack.ordered', {
                qty: units.measure(line.qty, item?.product.unit),
              })}
            </Text>
          </Column>
        </Touchable>
        <DecimalStepper
          hideLabel
          label={`${qtyLabel}: ${name}`}
          value={text}
          max={line.qty}
          style={styles.stepper}
          onChange={next => onChange(line, next)}
        />
      </Row>
      {error && (
        <Text role="alert" variant="caption" tone="error">
          {error}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {paddingLeft: space.lg, paddingRight: space.md},
  check: {
    flexGrow: 1,
    width: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
  },
  above: {width: '100%'},
  stepper: {minWidth: 148},
});
