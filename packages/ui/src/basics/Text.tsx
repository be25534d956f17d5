import type {ReactElement} from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type {Palette, Tone} from '../theme/palette';
import {makeStyles} from '../theme/theme';

type TextVariant = keyof typeof variants;
export type TextTone = Tone | 'muted';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Captions and labels are muted unless told otherwise. */
  tone?: TextTone | 'plain';
  align?: 'left' | 'center' | 'right';
  bold?: boolean;
  /** Marks the text as a heading of this level for screen readers. The screen's title is level 1. */
  heading?: 1 | 2 | 3;
}

export function toneColor(palette: Palette, tone: TextTone | 'plain'): string {
  if (tone === 'plain') return palette.text;
  return tone === 'muted' ? palette.muted : palette.tones[tone].text;
}

/** Our own, since every row is full of it: Paper's is half as slow again (`npm run bench controls`). */
export function Text({
  variant = 'body',
  tone,
  align,
  bold,
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  const quiet = variant === 'caption' || variant === 'label';
  const colors = useColors();
  return (
    <NativeText
      {...(heading && {role: 'heading', 'aria-level': heading})}
      {...rest}
      style={[
        variants[variant],
        colors[tone ?? (quiet ? 'muted' : 'plain')],
        align && styles[align],
        bold && styles.bold,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create({
  display: {fontSize: 26, lineHeight: 32, fontWeight: '700'},
  title: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  strong: {fontSize: 16, lineHeight: 22, fontWeight: '700'},
  body: {fontSize: 16, lineHeight: 22},
  label: {fontSize: 14, lineHeight: 20, fontWeight: '600'},
  caption: {fontSize: 14, lineHeight: 20},
  small: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
});

const useColors = makeStyles(palette =>
  Object.fromEntries(
    ['plain', 'muted', ...Object.keys(palette.tones)].map(tone => [
      tone,
      {
        color: toneColor(palette, tone as TextTone),
        fontVariant: ['tabular-nums' as const],
      },
    ]),
  ),
);

const styles = StyleSheet.create({
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
  bold: {fontWeight: '700'},
});
