import {
  toAmount,
  type Instant,
  type Parcel,
  type ReportedGoods,
  type ReportedLine,
  type UnpaidReport,
} from '@erp/domain';
import {compact, groupBy, uniqBy} from 'es-toolkit';
import * as yup from 'yup';
import type {Reading} from './client';
import {
  address,
  count,
  money,
  percent,
  readable,
  readOrder,
  text,
  unknownStatus,
} from './reading';

/** Its statuses come in any case. A claim may be for a missing invoice or part, so it is no return yet. */
const STATES: Array<[RegExp, 'open' | 'shipped' | 'returned' | 'cancelled']> = [
  [/^(open|unpacked|packaged)$/i, 'open'],
  [/^(intransit|shipped|delivered|claimcreated)$/i, 'shipped'],
  [/^(undelivered|returned)$/i, 'returned'],
  [/^cancell?ed/i, 'cancelled'],
];

export function stateOf({
  status,
}: {
  status: string;
}): (typeof STATES)[number][1] | undefined {
  return STATES.find(([words]) => words.test(status))?.[1];
}

const REPLACEMENT_REASONS = ['ClaimChangeAccepted', 'OrderLineResend'];

/** Its dates carry no zone and are Turkish time. */
export function instantOf(date: string | null | undefined): Instant | null {
  const zoned = /(Z|[+-]\d\d:\d\d)$/.test(date ?? '') ? date : `${date}+03:00`;
  const epochMs = Date.parse(zoned ?? '');
  return Number.isNaN(epochMs) ? null : new Date(epochMs).toISOString();
}

export const moment = (): ReturnType<typeof text> =>
  text().transform(value => instantOf(value));

const addressSchema = yup
  .object({
    name: text(),
    address: address(),
    district: text(),
    town: text(),
    city: text(),
  })
  .nullable();

export const lineSchema = yup.object({
  id: text().required(),
  status: text().required(),
  dueDate: moment(),
  packageNumber: text(),
  barcode: text(),
  isMicroExport: yup.boolean().nullable(),
  shippingAddress: addressSchema,
  orderDate: moment().required(),
  lastStatusUpdateDate: moment(),
  sku: text().required(),
  merchantSKU: text(),
  productBarcode: text(),
  name: text(),
  quantity: count(),
  vatRate: percent().notRequired(),
  totalPrice: yup.object({amount: money(), currency: text()}),
  cargoCompany: text(),
  customerId: text(),
  customerName: text(),
  invoice: yup
    .object({
      taxNumber: text(),
      taxOffice: text(),
      turkishIdentityNumber: text(),
      address: addressSchema,
    })
    .nullable(),
});
export type Line = yup.InferType<typeof lineSchema>;

const orderSchema = yup.object({
  items: yup.array(lineSchema).required().min(1),
});

export type Body = Record<string, unknown>;

/** A package's lines under the names that every other list gives them. */
export function linesOfPackage(parcel: Body): Body[] {
  const lines = Array.isArray(parcel.items) ? (parcel.items as Body[]) : [];
  return lines.map(line => ({
    ...line,
    id: line.lineItemId,
    status: 'Packaged',
    sku: line.hbSku,
    merchantSKU: line.merchantSku,
    name: line.productName,
    cargoCompany: parcel.cargoCompany,
    dueDate: parcel.dueDate,
    packageNumber: parcel.packageNumber,
    barcode: parcel.barcode,
    shippingAddress: {
      name: parcel.recipientName,
      address: parcel.shippingAddressDetail,
      district: parcel.shippingDistrict,
      town: parcel.shippingTown,
      city: parcel.shippingCity,
    },
    customerId: parcel.customerId,
    customerName: parcel.customerName,
    invoice: {
      taxNumber: parcel.taxNumber,
      taxOffice: parcel.taxOffice,
      turkishIdentityNumber: parcel.identityNo,
      address: {
        name: parcel.companyName,
        address: parcel.billingAddress,
        town: parcel.billingTown,
        city: parcel.billingCity,
      },
    },
  }));
}

function goodsOf(line: Line): ReportedGoods {
  return {
    externalId: line.id,
    listing: {
      key: line.sku,
      sku: line.merchantSKU,
      barcode: line.productBarcode,
    },
    qty: String(line.quantity),
  };
}

function toReported(line: Line, isFree: boolean): ReportedLine {
  return {
    ...goodsOf(line),
    description: line.name ?? line.sku,
    gross: toAmount(isFree ? 0 : line.totalPrice.amount),
    vatRate: line.vatRate ?? null,
  };
}

/** An unpacked line may keep the number of the package that it left. */
export function isPacked(line: Line): boolean {
  return !/^(open|unpacked)$/i.test(line.status);
}

export function parcelsOf(lines: Line[]): Parcel[] {
  const parcels = lines
    .filter(isPacked)
    .flatMap(({packageNumber: id, barcode}) => (id ? {id, barcode} : []));
  return uniqBy(parcels, ({id}) => id);
}

