// The workspace and its e-invoice profile both state who the company is. Saving either writes to both.
import {isEqual, pick} from 'es-toolkit';
import {field, invalid, revise, type RuleContext, type Wording} from '../core';

/** What documents say of the company, beside its tax number. */
export interface CompanyDetails {
  /** Documents show it in place of the workspace's name. */
  legalName: string | null;
  taxOffice: string | null;
  address: string | null;
  district: string | null;
  city: string | null;
  phone: string | null;
  email: string | null;
  /** In capitals, without spaces. */
  iban: string | null;
}

export const NO_COMPANY_DETAILS: CompanyDetails = {
  legalName: null,
  taxOffice: null,
  address: null,
  district: null,
  city: null,
  phone: null,
  email: null,
  iban: null,
};

/** Those that an e-invoice profile has too. */
export const LEGAL_DETAILS = [
  'legalName',
  'taxOffice',
  'address',
  'district',
  'city',
] as const;

function ibanFault(iban: string): Wording | false {
  if (!/^(TR\d{8}[A-Z\d]{16}|(?!TR)[A-Z]{2}\d\d[A-Z\d]{11,30})$/.test(iban)) {
    return {
      en: 'Must be an IBAN. A Turkish one is TR and 24 digits',
      tr: 'IBAN olmalı. Türkiye’de TR ve 24 rakamdan oluşur',
    };
  }
  // ISO 13616: with its first four characters last, and A as 10, it leaves 1 modulo 97.
  const remainder = [...(iban.slice(4) + iban.slice(0, 4))].reduce(
    (rest, sign) => Number(`${rest}${parseInt(sign, 36)}`) % 97,
    0,
  );
  return (
    remainder !== 1 && {
      en: 'Its check digits do not match. Is there a typo?',
      tr: 'Kontrol basamakları tutmuyor. Yazım hatası olabilir mi?',
    }
  );
}

/** In groups of four, as banks print it. */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?!$)/g, '$& ');
}

export const companyFields = {
  legalName: field.text().nullable(),
  taxOffice: field.text().nullable(),
  address: field.text(field.NOTE_LENGTH).nullable(),
  district: field.text().nullable(),
  city: field.text().nullable(),
  phone: field.text(50).nullable(),
  email: field.email().nullable(),
  iban: field
    .text(field.NAME_LENGTH, ibanFault)
    .transform((typed: unknown) =>
      typeof typed === 'string' ? typed.replace(/\s/g, '') : typed,
    )
    .transform(field.inCase('toUpperCase'))
    .nullable(),
};

const NEEDED_FOR_E_INVOICES: Wording = {
  en: 'E-invoices need it',
  tr: 'E-fatura için gerekli',
};

export async function passToEInvoiceProfile(
  context: RuleContext,
  edits: Partial<CompanyDetails>,
): Promise<void> {
  const {records, workspace} = context;
  const [profile] = await records.get('eInvoiceProfiles', [workspace.id]);
  if (!profile) {
    return;
  }
  const emptied = LEGAL_DETAILS.filter(
    name => edits[name] === null && workspace[name] !== null,
  );
  if (emptied.length > 0) {
    throw invalid(
      Object.fromEntries(emptied.map(name => [name, NEEDED_FOR_E_INVOICES])),
    );
  }
  const details = Object.fromEntries(
    LEGAL_DETAILS.map(name => [name, edits[name] ?? profile[name]]),
  );
  if (!isEqual(details, pick(profile, LEGAL_DETAILS))) {
    records.put('eInvoiceProfiles', revise(context, profile, details));
  }
}
