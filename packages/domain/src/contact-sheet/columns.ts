import type {ContactType} from '../contacts';
import type {Wording} from '../core';
import {ColumnVocabulary} from '../importing';

/** Our headers in both languages, and what bookkeeping programs commonly write. */
const COLUMNS = {
  code: {
    name: {en: 'Contact code', tr: 'Cari Kodu'},
    headers:
      'Contact code|Cari Kodu|Cari Kod|Cari Hesap Kodu|Hesap Kodu|Account code|Müşteri Kodu|Customer code|Tedarikçi Kodu|Supplier code|Kod|Kodu|Code',
  },
  name: {
    name: {en: 'Name', tr: 'Unvan'},
    headers:
      'Unvan|Unvanı|Cari Unvanı|Cari Unvan|Cari Hesap Unvanı|Ticari Unvan|Ticari Unvanı|Firma Unvanı|Müşteri Unvanı|Legal name|Name|Company name|Cari Adı|Cari İsmi|Hesap Adı|Firma Adı|Müşteri Adı|Tedarikçi Adı|Customer name|Supplier name|Account name|Company|Firma|Contact name|Ad Soyad|Adı Soyadı|Full name|Cari|Müşteri|Tedarikçi|Customer|Supplier|İsim|Ad|Adı|Title',
  },
  type: {
    name: {en: 'Type', tr: 'Tür'},
    headers:
      'Contact type|Cari Türü|Cari Tipi|Cari Tip|Kart Tipi|Hesap Türü|Type|Tür|Türü|Tip|Tipi',
  },
  taxNumber: {
    name: {en: 'Tax number', tr: 'Vergi No'},
    headers:
      'Tax number|Vergi No|Vergi Numarası|Vergi Kimlik No|Vergi Kimlik Numarası|VKN|VKN/TCKN|TCKN/VKN|Vergi/TC No|Vergi No/TC Kimlik No|Tax no|Tax ID|VAT number',
  },
  idNumber: {
    name: {en: 'ID number', tr: 'TC Kimlik No'},
    headers:
      'ID number|TC Kimlik No|TC Kimlik Numarası|TCKN|TC No|Kimlik No|National ID',
  },
  taxOffice: {
    name: {en: 'Tax office', tr: 'Vergi Dairesi'},
    headers: 'Tax office|Vergi Dairesi|V. Dairesi|VD',
  },
  phone: {
    name: {en: 'Phone', tr: 'Telefon'},
    headers:
      'Phone|Telefon|Phone number|Telefon No|Telefon Numarası|Telefonu|Telephone|Tel|Telefon 1|Tel 1|Cep Telefonu|Cep|GSM|Mobile',
  },
  email: {
    name: {en: 'E-mail', tr: 'E-posta'},
    headers: 'E-mail|E-posta|E-mail address|E-posta Adresi|Mail',
  },
  address: {
    name: {en: 'Address', tr: 'Adres'},
    headers:
      'Address|Adres|Adresi|Billing address|Fatura Adresi|Açık Adres|Address 1|Adres 1',
  },
  district: {
    name: {en: 'District', tr: 'İlçe'},
    headers: 'District|İlçe|İlçesi',
  },
  city: {name: {en: 'City', tr: 'İl'}, headers: 'City|İl|İli|Şehir|Province'},
  paymentTermsDays: {
    name: {en: 'Payment terms', tr: 'Vade'},
    headers:
      'Payment terms|Vade|Payment terms days|Vade Günü|Vade Gün|Ödeme Vadesi|Vade Süresi|Terms|Due days',
  },
  discountPct: {
    name: {en: 'Discount', tr: 'İskonto'},
    headers: 'Discount|İskonto|İskonto Oranı|İndirim Oranı',
  },
  // Not "Risk Limiti": where other programs write 0 for no limit, ours would allow no credit.
  creditLimit: {
    name: {en: 'Credit limit', tr: 'Kredi Limiti'},
    headers: 'Credit limit|Kredi Limiti',
  },
  balance: {
    name: {en: 'Opening balance', tr: 'Açılış Bakiyesi'},
    headers:
      'Opening balance|Açılış Bakiyesi|Balance|Bakiye|Bakiyesi|Cari Bakiye|Net Bakiye|Current balance|Güncel Bakiye|Devir Bakiyesi|Devir',
  },
  side: {
    name: {en: 'Debit or credit (D/C)', tr: 'Borç ya da alacak (B/A)'},
    headers: 'B/A|D/C|Borç/Alacak|Dr/Cr|Bakiye Türü|Bakiye Tipi|Bakiye Durumu',
  },
  debit: {
    name: {en: 'Debit', tr: 'Borç'},
    headers:
      'Borç Bakiye|Borç Bakiyesi|Bakiye Borç|Debit balance|Debit|Borç|Toplam Borç|Borç Toplamı|Borç Tutarı',
  },
  credit: {
    name: {en: 'Credit', tr: 'Alacak'},
    headers:
      'Alacak Bakiye|Alacak Bakiyesi|Bakiye Alacak|Credit balance|Credit|Alacak|Toplam Alacak|Alacak Toplamı|Alacak Tutarı',
  },
};
export type ContactField = keyof typeof COLUMNS;

export const CONTACT_COLUMNS = new ColumnVocabulary<ContactField>(COLUMNS);

/** The columns that are a contact's own fields, in the order of an export. */
export const CONTACT_DETAILS = [
  'code',
  'name',
  'type',
  'taxNumber',
  'taxOffice',
  'phone',
  'email',
  'address',
  'district',
  'city',
  'paymentTermsDays',
  'discountPct',
  'creditLimit',
] as const;

export const CONTACT_TYPE_NAMES: Record<ContactType, Wording> = {
  customer: {en: 'Customer', tr: 'Müşteri'},
  supplier: {en: 'Supplier', tr: 'Tedarikçi'},
  both: {en: 'Customer and supplier', tr: 'Müşteri ve tedarikçi'},
};
