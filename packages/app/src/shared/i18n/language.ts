import {LANGUAGES, type Language} from '@erp/domain';
import {createInstance} from 'i18next';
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
    i18n.addResourceBundle(language, namespace, bundle);
}

/** The module's own keys need no prefix; shared ones are `common:save`. */
export function useT<N extends Namespace = 'common'>(
  namespace?: N,
): Translate<N> {
  return useTranslation([namespace ?? 'common', 'common'])
    .t as unknown as Translate<N>;
}

/** Translates a key of any module. */
export function useText(): (key: TextKey) => string {
  return useTranslation().t as (key: TextKey) => string;
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
