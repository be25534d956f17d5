import {
  restoreChoices,
  variantEdit,
  itemName,
  type Item,
  type ProductWithVariants,
} from '@erp/domain';
import {ChoiceField, ConfirmSheet, Notice} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRecord, useRun} from '../../../data';
import {describeFailure, useT} from '../../../shared';

interface RestoreItemSheetProps {
  item: Item;
  onRestored?: (item: Item) => void;
  onClose: () => void;
}

/** The variant's values may have left the product, so it is given one of each option. */
function RestoreSheet({
  product,
  item: {variant},
  onRestored,
  onClose,
}: RestoreItemSheetProps & {product: ProductWithVariants}): ReactElement {
  const t = useT('catalog');
  const run = useRun();
  const choices = restoreChoices(product, variant);
  const [options, setOptions] = useState(choices.picked);
  const [failure, setFailure] = useState<string>();

  async function restore(): Promise<void> {
    try {
      const edit = variantEdit(
        product,
        variant.id,
        variant.archived ? {options} : {},
      );
      const saved = await run(
        'updateProduct',
        {...edit, ...(product.archived && {archived: false})},
        product,
      );
      onClose();
      const restored = saved.variants.find(({id}) => id === variant.id);
      if (restored) onRestored?.({product: saved, variant: restored});
    } catch (error) {
      const {message, fields = {}} = describeFailure(error);
      setFailure(Object.values(fields)[0] ?? message);
    }
  }

  return (
    <ConfirmSheet
      title={t(
        product.archived ? 'detail.restoreProduct' : 'detail.restoreVariant',
      )}
      message={t('detail.restoreMessage', {
        name: product.archived ? product.name : itemName({product, variant}),
      })}
      confirmLabel={t('common:restore')}
      onClose={onClose}
      onConfirm={restore}
    >
      {variant.archived &&
        choices.options.map(({name, values}) => (
          <ChoiceField
            key={name}
            label={name}
            options={values.map(value => ({value, label: value}))}
            value={options[name]}
            onChange={value => setOptions({...options, [name]: value})}
          />
        ))}
      {failure && <Notice tone="error" message={failure} />}
    </ConfirmSheet>
  );
}

/** Restores whichever is archived: the variant, its product or both. */
export function RestoreItemSheet(
  props: RestoreItemSheetProps,
): ReactElement | null {
  const {data: product} = useRecord('products', props.item.product.id);
  return product ? <RestoreSheet {...props} product={product} /> : null;
}
