import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {Touchable, type TouchableProps} from '../basics/Touchable';
import {radius, size} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  variant?: 'plain' | 'outlined' | 'filled';
  tone?: Tone;
  /** As high as a main button, to stand beside one. */
  large?: boolean;
}

export function IconButton({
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
        variant !== 'plain' && {borderColor: colors.solid},
        variant === 'filled' && {backgroundColor: colors.fill},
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
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  large: {width: size.button, height: size.button},
});
