import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRefreshControl} from '../feedback/useRefreshControl';
import {size, space} from '../theme/metrics';
import {makeStyles} from '../theme/theme';

/** The ground of a screen. It shrinks above the keyboard, so an action bar at its foot stays in view. */
export function Screen({
  children,
  testID,
}: {
  children: ReactNode;
  testID?: string;
}): ReactElement {
  const styles = useStyles();
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      testID={testID}
      style={styles.screen}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={styles.fill}
      >
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScrollScreenProps {
  children: ReactNode;
  /** Pinned above the content: a `HeaderPanel`. */
  header?: ReactNode;
  /** Pinned below the content: an `ActionBar`. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  maxWidth?: number;
  testID?: string;
}

/** A screen whose content scrolls, in one column with gaps between its children. */
export function ScrollScreen({
  children,
  header,
  footer,
  onRefresh,
  maxWidth = size.content,
  testID,
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <Screen testID={testID}>
      {header}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl(onRefresh)}
        style={styles.scroller}
        contentContainerStyle={[
          styles.content,
          {maxWidth, paddingBottom: space.xl + (footer ? 0 : bottom)},
        ]}
      >
        {children}
      </ScrollView>
      {footer}
    </Screen>
  );
}

const useStyles = makeStyles(palette => ({
  screen: {flex: 1, backgroundColor: palette.screen},
  fill: {flex: 1},
  scroller: {flex: 1, outlineOffset: -2},
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: space.md,
    padding: space.md,
  },
}));
