import {
  eInvoiceQrText,
  EXEMPTION_REASONS,
  formatDate,
  hasEDocument,
  INTERNET_SALE_NOTICE,
  settlementOf,
  type EDocument,
  type ExemptionCode,
  type Invoice,
  type Language,
} from '@erp/domain';
import {compact} from 'es-toolkit';
import type {Printout} from './printout';
import {
  inOneLine,
  knownFacts,
  paidAndLeft,
  pricedParts,
  unpricedParts,
} from './printout-parts';
import {TEXTS, type Texts} from './texts';

function stampOf({status, eStatus}: Invoice, t: Texts): string | null {
  if (status === 'draft' || status === 'cancelled') {
    return t[status];
  }
  return eStatus === 'rejected' ? t.rejected : null;
}

function legalNotes(
  {exemptionCode, internetSale: sale}: EDocument,
  language: Language,
): Printout['notes'] {
  const t = TEXTS[language];
  return compact([
    exemptionCode && {
      text: `${t.exemption}: ${exemptionCode}, ${EXEMPTION_REASONS[exemptionCode as ExemptionCode]}`,
    },
    sale && {
      heading: INTERNET_SALE_NOTICE,
      text: inOneLine(
        knownFacts([
          [t.website, sale.website],
          [
            t.payment,
            `${t.paymentMethods[sale.paymentMethod]} (${sale.marketplaceName}), ${formatDate(sale.paymentDate, language)}`,
          ],
          [
            t.carrier,
            compact([sale.carrier, sale.carrierTaxNumber]).join(', VKN '),
          ],
          [t.shippedOn, formatDate(sale.dispatchDate, language)],
        ]),
      ),
    },
  ]);
}

export function invoicePrintout(
  invoice: Invoice,
  language: Language,
): Printout {
  const t = TEXTS[language];
  const {eDocument, issueDate, dueDate, currency} = invoice;
  const isSale = invoice.kind === 'sales';
  const priced = pricedParts(invoice, language);
  const payments = settlementOf(invoice);
  return {
    ...unpricedParts(invoice, language),
    ...priced,
    fileName: invoice.number ?? `${invoice.orderNumber}-invoice`,
    title: isSale ? t.invoice : t.purchaseInvoice,
    number: invoice.number,
    stamp: stampOf(invoice, t),
    partyHeading: isSale ? t.customer : t.supplier,
    facts: knownFacts([
      [t.issueDate, issueDate && formatDate(issueDate, language)],
      [t.dueDate, dueDate && formatDate(dueDate, language)],
      [t.invoiceNumber, eDocument && invoice.number],
      [t.supplierNumber, invoice.supplierNumber],
      [t.orderNumber, invoice.orderNumber],
      [t.marketplaceNumber, eDocument?.internetSale?.orderNumber],
      [t.scenario, eDocument && `${eDocument.scenario}, ${eDocument.typeCode}`],
    ]),
    totals: [...priced.totals, ...paidAndLeft(payments, currency, language)],
    ...(hasEDocument(invoice) && {
      title: t[invoice.eDocument.type],
      number: invoice.eDocument.number,
      eInvoice: {
        qrText: eInvoiceQrText(invoice),
        uuid: {label: t.uuid, value: invoice.eUuid},
      },
      notes: legalNotes(invoice.eDocument, language),
      blanks: invoice.eDocument.internetSale && {
        lead: t.returns,
        labels: t.returnBlanks,
      },
    }),
  };
}
