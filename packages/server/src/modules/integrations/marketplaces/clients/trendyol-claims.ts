import type {ClaimLine, ReportedClaim} from '@erp/domain';
import {compact, groupBy, uniq} from 'es-toolkit';
import * as yup from 'yup';
import {TURKISH_OFFSET_MS, type BadOrder} from './client';
import {meansNone, tolerating} from './failures';
import type {Caller} from './http';
import {address, items, orderNumberIn, readOrder, text} from './reading';
import {instantOf, moment} from './trendyol-orders';

const PAGE_SIZE = 50;
const MOST_PAGES = 1000;

const pageSchema = yup.object({
  content: items().notRequired(),
  totalPages: yup.number().nullable(),
});
const unitSchema = yup.object({
  id: text().required(),
  claimItemStatus: yup.object({name: text().required()}),
  customerClaimItemReason: yup.object({name: text()}).nullable(),
  customerNote: text(),
});
const claimSchema = yup.object({
  claimId: text().required(),
  orderNumber: text().required(),
  orderOutboundPackageId: text(),
  claimDate: moment(),
  cargoTrackingNumber: text(),
  replacementOutboundpackageinfo: yup
    .object({
      packageid: text(),
      cargoTrackingNumber: text(),
      cargoProviderName: text(),
      items: yup.array(text()).nullable(),
    })
    .nullable(),
  items: yup
    .array(
      yup.object({
        orderLine: yup.object({
          id: text().required(),
          barcode: text(),
          productName: text(),
        }),
        claimItems: yup.array(unitSchema).required(),
      }),
    )
    .required(),
});

/** It has one claim item for each unit, and each has a status of its own. */
function toClaim(claim: yup.InferType<typeof claimSchema>): ReportedClaim {
  const all = claim.items.flatMap(({orderLine, claimItems}) =>
    claimItems.map(unit => ({...unit, orderLine})),
  );
  const live = all.filter(
    unit => !['Rejected', 'Cancelled'].includes(unit.claimItemStatus.name),
  );
  const exchange = claim.replacementOutboundpackageinfo;
  const isExchanged = ({id}: {id: string}): boolean =>
    Boolean(exchange?.packageid && (exchange.items?.includes(id) ?? true));
  const lines = Object.entries(
    groupBy(live.length > 0 ? live : all, unit => unit.orderLine.id),
  ).map(([externalId, units]): ClaimLine => ({
    externalId,
    key: units[0]?.orderLine.barcode ?? null,
    description: units[0]?.orderLine.productName ?? externalId,
    qty: units.length,
    exchangedQty: units.filter(isExchanged).length,
  }));
  const reasons = uniq(
    compact(
      all.flatMap(unit => [
        unit.customerClaimItemReason?.name,
        unit.customerNote,
      ]),
    ),
  );
  const isAccepted = live.every(
    unit => unit.claimItemStatus.name === 'Accepted',
  );
  return {
    externalId: claim.claimId,
    orderNumber: claim.orderNumber,
    soldAs: claim.orderOutboundPackageId ?? '',
    state: live.length === 0 ? 'withdrawn' : isAccepted ? 'accepted' : 'open',
    claimedAt: instantOf(claim.claimDate),
    answerBy: null,
    bringsGoods: true,
    reason: address().cast(reasons.join(' · ')) ?? null,
    cargoBarcode: claim.cargoTrackingNumber,
    lines,
    ...(exchange?.packageid && {
      replacement: {
        id: exchange.packageid,
        barcode: exchange.cargoTrackingNumber,
        carrier: exchange.cargoProviderName,
      },
    }),
  };
}

export async function readTrendyolClaims(
  caller: Caller,
  url: string,
  since: number,
  until: number,
): Promise<Array<ReportedClaim | BadOrder>> {
  const bodies: unknown[] = [];
  const period = {
    startDate: since - TURKISH_OFFSET_MS,
    endDate: until + TURKISH_OFFSET_MS,
  };
  for (let page = 0, pages = 1; page < pages; page++) {
    const reply = await caller
      .call(url, pageSchema, {query: {...period, page, size: PAGE_SIZE}})
      .catch(tolerating(meansNone, null));
    bodies.push(...(reply?.body.content ?? []));
    pages = Math.min(reply?.body.totalPages ?? 0, MOST_PAGES);
  }
  return bodies.map(body =>
    readOrder(orderNumberIn(body), () =>
      toClaim(claimSchema.validateSync(body)),
    ),
  );
}
