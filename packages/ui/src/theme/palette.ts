export type Tone =
  | 'primary'
  | 'neutral'
  | 'progress'
  | 'info'
  | 'success'
  | 'caution'
  | 'error'
  | 'accent';

export interface ToneColors {
  /** Stripes, borders and bars. */
  solid: string;
  /** The inside of a badge or a button. */
  fill: string;
  onFill: string;
  /** A faint ground for notices and selected rows. */
  tint: string;
  /** The tone as text on the screen, a surface or its own tint. */
  text: string;
}

export interface Palette {
  screen: string;
  surface: string;
  /** Wells, tracks and hovered rows. */
  sunken: string;
  text: string;
  muted: string;
  divider: string;
  /** The edge of an input, which has to be seen. */
  outline: string;
  backdrop: string;
  shadow: string;
  tones: Record<Tone, ToneColors>;
}

const withInk =
  (onFill: string) =>
  (solid: string, fill: string, tint: string, text: string): ToneColors => ({
    solid,
    fill,
    onFill,
    tint,
    text,
  });
const light = withInk('#1D1C33');
const dark = withInk('#FFFFFF');

export const lightPalette: Palette = {
  screen: '#F8F9FA',
  surface: '#FFFFFF',
  sunken: '#F0F1F5',
  text: '#333333',
  muted: '#5A5A7C',
  divider: '#E6E6EE',
  outline: '#9292A6',
  backdrop: 'rgba(29, 28, 51, 0.5)',
  shadow: 'rgba(90, 90, 124, 0.16)',
  tones: {
    primary: light('#6C67FA', '#A7A4FC', '#EFEEFF', '#4F49DB'),
    neutral: light('#B5B5C2', '#C9C9D0', '#F0F1F5', '#5A5A7C'),
    progress: light('#FFBE4E', '#F5CE8B', '#FFF6E4', '#835700'),
    info: light('#26C6F9', '#73D3F1', '#E5F7FD', '#006A8A'),
    success: light('#3ECF8E', '#84DCB7', '#E5F8EF', '#0F7146'),
    caution: light('#FD7E14', '#F4A868', '#FFF0E3', '#A14900'),
    error: light('#DD514C', '#E18D8A', '#FCEDEC', '#B52D28'),
    accent: light('#C354F2', '#D18EED', '#F8ECFD', '#8D24BA'),
  },
};

export const darkPalette: Palette = {
  screen: '#14141C',
  surface: '#20202C',
  sunken: '#2B2B3A',
  text: '#ECECF4',
  muted: '#B2B2CA',
  divider: '#333344',
  outline: '#74748C',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  tones: {
    primary: dark('#8480FF', '#423EB0', '#2A294E', '#B3B0FF'),
    neutral: dark('#74748C', '#3E3E50', '#2B2B3A', '#B2B2CA'),
    progress: dark('#FFBE4E', '#684A12', '#372E1E', '#FFCF7D'),
    info: dark('#26C6F9', '#0F5268', '#19323F', '#73D3F1'),
    success: dark('#3ECF8E', '#16593B', '#1B352E', '#84DCB7'),
    caution: dark('#FD7E14', '#753A0B', '#3B291D', '#FFB273'),
    error: dark('#DD514C', '#7A2A27', '#3D2328', '#FFA19D'),
    accent: dark('#C354F2', '#5E2877', '#352345', '#DFA6F7'),
  },
};

export const ON_MAIN_ACTION = '#FFFFFF';

/** The ground of a screen's main action, in light and dark: deep enough for white text. */
export const mainActionColor = (tone: Tone): string =>
  tone === 'primary' ? '#5F5AF0' : lightPalette.tones[tone].text;
