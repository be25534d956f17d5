// An order as a marketplace reports it, in terms that both marketplaces share.
import type {Decimal, Instant, RuleContext} from '../../core';
import {
  MARKETPLACE_NAMES,
  type InternetPaymentMethod,
  type ListingCodes,
  type Marketplace,
  type MarketplaceDetails,
} from '../../orders';

export interface ReportedGoods {
  externalId: string;
  listing: ListingCodes;
  qty: Decimal;
}

export interface ReportedLine extends ReportedGoods {
  description: string;
  /** What the buyer pays for the whole line, VAT included. */
  gross: Decimal;
  /** Null takes the product's. */
  vatRate: number | null;
}

export interface ReportedBuyer {
  customerId: string | null;
  name: string;
  /** As sent, placeholders included. */
  taxNumber: string | null;
  taxOffice: string | null;
  address: string | null;
  district: string | null;
  city: string | null;
}

interface Report {
  externalId: string;
  changedAt: Instant;
  orderNumber: string;
  /** What the seller has cancelled for lack of goods. */
  unsupplied?: ReportedGoods[];
}

export interface UnpaidReport extends Report {
  state: 'unpaid';
  goods?: ReportedGoods[];
}

/** Nothing is to be sent for it, so its content does not matter. */
export interface EndReport extends Report {
  state: 'cancelled' | 'split';
}

export const DELIVERY_FACTS = [
  'shipBy',
  'recipient',
  'parcels',
  'packed',
  'isExport',
  'replacementFor',
] as const;

export interface SaleReport
  extends Report, Pick<MarketplaceDetails, (typeof DELIVERY_FACTS)[number]> {
  state: 'open' | 'shipped' | 'returned';
  /** The marketplace ships it from its own warehouse. */
  shipsFromElsewhere?: boolean;
  hasInvoiceNumber?: boolean;
  /** Where the marketplace says what became of an invoice. */
  invoiceFile?: 'held' | 'rejected';
  placedAt: Instant;
  dispatchedAt: Instant | null;
  currency: string;
  paymentMethod: InternetPaymentMethod;
  carrier: string | null;
  buyer: ReportedBuyer;
  lines: ReportedLine[];
  /** The orders that this one is a part of, after a split or a partial cancellation. */
  replaces: string[];
}

export type ReportedOrder = UnpaidReport | EndReport | SaleReport;

/** An order that ended before it was ever imported, so that no old reply brings it in. */
export interface SkippedOrder {
  id: string;
  workspaceId: string;
}

/** One of a marketplace's own ids, made unique among all marketplaces. */
export function scopedId(marketplace: Marketplace, id: string): string {
  return `${marketplace}:${id}`;
}

/** What has been sold is sold: the marketplace's steps pass every shortage. */
export function asMarketplace(
  context: RuleContext,
  marketplace: Marketplace,
): RuleContext {
  const name = MARKETPLACE_NAMES[marketplace];
  return {...context, actor: {userId: null, name, role: 'owner'}};
}
