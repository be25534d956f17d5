import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ReactElement} from 'react';
import {usePalette} from '../theme/theme';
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
export function Icon({
  name,
  size = 22,
  tone = 'muted',
  color,
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? toneColor(palette, tone)}
    />
  );
}
