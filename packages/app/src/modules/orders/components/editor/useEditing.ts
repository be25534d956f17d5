import type {EditingState, OrderEditing} from '@erp/client';
import type {EntryLine, OrderPricing} from '@erp/domain';
import {useMemo, useRef, useSyncExternalStore} from 'react';

/** One part of the order being edited. The component renders again only when that part changes. */
export function useEditing<Part>(
  editing: OrderEditing,
  select: (state: EditingState) => Part,
): Part {
  return useSyncExternalStore(editing.subscribe, () => select(editing.state));
}

/** These lines, as a list that keeps its identity until one of them changes. */
export function useLines(editing: OrderEditing, ids: string[]): EntryLine[] {
  const last = useRef<EntryLine[]>([]);
  return useEditing(editing, ({linesById}) => {
    const lines = ids.flatMap(id => linesById.get(id) ?? []);
    const isSame =
      lines.length === last.current.length &&
      lines.every((line, place) => line === last.current[place]);
    if (!isSame) last.current = lines;
    return last.current;
  });
}

export function usePricing(editing: OrderEditing): OrderPricing {
  const {kind} = editing.state;
  const pricesIncludeVat = useEditing(
    editing,
    ({entry}) => entry.pricesIncludeVat,
  );
  return useMemo(() => ({kind, pricesIncludeVat}), [kind, pricesIncludeVat]);
}
