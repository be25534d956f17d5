import {
  MARKETPLACE_NAMES,
  type ConnectionInput,
  type Integration,
} from '@erp/domain';
import {showToast} from '@erp/ui';
import {useStore, withRetryToast} from '../../../data';
import {useT} from '../../../shared';

/** A request is given up after 20 seconds. */
const SYNC_WAIT_SECONDS = 17;

interface IntegrationCalls {
  /** Throws a refusal, for the form to show. */
  save(input: ConnectionInput, existing?: Integration): Promise<Integration>;
  sync(integration: Integration): Promise<void>;
  setEnabled(integration: Integration, enabled: boolean): Promise<void>;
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
        : call('POST', '', input),
    sync: ({id, marketplace}) =>
      withRetryToast(async () => {
        const {syncing, syncError} = await call<
          Integration & {syncing: boolean}
        >('POST', `/${id}/sync`, {waitSeconds: SYNC_WAIT_SECONDS});
        // An error stays on the card, which a toast would only cover.
        if (syncing) {
          showToast({tone: 'info', message: t('stillSyncing')});
        } else if (!syncError) {
          showToast({
            message: t('synced', {name: MARKETPLACE_NAMES[marketplace]}),
          });
        }
      }),
    setEnabled: ({id}, enabled) =>
      withRetryToast(() => call('PATCH', `/${id}`, {enabled})),
    disconnect: ({id}) => withRetryToast(() => call('DELETE', `/${id}`)),
  };
}
