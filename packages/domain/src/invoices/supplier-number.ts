import {codeKey, Refusal, type RecordReader} from '../core';
import type {Invoice} from './invoice';

/** Equal for two standing invoices of one supplier, year and supplier's number. */
export function supplierNumberKey(invoice: Invoice): string | null {
  const {kind, status, contactId, supplierNumber} = invoice;
  if (!supplierNumber || kind !== 'purchase' || status === 'cancelled') {
    return null;
  }
  const year = (invoice.issueDate ?? invoice.createdAt).slice(0, 4);
  return `${contactId} ${year} ${codeKey(supplierNumber)}`;
}

/** A bill that is entered twice gets paid twice. A number that `stored` has already is left alone. */
export async function refuseTakenSupplierNumber(
  records: RecordReader,
  invoice: Invoice,
  stored?: Invoice,
): Promise<void> {
  const key = supplierNumberKey(invoice);
  if (!key || (stored && supplierNumberKey(stored) === key)) {
    return;
  }
  const [other] = await records.find('invoices', 'supplierNumberKey', [key]);
  if (other) {
    const {number, orderNumber} = other;
    const wording = {
      en: `This supplier's number is already on ${number ?? `the draft invoice of ${orderNumber ?? 'another order'}`}`,
      tr: `Tedarikçinin bu numarası başka bir faturada kayıtlı: ${number ?? `${orderNumber ?? 'başka bir sipariş'} (taslak fatura)`}`,
    };
    const fields = {supplierNumber: wording};
    throw new Refusal('SUPPLIER_NUMBER_TAKEN', wording, {}, fields);
  }
}
