import type {ReactElement} from 'react';
import {StyleSheet, View, type FlexStyle, type ViewProps} from 'react-native';
import {space, type Space} from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
}

/** Children one under another. */
export function Column({
  gap = 'md',
  align,
  justify,
  grow,
  wrap,
  style,
  ...rest
}: StackProps): ReactElement {
  const layout = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return (
    <View
      {...rest}
      style={[layout, grow && styles.grow, wrap && styles.wrap, style]}
    />
  );
}

/** Children side by side. */
export function Row({
  gap = 'sm',
  align = 'center',
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <Column {...rest} gap={gap} align={align} style={[styles.row, style]} />
  );
}

/** Children that run on like words, with no gap between the lines. */
export function Flow({
  gap = 'sm',
  style,
  ...rest
}: ViewProps & {gap?: Space}): ReactElement {
  return (
    <View {...rest} style={[styles.flow, {columnGap: space[gap]}, style]} />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  flow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
  },
  grow: {flex: 1, minWidth: 0},
  wrap: {flexWrap: 'wrap'},
});
