import type {Instant, Integration, ListingRow} from '@erp/domain';
import {ActionMenu} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {withRetryToast} from '../../../../data';
import {useT} from '../../../../shared';
import {useAppNavigation} from '../../../../shell';
import {useIntegrationCalls} from '../../data/useIntegrationCalls';
import {MappingSheet} from '../MappingSheet';
import {CreateProductsSheet} from './CreateProductsSheet';

/** What can be done with one listing. */
export function useListingMenu(
  integration: Integration,
  asOf: Instant | null | undefined,
): {open(row: ListingRow): void; sheets: ReactElement | undefined} {
  const t = useT('marketplaces');
  const {navigate} = useAppNavigation();
  const {onListings} = useIntegrationCalls();
  const [row, setRow] = useState<ListingRow>();
  const [sheet, setSheet] = useState<'menu' | 'link' | 'create'>();
  const close = (): void => setSheet(undefined);
  const productId = row?.productId;
  return {
    open(opened) {
      setRow(opened);
      setSheet('menu');
    },
    sheets: row && (
      <>
        <ActionMenu
          visible={sheet === 'menu'}
          title={row.name}
          onClose={close}
          actions={[
            {
              icon: 'link-variant',
              label: t(productId ? 'listings.relink' : 'listings.link'),
              onPress: () => setSheet('link'),
            },
            productId
              ? {
                  icon: 'tag-outline',
                  label: t('listings.openProduct'),
                  onPress: () => navigate('ProductDetail', {id: productId}),
                }
              : {
                  icon: 'tag-plus-outline',
                  label: t('listings.createOne'),
                  onPress: () => setSheet('create'),
                },
            row.state === 'waiting' && {
              icon: 'upload-outline',
              label: t('listings.sendOne', {qty: row.sellableQty}),
              onPress: () =>
                withRetryToast(() =>
                  onListings(integration, 'send', {
                    keys: [row.key],
                    asOf: asOf ?? undefined,
                  }),
                ),
            },
          ]}
        />
        {sheet === 'link' && (
          <MappingSheet
            marketplace={integration.marketplace}
            sold={`${row.name} · ${row.sku ?? row.key}`}
            onMap={variantId =>
              onListings(integration, 'link', {key: row.key, variantId})
            }
            onClose={close}
          />
        )}
        {sheet === 'create' && (
          <CreateProductsSheet
            integration={integration}
            listingKey={row.key}
            onClose={close}
          />
        )}
      </>
    ),
  };
}
