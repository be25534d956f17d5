import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Touchable, type TouchableProps} from '../basics/Touchable';
import {radius, size, space} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {makeStyles, usePalette} from '../theme/theme';
import {ground} from '../theme/sharedStyle';

export interface CardProps extends TouchableProps {
  /** Draws the status stripe. */
  tone?: Tone;
  selected?: boolean;
}

/** On Paper's ripple. It is a long list's row, and Paper's card takes four times as long (`npm run bench controls`). */
export function Card({
  children,
  tone,
  selected,
  style,
  ...rest
}: CardProps): ReactElement {
  const styles = useStyles();
  const {tones} = usePalette();
  const Box = rest.onPress ? Touchable : View;
  return (
    <Box
      {...rest}
      {...(selected && rest.onPress && {'aria-current': true})}
      style={[
        styles.card,
        tone && styles.striped,
        selected && styles.selected,
        style,
      ]}
    >
      {tone && <View style={[styles.stripe, ground(tones[tone].solid)]} />}
      {children}
    </Box>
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
  striped: {paddingLeft: space.md + size.stripe, overflow: 'hidden'},
  selected: {
    backgroundColor: palette.tones.primary.tint,
    boxShadow: `0 0 0 2px ${palette.tones.primary.solid}`,
  },
  stripe: {...StyleSheet.absoluteFillObject, width: size.stripe},
}));
