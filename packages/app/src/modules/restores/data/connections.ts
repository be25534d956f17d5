import {integrationList} from '@erp/client';
import type {EInvoiceProfile, Integration} from '@erp/domain';
import {useLocalQuery, useRecord, useWorkspace} from '../../../data';
import {useHasGateway} from '../../e-invoice';

export function useIntegrations(): Integration[] {
  return useLocalQuery(integrationList, null).data ?? [];
}

/** The e-invoice profile, if the workspace has one and the server has a gateway to send to. */
export function useGatewayProfile(): EInvoiceProfile | null {
  const profile = useRecord(
    'eInvoiceProfiles',
    useWorkspace().workspace.id,
  ).data;
  return (useHasGateway() && profile) || null;
}
