import type {ImageSize} from '@erp/domain';
import {useQuery} from '@tanstack/react-query';
import {useStore} from './workspace';

/** Long enough for a search or a scroll to come back to it. */
const KEPT_OFF_SCREEN_MS = 30_000;

/** A stored image as a `data:` URI: from the device if it has shown it before. */
export function useImage(
  id: string,
  size: ImageSize,
): {uri: string | undefined; error: Error | null; retry(): unknown} {
  const {name, images} = useStore();
  const {data, error, refetch} = useQuery({
    queryKey: [name, 'image', id, size],
    queryFn: ({signal}) => images.load(id, size, signal),
    meta: {reads: []},
    gcTime: KEPT_OFF_SCREEN_MS,
  });
  return {uri: data ?? undefined, error, retry: refetch};
}
