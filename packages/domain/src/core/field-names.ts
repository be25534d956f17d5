import type {Collection} from './records';
import type {Wording} from './wording';

/** What users call a field, and how its value is shown. */
export interface FieldName extends Wording {
  /** Such a field can also be corrected under Needs attention. */
  holds?: 'money' | 'percent' | 'quantity' | 'date' | 'text';
  refersTo?: Collection;
}

export const FIELDS: Record<string, FieldName> = {
  address: {en: 'Address', tr: 'Adres'},
  alias: {en: 'Sender alias', tr: 'Gönderici etiketi'},
  amount: {en: 'Amount', tr: 'Tutar', holds: 'money'},
  archived: {en: 'Archived', tr: 'Arşivde'},
  archivedVariants: {en: 'Archived variants', tr: 'Arşivdeki varyantlar'},
  barcode: {en: 'Barcode', tr: 'Barkod', holds: 'text'},
  city: {en: 'City', tr: 'İl'},
  contactId: {en: 'Contact', tr: 'Cari', refersTo: 'contacts'},
  countedQty: {en: 'Counted quantity', tr: 'Sayılan miktar', holds: 'quantity'},
  currency: {en: 'Currency', tr: 'Para birimi'},
  date: {en: 'Date', tr: 'Tarih', holds: 'date'},
  defaultVat: {
    en: 'Default VAT rate',
    tr: 'Varsayılan KDV oranı',
    holds: 'percent',
  },
  discountPct: {en: 'Discount', tr: 'İskonto', holds: 'percent'},
  district: {en: 'District', tr: 'İlçe'},
  eArchiveSeries: {en: 'e-Arşiv series', tr: 'e-Arşiv serisi'},
  eInvoiceSeries: {en: 'e-Fatura series', tr: 'e-Fatura serisi'},
  email: {en: 'E-mail', tr: 'E-posta'},
  exemptionCode: {en: 'Reason for zero VAT', tr: 'Sıfır KDV nedeni'},
  hasApiKey: {en: 'Has an API key', tr: 'API anahtarı var'},
  internetSeries: {en: 'Internet sales series', tr: 'İnternet satışı serisi'},
  issueDate: {en: 'Issue date', tr: 'Fatura tarihi', holds: 'date'},
  legalName: {en: 'Legal name', tr: 'Ticari unvan'},
  lines: {en: 'Lines', tr: 'Satırlar'},
  name: {en: 'Name', tr: 'Ad', holds: 'text'},
  note: {en: 'Note', tr: 'Not', holds: 'text'},
  options: {en: 'Options', tr: 'Seçenekler'},
  paidAmount: {en: 'Paid', tr: 'Ödenen', holds: 'money'},
  paymentTermsDays: {
    en: 'Payment terms (days)',
    tr: 'Vade (gün)',
    holds: 'quantity',
  },
  phone: {en: 'Phone', tr: 'Telefon'},
  purchasePrice: {en: 'Purchase price', tr: 'Alış fiyatı', holds: 'money'},
  qty: {en: 'Quantity', tr: 'Miktar', holds: 'quantity'},
  reorderLevel: {en: 'Reorder level', tr: 'Kritik stok', holds: 'quantity'},
  salePrice: {en: 'Sale price', tr: 'Satış fiyatı', holds: 'money'},
  scenario: {en: 'Scenario', tr: 'Senaryo'},
  sku: {en: 'SKU', tr: 'Stok kodu', holds: 'text'},
  status: {en: 'Status', tr: 'Durum'},
  stockQty: {en: 'Opening stock', tr: 'Açılış stoğu', holds: 'quantity'},
  supplierNumber: {
    en: 'Supplier’s invoice number',
    tr: 'Tedarikçinin fatura numarası',
    holds: 'text',
  },
  taxNumber: {en: 'Tax number', tr: 'Vergi numarası'},
  taxOffice: {en: 'Tax office', tr: 'Vergi dairesi'},
  timeZone: {en: 'Time zone', tr: 'Saat dilimi'},
  type: {en: 'Type', tr: 'Tür'},
  unit: {en: 'Unit', tr: 'Birim'},
  unitPrice: {en: 'Unit price', tr: 'Birim fiyat', holds: 'money'},
  variantId: {en: 'Product', tr: 'Ürün', refersTo: 'variants'},
  variants: {en: 'Variants', tr: 'Varyantlar'},
  vatRate: {en: 'VAT rate', tr: 'KDV oranı', holds: 'percent'},
};
