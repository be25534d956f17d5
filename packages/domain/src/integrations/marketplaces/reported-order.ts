// An order as a marketplace reports it, in terms that both marketplaces share.
import type {Decimal, Instant, RuleContext} from '../../core';
import {
  MARKETPLACE_NAMES,
  type InternetPaymentMethod,
  type ListingCodes,
  type Marketplace,
} from '../../orders';

export interface ReportedLine {
  externalId: string;
  listing: ListingCodes;
  description: string;
  qty: Decimal;
  /** What the buyer pays for the whole line, VAT included. */
  gross: Decimal;
  vatRate: number;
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
}

/** Nothing is to be sent for it, so its content does not matter. */
export interface IdleReport extends Report {
  state: 'unpaid' | 'cancelled' | 'split';
}

export interface SaleReport extends Report {
  state: 'open' | 'shipped' | 'returned';
  orderNumber: string;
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

export type ReportedOrder = IdleReport | SaleReport;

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
