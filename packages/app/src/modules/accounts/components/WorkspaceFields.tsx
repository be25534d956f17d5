import {uniq} from 'es-toolkit';
import {useState, type ReactElement} from 'react';
import {getCurrencies} from 'react-native-localize';
import {
  FormChoiceField,
  FormDecimalField,
  FormTextField,
  TaxNumberField,
  useFormField,
  useT,
} from '../../../shared';

const COMMON_CURRENCIES = ['TRY', 'USD', 'EUR', 'GBP'];

/** The fields that creating a workspace and editing it share. */
export function WorkspaceFields({
  currencyFixed,
}: {
  currencyFixed?: boolean;
}): ReactElement {
  const t = useT('accounts');
  const currency = useFormField<string>('currency').value;
  const [currencies] = useState(() =>
    uniq([...COMMON_CURRENCIES, currency, ...getCurrencies()]),
  );
  return (
    <>
      <FormTextField
        name="name"
        label={t('fields.companyName')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <TaxNumberField
        label={t('common:optional', {label: t('fields.taxNumber')})}
      />
      <FormChoiceField
        name="currency"
        variant="chips"
        disabled={currencyFixed}
        label={t('fields.currency')}
        hint={t('fields.currencyHint')}
        options={currencies.map(code => ({value: code, label: code}))}
      />
      <FormDecimalField
        name="defaultVat"
        label={t('fields.defaultVat')}
        suffix="%"
      />
      <FormChoiceField
        name="pricesIncludeVat"
        label={t('quoting.question')}
        hint={t('quoting.hint')}
        options={[
          {value: false, label: t('quoting.withoutVat')},
          {value: true, label: t('quoting.withVat')},
        ]}
      />
    </>
  );
}
