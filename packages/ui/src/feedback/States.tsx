import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {IconName} from '../basics/Icon';
import {IconTile} from '../basics/IconTile';
import {Text} from '../basics/Text';
import {Button} from '../buttons/Button';
import {space} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';
import {useLabels} from '../theme/UiProvider';
import {useIsSlow} from './useIsSlow';

export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

export interface EmptyStateProps {
  /** One line that says what to do next. */
  message: string;
  detail?: string;
  icon?: IconName;
  tone?: Tone;
  /** Leave it out for roles that may not take it. */
  action?: Action | false;
  secondaryAction?: Action | false;
}

export function EmptyState({
  message,
  detail,
  icon = 'tray',
  tone,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Text align="center" style={styles.message}>
        {message}
      </Text>
      {detail ? (
        <Text variant="caption" align="center" style={styles.message}>
          {detail}
        </Text>
      ) : null}
      {action && <Button {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const {solid} = usePalette().tones.primary;
  const isSlow = useIsSlow(true);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={useLabels().loading}
      style={[styles.state, styles.loading]}
    >
      {isSlow && <ActivityIndicator aria-hidden size="large" color={solid} />}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error?: Error | string;
  onRetry?: () => unknown;
}): ReactElement {
  const labels = useLabels();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      message={labels.loadFailed}
      detail={typeof error === 'string' ? error : error?.message}
      action={
        onRetry && {label: labels.retry, icon: 'refresh', onPress: onRetry}
      }
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  // Keeps the spinner's room.
  loading: {minHeight: 36 + 2 * space.xl},
  message: {maxWidth: 340},
});
