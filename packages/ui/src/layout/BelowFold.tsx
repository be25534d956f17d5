import {useDeferredValue, type ReactNode} from 'react';
import {useIsWide} from '../theme/metrics';

/** False while a phone draws what is in view, which need not wait for what takes scrolling to reach. */
export function useIsBelowFoldDue(): boolean {
  return useDeferredValue(true, useIsWide());
}

/** What a phone does not show at first: the end of a long screen, or a closed menu. */
export function BelowFold({children}: {children: ReactNode}): ReactNode {
  return useIsBelowFoldDue() && children;
}
