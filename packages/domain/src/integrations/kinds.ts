import {kindOf, searchKey} from '../core';
import type {EInvoiceProfile} from './e-invoice-profile';
import {
  isOpenClaim,
  scopedId,
  type Claim,
  type Integration,
  type InvoiceLink,
  type Listing,
  type Payout,
  type SkippedOrder,
  type StockHold,
} from './marketplaces';

export const integrations = kindOf<Integration>()({
  route: '/integrations',
  onDevices: true,
  texts: {marketplace: integration => integration.marketplace},
  numbers: {enabled: integration => Number(integration.enabled)},
  upgrades: [stored => ({...stored, writeBack: stored.writeBack ?? false})],
});

export const listings = kindOf<Listing>()({
  onDevices: false,
  keys: {family: listing => listing.offer?.family ?? null},
  texts: {
    marketplace: listing => listing.marketplace,
    variantId: listing => listing.variantId,
    waitingSince: listing => listing.waitingSince ?? null,
    words: ({offer, sku, barcode, key}) =>
      searchKey([offer?.name, sku, barcode, key].join(' ')),
  },
  numbers: {
    pushedQty: listing => listing.pushedQty,
    listedQty: listing => listing.offer?.qty ?? null,
  },
});

export const stockHolds = kindOf<StockHold>()({
  onDevices: false,
  keys: {
    cause: hold => hold.cause,
    reference: hold => hold.reference,
    variantId: hold => hold.variantId,
  },
  numbers: {qty: hold => hold.qty},
});

export const invoiceLinks = kindOf<InvoiceLink>()({onDevices: false});

export const skippedOrders = kindOf<SkippedOrder>()({onDevices: false});

export const eInvoiceProfiles = kindOf<EInvoiceProfile>()({onDevices: true});

export const claims = kindOf<Claim>()({
  route: '/claims',
  onDevices: true,
  keys: {
    externalId: claim => scopedId(claim.marketplace, claim.externalId),
    orderId: claim => claim.orderId,
  },
  texts: {claimedAt: claim => claim.claimedAt},
  numbers: {isOpen: claim => Number(isOpenClaim(claim))},
  deviceIndexes: {by_date: '(is_open, claimed_at)'},
});

export const payouts = kindOf<Payout>()({
  route: '/payouts',
  onDevices: true,
  texts: {
    marketplace: payout => payout.marketplace,
    date: payout => payout.date,
  },
  deviceIndexes: {by_date: '(marketplace, date)'},
});
