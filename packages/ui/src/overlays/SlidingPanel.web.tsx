// The browser animates off the page's thread, and the phone's two libraries for this would be a fifth of the first load.
import {useRef, useState, type PointerEvent, type ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {
  DISMISS_DISTANCE,
  DRAG_START,
  RISE,
  SLIDE_MS,
  type SlidingPanelProps,
} from './slide';

export const GestureRoot = View;

const HANDLE = {
  display: 'flex',
  flexDirection: 'column',
  touchAction: 'none',
  userSelect: 'none',
} as const;

export function SlidingPanel({
  slides,
  handle,
  onDismiss,
  children,
  style,
  testID,
}: SlidingPanelProps): ReactElement {
  const pressedAt = useRef<number | null>(null);
  const [offset, setOffset] = useState(0);

  function drag({
    buttons,
    clientY,
    currentTarget,
    pointerId,
  }: PointerEvent): void {
    if (buttons === 0 || pressedAt.current === null) return;
    const distance = Math.max(0, clientY - pressedAt.current);
    if (distance > DRAG_START) currentTarget.setPointerCapture(pointerId);
    if (currentTarget.hasPointerCapture(pointerId)) setOffset(distance);
  }
  function letGo(): void {
    pressedAt.current = null;
    setOffset(0);
  }
  const dragging = slides && {
    style: HANDLE,
    onPointerDown: (event: PointerEvent) => (pressedAt.current = event.clientY),
    onPointerMove: drag,
    onPointerCancel: letGo,
    onPointerUp(): void {
      letGo();
      if (offset > DISMISS_DISTANCE) onDismiss();
    },
  };
  return (
    <View
      testID={testID}
      style={[
        style,
        slides && styles.rising,
        offset > 0 ? {transform: [{translateY: offset}]} : styles.settling,
      ]}
    >
      <div {...dragging}>{handle}</div>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rising: {
    animationKeyframes: [{from: {transform: `translateY(${RISE}px)`}}],
    animationDuration: `${SLIDE_MS}ms`,
  } as ViewStyle,
  settling: {
    transitionProperty: 'transform',
    transitionDuration: `${SLIDE_MS}ms`,
  } as ViewStyle,
});
