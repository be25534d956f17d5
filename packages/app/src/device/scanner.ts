import {useCallback, useRef} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** `denied`: the user refused the camera. `unavailable`: there is none, it failed, or the page is on plain HTTP. */
export type CameraProblem = 'denied' | 'unavailable';

export interface BarcodeCameraProps {
  /** Called once for a code, however long it stays in view. */
  onScan(code: string): void;
  onProblem(problem: CameraProblem): void;
  label: string;
  style?: StyleProp<ViewStyle>;
}

export const cameraFrame: ViewStyle = {
  flexGrow: 1,
  minHeight: 240,
  backgroundColor: 'black',
  overflow: 'hidden',
};

const OUT_OF_VIEW_MS = 1500;

/** A camera reports a code on every frame; this passes it on only when it comes into view. */
export function useNewSightings(
  onScan: (code: string) => void,
): (code: string) => void {
  const lastSeen = useRef(new Map<string, number>()).current;
  return useCallback(
    code => {
      const now = Date.now();
      const isNew = now - (lastSeen.get(code) ?? 0) > OUT_OF_VIEW_MS;
      lastSeen.set(code, now);
      if (isNew) onScan(code);
    },
    [lastSeen, onScan],
  );
}
