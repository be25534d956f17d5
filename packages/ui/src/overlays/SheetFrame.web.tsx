// In a browser react-native-web's dialog is the host: it stacks, holds the focus and hears Escape. The phone's
// libraries animate on the page's thread there, and would add to every first load.
import {useRef, useState, type PointerEvent, type ReactElement} from 'react';
import {Modal, StyleSheet, View, type ViewStyle} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {radius} from '../theme/metrics';
import {makeStyles} from '../theme/theme';
import {SheetShownContext, useFocusReturn} from './sheetFocus';
import {useSheetsAbove, type SheetFrameProps} from './sheetStack';
import {ToastHost} from './toast';

export {Fragment as SheetHost} from 'react';

/** A shorter movement is still a tap. */
const DRAG_START = 8;
const DISMISS_DISTANCE = 90;

export function SheetFrame({
  title,
  handle,
  onClose,
  children,
  fill,
  width,
  testID,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const [shown, setShown] = useState(false);
  const pressedAt = useRef(Infinity);
  const [offset, setOffset] = useState(0);
  useFocusReturn();

  const dragging = !width && {
    style: {touchAction: 'none', userSelect: 'none'} as const,
    onPointerDown: (event: PointerEvent) => (pressedAt.current = event.clientY),
    onPointerMove({
      buttons,
      clientY,
      currentTarget,
      pointerId,
    }: PointerEvent): void {
      const distance = buttons && Math.max(0, clientY - pressedAt.current);
      if (distance > DRAG_START) currentTarget.setPointerCapture(pointerId);
      if (currentTarget.hasPointerCapture(pointerId)) setOffset(distance);
    },
    onPointerUp: () => offset > DISMISS_DISTANCE && onClose(),
    onPointerLeave: () => (pressedAt.current = Infinity),
    onLostPointerCapture: () => setOffset(0),
  };
  return (
    <Modal
      transparent
      aria-label={title}
      // react-native-web takes the role off a covered dialog, and leaves it readable.
      aria-hidden={useSheetsAbove() > 0}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      <View
        style={styles.backdrop}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <SafeAreaView
        testID={testID}
        edges={width ? [] : ['left', 'right', 'bottom']}
        style={[
          styles.sheet,
          width ? [styles.dialog, {width}] : [styles.rising, {top: offset}],
          fill && styles.tall,
        ]}
      >
        <div {...dragging}>{handle}</div>
        <SheetShownContext value={shown}>{children}</SheetShownContext>
      </SafeAreaView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = makeStyles(({backdrop, surface}) => ({
  backdrop: {...StyleSheet.absoluteFillObject, backgroundColor: backdrop},
  sheet: {
    maxHeight: '88%',
    marginTop: 'auto',
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: surface,
  },
  dialog: {maxWidth: '92%', margin: 'auto', borderRadius: radius.sheet},
  tall: {height: '88%'},
  rising: {
    animationKeyframes: [{from: {transform: 'translateY(48px)'}}],
    animationDuration: '160ms',
  } as ViewStyle,
}));
