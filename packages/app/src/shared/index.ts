export {FORM_WIDTH} from './forms/layout';
export {useLeaveGuard} from './forms/useLeaveGuard';
export {
  addTranslations,
  LANGUAGE_NAMES,
  languagePreference,
  LanguageProvider,
  useLanguage,
  useT,
  useText,
  type Language,
} from './i18n/language';
export type {Namespace, TextKey, Texts, Translate} from './i18n/types';
export {definePreference, usePreference} from './preference';
export {ScanTarget} from './forms/scans';
export {CodeSearchField} from './CodeSearchField';
export {ScanSheet} from './ScanSheet';
export {describeFailure} from './failure';
export {currencyDisplayPreference, useFormat, type Format} from './format';
export {DateField} from './forms/DateField';
export {DecimalField, DecimalStepper} from './forms/DecimalField';
export {
  FormChoiceField,
  FormDateField,
  FormDecimalField,
  FormTextField,
  useFormField,
} from './forms/fields';
export {Form, FormError, useForm} from './forms/Form';
export {FormSheet, GuardedSheet} from './forms/FormSheet';
export {NoRecord} from './NoRecord';
export {OnceDownloaded} from './OnceDownloaded';
export {SaveBar} from './forms/SaveBar';
export {SubmitButton} from './forms/SubmitButton';
export {NotAllowed} from './NotAllowed';
export {TaxNumberField} from './forms/TaxNumberField';
export {useImagePicker} from './useImagePicker';
export {RangePresets} from './forms/RangePresets';
export {useShareText} from './useShareText';
