import type {CalendarDate, Instant} from '../core';

export const MARKETPLACES = ['marketplaceA', 'marketplaceB'] as const;
export type Marketplace = (typeof MARKETPLACES)[number];
export type Channel = 'direct' | Marketplace;

export const MARKETPLACE_NAMES: Record<Marketplace, string> = {
  marketplaceA: 'Trendyol',
  marketplaceB: 'Hepsiburada',
};

/** Where an order stands on the marketplace. `split` is replaced by new orders. */
export type MarketplaceState =
  'unpaid' | 'open' | 'shipped' | 'returned' | 'cancelled' | 'split';

/** What the marketplace reported after the order had gone too far here to follow. */
export type MarketplaceFlag =
  'cancelled' | 'split' | 'changed' | 'returned' | 'shipped';

/** `intermediary`: the marketplace collected the money and does not say how. */
export type InternetPaymentMethod =
  'card' | 'transfer' | 'cashOnDelivery' | 'intermediary';

/** The marketplace's side of an order, which internet-sale invoices also state. */
export interface MarketplaceDetails {
  /** The number that the buyer knows. Several packages may share it. */
  orderNumber: string;
  site: string;
  paymentMethod: InternetPaymentMethod;
  paymentDate: CalendarDate;
  carrier: string | null;
  /** Null until the marketplace reports that the carrier has it. */
  dispatchDate: CalendarDate | null;
  /** When the goods left, if the marketplace says. A count made since has seen them go. */
  dispatchedAt?: Instant;
  state: MarketplaceState;
  /** The marketplace's time of the last change taken; older replies are ignored. */
  changedAt: Instant;
  flag: MarketplaceFlag | null;
}

/** How a marketplace names a product that it sells for us. */
export interface ListingCodes {
  /** What it takes stock by: Trendyol's barcode, Hepsiburada's own SKU. */
  key: string;
  sku: string | null;
  barcode: string | null;
}

/** What a person has to do about an imported order, if anything. */
export function attentionOf(order: {
  needsMapping: boolean;
  marketplace?: MarketplaceDetails;
}): 'mapping' | 'flag' | null {
  if (order.needsMapping) {
    return 'mapping';
  }
  return order.marketplace?.flag ? 'flag' : null;
}
