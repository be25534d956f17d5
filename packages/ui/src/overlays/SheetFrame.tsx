// Sheets are views in one host. As native modals, one that opens while another closes can freeze iOS.
import BottomSheet, {BottomSheetView} from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {
  BackHandler,
  Pressable,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  KeyboardProvider,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Portal, PortalProvider} from 'react-native-teleport';
import {usePalette} from '../theme/theme';
import {
  useIsAnySheetOpen,
  useSheetsAbove,
  type SheetFrameProps,
} from './sheetStack';

/** Around the app, once. */
export function SheetHost({children}: {children: ReactNode}): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PortalProvider>
          <View
            collapsable={false}
            aria-hidden={useIsAnySheetOpen()}
            style={StyleSheet.absoluteFill}
          >
            {children}
          </View>
        </PortalProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

// The library takes its handle as a component, which must stay the same one.
const HandleContext = createContext<ReactNode>(null);
const Handle = (): ReactNode => use(HandleContext);

/** For the handle, and a strip of backdrop to tap. */
const HEADROOM = 100;
const SLIDE = {duration: 160};

export function SheetFrame({
  title,
  handle,
  onClose,
  children,
  fill,
  width,
  testID,
}: SheetFrameProps): ReactElement {
  const {backdrop, surface} = usePalette();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardState(({isVisible, height}) =>
    isVisible ? height : 0,
  );
  const above = useSheetsAbove();
  const sheet = useRef<BottomSheet>(null);
  const [opener] = useState(TextInput.State.currentlyFocusedInput);
  const close = useEffectEvent(onClose);
  useEffect(() => {
    opener?.blur();
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [opener]);

  const room = frame.height - insets.top - keyboard - HEADROOM;
  const side = width ? (frame.width - width) / 2 : 0;
  const content = {
    [fill ? 'height' : 'maxHeight']: room,
    paddingBottom: keyboard ? 0 : insets.bottom,
    backgroundColor: surface,
  };
  return (
    <Portal hostName="root">
      <View
        collapsable={false}
        role="dialog"
        aria-label={title}
        aria-modal={above === 0}
        aria-hidden={above > 0}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, {backgroundColor: backdrop}]}
      >
        <Pressable
          accessible={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <HandleContext value={handle}>
          <BottomSheet
            ref={sheet}
            accessible={false}
            enablePanDownToClose
            enableOverDrag={false}
            enableContentPanningGesture={false}
            animationConfigs={SLIDE}
            bottomInset={keyboard}
            handleComponent={Handle}
            backgroundComponent={null}
            containerStyle={{
              marginHorizontal: Math.max(side, insets.left, insets.right),
            }}
            onClose={() => {
              onClose();
              // Its owner may keep it open, to ask about what was typed.
              sheet.current?.expand();
            }}
          >
            <BottomSheetView testID={testID} style={content}>
              {children}
            </BottomSheetView>
          </BottomSheet>
        </HandleContext>
      </View>
    </Portal>
  );
}
