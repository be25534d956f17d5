import {
  isLive,
  itemName,
  MARKETPLACE_NAMES,
  type Item,
  type Marketplace,
} from '@erp/domain';
import {Column, ConfirmSheet, Sheet, showToast, Text} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {withRetryToast} from '../../../data';
import {useT} from '../../../shared';
import {useItemSearch} from '../../catalog';

function Named({label, name}: {label: string; name: string}): ReactElement {
  return (
    <Column gap="none">
      <Text variant="caption">{label}</Text>
      <Text bold>{name}</Text>
    </Column>
  );
}

/** Search or scan a product, pick its variant, and confirm: the choice also reaches other orders. */
export function MappingSheet({
  marketplace,
  sold,
  onMap,
  onClose,
}: {
  marketplace: Marketplace;
  /** The marketplace's name and code for it. */
  sold: string;
  onMap: (variantId: string) => Promise<unknown>;
  onClose: () => void;
}): ReactElement {
  const t = useT('marketplaces');
  const [item, setItem] = useState<Item>();
  const search = useItemSearch(
    {label: t('mapping.search'), noProducts: t('mapping.noProducts')},
    found => isLive(found) && setItem(found),
  );
  const name = MARKETPLACE_NAMES[marketplace];

  async function map(chosen: Item): Promise<void> {
    await onMap(chosen.variant.id);
    onClose();
    showToast({
      message: t('mapping.done', {item: itemName(chosen)}),
    });
  }

  if (item) {
    return (
      <ConfirmSheet
        title={t('mapping.confirmTitle')}
        message={t('mapping.remembered', {name})}
        confirmLabel={t('mapping.confirm')}
        cancelLabel={t('common:back')}
        onConfirm={() => withRetryToast(() => map(item))}
        onClose={() => setItem(undefined)}
      >
        <Named label={name} name={sold} />
        <Named
          label={t('mapping.yours')}
          name={`${itemName(item)} · ${item.variant.sku}`}
        />
      </ConfirmSheet>
    );
  }
  return (
    <Sheet
      fill
      title={t('mapping.title')}
      subtitle={sold}
      onClose={onClose}
      header={search.field}
    >
      {search.results}
    </Sheet>
  );
}
