import {E_INVOICE_PROBLEMS, wrongState} from '@erp/domain';
import type {Platform} from '../../../platform';
import {GatewayError, type EInvoiceGateway, type LastCount} from './gateway';
import {nilveraGateway} from './nilvera';

export const API_KEY_REF = 'e-invoice';

export async function gatewayOf(
  {settings, credentials}: Platform,
  workspaceId: string,
  stopping?: AbortSignal,
): Promise<EInvoiceGateway> {
  if (!settings.eInvoiceUrl) {
    throw new GatewayError('unreachable', 'EINVOICE_URL is not set');
  }
  const apiKey = await credentials.read<string>(workspaceId, API_KEY_REF);
  if (!apiKey) {
    throw new GatewayError('unauthorised');
  }
  return nilveraGateway(settings.eInvoiceUrl, apiKey, {stopping});
}

/** For a request that waits for the gateway. */
export function refuseAsGatewayDid(error: unknown): never {
  throw error instanceof GatewayError
    ? wrongState(E_INVOICE_PROBLEMS[error.problem])
    : error;
}

export function lastCountsAtGateway(
  platform: Platform,
  workspaceId: string,
): Promise<LastCount[]> {
  return gatewayOf(platform, workspaceId)
    .then(gateway => gateway.lastCounts())
    .catch(refuseAsGatewayDid);
}
