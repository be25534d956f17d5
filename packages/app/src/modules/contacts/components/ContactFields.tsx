import type {Contact, ContactType} from '@erp/domain';
import {Row, VERBATIM} from '@erp/ui';
import type {ReactElement} from 'react';
import {
  FormDecimalField,
  FormTextField,
  TaxNumberField,
  useT,
} from '../../../shared';

export interface ContactValues {
  type: ContactType;
  name: string;
  code: string;
  phone: string;
  email: string;
  address: string;
  district: string;
  city: string;
  taxNumber: string;
  taxOffice: string;
  paymentTermsDays: string;
  priceListId: string;
  discountPct: string;
  creditLimit: string;
}

export function valuesOf(
  contact: Partial<Contact> & Pick<Contact, 'type'>,
): ContactValues {
  return {
    type: contact.type,
    name: contact.name ?? '',
    code: contact.code ?? '',
    phone: contact.phone ?? '',
    email: contact.email ?? '',
    address: contact.address ?? '',
    district: contact.district ?? '',
    city: contact.city ?? '',
    taxNumber: contact.taxNumber ?? '',
    taxOffice: contact.taxOffice ?? '',
    paymentTermsDays: String(contact.paymentTermsDays ?? 0),
    priceListId: contact.priceListId ?? '',
    discountPct: String(contact.discountPct ?? ''),
    creditLimit: contact.creditLimit ?? '',
  };
}

/** Terms left blank mean none. */
export function inputOf(values: ContactValues): ContactValues {
  return {...values, paymentTermsDays: values.paymentTermsDays || '0'};
}

export function NameField({autoFocus}: {autoFocus: boolean}): ReactElement {
  return (
    <FormTextField
      name="name"
      label={useT('contacts')('fields.name')}
      autoCapitalize="words"
      autoComplete="off"
      autoFocus={autoFocus}
    />
  );
}

export function PhoneField(): ReactElement {
  return (
    <FormTextField
      name="phone"
      label={useT('contacts')('fields.phone')}
      inputMode="tel"
      autoComplete="off"
    />
  );
}

export function ReachFields(): ReactElement {
  const t = useT('contacts');
  return (
    <>
      <PhoneField />
      <FormTextField
        name="email"
        label={t('fields.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
      />
      <FormTextField name="address" label={t('fields.address')} />
      <Row align="flex-start" gap="md">
        <FormTextField grow name="district" label={t('fields.district')} />
        <FormTextField grow name="city" label={t('fields.city')} />
      </Row>
    </>
  );
}

export function BillingFields(): ReactElement {
  const t = useT('contacts');
  return (
    <>
      <TaxNumberField label={t('fields.taxNumber')} />
      <FormTextField name="taxOffice" label={t('fields.taxOffice')} />
      <FormTextField {...VERBATIM} name="code" label={t('fields.code')} />
      <FormDecimalField
        name="paymentTermsDays"
        label={t('fields.terms')}
        hint={t('form.termsHint')}
        suffix={t('form.daysSuffix')}
        inputMode="numeric"
      />
    </>
  );
}
