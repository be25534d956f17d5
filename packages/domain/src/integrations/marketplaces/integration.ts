import type {InferType} from 'yup';
import {
  field,
  wrongState,
  type Instant,
  type RecordReader,
  type RuleContext,
  type Versioned,
  type Wording,
} from '../../core';
import {MARKETPLACES, type Marketplace} from '../../orders';

/** A listing whose stock the marketplace would not take, in its own words. */
export interface StockFailure {
  listingId: string;
  sku: string;
  reason: string;
}

/** What syncs leave on an integration. None of it moves the version. */
export interface SyncProgress {
  /** Orders that had left the warehouse by then are not imported. */
  firstSyncAt: Instant | null;
  lastSyncAt: Instant | null;
  /** Every change up to here has been taken; the next pull starts from it. */
  syncedUntil: Instant | null;
  /** Every “Sync now” up to this time has run, well or badly. */
  lastRequestAt: Instant | null;
  syncError: Wording | null;
  stockError: Wording | null;
  stockFailures: StockFailure[];
  /** After a restore, no stock is sent until the missed orders have lowered it. */
  awaitsPull?: boolean;
  /** When a pull last looked several days back, for orders that were listed late. */
  sweptAt?: Instant;
  listingsReadAt?: Instant;
  /** Its listings are being read. */
  readsListings?: boolean;
  listingsError?: Wording | null;
  /** When its claims were first and last read. */
  claimsRead?: {first: Instant; last: Instant};
  claimsError?: Wording | null;
}

export interface Integration extends Versioned, SyncProgress {
  marketplace: Marketplace;
  sellerId: string;
  /** Names the credentials, which stay encrypted on the server. */
  credentialRef: string;
  /** They were lost with the server's secret key. */
  needsCredentials?: boolean;
  enabled: boolean;
  /** The marketplace is told of packing, invoices and items that cannot be supplied. */
  writeBack: boolean;
  /** Until an owner has seen the listings, not even a sale starts the sending of stock. */
  awaitsStockReview?: boolean;
  /** The errors above as one English text, for clients that show only this. */
  lastError: string | null;
}

export const NEVER_SYNCED: SyncProgress & {lastError: null} = {
  firstSyncAt: null,
  lastSyncAt: null,
  syncedUntil: null,
  lastRequestAt: null,
  syncError: null,
  stockError: null,
  stockFailures: [],
  lastError: null,
};

export const CREDENTIALS_LOST: Wording = {
  en: 'The restore could not bring the credentials back. Enter them again.',
  tr: 'Geri yükleme erişim bilgilerini getiremedi. Bilgileri yeniden girin.',
};

export function demandCredentials({needsCredentials}: Integration): void {
  if (needsCredentials) {
    throw wrongState(CREDENTIALS_LOST);
  }
}

export async function integrationOf(
  records: RecordReader,
  marketplace: Marketplace,
): Promise<Integration | undefined> {
  const all = await records.find('integrations', 'marketplace', MARKETPLACES);
  return all.find(each => each.marketplace === marketplace);
}

export function noteProgress(
  {records, now}: RuleContext,
  integration: Integration,
  progress: Partial<SyncProgress>,
): Integration {
  const next = {...integration, ...progress, updatedAt: now};
  const errors = [
    next.syncError?.en,
    next.stockError?.en,
    ...next.stockFailures
      .slice(0, 3)
      .map(({sku, reason}) => `Stock of ${sku} was refused: ${reason}`),
  ].filter(Boolean);
  return records.put('integrations', {
    ...next,
    lastError: errors.join('\n') || null,
  });
}

// These go into HTTP headers, which carry nothing else.
const headerText = (): ReturnType<typeof field.text> =>
  field.text(
    field.NAME_LENGTH,
    value =>
      !/^[ -~]+$/.test(value) && {
        en: 'Use only the Latin letters, digits and signs that the seller panel shows',
        tr: 'Yalnızca satıcı panelinde görünen harf, rakam ve işaretleri kullanın',
      },
  );

const CREDENTIAL_SCHEMAS = {
  marketplaceA: field.shape({
    apiKey: headerText().required(),
    apiSecret: headerText().required(),
  }),
  marketplaceB: field.shape({
    serviceKey: headerText().required(),
    integratorName: headerText().required(),
  }),
};
export type CredentialsOf<Name extends Marketplace> = InferType<
  (typeof CREDENTIAL_SCHEMAS)[Name]
>;

export const CREDENTIAL_FIELDS = {
  marketplaceA: ['apiKey', 'apiSecret'],
  marketplaceB: ['serviceKey', 'integratorName'],
} as const satisfies {[Name in Marketplace]: Array<keyof CredentialsOf<Name>>};

/** Either marketplace's fields; `connectionSchema` demands the right ones. */
export const credentialsSchema = field.shape({
  apiKey: headerText(),
  apiSecret: headerText(),
  serviceKey: headerText(),
  integratorName: headerText(),
});
export type Credentials = InferType<typeof credentialsSchema>;

export const connectionSchema = field.shape({
  id: field.id(),
  marketplace: field.choice(MARKETPLACES).required(),
  sellerId: field
    .text(
      64,
      value =>
        !/^[\w-]+$/.test(value) && {
          en: 'A seller ID has only digits, letters and hyphens',
          tr: 'Satıcı numarası yalnızca rakam, harf ve kısa çizgi içerir',
        },
    )
    .required(),
  credentials: credentialsSchema
    .required()
    .when('marketplace', ([marketplace], either) =>
      MARKETPLACES.includes(marketplace)
        ? CREDENTIAL_SCHEMAS[marketplace as Marketplace].required()
        : either,
    ),
  enabled: field.flag(),
  writeBack: field.flag(),
  awaitsStockReview: field.flag(),
});
export type ConnectionInput = InferType<typeof connectionSchema>;
