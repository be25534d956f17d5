import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Row} from '../basics/Stack';
import {StepButtonsContext} from '../buttons/useDoubleTapGuard';
import {radius, size, space} from '../theme/metrics';
import {makeStyles} from '../theme/theme';

/** Pinned above a list or a detail: the search field, segments and chips, or a record's number and status. */
export function HeaderPanel({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

interface ActionBarProps {
  /** Buttons, side by side. Give the main one `grow`. */
  children?: ReactNode;
  /** Above the buttons: totals, or why an action is off. */
  summary?: ReactNode;
}

/** Pinned to the foot of a screen, with the record's next step. */
export function ActionBar({children, summary}: ActionBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.bar,
        {paddingBottom: Math.max(space.md, useSafeAreaInsets().bottom)},
      ]}
    >
      <View style={styles.column}>
        {summary}
        <StepButtonsContext value>
          {children ? <Row>{children}</Row> : null}
        </StepButtonsContext>
      </View>
    </View>
  );
}

const useStyles = makeStyles(palette => ({
  header: {
    zIndex: 1,
    paddingVertical: space.sm,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    backgroundColor: palette.surface,
    boxShadow: `0 4px 6px -2px ${palette.shadow}`,
  },
  bar: {
    paddingTop: space.md,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: palette.surface,
    boxShadow: `0 -3px 8px -1px ${palette.shadow}`,
  },
  column: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
}));
