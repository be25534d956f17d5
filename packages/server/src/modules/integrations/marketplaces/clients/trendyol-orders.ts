import {
  exact,
  searchKey,
  spread,
  sumOf,
  toAmount,
  type Decimal,
  type InternetPaymentMethod,
  type MarketplaceState,
  type ReportedBuyer,
  type ReportedGoods,
  type ReportedLine,
} from '@erp/domain';
import * as yup from 'yup';
import {TURKISH_OFFSET_MS, type Reading} from './client';
import {
  address,
  badField,
  count,
  money,
  orderNumberIn,
  percent,
  readable,
  readOrder,
  text,
  unknownStatus,
} from './reading';

const STATES = {
  Awaiting: 'unpaid',
  Verified: 'unpaid',
  Created: 'open',
  Picking: 'open',
  Invoiced: 'open',
  Shipped: 'shipped',
  AtCollectionPoint: 'shipped',
  Delivered: 'shipped',
  UnDelivered: 'returned',
  Returned: 'returned',
  Cancelled: 'cancelled',
  UnSupplied: 'cancelled',
  UnPacked: 'split',
} as const satisfies Record<string, MarketplaceState>;
type Status = keyof typeof STATES;

const INVOICE_STATES = new Map<unknown, 'held' | 'rejected'>([
  ['Received', 'held'],
  ['Invoiced', 'held'],
  ['Rejected', 'rejected'],
]);

/** The seller's reason for cancelling. */
export const OUT_OF_STOCK = 500;

/** Fields were renamed in 2026, and either name may arrive; the new one counts. */
function withOldNames(names: Record<string, string>) {
  return (body: Record<string, unknown> | null): unknown =>
    body && {
      ...body,
      ...Object.fromEntries(
        Object.entries(names).map(([name, old]) => [
          name,
          body[name] ?? body[old],
        ]),
      ),
    };
}

export const moment = (): yup.NumberSchema<number> =>
  yup.number().required().positive().lessThan(Date.UTC(3000, 0));

const headSchema = yup
  .object({
    shipmentPackageId: text().required(),
    status: text().required(),
    lastModifiedDate: moment(),
  })
  .transform(
    withOldNames({shipmentPackageId: 'id', status: 'shipmentPackageStatus'}),
  );

const goodsSchema = yup
  .object({
    lineId: text().required(),
    stockCode: text(),
    barcode: text(),
    quantity: count(),
    orderLineItemStatusName: text(),
    cancelReasonCode: text(),
  })
  .transform(withOldNames({lineId: 'id', stockCode: 'merchantSku'}));

const lineSchema = goodsSchema
  .shape({
    productName: text(),
    vatRate: percent().notRequired(),
    lineUnitPrice: money(),
    discountDetails: yup.array(yup.object({lineItemPrice: money()})).nullable(),
  })
  .transform(withOldNames({lineUnitPrice: 'price', vatRate: 'vatBaseAmount'}));

const addressSchema = yup.object({
  fullName: text(),
  company: text(),
  taxNumber: text(),
  taxOffice: text(),
  fullAddress: address(),
  district: text(),
  city: text(),
  countryCode: text(),
});

const saleSchema = yup
  .object({
    orderNumber: text().required(),
    orderDate: moment(),
    currencyCode: text(),
    packageTotalPrice: money(),
    paymentMethod: text(),
    isCod: yup.boolean().nullable(),
    cargoProviderName: text(),
    customerId: text(),
    customerFirstName: text(),
    customerLastName: text(),
    identityNumber: text(),
    taxNumber: text(),
    commercial: yup.boolean().nullable(),
    invoiceAddress: addressSchema.nullable(),
    shipmentAddress: addressSchema.nullable(),
    cargoTrackingNumber: text(),
    agreedDeliveryDate: moment().min(0).notRequired(),
    invoiceStatus: text(),
    invoiceLink: text(),
    micro: yup.boolean().nullable(),
    is4P: yup.boolean().nullable(),
    '3pByTrendyol': yup.boolean().nullable(),
    originPackageIds: yup.array(text().required()).nullable(),
    packageHistories: yup
      .array(yup.object({createdDate: moment(), status: text()}))
      .nullable(),
    lines: yup.array(lineSchema).required(),
  })
  .transform(withOldNames({packageTotalPrice: 'totalPrice'}));
type Sale = yup.InferType<typeof saleSchema>;

export const instantOf = (epochMs: number): string =>
  new Date(epochMs).toISOString();

/** `lineUnitPrice` is an average; each unit's own price is exact. */
function grossOf(line: Sale['lines'][number]): Decimal {
  const units = line.discountDetails ?? [];
  return toAmount(
    units.length === line.quantity
      ? sumOf(units.map(unit => unit.lineItemPrice))
      : exact(line.lineUnitPrice).times(line.quantity),
  );
}

function goodsOf(line: yup.InferType<typeof goodsSchema>): ReportedGoods {
  const key = line.barcode ?? line.stockCode ?? line.lineId;
  return {
    externalId: line.lineId,
    listing: {key, sku: line.stockCode, barcode: line.barcode},
    qty: String(line.quantity),
  };
}

