import type {ProductWithVariants} from '@erp/domain';
import {EmptyState, ErrorState, LoadingState} from '@erp/ui';
import type {ReactElement} from 'react';
import {useRecord} from '../../../data';
import {useT} from '../../../shared';

/** Draws its content once the product is read, and says so if it cannot be. */
export function WithProduct({
  id,
  children,
}: {
  id: string;
  children: (product: ProductWithVariants) => ReactElement;
}): ReactElement {
  const t = useT('catalog');
  const {data, error, retry} = useRecord('products', id);
  if (data) return children(data);
  if (error) return <ErrorState error={error} onRetry={retry} />;
  return data === null ? (
    <EmptyState icon="tag-off-outline" message={t('gone')} />
  ) : (
    <LoadingState />
  );
}
