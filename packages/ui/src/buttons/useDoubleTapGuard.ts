import {createContext, useContext, useLayoutEffect, useState} from 'react';
import {DOUBLE_TAP_MS} from './useSinglePress';

/** True in action bars and sheet footers, where each step's button takes the place of the last one. */
export const StepButtonsContext = createContext(false);

/** How long after a step a button that shows up is taken to be the next step. */
const FOLLOWS_MS = 1000;
let lastStepAt = -Infinity;
/** One for each step button that is mounted. */
const sleepers = new Set<() => void>();

/** Also for a tap that is no step button but gives way to one, such as a menu's entry. */
export function markStep(): void {
  lastStepAt = performance.now();
}

/** For a closing sheet, which uncovers the buttons under it. */
export function guardUncovered(): void {
  sleepers.forEach(rest => rest());
}

/**
 * Keeps the second half of a double tap off the next step: a step button that appears or is uncovered just after
 * another was pressed, on any screen, rests for a moment.
 */
export function useDoubleTapGuard(
  label: string,
  onPress: () => unknown,
): {resting: boolean; act: () => unknown} {
  const isStep = useContext(StepButtonsContext);
  const [resting, setResting] = useState(false);
  useLayoutEffect(() => {
    if (!isStep) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function rest(): void {
      const follows = performance.now() - lastStepAt < FOLLOWS_MS;
      setResting(follows);
      clearTimeout(timer);
      if (follows) timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    }
    rest();
    sleepers.add(rest);
    return () => {
      sleepers.delete(rest);
      clearTimeout(timer);
    };
  }, [isStep, label]);

  function step(): unknown {
    markStep();
    const result = onPress();
    return result instanceof Promise ? result.finally(markStep) : result;
  }
  return {resting, act: isStep ? step : onPress};
}
