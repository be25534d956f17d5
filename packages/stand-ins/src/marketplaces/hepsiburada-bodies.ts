import {randomUUID} from 'node:crypto';
import {exact} from '@erp/domain';
import {
  buyerOf,
  linesOf,
  nextSerial,
  shipByOf,
  TURKISH_OFFSET_MS,
  type Sale,
} from './sale';

interface Money {
  currency: string;
  amount: number;
}

export interface HepsiburadaLine {
  id: string;
  orderNumber: string;
  orderDate: string;
  lastStatusUpdateDate: string;
  status: string;
  sku: string;
  merchantSKU: string;
  productBarcode: string;
  name: string;
  quantity: number;
  unitPrice: Money;
  totalPrice: Money;
  vatRate: number;
  cargoCompany: string;
  customerId: string;
  customerName: string;
  packageNumber: string;
  /** The parcel's. */
  barcode: string;
  dueDate: string;
  creationReason: string;
  isMicroExport: boolean;
  shippingAddress: Record<'name' | 'address' | 'town' | 'city', string>;
  invoice: {
    turkishIdentityNumber: string;
    taxNumber: string;
    taxOffice: string | null;
    address: Record<
      'name' | 'address' | 'town' | 'city' | 'email' | 'phoneNumber',
      string
    >;
  };
}

/** Turkish time without a zone, as every date of its answers is written. */
export function hepsiburadaDate(epochMs: number): string {
  return new Date(epochMs + TURKISH_OFFSET_MS).toISOString().slice(0, -1);
}

export function hepsiburadaLines(sale: Sale): HepsiburadaLine[] {
  const orderNumber = sale.orderNumber ?? String(4_900_000_000 + nextSerial());
  const orderDate = hepsiburadaDate(sale.placedAt ?? Date.now());
  const buyer = buyerOf(sale);
  return linesOf(sale).map(line => ({
    id: randomUUID(),
    orderNumber,
    orderDate,
    lastStatusUpdateDate: orderDate,
    status: 'Open',
    sku: `HBCV-${line.sku}`,
    merchantSKU: line.sku,
    productBarcode: line.barcode,
    name: line.name,
    quantity: line.qty,
    unitPrice: {currency: 'TRY', amount: line.price},
    totalPrice: {
      currency: 'TRY',
      amount: exact(line.price).times(line.qty).toNumber(),
    },
    vatRate: line.vatRate,
    cargoCompany: 'Yurtiçi Kargo',
    customerId: `a0950652-de32-504f-9b63-${String(buyer.id).padStart(12, '0')}`,
    customerName: buyer.name,
    packageNumber: '',
    barcode: '',
    dueDate: hepsiburadaDate(shipByOf(sale)),
    creationReason: 'OrderCreated',
    isMicroExport: false,
    shippingAddress: {
      name: buyer.name,
      address: buyer.address,
      town: buyer.district,
      city: buyer.city,
    },
    invoice: {
      turkishIdentityNumber: buyer.identityNumber,
      taxNumber: buyer.company?.taxNumber ?? '',
      taxOffice: buyer.company?.taxOffice ?? null,
      address: {
        name: buyer.company?.name ?? buyer.name,
        address: buyer.address,
        town: buyer.district,
        city: buyer.city,
        email: 'musteri@example.com',
        phoneNumber: '',
      },
    },
  }));
}

/** The package list names nearly everything differently. */
export function hepsiburadaPackage(
  first: HepsiburadaLine,
  lines: HepsiburadaLine[],
): object {
  const {address, ...tax} = first.invoice;
  return {
    id: first.id,
    status: 'Open',
    packageNumber: first.packageNumber,
    barcode: first.barcode,
    dueDate: first.dueDate,
    recipientName: first.shippingAddress.name,
    shippingAddressDetail: first.shippingAddress.address,
    shippingTown: first.shippingAddress.town,
    shippingCity: first.shippingAddress.city,
    orderDate: first.orderDate,
    cargoCompany: first.cargoCompany,
    customerId: first.customerId,
    customerName: first.customerName,
    email: address.email,
    companyName: address.name,
    billingAddress: address.address,
    billingTown: address.town,
    billingCity: address.city,
    taxNumber: tax.taxNumber,
    taxOffice: tax.taxOffice,
    identityNo: tax.turkishIdentityNumber,
    items: lines.map(line => ({
      lineItemId: line.id,
      creationReason: line.creationReason,
      isMicroExport: line.isMicroExport,
      orderNumber: line.orderNumber,
      orderDate: line.orderDate,
      hbSku: line.sku,
      merchantSku: line.merchantSKU,
      productBarcode: line.productBarcode,
      productName: line.name,
      quantity: line.quantity,
      price: line.unitPrice,
      totalPrice: line.totalPrice,
      vatRate: line.vatRate,
    })),
  };
}
