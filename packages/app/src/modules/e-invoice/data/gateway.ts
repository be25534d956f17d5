import {useRecord, useServerQuery, useWorkspace} from '../../../data';

/** Assumed until the server has said otherwise; it refuses a send itself if need be. */
export function useHasGateway(enabled = true): boolean {
  const {data} = useServerQuery<{configured: boolean}>(
    '/einvoice-gateway',
    undefined,
    {enabled},
  );
  return data?.configured ?? true;
}

/** The workspace is set up to send e-invoices, and this user may. */
export function useSendsEInvoices(): boolean {
  const {workspace, may} = useWorkspace();
  const hasProfile = Boolean(useRecord('eInvoiceProfiles', workspace.id).data);
  return useHasGateway(hasProfile) && hasProfile && may('salesInvoices');
}
