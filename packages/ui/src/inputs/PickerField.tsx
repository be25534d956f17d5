import type {ReactElement} from 'react';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {FieldFrame, useInputStyles, type FieldProps} from './FieldFrame';

export interface PickerFieldProps extends FieldProps {
  /** What is chosen, in words. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon = 'chevron-down',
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
        <Icon name={icon} />
      </Touchable>
    </FieldFrame>
  );
}
