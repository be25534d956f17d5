import {
  HOUR_MS,
  type ImportedOrder,
  type Instant,
  type ListingCodes,
  type Parcel,
  type ReportedClaim,
  type ReportedListing,
  type ReportedOrder,
  type Wording,
  type WriteBack,
} from '@erp/domain';

export interface PullRequest {
  since: Instant;
  until: Instant;
  /** Nothing has been imported yet, so orders that have ended are of no interest. */
  isFirst: boolean;
  unshipped(): Promise<ImportedOrder[]>;
}

/** One order that could not be read; the others go on. */
export interface BadOrder {
  label: string;
  fault: Wording;
  unknown?: {externalId: string; status: string};
}

export type Reading = ReportedOrder | BadOrder;

export interface StockLevel extends ListingCodes {
  qty: number;
}

/** The refused listings' reasons, by listing key. */
export type PushResult = Map<string, string>;

/** Each marketplace asks for the form that it takes. */
export interface OutgoingInvoice {
  /** The legal one, if it has one. */
  number: string | null;
  issuedAt: Instant;
  pdf(): Promise<Uint8Array>;
  link(): Promise<string>;
}

export type MissingLines = NonNullable<WriteBack['lines']>;

/** One seller's account on one marketplace. A call that fails throws a MarketplaceError. */
export interface MarketplaceClient {
  readonly mostPerPush: number;
  /** Each pull reports every unpaid order, not only those that changed. */
  readonly listsAllUnpaid: boolean;
  checkCredentials(): Promise<void>;
  /** Every order that changed in the period, a page at a time. It may repeat some. */
  pull(request: PullRequest): AsyncIterable<Reading[]>;
  /** Answers the id of the batch, which the marketplace works through later. */
  pushStock(levels: StockLevel[]): Promise<string>;
  /** Null while the batch is still being worked through. */
  readPushResult(
    batchId: string,
    levels: StockLevel[],
  ): Promise<PushResult | null>;
  readListings(): Promise<ReportedListing[]>;
  /** At least the claims that changed in the period. */
  readClaims(
    since: Instant,
    until: Instant,
  ): Promise<Array<ReportedClaim | BadOrder>>;
  readonly orders: OrderDesk;
}

/** The calls about one order. */
export interface OrderDesk {
  /** Null if the marketplace no longer lists it. */
  lookUp(order: ImportedOrder): Promise<Reading | null>;
  /** Answers its packages, where packing makes them. */
  pack(order: ImportedOrder): Promise<Parcel[] | void>;
  sendInvoiceNumber?(order: ImportedOrder, number: string): Promise<void>;
  /** Fails with status 409 if the order has an invoice there already. */
  sendInvoice(order: ImportedOrder, invoice: OutgoingInvoice): Promise<void>;
  reportUnsupplied(order: ImportedOrder, lines: MissingLines): Promise<void>;
}

/** Turkish time has been UTC+3 all year since 2016. */
export const TURKISH_OFFSET_MS = 3 * HOUR_MS;

/** Cuts a period into windows of at most the given length, oldest first. */
export function windowsOf(
  from: number,
  to: number,
  length: number,
): Array<[number, number]> {
  return Array.from({length: Math.ceil((to - from) / length)}, (_, index) => [
    from + index * length,
    Math.min(to, from + (index + 1) * length),
  ]);
}
