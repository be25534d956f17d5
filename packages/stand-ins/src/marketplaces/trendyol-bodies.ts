import {sumOf, exact} from '@erp/domain';
import {
  buyerOf,
  linesOf,
  nextSerial,
  TURKISH_OFFSET_MS,
  type Sale,
} from './sale';

/** The fields that the stand-in itself reads; a package has many more. */
export interface TrendyolPackage extends Record<string, unknown> {
  shipmentPackageId: number;
  orderNumber: string;
  status: string;
  lastModifiedDate: number;
  packageHistories: Array<{createdDate: number; status: string}>;
  lines: Array<Record<string, unknown> & {barcode: string}>;
}

export function trendyolPackage(sale: Sale): TrendyolPackage {
  const serial = nextSerial();
  const {status = 'Created', placedAt = Date.now()} = sale;
  const buyer = buyerOf(sale);
  const lines = linesOf(sale);
  const [firstName, ...otherNames] = buyer.name.split(' ');
  const total = sumOf(
    lines.map(line => exact(line.price).times(line.qty)),
  ).toNumber();
  const address = {
    fullName: buyer.name,
    fullAddress: `${buyer.address} ${buyer.district} ${buyer.city}`,
    city: buyer.city,
    district: buyer.district,
    countryCode: 'TR',
    phone: null,
  };
  return {
    shipmentPackageId: 4_100_000_000 + serial,
    orderNumber: sale.orderNumber ?? String(11_900_000_000 + serial),
    orderDate: placedAt + TURKISH_OFFSET_MS,
    lastModifiedDate: placedAt,
    status,
    shipmentPackageStatus: status,
    packageHistories: [{createdDate: placedAt, status}],
    currencyCode: 'TRY',
    paymentMethod: 'Kredi Kartı',
    isCod: false,
    packageGrossAmount: total,
    packageSellerDiscount: 0,
    packageTyDiscount: 0,
    packageTotalPrice: total,
    customerId: buyer.id,
    customerFirstName: firstName,
    customerLastName: otherNames.join(' '),
    customerEmail: `pf+${serial}@example.com`,
    identityNumber: buyer.identityNumber,
    commercial: buyer.company !== null,
    shipmentAddress: address,
    invoiceAddress: {
      ...address,
      company: buyer.company?.name ?? '',
      taxNumber: buyer.company?.taxNumber,
      taxOffice: buyer.company?.taxOffice,
    },
    cargoProviderName: 'Trendyol Express Marketplace',
    cargoTrackingNumber: 7_330_004_100_000_000 + serial,
    createdBy: 'order-creation',
    originPackageIds: null,
    lines: lines.map(line => ({
      lineId: 5_900_000_000 + nextSerial(),
      stockCode: line.sku,
      barcode: line.barcode,
      productName: line.name,
      quantity: line.qty,
      vatRate: line.vatRate,
      currencyCode: 'TRY',
      lineGrossAmount: line.price,
      lineSellerDiscount: 0,
      lineTyDiscount: 0,
      lineUnitPrice: line.price,
      discountDetails: Array.from({length: line.qty}, () => ({
        lineItemPrice: line.price,
      })),
      orderLineItemStatusName: status,
    })),
  };
}
