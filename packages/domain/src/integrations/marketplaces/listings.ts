import Big from 'big.js';
import {isEqual, pick} from 'es-toolkit';
import {
  availableQty,
  isLive,
  loadItems,
  variantsWithBarcode,
  type OptionValues,
  type Variant,
} from '../../catalog';
import {
  codeKey,
  exact,
  fieldMessages,
  invalid,
  NO_SUCH_RECORD,
  type Decimal,
  type Instant,
  type RecordReader,
  type RuleContext,
} from '../../core';
import type {ListingCodes, Marketplace} from '../../orders';
import {integrationOf} from './integration';
import {scopedId} from './reported-order';

/** What a marketplace says of a listing. */
export interface Offer {
  name: string;
  /** Equal for the sizes and colours of one product. */
  family: string | null;
  options: OptionValues;
  /** VAT included. */
  price: Decimal | null;
  vatRate: number | null;
  qty: number | null;
}

/** A product on a marketplace, and which of our variants it is. */
export interface Listing extends ListingCodes {
  id: string;
  workspaceId: string;
  marketplace: Marketplace;
  variantId: string | null;
  /** A person picked the variant, which outranks any SKU. */
  chosen: boolean;
  /** The stock last sent; null while the marketplace's figure may differ from it. */
  pushedQty: number | null;
  /** It was matched then, and its stock is not sent until an owner agrees or it sells. */
  waitingSince?: Instant | null;
  offer?: Offer;
}

/** What a marketplace may sell: available stock less what is held, rounded down and never below 0. */
export function sellableQty(variant: Variant, heldQty = 0): number {
  const whole = exact(availableQty(variant)).round(0, Big.roundDown);
  return Math.max(0, whole.toNumber() - heldQty);
}

export function isStockSent({variantId, waitingSince}: Listing): boolean {
  return variantId !== null && !waitingSince;
}

export function listingsWithKeys(
  records: RecordReader,
  marketplace: Marketplace,
  keys: string[],
): Promise<Listing[]> {
  return records.get(
    'listings',
    keys.map(key => scopedId(marketplace, key)),
  );
}

export async function rememberListing(
  {records, workspace}: RuleContext,
  marketplace: Marketplace,
  codes: ListingCodes,
  news: Partial<Listing>,
): Promise<void> {
  const [known] = await listingsWithKeys(records, marketplace, [codes.key]);
  const listing: Listing = {
    id: scopedId(marketplace, codes.key),
    workspaceId: workspace.id,
    marketplace,
    variantId: null,
    chosen: false,
    pushedQty: null,
    ...known,
    ...pick(codes, ['key', 'sku']),
    barcode: codes.barcode ?? known?.barcode ?? null,
    ...news,
  };
  if (!isEqual(listing, known)) {
    records.put('listings', listing);
  }
}

/** A sale or a cancellation has moved the marketplace's own figures, so ours are due again. */
export async function doubtPushedStock(
  {records}: RuleContext,
  marketplace: Marketplace,
  goods: Array<{listing: ListingCodes}>,
  direction: 'down' | 'up',
): Promise<void> {
  const keys = goods.map(({listing}) => listing.key);
  for (const listing of await listingsWithKeys(records, marketplace, keys)) {
    if (
      listing.pushedQty !== null &&
      (listing.pushedQty > 0 || direction === 'up')
    ) {
      records.put('listings', {...listing, pushedQty: null});
    }
  }
}

export async function firstLiveVariant(
  records: RecordReader,
  ids: string[],
): Promise<string | null> {
  const items = await loadItems(records, ids);
  return (
    ids.find(id => {
      const item = items.get(id);
      return item && isLive(item);
    }) ?? null
  );
}

export async function demandLiveVariant(
  records: RecordReader,
  variantId: string,
): Promise<void> {
  const item = (await loadItems(records, [variantId])).get(variantId);
  if (!item || !isLive(item)) {
    throw invalid({variantId: item ? fieldMessages.archived : NO_SUCH_RECORD});
  }
}

/** The live variants that have a listing's codes. */
export async function variantsWithCodes(
  records: RecordReader,
  {sku, barcode}: ListingCodes,
): Promise<{bySku: string | null; byBarcode: string | null}> {
  const liveAmong = (variants: Variant[]): Promise<string | null> =>
    firstLiveVariant(
      records,
      variants.map(({id}) => id),
    );
  return {
    bySku:
      sku &&
      (await liveAmong(
        await records.find('variants', 'skuKey', [codeKey(sku)]),
      )),
    byBarcode:
      barcode && (await liveAmong(await variantsWithBarcode(records, barcode))),
  };
}

/** A sale starts a listing's stock, unless the owner has yet to see what connecting will change. */
export async function waitAfterSale(
  {records, now}: RuleContext,
  marketplace: Marketplace,
  known: Listing | undefined,
): Promise<Instant | null> {
  const waits =
    !(known && isStockSent(known)) &&
    (await integrationOf(records, marketplace))?.awaitsStockReview;
  return waits ? (known?.waitingSince ?? now) : null;
}

/** The variant of a sold listing: the remembered choice, else by SKU, else by barcode. */
export async function matchListing(
  context: RuleContext,
  marketplace: Marketplace,
  codes: ListingCodes,
): Promise<string | null> {
  const {records} = context;
  const [known] = await listingsWithKeys(records, marketplace, [codes.key]);
  const choice =
    known?.chosen && known.variantId
      ? await firstLiveVariant(records, [known.variantId])
      : null;
  const {bySku, byBarcode} = await variantsWithCodes(records, codes);
  const variantId = choice ?? bySku ?? byBarcode;
  if (variantId) {
    await rememberListing(context, marketplace, codes, {
      variantId,
      chosen: choice !== null,
      waitingSince: await waitAfterSale(context, marketplace, known),
    });
  }
  return variantId;
}
