import Big from 'big.js';
import {
  availableQty,
  isLive,
  loadItems,
  variantsWithBarcode,
  type Variant,
} from '../../catalog';
import {codeKey, exact, type RuleContext} from '../../core';
import type {ListingCodes, Marketplace} from '../../orders';
import {scopedId} from './reported-order';

/** A product on a marketplace that is known to be one of our variants. */
export interface Listing extends ListingCodes {
  id: string;
  workspaceId: string;
  marketplace: Marketplace;
  variantId: string;
  /** A person picked the variant, which outranks any SKU. */
  chosen: boolean;
  /** The stock last sent; null while the marketplace's figure may differ from it. */
  pushedQty: number | null;
}

/** What a marketplace may sell: available stock, rounded down and never below 0. */
export function sellableQty(variant: Variant): number {
  const whole = exact(availableQty(variant)).round(0, Big.roundDown);
  return Math.max(0, whole.toNumber());
}

export function rememberListing(
  {records, workspace}: RuleContext,
  marketplace: Marketplace,
  codes: ListingCodes,
  match: Pick<Listing, 'variantId' | 'chosen' | 'pushedQty'>,
): void {
  records.put('listings', {
    id: scopedId(marketplace, codes.key),
    workspaceId: workspace.id,
    marketplace,
    ...codes,
    ...match,
  });
}

/** The variant of a sold listing: the remembered choice, else by SKU, else by barcode. */
export async function matchListing(
  context: RuleContext,
  marketplace: Marketplace,
  codes: ListingCodes,
): Promise<string | null> {
  const {records} = context;
  const [known] = await records.get('listings', [
    scopedId(marketplace, codes.key),
  ]);
  const choice = known?.chosen ? [known.variantId] : [];
  const coded = [
    ...(await records.find(
      'variants',
      'skuKey',
      codes.sku ? [codeKey(codes.sku)] : [],
    )),
    ...(codes.barcode ? await variantsWithBarcode(records, codes.barcode) : []),
  ];
  const ids = [...choice, ...coded.map(variant => variant.id)];
  const items = await loadItems(records, ids);
  const variantId = ids.find(id => {
    const item = items.get(id);
    return item && isLive(item);
  });
  if (variantId) {
    const chosen = choice.includes(variantId);
    // The sale has lowered the marketplace's own figure, unless that was 0.
    const pushedQty = known?.pushedQty === 0 ? 0 : null;
    rememberListing(context, marketplace, codes, {
      variantId,
      chosen,
      pushedQty,
    });
  }
  return variantId ?? null;
}
