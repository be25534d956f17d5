import type {ReactElement} from 'react';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {FieldFrame, useInputStyles, type FieldProps} from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  /** What is chosen, in words. */
  text: string | undefined;
  placeholder?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerField({
  text,
  placeholder,
  disabled,
  onPress,
  ...frame
}: PickerFieldProps): ReactElement {
  const styles = useInputStyles();
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={text ? `${frame.label}: ${text}` : frame.label}
        disabled={disabled}
        onPress={onPress}
        style={[
          styles.box,
          styles.picked,
          Boolean(frame.error) && styles.invalid,
        ]}
      >
        <Text
          numberOfLines={1}
          tone={text ? 'plain' : 'muted'}
          style={styles.pickedText}
        >
          {text || placeholder}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
    </FieldFrame>
  );
}
