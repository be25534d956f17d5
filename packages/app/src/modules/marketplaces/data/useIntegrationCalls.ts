import {
  MARKETPLACE_NAMES,
  type ConnectionInput,
  type Integration,
} from '@erp/domain';
import {showToast} from '@erp/ui';
import {useStore, withRetryToast} from '../../../data';
import {useT} from '../../../shared';

/** A request is given up after 20 seconds. */
export const WAIT_SECONDS = 17;

interface IntegrationCalls {
  /** Throws a refusal, for the form to show. */
  save(input: ConnectionInput, existing?: Integration): Promise<Integration>;
  sync(integration: Integration): Promise<void>;
  change(
    integration: Integration,
    switches: Partial<Pick<Integration, 'enabled' | 'writeBack'>>,
  ): Promise<void>;
  onListings<Answer>(
    integration: Integration,
    action: 'read' | 'link' | 'products' | 'send',
    body: object,
  ): Promise<Answer>;
  disconnect(integration: Integration): Promise<void>;
}

/** All of these need the server, so none is queued. */
export function useIntegrationCalls(): IntegrationCalls {
  const t = useT('marketplaces');
  const store = useStore();
  const call = <Answer>(
    method: 'POST' | 'PATCH' | 'DELETE',
    path: string,
    body?: object,
  ): Promise<Answer> =>
    store.online(remote =>
      remote.call<Answer>(method, `/integrations${path}`, {body}),
    );

  return {
    save: (input, existing) =>
      existing
        ? call('PATCH', `/${existing.id}`, {credentials: input.credentials})
        : call('POST', '', {...input, awaitsStockReview: true}),
    sync: ({id, marketplace}) =>
      withRetryToast(async () => {
        const {syncing, syncError} = await call<
          Integration & {syncing: boolean}
        >('POST', `/${id}/sync`, {waitSeconds: WAIT_SECONDS});
        // An error stays on the card, which a toast would only cover.
        if (syncing) {
          showToast({tone: 'info', message: t('stillSyncing')});
        } else if (!syncError) {
          showToast({
            message: t('synced', {name: MARKETPLACE_NAMES[marketplace]}),
          });
        }
      }),
    change: ({id}, switches) =>
      withRetryToast(() => call('PATCH', `/${id}`, switches)),
    onListings: ({id}, action, body) =>
      call('POST', `/${id}/listings/${action}`, body),
    disconnect: ({id}) => withRetryToast(() => call('DELETE', `/${id}`)),
  };
}
