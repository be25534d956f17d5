import type {Instant, Versioned} from '../core';
import type {Marketplace} from '../orders';

export interface Integration extends Versioned {
  marketplace: Marketplace;
  sellerId: string;
  /** Names the credentials, which stay encrypted on the server. */
  credentialRef: string;
  enabled: boolean;
  lastSyncAt: Instant | null;
  lastError: string | null;
}
