import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Button} from '../buttons/Button';
import {iconOfTone} from '../feedback/Notice';
import type {Action} from '../feedback/States';
import {radius, size, space} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {makeStyles, usePalette} from '../theme/theme';

interface ToastOptions {
  message: string;
  tone?: Tone;
  /** Such as Retry or Undo. */
  action?: Action;
}

const BRIEF_MS = 2500;
const LONG_MS = 7000;

let latest: {options: ToastOptions; until: number} | undefined;

function present(): void {
  const left = (latest?.until ?? 0) - performance.now();
  if (latest && left > 0)
    Toast.show({type: 'message', props: latest.options, visibilityTime: left});
}

export function showToast(options: ToastOptions): void {
  const isLong = options.action || options.tone === 'error';
  latest = {options, until: performance.now() + (isLong ? LONG_MS : BRIEF_MS)};
  present();
}

export function hideToast(): void {
  latest = undefined;
  Toast.hide();
}

function ToastCard({
  message,
  tone = 'success',
  action,
}: ToastOptions): ReactElement {
  const styles = useStyles();
  const {solid, tint} = usePalette().tones[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[
        styles.toast,
        {borderColor: solid, backgroundColor: tint},
        !action && styles.passive,
      ]}
    >
      <Icon name={iconOfTone(tone)} tone={tone} />
      <Text variant="label" tone="plain" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          compact
          variant="text"
          tone={tone}
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const config: ToastConfig = {
  message: ({isVisible, props}: ToastConfigParams<ToastOptions>) =>
    isVisible ? <ToastCard {...props} /> : null,
};

/** Draws toasts. The app has one, and so has each sheet, since a sheet covers the app's. */
export function ToastHost(): ReactElement {
  // A toast outlives the sheet that showed it: the host underneath takes it over.
  useEffect(() => () => void setTimeout(present), []);
  return (
    <Toast config={config} topOffset={useSafeAreaInsets().top + space.xs} />
  );
}

const useStyles = makeStyles(palette => ({
  // Narrow enough to leave the header's buttons free on a phone.
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target + space.xs,
    maxWidth: 480,
    marginHorizontal: size.target + space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderWidth: 2,
    borderRadius: radius.panel,
    boxShadow: `0 4px 14px ${palette.shadow}`,
  },
  passive: {pointerEvents: 'none'},
  message: {flexShrink: 1, paddingVertical: space.sm, paddingRight: space.sm},
}));
