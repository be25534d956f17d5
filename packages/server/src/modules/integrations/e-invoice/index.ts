import {
  load,
  queueEInvoice,
  saveEInvoiceProfile,
  sendEInvoice,
} from '@erp/domain';
import {commandRoute, memberRoute, type ModuleFactory} from '../../../platform';
import {E_INVOICE_JOB, eInvoiceJob, enqueueEInvoiceWork} from './job';
import {API_KEY_REF} from './workspace-gateway';
import {xmlRoute} from './xml-route';

export {cancellationOutcome} from './cancelling';
export {ublOf} from './ubl';
export {lastCountsAtGateway} from './workspace-gateway';

export const eInvoices: ModuleFactory = platform => {
  const hasGateway = Boolean(platform.settings.eInvoiceUrl);
  return {
    name: 'e-invoices',
    routes: [
      memberRoute({
        method: 'GET',
        path: '/einvoice-gateway',
        summary: 'Whether this server has an e-invoice gateway to send to',
        handle: async () => ({configured: hasGateway}),
      }),
      memberRoute({
        method: 'GET',
        path: '/einvoice-profile',
        summary: 'Read the e-invoice profile, without its API key',
        handle: ({records, workspaceId}) =>
          load(records, 'eInvoiceProfiles', workspaceId),
      }),
      commandRoute(saveEInvoiceProfile, {
        handle: ({input, write}) =>
          write(async unit => {
            const profile = await saveEInvoiceProfile.run(unit, input);
            if (input.apiKey) {
              await platform.credentials.save(unit, API_KEY_REF, input.apiKey);
            }
            return profile;
          }),
      }),
      commandRoute(sendEInvoice, {
        handle: ({input, write}) =>
          write(unit => queueEInvoice(unit, input, hasGateway)),
      }),
      xmlRoute(platform),
    ],
    jobs: {[E_INVOICE_JOB]: eInvoiceJob(platform)},
    beforeCommit: enqueueEInvoiceWork,
  };
};
