import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../basics/Icon';
import {Column} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';
import {Button} from '../buttons/Button';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';
import type {Action} from './States';

const toneIcons: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  caution: 'alert-outline',
  error: 'alert-circle-outline',
  progress: 'clock-outline',
};

export const iconOfTone = (tone: Tone): IconName =>
  toneIcons[tone] ?? 'information-outline';

interface MessageProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

/** A message inside a screen or a sheet. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  children,
  testID,
}: MessageProps & {
  title?: string;
  action?: Action | false;
  children?: ReactNode;
}): ReactElement {
  return (
    <View
      testID={testID}
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.notice, {backgroundColor: usePalette().tones[tone].tint}]}
    >
      <Icon name={icon ?? iconOfTone(tone)} size={20} tone={tone} />
      <Column grow gap="xs">
        {title ? (
          <Text variant="label" tone={tone} bold>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" tone="plain">
          {message}
        </Text>
        {children}
        {action && (
          <Button
            compact
            variant="outlined"
            tone={tone}
            style={styles.action}
            {...action}
          />
        )}
      </Column>
    </View>
  );
}

/** The thin strip under the header, for a state of the whole app. */
export function Band({
  message,
  tone = 'caution',
  icon,
  onPress,
  testID,
}: MessageProps & {onPress?: () => void}): ReactElement {
  const {fill, onFill} = usePalette().tones[tone];
  const Box = onPress ? Touchable : View;
  return (
    <View role="status" testID={testID} style={{backgroundColor: fill}}>
      <Box hitSlop={6} onPress={onPress} style={styles.band}>
        <Icon name={icon ?? iconOfTone(tone)} size={16} color={onFill} />
        <Text variant="label" style={[styles.bandText, {color: onFill}]}>
          {message}
        </Text>
        {onPress && <Icon name="chevron-right" size={18} color={onFill} />}
      </Box>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.panel,
  },
  action: {alignSelf: 'flex-start', marginTop: space.xs},
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 32,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
  },
  bandText: {flexShrink: 1},
});
