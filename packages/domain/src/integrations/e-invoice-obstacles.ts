import {isNull, omitBy} from 'es-toolkit';
import type {Workspace} from '../accounts';
import {ANONYMOUS_TAX_NUMBER, type Contact} from '../contacts';
import {
  inEveryLanguage,
  load,
  wrongState,
  type RecordReader,
  type Wording,
} from '../core';
import {companyFrom, partyOf, type Invoice, type Party} from '../invoices';
import type {EInvoiceProfile} from './e-invoice-profile';

/** All that decides whether an invoice can become an e-invoice. */
export interface EInvoiceFacts {
  invoice: Invoice;
  contact: Contact;
  workspace: Workspace;
  profile: EInvoiceProfile | null;
}

export async function loadEInvoiceFacts(
  records: RecordReader,
  workspace: Workspace,
  invoiceId: string,
): Promise<EInvoiceFacts> {
  const invoice = await load(records, 'invoices', invoiceId);
  const contact = await load(records, 'contacts', invoice.contactId);
  const [profile = null] = await records.get('eInvoiceProfiles', [
    workspace.id,
  ]);
  return {invoice, contact, workspace, profile};
}

export interface EInvoiceObstacle {
  wording: Wording;
  /** The record whose form puts it right, if one does. */
  fixIn?: 'contact' | 'profile' | 'workspace';
}

const OBSTACLES = {
  purchase: {
    wording: {
      en: 'Only sales invoices are sent as e-invoices',
      tr: 'Yalnızca satış faturaları e-fatura olarak gönderilir',
    },
  },
  draft: {
    wording: {
      en: 'The invoice is not issued yet',
      tr: 'Fatura henüz kesilmedi',
    },
  },
  cancelled: {
    wording: {en: 'The invoice is cancelled', tr: 'Fatura iptal edilmiş'},
  },
  rejected: {
    wording: {
      en: 'Its e-invoice was rejected. Cancel the invoice and issue a new one',
      tr: 'E-faturası reddedildi. Faturayı iptal edip yenisini kesin',
    },
  },
  currency: {
    wording: {
      en: 'E-invoices need a workspace in Turkish lira (TRY)',
      tr: 'E-fatura için çalışma alanının para birimi Türk lirası (TRY) olmalı',
    },
  },
  buyerTaxNumber: {
    fixIn: 'contact',
    wording: {
      en: 'The customer has no tax number',
      tr: 'Müşterinin vergi ya da T.C. kimlik numarası yok',
    },
  },
  buyerTaxOffice: {
    fixIn: 'contact',
    wording: {
      en: "The customer's tax office is missing",
      tr: 'Müşterinin vergi dairesi eksik',
    },
  },
  buyerDistrict: {
    fixIn: 'contact',
    wording: {
      en: "The customer's district is missing",
      tr: 'Müşterinin ilçesi eksik',
    },
  },
  buyerCity: {
    fixIn: 'contact',
    wording: {
      en: "The customer's city is missing",
      tr: 'Müşterinin ili eksik',
    },
  },
  sellerTaxNumber: {
    fixIn: 'workspace',
    wording: {
      en: 'Your company has no tax number',
      tr: 'Şirketinizin vergi numarası girilmemiş',
    },
  },
  profile: {
    fixIn: 'profile',
    wording: {
      en: 'Your company has no e-invoice profile',
      tr: 'Şirketinizin e-fatura profili doldurulmamış',
    },
  },
  apiKey: {
    fixIn: 'profile',
    wording: {
      en: 'The e-invoice profile has no API key',
      tr: 'E-fatura profilinde API anahtarı yok',
    },
  },
  gateway: {
    wording: {
      en: 'This server has no e-invoice gateway (EINVOICE_URL). Download the XML and upload it at your provider',
      tr: 'Bu sunucuda e-fatura entegratörü tanımlı değil (EINVOICE_URL). XML dosyasını indirip entegratörünüze yükleyin',
    },
  },
} satisfies Record<string, EInvoiceObstacle>;

function standing(
  checks: Partial<Record<keyof typeof OBSTACLES, boolean>>,
): EInvoiceObstacle[] {
  return Object.entries(checks).flatMap(([name, stands]) =>
    stands ? [OBSTACLES[name as keyof typeof OBSTACLES]] : [],
  );
}

/** A VKN has ten digits; a person's TCKN has eleven. */
export function isCompany(party: Party): boolean {
  return party.taxNumber?.length === 10;
}

/** The invoice's frozen parties, with what was empty then taken from today's records. */
export function eInvoiceParties({
  invoice,
  contact,
  workspace,
  profile,
}: EInvoiceFacts): Pick<Invoice, 'company' | 'party'> {
  const {company, party} = invoice;
  const current = companyFrom(workspace, profile);
  const wasComplete =
    company.taxOffice && company.address && company.district && company.city;
  const buyer = {...partyOf(contact), ...omitBy(party, isNull)};
  // Marketplaces withhold most consumers' identity numbers, and nobody asks a walk-in for one.
  const unnamed =
    invoice.channel === 'direct' && !contact.walkIn
      ? null
      : ANONYMOUS_TAX_NUMBER;
  return {
    party: {
      ...buyer,
      taxNumber: buyer.taxNumber ?? unnamed,
      ...(contact.walkIn && {
        district: buyer.district ?? current.district,
        city: buyer.city ?? current.city,
      }),
    },
    company: {
      ...(wasComplete ? company : current),
      // The workspace's name only stands in until there is a legal one.
      ...(company.name === workspace.name && {name: current.name}),
      taxNumber: company.taxNumber ?? workspace.taxNumber,
    },
  };
}

/** Every reason why the invoice's UBL document cannot be made. */
export function eDocumentObstacles(facts: EInvoiceFacts): EInvoiceObstacle[] {
  const {invoice, profile} = facts;
  if (invoice.kind !== 'sales') {
    return standing({purchase: true});
  }
  const {company, party} = eInvoiceParties(facts);
  return standing({
    draft: invoice.status === 'draft',
    cancelled: invoice.status === 'cancelled',
    currency: invoice.currency !== 'TRY',
    buyerTaxNumber: !party.taxNumber,
    buyerTaxOffice: isCompany(party) && !party.taxOffice,
    buyerDistrict: !party.district,
    buyerCity: !party.city,
    sellerTaxNumber: !company.taxNumber,
    profile: !profile,
  });
}

/** Only an issued sales invoice that still stands can become an e-invoice. */
export function takesEInvoice({
  kind,
  status,
}: EInvoiceFacts['invoice']): boolean {
  return kind === 'sales' && status !== 'draft' && status !== 'cancelled';
}

/** Every reason why the invoice cannot be sent. */
export function eInvoiceObstacles(
  facts: EInvoiceFacts,
  hasGateway: boolean,
): EInvoiceObstacle[] {
  return [
    ...eDocumentObstacles(facts),
    ...standing({
      rejected: facts.invoice.eStatus === 'rejected',
      apiKey: hasGateway && facts.profile?.hasApiKey === false,
      gateway: !hasGateway,
    }),
  ];
}

export function refuseObstacles(obstacles: EInvoiceObstacle[]): void {
  if (obstacles.length > 0) {
    throw wrongState(
      inEveryLanguage(language =>
        obstacles.map(({wording}) => wording[language]).join('. '),
      ),
    );
  }
}
