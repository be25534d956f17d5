import {ErrorState, LoadingState} from '@erp/ui';
import type {ReactElement} from 'react';
import type {Loaded} from '../../../data';

/** Draws the server's answer, or why there is none yet. */
export function Answered<Data>({
  answer: {data, error, retry},
  children,
}: {
  answer: Loaded<Data>;
  children: (data: Data) => ReactElement;
}): ReactElement {
  if (data !== undefined) return children(data);
  return error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <LoadingState />
  );
}
