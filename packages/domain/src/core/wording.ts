export const LANGUAGES = ['en', 'tr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A message in every language, so that a missing translation cannot compile. */
export type Wording = Record<Language, string>;

export function inEveryLanguage(
  write: (language: Language) => string,
): Wording {
  return {en: write('en'), tr: write('tr')};
}
