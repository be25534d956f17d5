import type {CalendarDate, Instant, Wording} from '../core';

export const MARKETPLACES = ['marketplaceA', 'marketplaceB'] as const;
export type Marketplace = (typeof MARKETPLACES)[number];
export type Channel = 'direct' | Marketplace;
export const CHANNELS: Channel[] = ['direct', ...MARKETPLACES];

export function isMarketplace(name: string | undefined): name is Marketplace {
  return MARKETPLACES.includes(name as Marketplace);
}

export const MARKETPLACE_NAMES: Record<Marketplace, string> = {
  marketplaceA: 'Trendyol',
  marketplaceB: 'Hepsiburada',
};

/** Where an order stands on the marketplace. `split` is replaced by new orders. */
export type MarketplaceState =
  'unpaid' | 'open' | 'shipped' | 'returned' | 'cancelled' | 'split';

/** What the marketplace reported after the order had gone too far here to follow. */
export type MarketplaceFlag =
  'cancelled' | 'split' | 'changed' | 'returned' | 'shipped' | 'unknown';

/** `intermediary`: the marketplace collected the money and does not say how. */
export type InternetPaymentMethod =
  'card' | 'transfer' | 'cashOnDelivery' | 'intermediary';

/** A package as the marketplace knows it. The carrier scans its barcode. */
export interface Parcel {
  id: string;
  barcode: string | null;
}

export interface Recipient {
  name: string | null;
  address: string | null;
  district: string | null;
  city: string | null;
}

/** What a marketplace is told of an order, in the order of sending. */
export const WRITE_BACK_KINDS = [
  'unsupplied',
  'packed',
  'invoiceNumber',
  'invoiceFile',
] as const;
export type WriteBackKind = (typeof WRITE_BACK_KINDS)[number];

export interface WriteBack {
  /** `byHand`: it is left to the seller panel. */
  state: 'pending' | 'done' | 'failed' | 'byHand';
  /** A call began and its answer is unknown, so the order is read before it is repeated. */
  mayHaveArrived?: boolean;
  problem?: Wording;
  invoiceId?: string;
  /** What cannot be supplied, for as long as it is still on the order. */
  lines?: Array<{externalId: string; qty: number}>;
}

/** The marketplace's side of an order, which internet-sale invoices also state. */
export interface MarketplaceDetails {
  /** The number that the buyer knows. Several packages may share it. */
  orderNumber: string;
  site: string;
  paymentMethod: InternetPaymentMethod;
  paymentDate: CalendarDate;
  carrier: string | null;
  /** Null until the marketplace reports that the carrier has it. */
  dispatchDate: CalendarDate | null;
  /** When the goods left, if the marketplace says. A count made since has seen them go. */
  dispatchedAt?: Instant;
  state: MarketplaceState;
  /** The marketplace's time of the last change taken; older replies are ignored. */
  changedAt: Instant;
  flag: MarketplaceFlag | null;
  /** The marketplace's word behind an `unknown` flag. */
  unknownStatus?: string;
  /** When the carrier must have it. */
  shipBy?: Instant | null;
  recipient?: Recipient | null;
  parcels?: Parcel[];
  /** The marketplace knows that it is being picked or packed. */
  packed?: boolean;
  /** It goes abroad. */
  isExport?: boolean;
  /** An exchange or a resend for the order of this external id: goods, but no sale. */
  replacementFor?: string;
  writeBack?: Partial<Record<WriteBackKind, WriteBack>>;
}

/** How a marketplace names a product that it sells for us. */
export interface ListingCodes {
  /** What it takes stock by: Trendyol's barcode, Hepsiburada's own SKU. */
  key: string;
  sku: string | null;
  barcode: string | null;
}

/** What a person has to do about an imported order, if anything. */
export function attentionOf(order: {
  needsMapping: boolean;
  marketplace?: MarketplaceDetails;
}): 'mapping' | 'flag' | null {
  if (order.needsMapping) {
    return 'mapping';
  }
  return order.marketplace?.flag ? 'flag' : null;
}

/** Why the marketplace's side holds back a step that the order's status allows. */
export function marketplaceObstacle(
  {isExport, replacementFor, state, writeBack}: MarketplaceDetails,
  action: string,
): Wording | null {
  if (action === 'invoice' && isExport) {
    return {
      en: 'This order goes abroad, so it is no home sale. Issue its export invoice at your provider',
      tr: 'Bu sipariş yurt dışına gidiyor; yurt içi satış gibi faturalanamaz. İhracat faturasını entegratörünüzden kesin',
    };
  }
  if (action === 'invoice' && replacementFor) {
    return {
      en: 'This is an exchange or a resend. It is no new sale, and takes no invoice',
      tr: 'Bu bir değişim ya da yeniden gönderim. Yeni bir satış olmadığı için faturalanmaz',
    };
  }
  if (
    action === 'ship' &&
    state === 'open' &&
    writeBack?.unsupplied?.lines?.length
  ) {
    return {
      en: 'It has items that cannot be supplied, and the marketplace has yet to take them off',
      tr: 'Tedarik edilemeyen ürünleri var; pazaryeri bunları henüz siparişten çıkarmadı',
    };
  }
  return null;
}

/** What keeps a marketplace order on the list of orders to pack, if anything. */
export function dispatchStageOf({
  status,
  marketplace,
}: {
  status: string;
  marketplace?: MarketplaceDetails;
}): 'ship' | 'invoice' | 'writeBack' | null {
  if (!marketplace || status === 'cancelled') {
    return null;
  }
  if (status === 'confirmed') {
    return 'ship';
  }
  if (
    status === 'shipped' &&
    marketplace.state === 'open' &&
    !marketplaceObstacle(marketplace, 'invoice')
  ) {
    return 'invoice';
  }
  return Object.values(marketplace.writeBack ?? {}).some(
    ({state}) => state === 'failed',
  )
    ? 'writeBack'
    : null;
}
