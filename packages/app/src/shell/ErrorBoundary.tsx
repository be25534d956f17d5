import {EmptyState} from '@erp/ui';
import {Component, type ReactElement, type ReactNode} from 'react';
import {useT} from '../shared';

function Crash({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactElement {
  const t = useT();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      message={t('shell.crashed')}
      detail={error.message}
      action={{label: t('retry'), icon: 'refresh', onPress: onRetry}}
    />
  );
}

/** Keeps a fault in one screen from taking the app with it. */
export class ErrorBoundary extends Component<
  {children: ReactNode},
  {error?: Error}
> {
  override state: {error?: Error} = {};

  static getDerivedStateFromError(error: Error): {error: Error} {
    return {error};
  }

  override render(): ReactNode {
    const {error} = this.state;
    return error ? (
      <Crash error={error} onRetry={() => this.setState({error: undefined})} />
    ) : (
      this.props.children
    );
  }
}
