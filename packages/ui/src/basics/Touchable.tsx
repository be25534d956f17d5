import type {ReactElement, ReactNode, Ref} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import {countInput} from './inputCount';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress?: () => unknown;
  /** Disabled without fading, as for too short a time to show it. */
  resting?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

interface WebKeyEvent {
  key: string;
  preventDefault(): void;
}

/** The base of everything tappable: shows hover, press and disabled states, and works from the keyboard. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  disabled,
  resting,
  ...rest
}: TouchableProps): ReactElement {
  function press(): void {
    countInput();
    onPress?.();
  }
  // react-native-web lets Space press buttons only; checkboxes, radios and switches need it too.
  const spaceKey = role !== 'button' && {
    onKeyDown: (event: WebKeyEvent): void => {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      press();
    },
  };
  return (
    <Pressable
      {...spaceKey}
      {...rest}
      role={role}
      disabled={disabled || resting}
      onPress={press}
      style={({pressed, hovered}: {pressed: boolean; hovered?: boolean}) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  hovered: {opacity: 0.92},
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});
