import {
  approveListings,
  createListedProducts,
  demandCredentials,
  demandReviewed,
  field,
  linkListing,
  LISTING_FILTERS,
  load,
  noteProgress,
  type Integration,
  type ListedProducts,
  type ListingPage,
} from '@erp/domain';
import {
  memberRoute,
  type Platform,
  type Route,
  type WriteUnit,
} from '../../../platform';
import {jobFor} from './link';
import {listingPage} from './listing-page';
import {readUntil, waitSeconds} from './waiting';

const MOST_AT_ONCE = 1000;
const id = field.id().required();
const keys = field.list(field.text().required(), MOST_AT_ONCE);

/** Devices hold no listings, and learn from the integration's change that they should ask again. */
function afterChange(unit: WriteUnit, integration: Integration): Integration {
  unit.enqueue(jobFor('push', integration));
  return noteProgress(unit, integration, {});
}

export function listingRoutes({database}: Platform): Route[] {
  return [
    memberRoute({
      method: 'GET',
      path: '/integrations/:id/listings',
      summary:
        "A marketplace's listings by name, each with its variant and its stock beside ours",
      schema: field.shape({
        id,
        show: field.choice(LISTING_FILTERS).default('all'),
        search: field.text(),
        offset: field.wholeNumber(0, 1_000_000).default(0),
        limit: field.wholeNumber(1, MOST_AT_ONCE).default(100),
      }),
      handle: async ({input, records}): Promise<ListingPage> =>
        listingPage(
          database.reader,
          await load(records, 'integrations', input.id),
          input,
        ),
    }),
    memberRoute({
      method: 'POST',
      path: '/integrations/:id/listings/read',
      summary:
        'Read and match the listings again. It answers when that is done or, with `readsListings: true`, after `waitSeconds`',
      permissions: ['administer'],
      schema: field.shape({id, waitSeconds}),
      async handle({input, records, write}): Promise<Integration> {
        await write(async unit => {
          const integration = await load(
            unit.records,
            'integrations',
            input.id,
          );
          demandReviewed(unit.workspace);
          demandCredentials(integration);
          unit.enqueue(jobFor('listings', integration));
          return noteProgress(unit, integration, {readsListings: true});
        });
        return readUntil(
          input.waitSeconds,
          () => load(records, 'integrations', input.id),
          ({readsListings}) => !readsListings,
        );
      },
    }),
    memberRoute({
      method: 'POST',
      path: '/integrations/:id/listings/link',
      summary:
        "Pick a listing's variant, for all its unshipped and later orders",
      permissions: ['administer'],
      schema: field.shape({
        id,
        key: field.text().required(),
        variantId: field.id().required(),
      }),
      handle: ({input, write}) =>
        write(async (unit): Promise<Integration> => {
          const integration = await load(
            unit.records,
            'integrations',
            input.id,
          );
          await linkListing(unit, integration.marketplace, input);
          return afterChange(unit, integration);
        }),
    }),
    memberRoute({
      method: 'POST',
      path: '/integrations/:id/listings/products',
      summary:
        "Create products from unmatched listings and their other sizes and colours, with the marketplace's price and stock",
      permissions: ['administer'],
      schema: field.shape({id, keys: keys.required()}),
      handle: ({input, write}) =>
        write(
          async (unit): Promise<ListedProducts> => {
            const integration = await load(
              unit.records,
              'integrations',
              input.id,
            );
            afterChange(unit, integration);
            return createListedProducts(
              unit,
              integration.marketplace,
              input.keys,
            );
          },
          {lengthy: true},
        ),
    }),
    memberRoute({
      method: 'POST',
      path: '/integrations/:id/listings/send',
      summary:
        'Start sending stock to the listings that were waiting at `asOf`, or to `keys` among them',
      permissions: ['administer'],
      schema: field.shape({id, asOf: field.instant(), keys}),
      handle: ({input, write}) =>
        write(async (unit): Promise<Integration> => {
          const integration = await load(
            unit.records,
            'integrations',
            input.id,
          );
          await approveListings(unit, integration.marketplace, {
            asOf: input.asOf ?? unit.now,
            keys: input.keys,
          });
          return afterChange(unit, {
            ...integration,
            ...(!input.keys && {awaitsStockReview: false}),
          });
        }),
    }),
  ];
}
