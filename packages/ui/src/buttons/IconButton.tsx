import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton as PaperIconButton} from 'react-native-paper';
import {paperIcon, type IconName} from '../basics/Icon';
import {counted} from '../basics/inputCount';
import {RIPPLE, type TouchableProps} from '../basics/Touchable';
import {radius, size} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'ref'> {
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
  onPress,
  ...rest
}: IconButtonProps): ReactElement {
  const colors = usePalette().tones[tone];
  return (
    <PaperIconButton
      hitSlop={0}
      {...rest}
      aria-label={label}
      icon={paperIcon(icon)}
      iconColor={variant === 'filled' ? colors.onFill : colors.text}
      containerColor={variant === 'filled' ? colors.fill : 'transparent'}
      rippleColor={RIPPLE}
      onPress={counted(onPress)}
      style={[
        styles.button,
        large && styles.large,
        variant !== 'plain' && [styles.edged, {borderColor: colors.solid}],
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    margin: 0,
    borderRadius: radius.control,
  },
  edged: {borderWidth: 2},
  large: {width: size.button, height: size.button},
});
