import {
  itemName,
  loadItems,
  offerName,
  searchKey,
  sellableQty,
  type Integration,
  type Listing,
  type ListingFilter,
  type ListingPage,
  type ListingRow,
  type StockHold,
} from '@erp/domain';
import {SqlRecords} from '@erp/store';
import {compact, mapValues, pick} from 'es-toolkit';
import {sql, type RawBuilder} from 'kysely';
import type {Db} from '../../../platform';

/** What is held of a listing's variant. */
export function heldQty(cause?: StockHold['cause']): RawBuilder<number> {
  return sql`(select cast(coalesce(sum(qty), 0) as bigint) from stock_holds
    where stock_holds.workspace_id = listings.workspace_id and stock_holds.variant_id = listings.variant_id
    ${cause ? sql`and cause || '' = ${cause}` : sql``})`;
}

const FREE_QTY = sql`((stock_milli - reserved_milli) / 1000 - ${heldQty()})`;
/** The domain's `sellableQty`, for sifting and counting rows of listings joined to their variants. */
export const SELLABLE_QTY = sql<number>`(case when ${FREE_QTY} > 0 then ${FREE_QTY} else 0 end)`;

const MATCHED = sql`variants.stock_milli is not null`;
const WAITING = sql`${MATCHED} and waiting_since is not null`;
const TESTS: Record<keyof ListingPage['counts'], RawBuilder<unknown>> = {
  all: sql`1 = 1`,
  matched: MATCHED,
  unmatched: sql`variants.stock_milli is null`,
  waiting: WAITING,
  changing: sql`${WAITING} and coalesce(listed_qty, -1) <> ${SELLABLE_QTY}`,
  emptied: sql`${WAITING} and listed_qty > 0 and ${FREE_QTY} <= 0`,
};

export interface ListingQuery {
  show: ListingFilter;
  search?: string;
  offset: number;
  limit: number;
}

export async function listingPage(
  reader: Db,
  {workspaceId, marketplace}: Integration,
  {show, search = '', offset, limit}: ListingQuery,
): Promise<ListingPage> {
  const source = sql`listings left join variants
      on variants.workspace_id = listings.workspace_id and variants.id = listings.variant_id
    where listings.workspace_id = ${workspaceId} and listings.marketplace = ${marketplace}`;
  const tallies = Object.entries(TESTS).map(
    ([name, test]) =>
      sql`count(case when ${test} then 1 end) as ${sql.id(name)}`,
  );
  const terms = compact(searchKey(search).split(/\s+/)).map(
    term => sql`words like ${`%${term.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
  );
  const [tally] = (
    await sql<
      Record<string, string | null>
    >`select ${sql.join(tallies)}, max(waiting_since) as as_of from ${source}`.execute(
      reader,
    )
  ).rows;
  const {rows} = await sql<{data: string; unpaid: number; missing: number}>`
    select listings.data, ${heldQty('unpaid')} as unpaid, ${heldQty('unsupplied')} as missing
    from ${source} and ${sql.join([TESTS[show], ...terms], sql` and `)}
    order by words, listings.id limit ${limit + 1} offset ${offset}`.execute(
    reader,
  );

  const shown = rows.slice(0, limit).map(row => ({
    listing: JSON.parse(row.data) as Listing,
    unpaidQty: Number(row.unpaid),
    missingQty: Number(row.missing),
  }));
  const items = await loadItems(
    new SqlRecords(reader, workspaceId),
    shown.flatMap(({listing}) => listing.variantId ?? []),
  );
  return {
    items: shown.map(({listing, unpaidQty, missingQty}): ListingRow => {
      const item = items.get(listing.variantId ?? '');
      const {offer, waitingSince} = listing;
      return {
        ...pick(listing, ['key', 'sku', 'barcode']),
        name: offer ? offerName(offer) : (listing.sku ?? listing.key),
        variantId: item?.variant.id ?? null,
        productId: item?.product.id ?? null,
        itemName: item ? itemName(item) : null,
        state: item ? (waitingSince ? 'waiting' : 'sent') : 'unmatched',
        listedQty: offer?.qty ?? null,
        sellableQty: item
          ? sellableQty(item.variant, unpaidQty + missingQty)
          : null,
        unpaidQty,
        missingQty,
      };
    }),
    hasMore: rows.length > limit,
    counts: mapValues(TESTS, (_, name) => Number(tally?.[name])),
    asOf: tally?.as_of ?? null,
  };
}
