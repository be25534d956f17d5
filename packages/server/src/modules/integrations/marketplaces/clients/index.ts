import type {Credentials, CredentialsOf, Integration} from '@erp/domain';
import type {Settings} from '../../../../platform';
import type {MarketplaceClient} from './client';
import {HepsiburadaClient} from './hepsiburada';
import {TrendyolClient} from './trendyol';

export * from './client';
export * from './failures';

/** Short enough for “Sync now” to report a silent marketplace before the app gives up. */
const TIMEOUT_MS = 10_000;

export function clientFor(
  settings: Settings,
  {marketplace, sellerId}: Pick<Integration, 'marketplace' | 'sellerId'>,
  credentials: Credentials,
  signal?: AbortSignal,
): MarketplaceClient {
  const patience = {
    timeoutMs: TIMEOUT_MS,
    pauseMs: settings.marketplacePauseMs,
    signal,
  };
  if (marketplace === 'marketplaceA') {
    return new TrendyolClient(
      settings.trendyolUrl ?? 'https://apigw.trendyol.com/integration',
      sellerId,
      credentials as CredentialsOf<typeof marketplace>,
      patience,
    );
  }
  return new HepsiburadaClient(
    {
      orders:
        settings.hepsiburadaOrdersUrl ?? 'https://oms-external.hepsiburada.com',
      listings:
        settings.hepsiburadaListingsUrl ??
        'https://listing-external.hepsiburada.com',
      // A server that is set to test hosts never reaches for a live one.
      products:
        settings.hepsiburadaProductsUrl ??
        settings.hepsiburadaListingsUrl ??
        'https://mpop.hepsiburada.com',
    },
    sellerId,
    credentials as CredentialsOf<typeof marketplace>,
    patience,
  );
}
