import {
  toAmount,
  type Instant,
  type MarketplaceState,
  type ReportedLine,
} from '@erp/domain';
import * as yup from 'yup';
import type {Reading} from './client';
import {address, count, money, percent, readOrder, text} from './reading';

const STATES = {
  Open: 'open',
  Unpacked: 'open',
  Packaged: 'open',
  InTransit: 'shipped',
  Delivered: 'shipped',
  ClaimCreated: 'returned',
  CancelledByMerchant: 'cancelled',
  CancelledByCustomer: 'cancelled',
  CancelledBySap: 'cancelled',
} as const satisfies Record<string, MarketplaceState>;
type Status = keyof typeof STATES;

/** Its dates carry no zone and are Turkish time. */
export function instantOf(date: string | null | undefined): Instant | null {
  const zoned = /(Z|[+-]\d\d:\d\d)$/.test(date ?? '') ? date : `${date}+03:00`;
  const epochMs = Date.parse(zoned ?? '');
  return Number.isNaN(epochMs) ? null : new Date(epochMs).toISOString();
}

const moment = (): ReturnType<typeof text> =>
  text().transform(value => instantOf(value));

const lineSchema = yup.object({
  id: text().required(),
  status: yup
    .string()
    .required()
    .oneOf(Object.keys(STATES) as Status[]),
  orderDate: moment().required(),
  lastStatusUpdateDate: moment(),
  sku: text().required(),
  merchantSKU: text(),
  productBarcode: text(),
  name: text(),
  quantity: count(),
  vatRate: percent(),
  totalPrice: yup.object({amount: money(), currency: text()}),
  cargoCompany: text(),
  customerId: text(),
  customerName: text(),
  invoice: yup
    .object({
      taxNumber: text(),
      taxOffice: text(),
      turkishIdentityNumber: text(),
      address: yup
        .object({name: text(), address: address(), town: text(), city: text()})
        .nullable(),
    })
    .nullable(),
});
type Line = yup.InferType<typeof lineSchema>;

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

function toReported(line: Line): ReportedLine {
  return {
    externalId: line.id,
    listing: {
      key: line.sku,
      sku: line.merchantSKU,
      barcode: line.productBarcode,
    },
    description: line.name ?? line.sku,
    qty: String(line.quantity),
    gross: toAmount(line.totalPrice.amount),
    vatRate: line.vatRate,
  };
}

/** What the tracking lists say of an order, which its lines do not. */
export interface Tracking {
  shippedAt?: Instant | null;
  undelivered?: boolean;
}

/** Reads all the lines of one order. It has left once every live line has. */
export function readLines(
  orderNumber: string,
  bodies: unknown[],
  tracking: Tracking = {},
): Reading {
  return readOrder(orderNumber, () => {
    const {items} = orderSchema.validateSync({items: bodies});
    const changes = items.map(
      line => line.lastStatusUpdateDate ?? line.orderDate,
    );
    const report = {
      externalId: orderNumber,
      changedAt: changes.sort().at(-1) as Instant,
    };
    const live = items.filter(line => STATES[line.status] !== 'cancelled');
    const [first] = live;
    if (!first) {
      return {...report, state: 'cancelled'};
    }
    const states = live.map(line => STATES[line.status]);
    const cameBack = states.includes('returned') || tracking.undelivered;
    const inTransit = live.find(line => line.status === 'InTransit');
    const billed = first.invoice?.address;
    return {
      ...report,
      state: states.includes('open')
        ? 'open'
        : cameBack
          ? 'returned'
          : 'shipped',
      orderNumber,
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
      lines: live.map(toReported),
      replaces: [],
    };
  });
}
