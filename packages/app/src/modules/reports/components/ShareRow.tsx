import {exact, type Decimal} from '@erp/domain';
import {
  Column,
  Icon,
  KeyValue,
  ProgressBar,
  size,
  space,
  Text,
  Touchable,
  type Tone,
} from '@erp/ui';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormat} from '../../../shared';

interface ShareRowProps {
  label: string;
  amount: Decimal;
  whole: Decimal;
  tone: Tone;
  note?: string | false;
  testID: string;
  onPress?: () => void;
}

/** An amount, over a bar that shows its share of the whole. */
export function ShareRow({
  label,
  amount,
  whole,
  tone,
  note,
  testID,
  onPress,
}: ShareRowProps): ReactElement {
  const share = exact(whole).gt(0) ? exact(amount).div(whole).toNumber() : 0;
  const figures = (
    <Column gap="xs" grow={!!onPress} testID={testID}>
      <KeyValue label={label} value={useFormat().money(amount)} />
      <ProgressBar label={label} value={share} tone={tone} />
      {note ? (
        <Text variant="caption" align="right">
          {note}
        </Text>
      ) : null}
    </Column>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.link}>
      {figures}
      <Icon name="chevron-right" />
    </Touchable>
  ) : (
    figures
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: size.target,
  },
});
