import type {CalendarDate, Decimal, RecordReader, Versioned} from '../core';
import type {InvoiceLine} from '../invoices';
import {
  ORDER_KIND_RULES,
  type Channel,
  type OrderKind,
  type Totals,
} from '../orders';

export type ReturnStatus = 'issued' | 'cancelled';

/** Its `id` is that of the invoice's line, which a return has twice if only some of it is damaged. */
export interface ReturnLine extends Pick<
  InvoiceLine,
  | 'id'
  | 'type'
  | 'variantId'
  | 'description'
  | 'sku'
  | 'unit'
  | 'vatRate'
  | 'lineNet'
  | 'lineVat'
> {
  /** 0 where money is credited without goods. */
  qty: Decimal;
  /** Whether stock moved: not for damaged goods, a service or money alone. */
  restock: boolean;
  /** On a customer's return: what a unit cost when it was shipped, if that is known. */
  unitCost: Decimal | null;
}

/** What came back on an issued invoice. All its figures are positive. */
export interface Return extends Versioned, Totals {
  kind: OrderKind;
  /** Null until the server has seen the return. */
  number: string | null;
  /** That of the buyer's own return invoice, or of the expense note. */
  documentNumber: string | null;
  status: ReturnStatus;
  date: CalendarDate;
  reason: string | null;
  invoiceId: string;
  invoiceNumber: string | null;
  orderId: string;
  channel: Channel;
  contactId: string;
  currency: string;
  /** Whether the invoice's amounts include VAT, and so those that the return shows. */
  pricesIncludeVat: boolean;
  lines: ReturnLine[];
  /** The order whose goods were given in exchange. */
  exchangeOrderId: string | null;
  recordedBy: string;
}

export function isStandingReturn({status}: Pick<Return, 'status'>): boolean {
  return status !== 'cancelled';
}

export async function standingReturns(
  records: RecordReader,
  invoiceId: string,
): Promise<Return[]> {
  const all = await records.find('returns', 'invoiceId', [invoiceId]);
  return all.filter(isStandingReturn);
}

export function isReturnNumber(number: string | null): boolean {
  return Object.values(ORDER_KIND_RULES).some(({returnPrefix}) =>
    number?.startsWith(`${returnPrefix}-`),
  );
}

/** What a line stands for, where that is not goods back on the shelf. */
export function remarkOn(
  line: ReturnLine,
): 'priceDifference' | 'damaged' | null {
  if (line.qty === '0') {
    return 'priceDifference';
  }
  return line.variantId && !line.restock ? 'damaged' : null;
}
