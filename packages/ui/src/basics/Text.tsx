import type {ReactElement} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type {Palette, Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';
import {steady} from './steady';
import {sharedStyle} from '../theme/sharedStyle';

type TextVariant = keyof typeof variants;
export type TextTone = Tone | 'muted';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Captions and labels are muted unless told otherwise. */
  tone?: TextTone | 'plain';
  align?: 'left' | 'center' | 'right';
  /** In place of a tone's, on a coloured ground. */
  color?: string;
  bold?: boolean;
  /** Marks the text as a heading of this level for screen readers. The screen's title is level 1. */
  heading?: 1 | 2 | 3;
}

export function toneColor(palette: Palette, tone: TextTone | 'plain'): string {
  if (tone === 'plain') return palette.text;
  return tone === 'muted' ? palette.muted : palette.tones[tone].text;
}

/** Our own, since every row is full of it: Paper's is half as slow again (`npm run bench controls`). */
export const Text = steady(function SteadyText({
  variant = 'body',
  tone,
  align,
  color,
  bold,
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  const quiet = variant === 'caption' || variant === 'label';
  const palette = usePalette();
  const shade =
    color ?? toneColor(palette, tone ?? (quiet ? 'muted' : 'plain'));
  const look = textStyle(variant, shade, align, bold);
  return (
    <NativeText
      {...(heading && {role: 'heading', 'aria-level': heading})}
      {...rest}
      style={style ? [look, style] : look}
    />
  );
});

const variants = {
  display: {fontSize: 26, lineHeight: 32, fontWeight: '700'},
  title: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 22},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  caption: {fontSize: 14, lineHeight: 20},
  small: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
} as const;

const textStyle = sharedStyle(
  (
    variant: TextVariant,
    color: string,
    textAlign: TextProps['align'],
    bold?: boolean,
  ) => ({
    ...variants[variant],
    ...(bold && {fontWeight: '700'}),
    ...(textAlign && {textAlign}),
    color,
    fontVariant: ['tabular-nums'],
  }),
);
