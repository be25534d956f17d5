import {
  fieldErrorsOf,
  GROUPINGS,
  newProductSchema,
  otherSalePrice,
  SKU_ALREADY_USED,
  UNITS,
  type Unit,
} from '@erp/domain';
import {Card, Checkbox, Row, space} from '@erp/ui';
import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  FormChoiceField,
  FormDecimalField,
  FormTextField,
  useFormat,
  useT,
} from '../../../../shared';
import {GroupField} from '../groups/GroupField';
import {OwnerLink} from './OwnerLink';
import {clashOf, useEditor} from './store';

export interface ProductValues {
  name: string;
  sku: string;
  category: string | null;
  brand: string | null;
  unit: Unit;
  vatRate: string;
  salePrice: string;
  pricesIncludeVat: boolean;
  purchasePrice: string;
  reorderLevel: string;
}

const pricing = newProductSchema.pick(['salePrice', 'vatRate']);

export function ProductFields(): ReactElement {
  const t = useT('catalog');
  const format = useFormat();
  const {values, setFieldValue} = useFormikContext<ProductValues>();
  const productSku = useEditor(state => state.productSku);
  const isNew = useEditor(state => !state.draft.product);
  const clash = useEditor(state => clashOf(state, 'sku'));
  const priced = Object.keys(fieldErrorsOf(pricing, values)).length === 0;

  return (
    <Card style={styles.card}>
      <FormTextField name="name" label={t('fields.name')} autoFocus={isNew} />
      <FormTextField
        name="sku"
        label={t('fields.sku')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        placeholder={productSku}
        error={clash && format.wording(SKU_ALREADY_USED)}
      />
      <OwnerLink clash={clash} />
      <Row align="flex-start" gap="md">
        <FormDecimalField
          grow
          name="salePrice"
          label={t('fields.salePrice')}
          suffix={format.currency}
          hint={
            priced
              ? t(values.pricesIncludeVat ? 'form.netPrice' : 'form.withVat', {
                  price: format.money(
                    otherSalePrice({
                      ...values,
                      vatRate: Number(values.vatRate),
                    }),
                  ),
                })
              : t(
                  values.pricesIncludeVat
                    ? 'form.includesVat'
                    : 'form.withoutVat',
                )
          }
        />
        <FormDecimalField
          grow
          name="vatRate"
          label={t('fields.vatRate')}
          suffix="%"
        />
      </Row>
      <Checkbox
        label={t('fields.pricesIncludeVat')}
        value={values.pricesIncludeVat}
        onChange={withVat => void setFieldValue('pricesIncludeVat', withVat)}
      />
      <Row align="flex-start" gap="md">
        <FormDecimalField
          grow
          name="purchasePrice"
          label={t('fields.purchasePrice')}
          hint={values.pricesIncludeVat ? t('form.withoutVat') : undefined}
          suffix={format.currency}
        />
        <FormDecimalField
          grow
          name="reorderLevel"
          label={t('fields.reorderLevel')}
          inputMode="numeric"
          placeholder="0"
          hint={t('form.reorderHint')}
          // Variants follow, so Enter in this last field must not save yet.
          onSubmitEditing={undefined}
        />
      </Row>
      <FormChoiceField
        name="unit"
        label={t('fields.unit')}
        options={UNITS.map(unit => ({value: unit, label: t(`units.${unit}`)}))}
      />
      <Row align="flex-start" gap="md">
        {GROUPINGS.map(grouping => (
          <GroupField
            key={grouping}
            grow
            canAdd
            grouping={grouping}
            value={values[grouping]}
            onChange={name => void setFieldValue(grouping, name)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.md, paddingVertical: space.lg},
});