/** Where no line names a reason, whatever the seller cancelled may be missing. */
function unsuppliedOf(status: string, bodies: unknown): ReportedGoods[] {
  const lines = readable(goodsSchema, bodies);
  const hasReasons = lines.some(line => Number(line.cancelReasonCode) > 0);
  return lines
    .filter(line =>
      hasReasons
        ? Number(line.cancelReasonCode) === OUT_OF_STOCK
        : status === 'UnSupplied',
    )
    .map(goodsOf);
}

function linesOf(sale: Sale): ReportedLine[] {
  const live = sale.lines.filter(
    line => STATES[line.orderLineItemStatusName as Status] !== 'cancelled',
  );
  const own = live.map(grossOf);
  // The package's total is what must be invoiced, should the lines be a kuruş off.
  const grosses =
    live.length === sale.lines.length
      ? spread(toAmount(sale.packageTotalPrice), own)
      : own;
  return live.map((line, index) => {
    const goods = goodsOf(line);
    return {
      ...goods,
      description: line.productName ?? goods.listing.key,
      gross: grosses[index] as Decimal,
      vatRate: line.vatRate ?? null,
    };
  });
}

function placeOf(
  given: Sale['invoiceAddress'],
): Pick<ReportedBuyer, 'address' | 'district' | 'city'> {
  const {fullAddress: full = null, district = null, city = null} = given ?? {};
  // The full address ends with the district and city, which have fields of their own.
  const town = ` ${district} ${city}`;
  return {
    address: full?.endsWith(town) ? full.slice(0, -town.length) : full,
    district,
    city,
  };
}

function goesAbroad(sale: Sale): boolean {
  const country = sale.shipmentAddress?.countryCode ?? 'TR';
  return Boolean(
    sale.micro ||
    sale.is4P ||
    sale['3pByTrendyol'] ||
    country.toUpperCase() !== 'TR',
  );
}

function buyerOf(sale: Sale): ReportedBuyer {
  const billed = sale.invoiceAddress;
  const account = [sale.customerFirstName, sale.customerLastName];
  const person = billed?.fullName ?? account.filter(Boolean).join(' ');
  return {
    customerId: sale.customerId,
    name:
      (sale.commercial && billed?.company) ||
      person ||
      `Trendyol ${sale.orderNumber}`,
    taxNumber:
      (sale.commercial && (billed?.taxNumber ?? sale.taxNumber)) ||
      sale.identityNumber,
    taxOffice: billed?.taxOffice ?? null,
    ...placeOf(billed),
  };
}

function paymentMethodOf(sale: Sale): InternetPaymentMethod {
  if (sale.isCod) {
    return 'cashOnDelivery';
  }
  return searchKey(sale.paymentMethod ?? '').includes('kart')
    ? 'card'
    : 'intermediary';
}

/** Reads one shipment package, which is one order to us. */
export function readPackage(body: unknown): Reading {
  const label = orderNumberIn(body);
  return readOrder<Reading>(label, () => {
    const head = headSchema.validateSync(body);
    if (!Object.hasOwn(STATES, head.status)) {
      return unknownStatus(label, head.shipmentPackageId, head.status);
    }
    const state = STATES[head.status as Status];
    const {lines} = body as {lines?: unknown};
    const report = {
      // An order that was never paid may have no package id.
      externalId:
        head.shipmentPackageId === '0'
          ? `unpaid ${label}`
          : head.shipmentPackageId,
      changedAt: instantOf(head.lastModifiedDate),
      orderNumber: label,
    };
    if (state === 'unpaid') {
      return {
        ...report,
        state,
        goods: readable(goodsSchema, lines).map(goodsOf),
      };
    }
    if (state === 'cancelled' || state === 'split') {
      return {...report, state, unsupplied: unsuppliedOf(head.status, lines)};
    }
    const sale = saleSchema.validateSync(body);
    if (sale.packageTotalPrice > 0 && sumOf(sale.lines.map(grossOf)).eq(0)) {
      return badField(label, 'lines');
    }
    const dispatch =
      sale.packageHistories?.find(step => step.status === 'Shipped')
        ?.createdDate ??
      (head.status === 'Shipped' ? head.lastModifiedDate : null);
    return {
      ...report,
      state,
      orderNumber: sale.orderNumber,
      // Alone among its dates, this one is Turkish wall-clock time written as UTC.
      placedAt: instantOf(sale.orderDate - TURKISH_OFFSET_MS),
      dispatchedAt: dispatch === null ? null : instantOf(dispatch),
      currency: sale.currencyCode ?? 'TRY',
      paymentMethod: paymentMethodOf(sale),
      carrier: sale.cargoProviderName,
      buyer: buyerOf(sale),
      lines: linesOf(sale),
      replaces: sale.originPackageIds ?? [],
      shipBy: sale.agreedDeliveryDate
        ? instantOf(sale.agreedDeliveryDate)
        : null,
      recipient: {
        name: sale.shipmentAddress?.fullName ?? null,
        ...placeOf(sale.shipmentAddress),
      },
      parcels: [
        {
          id: head.shipmentPackageId,
          barcode:
            sale.cargoTrackingNumber === '0' ? null : sale.cargoTrackingNumber,
        },
      ],
      packed: head.status !== 'Created',
      hasInvoiceNumber: [head, ...(sale.packageHistories ?? [])].some(
        ({status}) => status === 'Invoiced',
      ),
      invoiceFile: sale.invoiceLink
        ? 'held'
        : INVOICE_STATES.get(sale.invoiceStatus),
      ...(goesAbroad(sale) && {isExport: true}),
    };
  });
}
