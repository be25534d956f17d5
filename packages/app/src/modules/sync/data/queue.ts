import type {PendingChange} from '@erp/client';
import {useQueueQuery, useStore, type Loaded} from '../../../data';

export function useUnsentChanges(): Loaded<PendingChange[]> {
  const {outbox} = useStore();
  return useQueueQuery(['unsent'], () => outbox.list());
}

export function useRefusedChanges(): Loaded<PendingChange[]> {
  const {outbox} = useStore();
  return useQueueQuery(['refused'], () => outbox.refused());
}

export const isConflict = (change: PendingChange): boolean =>
  change.refusal?.code === 'VERSION_CONFLICT';
