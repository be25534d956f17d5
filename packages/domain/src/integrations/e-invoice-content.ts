import {demandReviewed} from '../accounts';
import {load, localMoment, numberIn, type RuleContext} from '../core';
import {
  totalBeforeDiscount,
  type EDocument,
  type EDocumentType,
  type InternetSale,
  type Invoice,
} from '../invoices';
import {reclaimEDocument} from '../numbering';
import {fulfilledOn, MARKETPLACE_NAMES, type Order} from '../orders';
import {taxNumberOfCarrier} from './carriers';
import {
  eDocumentObstacles,
  eInvoiceParties,
  loadEInvoiceFacts,
  refuseObstacles,
} from './e-invoice-obstacles';
import {NO_EXEMPTION, type EInvoiceProfile} from './e-invoice-profile';

/** The law's own wording, which stays in Turkish. */
export const INTERNET_SALE_NOTICE = 'Bu satış internet üzerinden yapılmıştır.';

export type InvoiceWithEDocument = Invoice & {
  eDocument: EDocument;
  eUuid: string;
  issueDate: string;
};

export function hasEDocument(
  invoice: Invoice,
): invoice is InvoiceWithEDocument {
  return Boolean(invoice.eDocument);
}

function internetSaleOf(order: Order, timeZone: string): InternetSale | null {
  const {channel, marketplace: details} = order;
  if (channel === 'direct' || !details) {
    return null;
  }
  return {
    website: details.site,
    marketplaceName: MARKETPLACE_NAMES[channel],
    orderNumber: details.orderNumber,
    paymentMethod: details.paymentMethod,
    paymentDate: details.paymentDate,
    carrier: details.carrier,
    carrierTaxNumber: taxNumberOfCarrier(details.carrier),
    dispatchDate:
      details.dispatchDate ?? fulfilledOn(order, timeZone) ?? order.date,
  };
}

function seriesFor(
  profile: EInvoiceProfile,
  type: EDocumentType,
  isInternetSale: boolean,
): string {
  if (type === 'eInvoice') {
    return profile.eInvoiceSeries;
  }
  return (isInternetSale && profile.internetSeries) || profile.eArchiveSeries;
}

/** The profile's series was corrected after a send that is known to have left nothing at the provider. */
export function needsNewNumber(
  {eStatus, eDocument}: Invoice,
  profile: EInvoiceProfile,
): boolean {
  return (
    eStatus === 'failed' &&
    eDocument?.mayHaveArrived === false &&
    eDocument.sentAt === null &&
    !eDocument.number.startsWith(
      seriesFor(profile, eDocument.type, eDocument.internetSale !== null),
    )
  );
}

/** The provider has issued its e-invoice, so the buyer may be given it. */
export function hasStandingEDocument({
  status,
  eStatus,
  eDocument,
}: Invoice): boolean {
  return (
    status !== 'cancelled' &&
    eDocument?.cancellation === null &&
    (eStatus === 'accepted' ||
      (eStatus === 'sent' && Boolean(eDocument.awaits)))
  );
}

/** Gives an invoice its UUID and legal number, unless it has them. */
export async function createEDocument(
  context: RuleContext,
  invoiceId: string,
  type: EDocumentType,
): Promise<InvoiceWithEDocument> {
  const {records, workspace} = context;
  const facts = await loadEInvoiceFacts(records, workspace, invoiceId);
  if (hasEDocument(facts.invoice)) {
    return facts.invoice;
  }
  demandReviewed(workspace);
  refuseObstacles(eDocumentObstacles(facts));
  const {invoice} = facts;
  const profile = facts.profile as EInvoiceProfile;
  const issueDate = invoice.issueDate as string;
  const order = await load(records, 'orders', invoice.orderId);
  const internetSale = internetSaleOf(order, workspace.timeZone);
  const series =
    seriesFor(profile, type, internetSale !== null) + issueDate.slice(0, 4);
  const exemptionCode = invoice.vatByRate.some(({rate}) => rate === 0)
    ? profile.exemptionCode
    : null;
  const lost = await reclaimEDocument(context, invoice);
  const made = localMoment(context.now, workspace.timeZone);
  const numbered: InvoiceWithEDocument = {
    ...invoice,
    ...eInvoiceParties(facts),
    issueDate,
    eUuid: lost?.uuid ?? invoice.eUuid ?? context.newId(),
    eDocument: {
      type,
      number:
        lost?.number ?? numberIn(series, context.nextCount(series) as number),
      scenario: type === 'eInvoice' ? profile.scenario : 'EARSIVFATURA',
      typeCode:
        exemptionCode && exemptionCode !== NO_EXEMPTION ? 'ISTISNA' : 'SATIS',
      exemptionCode,
      internetSale,
      mayHaveArrived: false,
      sentAt: null,
      ...(made.date === issueDate && {issueTime: `${made.time}:00`}),
      cancellation: null,
    },
  };
  records.put('invoices', numbered);
  return numbered;
}

/** The text of the QR code that the tax authority prescribes for a printed e-invoice. */
export function eInvoiceQrText(invoice: InvoiceWithEDocument): string {
  const {eDocument} = invoice;
  return JSON.stringify({
    vkntckn: invoice.company.taxNumber,
    avkntckn: invoice.party.taxNumber,
    senaryo: eDocument.scenario,
    tip: eDocument.typeCode,
    tarih: invoice.issueDate,
    no: eDocument.number,
    ettn: invoice.eUuid,
    parabirimi: invoice.currency,
    malhizmettoplam: totalBeforeDiscount(invoice),
    ...Object.fromEntries(
      invoice.vatByRate.flatMap(({rate, net, vat}) => [
        [`kdvmatrah(${rate})`, net],
        [`hesaplanankdv(${rate})`, vat],
      ]),
    ),
    vergidahil: invoice.grandTotal,
    odenecek: invoice.grandTotal,
  });
}
