import {useServerQuery} from '../../../data';

/** Assumed until the server has said otherwise; it refuses a send itself if need be. */
export function useHasGateway(): boolean {
  const {data} = useServerQuery<{configured: boolean}>('/einvoice-gateway');
  return data?.configured ?? true;
}
