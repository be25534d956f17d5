import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {figureWidth} from '../basics/figures';
import {Row} from '../basics/Stack';
import {IconButton} from '../buttons/IconButton';
import {size, space} from '../theme/metrics';
import {useLabels} from '../theme/UiProvider';
import {FieldFrame} from './FieldFrame';
import {TextField, type TextFieldProps} from './TextField';

const FONT_SIZE = 18;

export interface QuantityStepperProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText'
> {
  value: string;
  onChangeText: (text: string) => void;
  /** − and +. The caller does the sum, since only it knows how to read the text exactly. */
  onStep: (step: 1 | -1) => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
}

export function QuantityStepper({
  onStep,
  canDecrease = true,
  canIncrease = true,
  label,
  hideLabel,
  error,
  hint,
  grow,
  style,
  ...input
}: QuantityStepperProps): ReactElement {
  const labels = useLabels();
  // From a keyboard the figure is typed, so Tab skips the buttons.
  const button = {variant: 'filled', tone: 'primary', tabIndex: -1} as const;
  const width = Math.max(
    size.target,
    figureWidth(input.value, FONT_SIZE) + space.md,
  );
  return (
    <FieldFrame {...{label, hideLabel, error, hint, grow, style}}>
      <Row gap="xs">
        <IconButton
          {...button}
          icon="minus"
          label={`${labels.decrease}: ${label}`}
          disabled={input.readOnly || !canDecrease}
          onPress={() => onStep(-1)}
        />
        <TextField
          hideLabel
          selectTextOnFocus
          inputMode="decimal"
          aria-invalid={Boolean(error)}
          {...input}
          label={label}
          style={[styles.field, {width}]}
          inputStyle={styles.figure}
        />
        <IconButton
          {...button}
          icon="plus"
          label={`${labels.increase}: ${label}`}
          disabled={input.readOnly || !canIncrease}
          onPress={() => onStep(1)}
        />
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {flexGrow: 1, flexShrink: 1},
  figure: {
    paddingHorizontal: 4,
    textAlign: 'center',
    fontSize: FONT_SIZE,
    fontWeight: '700',
  },
});
