import type {Claim, Order} from '@erp/domain';
import {parseRows} from '@erp/store';
import {keyBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {LocalQuery, PagedQuery} from '../../database/query';

export interface ClaimSummary {
  claim: Claim;
  order?: Order;
  contactName?: string;
}

/** Newest first. `search` is a part of the order's number or of the parcel's barcode. */
export const claimList: PagedQuery<
  {isOpen: boolean; search: string},
  ClaimSummary
> = {
  name: 'claimList',
  reads: ['claims', 'orders', 'contacts'],
  async run({db, records}, {isOpen, search, limit, offset}) {
    const rows = await db
      .selectFrom('claims')
      .select('data')
      .where('is_open', '=', Number(isOpen))
      .where(
        sql<boolean>`instr((data ->> 'orderNumber') || ' ' || coalesce(data ->> 'cargoBarcode', ''), ${search.trim()})`,
      )
      .orderBy('claimed_at', 'desc')
      .limit(limit)
      .offset(offset)
      .execute();
    const claims = parseRows('claims', rows);
    const orders = await records.get(
      'orders',
      claims.flatMap(({orderId}) => orderId ?? []),
    );
    const contacts = keyBy(
      await records.get(
        'contacts',
        orders.map(({contactId}) => contactId),
      ),
      ({id}) => id,
    );
    return claims.map(claim => {
      const order = orders.find(({id}) => id === claim.orderId);
      return {
        claim,
        order,
        contactName: contacts[order?.contactId ?? '']?.name,
      };
    });
  },
};

export const openClaimCount: LocalQuery<null, number> = {
  name: 'openClaimCount',
  reads: ['claims'],
  run: async ({db}) =>
    (
      await db
        .selectFrom('claims')
        .select(sql<number>`count(*)`.as('count'))
        .where('is_open', '=', 1)
        .executeTakeFirstOrThrow()
    ).count,
};

export const claimsOfOrder: LocalQuery<string, Claim[]> = {
  name: 'claimsOfOrder',
  reads: ['claims'],
  run: ({records}, orderId) => records.find('claims', 'orderId', [orderId]),
};
