import {
  formatIban,
  LEGAL_DETAILS,
  NO_COMPANY_DETAILS,
  type CompanyDetails,
  type EInvoiceProfile,
  type Workspace,
} from '@erp/domain';
import {Row, Section, Text, VERBATIM} from '@erp/ui';
import {mapValues, pick} from 'es-toolkit';
import type {ReactElement} from 'react';
import {FormTextField, useT} from '../../../shared';
import {LogoField} from './LogoField';

export function companyValues(
  workspace: Workspace,
  profile: EInvoiceProfile | null,
): Record<keyof CompanyDetails, string> {
  const known = {...workspace, ...(profile && pick(profile, LEGAL_DETAILS))};
  return {
    ...mapValues(NO_COMPANY_DETAILS, (_, name) => known[name] ?? ''),
    iban: formatIban(workspace.iban ?? ''),
  };
}

export function CompanySection(): ReactElement {
  const t = useT('accounts');
  return (
    <Section title={t('company.title')} icon="file-document-outline">
      <Text variant="caption">{t('company.hint')}</Text>
      <LogoField />
      <FormTextField
        name="legalName"
        label={t('company.legalName')}
        hint={t('company.legalNameHint')}
        autoCapitalize="words"
      />
      <FormTextField name="taxOffice" label={t('company.taxOffice')} />
      <FormTextField name="address" label={t('company.address')} multiline />
      <Row align="flex-start" gap="md">
        <FormTextField grow name="district" label={t('company.district')} />
        <FormTextField grow name="city" label={t('company.city')} />
      </Row>
      <FormTextField name="phone" label={t('company.phone')} inputMode="tel" />
      <FormTextField
        {...VERBATIM}
        name="email"
        label={t('company.email')}
        inputMode="email"
      />
      <FormTextField
        {...VERBATIM}
        name="iban"
        label="IBAN"
        autoCapitalize="characters"
      />
    </Section>
  );
}
