import {sumOf, exact} from '@erp/domain';
import {groupBy} from 'es-toolkit';
import type {FastifyReply} from 'fastify';
import {
  buyerOf,
  linesOf,
  nextSerial,
  shipByOf,
  TURKISH_OFFSET_MS,
  type FullListing,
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
    agreedDeliveryDate: shipByOf(sale),
    invoiceStatus: 'NotInvoiced',
    micro: false,
    is4P: false,
    '3pByTrendyol': false,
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

export function refuse(
  reply: FastifyReply,
  status: number,
  key: string,
  message: string,
): FastifyReply {
  const exception =
    status === 401
      ? 'TrendyolAuthorizationException'
      : 'ClientApiBusinessException';
  return reply.code(status).send({
    timestamp: Date.now(),
    exception,
    errors: [{key, message, errorCode: ''}],
  });
}

const attribute = (attributeName: string, attributeValue?: string): object[] =>
  attributeValue ? [{attributeName, attributeValue}] : [];

/** Each colour of a product is an entry, whose variants are its sizes. */
export function trendyolProducts(
  listings: FullListing[],
  stock: Map<string, number | null>,
): object[] {
  const colours = groupBy(
    listings,
    ({family, barcode, colour}) => `${family ?? barcode} ${colour}`,
  );
  return Object.values(colours).map((sizes, index) => {
    const [{family, barcode, name, colour}] = sizes as [FullListing];
    return {
      contentId: 1_500_000_000 + index,
      productMainId: family ?? barcode,
      title: name,
      attributes: [...attribute('Menşei', 'TR'), ...attribute('Renk', colour)],
      variants: sizes.map(each => ({
        barcode: each.barcode,
        stockCode: each.sku,
        vatRate: each.vatRate,
        attributes: attribute('Beden', each.size),
        onSale: true,
        archived: false,
        stock: {quantity: stock.get(each.barcode) ?? undefined},
        price: {salePrice: each.price, listPrice: each.price},
      })),
    };
  });
}
