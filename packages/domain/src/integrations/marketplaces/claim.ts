import {type Instant, type Versioned} from '../../core';
import type {Marketplace, Order, OrderLine} from '../../orders';

export interface ClaimLine {
  /** The marketplace's id of the sold line, and its listing's key. */
  externalId: string;
  key: string | null;
  description: string;
  qty: number;
  /** The part of it that the buyer gets goods for, in place of money. */
  exchangedQty: number;
}

/** `outdated`: it was received, and has ended otherwise on the marketplace since. */
export type ClaimStatus =
  'expected' | 'received' | 'outdated' | 'closed' | 'withdrawn';

export interface ClaimFacts {
  externalId: string;
  orderNumber: string;
  claimedAt: Instant;
  /** When the marketplace decides it by itself. */
  answerBy: Instant | null;
  /** Not so for a missing invoice, item or part. */
  bringsGoods: boolean;
  reason: string | null;
  /** On the parcel that comes back. */
  cargoBarcode: string | null;
  lines: ClaimLine[];
}

/** A buyer's request after delivery, most often to send goods back. */
export interface Claim extends Versioned, ClaimFacts {
  marketplace: Marketplace;
  status: ClaimStatus;
  /** Null if the sale was never imported. */
  orderId: string | null;
  receivedAt: Instant | null;
  /** What receiving it made, if an issued invoice was credited. */
  returnId: string | null;
}

export function isOpenClaim({status}: Claim): boolean {
  return status === 'expected' || status === 'outdated';
}

/** A claim on a replacement names a line that the sale itself lacks, so the listing decides then. */
export function soldLineOf(
  {lines}: Order,
  {externalId, key}: ClaimLine,
): OrderLine | undefined {
  return (
    lines.find(line => line.externalId === externalId) ??
    lines.find(line => line.listing?.key === key)
  );
}
