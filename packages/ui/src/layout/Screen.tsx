import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useRefreshControl} from '../feedback/useRefreshControl';
import {size, space} from '../theme/metrics';
import {makeStyles} from '../theme/theme';
import {AboveKeyboard, FieldScrollView} from './keyboard';

interface ScreenProps {
  children: ReactNode;
  testID?: string;
}

/** The ground of a screen. It shrinks above the keyboard, so an action bar at its foot stays in view. */
export function Screen({children, testID}: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <AboveKeyboard testID={testID} style={styles.screen}>
      <View style={styles.fill}>{children}</View>
    </AboveKeyboard>
  );
}

interface ScrollScreenProps extends ScreenProps {
  /** Pinned above the content: a `HeaderPanel`. */
  header?: ReactNode;
  /** Pinned below the content: an `ActionBar`. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  maxWidth?: number;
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
      <FieldScrollView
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
      </FieldScrollView>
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
