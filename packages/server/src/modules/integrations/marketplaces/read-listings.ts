import {
  noteProgress,
  sharedSkusOf,
  takeListings,
  type SyncProgress,
} from '@erp/domain';
import {parseRows} from '@erp/store';
import {chunk, uniqBy} from 'es-toolkit';
import type {JobHandler, Platform} from '../../../platform';
import {explain, openLink, type Link, type Target} from './link';

/** Few enough that a seller's write does not wait noticeably behind them. */
const LISTINGS_PER_WRITE = 250;
const RETRIES_MS = [1, 5, 30].map(minutes => minutes * 60_000);

/** Forgets what the marketplace no longer lists, unless it has sold or someone linked it. */
async function dropDelisted(
  {database}: Platform,
  link: Link,
  listed: Set<string>,
): Promise<void> {
  const rows = await database.reader
    .selectFrom('listings')
    .select('data')
    .where('workspace_id', '=', link.integration.workspaceId)
    .where('marketplace', '=', link.integration.marketplace)
    .where(row =>
      row('variant_id', 'is', null).or('waiting_since', 'is not', null),
    )
    .execute();
  const gone = parseRows('listings', rows).filter(({key}) => !listed.has(key));
  for (const some of chunk(gone, LISTINGS_PER_WRITE)) {
    await link.write(async ({records}) => {
      for (const {id, chosen, variantId, waitingSince} of await records.get(
        'listings',
        some.map(each => each.id),
      )) {
        if (!chosen && (!variantId || waitingSince)) {
          records.remove('listings', id);
        }
      }
    });
  }
}

export function readListings(platform: Platform): JobHandler<Target> {
  return {
    retryDelaysMs: RETRIES_MS,
    async run(target, stopping) {
      const link = await openLink(platform, target, stopping);
      if (!link) {
        return;
      }
      const finish = (progress: Partial<SyncProgress>): Promise<unknown> =>
        link.write((unit, current) =>
          noteProgress(unit, current, {...progress, readsListings: false}),
        );
      try {
        const listings = uniqBy(
          await link.client.readListings(),
          ({key}) => key,
        );
        const sharedSkus = sharedSkusOf(listings);
        for (const some of chunk(listings, LISTINGS_PER_WRITE)) {
          await link.write((unit, {marketplace}) =>
            takeListings(unit, marketplace, some, sharedSkus),
          );
        }
        await dropDelisted(
          platform,
          link,
          new Set(listings.map(({key}) => key)),
        );
      } catch (error) {
        stopping.throwIfAborted();
        await finish({listingsError: explain(platform, error)});
        throw error;
      }
      await finish({
        listingsError: null,
        listingsReadAt: platform.clock().toISOString(),
      });
    },
  };
}
