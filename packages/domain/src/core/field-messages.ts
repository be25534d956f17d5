import {formatNumber} from './format';
import type {Wording} from './wording';

export const fieldMessages = {
  required: {en: 'Required', tr: 'Zorunlu alan'},
  empty: {en: 'Cannot be empty', tr: 'Boş olamaz'},
  unknown: {
    en: 'This request has no such field',
    tr: 'Bu istekte böyle bir alan yok',
  },
  wrongType: {en: 'Has the wrong type', tr: 'Türü hatalı'},
  notText: {en: 'Must be text', tr: 'Metin olmalı'},
  notNumber: {en: 'Must be a number', tr: 'Sayı olmalı'},
  notWhole: {en: 'Must be a whole number', tr: 'Tam sayı olmalı'},
  notPositive: {en: 'Must be greater than 0', tr: "0'dan büyük olmalı"},
  negative: {en: 'Must be 0 or more', tr: '0 veya daha büyük olmalı'},
  zero: {en: 'Must not be 0', tr: '0 olamaz'},
  notId: {en: 'Must be a UUID', tr: 'UUID olmalı'},
  repeated: {en: 'Is given twice', tr: 'İki kez verilmiş'},
  archived: {
    en: 'Is archived. Restore it first',
    tr: 'Arşivlenmiş. Önce geri yükleyin',
  },
  notEmail: {
    en: 'Must be an e-mail address',
    tr: 'Geçerli bir e-posta adresi olmalı',
  },
  notDate: {
    en: 'Must be a real date, as YYYY-MM-DD',
    tr: 'YYYY-AA-GG biçiminde geçerli bir tarih olmalı',
  },
  notInstant: {
    en: 'Must be a date and time with its zone, such as 2027-01-06T09:30:00Z',
    tr: '2027-01-06T09:30:00Z gibi, saat dilimiyle bir tarih ve saat olmalı',
  },
  notTaxNumber: {
    en: 'Must be 10 or 11 digits',
    tr: '10 veya 11 haneli olmalı',
  },
  controlCharacter: {
    en: 'Contains an invisible control character',
    tr: 'Görünmeyen bir denetim karakteri içeriyor',
  },
  oneOf: (values: string): Wording => ({
    en: `Must be one of: ${values}`,
    tr: `Şunlardan biri olmalı: ${values}`,
  }),
  tooLong: (limit: number): Wording => ({
    en: `At most ${limit} characters`,
    tr: `En fazla ${limit} karakter`,
  }),
  tooManyPlaces: (limit: number): Wording => ({
    en: `At most ${limit} decimals`,
    tr: `En fazla ${limit} ondalık basamak`,
  }),
  tooLarge: (limit: string): Wording => ({
    en: `Must be below ${formatNumber(limit, 'en')}`,
    tr: `${formatNumber(limit, 'tr')} değerinden küçük olmalı`,
  }),
  between: (least: number, most: number): Wording => ({
    en: `Must be between ${least} and ${most}`,
    tr: `${least} ile ${most} arasında olmalı`,
  }),
  notList: (limit: number): Wording => ({
    en: `Must be a list of at most ${limit}`,
    tr: `En fazla ${limit} öğelik bir liste olmalı`,
  }),
} satisfies Record<string, Wording | ((...facts: never[]) => Wording)>;
