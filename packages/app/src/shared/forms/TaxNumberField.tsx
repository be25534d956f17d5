import {looksMistyped} from '@erp/domain';
import type {ReactElement} from 'react';
import {useT} from '../i18n/language';
import {FormTextField, useFormField} from './fields';

/** The form's `taxNumber`. A check digit that does not match earns a hint. */
export function TaxNumberField({label}: {label: string}): ReactElement {
  const t = useT();
  const {value} = useFormField<string>('taxNumber');
  return (
    <FormTextField
      name="taxNumber"
      label={label}
      hint={t(looksMistyped(value) ? 'form.checkDigit' : 'form.taxNumberHint')}
      inputMode="numeric"
      autoComplete="off"
    />
  );
}
