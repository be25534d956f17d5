import type {ProductWithVariants} from '@erp/domain';
import type {ReactElement} from 'react';
import {useRecord} from '../../../data';
import {NoRecord, useT} from '../../../shared';

/** Draws its content once the product is read, and says so if it cannot be. */
export function WithProduct({
  id,
  children,
}: {
  id: string;
  children: (product: ProductWithVariants) => ReactElement;
}): ReactElement {
  const t = useT('catalog');
  const record = useRecord('products', id);
  return record.data ? (
    children(record.data)
  ) : (
    <NoRecord record={record} missing={t('gone')} />
  );
}
