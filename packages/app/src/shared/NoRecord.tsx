import {EmptyState, ErrorState, LoadingState} from '@erp/ui';
import type {ReactElement} from 'react';
import type {Loaded} from '../data';

/** In place of a record that is loading, could not be read, or does not exist. */
export function NoRecord({
  record: {data, error, retry},
  missing,
}: {
  record: Pick<Loaded<unknown>, 'data' | 'error'> & {retry?: () => unknown};
  missing: string;
}): ReactElement {
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return data === null ? (
    <EmptyState icon="file-hidden" tone="neutral" message={missing} />
  ) : (
    <LoadingState />
  );
}
