import {
  DATA_VERSION,
  DATA_VERSION_HEADER,
  expectSameDataVersion,
} from '@erp/domain';
import type {FastifyRequest} from 'fastify';
import type {Route} from './route';

/** Turns away an app of another version. Outside clients name none, and always pass. */
export function refuseOtherApps(
  {path}: Route,
  {headers}: FastifyRequest,
): void {
  const named = headers[DATA_VERSION_HEADER] as string | undefined;
  // Only our own page can sync from a browser, whether it names a version or not.
  const isOurPage =
    headers['sec-fetch-site'] === 'same-origin' &&
    (path === '/sync' || 'x-sync-cursor' in headers);
  if (named || isOurPage) {
    expectSameDataVersion(named, DATA_VERSION);
  }
}
