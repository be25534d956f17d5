import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';
import {memoize, once} from 'es-toolkit';
import {create, type Font} from 'fontkit';

const load = createRequire(import.meta.url);

const robotoFile = (weight: string): string =>
  load.resolve(`pdfmake/fonts/Roboto/Roboto-${weight}.ttf`);
export const ROBOTO = {
  normal: robotoFile('Regular'),
  bold: robotoFile('Medium'),
};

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

const roboto = create(readFileSync(ROBOTO.normal)) as Font;

// fontkit reads WOFF2 too, but then unpacks every outline: megabytes for each file of Chinese.
const openFont = memoize(async (file: string): Promise<Font> => {
  const {default: woff2} = await import('wawoff2');
  const unpacked = await woff2.decompress(readFileSync(load.resolve(file)));
  // Copied, since it lies in memory that the next file overwrites.
  return create(Buffer.from(unpacked)) as Font;
});

function hasAll(font: Font, characters: string[]): boolean {
  return characters.every(character =>
    font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0),
  );
}

export function isInRoboto(text: string): boolean {
  return hasAll(roboto, text.match(/[^\n\r]/gu) ?? []);
}

/** The file that prints a letter with its marks, or at least the letter. None where Roboto does. */
export async function fallbackFileFor(
  cluster: string,
): Promise<string | undefined> {
  const characters = cluster.match(/[^\p{DI}\n\r]/gu) ?? [];
  const [letter = ''] = characters;
  if (hasAll(roboto, characters)) {
    return undefined;
  }
  const candidates = fallbackFiles().filter(({covers}) => covers.test(letter));
  for (const wanted of [characters, [letter]]) {
    for (const {file} of candidates) {
      if (hasAll(await openFont(file), wanted)) {
        return file;
      }
    }
  }
  return undefined;
}

export type Direction = 'ltr' | 'rtl';

/** A fallback font at one weight, as PDFKit takes it. */
export async function fallbackFont(
  file: string,
  weight: number,
  direction: Direction,
): Promise<Font> {
  const font = (await openFont(file)).getVariation({wght: weight});
  const layout = font.layout.bind(font);
  return Object.defineProperties(font, {
    // PDFKit takes fonts of one name for the same font.
    postscriptName: {value: `${path.parse(file).name}-${weight}-${direction}`},
    // Keeps a name on the same baseline as the figures beside it.
    ascent: {value: (roboto.ascent / roboto.unitsPerEm) * font.unitsPerEm},
    // fontkit would go by the script, and print Arabic numbers backwards.
    layout: {value: (text: string) => layout(text, [], null, null, direction)},
  });
}
