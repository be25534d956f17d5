import {
  actionFields,
  firstVersion,
  connectionSchema,
  credentialsSchema,
  demandCredentials,
  expectVersion,
  field,
  load,
  MARKETPLACE_NAMES,
  NEVER_SYNCED,
  noteProgress,
  Refusal,
  releaseUnpaid,
  revise,
  validate,
  wrongState,
  type ConnectionInput,
  type Integration,
  type RecordReader,
  type Removal,
} from '@erp/domain';
import {memberRoute, type Platform, type Route} from '../../../platform';
import {clientFor, MarketplaceError} from './clients';
import {jobFor} from './link';

/** The app asks for the first sync at once; this one is for other clients. */
const FIRST_PULL_MS = 60_000;

/** For the write to throw: a repeat under its idempotency key gets the first answer, whatever the marketplace says now. */
async function credentialsRefusal(
  {settings}: Platform,
  input: ConnectionInput,
): Promise<Refusal | null> {
  try {
    await clientFor(settings, input, input.credentials).checkCredentials();
    return null;
  } catch (error) {
    if (!(error instanceof MarketplaceError)) {
      throw error;
    }
    const isTheirNo = ['credentials', 'blocked', 'refused'].includes(
      error.kind,
    );
    return new Refusal(
      isTheirNo ? 'INVALID' : 'MARKETPLACE_UNAVAILABLE',
      error.wording,
    );
  }
}

async function demandUnconnected(
  records: RecordReader,
  {marketplace}: ConnectionInput,
): Promise<void> {
  if (
    (await records.find('integrations', 'marketplace', [marketplace])).length >
    0
  ) {
    const name = MARKETPLACE_NAMES[marketplace];
    throw wrongState({
      en: `${name} is already connected. Change its credentials, or disconnect it first.`,
      tr: `${name} zaten bağlı. Erişim bilgilerini değiştirin ya da önce bağlantıyı kaldırın.`,
    });
  }
}

export function connectionRoutes(platform: Platform): Route[] {
  const {credentials} = platform;
  return [
    memberRoute({
      method: 'POST',
      path: '/integrations',
      summary: 'Connect a marketplace, once it has accepted the credentials',
      status: 201,
      permissions: ['administer'],
      schema: connectionSchema,
      async handle({input, write}) {
        const refusal = await credentialsRefusal(platform, input);
        return write(async (unit): Promise<Integration> => {
          if (refusal) {
            throw refusal;
          }
          await demandUnconnected(unit.records, input);
          const integration = unit.records.put('integrations', {
            ...(await firstVersion(unit, 'integrations', input.id)),
            ...NEVER_SYNCED,
            marketplace: input.marketplace,
            sellerId: input.sellerId,
            credentialRef: unit.newId(),
            enabled: input.enabled ?? true,
            writeBack: input.writeBack ?? true,
            awaitsStockReview: input.awaitsStockReview ?? false,
            readsListings: true,
          });
          await credentials.save(
            unit,
            integration.credentialRef,
            input.credentials,
          );
          unit.enqueue(jobFor('pull', integration, FIRST_PULL_MS));
          unit.enqueue(jobFor('listings', integration));
          return integration;
        });
      },
    }),
    memberRoute({
      method: 'PATCH',
      path: '/integrations/:id',
      summary:
        'Switch sync or write-back on or off, or replace the credentials',
      permissions: ['administer'],
      schema: field.shape({
        ...actionFields,
        enabled: field.flag(),
        writeBack: field.flag(),
        credentials: credentialsSchema.default(undefined),
      }),
      async handle({input, records, write}) {
        const {marketplace, sellerId} = await load(
          records,
          'integrations',
          input.id,
        );
        const renewed =
          input.credentials &&
          validate(connectionSchema, {
            marketplace,
            sellerId,
            credentials: input.credentials,
          });
        const refusal =
          renewed && (await credentialsRefusal(platform, renewed));
        return write(async (unit): Promise<Integration> => {
          if (refusal) {
            throw refusal;
          }
          const current = await load(unit.records, 'integrations', input.id);
          expectVersion(current, input.baseVersion);
          if (renewed) {
            await credentials.save(
              unit,
              current.credentialRef,
              renewed.credentials,
            );
          }
          const next = revise(unit, current, {
            enabled: input.enabled,
            writeBack: input.writeBack,
            needsCredentials: renewed && false,
          });
          if (next.enabled && !current.enabled) {
            demandCredentials(next);
            unit.enqueue(jobFor('pull', next));
          }
          return noteProgress(
            unit,
            next,
            renewed && current.needsCredentials ? {syncError: null} : {},
          );
        });
      },
    }),
    memberRoute({
      method: 'DELETE',
      path: '/integrations/:id',
      summary:
        'Disconnect a marketplace. Its orders stay; its credentials and mappings go',
      permissions: ['administer'],
      schema: field.shape(actionFields),
      handle: ({input, write}) =>
        write(async (unit): Promise<Removal> => {
          const {records} = unit;
          const integration = await load(records, 'integrations', input.id);
          expectVersion(integration, input.baseVersion);
          // The next account to be connected may be another seller's, whose listings these are not.
          for (const {id} of await records.find('listings', 'marketplace', [
            integration.marketplace,
          ])) {
            records.remove('listings', id);
          }
          await releaseUnpaid(unit, integration.marketplace, []);
          records.remove('integrations', integration.id);
          await credentials.remove(unit, integration.credentialRef);
          return {outcome: 'deleted'};
        }),
    }),
  ];
}
