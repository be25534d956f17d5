import {createContext, useContext, useLayoutEffect, useState} from 'react';
import {DOUBLE_TAP_MS} from './useSinglePress';

/** True in action bars and sheet footers, where each step's button takes the place of the last one. */
export const StepButtonsContext = createContext(false);

/** How long after a step a button that appears is taken to be the next step. */
const FOLLOWS_MS = 1000;
let lastStepAt = -Infinity;

function markStep(): void {
  lastStepAt = performance.now();
}

/**
 * Keeps the second half of a double tap off the next step: a step button that appears just after another was pressed,
 * on any screen, rests for a moment.
 */
export function useRest(
  label: string,
  onPress: () => unknown,
): {resting: boolean; act: () => unknown} {
  const isStep = useContext(StepButtonsContext);
  const [resting, setResting] = useState(false);
  useLayoutEffect(() => {
    const follows = isStep && performance.now() - lastStepAt < FOLLOWS_MS;
    setResting(follows);
    if (!follows) return;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isStep, label]);

  function step(): unknown {
    markStep();
    const result = onPress();
    return result instanceof Promise ? result.finally(markStep) : result;
  }
  return {resting, act: isStep ? step : onPress};
}
