import {createContext, use, type ReactElement, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {darkTheme, lightTheme, PaletteContext} from './theme';
import {useIsWindowWide, WideContext} from './metrics';

/** The words that the components need on every screen. The app supplies them in its language. */
export interface UiLabels {
  cancel: string;
  clear: string;
  close: string;
  decrease: string;
  increase: string;
  loadFailed: string;
  loading: string;
  retry: string;
  scan: string;
}

const LabelsContext = createContext<UiLabels | null>(null);

export function UiProvider({
  labels,
  children,
}: {
  labels: UiLabels;
  children: ReactNode;
}): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeProvider theme={theme}>
      <PaletteContext value={theme.palette}>
        <WideContext value={useIsWindowWide()}>
          <LabelsContext value={labels}>{children}</LabelsContext>
        </WideContext>
      </PaletteContext>
    </ThemeProvider>
  );
}

export function useLabels(): UiLabels {
  const labels = use(LabelsContext);
  if (!labels)
    throw new Error('Components of @erp/ui need a UiProvider above them');
  return labels;
}
