export {useLeaveGuard, type LeaveGuard} from './forms/useLeaveGuard';
export {
  addTranslations,
  currentLanguage,
  deviceLanguage,
  i18n,
  languagePreference,
  useLanguage,
  useT,
  useText,
  type Language,
} from './i18n/language';
export type {Namespace, TextKey, Texts, Translate} from './i18n/types';
export {definePreference, usePreference, type Preference} from './preference';
export {ScanSheet, type ScanSheetProps} from './ScanSheet';
