import {SheetHost, ToastHost, UiProvider, type UiLabels} from '@erp/ui';
import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {Platform, StatusBar, useColorScheme} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {addTranslations, LanguageProvider, useLanguage, useT} from '../shared';
import {Crash} from './Crash';
import type {AppModule} from './module';
import {Navigator} from './Navigator';
import {createRegistry, RegistryContext} from './registry';

function useUiLabels(): UiLabels {
  const t = useT();
  return useMemo(
    () => ({
      cancel: t('cancel'),
      clear: t('clear'),
      close: t('close'),
      decrease: t('decrease'),
      increase: t('increase'),
      loadFailed: t('loadFailed'),
      loading: t('loading'),
      retry: t('retry'),
      scan: t('scan'),
    }),
    [t],
  );
}

interface ShellProps {
  modules: readonly AppModule[];
}

function TranslatedShell({modules}: ShellProps): ReactElement {
  const [registry] = useState(() => {
    for (const module of modules)
      addTranslations(module.name, module.translations);
    return createRegistry(modules);
  });
  const language = useLanguage();
  const dark = useColorScheme() === 'dark';

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <UiProvider labels={useUiLabels()}>
        <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
        <RegistryContext value={registry}>
          <ErrorBoundary FallbackComponent={Crash}>
            <SheetHost>
              <Navigator />
            </SheetHost>
          </ErrorBoundary>
        </RegistryContext>
        <ToastHost />
      </UiProvider>
    </SafeAreaProvider>
  );
}

export const Shell = (props: ShellProps): ReactElement => (
  <LanguageProvider>
    <TranslatedShell {...props} />
  </LanguageProvider>
);
