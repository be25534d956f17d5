import path from 'node:path';
import {isPlainObject} from 'es-toolkit';
import pdfmake from 'pdfmake';
import type {TDocumentDefinitions, TFontDictionary} from 'pdfmake/interfaces';
import {enableRightToLeft} from './right-to-left';
import {bidi, textRuns, type TextRun} from './text-runs';
import {fallbackFont, isInRoboto, ROBOTO} from './typefaces';

/** pdfmake's types leave out that a font may be one of fontkit's. */
type Fonts = Record<string, {normal: unknown; bold: unknown}>;

pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(file =>
  Object.values(ROBOTO).includes(path.resolve(file)),
);
enableRightToLeft();

/** The run as pdfmake takes it. Its font is added to `fonts`. */
async function toInlines(
  {text, file, level}: TextRun,
  fonts: Fonts,
): Promise<object[]> {
  const direction = level % 2 ? 'rtl' : 'ltr';
  if (!file) {
    // Spaces and punctuation between right-to-left words: each is placed by itself, and brackets turn.
    return direction === 'rtl'
      ? [...text].map(sign => ({
          text: bidi.getMirroredCharacter(sign) ?? sign,
          level,
        }))
      : [{text, level}];
  }
  const font = `${file} ${direction}`;
  fonts[font] ??= {
    normal: [await fallbackFont(file, 400, direction)],
    bold: [await fallbackFont(file, 600, direction)],
  };
  return [{text, level, font}];
}

function* textNodes(node: unknown): Generator<{text: unknown}> {
  if (isPlainObject(node) && typeof node.text === 'string') {
    yield node as {text: unknown};
  } else if (Array.isArray(node) || isPlainObject(node)) {
    for (const part of Object.values(node)) {
      yield* textNodes(part);
    }
  }
}

/** The PDF, with every script in a font that has it. Users' words must stand in `{text}` nodes. */
export async function typeset(
  definition: TDocumentDefinitions,
): Promise<Uint8Array> {
  const fonts: Fonts = {Roboto: ROBOTO};
  for (const node of textNodes(definition.content)) {
    const text = node.text as string;
    if (!isInRoboto(text)) {
      const inlines = [];
      for (const run of await textRuns(
        text.normalize().replaceAll('\t', ' '),
      )) {
        inlines.push(...(await toInlines(run, fonts)));
      }
      node.text = inlines;
    }
  }
  pdfmake.setFonts(fonts as TFontDictionary);
  return pdfmake.createPdf(definition).getBuffer();
}
