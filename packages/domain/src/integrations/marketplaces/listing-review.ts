// Listings that have not sold yet: reading them, linking them, and letting their stock go.
import {countBy} from 'es-toolkit';
import {barcodeSpellings, loadItems} from '../../catalog';
import {
  codeKey,
  invalid,
  NO_SUCH_RECORD,
  type Instant,
  type RuleContext,
} from '../../core';
import type {ListingCodes, Marketplace} from '../../orders';
import {
  demandLiveVariant,
  firstLiveVariant,
  isStockSent,
  listingsWithKeys,
  rememberListing,
  variantsWithCodes,
  type Listing,
  type Offer,
} from './listings';
import {remapOrders} from './order-attention';

export interface ReportedListing extends ListingCodes {
  offer: Offer;
  /** The marketplace keeps its stock in a warehouse of its own. */
  isStockedElsewhere?: boolean;
}

export const LISTING_FILTERS = [
  'all',
  'unmatched',
  'changing',
  'matched',
] as const;
export type ListingFilter = (typeof LISTING_FILTERS)[number];

export interface ListingRow extends ListingCodes {
  name: string;
  variantId: string | null;
  productId: string | null;
  itemName: string | null;
  /** `waiting`: matched, but its stock has not been let go yet. */
  state: 'unmatched' | 'waiting' | 'sent';
  /** The marketplace's stock when it was last read or sent. */
  listedQty: number | null;
  /** What we send, or would. */
  sellableQty: number | null;
  /** Left out of that for unpaid orders, and for goods that were found missing. */
  unpaidQty: number;
  missingQty: number;
}

export interface ListingPage {
  items: ListingRow[];
  hasMore: boolean;
  /** `changing` are the waiting ones whose stock would change, and `emptied` those of them that would go off sale. */
  counts: Record<ListingFilter | 'waiting' | 'emptied', number>;
  /** Stands for the waiting listings as they are now. */
  asOf: Instant | null;
}

/** The SKUs that several listings have, and that so name none of them. */
export function sharedSkusOf(listings: ListingCodes[]): Set<string> {
  const counts = countBy(listings, ({sku}): string => `:${codeKey(sku ?? '')}`);
  return new Set(
    Object.keys(counts).flatMap(key =>
      Number(counts[key]) > 1 ? key.slice(1) : [],
    ),
  );
}

/** Without a sale to go by, a match must be beyond doubt: the barcode, or a SKU of its own, and no clash between them. */
export async function sureMatchOf(
  {records}: RuleContext,
  codes: ListingCodes,
  sharedSkus: Set<string>,
): Promise<string | null> {
  const {bySku, byBarcode} = await variantsWithCodes(records, codes);
  if (bySku && byBarcode && bySku !== byBarcode) {
    return null;
  }
  return byBarcode ?? (sharedSkus.has(codeKey(codes.sku ?? '')) ? null : bySku);
}

/** Stores what the marketplace lists. No stock is sent because of it. */
export async function takeListings(
  context: RuleContext,
  marketplace: Marketplace,
  reported: ReportedListing[],
  sharedSkus: Set<string>,
): Promise<void> {
  const {records} = context;
  const stored = await listingsWithKeys(
    records,
    marketplace,
    reported.map(({key}) => key),
  );
  const byKey = new Map(stored.map(listing => [listing.key, listing]));
  // Read together now, so that the loop finds them in memory.
  const candidates = [
    ...(await records.find(
      'variants',
      'skuKey',
      reported.map(({sku}) => codeKey(sku ?? '')),
    )),
    ...(await records.find(
      'variants',
      'barcode',
      reported.flatMap(({barcode}) => barcodeSpellings(barcode ?? '')),
    )),
  ];
  await loadItems(records, [
    ...candidates.map(({id}) => id),
    ...stored.flatMap(({variantId}) => variantId ?? []),
  ]);

  for (const {offer, isStockedElsewhere, ...codes} of reported) {
    const known = byKey.get(codes.key);
    if (isStockedElsewhere) {
      if (known) {
        records.remove('listings', known.id);
      }
      continue;
    }
    const stands =
      known?.variantId &&
      (isStockSent(known)
        ? (await records.get('variants', [known.variantId])).length > 0
        : known.chosen && (await firstLiveVariant(records, [known.variantId])));
    const variantId = stands
      ? known.variantId
      : await sureMatchOf(context, codes, sharedSkus);
    await rememberListing(context, marketplace, codes, {
      offer,
      ...(variantId !== known?.variantId && {
        variantId,
        chosen: false,
        pushedQty: null,
        waitingSince: variantId && context.now,
      }),
    });
  }
}

/** A listing whose stock is not being sent yet goes on waiting. */
export function chooseVariant(
  context: RuleContext,
  listing: Listing,
  variantId: string,
): void {
  context.records.put('listings', {
    ...listing,
    variantId,
    chosen: true,
    waitingSince: isStockSent(listing) ? null : context.now,
  });
}

export async function linkListing(
  context: RuleContext,
  marketplace: Marketplace,
  {key, variantId}: {key: string; variantId: string},
): Promise<void> {
  const [listing] = await listingsWithKeys(context.records, marketplace, [key]);
  if (!listing) {
    throw invalid({key: NO_SUCH_RECORD});
  }
  await demandLiveVariant(context.records, variantId);
  chooseVariant(context, listing, variantId);
  await remapOrders(context, marketplace, key, variantId);
}

/** Lets stock go to the listings that were waiting at that moment, or to the named ones among them. */
export async function approveListings(
  {records}: RuleContext,
  marketplace: Marketplace,
  {asOf, keys}: {asOf: Instant; keys?: string[]},
): Promise<void> {
  const listings = keys
    ? await listingsWithKeys(records, marketplace, keys)
    : await records.find('listings', 'marketplace', [marketplace]);
  for (const listing of listings) {
    if (listing.waitingSince && listing.waitingSince <= asOf) {
      records.put('listings', {...listing, waitingSince: null});
    }
  }
}
