import {useRef, useState} from 'react';
import {inputCount} from '../basics/inputCount';

export const DOUBLE_TAP_MS = 400;

/**
 * Makes a double tap do one thing. A press is ignored while the promise of the last one is open, and just after it,
 * when the button may already stand for the record's next step.
 */
export function useSinglePress(onPress: (() => unknown) | undefined): {
  press: () => void;
  working: boolean;
} {
  const [working, setWorking] = useState(false);
  const last = useRef({at: -Infinity, input: 0, open: false});

  function press(): void {
    const now = performance.now();
    const isRepeat =
      inputCount() - last.current.input <= 1 &&
      now - last.current.at < DOUBLE_TAP_MS;
    last.current.input = inputCount();
    if (last.current.open || isRepeat) return;
    last.current.at = now;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    last.current.open = true;
    setWorking(true);
    void result.finally(() => {
      last.current.open = false;
      setWorking(false);
    });
  }

  return {press, working};
}
