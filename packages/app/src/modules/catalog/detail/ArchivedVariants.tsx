import {
  restoreChoices,
  variantEdit,
  type Item,
  type ProductWithVariants,
} from '@erp/domain';
import {ChoiceField, CollapsibleSection, ConfirmSheet, Notice} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRun} from '../../../data';
import {describeFailure, useT} from '../../../shared';
import {StockList} from './StockList';
import type {VariantViewProps} from './variant-figures';

export function ArchivedVariants(props: VariantViewProps): ReactElement {
  const t = useT('catalog');
  return (
    <CollapsibleSection
      title={t('detail.archivedVariants')}
      icon="archive-outline"
      summary={String(props.variants.length)}
    >
      <StockList {...props} />
    </CollapsibleSection>
  );
}

interface RestoreVariantSheetProps {
  product: ProductWithVariants;
  variant: Item['variant'];
  onClose: () => void;
}

/** The options may have changed since the variant left, so it is given one value of each. */
export function RestoreVariantSheet({
  product,
  variant,
  onClose,
}: RestoreVariantSheetProps): ReactElement {
  const t = useT('catalog');
  const run = useRun();
  const choices = restoreChoices(product, variant);
  const [options, setOptions] = useState(choices.picked);
  const [failure, setFailure] = useState<string>();

  async function restore(): Promise<void> {
    try {
      await run(
        'updateProduct',
        variantEdit(product, variant.id, {options}),
        product,
      );
      onClose();
    } catch (error) {
      const {message, fields = {}} = describeFailure(error);
      setFailure(Object.values(fields)[0] ?? message);
    }
  }

  return (
    <ConfirmSheet
      title={t('detail.restoreVariant')}
      message={t('detail.restoreVariantMessage')}
      confirmLabel={t('common:restore')}
      onClose={onClose}
      onConfirm={restore}
    >
      {choices.options.map(({name, values}) => (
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
