import {finishReview, finishReviewSchema} from '@erp/domain';
import {memberRoute, releaseHeldJobs, type ModuleFactory} from '../../platform';
import {noteProgressOutside, noticeRewindsAtStart} from './at-start';
import {seriesRoutes} from './series-routes';
import {sightingsRoute} from './sightings-route';

const NOTE_EVERY_MS = 60_000;

export const restores: ModuleFactory = platform => ({
  name: 'restores',
  routes: [
    ...seriesRoutes(platform),
    sightingsRoute(platform),
    memberRoute({
      method: 'POST',
      path: '/restore-review/finish',
      summary:
        'End the review of a restored workspace, which lets invoices, API keys and outside calls go on',
      permissions: ['administer'],
      schema: finishReviewSchema,
      handle: ({input, write}) =>
        write(async unit => {
          const hasGateway = Boolean(platform.settings.eInvoiceUrl);
          if (unit.workspace.review) {
            await releaseHeldJobs(unit);
          }
          return finishReview(unit, input, hasGateway);
        }),
    }),
  ],
  attach(api) {
    let timer: NodeJS.Timeout | undefined;
    const note = (): Promise<void> => noteProgressOutside(platform);
    api.addHook('onListen', async () => {
      timer = setInterval(note, NOTE_EVERY_MS);
    });
    api.addHook('preClose', async () => {
      if (timer) {
        clearInterval(timer);
        await note();
      }
    });
  },
  beforeServing: () => noticeRewindsAtStart(platform),
});
