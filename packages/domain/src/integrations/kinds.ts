import {kindOf} from '../core';
import type {EInvoiceProfile} from './e-invoice-profile';
import type {Integration, Listing, SkippedOrder} from './marketplaces';

export const integrations = kindOf<Integration>()({
  route: '/integrations',
  onDevices: true,
  texts: {marketplace: integration => integration.marketplace},
  numbers: {enabled: integration => Number(integration.enabled)},
});

export const listings = kindOf<Listing>()({
  onDevices: false,
  texts: {
    marketplace: listing => listing.marketplace,
    variantId: listing => listing.variantId,
  },
  numbers: {pushedQty: listing => listing.pushedQty},
});

export const skippedOrders = kindOf<SkippedOrder>()({onDevices: false});

export const eInvoiceProfiles = kindOf<EInvoiceProfile>()({onDevices: true});
