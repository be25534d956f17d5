/** A sale in a few words, from which each stand-in writes its marketplace's full body. */
export interface Sale {
  orderNumber?: string;
  /** In the marketplace's own words, such as `Created` or `Open`. */
  status?: string;
  /** Epoch milliseconds; now unless given. */
  placedAt?: number;
  /** Epoch milliseconds; two days after the sale unless given. */
  shipBy?: number;
  buyer?: Partial<Buyer>;
  lines: SaleLine[];
}

export interface SaleLine {
  sku: string;
  barcode?: string;
  name?: string;
  qty?: number;
  /** Of one unit, VAT included. */
  price?: number;
  vatRate?: number;
}

/** A listing in a few words. */
export interface Listed extends Omit<SaleLine, 'qty'> {
  stock?: number;
  /** Equal for the sizes and colours of one product. */
  family?: string;
  colour?: string;
  size?: string;
  /** Hepsiburada ships it from its own warehouse. */
  isFulfilledByHB?: boolean;
}

export type FullListing = Listed & Required<SaleLine>;

export function fullListing(listed: Listed): FullListing {
  return linesOf({lines: [listed]})[0] as FullListing;
}

export interface Buyer {
  id: number;
  name: string;
  identityNumber: string;
  company: {name: string; taxNumber: string; taxOffice: string} | null;
  address: string;
  district: string;
  city: string;
}

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const TURKISH_OFFSET_MS = 3 * HOUR_MS;

export function shipByOf({shipBy, placedAt = Date.now()}: Sale): number {
  return shipBy ?? placedAt + 2 * DAY_MS;
}

export function buyerOf(sale: Sale): Buyer {
  return {
    id: 60_000_001,
    name: 'Elif Örnekoğlu',
    identityNumber: '11111111111',
    company: null,
    address: 'Örnek Mahallesi Deneme Sokak No: 2',
    district: 'Bornova',
    city: 'İzmir',
    ...sale.buyer,
  };
}

export function linesOf(sale: Sale): Array<Required<SaleLine>> {
  return sale.lines.map(line => ({
    barcode: `BC-${line.sku}`,
    name: line.sku,
    qty: 1,
    price: 120,
    vatRate: 20,
    ...line,
  }));
}

let serial = 0;

/** A number that no other order, package or line of this process has. */
export function nextSerial(): number {
  serial += 1;
  return serial;
}
