import {pick} from 'es-toolkit';
import {LEGAL_DETAILS} from '../accounts';
import {
  always,
  firstVersion,
  defineCommand,
  expectVersion,
  field,
  invalid,
  load,
  revise,
  type FieldErrors,
  type Versioned,
} from '../core';

/** The tax authority's reasons for zero VAT, in its own words. */
export const EXEMPTION_REASONS = {
  '351': 'KDV - İstisna Olmayan Diğer',
  '301': '11/1-a Mal İhracatı',
  '302': '11/1-a Hizmet İhracatı',
  '335': 'Basılı Kitap ve Süreli Yayınların Teslimleri',
  '350': 'Diğerleri',
} as const;
export type ExemptionCode = keyof typeof EXEMPTION_REASONS;
export const EXEMPTION_CODES = Object.keys(
  EXEMPTION_REASONS,
) as ExemptionCode[];
/** Zero VAT that is no exemption. */
export const NO_EXEMPTION = '351' satisfies ExemptionCode;

/** Only under the commercial scenario can a buyer reject an e-Fatura. */
export const E_INVOICE_SCENARIOS = ['TEMELFATURA', 'TICARIFATURA'] as const;

/** One for a workspace, under the workspace's id. Its API key is not in it. */
export interface EInvoiceProfile extends Versioned {
  legalName: string;
  taxOffice: string;
  address: string;
  district: string;
  city: string;
  alias: string;
  eInvoiceSeries: string;
  eArchiveSeries: string;
  /** For e-Arşiv invoices of internet sales. Null uses the e-Arşiv series. */
  internetSeries: string | null;
  scenario: (typeof E_INVOICE_SCENARIOS)[number];
  exemptionCode: ExemptionCode;
  hasApiKey: boolean;
}

const LONGEST_API_KEY = 1000;

const series = field
  .text(
    field.NAME_LENGTH,
    code =>
      !/^[A-Z0-9]{3}$/.test(code) && {
        en: 'Must be three letters (A–Z) or digits, such as ABC',
        tr: 'ABC gibi üç harf (A–Z) ya da rakam olmalı',
      },
  )
  .transform(field.inCase('toUpperCase'));

export const eInvoiceProfileSchema = field.shape({
  baseVersion: field.version(),
  legalName: field.text().required(),
  taxOffice: field.text().required(),
  address: field.text(field.NOTE_LENGTH).required(),
  district: field.text().required(),
  city: field.text().required(),
  alias: field.text().required(),
  eInvoiceSeries: series.required(),
  eArchiveSeries: series.required(),
  internetSeries: series.nullable(),
  scenario: field.choice(E_INVOICE_SCENARIOS),
  exemptionCode: field.choice(EXEMPTION_CODES),
  /** Left out or blank, the stored key stays. */
  apiKey: field
    .text(
      LONGEST_API_KEY,
      key =>
        !/^[!-~]+$/.test(key) && {
          en: 'Must have no spaces or accented letters. Paste it as the provider gave it',
          tr: 'Boşluk ya da Türkçe harf içeremez. Entegratörün verdiği gibi yapıştırın',
        },
    )
    .nullable(),
});

function refuseSharedSeries(profile: EInvoiceProfile): void {
  const errors: FieldErrors = {};
  for (const name of ['eArchiveSeries', 'internetSeries'] as const) {
    if (profile[name] === profile.eInvoiceSeries) {
      errors[name] = {
        en: 'Must differ from the e-Fatura series',
        tr: 'e-Fatura serisinden farklı olmalı',
      };
    }
  }
  if (Object.keys(errors).length > 0) {
    throw invalid(errors);
  }
}

export const saveEInvoiceProfile = defineCommand({
  summary: 'Set the e-invoice profile. The API key never comes back',
  method: 'PUT',
  path: '/einvoice-profile',
  collection: 'eInvoiceProfiles',
  permissions: ['administer'],
  schema: eInvoiceProfileSchema,
  needsConnection: always,
  async run(
    context,
    {baseVersion, apiKey, ...edits},
  ): Promise<EInvoiceProfile> {
    const {records} = context;
    const workspace = await load(records, 'workspaces', context.workspace.id);
    const [known] = await records.get('eInvoiceProfiles', [workspace.id]);
    if (known) {
      expectVersion(known, baseVersion);
    }
    const hasApiKey = Boolean(apiKey || known?.hasApiKey);
    const profile: EInvoiceProfile = known
      ? revise(context, known, {...edits, hasApiKey})
      : {
          ...(await firstVersion(context, 'eInvoiceProfiles', workspace.id)),
          ...edits,
          internetSeries: edits.internetSeries ?? null,
          scenario: edits.scenario ?? 'TEMELFATURA',
          exemptionCode: edits.exemptionCode ?? NO_EXEMPTION,
          hasApiKey,
        };
    refuseSharedSeries(profile);
    records.put('workspaces', {
      ...workspace,
      ...pick(profile, LEGAL_DETAILS),
      eInvoiceAlias: profile.alias,
    });
    return records.put('eInvoiceProfiles', profile);
  },
  queue: {
    title: {en: 'E-invoice profile', tr: 'E-fatura profili'},
    effect: 'edit',
    about: (_, workspaceId) => ['eInvoiceProfiles', workspaceId],
  },
});
