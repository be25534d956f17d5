import type {AcceptedShortage} from '../catalog';
import {
  localMoment,
  type CalendarDate,
  type Decimal,
  type Instant,
  type Versioned,
} from '../core';
import type {
  Channel,
  ListingCodes,
  MarketplaceDetails,
} from './marketplace-details';
import type {PricedLine, PriceTerms, Totals} from './totals';

export const ORDER_KINDS = ['sales', 'purchase'] as const;
export type OrderKind = (typeof ORDER_KINDS)[number];

export const ORDER_STATUSES = [
  'draft',
  'confirmed',
  'shipped',
  'received',
  'invoiced',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const MOST_LINES = 1000;

export interface OrderLine extends PricedLine {
  id: string;
  /** Null on a service, and on a marketplace line that needs mapping. */
  variantId: string | null;
  lineNet: Decimal;
  /** What a service is, or a marketplace's own text for the line. */
  description?: string;
  /** A marketplace's id of the line, and its codes for what was sold. */
  externalId?: string;
  listing?: ListingCodes;
  /** The marketplace named no VAT rate, so the line has its product's. */
  takesProductVat?: true;
  /** What one unit cost when the line was shipped, if that was known. */
  unitCost?: Decimal | null;
}

export type OrderEventType =
  | 'created'
  | 'edited'
  | 'confirmed'
  | 'shipped'
  | 'received'
  | 'invoiced'
  | 'invoiceCancelled'
  | 'takenBack'
  | 'returned'
  | 'returnCancelled'
  | 'cancelled'
  | 'mapped'
  | 'unsupplied'
  | 'flagged'
  | 'flagCleared';

export interface OrderEvent {
  type: OrderEventType;
  at: Instant;
  userId: string | null;
  userName: string;
  /** A stock shortage was overridden in this step. */
  override?: true;
  /** An owner let the order pass its customer's credit limit in this step. */
  overrideCredit?: true;
}

export interface Order extends Versioned, PriceTerms, Totals {
  kind: OrderKind;
  /** Null until the server has seen the order. */
  number: string | null;
  contactId: string;
  channel: Channel;
  externalId: string | null;
  marketplace?: MarketplaceDetails;
  status: OrderStatus;
  date: CalendarDate;
  note: string | null;
  lines: OrderLine[];
  /** It reserved past what was available. */
  overridden: boolean;
  /** By how much. Shipping asks no second time about these, and does about any other. */
  overriddenShortages?: AcceptedShortage[];
  needsMapping: boolean;
  /** The order that took the rest when this one shipped in part. */
  backorderId: string | null;
  /** On a backorder: the order that it is the rest of. */
  backorderOf: string | null;
  /** On a backorder: since when that order had held the goods. */
  reservedAt?: Instant;
  /** The order whose returned goods these replace. */
  exchangeOf?: string;
  /** The exchanges that were made before its invoice was issued. */
  sharesDepositWith?: string[];
  /**
   * Goods that change its cost but not its lines: above 0 those that were taken back
   * damaged, and below 0 those that a marketplace's exchange put back in stock.
   */
  unbilledGoods?: Array<Pick<OrderLine, 'variantId' | 'qty' | 'unitCost'>>;
  /** Its one live invoice. */
  invoiceId: string | null;
  timeline: OrderEvent[];
}

/** The day on which the order was shipped or received, if it has been. */
export function fulfilledOn(
  order: Order,
  timeZone: string,
): CalendarDate | null {
  const event = order.timeline.find(
    ({type}) => type === 'shipped' || type === 'received',
  );
  return event ? localMoment(event.at, timeZone).date : null;
}
