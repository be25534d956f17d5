import {readQuantity, type ReorderLine} from '@erp/domain';
import {Card, Checkbox, Column, Row, space, Text} from '@erp/ui';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {DecimalStepper, useFormat, useT} from '../../../shared';

export const ReorderLineCard = memo(function MemoReorderLineCard({
  line,
  text,
  onChange,
}: {
  line: ReorderLine;
  text: string;
  onChange: (texts: Record<string, string>) => void;
}): ReactElement {
  const t = useT('stock');
  const format = useFormat();
  const {qty, fault} = readQuantity(text, line.unit);
  const type = (next: string): void => onChange({[line.variantId]: next});
  const facts = (
    [
      ['available', line.availableQty],
      ['sold', line.soldQty],
      ['incoming', line.incomingQty],
      ['drafted', line.draftQty],
    ] as const
  )
    .filter(([fact, figure]) => fact === 'available' || figure !== '0')
    .map(([fact, figure]) =>
      t(`reorder.${fact}`, {qty: format.quantity(figure)}),
    );
  return (
    <Card testID="reorder-line" style={styles.card}>
      <Checkbox
        label={line.name}
        value={qty !== '0'}
        onChange={isOn => type(isOn ? line.qty : '0')}
      />
      <Row>
        <Column grow gap="none">
          <Text variant="caption">{facts.slice(0, 2).join(' · ')}</Text>
          <Text variant="caption">
            {[...facts.slice(2), format.money(line.unitPrice)].join(' · ')}
          </Text>
        </Column>
        <DecimalStepper
          hideLabel
          label={`${t('reorder.qty')}: ${line.name}`}
          value={text}
          error={fault && format.wording(fault)}
          style={styles.stepper}
          onChange={type}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: space.xs, paddingTop: space.sm},
  stepper: {minWidth: 148},
});
