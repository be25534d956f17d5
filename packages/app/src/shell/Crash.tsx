import {EmptyState} from '@erp/ui';
import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {describeFailure, useT} from '../shared';

/** In place of a screen that has thrown, so that its fault does not take the app with it. */
export function Crash({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const t = useT();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      message={t('shell.crashed')}
      detail={describeFailure(error).message}
      action={{label: t('retry'), icon: 'refresh', onPress: resetErrorBoundary}}
    />
  );
}
