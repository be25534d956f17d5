import {
  use,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Row} from '../basics/Stack';
import {Text} from '../basics/Text';
import {IconButton} from '../buttons/IconButton';
import {guardUncovered, StepButtonsContext} from '../buttons/useDoubleTapGuard';
import {radius, space, useIsWide} from '../theme/metrics';
import {makeStyles} from '../theme/theme';
import {useLabels} from '../theme/UiProvider';
import {CoveredContext} from './Covered';
import {SheetShownContext, useFocusReturn} from './sheetFocus';
import {GestureRoot, SlidingPanel} from './SlidingPanel';
import {ToastHost} from './toast';
import {useIsUnderneath} from './useIsUnderneath';

export interface SheetProps {
  /** The content is mounted only while this is true, which it is by default. */
  visible?: boolean;
  title: string;
  subtitle?: string;
  /** The close button, the backdrop, a drag down, Escape and Android's Back all call it. */
  onClose: () => void;
  children?: ReactNode;
  /** Pinned under the title, such as a search field. */
  header?: ReactNode;
  /** Buttons, side by side, pinned under the content. */
  footer?: ReactNode;
  /** Takes the full height, without padding or scrolling of its own: for a `VirtualList` or a camera. */
  fill?: boolean;
  /** The dialog's width on a wide window. */
  width?: number;
  testID?: string;
}

/** Rises from the bottom on a phone, and is a centred dialog on a wide window. Put a second sheet inside the first. */
export function Sheet({
  visible = true,
  ...props
}: SheetProps): ReactElement | null {
  const covered = use(CoveredContext);
  return visible && !covered ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  subtitle,
  onClose,
  children,
  header,
  footer,
  fill,
  width = 520,
  testID,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const labels = useLabels();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const isUnderneath = useIsUnderneath();
  const [shown, setShown] = useState(false);
  useLayoutEffect(() => guardUncovered, []);
  useFocusReturn();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // react-native-web takes the role off a covered dialog, and leaves it readable.
      aria-hidden={Platform.OS === 'web' && isUnderneath}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
    >
      <GestureRoot style={styles.fill}>
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.stage,
            wide && styles.centred,
            {paddingTop: insets.top},
          ]}
        >
          <SlidingPanel
            slides={!wide}
            onDismiss={onClose}
            testID={testID}
            style={[
              styles.sheet,
              wide ? [styles.dialog, {width}] : {paddingBottom: insets.bottom},
              fill && styles.tall,
            ]}
            handle={
              <>
                {!wide && <View style={styles.grip} />}
                <Row style={[styles.heading, wide && styles.dialogHeading]}>
                  <View style={styles.fill}>
                    <Text variant="title" heading={2}>
                      {title}
                    </Text>
                    {subtitle ? (
                      <Text variant="caption">{subtitle}</Text>
                    ) : null}
                  </View>
                  <IconButton
                    icon="close"
                    label={labels.close}
                    onPress={onClose}
                  />
                </Row>
              </>
            }
          >
            <SheetShownContext value={shown}>
              {header ? <View style={styles.header}>{header}</View> : null}
              {fill ? (
                <View style={styles.well}>{children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
              )}
            </SheetShownContext>
            <StepButtonsContext value>
              {footer ? <Row style={styles.footer}>{footer}</Row> : null}
            </StepButtonsContext>
          </SlidingPanel>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureRoot>
    </Modal>
  );
}

const useStyles = makeStyles(palette => ({
  fill: {flex: 1},
  backdrop: {
    ...StyleSheet.absoluteFillObject,
    backgroundColor: palette.backdrop,
  },
  stage: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  centred: {justifyContent: 'center', alignItems: 'center'},
  sheet: {
    maxHeight: '88%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  dialog: {maxWidth: '92%', borderRadius: radius.sheet},
  tall: {height: '88%'},
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: palette.tones.neutral.fill,
  },
  heading: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  dialogHeading: {paddingTop: space.sm},
  header: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: 2,
    paddingBottom: space.sm,
  },
  well: {flex: 1, backgroundColor: palette.screen},
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));
