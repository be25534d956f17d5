import type {KeyboardEvent, ReactElement, ReactNode, Ref} from 'react';
import {
  Platform,
  StyleSheet,
  type View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {counted} from './inputCount';

export interface TouchableProps extends ViewProps {
  onPress?: () => unknown;
  onLongPress?: () => unknown;
  disabled?: boolean;
  /** Disabled without fading, as for too short a time to show it. */
  resting?: boolean;
  children?: ReactNode;
  ref?: Ref<View>;
}

/** A grey that shows on light, dark and solid grounds. */
export const RIPPLE = '#9292A640';

/** The base of everything tappable: Paper's ripple, which also works from the keyboard. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  disabled,
  resting,
  children,
  ...rest
}: TouchableProps): ReactElement {
  const press = counted(onPress);
  // react-native-web lets Space press buttons only; checkboxes, radios and switches need it too.
  const spaceKey = role !== 'button' && {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      press();
    },
  };
  return (
    <TouchableRipple
      borderless
      rippleColor={RIPPLE}
      {...spaceKey}
      {...rest}
      role={role}
      disabled={disabled || resting}
      onPress={press}
      style={[styles.instant, style, disabled && styles.disabled]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // Paper fades a new background in, which makes a choice look late.
  instant: Platform.select({
    web: {transition: 'none'} as ViewStyle,
    default: {},
  }),
  disabled: {opacity: 0.45},
});