const unpaidSchema = yup.object({
  Id: text().required(),
  OrderNumber: text().required(),
  OrderDate: moment().required(),
  Sku: text().required(),
  MerchantSku: text(),
  Quantity: count(),
});

export function readUnpaid(bodies: Body[]): UnpaidReport[] {
  const orders = groupBy(
    readable(unpaidSchema, bodies),
    line => line.OrderNumber,
  );
  return Object.entries(orders).map(([orderNumber, lines]) => ({
    state: 'unpaid',
    externalId: orderNumber,
    orderNumber,
    changedAt: lines[0]?.OrderDate as Instant,
    goods: lines.map(line => ({
      externalId: line.Id,
      listing: {key: line.Sku, sku: line.MerchantSku, barcode: null},
      qty: String(line.Quantity),
    })),
  }));
}

/** An order's lines by the external id of our order for them: each exchange or resend is one of its own. */
export function linesByOrder(
  orderNumber: string,
  bodies: unknown[],
): Record<string, unknown[]> {
  return groupBy(bodies, body => {
    const {creationReason, id} = (body ?? {}) as Body;
    return REPLACEMENT_REASONS.includes(String(creationReason))
      ? `${orderNumber}/${String(id)}`
      : orderNumber;
  });
}

/** What the tracking lists say of a package, which its lines do not. */
export interface Tracking {
  packageNumber?: string;
  shippedAt?: Instant | null;
  undelivered?: boolean;
}

/** Reads all the lines of one order. It has left once every live line has. */
export function readLines(
  orderNumber: string,
  bodies: unknown[],
  tracking: Tracking = {},
  externalId = orderNumber,
): Reading {
  return readOrder<Reading>(orderNumber, () => {
    const {items} = orderSchema.validateSync({items: bodies});
    const strange = items.find(line => !stateOf(line));
    if (strange) {
      return unknownStatus(orderNumber, externalId, strange.status);
    }
    const isReplacement = externalId !== orderNumber;
    const changes = items.map(
      line => line.lastStatusUpdateDate ?? line.orderDate,
    );
    const report = {
      externalId,
      orderNumber,
      changedAt: changes.sort().at(-1) as Instant,
      unsupplied: items
        .filter(line => /bymerchant$/i.test(line.status))
        .map(goodsOf),
    };
    const live = items.filter(line => stateOf(line) !== 'cancelled');
    const [first] = live;
    if (!first) {
      return {...report, state: 'cancelled'};
    }
    const states = live.map(line => stateOf(line));
    const cameBack = states.includes('returned') || tracking.undelivered;
    const inTransit = live.find(line => /^intransit$/i.test(line.status));
    const billed = first.invoice?.address;
    const to = first.shippingAddress;
    return {
      ...report,
      state: states.includes('open')
        ? 'open'
        : cameBack
          ? 'returned'
          : 'shipped',
      placedAt: first.orderDate,
      dispatchedAt:
        tracking.shippedAt ?? inTransit?.lastStatusUpdateDate ?? null,
      currency: first.totalPrice.currency ?? 'TRY',
      paymentMethod: 'intermediary',
      carrier: first.cargoCompany,
      buyer: {
        customerId: first.customerId,
        name:
          billed?.name ?? first.customerName ?? `Hepsiburada ${orderNumber}`,
        taxNumber:
          first.invoice?.taxNumber ??
          first.invoice?.turkishIdentityNumber ??
          null,
        taxOffice: first.invoice?.taxOffice ?? null,
        address: billed?.address ?? null,
        district: billed?.town ?? null,
        city: billed?.city ?? null,
      },
      lines: live.map(line => toReported(line, isReplacement)),
      replaces: [],
      shipBy: compact(live.map(line => line.dueDate)).sort()[0] ?? null,
      recipient: to && {
        name: to.name,
        address: compact([to.address, to.district]).join(', ') || null,
        district: to.town,
        city: to.city,
      },
      parcels: parcelsOf(live),
      packed: live.every(isPacked),
      ...(live.some(line => line.isMicroExport) && {isExport: true}),
      ...(isReplacement && {replacementFor: orderNumber}),
    };
  });
}

/** The sale, and each of its replacements. */
export function readOrders(
  orderNumber: string,
  bodies: unknown[],
  tracked: Tracking[] = [],
): Reading[] {
  const orders = Object.entries(linesByOrder(orderNumber, bodies));
  if (orders.length === 0) {
    return [readLines(orderNumber, [])];
  }
  return orders.map(([externalId, lines]) => {
    const packages = lines.map(line =>
      String((line as Body | null)?.packageNumber),
    );
    const own = tracked.filter(
      each =>
        orders.length === 1 || packages.includes(each.packageNumber ?? ''),
    );
    return readLines(
      orderNumber,
      lines,
      Object.assign({}, ...own) as Tracking,
      externalId,
    );
  });
}
