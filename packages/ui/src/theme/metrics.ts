import {createContext, use, useSyncExternalStore} from 'react';
import {Dimensions} from 'react-native';

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;
export type Space = keyof typeof space;

export const radius = {
  control: 7,
  panel: 10,
  bar: 13,
  card: 14,
  sheet: 16,
  chip: 20,
} as const;

export const size = {
  /** The smallest thing that a thumb can hit. */
  target: 44,
  button: 50,
  stripe: 7,
  /** The widest that a column of content grows. */
  content: 820,
  wideWindow: 900,
} as const;

function onResize(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

const isWide = (): boolean => Dimensions.get('window').width >= size.wideWindow;

/** Other changes of size render nothing again. */
export const useIsWindowWide = (): boolean =>
  useSyncExternalStore(onResize, isWide);

export const WideContext = createContext(false);

/** Whether there is room for a side rail, and for a list beside its detail. */
export const useIsWide = (): boolean => use(WideContext);
