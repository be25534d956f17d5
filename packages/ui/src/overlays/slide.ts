import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export const RISE = 48;
export const SLIDE_MS = 160;
/** A shorter movement is still a tap. */
export const DRAG_START = 8;
export const DISMISS_DISTANCE = 90;

export interface SlidingPanelProps {
  /** Whether it rises into place and can be dragged away. */
  slides: boolean;
  /** The top part, by which it is dragged. */
  handle: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
  testID?: string;
}
