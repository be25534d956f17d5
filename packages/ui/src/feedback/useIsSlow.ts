import {useEffect, useState} from 'react';

/** Most waits are over before this, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 200;

/** Whether a wait has lasted long enough to show. */
export function useIsSlow(isWaiting: boolean): boolean {
  const [isSlow, setSlow] = useState(false);
  if (isSlow && !isWaiting) setSlow(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);
  return isSlow;
}
