import {kindOf, searchKey} from '../core';
import type {EInvoiceProfile} from './e-invoice-profile';
import type {
  Integration,
  InvoiceLink,
  Listing,
  SkippedOrder,
  StockHold,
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
