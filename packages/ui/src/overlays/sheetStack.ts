import {useId, useEffect, useSyncExternalStore, type ReactNode} from 'react';

/** What a platform's `SheetFrame` gets. */
export interface SheetFrameProps {
  title: string;
  /** The top part, by which it is dragged. */
  handle: ReactNode;
  onClose: () => void;
  children: ReactNode;
  fill?: boolean;
  /** On a wide window only. */
  width?: number;
  testID?: string;
}

/** The open sheets, the front one first. */
let stack: string[] = [];
const listeners = new Set<() => void>();

function setStack(next: string[]): void {
  stack = next;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useIsAnySheetOpen = (): boolean =>
  useSyncExternalStore(subscribe, () => stack.length > 0);

/** Counts the caller as an open sheet, and gives how many have opened over it. */
export function useSheetsAbove(): number {
  const id = useId();
  useEffect(() => {
    setStack([id, ...stack]);
    return () => setStack(stack.filter(other => other !== id));
  }, [id]);
  return useSyncExternalStore(subscribe, () => Math.max(0, stack.indexOf(id)));
}
