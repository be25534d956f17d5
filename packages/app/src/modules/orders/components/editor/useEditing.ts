import type {EditingState, OrderEditing} from '@erp/client';
import {useSyncExternalStore} from 'react';

/** One part of the order being edited. The component renders again only when that part changes. */
export function useEditing<Part>(
  editing: OrderEditing,
  select: (state: EditingState) => Part,
): Part {
  return useSyncExternalStore(editing.subscribe, () => select(editing.state));
}
