// UBL-TR leaves the encoding of these facts to each provider. This is Nilvera's.
import {
  formatDate,
  INTERNET_SALE_NOTICE,
  type InternetPaymentMethod,
  type InternetSale,
  type InvoiceWithEDocument,
} from '@erp/domain';
import {compact} from 'es-toolkit';
import type {XmlNode} from './xml';

const PAYMENT_CODES: Record<InternetPaymentMethod, string> = {
  card: 'KREDIKARTI/BANKAKARTI',
  transfer: 'EFT/HAVALE',
  cashOnDelivery: 'KAPIDAODEME',
  intermediary: 'ODEMEARACISI',
};

/** Each fact under its e-Arşiv reference code, and under the label of an e-Fatura's note. */
function internetFacts(
  sale: InternetSale,
): Array<{code: string; label: string; value: string}> {
  const facts: Array<[string, string, string | null]> = [
    ['INT_WEBSITE', 'İnternet adresi', sale.website],
    ['INT_PAYMENT_METHOD', 'Ödeme şekli', PAYMENT_CODES[sale.paymentMethod]],
    ['INT_PAYMENT_AGENT_NAME', 'Ödeme aracısı', sale.marketplaceName],
    ['INT_PAYMENTDATE', 'Ödeme tarihi', formatDate(sale.paymentDate, 'tr')],
    ['INT_TRANSPORTER', 'Taşıyıcı', sale.carrier],
    [
      'INT_TRANSPORTER_REGISTER_NUMBER',
      'Taşıyıcı VKN',
      sale.carrierTaxNumber ?? null,
    ],
    [
      'INT_TRANSPORT_DATE',
      'Gönderim tarihi',
      formatDate(sale.dispatchDate, 'tr'),
    ],
  ];
  return facts.flatMap(([code, label, value]) =>
    value ? [{code, label, value}] : [],
  );
}

export function notes({number, eDocument}: InvoiceWithEDocument): string[] {
  const sale = eDocument.internetSale;
  const facts =
    sale && eDocument.type === 'eInvoice' ? internetFacts(sale) : [];
  return compact([
    `Kayıt no: ${number}`,
    sale && INTERNET_SALE_NOTICE,
    sale && `${sale.marketplaceName} sipariş no: ${sale.orderNumber}`,
    ...facts.map(({label, value}) => `${label}: ${value}`),
  ]);
}

export function references({
  eDocument,
  issueDate,
}: InvoiceWithEDocument): XmlNode[] {
  if (eDocument.type !== 'eArchive') {
    return [];
  }
  const sale = eDocument.internetSale;
  return [
    {code: 'SEND_TYPE', value: 'ELEKTRONIK'},
    ...(sale
      ? [{code: 'IS_INTERNET', value: '.'}, ...internetFacts(sale)]
      : []),
  ].map(({code, value}) => ({
    'cbc:ID': value,
    'cbc:IssueDate': issueDate,
    'cbc:DocumentTypeCode': code,
  }));
}
