import type {ReactElement} from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type {Palette, Tone} from '../theme/palette';
import {usePalette} from '../theme/theme';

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
  const color = toneColor(usePalette(), tone ?? (quiet ? 'muted' : 'plain'));
  return (
    <NativeText
      {...(heading && {role: 'heading', 'aria-level': heading})}
      {...rest}
      style={[
        styles.figures,
        variants[variant],
        {color, textAlign: align},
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

const styles = StyleSheet.create({
  figures: {fontVariant: ['tabular-nums']},
  bold: {fontWeight: '700'},
});
