import {DAY_MS, HOUR_MS, type ReportedClaim} from '@erp/domain';
import {compact} from 'es-toolkit';
import * as yup from 'yup';
import {type BadOrder} from './client';
import {meansNone, tolerating} from './failures';
import {filterDate} from './hepsiburada-lists';
import {moment} from './hepsiburada-orders';
import type {Caller} from './http';
import {count, items, orderNumberIn, readOrder, text} from './reading';

const PAGE_SIZE = 100;
const MOST_PAGES = 500;
/** Its filter by last change misses claims, so all that were opened this long before are read again. */
const LIFE_OF_CLAIM_MS = 30 * DAY_MS;
/** Any other type, known or not, moves no stock. */
const WITH_GOODS = [
  'Return',
  'RenewProduct',
  'DamagedWithReport',
  'WrongProduct',
];

const claimSchema = yup.object({
  number: text().required(),
  status: text().required(),
  claimType: text().required(),
  claimDate: moment().required(),
  orderNumber: text().required(),
  lineItemId: text(),
  sku: text().required(),
  MerchantSku: text(),
  quantity: count(),
  explanation: text(),
  finalizedWith: text(),
  AwaitingActionExpireDate: moment(),
});

function toClaim(claim: yup.InferType<typeof claimSchema>): ReportedClaim {
  const {status, claimType, finalizedWith, quantity: qty} = claim;
  const isExchange =
    finalizedWith === 'Change' ||
    (claimType === 'RenewProduct' && finalizedWith !== 'Refund');
  const bringsGoods = WITH_GOODS.includes(claimType);
  const isAccepted = status === 'Accepted' || status === 'Refunded';
  return {
    externalId: claim.number,
    orderNumber: claim.orderNumber,
    soldAs: claim.orderNumber,
    state:
      status === 'Rejected' || status === 'Cancelled'
        ? 'withdrawn'
        : isAccepted
          ? 'accepted'
          : 'open',
    claimedAt: claim.claimDate,
    answerBy:
      status === 'AwaitingAction' ? claim.AwaitingActionExpireDate : null,
    bringsGoods,
    reason:
      compact([!bringsGoods && claimType, claim.explanation]).join(' · ') ||
      null,
    cargoBarcode: null,
    lines: [
      {
        externalId: claim.lineItemId ?? claim.sku,
        key: claim.sku,
        description: claim.MerchantSku ?? claim.sku,
        qty,
        exchangedQty: isExchange ? qty : 0,
      },
    ],
  };
}

export async function readHepsiburadaClaims(
  caller: Caller,
  url: string,
  since: number,
  until: number,
): Promise<Array<ReportedClaim | BadOrder>> {
  const bodies: unknown[] = [];
  const period = {
    beginDate: filterDate(since - LIFE_OF_CLAIM_MS),
    endDate: filterDate(until + HOUR_MS),
  };
  for (
    let page = 0;
    page < MOST_PAGES && bodies.length === page * PAGE_SIZE;
    page++
  ) {
    const reply = await caller
      .call(url, items(), {
        query: {...period, offset: bodies.length, limit: PAGE_SIZE},
      })
      .catch(tolerating(meansNone, null));
    bodies.push(...(reply?.body ?? []));
  }
  return bodies.map(body =>
    readOrder(orderNumberIn(body), () =>
      toClaim(claimSchema.validateSync(body)),
    ),
  );
}
