import {
  restoreChoices,
  variantEdit,
  type ProductWithVariants,
  type Variant,
} from '@erp/domain';
import {ChoiceField, ConfirmSheet, Notice} from '@erp/ui';
import {useState, type ReactElement} from 'react';
import {useRun} from '../../../../data';
import {describeFailure, useT} from '../../../../shared';

interface RestoreVariantSheetProps {
  product: ProductWithVariants;
  variant: Variant;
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
