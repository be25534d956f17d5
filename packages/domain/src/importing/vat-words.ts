// How files say that a price is with or without VAT.
import {searchKey, type Wording} from '../core';
import {cellText, type Reading, type SheetCell} from './cells';

const WITHOUT_VAT =
  /(kdv|vergi(ler)?)?\W*(haric|dahil degil)|kdv\W?siz\b|vergisiz|(without|\bex(cl(uding|usive of)?)?\b)\W*(vat|tax)|(vat|tax)\W*excl(uded|usive)?\b/g;
const WITH_VAT =
  /(kdv|vergi(ler)?)?\W*dahil|kdv\W?li\b|vergili|with (vat|tax)|((vat|tax)\W*)?\binc(l|luding|luded|lusive( of)?)?\b(\W*(vat|tax))?|gross|brut/g;
/** A marketplace's price is what its shopper pays. */
const SHOPPER_PRICE = /trendyol.*fiyat/;

/** Undefined where the header does not say. */
export function vatStatedBy(header: string): boolean | undefined {
  const key = searchKey(header);
  if (key.match(WITHOUT_VAT)) {
    return false;
  }
  return key.match(WITH_VAT) || SHOPPER_PRICE.test(key) ? true : undefined;
}

export function withoutVatWords(header: string): string {
  return searchKey(header).replace(WITHOUT_VAT, '').replace(WITH_VAT, '');
}

export const VAT_FLAG_COLUMN = {
  name: {en: 'VAT included', tr: 'KDV Dahil'},
  headers:
    'VAT included|KDV Dahil|KDV Dahil mi|KDV Dahil/Hariç|KDV Durumu|Tax included|Prices include VAT',
};

export function vatFlagText(pricesIncludeVat: boolean): Wording {
  return pricesIncludeVat ? {en: 'Yes', tr: 'Evet'} : {en: 'No', tr: 'Hayır'};
}

const YES = /^(evet|e|yes|y|true|dogru|1|d|(kdv )?dahil|included)$/;
const NO = /^(hayir|h|no|n|false|yanlis|0|(kdv )?haric|excluded)$/;

export function readVatFlag(cell: SheetCell): Reading {
  const word = searchKey(cellText(cell));
  return YES.test(word) || NO.test(word)
    ? String(YES.test(word))
    : {en: 'Write Yes or No', tr: 'Evet ya da Hayır yazın'};
}
