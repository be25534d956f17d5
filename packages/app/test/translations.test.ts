import {flattenObject, isString, pickBy} from 'es-toolkit';
import {modules} from '../src/modules';
import * as common from '../src/shared/i18n/common';

const bundles = [{name: 'common', translations: common}, ...modules];

const placeholdersOf = (text: string) =>
  [...new Set(text.match(/{{[^}]*}}/g))].sort();

/** A plural form may spell its number out, as in "one order". */
const neededIn = (key: string, text: string) =>
  placeholdersOf(text).filter(
    name => !(/_(zero|one)$/.test(key) && name === '{{count}}'),
  );

describe.each(bundles)('the texts of $name', ({translations}) => {
  const en = pickBy(flattenObject(translations.en), isString);
  const tr = pickBy(flattenObject(translations.tr), isString);
  const keys = Object.keys(en);

  test('exist in both languages', () => {
    expect(Object.keys(tr).sort()).toEqual([...keys].sort());
    expect(keys.filter(key => !en[key].trim() || !tr[key].trim())).toEqual([]);
  });

  test('take the same placeholders in both', () => {
    const taken = texts =>
      Object.fromEntries(keys.map(key => [key, neededIn(key, texts[key])]));
    expect(taken(tr)).toEqual(taken(en));
  });

  test('have both plural forms or neither', () => {
    const stems = (form: string) =>
      keys
        .filter(key => key.endsWith(form))
        .map(key => key.slice(0, -form.length))
        .sort();
    expect(stems('_one')).toEqual(stems('_other'));
  });

  test('have no sentence that was left in English', () => {
    const isSentence = (text: string) =>
      (text.replace(/{{[^}]*}}/g, '').match(/\p{L}+ /gu)?.length ?? 0) >= 3;
    expect(
      keys.filter(key => isSentence(en[key]) && en[key] === tr[key]),
    ).toEqual([]);
  });
});
