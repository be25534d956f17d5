import {
  productList,
  type ProductFilter,
  type ProductSummary,
} from '@erp/client';
import {Column, Row, Text} from '@erp/ui';
import {useWorkspace} from '../../../../data';
import {useFormat, useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {
  useArchiveActions,
  type BulkAction,
  type ListDefinition,
} from '../../../lists';
import {useOpenRepricing} from '../../../prices';
import type {Labels} from '../labels/useLabels';
import {thumbnailOf} from '../photos/Photo';
import {useListedPrice} from '../useListedPrice';
import {ProductCard, useProductBadges} from '../ProductCard';

export function useProductList(
  labels: Labels,
): ListDefinition<ProductFilter, ProductSummary> {
  const t = useT('catalog');
  const word = useT('lists');
  const format = useFormat();
  const listedPrice = useListedPrice();
  const {navigate} = useAppNavigation();
  const badgesOf = useProductBadges();
  const archiving = useArchiveActions<ProductSummary>(
    'updateProduct',
    row => row.product,
  );
  const reprice = useOpenRepricing();
  const repricing: BulkAction<ProductSummary> = {
    label: useT('prices')('reprice.short'),
    icon: 'percent-outline',
    appliesTo: ({product}) => !product.archived,
    together: rows => reprice({productIds: rows.map(row => row.product.id)}),
  };
  const labelling: BulkAction<ProductSummary> = {
    ...labels.look,
    appliesTo: ({product}) => !product.archived,
    together: async rows =>
      labels.actionFor({productIds: rows.map(row => row.product.id)}).onPress(),
  };
  return {
    query: productList,
    defaultSort: 'name',
    idOf: ({product}) => product.id,
    nameOf: ({product}) => product.name,
    open: ({product}) => navigate('ProductDetail', {id: product.id}),
    cardLines: 2,
    card: (summary, props) => <ProductCard summary={summary} {...props} />,
    columns: [
      {
        title: word('columns.name'),
        width: 150,
        kind: 'name',
        essential: true,
        sort: 'name',
        cell: ({product}) =>
          product.photos.length === 0 ? (
            product.name
          ) : (
            <Row grow>
              {thumbnailOf(product, 26)}
              <Column grow>
                <Text variant="label" tone="plain" numberOfLines={1}>
                  {product.name}
                </Text>
              </Column>
            </Row>
          ),
      },
      {title: t('fields.sku'), width: 120, cell: ({product}) => product.sku},
      {
        title: word('columns.stock'),
        width: 220,
        essential: true,
        sort: 'stock',
        cell: row => Object.values(badgesOf(row)),
      },
      {
        title: word('columns.price'),
        width: 180,
        kind: 'figure',
        sort: 'price',
        cell: listedPrice,
      },
      {
        title: word('columns.variants'),
        width: 90,
        kind: 'figure',
        cell: row => format.number(row.variantCount),
      },
    ],
    actions: useWorkspace().may('editProducts')
      ? [repricing, labelling, ...archiving]
      : [],
  };
}
