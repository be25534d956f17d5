// Carriers read these, so they are in Turkish whatever the user's language.
import {
  carrierNameOf,
  formatQuantity,
  MARKETPLACE_NAMES,
  cargoBarcodesOf,
} from '@erp/domain';
import {compact} from 'es-toolkit';
import type {PackedOrder} from './packed-order';

export interface CargoLabel {
  barcode: string;
  marketplace: string;
  carrier: string;
  recipient: string;
  address: string;
  town: string;
  references: string;
  goods: string[];
}

/** Cargo labels in words, for the thread that lays them out. */
export interface CargoLabelJob {
  sender: string;
  parcels: CargoLabel[];
}

const MOST_GOODS = 6;

export function cargoLabelsOf({
  order,
  contact,
  lines,
}: PackedOrder): CargoLabel[] {
  const {recipient, orderNumber} = order.marketplace;
  const barcodes = cargoBarcodesOf(order);
  const goods = lines.map(
    line =>
      `${formatQuantity(line.qty, 'tr')} × ${compact([line.sku, line.description]).join(' · ')}`,
  );
  const shown = goods.length > MOST_GOODS ? MOST_GOODS - 1 : MOST_GOODS;
  return barcodes.map((barcode, index) => ({
    barcode,
    marketplace: MARKETPLACE_NAMES[order.channel],
    carrier: carrierNameOf(order) ?? '',
    recipient: recipient?.name ?? contact.name,
    address: recipient?.address ?? '',
    town: compact([recipient?.district, recipient?.city]).join(' / '),
    references: compact([
      `Sipariş ${orderNumber}`,
      order.number,
      barcodes.length > 1 && `Koli ${index + 1}/${barcodes.length}`,
    ]).join('  ·  '),
    goods: compact([
      ...goods.slice(0, shown),
      goods.length > shown && `+ ${goods.length - shown} kalem daha`,
    ]),
  }));
}
