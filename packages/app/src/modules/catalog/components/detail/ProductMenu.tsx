import {productHasPast} from '@erp/client';
import type {ProductWithVariants} from '@erp/domain';
import {ActionMenu, ConfirmSheet, showToast} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {showFailure, useLocalQuery, useRun} from '../../../../data';
import {useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {useLabels} from '../labels/useLabels';
import {useSetArchived} from './useSetArchived';

interface ProductMenuProps {
  product: ProductWithVariants;
  visible: boolean;
  onClose: () => void;
}

/** Labels, duplicate, archive or restore, and delete, each with what it will do. */
export function ProductMenu({
  product,
  ...menu
}: ProductMenuProps): ReactElement {
  const t = useT('catalog');
  const run = useRun();
  const labels = useLabels();
  const setArchived = useSetArchived();
  const {navigate, goBack} = useAppNavigation();
  const [deleting, setDeleting] = useState(false);
  const hasPast = useLocalQuery(productHasPast, product.id, {
    enabled: menu.visible || deleting,
  }).data;
  const {id, name, archived} = product;

  async function remove(): Promise<void> {
    try {
      const {outcome} = await run('deleteProduct', {id});
      showToast({message: t(`actions.${outcome}`)});
      if (outcome === 'deleted') goBack();
    } catch (error) {
      showFailure(error);
    }
    setDeleting(false);
  }

  return (
    <>
      <ActionMenu
        {...menu}
        title={name}
        actions={[
          labels.actionFor({productIds: [id]}),
          {
            icon: 'content-copy',
            label: t('actions.duplicate'),
            description: t('actions.duplicateHint'),
            onPress: () => navigate('ProductForm', {copyOf: id}),
          },
          {
            icon: archived ? 'archive-arrow-up-outline' : 'archive-outline',
            label: t(archived ? 'common:restore' : 'common:archive'),
            description: t(
              archived ? 'actions.restoreHint' : 'actions.archiveHint',
            ),
            onPress: () => setArchived(product, !archived),
          },
          {
            icon: 'trash-can-outline',
            tone: hasPast ? 'neutral' : 'error',
            label: t('common:delete'),
            description: t(
              hasPast ? 'actions.cannotDelete' : 'actions.deleteHint',
            ),
            disabled: hasPast && archived,
            onPress: () => setDeleting(true),
          },
        ]}
      />
      {labels.sheet}
      <ConfirmSheet
        visible={deleting && hasPast !== undefined}
        tone={hasPast ? 'primary' : 'error'}
        title={t(hasPast ? 'actions.archiveTitle' : 'actions.deleteTitle', {
          name,
        })}
        message={t(
          hasPast ? 'actions.archiveMessage' : 'actions.deleteMessage',
        )}
        confirmLabel={t(hasPast ? 'common:archive' : 'common:delete')}
        onClose={() => setDeleting(false)}
        onConfirm={remove}
      />
    </>
  );
}
