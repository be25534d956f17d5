// Products made from listings that match nothing in the catalogue.
import {groupBy, uniq, uniqBy} from 'es-toolkit';
import {
  createProduct,
  loadItems,
  MOST_OPTIONS,
  newProductSchema,
  optionsKey,
} from '../../catalog';
import {
  codeKey,
  Refusal,
  validate,
  WorkingSet,
  type RuleContext,
  type Wording,
} from '../../core';
import type {Marketplace} from '../../orders';
import {chooseVariant, sharedSkusOf, sureMatchOf} from './listing-review';
import {listingsWithKeys, type Listing, type Offer} from './listings';
import {rematchOrders} from './order-attention';

type Offered = Listing & {offer: Offer};

export interface ListedProducts {
  /** Products made, and the listings that now have a variant. */
  created: number;
  linked: number;
  skipped: Array<{key: string; name: string; reason: Wording}>;
}

export function offerName({name, options}: Offer): string {
  const values = Object.values(options).join(' / ');
  return values ? `${name} (${values})` : name;
}

/** A family is one product only if its options tell its members apart. */
function productsOf(family: Offered[]): Offered[][] {
  const offers = family.map(({offer}) => offer);
  const kinds = offers.map(({options, vatRate}) =>
    JSON.stringify([Object.keys(options).sort(), vatRate]),
  );
  const isOne =
    uniq(kinds).length === 1 &&
    uniq(offers.map(({options}) => optionsKey(options))).length ===
      offers.length &&
    offers.every(({options}) => Object.keys(options).length <= MOST_OPTIONS);
  return isOne ? [family] : family.map(listing => [listing]);
}

async function createFrom(
  context: RuleContext,
  listings: Offered[],
  sharedSkus: Set<string>,
  ordered: Map<string, number>,
): Promise<void> {
  const [first, another] = listings as [Offered, Offered?];
  const skuOf = ({sku, key}: Listing): string =>
    sku && !sharedSkus.has(codeKey(sku)) ? sku : key;
  const price = first.offer.price ?? '0';
  const variants = listings.map(listing => ({
    id: context.newId(),
    options: another ? listing.offer.options : {},
    sku: skuOf(listing),
    barcode: listing.barcode,
    salePrice: listing.offer.price === price ? null : listing.offer.price,
    // The marketplace's figure is already less what its open orders will take.
    stockQty: String(
      (listing.offer.qty ?? 0) + (ordered.get(listing.key) ?? 0),
    ),
  }));
  const product = validate(newProductSchema, {
    name: another ? first.offer.name : offerName(first.offer),
    sku: skuOf(first),
    unit: 'piece',
    vatRate: first.offer.vatRate ?? undefined,
    salePrice: price,
    pricesIncludeVat: true,
    variants,
  });
  await createProduct.run(context, product);
  variants.forEach(({id}, at) =>
    chooseVariant(context, listings[at] as Listing, id),
  );
}

async function orderedByKey(
  {records}: RuleContext,
  marketplace: Marketplace,
): Promise<Map<string, number>> {
  const ordered = new Map<string, number>();
  for (const {channel, lines} of await records.find('orders', 'attention', [
    'mapping',
  ])) {
    for (const {listing, qty} of channel === marketplace ? lines : []) {
      const key = listing?.key ?? '';
      ordered.set(key, (ordered.get(key) ?? 0) + Number(qty));
    }
  }
  return ordered;
}

/** Makes products of the unmatched ones among these listings and their other sizes and colours. */
export async function createListedProducts(
  context: RuleContext,
  marketplace: Marketplace,
  keys: string[],
): Promise<ListedProducts> {
  const {records} = context;
  const named = await listingsWithKeys(records, marketplace, keys);
  const kin = await records.find(
    'listings',
    'family',
    named.flatMap(({offer}) => offer?.family ?? []),
  );
  const all = uniqBy([...named, ...kin], ({id}) => id).filter(
    each => each.marketplace === marketplace,
  );
  const sharedSkus = sharedSkusOf(all);
  const ordered = await orderedByKey(context, marketplace);
  const outcome: ListedProducts = {created: 0, linked: 0, skipped: []};

  const unmatched: Offered[] = [];
  const items = await loadItems(
    records,
    all.flatMap(({variantId}) => variantId ?? []),
  );
  for (const listing of all.filter(
    (each): each is Offered =>
      !items.has(each.variantId ?? '') && Boolean(each.offer),
  )) {
    // The product may have been added since the listings were read.
    const variantId = await sureMatchOf(context, listing, sharedSkus);
    if (variantId) {
      chooseVariant(context, listing, variantId);
      outcome.linked += 1;
    } else {
      unmatched.push(listing);
    }
  }
  const families = groupBy(
    unmatched,
    ({id, offer}) => `${marketplace} ${offer.family ?? id}`,
  );
  for (const listings of Object.values(families).flatMap(productsOf)) {
    const attempt = new WorkingSet(records);
    try {
      await createFrom(
        {...context, records: attempt},
        listings,
        sharedSkus,
        ordered,
      );
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      outcome.skipped.push(
        ...listings.map(({key, offer}) => ({
          key,
          name: offerName(offer),
          reason: error.wording,
        })),
      );
      continue;
    }
    records.apply(attempt.changes());
    outcome.created += 1;
    outcome.linked += listings.length;
  }
  await rematchOrders(context);
  return outcome;
}
