import type {Instant, ListingCodes, ReportedOrder, Wording} from '@erp/domain';

export interface PullRequest {
  since: Instant;
  until: Instant;
  /** Nothing has been imported yet, so orders that have ended are of no interest. */
  isFirst: boolean;
  /** The orders that wait here: each line's quantity, by the marketplace's ids. */
  unshipped(): Promise<Map<string, Map<string, string>>>;
}

/** One order that could not be read; the others go on. */
export interface BadOrder {
  label: string;
  fault: Wording;
}

export type Reading = ReportedOrder | BadOrder;

export interface StockLevel extends ListingCodes {
  qty: number;
}

/** The refused listings' reasons, by listing key. */
export type PushResult = Map<string, string>;

/** One seller's account on one marketplace. A call that fails throws a MarketplaceError. */
export interface MarketplaceClient {
  readonly mostPerPush: number;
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
}

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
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
