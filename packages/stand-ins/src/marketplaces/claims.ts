import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {hepsiburadaDate, type HepsiburadaLine} from './hepsiburada-bodies';
import {DAY_MS, nextSerial} from './sale';
import type {TrendyolPackage} from './trendyol-bodies';

export interface TrendyolClaim extends Record<string, unknown> {
  lastModifiedDate: number;
  items: Array<{
    orderLine: object;
    claimItems: Array<{id: string; claimItemStatus: {name: string}}>;
  }>;
}

/** For some units of the package's first line. */
export function trendyolClaim(
  parcel: TrendyolPackage,
  units: number,
): TrendyolClaim {
  const id = randomUUID();
  return {
    id,
    claimId: id,
    orderNumber: parcel.orderNumber,
    claimDate: Date.now(),
    lastModifiedDate: Date.now(),
    cargoTrackingNumber: 7_260_000_000_000_000 + nextSerial(),
    orderShipmentPackageId: 4_200_000_000 + nextSerial(),
    orderOutboundPackageId: parcel.shipmentPackageId,
    items: parcel.lines.slice(0, 1).map(line => ({
      orderLine: {
        id: line.lineId,
        productName: line.productName,
        barcode: line.barcode,
        merchantSku: line.stockCode,
      },
      claimItems: range(units).map(() => ({
        id: randomUUID(),
        claimItemStatus: {name: 'Created'},
        customerClaimItemReason: {id: '401', name: 'Vazgeçtim'},
        customerNote: '',
      })),
    })),
  };
}

export interface HepsiburadaClaim extends Record<string, unknown> {
  claimDate: string;
}

export function hepsiburadaClaim(
  line: HepsiburadaLine,
  claimType: string,
): HepsiburadaClaim {
  return {
    number: String(529_000_000 + nextSerial()),
    status: 'AwaitingAction',
    claimType,
    claimDate: hepsiburadaDate(Date.now()),
    AwaitingActionExpireDate: hepsiburadaDate(Date.now() + 2 * DAY_MS),
    orderNumber: line.orderNumber,
    lineItemId: line.id,
    sku: line.sku,
    MerchantSku: line.merchantSKU,
    quantity: line.quantity,
    explanation: 'Beklediğim gibi değil',
    finalizedWith: null,
  };
}
