import type {ReactElement} from 'react';
import {View, type FlexStyle, type ViewProps} from 'react-native';
import {space, type Space} from '../theme/metrics';
import {sharedStyle} from '../theme/sharedStyle';

interface StackProps extends ViewProps {
  gap?: Space | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  wrap?: boolean;
}

const stackStyle = sharedStyle(
  (
    flexDirection: 'row' | 'column',
    gap: Space | 'none',
    alignItems: StackProps['align'],
    justifyContent: StackProps['justify'],
    grow?: boolean,
    wrap?: boolean,
  ) => ({
    flexDirection,
    gap: gap === 'none' ? 0 : space[gap],
    alignItems,
    justifyContent,
    ...(grow && {flex: 1, minWidth: 0}),
    ...(wrap && {flexWrap: 'wrap'}),
  }),
);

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
  const layout = stackStyle('column', gap, align, justify, grow, wrap);
  return <View {...rest} style={[layout, style]} />;
}

/** Children side by side. */
export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  grow,
  wrap,
  style,
  ...rest
}: StackProps): ReactElement {
  const layout = stackStyle('row', gap, align, justify, grow, wrap);
  return <View {...rest} style={[layout, style]} />;
}

/** Children that run on like words, with no gap between the lines. */
export function Flow({
  gap = 'sm',
  style,
  ...rest
}: ViewProps & {gap?: Space}): ReactElement {
  return <View {...rest} style={[flowStyle(gap), style]} />;
}

const flowStyle = sharedStyle((gap: Space) => ({
  flexDirection: 'row',
  flexWrap: 'wrap',
  flexShrink: 1,
  alignItems: 'center',
  columnGap: space[gap],
}));
