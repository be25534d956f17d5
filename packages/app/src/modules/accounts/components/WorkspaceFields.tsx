import {hasValidChecksum} from '@erp/domain';
import {uniq} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {
  FormChoiceField,
  FormDecimalField,
  FormTextField,
  useFormField,
  useT,
} from '../../../shared';
import {getCurrencies} from 'react-native-localize';

const COMMON_CURRENCIES = ['TRY', 'USD', 'EUR', 'GBP'];

/** The fields that creating a workspace and editing it share. */
export function WorkspaceFields(): ReactElement {
  const t = useT('accounts');
  const taxNumber = useFormField<string>('taxNumber').value.trim();
  const currency = useFormField<string>('currency').value;
  const [currencies] = useState(() =>
    uniq([...COMMON_CURRENCIES, currency, ...getCurrencies()]),
  );
  const looksMistyped =
    /^\d{10,11}$/.test(taxNumber) && !hasValidChecksum(taxNumber);
  return (
    <>
      <FormTextField
        name="name"
        label={t('fields.companyName')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <FormTextField
        name="taxNumber"
        label={t('common:optional', {label: t('fields.taxNumber')})}
        hint={looksMistyped ? t('fields.taxNumberHint') : undefined}
        inputMode="numeric"
      />
      <FormChoiceField
        name="currency"
        variant="chips"
        label={t('fields.currency')}
        hint={t('fields.currencyHint')}
        options={currencies.map(code => ({value: code, label: code}))}
      />
      <FormDecimalField
        name="defaultVat"
        label={t('fields.defaultVat')}
        suffix="%"
      />
    </>
  );
}
