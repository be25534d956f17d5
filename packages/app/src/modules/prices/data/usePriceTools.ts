import type {ProductFilter} from '@erp/client';
import type {MenuAction} from '@erp/ui';
import {useWorkspace} from '../../../data';
import {useT} from '../../../shared';
import {useAppNavigation} from '../../../shell';
import {useOpenRepricing} from './useOpenRepricing';

/** For the product list's menu. `filter` is what the list shows. */
export function usePriceTools(
  filter: ProductFilter,
): Array<MenuAction | false> {
  const t = useT('prices');
  const {navigate} = useAppNavigation();
  const reprice = useOpenRepricing();
  return [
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
  ];
}
