import {searchKey, type Wording} from '../../core';
import {cellText, type Reading, type SheetCell} from '../../importing';
import {UNITS, type Unit} from '../product';

const UNIT_WORDS: Record<Unit, RegExp> = {
  piece: /^(pieces?|pcs?|each|ea|unit|adet|adt?|tane)$/,
  kg: /^(kg|kilo|kilograms?)$/,
  m: /^(m|mt|metres?|meters?)$/,
  box: /^(box|boxes|kutu|koli)$/,
};

export const UNIT_NAMES: Record<Unit, Wording> = {
  piece: {en: 'piece', tr: 'adet'},
  kg: {en: 'kg', tr: 'kg'},
  m: {en: 'm', tr: 'm'},
  box: {en: 'box', tr: 'kutu'},
};

export function readUnit(cell: SheetCell): Reading {
  const word = searchKey(cellText(cell)).replace(/\.$/, '');
  return (
    UNITS.find(unit => UNIT_WORDS[unit].test(word)) ?? {
      en: 'Must be piece, kg, m or box',
      tr: 'Adet, kg, m ya da kutu olmalı',
    }
  );
}
