import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  DISMISS_DISTANCE,
  DRAG_START,
  RISE,
  SLIDE_MS,
  type SlidingPanelProps,
} from './slide';

export {GestureHandlerRootView as GestureRoot} from 'react-native-gesture-handler';

const SLIDE = {duration: SLIDE_MS};

export function SlidingPanel({
  slides,
  handle,
  onDismiss,
  children,
  style,
  testID,
}: SlidingPanelProps): ReactElement {
  const offset = useSharedValue(slides ? RISE : 0);
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);
  const slide = useAnimatedStyle(
    () => ({transform: [{translateY: offset.value}]}),
    [offset],
  );
  const drag = Gesture.Pan()
    .enabled(slides)
    .runOnJS(true)
    .activeOffsetY(DRAG_START)
    .onUpdate(event => offset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      offset.set(withTiming(0, SLIDE));
      if (event.translationY > DISMISS_DISTANCE) onDismiss();
    });
  return (
    <Animated.View testID={testID} style={[style, slide]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>{handle}</View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}
