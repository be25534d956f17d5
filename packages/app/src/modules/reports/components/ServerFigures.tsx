import {ErrorState, LoadingState, Notice} from '@erp/ui';
import type {ReactElement, ReactNode} from 'react';
import type {ServerData} from '../../../data';
import {useFormat, useT} from '../../../shared';

/** A report from the server: loading, failed, or its figures, which offline are the last that came. */
export function ServerFigures<Data>({
  answer: {data, error, retry, staleSince},
  children,
}: {
  answer: ServerData<Data>;
  children: (data: Data) => ReactNode;
}): ReactElement {
  const t = useT('reports');
  const format = useFormat();
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!data) return <LoadingState />;
  return (
    <>
      {staleSince ? (
        <Notice
          tone="caution"
          icon="cloud-off-outline"
          message={t('stale', {moment: format.dateTime(staleSince)})}
        />
      ) : null}
      {children(data)}
    </>
  );
}
