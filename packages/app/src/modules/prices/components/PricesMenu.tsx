import type {ProductFilter} from '@erp/client';
import {ActionMenu} from '@erp/ui';
import type {ReactElement} from 'react';
import {useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useOpenRepricing} from '../data/useOpenRepricing';

/** For the product list. `filter` is what it shows. */
export function PricesMenu({
  filter,
  ...menu
}: {
  filter: ProductFilter;
  visible: boolean;
  onClose(): void;
}): ReactElement {
  const t = useT('prices');
  const {navigate} = useAppNavigation();
  const reprice = useOpenRepricing();
  return (
    <ActionMenu
      {...menu}
      title={t('titles.prices')}
      actions={[
        useWorkspace().may('editProducts') && {
          icon: 'percent-outline',
          label: t('titles.reprice'),
          description: t(
            Object.values(filter).some(Boolean)
              ? 'reprice.filtered'
              : 'reprice.allProducts',
          ),
          onPress: () => reprice({filter}),
        },
        {
          icon: 'tag-multiple-outline',
          label: t('titles.lists'),
          description: t('lists.about'),
          onPress: () => navigate('PriceLists'),
        },
      ]}
    />
  );
}
