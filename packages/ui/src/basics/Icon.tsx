import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons';
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type {ReactElement} from 'react';
import {Text} from 'react-native';
import {sharedStyle} from '../theme/sharedStyle';
import {usePalette} from '../theme/theme';
import {steady} from './steady';
import {toneColor, type TextTone} from './Text';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone | 'plain';
  color?: string;
}

/** For Paper's `icon` props. By name it would draw a glyph that screen readers spell out. */
export const paperIcon =
  (name: IconName) =>
  ({size, color}: {size: number; color: string}): ReactElement => (
    <Icon {...{name, size, color}} />
  );

/** Decoration only: screen readers skip it, so the control around it carries the label. */
export const Icon = steady(function SteadyIcon({
  name,
  size = 22,
  tone = 'muted',
  color,
}: IconProps): ReactElement {
  const palette = usePalette();
  // The library's own component is two more for each icon, and builds this style anew each time.
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={glyphStyle(size, color ?? toneColor(palette, tone))}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
});

const glyphStyle = sharedStyle((fontSize: number, color: string) => ({
  fontSize,
  color,
  fontFamily: 'MaterialDesignIcons',
  fontWeight: 'normal',
  fontStyle: 'normal',
}));
