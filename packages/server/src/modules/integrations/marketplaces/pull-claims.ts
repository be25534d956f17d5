import {DAY_MS, importClaim, type SyncProgress} from '@erp/domain';
import {chunk} from 'es-toolkit';
import type {Platform} from '../../../platform';
import type {Link} from './link';

/** Long enough for a claim to meet an order that arrived after it. */
const OVERLAP_MS = 2 * DAY_MS;
const FIRST_LOOK_MS = 13 * DAY_MS;
const CLAIMS_PER_WRITE = 50;

export async function pullClaims(
  {clock}: Platform,
  link: Link,
): Promise<Partial<SyncProgress>> {
  const {marketplace, claimsRead} = link.integration;
  const now = clock();
  const until = now.toISOString();
  const since = claimsRead
    ? Math.min(Date.parse(claimsRead.last), now.getTime()) - OVERLAP_MS
    : now.getTime() - FIRST_LOOK_MS;
  const readings = await link.client.readClaims(
    new Date(since).toISOString(),
    until,
  );
  const watchedSince = claimsRead?.first ?? until;
  const claims = readings.flatMap(reading =>
    'fault' in reading ? [] : reading,
  );
  for (const some of chunk(claims, CLAIMS_PER_WRITE)) {
    await link.write(async unit => {
      for (const claim of some) {
        await importClaim(unit, {marketplace, watchedSince}, claim);
      }
    });
  }
  const bad = readings.find(reading => 'fault' in reading);
  return {
    claimsRead: {first: watchedSince, last: until},
    claimsError: bad
      ? {
          en: `A claim on order ${bad.label} was not imported: ${bad.fault.en}.`,
          tr: `${bad.label} numaralı siparişin talebi alınamadı: ${bad.fault.tr}.`,
        }
      : null,
  };
}
