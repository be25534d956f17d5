import type {ReactElement} from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {radius, size, space} from '../theme/metrics';
import {mainActionColor, ON_MAIN_ACTION, type Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';
import {useDoubleTapGuard} from './useDoubleTapGuard';
import {useSinglePress} from './useSinglePress';
import {steadyControl} from '../basics/steady';
import {edge, ground} from '../theme/sharedStyle';
import {useIsSlow} from '../feedback/useIsSlow';

export interface ButtonProps {
  label: string;
  /** Return a promise, and the button is busy until it settles. */
  onPress: () => unknown;
  /** `filled` for a screen's main action, `outlined` beside it, `text` for the rest. */
  variant?: 'filled' | 'outlined' | 'text';
  tone?: Tone;
  icon?: IconName;
  compact?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** On Paper's ripple. Its button takes four times as long (`npm run bench controls`), and cuts a long label short. */
export const Button = steadyControl(function SteadyButton({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  compact,
  grow,
  busy,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const colors = usePalette().tones[tone];
  const {resting, act} = useDoubleTapGuard(label, onPress);
  const {press, working} = useSinglePress(act);
  const waiting = busy || working;
  const isSlow = useIsSlow(working);
  const isMain = variant === 'filled' && !compact;
  const color = isMain ? ON_MAIN_ACTION : colors.text;
  return (
    <Touchable
      {...rest}
      resting={resting}
      aria-busy={waiting}
      onPress={waiting ? undefined : press}
      style={[
        styles.button,
        (compact || variant === 'text') && styles.compact,
        variant !== 'text' && !isMain && edge(colors.solid),
        variant === 'filled' &&
          ground(isMain ? mainActionColor(tone) : colors.tint),
        grow && styles.grow,
        style,
      ]}
    >
      {busy || isSlow ? (
        <ActivityIndicator aria-hidden size={20} color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={compact ? 'label' : 'strong'}
        bold
        align="center"
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  compact: {minHeight: size.target, paddingHorizontal: space.md, gap: 6},
  grow: {flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm},
  label: {flexShrink: 1},
});
