import {
  MARKETPLACE_NAMES,
  type Credentials,
  type Integration,
  type Wording,
} from '@erp/domain';
import {SqlRecords} from '@erp/store';
import {
  systemActor,
  type JobRequest,
  type Platform,
  type WriteUnit,
} from '../../../platform';
import {clientFor, MarketplaceError, type MarketplaceClient} from './clients';

/** What every marketplace job is about. */
export interface Target {
  workspaceId: string;
  id: string;
}

/** A connected marketplace, as a job works with it. */
export interface Link {
  integration: Integration;
  client: MarketplaceClient;
  /** Does nothing once the marketplace has been disconnected. */
  write<Result>(
    work: (unit: WriteUnit, current: Integration) => Promise<Result> | Result,
  ): Promise<Result | undefined>;
}

export const JOBS = {
  pull: 'pullMarketplaceOrders',
  push: 'pushMarketplaceStock',
  readResult: 'readMarketplaceStockResult',
  listings: 'readMarketplaceListings',
  writeBack: 'writeBackToMarketplace',
};

/** An integration has one job of each kind, so it never pulls or pushes twice at once. */
export function jobFor(
  kind: 'pull' | 'push' | 'listings',
  {workspaceId, id, marketplace: service}: Integration,
  delayMs = 0,
  more: object = {},
): JobRequest {
  const payload = {workspaceId, id, ...more};
  return {
    kind: JOBS[kind],
    key: `${workspaceId}:${id}`,
    payload,
    delayMs,
    service,
    workspaceId,
  };
}

/** Null once the marketplace has been disconnected. */
export async function openLink(
  {database, credentials, settings, writer}: Platform,
  {workspaceId, id}: Target,
  signal: AbortSignal,
): Promise<Link | null> {
  const [integration] = await new SqlRecords(database.reader, workspaceId).get(
    'integrations',
    [id],
  );
  const secret =
    integration &&
    (await credentials.read<Credentials>(
      workspaceId,
      integration.credentialRef,
    ));
  if (!integration || !secret) {
    return null;
  }
  const actor = systemActor(MARKETPLACE_NAMES[integration.marketplace]);
  return {
    integration,
    client: clientFor(settings, integration, secret, signal),
    write: work =>
      writer.write({workspaceId, actor}, async unit => {
        const [current] = await unit.records.get('integrations', [id]);
        return current && work(unit, current);
      }),
  };
}

/** What the owner is told of an error. One that is not the marketplace's goes to the log. */
export function explain({log}: Platform, error: unknown): Wording {
  if (error instanceof MarketplaceError) {
    return error.wording;
  }
  log.error({err: error}, 'A marketplace job met an unexpected error');
  return {
    en: 'Something went wrong on our server; its log has the details.',
    tr: 'Sunucumuzda bir hata oluştu; ayrıntılar sunucu günlüğünde.',
  };
}
