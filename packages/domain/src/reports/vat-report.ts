import {mapValues, sortBy} from 'es-toolkit';
import {exact, toAmount, type Decimal} from '../core';
import type {Invoice} from '../invoices';
import type {VatShare} from '../orders';
import type {Return} from '../returns';
import {totalOf} from './report';

export const VAT_SIDES = [
  'sales',
  'salesReturns',
  'purchases',
  'purchaseReturns',
] as const;
export type VatSide = (typeof VAT_SIDES)[number];

/** Lowest rate first. Returns are above 0 too. */
export interface VatReport {
  sales: VatShare[];
  salesReturns: VatShare[];
  purchases: VatShare[];
  purchaseReturns: VatShare[];
}

export type VatDocument = Invoice | Return;

export function isReturnDocument(document: VatDocument): document is Return {
  return 'invoiceId' in document;
}

export function countsForVat({status}: VatDocument): boolean {
  return status !== 'draft' && status !== 'cancelled';
}

export function vatSideOf(document: VatDocument): VatSide {
  if (isReturnDocument(document)) {
    return `${document.kind}Returns`;
  }
  return document.kind === 'sales' ? 'sales' : 'purchases';
}

/** Adds up what documents state for each rate. No VAT is worked out again, so it agrees with them to the cent. */
export class VatTally {
  private readonly sides: Record<VatSide, Map<number, VatShare>> = {
    sales: new Map(),
    salesReturns: new Map(),
    purchases: new Map(),
    purchaseReturns: new Map(),
  };

  add(document: VatDocument): void {
    const rates = this.sides[vatSideOf(document)];
    for (const {rate, net, vat} of document.vatByRate) {
      const before = rates.get(rate);
      rates.set(rate, {
        rate,
        net: toAmount(exact(net).plus(before?.net ?? 0)),
        vat: toAmount(exact(vat).plus(before?.vat ?? 0)),
      });
    }
  }

  report(): VatReport {
    return mapValues(this.sides, rates =>
      sortBy([...rates.values()], ['rate']),
    );
  }
}

/** The VAT on sales and on purchases, each less its returns. Below 0, `due` is carried forward. */
export function vatBalanceOf(
  report: VatReport,
): Record<'collected' | 'paid' | 'due', Decimal> {
  const vat = (side: VatSide): Decimal => totalOf(report[side], 'vat');
  const collected = exact(vat('sales')).minus(vat('salesReturns'));
  const paid = exact(vat('purchases')).minus(vat('purchaseReturns'));
  return {
    collected: toAmount(collected),
    paid: toAmount(paid),
    due: toAmount(collected.minus(paid)),
  };
}
