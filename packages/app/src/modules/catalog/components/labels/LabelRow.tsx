import {
  fieldMessages,
  itemName,
  shelfPriceOf,
  variantLabel,
  type Item,
} from '@erp/domain';
import {Card, Column, Row, Text} from '@erp/ui';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {DecimalStepper, useFormat, useT} from '../../../../shared';

/** Empty counts as none. */
export const isCount = (typed: string): boolean => /^\d*$/.test(typed);

interface LabelRowProps {
  item: Item;
  copies: string;
  onChange(variantId: string, copies: string): void;
}

export const LabelRow = memo(
  ({item, copies, onChange}: LabelRowProps): ReactElement => {
    const t = useT('catalog');
    const format = useFormat();
    const {product, variant} = item;
    return (
      <Card testID="label-row">
        <Row>
          <Column grow gap="none">
            <Text bold numberOfLines={1}>
              {product.name}
            </Text>
            <Text variant="caption" tone="plain">
              {[variantLabel(item), format.money(shelfPriceOf(item))]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Text variant="caption">
              {variant.barcode ?? t('labels.noBarcode')}
            </Text>
          </Column>
          <DecimalStepper
            hideLabel
            label={`${t('labels.copies')}: ${itemName(item)}`}
            value={copies}
            error={
              isCount(copies)
                ? undefined
                : format.wording(fieldMessages.notWhole)
            }
            style={styles.stepper}
            onChange={next => onChange(variant.id, next)}
          />
        </Row>
      </Card>
    );
  },
);

const styles = StyleSheet.create({stepper: {width: 148}});
