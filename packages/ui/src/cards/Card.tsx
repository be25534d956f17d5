import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Touchable} from '../basics/Touchable';
import {radius, size, space} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {makeStyles, usePalette} from '../theme/theme';

export interface CardProps {
  children: ReactNode;
  /** Draws the status stripe. */
  tone?: Tone;
  onPress?: () => void;
  selected?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  tone,
  onPress,
  selected,
  style,
  ...rest
}: CardProps): ReactElement {
  const styles = useStyles();
  const {tones} = usePalette();
  const look = [
    styles.card,
    tone && styles.striped,
    selected && styles.selected,
    style,
  ];
  const content = (
    <>
      {tone && (
        <View style={styles.clip}>
          <View style={[styles.stripe, {backgroundColor: tones[tone].solid}]} />
        </View>
      )}
      {children}
    </>
  );
  if (!onPress)
    return (
      <View {...rest} style={look}>
        {content}
      </View>
    );
  return (
    <Touchable
      {...rest}
      {...(selected && {'aria-current': true})}
      onPress={onPress}
      style={look}
    >
      {content}
    </Touchable>
  );
}

const useStyles = makeStyles(palette => ({
  card: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.surface,
    boxShadow: `0 1px 6px ${palette.shadow}`,
  },
  striped: {paddingLeft: space.md + size.stripe},
  selected: {
    backgroundColor: palette.tones.primary.tint,
    boxShadow: `0 0 0 2px ${palette.tones.primary.solid}`,
  },
  clip: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: radius.card * 2,
    borderRadius: radius.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  stripe: {flex: 1, width: size.stripe},
}));
