const ACCENTS = /[\u0300-\u036f]/g;

/** What two codes are compared by: no outer spaces, no case, one letter i. */
export function codeKey(code: string): string {
  return code
    .trim()
    .normalize('NFC')
    .replace(/[Iİı]|i\u0307/g, 'i')
    .toLowerCase();
}

/** What two names are compared by: as codes are, and however their words are spaced. */
export function nameKey(name: string): string {
  return codeKey(name).replace(/\s+/g, ' ');
}

/** What searches are compared by: no case and no accents. */
export function searchKey(text: string): string {
  return codeKey(text).normalize('NFD').replace(ACCENTS, '');
}

// "~" follows every ASCII letter, so each of these lands after the letter before it.
const TURKISH_LETTERS: Record<string, string> = {
  ç: 'c~',
  ğ: 'g~',
  ı: 'h~',
  ö: 'o~',
  ş: 's~',
  ü: 'u~',
};

/** Text whose byte order is the Turkish alphabet's order of the names. */
export function sortKey(name: string): string {
  return searchKey(
    name
      .normalize('NFC')
      .replace(/I/g, 'ı')
      .toLowerCase()
      .replace(/[çğıöşü]/g, letter => TURKISH_LETTERS[letter] ?? letter),
  );
}
