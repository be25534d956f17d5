import {LANGUAGES, type Language} from '@erp/domain';
import {memoize} from 'es-toolkit';
import {createInstance} from 'i18next';
import {
  createContext,
  createElement,
  use,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {initReactI18next, useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';
import {definePreference} from '../preference';
import {en, tr} from './common';
import type {Namespace, TextKey, Texts, Translate} from './types';

export type {Language};

/** Each in its own language, so that it can be found from the other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
};

export const languagePreference = definePreference('language', [
  'device',
  'tr',
  'en',
]);

function deviceLanguage(): Language {
  return findBestLanguageTag(LANGUAGES)?.languageTag === 'tr' ? 'tr' : 'en';
}

export function currentLanguage(): Language {
  const choice = languagePreference.get();
  return choice === 'device' ? deviceLanguage() : choice;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: currentLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: {en: {common: en}, tr: {common: tr}},
  initAsync: false,
  // React keeps text as text, so i18next's HTML escaping would only garble names.
  interpolation: {escapeValue: false},
  react: {useSuspense: false},
});

function followLanguage(): void {
  if (i18n.language !== currentLanguage())
    void i18n.changeLanguage(currentLanguage());
}

languagePreference.subscribe(followLanguage);
// Android keeps the app running while the device's language is changed.
AppState.addEventListener('change', followLanguage);

export function addTranslations(
  namespace: Namespace,
  texts: Record<Language, Texts>,
): void {
  for (const [language, bundle] of Object.entries(texts))
    // `addResourceBundle` would copy every text.
    Object.assign(i18n.store.data[language] ?? {}, {[namespace]: bundle});
}

const LanguageContext = createContext<Language>(currentLanguage());

/** The one `useTranslation`: each use of it copies the whole of i18next when it mounts. */
export function LanguageProvider({children}: PropsWithChildren): ReactElement {
  const value = useTranslation().i18n.language as Language;
  return createElement(LanguageContext, {value}, children);
}

export const useLanguage = (): Language => use(LanguageContext);

type Lookup = (key: string, values?: object) => string;

const lookupIn = memoize((language: Language) =>
  memoize((namespace: Namespace): Lookup => {
    const lookUp = i18n.getFixedT(language, namespace) as unknown as Lookup;
    const fixedText = memoize((key: string) => lookUp(key));
    return (key, values) => (values ? lookUp(key, values) : fixedText(key));
  }),
);

/** The module's own keys need no prefix; shared ones are `common:save`. */
export function useT<N extends Namespace = 'common'>(
  namespace?: N,
): Translate<N> {
  return lookupIn(useLanguage())(
    namespace ?? 'common',
  ) as unknown as Translate<N>;
}

/** Translates a key of any module. */
export function useText(): (key: TextKey) => string {
  return lookupIn(useLanguage())('common');
}
