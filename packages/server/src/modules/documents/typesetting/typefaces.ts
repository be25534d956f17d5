import {createRequire} from 'node:module';
import {memoize, once} from 'es-toolkit';
import {openSync, type Font} from 'fontkit';

const load = createRequire(import.meta.url);

const robotoFile = (weight: string): string =>
  load.resolve(`pdfmake/fonts/Roboto/Roboto-${weight}.ttf`);
export const ROBOTO = {normal: robotoFile('Regular'), bold: robotoFile('Medium')};

/** Tried in this order for what Roboto lacks. Each is a dependency in the root package.json. */
const FALLBACK_FAMILIES = [
  // For Arabic script. Noto's draws the dots apart from their letters, which garbles copied text.
  'vazirmatn',
  'noto-sans',
  'noto-sans-hebrew',
  'noto-sans-georgian',
  'noto-sans-armenian',
  'noto-sans-thai',
  'noto-sans-bengali',
  'noto-sans-tamil',
  'noto-sans-ethiopic',
  'noto-sans-sc',
  'noto-sans-tc',
  'noto-sans-kr',
  'noto-emoji',
];

/** A family comes cut into files by ranges of characters, so only the needed ones are opened. */
const fallbackFiles = once(() =>
  FALLBACK_FAMILIES.flatMap(family => {
    const folder = `@fontsource-variable/${family}`;
    const subsets = load(`${folder}/unicode.json`) as Record<string, string>;
    return Object.entries(subsets).map(([subset, ranges]) => ({
      file: `${folder}/files/${family}-${subset.replace(/[[\]]/g, '')}-wght-normal.woff2`,
      covers: new RegExp(
        `[${ranges.replace(/(?:U\+)?(\w+),?/g, '\\u{$1}')}]`,
        'u',
      ),
    }));
  }),
);

const openFont = memoize((file: string) => openSync(load.resolve(file)) as Font);

function hasAll(file: string, characters: string[]): boolean {
  return characters.every(character =>
    openFont(file).hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

export function isInRoboto(text: string): boolean {
  return hasAll(ROBOTO.normal, text.match(/[^\n\r]/gu) ?? []);
}

/** The file that prints a letter with its marks, or at least the letter. None where Roboto does. */
export function fallbackFileFor(cluster: string): string | undefined {
  const characters = cluster.match(/[^\p{DI}\n\r]/gu) ?? [];
  const [letter = ''] = characters;
  if (hasAll(ROBOTO.normal, characters)) {
    return undefined;
  }
  const files = fallbackFiles()
    .filter(({covers}) => covers.test(letter))
    .map(({file}) => file);
  return (
    files.find(file => hasAll(file, characters)) ??
    files.find(file => hasAll(file, [letter]))
  );
}

export type Direction = 'ltr' | 'rtl';

/** A fallback font at one weight, as PDFKit takes it. */
export function fallbackFont(
  file: string,
  weight: number,
  direction: Direction,
): Font {
  const roboto = openFont(ROBOTO.normal);
  const font = openFont(file).getVariation({wght: weight});
  const layout = font.layout.bind(font);
  return Object.defineProperties(font, {
    // PDFKit takes fonts of one name for the same font.
    postscriptName: {value: `${font.postscriptName}-${weight}-${direction}`},
    // Keeps a name on the same baseline as the figures beside it.
    ascent: {value: (roboto.ascent / roboto.unitsPerEm) * font.unitsPerEm},
    // fontkit would go by the script, and print Arabic numbers backwards.
    layout: {value: (text: string) => layout(text, [], null, null, direction)},
  });
}
