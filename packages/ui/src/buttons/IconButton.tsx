import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {Touchable, type TouchableProps} from '../basics/Touchable';
import {radius, size} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';
import {steadyControl} from '../basics/steady';
import {edge, ground} from '../theme/sharedStyle';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'ref'> {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  variant?: 'plain' | 'outlined' | 'filled';
  tone?: Tone;
  /** As high as a main button, to stand beside one. */
  large?: boolean;
}

/** On Paper's ripple. Every header and order line has several, and Paper's own is slower (`npm run bench controls`). */
export const IconButton = steadyControl(function SteadyIconButton({
  icon,
  label,
  variant = 'plain',
  tone = 'neutral',
  large,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const colors = usePalette().tones[tone];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[
        styles.button,
        large && styles.large,
        variant !== 'plain' && [styles.edged, edge(colors.solid)],
        variant === 'filled' && ground(colors.fill),
        style,
      ]}
    >
      <Icon
        name={icon}
        size={24}
        color={variant === 'filled' ? colors.onFill : colors.text}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  edged: {borderWidth: 2},
  large: {width: size.button, height: size.button},
});
