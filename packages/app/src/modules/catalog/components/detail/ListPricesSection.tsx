import {listPricesOfProduct} from '@erp/client';
import {ListRow, Section} from '@erp/ui';
import type {ReactElement} from 'react';
import {useLocalQuery} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {priceRange} from '../priceRange';

/** Nothing for a product that no list prices. */
export function ListPricesSection({
  productId,
}: {
  productId: string;
}): ReactElement | null {
  const t = useT('prices');
  const format = useFormat();
  const {navigate} = useAppNavigation();
  const {data = []} = useLocalQuery(listPricesOfProduct, productId);
  if (data.length === 0) return null;
  return (
    <Section title={t('titles.lists')} icon="tag-multiple-outline">
      {data.map(({list, prices}) => (
        <ListRow
          key={list.id}
          title={list.name}
          subtitle={[
            t(list.pricesIncludeVat ? 'withVat' : 'withoutVat'),
            ...(prices.every(each => each.variantId)
              ? [t('table.variants', {count: prices.length})]
              : []),
          ].join(' · ')}
          value={priceRange(
            format,
            prices.map(each => each.price),
          )}
          onPress={() => navigate('PriceList', {id: list.id})}
        />
      ))}
    </Section>
  );
}
