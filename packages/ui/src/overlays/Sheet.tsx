import {use, useLayoutEffect, type ReactElement, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {Column, Row} from '../basics/Stack';
import {Text} from '../basics/Text';
import {IconButton} from '../buttons/IconButton';
import {guardUncovered, StepButtonsContext} from '../buttons/useDoubleTapGuard';
import {radius, space, useIsWide} from '../theme/metrics';
import {makeStyles} from '../theme/theme';
import {useLabels} from '../theme/UiProvider';
import {CoveredContext} from './Covered';
import {SheetFrame} from './SheetFrame';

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
  subtitle,
  children,
  header,
  footer,
  width = 520,
  ...frame
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  const labels = useLabels();
  const wide = useIsWide();
  const isOpen = !use(CoveredContext) && visible;
  useLayoutEffect(() => (isOpen ? guardUncovered : undefined), [isOpen]);
  if (!isOpen) return null;

  const handle = (
    <View style={styles.handle}>
      {!wide && <View style={styles.grip} />}
      <Row style={styles.heading}>
        <Column grow gap="none">
          <Text variant="title" heading={2}>
            {frame.title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Column>
        <IconButton icon="close" label={labels.close} onPress={frame.onClose} />
      </Row>
    </View>
  );
  return (
    <SheetFrame {...frame} handle={handle} width={wide ? width : undefined}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {frame.fill ? (
        <View style={styles.well}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      <StepButtonsContext value>
        {footer ? <Row style={styles.footer}>{footer}</Row> : null}
      </StepButtonsContext>
    </SheetFrame>
  );
}

const useStyles = makeStyles(palette => ({
  handle: {
    paddingTop: space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.tones.neutral.fill,
  },
  heading: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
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
