import {createContext, use} from 'react';
import {StyleSheet} from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  useTheme as usePaperTheme,
  type MD3Theme,
} from 'react-native-paper';
import {darkPalette, lightPalette, type Palette} from './palette';

type Theme = MD3Theme & {palette: Palette};

function buildTheme(base: MD3Theme, palette: Palette): Theme {
  const {primary, error} = palette.tones;
  return {
    ...base,
    palette,
    roundness: 2,
    // In a browser Paper animates on the page's thread, just when a new screen needs it.
    animation: {scale: 0},
    colors: {
      ...base.colors,
      primary: primary.solid,
      onPrimary: palette.surface,
      primaryContainer: primary.fill,
      onPrimaryContainer: primary.onFill,
      secondaryContainer: primary.tint,
      onSecondaryContainer: primary.text,
      background: palette.screen,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.sunken,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.divider,
      error: error.text,
      backdrop: palette.backdrop,
    },
  };
}

export const lightTheme = buildTheme(MD3LightTheme, lightPalette);
export const darkTheme = buildTheme(MD3DarkTheme, darkPalette);

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}

export const PaletteContext = createContext(lightPalette);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Declares styles that depend on the palette, and returns the hook that reads them. Each palette's are built once. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const sheets = new Map<Palette, T>();
  return function useStyles(): T {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
