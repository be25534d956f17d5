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
  type ReportedLine,
} from '@erp/domain';
import * as yup from 'yup';
import {TURKISH_OFFSET_MS, type Reading} from './client';
import {
  address,
  badField,
  count,
  money,
  percent,
  readOrder,
  text,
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

const moment = (): yup.NumberSchema<number> =>
  yup.number().required().positive().lessThan(Date.UTC(3000, 0));

const headSchema = yup
  .object({
    shipmentPackageId: text().required(),
    status: yup
      .string()
      .required()
      .oneOf(Object.keys(STATES) as Status[]),
    lastModifiedDate: moment(),
  })
  .transform(
    withOldNames({shipmentPackageId: 'id', status: 'shipmentPackageStatus'}),
  );

const lineSchema = yup
  .object({
    lineId: text().required(),
    stockCode: text(),
    barcode: text(),
    productName: text(),
    quantity: count(),
    vatRate: percent(),
    lineUnitPrice: money(),
    discountDetails: yup.array(yup.object({lineItemPrice: money()})).nullable(),
    orderLineItemStatusName: text(),
  })
  .transform(
    withOldNames({
      lineId: 'id',
      stockCode: 'merchantSku',
      lineUnitPrice: 'price',
      vatRate: 'vatBaseAmount',
    }),
  );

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
    invoiceAddress: yup
      .object({
        fullName: text(),
        company: text(),
        taxNumber: text(),
        taxOffice: text(),
        fullAddress: address(),
        district: text(),
        city: text(),
      })
      .nullable(),
    originPackageIds: yup.array(text().required()).nullable(),
    packageHistories: yup
      .array(yup.object({createdDate: moment(), status: text()}))
      .nullable(),
    lines: yup.array(lineSchema).required(),
  })
  .transform(withOldNames({packageTotalPrice: 'totalPrice'}));
type Sale = yup.InferType<typeof saleSchema>;

const instantOf = (epochMs: number): string => new Date(epochMs).toISOString();

/** `lineUnitPrice` is an average; each unit's own price is exact. */
function grossOf(line: Sale['lines'][number]): Decimal {
  const units = line.discountDetails ?? [];
  return toAmount(
    units.length === line.quantity
      ? sumOf(units.map(unit => unit.lineItemPrice))
      : exact(line.lineUnitPrice).times(line.quantity),
  );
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
    const key = line.barcode ?? line.stockCode ?? line.lineId;
    return {
      externalId: line.lineId,
      listing: {key, sku: line.stockCode, barcode: line.barcode},
      description: line.productName ?? key,
      qty: String(line.quantity),
      gross: grosses[index] as Decimal,
      vatRate: line.vatRate,
    };
  });
}

function buyerOf(sale: Sale): ReportedBuyer {
  const billed = sale.invoiceAddress;
  const account = [sale.customerFirstName, sale.customerLastName];
  const person = billed?.fullName ?? account.filter(Boolean).join(' ');
  // The full address ends with the district and city, which have fields of their own.
  const town = ` ${billed?.district} ${billed?.city}`;
  const full = billed?.fullAddress;
  const street = full?.endsWith(town) ? full.slice(0, -town.length) : full;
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
    address: street ?? null,
    district: billed?.district ?? null,
    city: billed?.city ?? null,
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
  const label = String(
    (body as {orderNumber?: unknown} | null)?.orderNumber ?? '?',
  );
  return readOrder(label, () => {
    const head = headSchema.validateSync(body);
    const state = STATES[head.status];
    const report = {
      externalId: head.shipmentPackageId,
      changedAt: instantOf(head.lastModifiedDate),
    };
    if (state === 'unpaid' || state === 'cancelled' || state === 'split') {
      return {...report, state};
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
    };
  });
}
