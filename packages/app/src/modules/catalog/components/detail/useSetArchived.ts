import type {ProductWithVariants} from '@erp/domain';
import {showToast} from '@erp/ui';
import {showFailure, useRun} from '../../../../data';
import {useT} from '../../../../shared';

/** A function that archives or restores a product, and offers to take that back. */
export function useSetArchived(): (
  product: Pick<ProductWithVariants, 'id' | 'version'>,
  archived: boolean,
) => Promise<void> {
  const t = useT('catalog');
  const run = useRun();
  return async function setArchived({id, version}, archived) {
    try {
      const saved = await run('updateProduct', {
        id,
        baseVersion: version,
        archived,
      });
      showToast({
        message: t(archived ? 'actions.archived' : 'actions.restored'),
        action: archived
          ? {label: t('common:undo'), onPress: () => setArchived(saved, false)}
          : undefined,
      });
    } catch (error) {
      showFailure(error);
    }
  };
}
